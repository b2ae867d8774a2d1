import { createContext, useState } from 'react';
import { useForm, type ResolverResult } from 'react-hook-form';

import { usePrefill } from './usePrefill';
import type { RoofAnswers, RoofField, SavedRoofProfile } from '../../../shared/api';
import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';
import {
  applyPrefill,
  getSelection,
  hasSameAnswer,
  mergeOwnAnswers,
  selectChanges,
} from '../domain/answers';
import { VALIDATED_FIELDS, type RoofDraft } from '../domain/fields';
import { validateDraft } from '../domain/validateDraft';

type RoofForm = ReturnType<typeof useRoofForm>;

export const RoofFormContext = createContext<RoofForm | null>(null);
RoofFormContext.displayName = 'RoofFormContext';

export function useRoofFormContext(): RoofForm {
  return useRequiredContext(RoofFormContext);
}

/**
 * The form's state holds only the user's edits. They are shown over the queued, saved and
 * prefilled answers, so that data that arrives late cannot replace them.
 */
export function useRoofForm(claimId: string, saved: SavedRoofProfile, queuedAnswers: RoofAnswers) {
  // A new object for each refused save, so that the same field is scrolled to again.
  const [firstError, setFirstError] = useState<{ field?: RoofField }>({});
  const form = useForm<RoofDraft, unknown, RoofAnswers>({
    resolver: (values): ResolverResult<RoofDraft, RoofAnswers> =>
      resolveDraft({ ...answers, ...values }),
  });
  const edits = form.watch();
  const ownAnswers = mergeOwnAnswers(saved, queuedAnswers, edits);
  const prefillState = usePrefill(claimId, getSelection(ownAnswers));
  const { prefill } = prefillState;
  const answers: RoofDraft = applyPrefill(ownAnswers, prefill);

  return {
    ...prefillState,
    answers,
    errors: form.formState.errors,
    firstError,
    hasUnsavedInput: Object.keys(edits).length > 0,
    hasUnsavedPrefill: Object.keys(answers).some(field => !(field in ownAnswers)),
    getSource: (field: RoofField) =>
      prefill && !(field in edits) && hasSameAnswer(field, answers, prefill.profile)
        ? prefill.sources[field]
        : undefined,
    setAnswer<Field extends RoofField>(field: Field, value: RoofDraft[Field]) {
      form.setValue<RoofField>(field, value);
      // An answer can also resolve the error of another field.
      form.trigger(Object.keys(form.formState.errors) as RoofField[]);
    },
    /** Passes valid changes to `saveChanges`, which must queue them, and then clears the edits. */
    submitChanges: (saveChanges: (changes: RoofAnswers) => void) =>
      form.handleSubmit(
        validAnswers => {
          saveChanges(selectChanges(validAnswers, { ...saved.answers, ...queuedAnswers }, edits));
          form.reset({});
        },
        errors => setFirstError({ field: VALIDATED_FIELDS.find(field => field in errors) }),
      )(),
  };
}

function resolveDraft(draft: RoofDraft): ResolverResult<RoofDraft, RoofAnswers> {
  const { answers, messages } = validateDraft(draft);
  const errors = Object.entries(messages).map(([field, message]) => [
    field,
    { type: 'validate', message },
  ]);
  return errors.length > 0
    ? { values: {}, errors: Object.fromEntries(errors) }
    : { values: answers, errors: {} };
}
