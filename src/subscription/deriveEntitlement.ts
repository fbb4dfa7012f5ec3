import type { Entitlement, ProductId } from '../services/PurchaseService';

/** A purchase as the App Store or Google Play reports it. */
export interface StoreTransaction {
  productId: ProductId;
  state: 'purchased' | 'pending' | 'revoked';
  isTrial: boolean;
  /** Null for lifetime, and on Android, where the store lists a subscription only while it is active. */
  expiresAtMs: number | null;
  /** Set while the store retries a failed renewal. */
  gracePeriodExpiresAtMs: number | null;
}

function getAccessEndMs(transaction: StoreTransaction): number {
  return Math.max(
    transaction.expiresAtMs ?? Infinity,
    transaction.gracePeriodExpiresAtMs ?? 0,
  );
}

/** Lifetime outranks a subscription; of two subscriptions, the one that ends later counts. */
export function deriveEntitlement(
  transactions: StoreTransaction[],
  nowMs: number,
): Entitlement {
  const activeTransactions = transactions.filter(
    transaction =>
      transaction.state === 'purchased' && getAccessEndMs(transaction) > nowMs,
  );
  if (activeTransactions.length === 0) {
    return { isPro: false, source: null, expiresAt: null };
  }
  if (activeTransactions.some(({ productId }) => productId === 'lifetime')) {
    return { isPro: true, source: 'lifetime', expiresAt: null };
  }
  const subscription = activeTransactions.reduce((latest, transaction) =>
    getAccessEndMs(transaction) > getAccessEndMs(latest) ? transaction : latest,
  );
  const endMs = getAccessEndMs(subscription);
  return {
    isPro: true,
    source: subscription.isTrial ? 'trial' : subscription.productId,
    expiresAt: Number.isFinite(endMs) ? new Date(endMs).toISOString() : null,
  };
}
