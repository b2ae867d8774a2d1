import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSubmitTransaction } from './useSubmitTransaction';
import { useServices } from '../../../shared/services';

/**
 * Resubmits the store's unfinished transactions at launch, on foreground, on reconnection and when
 * the store reports one, so that a crash or a lost connection loses no purchase.
 */
export function useUnfinishedPurchases() {
  const { billing } = useServices();
  const submitTransaction = useSubmitTransaction();

  useEffect(() => {
    // A failure leaves the transaction in the store for the next attempt.
    async function resubmitTransactions() {
      const transactions = await billing.listUnfinishedTransactions().catch(() => []);
      await Promise.allSettled(transactions.map(transaction => submitTransaction(transaction)));
    }

    resubmitTransactions();
    const unsubscribers = [
      billing.subscribeToTransactions(resubmitTransactions),
      focusManager.subscribe(isFocused => isFocused && resubmitTransactions()),
      onlineManager.subscribe(isOnline => isOnline && resubmitTransactions()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [billing, submitTransaction]);
}
