import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { DeviceNotificationService } from '../../device/DeviceNotificationService';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  cancelTriggerNotifications: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));

let scheduledIds;

function createReminder(id, delayMs = 60_000) {
  return {
    id,
    title: 'Title',
    body: 'Body',
    timestampMs: Date.now() + delayMs,
  };
}

beforeEach(() => {
  scheduledIds = [];
  notifee.cancelTriggerNotifications.mockImplementation(async () => {
    scheduledIds = [];
  });
  notifee.createTriggerNotification.mockImplementation(async ({ id }) =>
    scheduledIds.push(id),
  );
});

describe('DeviceNotificationService', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('reports the status %s as permission %s', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await new DeviceNotificationService().hasPermission()).toBe(
      expected,
    );
  });

  it('schedules only the last list of overlapping calls', async () => {
    const service = new DeviceNotificationService();

    await Promise.all([
      service.replaceReminders([createReminder('first')]),
      service.replaceReminders([createReminder('second')]),
    ]);

    expect(scheduledIds).toEqual(['second']);
  });

  it('skips a reminder that is already due', async () => {
    await new DeviceNotificationService().replaceReminders([
      createReminder('due', -1),
      createReminder('future'),
    ]);

    expect(scheduledIds).toEqual(['future']);
  });

  it('schedules again after a failed call', async () => {
    const service = new DeviceNotificationService();
    notifee.createChannel.mockRejectedValueOnce(new Error('No channel'));
    await expect(service.replaceReminders([])).rejects.toThrow('No channel');

    await service.replaceReminders([createReminder('retry')]);

    expect(scheduledIds).toEqual(['retry']);
  });
});
