import {
  getErrorMessage,
  isConnectionError,
  isRefusal,
  type CreditPurchase,
} from '../../../shared/api';
import type { StoreTransaction } from '../../../shared/services';

interface UnconfirmedState {
  /** `unsent` means that the receipt has not reached the server. */
  status: 'pending' | 'unsent';
  transaction: StoreTransaction;
}

export type PurchaseState =
  | { status: 'succeeded'; creditCount: number }
  | { status: 'failed'; message?: string | null }
  | { status: 'canceled' | 'deferred' }
  | UnconfirmedState;

export function isUnconfirmed(state: PurchaseState | null): state is UnconfirmedState {
  return state !== null && 'transaction' in state;
}

export async function confirmTransaction(
  transaction: StoreTransaction,
  submitTransaction: (transaction: StoreTransaction) => Promise<CreditPurchase>,
): Promise<PurchaseState> {
  try {
    const purchase = await submitTransaction(transaction);
    switch (purchase.status) {
      case 'succeeded':
        return { status: 'succeeded', creditCount: purchase.credit_count };
      case 'failed':
        return { status: 'failed', message: purchase.failure_message };
      case 'pending':
        return { status: 'pending', transaction };
    }
  } catch (error) {
    if (isRefusal(error)) {
      return { status: 'failed', message: getErrorMessage(error) };
    }
    // The user has paid, so an outage of the server is never shown as a failure.
    return { status: isConnectionError(error) ? 'unsent' : 'pending', transaction };
  }
}
