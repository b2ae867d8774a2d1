import { useMutation, useQueryClient } from '@tanstack/react-query';

import { submitPurchase } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';
import { useServices, type StoreTransaction } from '../../../shared/services';

/** Returns a function that sends a receipt to the server, which credits it at most once. */
export function useSubmitTransaction() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const submission = useMutation({
    async mutationFn({ id, productId, receipt }: StoreTransaction) {
      const { provider } = billing;
      const purchase = await submitPurchase({ provider, product_id: productId, receipt });
      if (purchase.status === 'succeeded') {
        // The credits are added even if this fails, and the next resubmission finishes it.
        await Promise.allSettled([billing.finishTransaction(id)]);
      }
      return purchase;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.account }),
    meta: { hasInlineError: true },
  });
  return submission.mutateAsync;
}
