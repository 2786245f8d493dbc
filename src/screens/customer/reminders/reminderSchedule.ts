import type { Booking } from '@/api/generated';
import type { ScheduledNotification } from '@/device/device';
import { describeServices, formatBookingStart } from '@/screens/customer/bookings/bookingText';

const NOTICE_PERIOD_MS = 24 * 60 * 60 * 1000;

/** Omits a reminder whose time has passed, so that one already delivered is never sent again. */
export function listReminders(upcomingBookings: Booking[], nowMs: number): ScheduledNotification[] {
  return upcomingBookings
    .map((booking) => ({
      id: booking.id,
      title: `Your booking at ${booking.business.name}`,
      body: `${describeServices(booking)} on ${formatBookingStart(booking)}.`,
      deliverAtMs: Date.parse(booking.start) - NOTICE_PERIOD_MS,
    }))
    .filter(({ deliverAtMs }) => deliverAtMs > nowMs);
}
