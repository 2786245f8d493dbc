import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useListMyBookingsPagesInfiniteQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList } from '@/components/shared/QueryList';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { BookingCard, BookingCardSkeleton } from './BookingCard';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

type Period = (typeof PERIOD_OPTIONS)[number]['value'];

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar-month-outline',
    title: 'No upcoming bookings',
    message: 'Pick a business, a service and a time. Your booking will be here.',
  },
  past: {
    icon: 'history',
    title: 'No past bookings',
    message: 'After your first booking, you can repeat it from here.',
  },
} as const;

function BookingList({ period }: { period: Period }): ReactElement {
  const bookingsQuery = useListMyBookingsPagesInfiniteQuery({ period });
  return (
    <QueryList
      query={bookingsQuery}
      layout="cards"
      getKey={(booking) => booking.id}
      renderItem={(booking) => <BookingCard booking={booking} isPast={period === 'past'} />}
      skeleton={[0, 1, 2].map((index) => (
        <BookingCardSkeleton key={index} />
      ))}
      empty={
        <MessageView
          {...EMPTY_STATES[period]}
          action={{
            label: 'Find a business',
            icon: 'compass-outline',
            onPress: () => router.navigate('/discover'),
          }}
        />
      }
    />
  );
}

export function BookingsScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>('upcoming');
  return (
    <Screen
      title="Bookings"
      isScrollable={false}
      toolbar={<SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
    >
      <BookingList key={period} period={period} />
    </Screen>
  );
}
