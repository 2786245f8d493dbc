import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Booking } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { DetailItem, ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { formatCents } from '@/utils/money';
import { AddToCalendarItem } from './AddToCalendarItem';

export function BookingFacts({ booking }: { booking: Booking }): ReactElement {
  const { business, staff, services, canChange } = booking;
  return (
    <>
      <PanelList>
        <ListItem
          title={business.name}
          subtitle={business.isClosed ? 'No longer on Tenora' : business.address}
          leading={<TintedIcon name="map-marker-outline" />}
          onPress={business.isClosed ? undefined : () => router.push(`/businesses/${business.id}`)}
        />
        <ListItem
          title={`With ${staff.name}`}
          leading={<Avatar name={staff.name} photoUrl={staff.photoUrl} />}
        />
        {canChange && <AddToCalendarItem booking={booking} />}
      </PanelList>
      <PanelList>
        {services.map(({ id, name, priceCents }) => (
          <DetailItem key={id} label={name} value={formatCents(priceCents)} />
        ))}
        <DetailItem
          label={canChange ? 'To pay at the counter' : 'Total'}
          value={formatCents(booking.totalCents)}
          valueColor="accent"
        />
      </PanelList>
    </>
  );
}
