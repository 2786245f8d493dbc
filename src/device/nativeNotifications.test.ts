import { scheduleNotificationAsync } from 'expo-notifications';
import { nativeNotifications } from './nativeNotifications';

const REMINDER = { id: 'booking', title: 'Title', body: 'Body', deliverAtMs: 1_800_000_000_000 };

const mockPendingIds: string[] = [];
let mockLaunchResponse: object | null = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockPendingIds.splice(0),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => mockPendingIds.push(identifier)),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLaunchResponse,
  clearLastNotificationResponse: () => (mockLaunchResponse = null),
}));

function getLastTrigger() {
  return jest.mocked(scheduleNotificationAsync).mock.lastCall?.[0].trigger;
}

describe('nativeNotifications', () => {
  it('schedules a notification for its delivery time on the reminder channel', async () => {
    await nativeNotifications.replaceSchedule([REMINDER]);

    expect(getLastTrigger()).toEqual({
      type: 'date',
      date: 1_800_000_000_000,
      channelId: 'booking-reminders',
    });
  });

  it('delays a notification that is due now by two seconds', async () => {
    jest.setSystemTime(1_800_000_000_000);

    await nativeNotifications.replaceSchedule([REMINDER]);

    expect(getLastTrigger()).toMatchObject({ date: 1_800_000_002_000 });
  });

  it('schedules a notification once when two updates overlap', async () => {
    await Promise.all([
      nativeNotifications.replaceSchedule([REMINDER]),
      nativeNotifications.replaceSchedule([REMINDER]),
    ]);

    expect(mockPendingIds).toEqual(['booking']);
  });

  it('leaves nothing pending when it is cleared during an update', async () => {
    await Promise.all([
      nativeNotifications.replaceSchedule([REMINDER]),
      nativeNotifications.clearAll(),
    ]);

    expect(mockPendingIds).toEqual([]);
  });

  it('reports the press that launched the app only once', () => {
    mockLaunchResponse = { notification: { request: { identifier: 'booking' } } };
    const listener = jest.fn();

    nativeNotifications.subscribeToPresses(listener);
    nativeNotifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['booking']]);
  });
});
