import { useMutation, useQueryClient, type MutationMeta } from '@tanstack/react-query';

import { isConflict } from '../api';
import { invalidateClaim } from './queryKeys';

/** A write to a claim. It stays pending until the claim's queries show the result. */
export function useClaimMutation<Result, Variables = void>(
  claimId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
  meta?: MutationMeta,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: () => invalidateClaim(queryClient, claimId),
    onError(error) {
      // The screen offered an action that the claim's state forbids, so its data is outdated.
      if (isConflict(error)) {
        invalidateClaim(queryClient, claimId);
      }
    },
  });
}
