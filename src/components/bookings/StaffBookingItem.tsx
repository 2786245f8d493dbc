import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Booking, ClientBooking } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { formatTime, formatWeekdayDate } from '@/utils/dates';
import { joinDetails, joinNames } from '@/utils/text';
import { BookingStatusPill } from './BookingStatusPill';

/** A row that opens a booking. It leads with the client, or with the time on a client's own page. */
export function StaffBookingItem({ booking }: { booking: Booking | ClientBooking }): ReactElement {
  const isFullBooking = 'details' in booking;
  const client = isFullBooking ? booking.details?.client : undefined;
  const staffName = isFullBooking ? booking.staff.name : booking.staffName;
  const startText = joinDetails(formatWeekdayDate(booking.start), formatTime(booking.start));
  const servicesText = `${joinNames(booking.services)} with ${staffName}`;
  const hasFinalStatus = isFullBooking && !['booked', 'rescheduled'].includes(booking.status);

  return (
    <ListItem
      title={client?.name ?? startText}
      subtitle={client ? `${startText}\n${servicesText}` : servicesText}
      leading={
        client ? (
          <Avatar name={client.name} photoUrl={client.photoUrl} />
        ) : (
          <TintedIcon name="calendar-clock" />
        )
      }
      detail={hasFinalStatus ? <BookingStatusPill status={booking.status} /> : undefined}
      onPress={() => router.push(`/business/bookings/${booking.id}`)}
    />
  );
}
