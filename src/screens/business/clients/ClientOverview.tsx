import type { ReactElement } from 'react';
import type { ClientDetail } from '@/api/generated';
import { StaffBookingItem } from '@/components/bookings/StaffBookingItem';
import { CLIENT_KIND_LABELS } from '@/components/clients/clientText';
import { CardProgress } from '@/components/loyalty/CardProgress';
import { Avatar } from '@/components/shared/Avatar';
import { ExpandablePanelList } from '@/components/shared/ExpandablePanelList';
import { Section } from '@/components/shared/Section';
import { type Stat, StatTiles } from '@/components/shared/StatTiles';
import { Column, Row, Text } from '@/design-system';
import { toWallClock } from '@/utils/dates';
import { formatPrice } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';
import { ContactPhonePanel } from './ContactPhonePanel';

const AVATAR_SIZE = 72;
const COLLAPSED_BOOKING_COUNT = 2;

function listStats({ visitCount, noShowCount, totalSpentCents }: ClientDetail): Stat[] {
  return [
    { label: 'Visits', value: formatNumber(visitCount) },
    ...(totalSpentCents === null ? [] : [{ label: 'Spent', value: formatPrice(totalSpentCents) }]),
    { label: 'No-shows', value: String(noShowCount), color: noShowCount > 0 ? 'danger' : 'text' },
  ];
}

export function ClientOverview({ client }: { client: ClientDetail }): ReactElement {
  const { id, name, photoUrl, kind, firstVisitAt, card, upcomingBookings } = client;
  return (
    <>
      <Row gap="lg">
        <Avatar name={name} photoUrl={photoUrl} size={AVATAR_SIZE} />
        <Column flex={1} gap="xxs">
          <Text role="heading" variant="title" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="label" color="textSecondary">
            {joinDetails(
              CLIENT_KIND_LABELS[kind],
              firstVisitAt && `Since ${toWallClock(firstVisitAt).format('MMM YYYY')}`,
            )}
          </Text>
        </Column>
      </Row>
      <StatTiles stats={listStats(client)} />
      {kind === 'customer' ? <CardProgress card={card} /> : <ContactPhonePanel contactId={id} />}
      {upcomingBookings.length > 0 && (
        <Section title="Upcoming">
          <ExpandablePanelList itemsLabel="bookings" collapsedCount={COLLAPSED_BOOKING_COUNT}>
            {upcomingBookings.map((booking) => (
              <StaffBookingItem key={booking.id} booking={booking} />
            ))}
          </ExpandablePanelList>
        </Section>
      )}
    </>
  );
}
