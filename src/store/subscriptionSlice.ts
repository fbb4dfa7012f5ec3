import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Subscription } from '../storage/schemas';
import { stateLoaded } from './actions';
import type { RootState } from './createStore';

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
