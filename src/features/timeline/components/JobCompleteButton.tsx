import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { completeJob, type Claim } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useClaimMutation } from '../../../shared/query';
import { Button, ConfirmSheet } from '../../../shared/ui';

export function JobCompleteButton({ claim }: { claim: Claim }) {
  const { t } = useTranslation('timeline');
  const confirmation = useDisclosure();
  const completion = useClaimMutation(claim.id, () => completeJob(claim.id));
  return (
    <>
      <Button
        label={t('completion.action')}
        icon={Flag}
        variant={claim.status === 'approved' ? 'primary' : 'secondary'}
        className="!px-1"
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('completion.title')}
          message={t('completion.message')}
          confirmLabel={t('completion.confirm')}
          isPending={completion.isPending}
          onConfirm={() => completion.mutate(undefined, { onSuccess: confirmation.close })}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
