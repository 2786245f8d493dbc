import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { type Booking, useListMyBookingsPagesInfiniteQuery } from '@/api/generated';
import { useDevice } from '@/config/dependencies';
import { useAccount } from '@/hooks/useAccount';
import { usePermission } from '@/hooks/usePermission';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { notificationPromptShown } from '@/store/preferencesSlice';
import { listReminders } from './reminderSchedule';

const NO_BOOKINGS: Booking[] = [];

/**
 * Undefined until the server has answered, so that a launch without a connection keeps the
 * schedule. Only the first page counts, because iOS holds at most 64 pending notifications.
 */
function useBookingsToRemind(): Booking[] | undefined {
  const { remindersEnabled } = useAccount();
  const { currentData } = useListMyBookingsPagesInfiniteQuery({ period: 'upcoming' });
  return remindersEnabled ? currentData?.pages[0]?.items : NO_BOOKINGS;
}

/**
 * Prompts once, when `isNeeded` first holds. Android reports a permission that was never requested
 * as `denied`, so the store remembers the prompt.
 */
function useNotificationPermission(isNeeded: boolean): boolean {
  const dispatch = useAppDispatch();
  const hasPrompted = useAppSelector((state) => state.preferences.hasPromptedForNotifications);
  const { permission, requestAccess } = usePermission(useDevice().notifications);
  const canPrompt = permission === 'undetermined' || permission === 'denied';
  const showPrompt = useEffectEvent(() => {
    dispatch(notificationPromptShown());
    void requestAccess();
  });

  useEffect(() => {
    if (isNeeded && canPrompt && !hasPrompted) showPrompt();
  }, [isNeeded, canPrompt, hasPrompted]);
  return permission === 'granted';
}

/** Keeps the phone's local notifications equal to the upcoming bookings, and opens a pressed one. */
export function BookingReminders(): null {
  const { notifications } = useDevice();
  const bookings = useBookingsToRemind();
  const isPermitted = useNotificationPermission(bookings !== undefined && bookings.length > 0);
  // On a cold start, the redirect from "/" would replace a booking that opened before it.
  const hasLeftStartRoute = usePathname() !== '/';

  useEffect(() => {
    if (bookings && isPermitted)
      void notifications.replaceSchedule(listReminders(bookings, Date.now()));
  }, [bookings, isPermitted, notifications]);

  useEffect(() => {
    if (!hasLeftStartRoute) return;
    return notifications.subscribeToPresses((bookingId) => router.push(`/bookings/${bookingId}`));
  }, [hasLeftStartRoute, notifications]);

  return null;
}
