import { type ReactElement, useState } from 'react';
import { LIMITS, useListMemberBookingsQuery } from '@/api/generated';
import { StaffBookingItem } from '@/components/bookings/StaffBookingItem';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { QueryList } from '@/components/shared/QueryList';
import { Section } from '@/components/shared/Section';
import { Row } from '@/design-system';
import { useHasPermission } from '@/hooks/useAccount';
import { formatCount } from '@/utils/text';
import { CancelBookingsSheet } from './CancelBookingsSheet';
import { DeactivationSheet } from './DeactivationSheet';
import { type LoadedMember, MemberLoader } from './MemberLoader';
import { MoveBookingsSheet } from './MoveBookingsSheet';
import { useMemberRoute } from './useMemberRoute';

function DeactivationSteps({ member, team }: LoadedMember): ReactElement {
  const canChangeBookings = useHasPermission('agenda');
  // Later bookings enter this page as the earlier ones are moved or cancelled.
  const bookingsQuery = useListMemberBookingsQuery({ ...useMemberRoute(), limit: LIMITS.pageSize });
  const [openSheet, setOpenSheet] = useState<'move' | 'cancel' | 'deactivate'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const bookings = bookingsQuery.currentData?.items ?? [];
  const isCleared = bookingsQuery.currentData !== undefined && bookings.length === 0;
  const colleagues = team.filter(
    ({ id, active, acceptsBookings }) => active && acceptsBookings && id !== member.id,
  );

  const header = bookings.length > 0 && (
    <>
      <Section
        title={`${formatCount(Math.max(member.upcomingBookingCount, bookings.length), 'booking')} to sort out first`}
        description="Hand them to a colleague, or open one to change its time or cancel it."
      />
      {!canChangeBookings && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message="Ask someone with the Agenda permission to move or cancel them."
        />
      )}
    </>
  );
  const batchActions = canChangeBookings && bookings.length > 0 && (
    <Row gap="sm" wrap>
      <Button
        label="Cancel all"
        variant="danger"
        isFlexible
        onPress={() => setOpenSheet('cancel')}
      />
      {colleagues.length > 0 && (
        <Button label="Move all" isFlexible onPress={() => setOpenSheet('move')} />
      )}
    </Row>
  );

  return (
    <Screen
      title="Deactivate"
      subtitle={member.displayName}
      isScrollable={false}
      isFooterBar={!isCleared}
      footer={
        isCleared ? (
          <Button
            label="Deactivate now"
            variant="danger"
            onPress={() => setOpenSheet('deactivate')}
          />
        ) : (
          batchActions
        )
      }
    >
      <QueryList
        query={bookingsQuery}
        header={header}
        getKey={({ id }) => id}
        renderItem={(booking) => <StaffBookingItem booking={booking} />}
        empty={
          <MessageView
            icon="calendar-check"
            tone="success"
            title="No bookings left"
            message="Nobody is expecting them, so you can deactivate them now."
          />
        }
      />
      {openSheet === 'move' && (
        <MoveBookingsSheet
          bookings={bookings}
          colleagues={colleagues}
          team={team}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && <CancelBookingsSheet bookings={bookings} onClose={closeSheet} />}
      {openSheet === 'deactivate' && <DeactivationSheet member={member} onClose={closeSheet} />}
    </Screen>
  );
}

export function DeactivationScreen(): ReactElement {
  return <MemberLoader>{(loaded) => <DeactivationSteps {...loaded} />}</MemberLoader>;
}
