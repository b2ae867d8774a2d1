import { clsx } from 'clsx';
import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

export const CARD_CLASS = 'rounded-card border border-border bg-card';

export function Card({ children }: PropsWithChildren) {
  return <View className={clsx(CARD_CLASS, 'gap-3 p-4')}>{children}</View>;
}

/** A card whose children are rows with dividers between them. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <View className={clsx(CARD_CLASS, 'px-4')}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
    </View>
  );
}

type CardListItemProps = PropsWithChildren<{ index: number; itemCount: number }>;

/** One row of a virtualized list that looks like a `CardList`. */
export function CardListItem({ index, itemCount, children }: CardListItemProps) {
  return (
    <View
      className={clsx(
        'border-x border-border bg-card px-4',
        index === 0 && 'rounded-t-card border-t',
        index === itemCount - 1 && 'rounded-b-card border-b',
      )}
    >
      <View className={clsx('border-border', index > 0 && 'border-t')}>{children}</View>
    </View>
  );
}
