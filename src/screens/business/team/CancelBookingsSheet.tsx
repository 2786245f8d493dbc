import type { ReactElement } from 'react';
import { type Booking, useCancelBookingMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/text';
import { useBookingBatch } from './useBookingBatch';

interface CancelBookingsSheetProps {
  bookings: Booking[];
  onClose: () => void;
}

export function CancelBookingsSheet({ bookings, onClose }: CancelBookingsSheetProps): ReactElement {
  const toast = useToast();
  const [cancelBooking] = useCancelBookingMutation();
  const { isRunning, error, runBatch } = useBookingBatch();

  async function cancelBookings(): Promise<void> {
    const cancelledCount = await runBatch(bookings, ({ id }) => cancelBooking({ bookingId: id }));
    if (cancelledCount === undefined) return;
    toast.showSuccess(`Cancelled ${formatCount(cancelledCount, 'booking')}`);
    onClose();
  }

  return (
    <ConfirmSheet
      title={`Cancel ${formatCount(bookings.length, 'booking')}?`}
      message="Clients with the app are told. Let the others know yourself. This can't be undone."
      confirmLabel="Cancel bookings"
      cancelLabel="Keep bookings"
      isDestructive
      isLoading={isRunning}
      error={error}
      onConfirm={cancelBookings}
      onClose={onClose}
    />
  );
}
