import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useGetBookingQuery, useListMyBookingsPagesInfiniteQuery } from '@/api/generated';
import { BOOKING_HEADER_HEIGHT, BookingHeader } from '@/components/bookings/BookingHeader';
import { Screen } from '@/components/navigation/Screen';
import { getListItems } from '@/components/shared/QueryList';
import { OfflineNotice, QueryFallback } from '@/components/shared/QueryView';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { useQueryContent } from '@/hooks/useQueryContent';
import { ReminderPermissionNotice } from '@/screens/customer/reminders/ReminderPermissionNotice';
import { BookingActions } from './BookingActions';
import { BookingFacts } from './BookingFacts';

const SKELETON = (
  <>
    <Skeleton height={BOOKING_HEADER_HEIGHT} rounding="xl" />
    <ListSkeleton rowCount={3} />
  </>
);

export function BookingDetailScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const bookingQuery = useGetBookingQuery({ bookingId });
  const fetchedBooking = useQueryContent(bookingQuery).data;
  // The list's copy paints at once, and opens offline a booking that was never opened before.
  const listQuery = useListMyBookingsPagesInfiniteQuery(
    { period: 'upcoming' },
    { refetchOnMountOrArgChange: false },
  );
  const listedBookings = getListItems(useQueryContent(listQuery).data);
  const booking = fetchedBooking ?? listedBookings.find(({ id }) => id === bookingId);

  return (
    <Screen
      title="Your booking"
      onRefresh={bookingQuery.refetch}
      isFooterBar
      footer={booking && !booking.business.isClosed && <BookingActions booking={booking} />}
    >
      {booking ? (
        <>
          <OfflineNotice query={fetchedBooking ? bookingQuery : listQuery} />
          <BookingHeader booking={booking} />
          <BookingFacts booking={booking} />
          {booking.canChange && <ReminderPermissionNotice />}
        </>
      ) : (
        <QueryFallback query={bookingQuery} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
