import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useAddressSuggestionsQuery } from './useAddressSuggestionsQuery';
import type { AddressSuggestion } from '../../../shared/api';
import { requiredLineSchema } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { clientFieldSchemas } from '../../claims';

const newClaimSchema = z.object({ address: requiredLineSchema, ...clientFieldSchemas });

export function useNewClaimScreen() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const form = useForm({
    resolver: zodResolver(newClaimSchema),
    defaultValues: { address: '', client_name: '', client_phone: '', client_email: '' },
  });
  const address = form.watch('address');
  const [selection, setSelection] = useState<AddressSuggestion>();
  const isSelectionCurrent = selection?.address === address;
  const suggestionsQuery = useAddressSuggestionsQuery(address);
  const suggestions = isSelectionCurrent ? [] : (suggestionsQuery.data ?? []);

  function selectSuggestion(suggestion: AddressSuggestion) {
    setSelection(suggestion);
    form.setValue('address', suggestion.address, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  }

  const submitForm = form.handleSubmit(claimInput => {
    // For a typed address, the closest suggestion only positions the map.
    const closestMatch = suggestions[0] && { ...suggestions[0], is_exact: false };
    navigation.navigate('ConfirmProperty', {
      claimInput,
      location: isSelectionCurrent ? selection : closestMatch,
    });
  });

  return {
    form,
    suggestions,
    hasLookupFailed: suggestionsQuery.isError,
    // The next screen removes this one when it saves the claim.
    hasUnsavedInput: form.formState.isDirty && isFocused,
    selectSuggestion,
    submitForm,
  };
}
