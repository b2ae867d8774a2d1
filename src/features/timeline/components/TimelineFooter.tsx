import { useTranslation } from 'react-i18next';

import { JobCompleteButton } from './JobCompleteButton';
import { MarkCollectedButton } from './MarkCollectedButton';
import type { Claim } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { Button, ButtonRow, PickerSheet, ScreenFooter } from '../../../shared/ui';
import { useStatusMutation } from '../hooks/useStatusMutation';

const STATUSES = ['approved', 'partially_approved', 'denied', 'closed'] as const;

export function TimelineFooter({ claim }: { claim: Claim }) {
  const { t } = useTranslation('timeline');
  const statusSheet = useDisclosure();
  const statusChange = useStatusMutation(claim.id);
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
        <NextStepButton claim={claim} />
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
    </ScreenFooter>
  );
}

/** Offers, in turn, to complete the job, to collect what was withheld and to close the claim. */
function NextStepButton({ claim }: { claim: Claim }) {
  const { t } = useTranslation('timeline');
  const statusChange = useStatusMutation(claim.id);
  if (!claim.job_completed_at) {
    return <JobCompleteButton claim={claim} />;
  }
  if (!claim.collected_at && Number(claim.collectible_total) > 0) {
    return <MarkCollectedButton claim={claim} />;
  }
  const isAwaitingAnswer = claim.next_reminder_at !== null;
  return (
    <Button
      label={t('closeClaim')}
      variant={isAwaitingAnswer ? 'secondary' : 'primary'}
      className="!px-1"
      isPending={statusChange.isPending}
      onPress={() => statusChange.mutate('closed')}
    />
  );
}
