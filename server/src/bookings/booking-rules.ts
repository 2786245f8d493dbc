import type { Member } from '../access/principals.js';
import type { BookingRow } from '../database/tables/bookings.js';
import { ProblemError } from '../http/problem.js';
import { getBookingHorizon } from '../slots/slot-rules.js';
import { QUARTER_HOUR_MS } from '../time/durations.js';
import type { SetBookingStatusRequest } from './bookings.schemas.js';

type BookingState = Pick<BookingRow, 'id' | 'status' | 'start' | 'customerId'>;
type SettableStatus = SetBookingStatusRequest['status'];

/** A user, with their membership of the booking's business when they have one. */
export interface BookingCaller {
  userId: string;
  member?: Member;
}

export function isScheduled({ status }: BookingState): boolean {
  return status === 'booked' || status === 'rescheduled';
}

export function isChargeable({ status }: BookingState): boolean {
  return status !== 'cancelled' && status !== 'no_show';
}

export function canManageAgenda({ member }: BookingCaller): boolean {
  return member?.permissions.includes('agenda') ?? false;
}

export function canChangeBooking(booking: BookingState, caller: BookingCaller, now: Date): boolean {
  const isOwnFutureBooking = booking.customerId === caller.userId && now < booking.start;
  return isScheduled(booking) && (isOwnFutureBooking || canManageAgenda(caller));
}

export function assertCanChangeBooking(
  booking: BookingState,
  caller: BookingCaller,
  now: Date,
): void {
  if (canChangeBooking(booking, caller, now)) return;
  throw isScheduled(booking)
    ? new ProblemError('booking_already_started', `bookingId ${booking.id} has already started`)
    : createNotChangeableError(booking);
}

function createNotChangeableError({ id, status }: BookingState): ProblemError {
  return new ProblemError('booking_not_changeable', `bookingId ${id} has status ${status}`);
}

/** A paid booking stays done until its charge is voided. */
export function listSettableStatuses(
  booking: BookingState,
  isPaid: boolean,
  now: Date,
): SettableStatus[] {
  if (booking.status === 'cancelled' || (isPaid && booking.status === 'done')) return [];
  const outcomes: SettableStatus[] = now >= booking.start ? ['done', 'no_show'] : [];
  return isScheduled(booking)
    ? outcomes
    : [...outcomes.filter((status) => status !== booking.status), 'booked'];
}

export function assertStatusSettable(
  booking: BookingState,
  status: SettableStatus,
  isPaid: boolean,
  now: Date,
): void {
  if (listSettableStatuses(booking, isPaid, now).includes(status)) return;
  if (booking.status === 'cancelled') throw createNotChangeableError(booking);
  throw isPaid
    ? new ProblemError('booking_already_charged', `bookingId ${booking.id} has a paid charge`)
    : new ProblemError(
        'booking_not_started',
        `status ${status} requires that the booking has started`,
      );
}

/** Staff can also use the quarter hour in progress, for a client who has just walked in. */
export function assertStartBookable(
  startMs: number,
  caller: BookingCaller,
  timeZone: string,
  now: Date,
): void {
  const { startRange, lastBookableDate } = getBookingHorizon(now, timeZone);
  const earliestStartMs = startRange[0] - (canManageAgenda(caller) ? QUARTER_HOUR_MS : 0);
  if (startMs % QUARTER_HOUR_MS === 0 && earliestStartMs <= startMs && startMs < startRange[1])
    return;
  throw new ProblemError(
    'start_not_bookable',
    `start must be a future quarter hour on or before ${lastBookableDate}, received ${new Date(startMs).toISOString()}`,
  );
}

export function assertCanBookOutsideHours(caller: BookingCaller): void {
  if (!canManageAgenda(caller)) {
    throw new ProblemError('permission_denied', 'allowOutsideHours requires the agenda permission');
  }
}
