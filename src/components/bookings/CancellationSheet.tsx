import type { ReactElement } from 'react';
import { useCancelBookingMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useToast } from '@/hooks/useToast';

interface CancellationSheetProps {
  bookingId: string;
  /** Names the consequence, which differs between the customer and the business. */
  message: string;
  onClose: () => void;
}

export function CancellationSheet({
  bookingId,
  message,
  onClose,
}: CancellationSheetProps): ReactElement {
  const toast = useToast();
  const cacheBooking = useCacheBooking();
  const [cancelBooking, { isLoading, error }] = useCancelBookingMutation();

  async function confirmCancellation(): Promise<void> {
    const { data: cancelledBooking } = await cancelBooking({ bookingId });
    if (!cancelledBooking) return;
    onClose();
    cacheBooking(cancelledBooking);
    toast.showSuccess('Booking cancelled');
  }

  return (
    <ConfirmSheet
      title="Cancel this booking?"
      message={message}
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
