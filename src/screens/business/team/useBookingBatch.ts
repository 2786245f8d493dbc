import { useEffect, useRef, useState } from 'react';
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
  /** Resolves to the number of changed bookings, or to undefined when the batch was stopped. */
  runBatch: (bookings: Booking[], changeBooking: ChangeBooking) => Promise<number | undefined>;
}

/** Changes bookings one at a time. `error`, or closing the calling sheet, stops the batch. */
export function useBookingBatch(): BookingBatch {
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function runBatch(
    bookings: Booking[],
    changeBooking: ChangeBooking,
  ): Promise<number | undefined> {
    setState({ isRunning: true });
    let changedCount = 0;
    for (const booking of bookings) {
      const { error } = await changeBooking(booking);
      if (!isMounted.current) return undefined;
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
