import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Counter } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { Button, ScreenFooter, Text } from '../../../shared/ui';
import type { NextTab } from '../hooks/useCounterScreen';

interface TotalFooterProps {
  counter: Counter;
  /** Whether a toggle is waiting for the server's new total. */
  isOutdated: boolean;
  nextTab: NextTab;
  onNext(): void;
}

export function TotalFooter({ counter, isOutdated, nextTab, onNext }: TotalFooterProps) {
  const { t } = useTranslation('counter');
  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View accessible aria-live="polite" aria-busy={isOutdated} className="max-w-full grow">
          <Text variant="secondary" color="muted-foreground">
            {t('includedCount', { included: counter.included_count, count: counter.lines.length })}
          </Text>
          <Text variant="heading" color={isOutdated ? 'muted-foreground' : 'foreground'}>
            {formatMoney(counter.recoverable_total)}
          </Text>
        </View>
        <Button label={t(`next.${nextTab}`)} className="max-w-full grow !px-2" onPress={onNext} />
      </View>
    </ScreenFooter>
  );
}
