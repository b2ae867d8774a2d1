import { useQuery } from '@tanstack/react-query';

import { createFollowup, getFollowupDraft, type FollowupChannel } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { queryKeys, useClaimMutation } from '../../../shared/query';

export function useFollowupCard(claimId: string) {
  const sheet = useDisclosure();
  const draftQuery = useQuery({
    queryKey: queryKeys.followup(claimId),
    queryFn: () => getFollowupDraft(claimId),
  });
  const followup = useClaimMutation(claimId, async (channel: FollowupChannel) => {
    await createFollowup(claimId, { channel });
    sheet.close();
  });

  return {
    sheet,
    draftQuery,
    canEmail: draftQuery.data !== null,
    pendingChannel: followup.isPending ? followup.variables : undefined,
    sendFollowup: () => followup.mutate('email'),
    recordExternalFollowup: () => followup.mutate('external'),
  };
}
