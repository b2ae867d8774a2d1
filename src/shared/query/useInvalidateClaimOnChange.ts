import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { invalidateClaim } from './queryKeys';

/** A client's upload or an email can arrive at any time. */
export const IDLE_POLL_INTERVAL_MS = 10_000;

/** Refetches the claim when a polled `itemCount` changes. It is undefined until it has loaded. */
export function useInvalidateClaimOnChange(claimId: string, itemCount: number | undefined) {
  const queryClient = useQueryClient();
  const previousItemCount = useRef(itemCount);
  useEffect(() => {
    if (previousItemCount.current !== undefined && previousItemCount.current !== itemCount) {
      invalidateClaim(queryClient, claimId);
    }
    previousItemCount.current = itemCount;
  }, [queryClient, claimId, itemCount]);
}
