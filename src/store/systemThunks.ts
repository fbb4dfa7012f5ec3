import type { AppThunk } from './createStore';
import { noticeShown } from './noticeSlice';

export function openSubscriptionSettings(): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { system }) =>
    system.openSubscriptionSettings().catch(() =>
      dispatch(
        noticeShown({
          title: 'The store did not open',
          message: 'Open your store app and look under Subscriptions.',
        }),
      ),
    );
}
