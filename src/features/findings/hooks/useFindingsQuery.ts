import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFindings, type Findings } from '../../../shared/api';
import { invalidateClaim, queryKeys } from '../../../shared/query';

const POLL_INTERVAL_MS = 1500;

/** Polls while the estimate is being read, then refetches the claim that the parse changed. */
export function useFindingsQuery(claimId: string) {
  const queryClient = useQueryClient();
  const findingsQuery = useQuery({
    queryKey: queryKeys.findings(claimId),
    queryFn: () => getFindings(claimId),
    refetchInterval: query => isEstimatePending(query.state.data) && POLL_INTERVAL_MS,
  });

  const isPolling = isEstimatePending(findingsQuery.data);
  useEffect(() => {
    if (isPolling) {
      return () => {
        invalidateClaim(queryClient, claimId);
      };
    }
  }, [isPolling, queryClient, claimId]);

  return findingsQuery;
}

function isEstimatePending(findings?: Findings): boolean {
  return findings?.blocker === 'estimate_pending';
}
