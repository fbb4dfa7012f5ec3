import { createEntitlement } from '../../../dev/FakePurchaseService';
import {
  applyEntitlement,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from '../../store/subscriptionThunks';
import { createTestStore, launchStore } from '../support/createTestStore';
import { createRounds } from '../support/factories';

/** Makes the next call of `method` wait, and returns the function that resolves it. */
function deferQuery(purchases, method) {
  let resolveQuery;
  jest
    .spyOn(purchases, method)
    .mockReturnValueOnce(new Promise(resolve => (resolveQuery = resolve)));
  return resolveQuery;
}

afterEach(() => jest.restoreAllMocks());

describe('purchaseProduct', () => {
  it.each([
    ['yearly', 'trial'],
    ['monthly', 'monthly'],
    ['lifetime', 'lifetime'],
  ])('caches a %s purchase as %s', async (productId, source) => {
    const { services, store } = await createTestStore();

    await store.dispatch(purchaseProduct(productId));

    const { subscription } = (await launchStore(services)).getState();
    expect(subscription).toMatchObject({ isPro: true, source });
  });

  it.each(['cancel', 'refuse', 'pending', 'unreachable'])(
    'grants nothing when the store behavior is %s',
    async behavior => {
      const { services, store } = await createTestStore();
      services.purchases.behavior = behavior;

      const purchase = store.dispatch(purchaseProduct('monthly'));

      await expect(purchase).rejects.toMatchObject({ name: 'PurchaseError' });
      expect(store.getState().subscription.isPro).toBe(false);
    },
  );

  it('keeps the auto-trim count', async () => {
    const { store } = await createTestStore({
      subscription: { autoTrimsUsed: 3 },
    });

    await store.dispatch(purchaseProduct('monthly'));

    expect(store.getState().subscription.autoTrimsUsed).toBe(3);
  });
});

describe('refreshEntitlement', () => {
  it('lapses a plan that the store no longer reports', async () => {
    const { store } = await createTestStore({
      subscription: createEntitlement('monthly'),
    });

    await store.dispatch(refreshEntitlement());

    expect(store.getState().subscription.isPro).toBe(false);
  });

  it('keeps the rounds when a plan lapses', async () => {
    const { store } = await createTestStore({
      subscription: createEntitlement('monthly'),
      rounds: createRounds(2),
    });

    await store.dispatch(refreshEntitlement());

    expect(store.getState().recordings.rounds).toHaveLength(2);
  });

  it('ignores a stale result that arrives after a purchase', async () => {
    const { services, store } = await createTestStore();
    const resolveQuery = deferQuery(services.purchases, 'getEntitlement');
    const refresh = store.dispatch(refreshEntitlement());
    await store.dispatch(purchaseProduct('lifetime'));
    const sources = new Set();
    store.subscribe(() => sources.add(store.getState().subscription.source));

    resolveQuery(createEntitlement(null));
    await refresh;

    expect([...sources]).toEqual(['lifetime']);
  });

  it('writes nothing when the entitlement is unchanged', async () => {
    const { services, store } = await createTestStore();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await store.dispatch(refreshEntitlement());

    expect(setMany).not.toHaveBeenCalled();
  });
});

describe('restorePurchases', () => {
  it('restores a plan although a refresh finished first', async () => {
    const { services, store } = await createTestStore();
    const resolveRestore = deferQuery(services.purchases, 'restore');
    const restore = store.dispatch(restorePurchases());
    await store.dispatch(refreshEntitlement());

    services.purchases.setPlan('lifetime');
    resolveRestore(createEntitlement('lifetime'));
    await restore;

    expect(store.getState().subscription.source).toBe('lifetime');
  });
});

describe('applyEntitlement after a failed write', () => {
  async function applyWithFailedWrite() {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services, store } = await createTestStore();
    jest
      .spyOn(services.storage, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));
    await store.dispatch(applyEntitlement(createEntitlement('lifetime')));
    return { services, store };
  }

  it('unlocks PRO', async () => {
    const { store } = await applyWithFailedWrite();

    expect(store.getState().subscription.isPro).toBe(true);
  });

  it('caches the entitlement on the next report', async () => {
    const { services, store } = await applyWithFailedWrite();

    await store.dispatch(applyEntitlement(createEntitlement('lifetime')));

    const { subscription } = (await launchStore(services)).getState();
    expect(subscription.isPro).toBe(true);
  });
});
