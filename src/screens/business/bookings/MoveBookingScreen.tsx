import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type Booking, useGetBookingQuery, useMoveBookingMutation } from '@/api/generated';
import { SummaryBar } from '@/components/bookings/SummaryBar';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Notice } from '@/components/shared/Notice';
import { QueryFallback } from '@/components/shared/QueryView';
import { useHasPermission } from '@/hooks/useAccount';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useQueryContent } from '@/hooks/useQueryContent';
import { useToast } from '@/hooks/useToast';
import { formatDateTime, LOCAL_DATE_FORMAT, toWallClock } from '@/utils/dates';
import { type BookingTime, describeBookingTime } from './bookingTime';
import { BookingTimePicker } from './BookingTimePicker';
import { useBookingSubmit } from './useBookingSubmit';

const TITLE = 'Move booking';

function MoveBookingForm({ booking }: { booking: Booking }): ReactElement {
  const { showSuccess } = useToast();
  const cacheBooking = useCacheBooking();
  const [moveBooking, { isLoading, isSuccess }] = useMoveBookingMutation();
  const [initialTime] = useState<BookingTime>({
    staffId: booking.staffId,
    date: toWallClock(booking.start).format(LOCAL_DATE_FORMAT),
    start: booking.start,
  });
  const [time, setTime] = useState(initialTime);
  const { start, staffId = null } = time;
  const isChanged = start !== initialTime.start || staffId !== initialTime.staffId;

  const request = start && isChanged ? { start, staffId } : undefined;
  const { submit, feedback } = useBookingSubmit(request, async (body) => {
    const result = await moveBooking({ bookingId: booking.id, body });
    if (result.data) {
      cacheBooking(result.data);
      showSuccess(`Moved to ${formatDateTime(result.data.start)}`);
      goBack();
    }
    return result;
  });

  return (
    <Screen
      title={TITLE}
      subtitle={booking.details?.client.name}
      isFooterBar
      footer={
        <>
          {feedback}
          <SummaryBar
            title={describeBookingTime(time)}
            services={booking.services}
            action={{
              label: 'Move',
              isDisabled: !request,
              isLoading: isLoading || isSuccess,
              onPress: submit,
            }}
          />
        </>
      }
    >
      <Notice
        icon="calendar-clock"
        message={`Booked for ${formatDateTime(booking.start)} with ${booking.staff.name}`}
      />
      <BookingTimePicker movedBooking={booking} value={time} onChange={setTime} />
    </Screen>
  );
}

export function MoveBookingScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const canEdit = useHasPermission('agenda');
  const query = useGetBookingQuery({ bookingId });
  const booking = useQueryContent(query).data;

  if (!canEdit) return <Redirect href={`/business/bookings/${bookingId}`} />;
  if (booking) return <MoveBookingForm booking={booking} />;
  return (
    <Screen title={TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
}
