import { shallowEqual } from 'react-redux';
import type { Entitlement, ProductId } from '../services/PurchaseService';
import { encodeRecord, readRecord, SINGLETON_ID } from '../storage/records';
import { SUBSCRIPTION_RECORD } from '../storage/recordTypes';
import type { AppThunk } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';
import { FREE_SUBSCRIPTION, subscriptionChanged } from './subscriptionSlice';

const SAVE_FAILURE_TITLE = 'Your PRO status was not saved';

/** The app store is the source of truth, so the entitlement applies even when caching it fails. */
function writeEntitlement(entitlement: Entitlement): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const subscription = { ...getState().subscription, ...entitlement };
    dispatch(subscriptionChanged(subscription));
    const cached = await readRecord(storage, SUBSCRIPTION_RECORD, SINGLETON_ID);
    if (!shallowEqual(subscription, cached ?? FREE_SUBSCRIPTION)) {
      await storage.setMany(
        encodeRecord(SUBSCRIPTION_RECORD, SINGLETON_ID, subscription),
      );
    }
  };
}

export function applyEntitlement(entitlement: Entitlement): WriteThunk {
  return createWriteThunk(SAVE_FAILURE_TITLE, writeEntitlement(entitlement));
}

/**
 * Applies the result of a store query. If the subscription changed while the
 * query ran, the result can predate a purchase, so the store is asked again.
 */
function queryEntitlement(
  method: 'getEntitlement' | 'restore',
): AppThunk<Promise<Entitlement>> {
  return async (dispatch, getState, { purchases }) => {
    const subscriptionAtStart = getState().subscription;
    const entitlement = await purchases[method]();
    let isStale = false;
    await dispatch(
      createWriteThunk(SAVE_FAILURE_TITLE, async () => {
        isStale = getState().subscription !== subscriptionAtStart;
        if (!isStale) {
          await dispatch(writeEntitlement(entitlement));
        }
      }),
    );
    return isStale ? dispatch(refreshEntitlement()) : entitlement;
  };
}

/** Rejects with `PurchaseError`, and then changes nothing. */
export function refreshEntitlement(): AppThunk<Promise<Entitlement>> {
  return queryEntitlement('getEntitlement');
}

/** Rejects with `PurchaseError`, and then changes nothing. */
export function restorePurchases(): AppThunk<Promise<Entitlement>> {
  return queryEntitlement('restore');
}

/** Rejects with `PurchaseError`, and then changes nothing. */
export function purchaseProduct(productId: ProductId): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { purchases }) => {
    await dispatch(applyEntitlement(await purchases.purchase(productId)));
  };
}
