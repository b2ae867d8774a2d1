import { useState } from 'react';

import { useStatusMutation } from './useStatusMutation';
import {
  startNextSupplement,
  type Claim,
  type ComparedLine,
  type Comparison,
} from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useClaimMutation } from '../../../shared/query';
import { useShowClaimTab } from '../../claims';

export function useComparisonCard(claim: Claim, comparison: Comparison) {
  const navigation = useAppNavigation();
  const showTab = useShowClaimTab();
  const lineList = useDisclosure();
  const [editedLine, setEditedLine] = useState<ComparedLine | null>(null);
  const statusChange = useStatusMutation(claim.id);
  const nextSupplement = useClaimMutation(claim.id, () => startNextSupplement(claim.id));
  const { lines, proposed_status, revised_document_id } = comparison;
  const isEditable = !comparison.is_superseded && claim.status !== 'closed';
  const hasMarkedLine = lines.some(line => line.grant);
  const unmarkedLines = lines.filter(line => !line.grant);
  const hasUnmarkedLine = unmarkedLines.length > 0;
  const areLinesVisible = hasMarkedLine || lineList.isOpen || claim.status === 'partially_approved';
  const isUnresolved = isEditable && claim.status !== 'approved';

  return {
    areLinesVisible,
    showLines: lineList.open,
    isEditable,
    editedLine,
    setEditedLine,
    unmarkedLines,
    needsMarking: isUnresolved && areLinesVisible && hasUnmarkedLine,
    proposedStatus: isUnresolved && proposed_status !== claim.status ? proposed_status : null,
    statusChange,
    canAskAgain: isUnresolved && !hasUnmarkedLine && proposed_status !== 'approved',
    canRevise: claim.status === 'denied' && !hasMarkedLine,
    canAddItems: isEditable && claim.status === 'approved',
    canContinue: comparison.is_superseded && claim.status !== 'closed',
    isStarting: nextSupplement.isPending,
    startSupplement: () =>
      nextSupplement.mutate(undefined, { onSuccess: () => showTab('Counter') }),
    showCounter: () => showTab('Counter'),
    reviewEstimate() {
      if (revised_document_id) {
        navigation.navigate('EstimateReview', {
          claimId: claim.id,
          documentId: revised_document_id,
        });
      }
    },
  };
}
