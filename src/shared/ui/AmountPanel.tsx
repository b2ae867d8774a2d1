import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type AmountPanelProps = PropsWithChildren<{ label: string; amount: string; caption?: string }>;

export function AmountPanel({ label, amount, caption, children }: AmountPanelProps) {
  return (
    <View className="gap-0.5 rounded-panel bg-primary p-5">
      <Text variant="label" color="primary-foreground">
        {label}
      </Text>
      <Text variant="mainAmount" color="primary-foreground" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
      {caption ? (
        <Text variant="secondary" color="primary-foreground">
          {caption}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
