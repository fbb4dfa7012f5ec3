import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeProduct = {
  storeProductId: string;
  displayPrice: string;
  /** An ISO 8601 period such as `P2W`, or null when the account has no free trial. */
  trialPeriod: string | null;
};

export type NativeTransaction = {
  /** The transaction ID on iOS and the purchase token on Android. */
  id: string;
  storeProductId: string;
  /** `revoked`: refunded, or replaced by another plan. */
  state: 'purchased' | 'pending' | 'revoked';
  /** Finished on iOS, acknowledged on Android. */
  isFinished: boolean;
  /** Always false on Android, which does not report it. */
  isTrial: boolean;
  /** Epoch milliseconds. Null for a one-time product, and always on Android. */
  expiresAtMs: number | null;
  gracePeriodExpiresAtMs: number | null;
};

/**
 * Reports what the store says and decides nothing. Promises reject with a
 * `PurchaseErrorCode` as the error's `code`.
 */
export interface Spec extends TurboModule {
  /** Fires for changes that do not settle a `purchase` call. */
  readonly onTransactionsChanged: CodegenTypes.EventEmitter<void>;
  startListening(): void;
  /** Omits the IDs that the store does not know. */
  getProducts(
    subscriptionIds: string[],
    oneTimeProductIds: string[],
  ): Promise<NativeProduct[]>;
  /** Returns the current and the unfinished transactions, from the store's cache on the phone. */
  getTransactions(): Promise<NativeTransaction[]>;
  purchase(
    storeProductId: string,
    isSubscription: boolean,
  ): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Refreshes the store's cache. On iOS this asks the player to sign in. */
  syncTransactions(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ThrowprintBilling');
