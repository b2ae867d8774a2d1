import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  id: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type NativeTransaction = { id: string; productId: string; receipt: string };

export type NativePurchaseResult = {
  /** `purchased`, which has a `transaction`, `deferred` or `canceled`. */
  outcome: string;
  transaction?: NativeTransaction;
};

/** Each method rejects with the store's message. `Billing` documents the methods. */
export interface Spec extends TurboModule {
  listProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(productId: string, userId: string): Promise<NativePurchaseResult>;
  listUnfinishedTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  readonly onTransactionsChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
