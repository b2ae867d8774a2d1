import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { listDocuments, type Document } from '../../../shared/api';
import { invalidateClaim, queryKeys } from '../../../shared/query';

const PARSE_POLL_INTERVAL_MS = 700;
/** A client's upload or a forwarded email can arrive at any time. */
const IDLE_POLL_INTERVAL_MS = 10_000;

/** Polls the claim's documents, and refetches the claim whenever one has been read. */
export function useDocumentsQuery(claimId: string) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: queryKeys.documents(claimId),
    queryFn: () => listDocuments(claimId),
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.documents.some(isPending)
        ? PARSE_POLL_INTERVAL_MS
        : isFocused && IDLE_POLL_INTERVAL_MS,
  });

  const parsedCount = query.data?.documents.filter(isParsed).length;
  const previousParsedCount = useRef(parsedCount);
  useEffect(() => {
    if (previousParsedCount.current !== undefined && previousParsedCount.current !== parsedCount) {
      invalidateClaim(queryClient, claimId);
    }
    previousParsedCount.current = parsedCount;
  }, [queryClient, claimId, parsedCount]);

  return query;
}

function isPending(document: Document): boolean {
  return document.parse_status === 'pending';
}

function isParsed(document: Document): boolean {
  return document.parse_status === 'parsed';
}
