import { api, type Booking } from '@/api/generated';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that makes Booking detail show a write's response without waiting for a refetch. */
export function useCacheBooking(): (booking: Booking) => void {
  const dispatch = useAppDispatch();
  return (booking) => {
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getBooking', arg: { bookingId: booking.id }, value: booking },
      ]),
    );
  };
}
