export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export interface Product {
  id: ProductId;
  /** The billed amount, formatted by the store for the player's storefront. */
  displayPrice: string;
  /** Length of the free trial, or null when the player is not eligible for one. */
  trialDays: number | null;
}

export interface Entitlement {
  isPro: boolean;
  source: 'trial' | ProductId | null;
  /** ISO timestamp. Null for lifetime, and on Android, which reports no expiry. */
  expiresAt: string | null;
}

export type PurchaseErrorCode =
  'cancelled' | 'pending' | 'refused' | 'unreachable';

export class PurchaseError extends Error {
  constructor(
    readonly code: PurchaseErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'PurchaseError';
  }
}

/** App-store billing. Every promise rejects with `PurchaseError`. */
export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Fires on renewal, lapse, refund and late completion. Returns the unsubscribe function. */
  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
}
