import { useEffect, useState } from 'react';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { usePreferences } from './usePreferences';

export type ReminderName =
  'hasWeeklyGoalReminder' | 'hasMonthlySummaryReminder';

export interface ReminderControls {
  enabledReminders: Record<ReminderName, boolean>;
  /** True when the player asked for a reminder that the system will not show. */
  isBlocked: boolean;
  toggleReminder(name: ReminderName): void;
}

export function useReminderSettings(): ReminderControls {
  const { notifications } = useServices();
  const isForeground = useIsForeground();
  const [preferences, saveChanges] = usePreferences();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRefused, setWasRefused] = useState(false);

  // The player can change the permission in the system settings and come back.
  useEffect(() => {
    notifications
      .hasPermission()
      .then(setHasPermission, () => setHasPermission(false));
  }, [isForeground, notifications]);

  const toggleReminder = async (name: ReminderName): Promise<void> => {
    if (preferences[name]) {
      await saveChanges({ [name]: false });
      return;
    }
    const isGranted = await notifications
      .requestPermission()
      .catch(() => false);
    setHasPermission(isGranted);
    setWasRefused(!isGranted);
    if (isGranted) {
      await saveChanges({ [name]: true });
    }
  };

  const isAnyEnabled =
    preferences.hasWeeklyGoalReminder || preferences.hasMonthlySummaryReminder;
  return {
    enabledReminders: preferences,
    isBlocked: !hasPermission && (wasRefused || isAnyEnabled),
    toggleReminder,
  };
}
