import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { TaskQueue } from '../analysis/TaskQueue';
import type { Services } from '../services/Services';
import { GuardedStorage } from '../storage/GuardedStorage';
import { coachingSlice } from './coachingSlice';
import { gamesSlice } from './gamesSlice';
import { noticeSlice } from './noticeSlice';
import { profileSlice } from './profileSlice';
import { recordingsSlice } from './recordingsSlice';
import { subscriptionSlice } from './subscriptionSlice';

const rootReducer = combineSlices(
  coachingSlice,
  gamesSlice,
  noticeSlice,
  profileSlice,
  recordingsSlice,
  subscriptionSlice,
);

export interface ThunkContext extends Services {
  storage: GuardedStorage;
  writeQueue: TaskQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export function createStore(services: Services): AppStore {
  const extraArgument: ThunkContext = {
    ...services,
    storage: new GuardedStorage(services.storage),
    writeQueue: new TaskQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse the whole state, with thousands of rounds, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
