import type {
  NotificationService,
  Reminder,
} from '../src/services/NotificationService';

/** Keeps the scheduled reminders in memory and shows none. */
export class FakeNotificationService implements NotificationService {
  isAllowed = true;
  reminders: Reminder[] = [];

  async hasPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async requestPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = reminders;
  }
}
