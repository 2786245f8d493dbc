import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { Booking, BookingClient } from '@/api/generated';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { CancelBookingSheet } from './CancelBookingSheet';
import { openNewBooking } from './newBookingRoute';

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
        <CancelBookingSheet
          booking={booking}
          client={client}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      )}
    </>
  );
}
