import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createFollowup, getFollowupDraft, type FollowupChannel } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { queryKeys, useClaimMutation } from '../../../shared/query';
import { showToast } from '../../../shared/ui';

export function useFollowupCard(claimId: string) {
  const { t } = useTranslation('timeline');
  const sheet = useDisclosure();
  const draftQuery = useQuery({
    queryKey: queryKeys.followup(claimId),
    queryFn: () => getFollowupDraft(claimId),
  });
  const followup = useClaimMutation(claimId, async (channel: FollowupChannel) => {
    await createFollowup(claimId, { channel });
    sheet.close();
  });

  // The toast waits for the refetch, because the closing sheet would remove it with its host.
  function submitFollowup(channel: FollowupChannel, confirmation: string) {
    followup.mutateAsync(channel).then(
      () => showToast('success', confirmation),
      () => {}, // The mutation cache shows the error.
    );
  }

  return {
    sheet,
    draftQuery,
    canEmail: draftQuery.data !== null,
    pendingChannel: followup.isPending ? followup.variables : undefined,
    sendFollowup: () => submitFollowup('email', t('followup.queued')),
    recordExternalFollowup: () => submitFollowup('external', t('followup.recorded')),
  };
}
