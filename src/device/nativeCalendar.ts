// The current API needs a calendar object, and so a permission, to open the same editor.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEditorResult, CalendarEvent } from './device';

/** From this version on, and on Android, the editor runs outside the app and needs no permission. */
const FIRST_PERMISSIONLESS_IOS_VERSION = 17;

export async function openCalendarEditor({
  start,
  end,
  ...event
}: CalendarEvent): Promise<CalendarEditorResult> {
  const isPermissionRequired =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_PERMISSIONLESS_IOS_VERSION;
  if (isPermissionRequired && !(await requestCalendarPermissionsAsync()).granted)
    return 'permission_denied';

  try {
    await createEventInCalendarAsync({
      ...event,
      startDate: new Date(start),
      endDate: new Date(end),
    });
    return 'opened';
  } catch {
    // An Android phone can be without a calendar app.
    return 'unavailable';
  }
}
