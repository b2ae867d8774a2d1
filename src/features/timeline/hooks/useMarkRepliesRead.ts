import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markRepliesRead, type Claim } from '../../../shared/api';
import { useClaimMutation } from '../../../shared/query';

/** Clears the "New reply" badge once the focused timeline lists the reply. */
export function useMarkRepliesRead(claim: Claim, eventsQuery: UseQueryResult) {
  async function refetchAndMarkRead() {
    // The cached events can be older than the reply.
    await eventsQuery.refetch({ throwOnError: true });
    await markRepliesRead(claim.id);
  }

  // A failure only leaves the badge, so it is not reported.
  const { mutate: markRead } = useClaimMutation(claim.id, refetchAndMarkRead, {
    hasInlineError: true,
  });
  const shouldMarkRead = useIsFocused() && claim.has_unread_reply && eventsQuery.isSuccess;
  useEffect(() => {
    if (shouldMarkRead) {
      markRead();
    }
  }, [shouldMarkRead, markRead]);
}
