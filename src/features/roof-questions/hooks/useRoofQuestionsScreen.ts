import { useMutation, useQuery } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { roofProfileWriteHandler, useQueuedAnswers } from './useQueuedAnswers';
import { useRoofForm } from './useRoofForm';
import { getRoofProfile, type RoofAnswers, type SavedRoofProfile } from '../../../shared/api';
import { useWriteQueue } from '../../../shared/offline';
import { queryKeys } from '../../../shared/query';
import { useCurrentClaim, useShowClaimTab } from '../../claims';

const EMPTY_PROFILE: SavedRoofProfile = { answers: {}, prefilled_fields: [] };

export function useRoofQuestionsScreen() {
  const claim = useCurrentClaim();
  const showTab = useShowClaimTab();
  const queue = useWriteQueue();
  const queuedWrite = useQueuedAnswers(claim.id);
  const profileQuery = useQuery({
    queryKey: queryKeys.roofProfile(claim.id),
    queryFn: () => getRoofProfile(claim.id),
    // Lets a contractor without a connection start the questions.
    initialData: claim.has_roof_profile ? undefined : EMPTY_PROFILE,
  });
  const form = useRoofForm(
    claim.id,
    profileQuery.data ?? EMPTY_PROFILE,
    queuedWrite?.payload ?? {},
  );
  const saving = useMutation({
    mutationFn: (changes: RoofAnswers) =>
      queue.submitWrite({
        kind: roofProfileWriteHandler.kind,
        claimId: claim.id,
        targetId: claim.id,
        payload: { ...queuedWrite?.payload, ...changes },
      }),
  });

  function saveChanges(changes: RoofAnswers) {
    Keyboard.dismiss();
    saving.mutate(changes, { onSuccess: result => result !== 'refused' && showTab('Findings') });
  }

  return {
    profileQuery,
    form,
    queuedWrite: saving.isPending ? undefined : queuedWrite,
    isRefused: Boolean(queuedWrite?.refusalMessage),
    hasEstimate: claim.baseline_document_id !== null,
    hasNewPrefill: claim.has_roof_profile && form.hasUnsavedPrefill,
    isBusy: saving.isPending || form.isPrefillOutdated,
    saveAnswers: () => form.submitChanges(saveChanges),
  };
}
