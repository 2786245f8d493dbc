import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type Booking, type BookingClient, useCancelBookingMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useToast } from '@/hooks/useToast';
import { formatDateTime } from '@/utils/dates';

interface ActionProps {
  booking: Booking;
  client: BookingClient;
}

function CancelSheet({
  booking,
  client,
  onClose,
}: ActionProps & { onClose: () => void }): ReactElement {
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
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep booking"
      isDestructive
      isLoading={isLoading}
      error={error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}

/** Moves or cancels a booking that is still open, and otherwise books its client again. */
export function ChangeActions({ booking, client }: ActionProps): ReactElement {
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  function openNewBooking(): void {
    router.push({
      pathname: '/business/bookings/new',
      params: {
        clientId: client.id,
        clientKind: client.kind,
        clientName: client.name,
        staffId: booking.staffId,
      },
    });
  }

  if (!booking.canChange) {
    return (
      <PanelList>
        <ListItem
          title="Book again"
          leading={<TintedIcon name="calendar-plus" />}
          onPress={openNewBooking}
        />
      </PanelList>
    );
  }
  return (
    <>
      <PanelList>
        <ListItem
          title="Move"
          subtitle="To another time or team member"
          leading={<TintedIcon name="calendar-arrow-right" />}
          onPress={() => router.push(`/business/bookings/${booking.id}/move`)}
        />
        <ListItem
          title="Cancel booking"
          titleColor="danger"
          leading={<TintedIcon name="calendar-remove-outline" tone="danger" />}
          onPress={() => setIsCancelSheetOpen(true)}
        />
      </PanelList>
      {isCancelSheetOpen && (
        <CancelSheet
          booking={booking}
          client={client}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      )}
    </>
  );
}
