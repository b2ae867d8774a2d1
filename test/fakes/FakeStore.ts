import type {
  Billing,
  StoreProduct,
  StorePurchaseResult,
  StoreTransaction,
} from '../../src/shared/services';

/** The first three yield a receipt, to which the dev server gives that status. */
export const FAKE_OUTCOMES = [
  'succeeded',
  'pending',
  'failed',
  'deferred',
  'canceled',
  'unavailable',
] as const;

export type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

const PRICES = { credits_1: 29.99, credits_5: 119.99, credits_20: 399.99 };

/** A store that charges nothing. The dev entries use it too, so it does not depend on Jest. */
export class FakeStore implements Billing {
  readonly provider = 'app_store';
  nextOutcome: FakeOutcome = 'succeeded';
  unfinishedTransactions: StoreTransaction[] = [];
  private readonly listeners = new Set<() => void>();

  async listProducts(productIds: string[]): Promise<StoreProduct[]> {
    if (this.nextOutcome === 'unavailable') {
      throw new Error('The store is unavailable: nextOutcome=unavailable');
    }
    return Object.entries(PRICES)
      .filter(([id]) => productIds.includes(id))
      .map(([id, price]) => ({ id, price, displayPrice: `$${price}`, currencyCode: 'USD' }));
  }

  async purchaseProduct(productId: string, userId: string): Promise<StorePurchaseResult> {
    switch (this.nextOutcome) {
      case 'deferred':
      case 'canceled':
        return { outcome: this.nextOutcome };
      case 'unavailable':
        return { outcome: 'failed', message: 'Cannot connect to the store.' };
      default:
        return {
          outcome: 'purchased',
          transaction: this.addTransaction(this.nextOutcome, productId, userId),
        };
    }
  }

  async listUnfinishedTransactions() {
    return this.unfinishedTransactions;
  }

  async finishTransaction(transactionId: string) {
    this.unfinishedTransactions = this.unfinishedTransactions.filter(
      ({ id }) => id !== transactionId,
    );
  }

  subscribeToTransactions(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a payment outside the app, as the approval of a deferred purchase does. */
  deliverTransaction(productId: string, userId: string): void {
    this.addTransaction('succeeded', productId, userId);
    this.listeners.forEach(listener => listener());
  }

  private addTransaction(status: string, productId: string, userId: string): StoreTransaction {
    const id = Math.random().toString(36).slice(2);
    const transaction = { id, productId, receipt: `${status}:${userId}:${id}` };
    this.unfinishedTransactions = [...this.unfinishedTransactions, transaction];
    return transaction;
  }
}
