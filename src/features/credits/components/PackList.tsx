import { useTranslation } from 'react-i18next';

import { PackCard } from './PackCard';
import { PurchaseNotice } from './PurchaseNotice';
import { ConnectionNotice, SectionError, SectionSkeleton } from './SectionStates';
import type { CreditsModel } from '../hooks/useCreditsScreen';

interface PackListProps extends Pick<CreditsModel, 'isOnline' | 'packsQuery' | 'purchase'> {
  userId: string;
}

export function PackList({ userId, isOnline, packsQuery, purchase }: PackListProps) {
  const { t } = useTranslation('credits');
  if (!packsQuery.data) {
    return packsQuery.isError ? (
      <SectionError
        query={packsQuery}
        title={t('packs.unavailable.title')}
        message={t('packs.unavailable.message')}
      />
    ) : (
      <SectionSkeleton />
    );
  }

  const isPending = purchase.isPurchasing || purchase.state?.status === 'pending';
  return (
    <>
      {!isOnline && <ConnectionNotice />}
      {packsQuery.data.map(pack => {
        const isSelected = pack.id === purchase.productId;
        return (
          <PackCard
            key={pack.id}
            pack={pack}
            isPending={isSelected && isPending}
            isDisabled={!isOnline || (purchase.isPurchasing && !isSelected)}
            onBuy={() => purchase.startPurchase({ productId: pack.id, userId })}
          >
            {isSelected && purchase.state && <PurchaseNotice state={purchase.state} />}
          </PackCard>
        );
      })}
    </>
  );
}
