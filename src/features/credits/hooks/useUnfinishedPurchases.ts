import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSubmitTransaction } from './useSubmitTransaction';
import { useServices, type StoreTransaction } from '../../../shared/services';
import { confirmTransaction } from '../domain/purchaseState';

/**
 * Resubmits the store's unfinished transactions at launch, on foreground, on reconnection and when
 * the store reports one, so that a crash or a lost connection loses no purchase.
 */
export function useUnfinishedPurchases() {
  const { billing } = useServices();
  const submitTransaction = useSubmitTransaction();

  useEffect(() => {
    // A failed transaction stays unfinished, because its refund can be reversed or its own account
    // can sign in. It is skipped until the next launch, sign-in or report from the store.
    const failedIds = new Set<string>();

    async function resubmitTransaction(transaction: StoreTransaction) {
      const { status } = await confirmTransaction(transaction, submitTransaction);
      if (status === 'failed') {
        failedIds.add(transaction.id);
      }
    }

    async function resubmitTransactions() {
      const transactions = await billing.listUnfinishedTransactions().catch(() => []);
      await Promise.all(
        transactions.filter(({ id }) => !failedIds.has(id)).map(resubmitTransaction),
      );
    }

    resubmitTransactions();
    const unsubscribers = [
      billing.subscribeToTransactions(() => {
        failedIds.clear();
        resubmitTransactions();
      }),
      focusManager.subscribe(isFocused => isFocused && resubmitTransactions()),
      onlineManager.subscribe(isOnline => isOnline && resubmitTransactions()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [billing, submitTransaction]);
}
