import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CreditHistoryEntry, CreditPurchase } from '../../../shared/api';
import { formatDate, joinDetails, splitAddress } from '../../../shared/format';
import { Badge, ListRow, Text } from '../../../shared/ui';
import { formatPrice } from '../domain/formatPrice';

const STATUS_TONES = { pending: 'warning', succeeded: 'success', failed: 'destructive' } as const;

export function HistoryRow({ entry }: { entry: CreditHistoryEntry }) {
  const { t } = useTranslation('credits');
  return (
    <View accessible role="listitem">
      {entry.kind === 'purchase' && <PurchaseRow purchase={entry} />}
      {entry.kind === 'spend' && (
        <DeductionRow
          title={t('history.opened', { street: splitAddress(entry.claim_address).street })}
          createdAt={entry.created_at}
          creditCount={1}
        />
      )}
      {entry.kind === 'refund' && (
        <DeductionRow
          title={t('history.refunded')}
          createdAt={entry.created_at}
          creditCount={entry.deducted_count}
        />
      )}
    </View>
  );
}

function PurchaseRow({ purchase }: { purchase: CreditPurchase }) {
  const { t } = useTranslation(['credits', 'common']);
  const { amount_cents: amountCents, currency, status } = purchase;
  const price = amountCents !== null && currency && formatPrice(amountCents / 100, currency);
  return (
    <ListRow
      title={t('common:creditCount', { count: purchase.credit_count })}
      subtitle={joinDetails(formatDate(purchase.created_at), purchase.failure_message ?? price)}
      trailing={<Badge label={t(`history.status.${status}`)} tone={STATUS_TONES[status]} />}
    />
  );
}

interface DeductionRowProps {
  title: string;
  createdAt: string;
  creditCount: number;
}

function DeductionRow({ title, createdAt, creditCount }: DeductionRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={formatDate(createdAt)}
      trailing={creditCount > 0 && <Text variant="bodyStrong">{`−${creditCount}`}</Text>}
    />
  );
}
