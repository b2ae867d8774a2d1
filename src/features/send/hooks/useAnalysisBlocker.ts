import { useQuery } from '@tanstack/react-query';

import { getFindings } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';

/** Set if the estimate was removed or replaced after opening, for which the server refuses a send. */
export function useAnalysisBlocker(claimId: string) {
  const findingsQuery = useQuery({
    queryKey: queryKeys.findings(claimId),
    queryFn: () => getFindings(claimId),
  });
  return findingsQuery.data?.blocker;
}
