import { useEffect } from 'react';
import { selectPreferences } from '../store/profileSlice';
import { selectRounds } from '../store/recordingsSlice';
import { syncReminders } from '../store/reminderThunks';
import { useIsForeground } from './useIsForeground';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * Reschedules the reminders when the rounds or settings change, and when the
 * app changes state, because the permission or time zone can have changed.
 */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const preferences = useAppSelector(selectPreferences);
  const roundCount = useAppSelector(state => selectRounds(state).length);

  useEffect(() => {
    dispatch(syncReminders());
  }, [dispatch, isForeground, preferences, roundCount]);
}
