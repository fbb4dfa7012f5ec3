import { loadState } from '../storage/loadState';
import { stateLoaded } from './actions';
import type { AppThunk } from './createStore';

export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(stateLoaded(await loadState(storage)));
  };
}
