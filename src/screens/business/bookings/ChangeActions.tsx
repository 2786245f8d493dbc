import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { Booking, BookingClient } from '@/api/generated';
import { CancellationSheet } from '@/components/bookings/CancellationSheet';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { formatDateTime } from '@/utils/dates';
import { openNewBooking } from './newBookingRoute';

function describeCancellation({ start }: Booking, { kind, name }: BookingClient): string {
  const clientSentence =
    kind === 'customer'
      ? `We'll let ${name} know.`
      : `${name} doesn't use the app, so tell them yourself.`;
  return `${formatDateTime(start)} becomes free for others. ${clientSentence}`;
}

interface ChangeActionsProps {
  booking: Booking;
  client: BookingClient;
}

/** Moves or cancels a booking that is still open, and otherwise books its client again. */
export function ChangeActions({ booking, client }: ChangeActionsProps): ReactElement | null {
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  if (!booking.canChange) {
    if (booking.details?.isClientDeleted) return null;
    return (
      <PanelList>
        <ListItem
          title="Book again"
          leading={<TintedIcon name="calendar-plus" />}
          onPress={() => openNewBooking(client, booking.staffId)}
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
        <CancellationSheet
          bookingId={booking.id}
          message={describeCancellation(booking, client)}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      )}
    </>
  );
}
