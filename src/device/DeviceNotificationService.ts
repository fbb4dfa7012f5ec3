import notifee, {
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { TaskQueue } from '../analysis/TaskQueue';
import type {
  NotificationService,
  Reminder,
} from '../services/NotificationService';

const CHANNEL = { id: 'reminders', name: 'Reminders' };

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel(CHANNEL);
  for (const { id, title, body, timestampMs } of reminders) {
    // A reminder can become due during the calls above, and notifee rejects a past timestamp.
    if (timestampMs <= Date.now()) {
      continue;
    }
    const android = {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    };
    await notifee.createTriggerNotification(
      { id, title, body, android },
      { type: TriggerType.TIMESTAMP, timestamp: timestampMs },
    );
  }
}

export class DeviceNotificationService implements NotificationService {
  private readonly queue = new TaskQueue();

  constructor() {
    // notifee requires a background handler, although a reminder has no action.
    notifee.onBackgroundEvent(async () => {});
  }

  async hasPermission(): Promise<boolean> {
    return isAuthorized(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<boolean> {
    return isAuthorized(await notifee.requestPermission());
  }

  /** Calls run one at a time, because overlapping calls would schedule both lists. */
  replaceReminders(reminders: Reminder[]): Promise<void> {
    return this.queue.runTask(() => scheduleReminders(reminders));
  }
}
