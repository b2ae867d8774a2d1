import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSubmitTransaction } from './useSubmitTransaction';
import { useServices } from '../../../shared/services';
import { confirmTransaction, isUnconfirmed, type PurchaseState } from '../domain/purchaseState';

const POLL_INTERVAL_MS = 4000;

interface PurchaseRequest {
  productId: string;
  userId: string;
}

/** Runs one purchase at a time, and polls a pending one while the screen is visible. */
export function usePurchase() {
  const { billing } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const submitTransaction = useSubmitTransaction();
  const [state, setState] = useState<PurchaseState | null>(null);

  const purchase = useMutation({
    async mutationFn({ productId, userId }: PurchaseRequest): Promise<PurchaseState> {
      const result = await billing.purchaseProduct(productId, userId);
      switch (result.outcome) {
        case 'purchased':
          return confirmTransaction(result.transaction, submitTransaction);
        case 'failed':
          return { status: 'failed', message: result.message };
        default:
          return { status: result.outcome };
      }
    },
    onMutate: () => setState(null),
    onSuccess: nextState => setState(nextState),
  });

  useEffect(() => {
    if (!isFocused || !isUnconfirmed(state)) {
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const nextState = await confirmTransaction(state.transaction, submitTransaction);
      if (isCurrent) {
        setState(nextState);
      }
    }, POLL_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isFocused, state, submitTransaction]);

  // The tab stays mounted, and a final result would be outdated at the next visit.
  useEffect(
    () =>
      navigation.addListener('blur', () =>
        setState(current => (isUnconfirmed(current) ? current : null)),
      ),
    [navigation],
  );

  return {
    state,
    productId: purchase.variables?.productId,
    isPurchasing: purchase.isPending,
    startPurchase: purchase.mutate,
  };
}
