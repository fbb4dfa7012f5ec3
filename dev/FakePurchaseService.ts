import {
  PurchaseError,
  type Entitlement,
  type Product,
  type ProductId,
  type PurchaseService,
} from '../src/services/PurchaseService';

/**
 * How the store answers. With `timeout`, a purchase answers only after
 * `completePurchase`. With `unresponsive`, no call ever answers.
 */
export const STORE_BEHAVIORS = [
  'succeed',
  'cancel',
  'refuse',
  'pending',
  'timeout',
  'unresponsive',
  'unreachable',
] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const TRIAL_DAYS = 14;
const DAY_MS = 86_400_000;
const PERIOD_DAYS = { trial: TRIAL_DAYS, monthly: 30, yearly: 365 };

export function createEntitlement(source: Entitlement['source']): Entitlement {
  const expiresAt =
    source === null || source === 'lifetime'
      ? null
      : new Date(Date.now() + PERIOD_DAYS[source] * DAY_MS).toISOString();
  return { isPro: source !== null, source, expiresAt };
}

/** An in-memory app store. */
export class FakePurchaseService implements PurchaseService {
  behavior: StoreBehavior = 'succeed';
  isTrialEligible = true;
  private entitlement = createEntitlement(null);
  private unfinishedProductId: ProductId | null = null;
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  async getProducts(): Promise<Product[]> {
    await this.connect();
    const trialDays = this.isTrialEligible ? TRIAL_DAYS : null;
    return [
      { id: 'monthly', displayPrice: '£3.99', trialDays: null },
      { id: 'yearly', displayPrice: '£24.99', trialDays },
      { id: 'lifetime', displayPrice: '£59.99', trialDays: null },
    ];
  }

  async purchase(productId: ProductId): Promise<Entitlement> {
    await this.connect();
    switch (this.behavior) {
      case 'cancel':
        throw new PurchaseError('cancelled', 'The purchase was cancelled.');
      case 'refuse':
        throw new PurchaseError('refused', 'The payment was refused.');
      case 'pending':
        this.unfinishedProductId = productId;
        throw new PurchaseError('pending', 'The purchase awaits approval.');
      case 'timeout':
        this.unfinishedProductId = productId;
        return new Promise(resolve => this.onEntitlementChange(resolve));
      default:
        this.grantProduct(productId);
        return this.entitlement;
    }
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connect();
    return this.entitlement;
  }

  onEntitlementChange(
    listener: (entitlement: Entitlement) => void,
  ): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a pending or timed-out purchase. */
  completePurchase(): void {
    if (this.unfinishedProductId) {
      this.grantProduct(this.unfinishedProductId);
      this.unfinishedProductId = null;
    }
  }

  expirePlan(): void {
    this.setPlan(null);
  }

  setPlan(source: Entitlement['source']): void {
    this.entitlement = createEntitlement(source);
    this.listeners.forEach(listener => listener(this.entitlement));
  }

  private grantProduct(productId: ProductId): void {
    const isTrial = productId === 'yearly' && this.isTrialEligible;
    if (isTrial) {
      this.isTrialEligible = false;
    }
    this.setPlan(isTrial ? 'trial' : productId);
  }

  private async connect(): Promise<void> {
    if (this.behavior === 'unresponsive') {
      await new Promise(() => {});
    }
    if (this.behavior === 'unreachable') {
      throw new PurchaseError('unreachable', 'The store is unreachable.');
    }
  }
}
