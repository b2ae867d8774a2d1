import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { listTimelineEvents } from '../../../shared/api';
import {
  IDLE_POLL_INTERVAL_MS,
  queryKeys,
  useInvalidateClaimOnChange,
} from '../../../shared/query';

/** Polls the claim's events, and refetches the claim whenever there is a new one. */
export function useEventsQuery(claimId: string) {
  const query = useQuery({
    queryKey: queryKeys.timeline(claimId),
    queryFn: () => listTimelineEvents(claimId),
    refetchInterval: useIsFocused() && IDLE_POLL_INTERVAL_MS,
  });
  useInvalidateClaimOnChange(claimId, query.data?.length);
  return query;
}
