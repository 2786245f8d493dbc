import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { api, type Booking, type TimeOffResult, useGetBookingQuery } from '@/api/generated';
import { StaffBookingItem } from '@/components/bookings/StaffBookingItem';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { PanelSegment } from '@/components/shared/Panel';
import { spacing } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/utils/text';
import { formatTimeOffPeriod } from './timeOffText';

/** Follows a booking once it has been opened, so that the row shows its move or cancellation. */
function AffectedBookingItem({ booking }: { booking: Booking }): ReactElement {
  const args = { bookingId: booking.id };
  const { isUninitialized } = api.endpoints.getBooking.useQueryState(args);
  const { currentData } = useGetBookingQuery(args, { skip: isUninitialized });
  return <StaffBookingItem booking={currentData ?? booking} />;
}

export function AffectedBookingsView({
  title,
  result,
}: {
  title: string;
  result: TimeOffResult;
}): ReactElement {
  const bookings = result.affectedBookings;
  const message = `${formatCount(bookings.length, 'booking was', 'bookings were')} already made for this time. Open a booking to move or cancel it.`;
  useAnnouncement(message);
  return (
    <Screen
      title={title}
      subtitle={formatTimeOffPeriod(result)}
      leadingButton="close"
      isScrollable={false}
      isFooterBar
      footer={<Button label="Done" onPress={goBack} />}
    >
      <FlashList
        data={bookings}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === bookings.length - 1}>
            <AffectedBookingItem booking={item} />
          </PanelSegment>
        )}
        ListHeaderComponent={<Notice icon="calendar-alert" message={message} />}
        ListHeaderComponentStyle={{ paddingBottom: spacing.lg }}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl }}
      />
    </Screen>
  );
}
