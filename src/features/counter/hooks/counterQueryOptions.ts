import { queryOptions } from '@tanstack/react-query';

import { getCounter } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';

export function getCounterQueryOptions(claimId: string) {
  return queryOptions({ queryKey: queryKeys.counter(claimId), queryFn: () => getCounter(claimId) });
}
