import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { type Booking, useGetBookingQuery, useMoveBookingMutation } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { QueryFallback } from '@/components/shared/QueryView';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useQueryContent } from '@/hooks/useQueryContent';
import { useToast } from '@/hooks/useToast';
import { formatDateTime } from '@/utils/dates';
import { type ChosenSlot, SlotPicker } from './SlotPicker';
import { SlotPickerSkeleton } from './SlotPickerSkeleton';

const TITLE = 'Reschedule';

function describeLockedBooking({ status }: Booking): string {
  if (status === 'cancelled') return 'It was cancelled.';
  if (status === 'done') return 'It is already done.';
  return 'It has already started. Talk to the business to change it.';
}

export function RescheduleScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const toast = useToast();
  const cacheBooking = useCacheBooking();
  const bookingQuery = useGetBookingQuery({ bookingId });
  const { data: booking } = useQueryContent(bookingQuery);
  const [moveBooking] = useMoveBookingMutation();

  function returnToBooking(): void {
    router.dismissTo(`/bookings/${bookingId}`);
  }

  async function moveToSlot(slot: ChosenSlot): Promise<void> {
    cacheBooking(await moveBooking({ bookingId, body: slot }).unwrap());
    toast.showSuccess('Booking moved');
    returnToBooking();
  }

  if (!booking) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={bookingQuery} skeleton={<SlotPickerSkeleton />} />
      </Screen>
    );
  }
  const { business, start } = booking;
  if (!booking.canChange) {
    return (
      <Screen title={TITLE} subtitle={business.name}>
        <MessageView
          icon="calendar-lock-outline"
          tone="neutral"
          title="This booking can't be moved"
          message={describeLockedBooking(booking)}
          action={{ label: 'View booking', variant: 'tinted', onPress: returnToBooking }}
        />
      </Screen>
    );
  }

  return (
    <SlotPicker
      title={TITLE}
      businessName={business.name}
      services={booking.services}
      criteria={{ businessId: business.id, bookingId }}
      timeZone={business.timeZone}
      initialStaffId={booking.staffId}
      initialStart={start}
      onConfirm={moveToSlot}
    >
      <Notice
        icon="calendar-clock"
        message={`You keep ${formatDateTime(start)} until you confirm a new time.`}
      />
    </SlotPicker>
  );
}
