import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  addEstimateLine,
  deleteEstimateLine,
  updateEstimateLine,
  type Document,
  type EstimateLineInput,
  type StoredEstimateLine,
} from '../../../shared/api';
import {
  createOptionalNumberSchema,
  createRequiredNumberSchema,
  createTextSchema,
  REQUIRED,
  requiredLineSchema,
} from '../../../shared/forms';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useClaimMutation } from '../../../shared/query';

// The server's limits.
const MAX_AMOUNT = 1_000_000;
const MAX_LABEL_LENGTH = 10;

const lineSchema = z.object({
  line_no: createTextSchema(MAX_LABEL_LENGTH),
  description: requiredLineSchema,
  quantity: createRequiredNumberSchema(MAX_AMOUNT),
  unit: createTextSchema(MAX_LABEL_LENGTH).min(1, REQUIRED),
  unit_price: createOptionalNumberSchema(MAX_AMOUNT),
  total: createOptionalNumberSchema(MAX_AMOUNT),
  is_paid_when_incurred: z.boolean(),
});

/** The line to correct or, without `line`, the section to add one to. */
export interface LineTarget {
  section: string[];
  line?: StoredEstimateLine;
}

export function useEstimateLineForm(
  { id: documentId, claim_id: claimId }: Document,
  { section, line }: LineTarget,
  onSuccess: () => void,
) {
  const form = useForm({
    resolver: zodResolver(lineSchema),
    defaultValues: {
      line_no: line?.line_no ?? '',
      description: line?.description ?? '',
      quantity: line?.quantity ?? '',
      unit: line?.unit ?? '',
      unit_price: line?.unit_price ?? '',
      total: line?.total ?? '',
      is_paid_when_incurred: line?.is_paid_when_incurred ?? false,
    },
  });
  const save = useClaimMutation(claimId, (input: EstimateLineInput) =>
    line
      ? updateEstimateLine(claimId, documentId, line.id, input)
      : addEstimateLine(claimId, documentId, { ...input, section }),
  );
  const deletion = useClaimMutation(claimId, (lineId: string) =>
    deleteEstimateLine(claimId, documentId, lineId),
  );

  return {
    control: form.control,
    hasUnsavedInput: form.formState.isDirty,
    isSaving: save.isPending,
    saveLine: form.handleSubmit(values => save.mutate(values, { onSuccess })),
    deletionPrompt: useDisclosure(),
    isDeleting: deletion.isPending,
    deleteLine: (lineId: string) => deletion.mutate(lineId, { onSuccess }),
  };
}
