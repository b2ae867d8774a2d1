import { queryOptions } from '@tanstack/react-query';

import { getClaim } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';

export function getClaimQueryOptions(claimId: string) {
  return queryOptions({ queryKey: queryKeys.claim(claimId), queryFn: () => getClaim(claimId) });
}
