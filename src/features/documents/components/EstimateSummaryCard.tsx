import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EstimateReview } from '../../../shared/api';
import { formatDate, formatMoney } from '../../../shared/format';
import { Card, SectionLabel, Text } from '../../../shared/ui';

const AMOUNT_KEYS = [
  'line_item_total',
  'overhead_and_profit',
  'replacement_cost_value',
  'deductible',
  'recoverable_depreciation',
] as const;

export function EstimateSummaryCard({ review }: { review: EstimateReview }) {
  const { t } = useTranslation(['documents', 'claims']);
  const { summary, date_of_loss: dateOfLoss } = review;
  const rows = [
    [t('claims:fields.carrierName'), review.carrier_name],
    [t('claims:fields.claimNumber'), review.claim_number],
    [t('review.insured'), review.insured_name],
    // Without a time, a date is parsed as UTC and shows as the day before in the US.
    [t('review.dateOfLoss'), dateOfLoss && formatDate(`${dateOfLoss}T00:00:00`)],
    ...AMOUNT_KEYS.map(key => [
      t(`review.amounts.${key}`),
      summary[key] && formatMoney(summary[key]),
    ]),
  ].filter(([, value]) => value);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View className="gap-2 pt-3">
      <SectionLabel label={t('review.summary')} />
      <Card>
        {rows.map(([label, value]) => (
          <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="secondary" color="muted-foreground" className="max-w-full">
              {label}
            </Text>
            <Text variant="secondaryStrong" className="shrink grow text-right">
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
