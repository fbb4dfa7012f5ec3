import { planReminders } from '../coaching/reminders';
import type { AppThunk } from './createStore';
import { noticeShown } from './noticeSlice';
import { selectPreferences } from './profileSlice';
import { selectRounds } from './recordingsSlice';

/** Replaces the scheduled reminders with those that the current state calls for. */
export function syncReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    try {
      const hasPermission = await notifications.hasPermission();
      const state = getState();
      await notifications.replaceReminders(
        hasPermission
          ? planReminders(
              selectRounds(state),
              selectPreferences(state),
              Date.now(),
            )
          : [],
      );
    } catch (error) {
      console.warn('Reminder scheduling failed', error);
      const preferences = selectPreferences(getState());
      if (
        preferences.hasWeeklyGoalReminder ||
        preferences.hasMonthlySummaryReminder
      ) {
        dispatch(
          noticeShown({
            title: 'Your reminders were not updated',
            message: 'Throwprint will try again the next time you open it.',
          }),
        );
      }
    }
  };
}
