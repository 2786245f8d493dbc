import { type ReactElement, useState } from 'react';
import { type Booking, type TeamMember, useMoveBookingMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { Text } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/text';
import { MemberAvatar } from './MemberAvatar';
import { useBookingBatch } from './useBookingBatch';

interface MoveBookingsSheetProps {
  bookings: Booking[];
  colleagues: TeamMember[];
  team: TeamMember[];
  onClose: () => void;
}

export function MoveBookingsSheet({
  bookings,
  colleagues,
  team,
  onClose,
}: MoveBookingsSheetProps): ReactElement {
  const toast = useToast();
  const [moveBooking] = useMoveBookingMutation();
  const { isRunning, error, runBatch } = useBookingBatch();
  const [colleague, setColleague] = useState<TeamMember>();
  const [partialResult, setPartialResult] = useState<string>();
  useAnnouncement(partialResult);

  async function moveBookings({ id: staffId, displayName }: TeamMember): Promise<void> {
    setPartialResult(undefined);
    const movedCount = await runBatch(bookings, ({ id, start }) =>
      moveBooking({ bookingId: id, body: { start, staffId } }),
    );
    if (movedCount === undefined) return;
    if (movedCount < bookings.length) {
      setPartialResult(
        `Moved ${movedCount} of ${bookings.length}. ${displayName} can't take the rest: pick someone else, or open each booking to find another time.`,
      );
      return;
    }
    toast.showSuccess(`Moved ${formatCount(movedCount, 'booking')} to ${displayName}`);
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      {partialResult ? <Notice icon="information-outline" message={partialResult} /> : null}
      <Button
        label={`Move ${formatCount(bookings.length, 'booking')}`}
        isDisabled={!colleague}
        isLoading={isRunning}
        onPress={() => colleague && moveBookings(colleague)}
      />
    </>
  );

  return (
    <Sheet title="Who takes over?" footer={footer} onClose={onClose}>
      <Text color="textSecondary">
        Each booking keeps its time, and moves only if that person is free. Clients with the app are
        told.
      </Text>
      <PanelList>
        {colleagues.map((option) => (
          <ListItem
            key={option.id}
            role="radio"
            title={option.displayName}
            leading={<MemberAvatar member={option} team={team} />}
            isChecked={option.id === colleague?.id}
            onPress={() => setColleague(option)}
          />
        ))}
      </PanelList>
    </Sheet>
  );
}
