import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { setLineGrant, type ComparedLine, type GrantInput } from '../../../shared/api';
import { formatQuantity } from '../../../shared/format';
import { createOptionalNumberSchema, createRequiredNumberSchema } from '../../../shared/forms';
import { useClaimMutation } from '../../../shared/query';

const MAX_AMOUNT = 10_000_000;

export function useGrantForm(claimId: string, line: ComparedLine, onSaved: () => void) {
  const schema = z.object({
    quantity: createRequiredNumberSchema(Number(line.quantity)),
    amount: createOptionalNumberSchema(MAX_AMOUNT),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { quantity: line.grant ? formatQuantity(line.grant.quantity) : '', amount: '' },
  });
  const update = useClaimMutation(claimId, (input: GrantInput) =>
    setLineGrant(claimId, line.id, input),
  );
  const { isDirty } = form.formState;

  return {
    control: form.control,
    quantity: form.watch('quantity'),
    setQuantity: (quantity: string) =>
      form.setValue('quantity', quantity, { shouldDirty: true, shouldValidate: true }),
    hasUnsavedInput: isDirty,
    isSaving: update.isPending,
    // Saving an unchanged form would replace the carrier's amount with one at the sent price.
    saveGrant: form.handleSubmit(values =>
      isDirty ? update.mutate(values, { onSuccess: onSaved }) : onSaved(),
    ),
  };
}
