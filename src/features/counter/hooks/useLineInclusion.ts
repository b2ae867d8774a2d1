import { useMutationState } from '@tanstack/react-query';

import { useCounterMutation } from './useCounterMutation';
import { updateCounterLine, type CounterLine } from '../../../shared/api';

type Inclusion = Pick<CounterLine, 'id' | 'included'>;

/** A toggle shows its new state while the write is pending, and reverts if the write fails. */
export function useLineInclusion(claimId: string, savedLines: CounterLine[]) {
  const mutationKey = ['lineInclusion', claimId];
  const mutation = useCounterMutation(claimId, {
    mutationKey,
    mutationFn: ({ id, included }: Inclusion) => updateCounterLine(claimId, id, { included }),
  });
  const pendingInclusions = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Inclusion,
  });
  const latestInclusions = new Map(pendingInclusions.map(inclusion => [inclusion.id, inclusion]));

  return {
    lines: savedLines.map(line => ({ ...line, ...latestInclusions.get(line.id) })),
    isPending: pendingInclusions.length > 0,
    setIncluded: (id: string, included: boolean) => mutation.mutate({ id, included }),
  };
}
