import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Findings } from '../../../shared/api';
import { formatMoney, formatQuantity } from '../../../shared/format';
import { AmountPanel, Text, TextColumn } from '../../../shared/ui';

export function RecoverablePanel({ findings }: { findings: Findings }) {
  const { t } = useTranslation('findings');
  const { recoverable_total: recoverableTotal, carrier_total: carrierTotal } = findings;
  return (
    <AmountPanel label={t('recoverable')} amount={formatMoney(recoverableTotal)}>
      {carrierTotal !== null && Number(carrierTotal) > 0 && (
        <CarrierComparison
          carrierTotal={carrierTotal}
          increaseRatio={Number(recoverableTotal) / Number(carrierTotal)}
        />
      )}
    </AmountPanel>
  );
}

interface CarrierComparisonProps {
  carrierTotal: string;
  increaseRatio: number;
}

function CarrierComparison({ carrierTotal, increaseRatio }: CarrierComparisonProps) {
  const { t } = useTranslation('findings');
  const percent = Math.round(increaseRatio * 100);
  return (
    <View className="gap-2.5 pt-3">
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        <View className="grow bg-primary-track" />
        <View className="min-w-1.5 bg-primary-foreground" style={{ flexGrow: increaseRatio }} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <TextColumn>
          <Text variant="secondary" color="primary-foreground">
            {t('carrierAllowed', { amount: formatMoney(carrierTotal) })}
          </Text>
        </TextColumn>
        {percent > 0 && (
          <Text variant="bodyStrong" color="primary-foreground">
            {`+${formatQuantity(percent)}%`}
          </Text>
        )}
      </View>
    </View>
  );
}
