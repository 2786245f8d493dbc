import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { bookings } from '../database/tables/bookings.js';
import { LIMITS } from '../http/limits.js';

const MAX_BOOKING_MINUTES = LIMITS.servicesPerBooking * LIMITS.serviceMinutes;

/** The booking is still expected to take place. */
export const isScheduledBooking = sql`${bookings.status} IN ('booked', 'rescheduled')`;

/** The predicate of the `bookings_no_overlap` constraint. */
export const holdsBookedRange = sql`${bookings.status} NOT IN ('cancelled', 'no_show')`;

/** The lower bound on `start` follows from the others, and limits the index scan. */
export function overlapsPeriod(
  periodStart: Date | Placeholder,
  periodEnd: Date | Placeholder,
): SQL {
  return sql`${bookings.start} < ${periodEnd} AND ${bookings.end} > ${periodStart}
    AND ${bookings.start} > ${periodStart}::timestamptz - ${sql.raw(`interval '${MAX_BOOKING_MINUTES} minutes'`)}`;
}
