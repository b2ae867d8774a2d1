import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { listDocuments, type Document } from '../../../shared/api';
import {
  IDLE_POLL_INTERVAL_MS,
  queryKeys,
  useInvalidateClaimOnChange,
} from '../../../shared/query';

const PARSE_POLL_INTERVAL_MS = 700;

/** Polls the claim's documents, and refetches the claim whenever one has been read. */
export function useDocumentsQuery(claimId: string) {
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: queryKeys.documents(claimId),
    queryFn: () => listDocuments(claimId),
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.documents.some(isPending)
        ? PARSE_POLL_INTERVAL_MS
        : isFocused && IDLE_POLL_INTERVAL_MS,
  });
  useInvalidateClaimOnChange(claimId, query.data?.documents.filter(isParsed).length);
  return query;
}

function isPending(document: Document): boolean {
  return document.parse_status === 'pending';
}

function isParsed(document: Document): boolean {
  return document.parse_status === 'parsed';
}
