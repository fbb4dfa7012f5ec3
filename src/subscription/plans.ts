import moment from 'moment';
import type {
  Entitlement,
  Product,
  ProductId,
} from '../services/PurchaseService';

export type PlanSource = Entitlement['source'];

const PRODUCT_ORDER: ProductId[] = ['yearly', 'monthly', 'lifetime'];

const PLAN_TITLES = {
  trial: 'Free trial',
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

const BILLING_PERIODS = { monthly: 'month', yearly: 'year' };

/** Whether the store bills the plan again until the player cancels it. */
export function isRenewing(source: PlanSource): boolean {
  return source !== null && source !== 'lifetime';
}

/** Returns, in display order, the products that a player with `source` can buy. */
export function getAvailableProducts(
  products: Product[],
  source: PlanSource,
): Product[] {
  return PRODUCT_ORDER.filter(
    id => source === null || (id === 'lifetime' && isRenewing(source)),
  ).flatMap(id => products.filter(product => product.id === id));
}

interface ProductText {
  title: string;
  detail: string;
  action: string;
  terms: string;
}

/** `source` is the plan that the player already has. */
export function describeProduct(
  { id, displayPrice, trialDays }: Product,
  source: PlanSource,
): ProductText {
  const title = PLAN_TITLES[id];
  if (id === 'lifetime') {
    return {
      title,
      detail: 'Pay once',
      action: `Buy Lifetime for ${displayPrice}`,
      terms: isRenewing(source)
        ? 'One payment. It does not end your subscription, so cancel that afterwards.'
        : 'One payment, and PRO is yours for good. Nothing renews.',
    };
  }
  const rate = `${displayPrice} a ${BILLING_PERIODS[id]}`;
  const renewal = 'Renews until you cancel in your store account';
  if (trialDays === null) {
    return {
      title,
      detail: `Billed ${id}`,
      action: `Subscribe for ${rate}`,
      terms: `${renewal}, at least 24 hours before the next payment.`,
    };
  }
  return {
    title,
    detail: `${trialDays} days free, then ${id}`,
    action: `Start ${trialDays}-day free trial`,
    terms: `Then ${rate}. ${renewal}, at least 24 hours before a payment.`,
  };
}

/** The store does not say whether a plan will renew, so the date is the end of the current period. */
export function describePlan(
  { source, expiresAt }: Entitlement,
  nowMs: number,
): string {
  if (source === null) {
    return 'Free plan';
  }
  const title =
    source === 'trial' ? PLAN_TITLES.trial : `${PLAN_TITLES[source]} plan`;
  // Offline, a cached plan stays in force past its date.
  if (expiresAt === null || Date.parse(expiresAt) <= nowMs) {
    return title;
  }
  const date = moment(expiresAt).format('D MMM YYYY');
  return source === 'trial'
    ? `${title} until ${date}`
    : `${title}, active until ${date}`;
}
