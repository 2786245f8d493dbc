import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotifications, ScheduledNotification } from './device';
import { toPermissionState } from './nativePermissions';

const CHANNEL_ID = 'booking-reminders';
/** iOS rounds a delivery time down to the second, and rejects one that is then in the past. */
const MIN_DELIVERY_DELAY_MS = 2000;

// Without a handler, a notification that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastUpdate: Promise<void> = Promise.resolve();

/** Runs updates in order, so that one in progress cannot add a notification after a sign-out. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

/** Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Booking reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, deliverAtMs } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(deliverAtMs, Date.now() + MIN_DELIVERY_DELAY_MS),
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToPresses(listener: (id: string) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const nativeNotifications: LocalNotifications = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await createChannel();
    return toPermissionState(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  replaceSchedule: (notifications) => enqueueUpdate(() => replaceSchedule(notifications)),
  clearAll: () => enqueueUpdate(clearNotifications),
  subscribeToPresses,
};
