import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  clearPrice,
  setPrice,
  type Price,
  type PriceInput,
  type PriceList,
} from '../../../shared/api';
import { queryKeys } from '../../../shared/query';
import { unitPriceSchema } from '../domain/unitPriceSchema';

export function usePriceForm(price: Price, onSaved: () => void) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(z.object({ unit_price: unitPriceSchema })),
    defaultValues: { unit_price: price.saved_price ?? price.default_price },
  });
  const onSuccess = (list: PriceList) => {
    queryClient.setQueryData(queryKeys.prices, list);
    onSaved();
  };
  const saving = useMutation({
    mutationFn: (input: PriceInput) => setPrice(price.key, input),
    onSuccess,
  });
  const clearing = useMutation({ mutationFn: () => clearPrice(price.key), onSuccess });

  return {
    control: form.control,
    hasUnsavedInput: form.formState.isDirty,
    isSaving: saving.isPending,
    savePrice: form.handleSubmit(input => saving.mutate(input)),
    isClearing: clearing.isPending,
    clearPrice: () => clearing.mutate(),
  };
}
