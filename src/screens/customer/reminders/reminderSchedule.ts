import type { Booking } from '@/api/generated';
import { describeServices } from '@/components/bookings/bookingText';
import type { ScheduledNotification } from '@/device/device';
import { formatDateTime } from '@/utils/dates';

const NOTICE_PERIOD_MS = 24 * 60 * 60 * 1000;

/** Omits a reminder whose time has passed, so that one already delivered is never sent again. */
export function listReminders(upcomingBookings: Booking[], nowMs: number): ScheduledNotification[] {
  return upcomingBookings
    .map((booking) => ({
      id: booking.id,
      title: `Your booking at ${booking.business.name}`,
      body: `${describeServices(booking)} on ${formatDateTime(booking.start)}.`,
      deliverAtMs: Date.parse(booking.start) - NOTICE_PERIOD_MS,
    }))
    .filter(({ deliverAtMs }) => deliverAtMs > nowMs);
}
