import { PackCard } from './PackCard';
import { PurchaseNotice } from './PurchaseNotice';
import { ConnectionNotice, SectionError, SectionSkeleton } from './SectionStates';
import { isUnconfirmed } from '../domain/purchaseState';
import type { CreditsModel } from '../hooks/useCreditsScreen';

interface PackListProps extends Pick<CreditsModel, 'isOnline' | 'packsQuery' | 'purchase'> {
  userId: string;
}

export function PackList({ userId, isOnline, packsQuery, purchase }: PackListProps) {
  if (!packsQuery.data) {
    return packsQuery.isError ? <SectionError query={packsQuery} /> : <SectionSkeleton />;
  }

  const isPending = purchase.isPurchasing || isUnconfirmed(purchase.state);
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
