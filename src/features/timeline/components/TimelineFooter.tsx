import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { completeJob, type Claim } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useClaimMutation } from '../../../shared/query';
import { Button, ButtonRow, ConfirmSheet, PickerSheet, ScreenFooter } from '../../../shared/ui';
import { useStatusMutation } from '../hooks/useStatusMutation';

const STATUSES = ['approved', 'partially_approved', 'denied', 'closed'] as const;

export function TimelineFooter({ claim }: { claim: Claim }) {
  const { t } = useTranslation('timeline');
  const statusSheet = useDisclosure();
  const completionSheet = useDisclosure();
  const statusChange = useStatusMutation(claim.id);
  const completion = useClaimMutation(claim.id, () => completeJob(claim.id));
  if (claim.status === 'closed') {
    return (
      <ScreenFooter>
        <Button
          label={t('reopen')}
          variant="secondary"
          isPending={statusChange.isPending}
          onPress={() => statusChange.mutate('reopened')}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          label={t('changeStatus')}
          variant="secondary"
          className="!px-1"
          onPress={statusSheet.open}
        />
        {!claim.job_completed_at && (
          <Button
            label={t('completion.action')}
            icon={Flag}
            variant="secondary"
            className="!px-1"
            onPress={completionSheet.open}
          />
        )}
        {claim.collected_at && (
          <Button
            label={t('closeClaim')}
            className="!px-1"
            isPending={statusChange.isPending}
            onPress={() => statusChange.mutate('closed')}
          />
        )}
      </ButtonRow>
      {statusSheet.isOpen && (
        <PickerSheet
          title={t('changeStatus')}
          options={STATUSES.map(status => ({ value: status, label: t(`statuses.${status}`) }))}
          initialValue={STATUSES.find(status => status === claim.status) ?? 'approved'}
          isPending={statusChange.isPending}
          onSave={status => statusChange.mutate(status, { onSuccess: statusSheet.close })}
          onClose={statusSheet.close}
        />
      )}
      {completionSheet.isOpen && (
        <ConfirmSheet
          title={t('completion.title')}
          message={t('completion.message')}
          confirmLabel={t('completion.confirm')}
          isPending={completion.isPending}
          onConfirm={() => completion.mutate(undefined, { onSuccess: completionSheet.close })}
          onClose={completionSheet.close}
        />
      )}
    </ScreenFooter>
  );
}
