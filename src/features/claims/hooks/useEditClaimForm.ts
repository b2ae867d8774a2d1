import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { updateClaim, type Claim, type ClaimInput } from '../../../shared/api';
import { optionalLineSchema, requiredLineSchema } from '../../../shared/forms';
import { useClaimMutation } from '../../../shared/query';
import { clientFieldSchemas } from '../domain/clientFieldSchemas';

const claimSchema = z.object({
  address: requiredLineSchema,
  carrier_name: optionalLineSchema,
  claim_number: optionalLineSchema,
  ...clientFieldSchemas,
});

export function useEditClaimForm(claim: Claim, onSaved: () => void) {
  const form = useForm({
    resolver: zodResolver(claimSchema),
    // A parse that finishes while the form is open fills the fields that the user has not edited.
    resetOptions: { keepDirtyValues: true },
    values: {
      address: claim.address,
      carrier_name: claim.carrier_name ?? '',
      claim_number: claim.claim_number ?? '',
      client_name: claim.client_name ?? '',
      client_phone: claim.client_phone ?? '',
      client_email: claim.client_email ?? '',
    },
  });
  const update = useClaimMutation(claim.id, (input: ClaimInput) => updateClaim(claim.id, input));

  return {
    form,
    hasUnsavedInput: Object.keys(form.formState.dirtyFields).length > 0,
    isSaving: update.isPending,
    saveClaim: form.handleSubmit(values => update.mutate(values, { onSuccess: onSaved })),
  };
}
