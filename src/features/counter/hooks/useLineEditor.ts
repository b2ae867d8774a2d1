import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import { useCounterMutation } from './useCounterMutation';
import {
  addCounterLine,
  getErrorMessage,
  Language,
  updateCounterLine,
  type CounterLine,
} from '../../../shared/api';
import { getCurrentLanguage } from '../../../shared/i18n';
import { queryKeys } from '../../../shared/query';
import {
  getInitialValues,
  lineSchema,
  selectLineChanges,
  type LineValues,
} from '../domain/lineForm';
import { isManualLine } from '../domain/lineGroups';

export type LineEditor = ReturnType<typeof useLineEditor>;

/** Edits `line`, or adds a manual line if it is undefined. */
export function useLineEditor(claimId: string, line: CounterLine | undefined, onSaved: () => void) {
  const queryClient = useQueryClient();
  const isManual = !line || isManualLine(line);
  const [language, setLanguage] = useState(
    isManual && line?.edited_languages.length === 1
      ? line.edited_languages[0]
      : getCurrentLanguage(),
  );
  const form = useForm({
    resolver: zodResolver(lineSchema),
    defaultValues: getInitialValues(line),
  });
  const { dirtyFields, isDirty } = form.formState;
  const saving = useCounterMutation(claimId, {
    meta: { hasInlineError: true },
    mutationFn: (values: LineValues) =>
      line
        ? updateCounterLine(claimId, line.id, selectLineChanges(line, values))
        : addCounterLine(claimId, values),
  });

  function saveValues(values: LineValues) {
    saving.mutate(values, {
      onSuccess() {
        if (values.save_price) {
          queryClient.invalidateQueries({ queryKey: queryKeys.prices });
        }
        onSaved();
      },
    });
  }

  function showInvalidLanguage({ description, justification }: FieldErrors<LineValues>) {
    const languages = [language, ...Object.values(Language)];
    setLanguage(languages.find(code => description?.[code] ?? justification?.[code]) ?? language);
  }

  return {
    form,
    isManual,
    language,
    setLanguage,
    canSavePrice: Boolean(line?.price_key && (dirtyFields.unit_price || dirtyFields.save_price)),
    isQuantityEdited: Boolean(line && dirtyFields.quantity),
    // The server updates a generated justification, and never one that the contractor wrote.
    hasOwnWording: Boolean(
      isManual || line?.edited_languages.length || dirtyFields.justification?.[language],
    ),
    hasUnsavedInput: isDirty,
    errorMessage: saving.error ? getErrorMessage(saving.error) : undefined,
    isSaving: saving.isPending,
    saveLine: form.handleSubmit(saveValues, showInvalidLanguage),
  };
}
