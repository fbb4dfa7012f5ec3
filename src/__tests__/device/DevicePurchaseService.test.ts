import { DevicePurchaseService } from '../../device/DevicePurchaseService';
import { STORE_PRODUCT_IDS } from '../../device/storeProducts';
import { createNativeError, flushPromises } from './support';

function createTransaction(productId, overrides = {}) {
  return {
    id: `${productId}-token`,
    storeProductId: STORE_PRODUCT_IDS[productId],
    state: 'purchased',
    isFinished: false,
    isTrial: false,
    expiresAtMs: null,
    gracePeriodExpiresAtMs: null,
    ...overrides,
  };
}

function createProduct(productId, displayPrice, trialPeriod = null) {
  return {
    storeProductId: STORE_PRODUCT_IDS[productId],
    displayPrice,
    trialPeriod,
  };
}

function createService(transactions = []) {
  const billing = {
    onTransactionsChanged: jest.fn(),
    startListening: jest.fn(),
    getProducts: jest.fn().mockResolvedValue([createProduct('monthly', '£3')]),
    getTransactions: jest.fn().mockResolvedValue(transactions),
    purchase: jest.fn(),
    finishTransaction: jest.fn().mockResolvedValue(),
    syncTransactions: jest.fn().mockResolvedValue(),
  };
  const service = new DevicePurchaseService(billing);
  const listener = jest.fn();
  const unsubscribe = service.onEntitlementChange(listener);
  const emitChange = () => {
    billing.onTransactionsChanged.mock.calls[0][0]();
    return flushPromises();
  };
  return { billing, service, listener, unsubscribe, emitChange };
}

describe('getProducts', () => {
  it("returns the store's prices and trial in plan order", async () => {
    const { billing, service } = createService();
    billing.getProducts.mockResolvedValue([
      createProduct('lifetime', '59,99 €'),
      createProduct('yearly', '24,99 €', 'P2W'),
      createProduct('monthly', '3,99 €'),
    ]);

    expect(await service.getProducts()).toEqual([
      { id: 'monthly', displayPrice: '3,99 €', trialDays: null },
      { id: 'yearly', displayPrice: '24,99 €', trialDays: 14 },
      { id: 'lifetime', displayPrice: '59,99 €', trialDays: null },
    ]);
  });

  it('rejects as unreachable when the store returns no products', async () => {
    const { billing, service } = createService();
    billing.getProducts.mockResolvedValue([]);

    await expect(service.getProducts()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('purchase', () => {
  it('grants PRO before the store lists the new transaction', async () => {
    const { billing, service } = createService();
    billing.purchase.mockResolvedValue([createTransaction('yearly')]);

    expect(await service.purchase('yearly')).toMatchObject({
      source: 'yearly',
    });
  });

  it('finishes the new transaction', async () => {
    const { billing, service } = createService();
    billing.purchase.mockResolvedValue([createTransaction('monthly')]);

    await service.purchase('monthly');

    expect(billing.finishTransaction).toHaveBeenCalledWith('monthly-token');
  });

  it('grants PRO when finishing fails', async () => {
    const { billing, service } = createService();
    billing.purchase.mockResolvedValue([createTransaction('monthly')]);
    billing.finishTransaction.mockRejectedValue(
      createNativeError('unreachable'),
    );

    expect(await service.purchase('monthly')).toMatchObject({ isPro: true });
  });

  it('notifies listeners, for a caller that stopped waiting', async () => {
    const { billing, service, listener } = createService();
    billing.purchase.mockResolvedValue([createTransaction('lifetime')]);

    const entitlement = await service.purchase('lifetime');

    expect(listener.mock.calls).toEqual([[entitlement]]);
  });

  it('rejects a pending transaction without finishing it', async () => {
    const { billing, service } = createService();
    billing.purchase.mockResolvedValue([
      createTransaction('lifetime', { state: 'pending' }),
    ]);

    await expect(service.purchase('lifetime')).rejects.toMatchObject({
      code: 'pending',
    });
    expect(billing.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unreachable', 'unreachable'],
    ['EUNSPECIFIED', 'refused'],
  ])('rejects the native code %s as %s', async (nativeCode, code) => {
    const { billing, service } = createService();
    billing.purchase.mockRejectedValue(createNativeError(nativeCode));

    await expect(service.purchase('monthly')).rejects.toMatchObject({
      name: 'PurchaseError',
      code,
    });
  });

  it.each(['lifetime', 'yearly'])(
    'does not bill %s while a payment is pending',
    async productId => {
      const { billing, service } = createService([
        createTransaction('lifetime', { state: 'pending' }),
      ]);

      await expect(service.purchase(productId)).rejects.toMatchObject({
        code: 'pending',
      });
      expect(billing.purchase).not.toHaveBeenCalled();
    },
  );

  it('does not bill a second subscription', async () => {
    const { billing, service } = createService([createTransaction('monthly')]);

    await service.purchase('yearly');

    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('lets a subscriber buy lifetime as a one-time product', async () => {
    const { billing, service } = createService([createTransaction('monthly')]);
    billing.purchase.mockResolvedValue([createTransaction('lifetime')]);

    await service.purchase('lifetime');

    expect(billing.purchase).toHaveBeenCalledWith(
      STORE_PRODUCT_IDS.lifetime,
      false,
    );
  });
});

describe('getEntitlement', () => {
  it('finishes only the unfinished transactions', async () => {
    const { billing, service } = createService([
      createTransaction('monthly', { isFinished: true }),
      createTransaction('lifetime'),
    ]);

    await service.getEntitlement();

    expect(billing.finishTransaction.mock.calls).toEqual([['lifetime-token']]);
  });

  it("confirms PRO offline from the store's cache", async () => {
    const { billing, service } = createService([createTransaction('yearly')]);
    billing.getProducts.mockRejectedValue(createNativeError('unreachable'));

    expect(await service.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('does not report a lapse while the store is unreachable', async () => {
    const { billing, service } = createService();
    billing.getProducts.mockRejectedValue(createNativeError('refused'));

    await expect(service.getEntitlement()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('does not report a lapse when the store returns no products', async () => {
    const { billing, service } = createService();
    billing.getProducts.mockResolvedValue([]);

    await expect(service.getEntitlement()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('sees a purchase that completes during the query', async () => {
    const { billing, service } = createService([createTransaction('monthly')]);
    billing.getTransactions.mockResolvedValueOnce([]);

    expect(await service.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('ignores an unknown product', async () => {
    const { service } = createService([
      createTransaction('monthly', { storeProductId: 'another.product' }),
    ]);

    expect(await service.getEntitlement()).toMatchObject({ isPro: false });
  });
});

describe('restore', () => {
  it('returns the entitlement found after synchronising', async () => {
    const { billing, service } = createService();
    billing.syncTransactions.mockImplementation(async () => {
      billing.getTransactions.mockResolvedValue([
        createTransaction('lifetime'),
      ]);
    });

    expect(await service.restore()).toMatchObject({ source: 'lifetime' });
  });

  it('rejects as cancelled when the player dismisses the sign-in', async () => {
    const { billing, service } = createService();
    billing.syncTransactions.mockRejectedValue(createNativeError('cancelled'));

    await expect(service.restore()).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('onEntitlementChange', () => {
  it('listens to the store from construction', () => {
    expect(createService().billing.startListening).toHaveBeenCalledTimes(1);
  });

  it('reports a refund', async () => {
    const { listener, emitChange } = createService([
      createTransaction('lifetime', { state: 'revoked' }),
    ]);

    await emitChange();

    expect(listener).toHaveBeenCalledWith({
      isPro: false,
      source: null,
      expiresAt: null,
    });
  });

  it('reports nothing when the query fails', async () => {
    const { billing, listener, emitChange } = createService();
    billing.getTransactions.mockRejectedValue(createNativeError('unreachable'));

    await emitChange();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const { listener, unsubscribe, emitChange } = createService();
    unsubscribe();

    await emitChange();

    expect(listener).not.toHaveBeenCalled();
  });
});
