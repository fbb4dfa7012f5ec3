export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds, in the future. */
  timestampMs: number;
}

/** Local notifications. Nothing is sent from a server. */
export interface NotificationService {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder and schedules these. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}
