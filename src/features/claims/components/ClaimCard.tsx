import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { NextStep } from './NextStep';
import { StatusBadge } from './StatusBadge';
import type { ClaimSummary } from '../../../shared/api';
import { formatMoney, joinDetails, splitAddress } from '../../../shared/format';
import { CARD_CLASS, Text } from '../../../shared/ui';
import { getClaimAmount } from '../domain/claimAmount';

export function ClaimCard({ claim, onPress }: { claim: ClaimSummary; onPress(): void }) {
  const { t } = useTranslation('claims');
  const { street, locality } = splitAddress(claim.address);
  const cityAndState = locality.replace(/ [\d-]+$/, '');
  const { amount, isApproved } = getClaimAmount(claim);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(CARD_CLASS, 'mx-5 gap-2.5 p-4 active:opacity-70')}
    >
      <View>
        <View className="flex-row items-start gap-2">
          <Text variant="title" className="flex-1">
            {street}
          </Text>
          <StatusBadge status={claim.status} />
        </View>
        <Text variant="secondary" color="muted-foreground" numberOfLines={2}>
          {joinDetails(cityAndState, claim.carrier_name)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {claim.status !== 'draft' && (
          <View>
            <Text variant="heading">{formatMoney(amount)}</Text>
            <Text variant="secondary" color="muted-foreground">
              {t(isApproved ? 'status.approved' : 'recoverable')}
            </Text>
          </View>
        )}
        <NextStep claim={claim} />
      </View>
    </Pressable>
  );
}
