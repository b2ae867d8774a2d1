import { clsx } from 'clsx';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { EstimateLine } from '../../../shared/api';
import { formatMoney, formatQuantity, joinDetails } from '../../../shared/format';
import { Badge, Text } from '../../../shared/ui';

interface EstimateLineRowProps {
  line: EstimateLine;
  isDisabled: boolean;
  onPress(): void;
}

export function EstimateLineRow({ line, isDisabled, onPress }: EstimateLineRowProps) {
  const { t } = useTranslation('documents');
  const quantity = `${formatQuantity(line.quantity)} ${line.unit}`;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className="flex-row gap-2 py-3 active:opacity-70"
    >
      <Text variant="secondaryStrong" color="muted-foreground" className="min-w-5">
        {line.line_no}
      </Text>
      <View className="flex-1 items-start gap-1">
        <Text variant="secondaryStrong" className="self-stretch">
          {line.description}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-3 self-stretch">
          <Text variant="secondary" color="muted-foreground" className="max-w-full">
            {line.unit_price === null ? quantity : `${quantity} × ${formatMoney(line.unit_price)}`}
          </Text>
          {line.total !== null && (
            <Text
              variant="secondaryStrong"
              className={clsx(!line.counted_in_total && 'line-through')}
            >
              {formatMoney(line.total)}
            </Text>
          )}
        </View>
        {line.is_unverified && (
          <Badge
            tone="warning"
            icon={TriangleAlert}
            label={joinDetails(t('review.unverified'), t('page', { number: line.page_number }))}
          />
        )}
        {line.is_paid_when_incurred && (
          <Badge tone="info" icon={Flag} label={t('review.paidWhenIncurred')} />
        )}
      </View>
    </Pressable>
  );
}
