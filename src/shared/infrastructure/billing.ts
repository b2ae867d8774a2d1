import { Platform } from 'react-native';

import type { Billing } from '../services';
import NativeBilling from './specs/NativeBilling';

const isAppStore = Platform.OS === 'ios';

export const billing: Billing = {
  provider: isAppStore ? 'app_store' : 'google_play',
  listProducts: productIds => NativeBilling.listProducts(productIds),

  async purchaseProduct(productId, userId) {
    try {
      const { outcome, transaction } = await NativeBilling.purchaseProduct(productId, userId);
      if (transaction) {
        return { outcome: 'purchased', transaction };
      }
      return { outcome: outcome === 'deferred' ? 'deferred' : 'canceled' };
    } catch (error) {
      // StoreKit's message is localized. Google Play shows its own dialog and returns debug text.
      const message = isAppStore && error instanceof Error ? error.message : undefined;
      return { outcome: 'failed', message };
    }
  },

  listUnfinishedTransactions: () => NativeBilling.listUnfinishedTransactions(),
  finishTransaction: transactionId => NativeBilling.finishTransaction(transactionId),

  subscribeToTransactions(listener) {
    const subscription = NativeBilling.onTransactionsChange(listener);
    return () => subscription.remove();
  },
};
