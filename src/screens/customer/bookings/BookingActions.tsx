import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type Booking, useCancelBookingMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Row } from '@/design-system';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useToast } from '@/hooks/useToast';
import { getBookAgainLink } from '@/utils/bookAgainLink';
import { formatDateTime } from '@/utils/dates';

function CancelSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactElement {
  const toast = useToast();
  const cacheBooking = useCacheBooking();
  const [cancelBooking, { isLoading, error }] = useCancelBookingMutation();

  async function confirmCancellation(): Promise<void> {
    const { data: cancelledBooking } = await cancelBooking({ bookingId: booking.id });
    if (!cancelledBooking) return;
    cacheBooking(cancelledBooking);
    toast.showSuccess('Booking cancelled');
    onClose();
  }

  return (
    <ConfirmSheet
      title="Cancel this booking?"
      message={`You'll give up ${formatDateTime(booking.start)}, and we'll tell ${booking.business.name}.`}
      confirmLabel="Cancel booking"
      cancelLabel="Keep booking"
      isDestructive
      isLoading={isLoading}
      error={error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}

export function BookingActions({ booking }: { booking: Booking }): ReactElement {
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <Row gap="md" wrap>
      {booking.canChange ? (
        <>
          <Button
            label="Cancel"
            variant="danger"
            isFlexible
            onPress={() => setIsCancelling(true)}
          />
          <Button
            label="Reschedule"
            isFlexible
            onPress={() => router.push(`/bookings/${booking.id}/reschedule`)}
          />
        </>
      ) : (
        <Button
          label="Book again"
          isFlexible
          onPress={() => router.push(getBookAgainLink(booking.businessId, booking))}
        />
      )}
      {isCancelling && booking.status !== 'cancelled' && (
        <CancelSheet booking={booking} onClose={() => setIsCancelling(false)} />
      )}
    </Row>
  );
}
