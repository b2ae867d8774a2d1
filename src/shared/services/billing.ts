import type { PurchaseProvider } from '../api';

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StoreTransaction {
  id: string;
  productId: string;
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  receipt: string;
}

export type StorePurchaseResult =
  /** Only the server can tell from the receipt whether the payment succeeded. */
  | { outcome: 'purchased'; transaction: StoreTransaction }
  /** The purchase awaits someone's approval, and has no receipt until then. */
  | { outcome: 'deferred' }
  | { outcome: 'canceled' }
  | { outcome: 'failed'; message?: string };

/** The app store's consumable purchases. */
export interface Billing {
  provider: PurchaseProvider;
  /** Omits the products that the store does not sell. Rejects if the store is unavailable. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. The receipt is valid only for `userId`. */
  purchaseProduct(productId: string, userId: string): Promise<StorePurchaseResult>;
  /** The store keeps a transaction, across restarts, until `finishTransaction`. */
  listUnfinishedTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports changes outside `purchaseProduct`. Returns a function that unsubscribes. */
  subscribeToTransactions(listener: () => void): () => void;
}
