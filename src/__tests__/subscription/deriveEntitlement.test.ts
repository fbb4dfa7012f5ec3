import { deriveEntitlement } from '../../subscription/deriveEntitlement';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const PAST_MS = Date.parse('2027-03-09T12:00:00Z');
const FUTURE = '2027-03-20T12:00:00.000Z';
const FREE = { isPro: false, source: null, expiresAt: null };

function createTransaction(overrides = {}) {
  return {
    productId: 'monthly',
    state: 'purchased',
    isTrial: false,
    expiresAtMs: Date.parse(FUTURE),
    gracePeriodExpiresAtMs: null,
    ...overrides,
  };
}

const lifetime = createTransaction({
  productId: 'lifetime',
  expiresAtMs: null,
});

describe('deriveEntitlement', () => {
  it('is free without transactions', () => {
    expect(deriveEntitlement([], NOW_MS)).toEqual(FREE);
  });

  it('grants an active subscription until its expiry', () => {
    expect(deriveEntitlement([createTransaction()], NOW_MS)).toEqual({
      isPro: true,
      source: 'monthly',
      expiresAt: FUTURE,
    });
  });

  it('names a trial as the source', () => {
    const trial = createTransaction({ productId: 'yearly', isTrial: true });

    expect(deriveEntitlement([trial], NOW_MS).source).toBe('trial');
  });

  it('grants a subscription that has no expiry, as on Android', () => {
    const transaction = createTransaction({ expiresAtMs: null });

    expect(deriveEntitlement([transaction], NOW_MS)).toEqual({
      isPro: true,
      source: 'monthly',
      expiresAt: null,
    });
  });

  it.each([
    ['a pending payment', { state: 'pending' }],
    ['a refunded subscription', { state: 'revoked' }],
    ['a refunded lifetime purchase', { ...lifetime, state: 'revoked' }],
    ['an expired subscription', { expiresAtMs: NOW_MS }],
    [
      'an ended grace period',
      { expiresAtMs: PAST_MS, gracePeriodExpiresAtMs: NOW_MS },
    ],
  ])('grants nothing for %s', (_, overrides) => {
    const transaction = createTransaction(overrides);

    expect(deriveEntitlement([transaction], NOW_MS)).toEqual(FREE);
  });

  it('keeps PRO until the end of a grace period', () => {
    const transaction = createTransaction({
      expiresAtMs: PAST_MS,
      gracePeriodExpiresAtMs: Date.parse(FUTURE),
    });

    expect(deriveEntitlement([transaction], NOW_MS)).toEqual({
      isPro: true,
      source: 'monthly',
      expiresAt: FUTURE,
    });
  });

  it('ranks lifetime above a subscription', () => {
    const subscription = createTransaction({ expiresAtMs: null });

    expect(deriveEntitlement([subscription, lifetime], NOW_MS)).toEqual({
      isPro: true,
      source: 'lifetime',
      expiresAt: null,
    });
  });

  it('keeps the subscription when lifetime is refunded', () => {
    const transactions = [
      { ...lifetime, state: 'revoked' },
      createTransaction(),
    ];

    expect(deriveEntitlement(transactions, NOW_MS).source).toBe('monthly');
  });

  it('selects the subscription that ends later', () => {
    const endingFirst = createTransaction({ expiresAtMs: NOW_MS + 1 });
    const endingLast = createTransaction({ productId: 'yearly' });

    expect(deriveEntitlement([endingFirst, endingLast], NOW_MS).source).toBe(
      'yearly',
    );
  });
});
