import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';

import type { Counter } from '../../../shared/api';
import { invalidateClaim, queryKeys } from '../../../shared/query';

/** A write that returns the whole counter. A claim's writes are sent one at a time, in order. */
export function useCounterMutation<Variables>(
  claimId: string,
  options: Pick<
    UseMutationOptions<Counter, Error, Variables>,
    'mutationFn' | 'mutationKey' | 'meta'
  >,
) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    scope: { id: `counter:${claimId}` },
    onSuccess(counter) {
      queryClient.setQueryData(queryKeys.counter(claimId), counter);
      // Not awaited: the other tabs, and their PDF, must not delay the next write.
      invalidateClaim(queryClient, claimId);
    },
  });
}
