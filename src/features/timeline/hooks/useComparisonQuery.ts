import { useQuery } from '@tanstack/react-query';

import { getComparison, type Claim } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';

/** The data is null until a counter has been sent. */
export function useComparisonQuery(claim: Claim) {
  return useQuery({
    queryKey: queryKeys.comparison(claim.id),
    queryFn: () => getComparison(claim.id),
    enabled: claim.opened_at !== null,
  });
}
