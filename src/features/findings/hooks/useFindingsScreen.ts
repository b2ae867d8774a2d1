import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useFindingsQuery } from './useFindingsQuery';
import { useOpenClaim } from './useOpenClaim';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useWriteQueue } from '../../../shared/offline';
import { invalidateClaim } from '../../../shared/query';
import { useCurrentClaim, useShowClaimTab } from '../../claims';
import { useQueuedAnswers } from '../../roof-questions';

export type FindingsModel = ReturnType<typeof useFindingsScreen>;

export function useFindingsScreen() {
  const claim = useCurrentClaim();
  const { id: claimId, baseline_document_id: documentId } = claim;
  const navigation = useAppNavigation();
  const showTab = useShowClaimTab();
  const queryClient = useQueryClient();
  const queue = useWriteQueue();
  const queuedAnswers = useQueuedAnswers(claimId);
  const findingsQuery = useFindingsQuery(claimId);
  const noFindingsWarning = useDisclosure();
  const opening = useOpenClaim(claimId, () => showTab('Counter'));
  const sync = useMutation({ mutationFn: () => queue.flushWrites(claimId) });
  const hasWaitingAnswers = queuedAnswers !== undefined && !queuedAnswers.refusalMessage;

  return {
    findingsQuery,
    refreshClaim: () => invalidateClaim(queryClient, claimId),
    isOpened: claim.opened_at !== null,
    queuedAnswers,
    isFirstAnalysisQueued: claim.status === 'draft' && hasWaitingAnswers,
    isSyncing: sync.isPending,
    syncAnswers: () => sync.mutate(),
    showTab,
    reviewEstimate: () =>
      documentId && navigation.navigate('EstimateReview', { claimId, documentId }),
    opening,
    noFindingsWarning,
    requestOpen:
      findingsQuery.data?.finding_count === 0 ? noFindingsWarning.open : opening.openClaim,
    confirmOpen() {
      noFindingsWarning.close();
      opening.openClaim();
    },
  };
}
