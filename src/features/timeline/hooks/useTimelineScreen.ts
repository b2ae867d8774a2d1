import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useComparisonQuery } from './useComparisonQuery';
import { useEventsQuery } from './useEventsQuery';
import { useMarkRepliesRead } from './useMarkRepliesRead';
import { getCollection, type ReceivedMail, type TimelineEvent } from '../../../shared/api';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useAppNavigation } from '../../../shared/navigation';
import { invalidateClaim, queryKeys } from '../../../shared/query';
import { useCurrentClaim, useShowClaimTab } from '../../claims';
import { useDocumentsQuery } from '../../documents';

export function useTimelineScreen() {
  const claim = useCurrentClaim();
  const navigation = useAppNavigation();
  const showTab = useShowClaimTab();
  const queryClient = useQueryClient();
  const isOpened = claim.opened_at !== null;
  const [selectedMail, setSelectedMail] = useState<ReceivedMail | null>(null);

  const eventsQuery = useEventsQuery(claim.id);
  const comparisonQuery = useComparisonQuery(claim);
  const collectionQuery = useQuery({
    queryKey: queryKeys.collection(claim.id),
    queryFn: () => getCollection(claim.id),
    enabled: isOpened,
  });
  // It polls while a revised estimate is being read, and then refreshes the comparison.
  const documentsQuery = useDocumentsQuery(claim.id);
  useMarkRepliesRead(claim, eventsQuery);

  const showFiles = (title: string, fileIds: string[]) => {
    setSelectedMail(null);
    navigation.navigate('FileViewer', { title, fileIds });
  };

  return {
    claim,
    isOpened,
    eventsQuery,
    comparison: comparisonQuery.data,
    collection: collectionQuery.data,
    documents: documentsQuery.data?.documents ?? [],
    refreshProps: usePullToRefresh(() => invalidateClaim(queryClient, claim.id)),
    selectedMail,
    closeMail: () => setSelectedMail(null),
    showFiles,
    showSendTab: () => showTab('Send'),
    showEvent(event: TimelineEvent, title: string) {
      if (event.type === 'sent') {
        showFiles(title, [event.pdf_file_id]);
      } else if ('sender' in event) {
        setSelectedMail(event);
      }
    },
  };
}
