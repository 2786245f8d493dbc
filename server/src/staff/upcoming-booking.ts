import { and, gt, inArray, type SQL } from 'drizzle-orm';
import { bookings } from '../database/tables/bookings.js';

/** Matches the bookings that have not started and still expect their client. */
export function isUpcomingBooking(now: Date): SQL | undefined {
  return and(gt(bookings.start, now), inArray(bookings.status, ['booked', 'rescheduled']));
}
