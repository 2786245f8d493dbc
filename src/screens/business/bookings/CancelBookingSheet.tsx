import type { ReactElement } from 'react';
import { type Booking, type BookingClient, useCancelBookingMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useToast } from '@/hooks/useToast';
import { formatDateTime } from '@/utils/dates';

interface CancelBookingSheetProps {
  booking: Booking;
  client: BookingClient;
  onClose: () => void;
}

export function CancelBookingSheet({
  booking,
  client,
  onClose,
}: CancelBookingSheetProps): ReactElement {
  const { showSuccess } = useToast();
  const cacheBooking = useCacheBooking();
  const [cancelBooking, { error, isLoading }] = useCancelBookingMutation();
  const clientMessage =
    client.kind === 'customer'
      ? `We'll let ${client.name} know.`
      : `${client.name} doesn't use the app, so tell them yourself.`;

  async function confirmCancellation(): Promise<void> {
    const { data } = await cancelBooking({ bookingId: booking.id });
    if (!data) return;
    onClose();
    cacheBooking(data);
    showSuccess('Booking cancelled');
  }

  return (
    <ConfirmSheet
      title="Cancel this booking?"
      message={`${formatDateTime(booking.start)} becomes free for others. ${clientMessage}`}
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
