import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { LineTarget } from './useEstimateLineForm';
import { useShowOriginal } from './useShowOriginal';
import { confirmEstimateLines, getEstimate } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useRouteParams } from '../../../shared/navigation';
import { queryKeys, useClaimMutation } from '../../../shared/query';

export function useEstimateReviewScreen() {
  const { claimId, documentId } = useRouteParams<'EstimateReview'>();
  const [lineTarget, setLineTarget] = useState<LineTarget | null>(null);
  const confirmationSheet = useDisclosure();
  const confirmation = useClaimMutation(claimId, () => confirmEstimateLines(claimId, documentId));
  const reviewQuery = useQuery({
    queryKey: queryKeys.estimate(claimId, documentId),
    queryFn: () => getEstimate(claimId, documentId),
  });
  const document = reviewQuery.data?.document;

  return {
    reviewQuery,
    document,
    showOriginal: useShowOriginal(),
    lineTarget,
    setLineTarget,
    needsConfirmation: document?.reconciliation?.status === 'in_doubt' && !document.is_frozen,
    confirmationSheet,
    isConfirming: confirmation.isPending,
    confirmLines: () => confirmation.mutate(undefined, { onSuccess: confirmationSheet.close }),
  };
}
