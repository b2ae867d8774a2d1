import { useCounterMutation } from './useCounterMutation';
import { deleteCounterLine, resetCounterLine, type CounterLine } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { isManualLine } from '../domain/lineGroups';

/** Discards the contractor's work on `line`: a manual line is deleted, and any other is reset. */
export function useLineDiscard(claimId: string, line: CounterLine, onDiscarded: () => void) {
  const isManual = isManualLine(line);
  const mutation = useCounterMutation<void>(claimId, {
    mutationFn: () => (isManual ? deleteCounterLine : resetCounterLine)(claimId, line.id),
  });
  // A line whose rule no longer fires has no generated values to return to.
  const isLineRemoved = isManual || line.review_reason === 'no_longer_found';

  return {
    action: isLineRemoved ? ('delete' as const) : ('reset' as const),
    confirmation: useDisclosure(),
    isPending: mutation.isPending,
    discardLine: () => mutation.mutate(undefined, { onSuccess: onDiscarded }),
  };
}
