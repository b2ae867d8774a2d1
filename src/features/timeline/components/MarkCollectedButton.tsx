import { useTranslation } from 'react-i18next';

import { markCollected, type Claim } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useClaimMutation } from '../../../shared/query';
import { Button, ConfirmSheet } from '../../../shared/ui';

export function MarkCollectedButton({ claim }: { claim: Claim }) {
  const { t } = useTranslation('timeline');
  const confirmation = useDisclosure();
  const collection = useClaimMutation(claim.id, () => markCollected(claim.id));
  return (
    <>
      <Button label={t('collection.mark')} className="!px-1" onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('collection.confirmTitle', { total: formatMoney(claim.collectible_total) })}
          message={t('collection.confirmMessage')}
          confirmLabel={t('collection.confirm')}
          isPending={collection.isPending}
          onConfirm={() => collection.mutate(undefined, { onSuccess: confirmation.close })}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
