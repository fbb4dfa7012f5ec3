import { listBenefits } from '../../subscription/benefits';
import {
  describePlan,
  describeProduct,
  getAvailableProducts,
} from '../../subscription/plans';

const PRODUCTS = ['monthly', 'yearly', 'lifetime'].map(id => ({
  id,
  displayPrice: '4,99 €',
  trialDays: null,
}));

describe('getAvailableProducts', () => {
  it.each([
    [null, ['yearly', 'monthly', 'lifetime']],
    ['trial', ['lifetime']],
    ['monthly', ['lifetime']],
    ['lifetime', []],
  ])('offers a player on the %s plan %j', (source, expectedIds) => {
    const products = getAvailableProducts(PRODUCTS, source);

    expect(products.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('describeProduct', () => {
  it('offers the trial on whichever product the store gives it to', () => {
    const text = describeProduct({ ...PRODUCTS[0], trialDays: 7 }, null);

    expect(text.action).toBe('Start 7-day free trial');
    expect(text.terms).toContain('Then 4,99 € a month');
  });

  it('warns a subscriber that lifetime does not end the subscription', () => {
    const { terms } = describeProduct(PRODUCTS[2], 'yearly');

    expect(terms).toContain('does not end your subscription');
  });
});

describe('describePlan', () => {
  const nowMs = new Date(2027, 0, 10).getTime();

  it.each([
    ['trial', new Date(2027, 0, 24, 12), 'Free trial until 24 Jan 2027'],
    ['monthly', null, 'Monthly plan'],
    ['yearly', new Date(2027, 0, 1), 'Yearly plan'],
  ])('describes a %s plan that expires at %j', (source, expiry, expected) => {
    const expiresAt = expiry?.toISOString() ?? null;

    const text = describePlan({ isPro: true, source, expiresAt }, nowMs);

    expect(text).toBe(expected);
  });
});

describe('listBenefits', () => {
  it('does not repeat the lead feature', () => {
    expect(listBenefits('compare')).not.toContain('Compare any two rounds');
  });

  it('keeps a line that the lead feature shares with another', () => {
    expect(listBenefits('fullHistory')).toContain(
      'Your full history and baseline',
    );
  });
});
