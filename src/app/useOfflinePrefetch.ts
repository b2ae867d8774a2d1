import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getClaimQueryOptions, useClaimsQuery } from '../features/claims';
import { getCounterQueryOptions } from '../features/counter';
import { getPhotosQueryOptions } from '../features/photos';
import type { ClaimSummary } from '../shared/api';

const UNCHANGED_CLAIM_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Stores the opened claims after each sync of the list, for use without a connection. */
export function useOfflinePrefetch() {
  const queryClient = useQueryClient();
  const { data, isSuccess, isFetching } = useClaimsQuery();
  const syncedClaims = isSuccess && !isFetching ? data.claims : undefined;

  useEffect(() => {
    const controller = new AbortController();
    prefetchClaims(queryClient, syncedClaims?.filter(isInProgress) ?? [], controller.signal);
    return () => controller.abort();
  }, [queryClient, syncedClaims]);
}

function isInProgress(claim: ClaimSummary): boolean {
  return claim.opened_at !== null && claim.status !== 'closed';
}

/** One claim at a time, so that the screen's own requests do not wait for a connection slot. */
async function prefetchClaims(
  queryClient: QueryClient,
  claims: ClaimSummary[],
  signal: AbortSignal,
) {
  for (const claim of claims) {
    if (signal.aborted) {
      return;
    }
    await prefetchClaim(queryClient, claim);
  }
}

async function prefetchClaim(queryClient: QueryClient, claim: ClaimSummary) {
  const counterOptions = getCounterQueryOptions(claim.id);
  const storedTotal = queryClient.getQueryData(counterOptions.queryKey)?.recoverable_total;
  const isUnchanged = Number(storedTotal) === Number(claim.recoverable_total);
  const staleTime = isUnchanged ? UNCHANGED_CLAIM_STALE_TIME_MS : 0;
  await Promise.all([
    queryClient.prefetchQuery({ ...getClaimQueryOptions(claim.id), staleTime }),
    queryClient.prefetchQuery({ ...counterOptions, staleTime }),
    queryClient.prefetchQuery({ ...getPhotosQueryOptions(claim.id), staleTime }),
  ]);
}
