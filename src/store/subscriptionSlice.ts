import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../services/PurchaseService';
import { encodeRecord, SINGLETON_ID } from '../storage/records';
import { SUBSCRIPTION_RECORD } from '../storage/recordTypes';
import type { Subscription } from '../storage/schemas';
import { stateLoaded } from './actions';
import type { RootState } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';

export const FREE_SUBSCRIPTION: Subscription = {
  isPro: false,
  source: null,
  expiresAt: null,
  autoTrimsUsed: 0,
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: FREE_SUBSCRIPTION,
  reducers: {
    subscriptionChanged: (_state, action: PayloadAction<Subscription>) =>
      action.payload,
  },
  extraReducers: builder => {
    builder.addCase(
      stateLoaded,
      (_state, action) => action.payload.subscription ?? FREE_SUBSCRIPTION,
    );
  },
});

export const { subscriptionChanged } = subscriptionSlice.actions;

export function selectIsPro(state: RootState): boolean {
  return state.subscription.isPro;
}

/** The app store is the source of truth, so the entitlement applies even when caching it fails. */
export function applyEntitlement(entitlement: Entitlement): WriteThunk {
  return createWriteThunk(
    'Your PRO status was not saved',
    async (dispatch, getState, { storage }) => {
      const subscription = { ...getState().subscription, ...entitlement };
      dispatch(subscriptionChanged(subscription));
      await storage.setMany(
        encodeRecord(SUBSCRIPTION_RECORD, SINGLETON_ID, subscription),
      );
    },
  );
}
