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

  // Saving an unchanged grant would replace the carrier's amount with one at the sent price.
  const saveIfChanged = (input: GrantInput, isChanged: boolean) =>
    isChanged ? update.mutate(input, { onSuccess: onSaved }) : onSaved();

  return {
    control: form.control,
    hasUnsavedInput: isDirty,
    isSaving: update.isPending,
    saveGrant: form.handleSubmit(values => saveIfChanged(values, isDirty)),
    approveLine: () =>
      saveIfChanged({ quantity: line.quantity }, line.grant?.outcome !== 'approved'),
    denyLine: () => saveIfChanged({ quantity: '0' }, line.grant?.outcome !== 'denied'),
  };
}
