import { useQuery } from '@tanstack/react-query';

import { listClaims } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';

export function useClaimsQuery() {
  return useQuery({ queryKey: queryKeys.claims, queryFn: () => listClaims() });
}
