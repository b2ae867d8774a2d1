import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSendOverview, type Claim, type SendOverview } from '../../../shared/api';
import { invalidateClaim, queryKeys } from '../../../shared/query';

const POLL_INTERVAL_MS = 1500;

/** Refetches when the tab regains focus, and polls while a mail is queued. */
export function useSendOverviewQuery(claim: Claim) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const overviewQuery = useQuery({
    queryKey: queryKeys.sending(claim.id),
    queryFn: () => getSendOverview(claim.id),
    enabled: query => isFocused || isMailQueued(query.state.data),
    refetchInterval: query => isMailQueued(query.state.data) && POLL_INTERVAL_MS,
  });

  // The mail job changes the claim after the send request has returned.
  const latestRevision = overviewQuery.data?.revisions.at(0);
  const isClaimOutdated =
    latestRevision?.state === 'sent' && latestRevision.sent_at !== claim.sent_at;
  useEffect(() => {
    if (isClaimOutdated) {
      invalidateClaim(queryClient, claim.id);
    }
  }, [isClaimOutdated, queryClient, claim.id]);

  return overviewQuery;
}

function isMailQueued(overview?: SendOverview): boolean {
  return overview?.revisions.at(0)?.state === 'sending';
}
