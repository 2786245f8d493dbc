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
  scheduleNotificationAsync: async ({ identifier }: { identifier: string }) =>
    mockPendingIds.push(identifier),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLaunchResponse,
  clearLastNotificationResponse: () => (mockLaunchResponse = null),
}));

describe('nativeNotifications', () => {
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
