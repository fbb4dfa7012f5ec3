import type { AppThunk } from './createStore';
import { noticeShown } from './noticeSlice';

/** Resolves to whether the write succeeded. It never rejects. */
export type WriteThunk = AppThunk<Promise<boolean>>;

/**
 * Wraps a change to stored data. Writes run one at a time, so each reads the
 * state that the previous one left; `write` must therefore not await another
 * write thunk. It stores first and dispatches afterwards, so the screen never
 * shows unsaved data. A failure is shown to the player as `failureTitle`.
 */
export function createWriteThunk(
  failureTitle: string,
  write: AppThunk<Promise<void>>,
): WriteThunk {
  return async (dispatch, _getState, { writeQueue }) => {
    try {
      await writeQueue.runTask(() => dispatch(write));
      return true;
    } catch (error) {
      console.warn(failureTitle, error);
      dispatch(
        noticeShown({
          title: failureTitle,
          message: 'Check that your phone has free space, then try again.',
        }),
      );
      return false;
    }
  };
}
