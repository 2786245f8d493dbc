import { useState } from 'react';
import { type ErrorCode, hasErrorCode } from '@/api/apiError';
import type { Booking } from '@/api/generated';

/** These concern one booking, so the others can still succeed. */
const SKIPPED_CODES: ErrorCode[] = [
  'slot_taken',
  'outside_hours',
  'staff_not_bookable',
  'start_not_bookable',
  'booking_not_changeable',
];

type ChangeBooking = (booking: Booking) => Promise<{ error?: unknown }>;

interface BookingBatch {
  isRunning: boolean;
  error: unknown;
  /** Resolves to the number of changed bookings, or to undefined when `error` stopped the batch. */
  runBatch: (bookings: Booking[], changeBooking: ChangeBooking) => Promise<number | undefined>;
}

export function useBookingBatch(): BookingBatch {
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });

  async function runBatch(
    bookings: Booking[],
    changeBooking: ChangeBooking,
  ): Promise<number | undefined> {
    setState({ isRunning: true });
    let changedCount = 0;
    for (const booking of bookings) {
      const { error } = await changeBooking(booking);
      if (error && !hasErrorCode(error, ...SKIPPED_CODES)) {
        setState({ isRunning: false, error });
        return undefined;
      }
      if (!error) changedCount += 1;
    }
    setState({ isRunning: false });
    return changedCount;
  }

  return { isRunning: state.isRunning, error: state.error, runBatch };
}
