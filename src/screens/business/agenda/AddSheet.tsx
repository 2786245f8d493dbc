import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useMembership } from '@/hooks/useAccount';
import { formatTime, formatWeekdayDate, getWallClockNow, toWallClock } from '@/utils/dates';
import type { GridCell } from './GridColumn';
import { STEP_MINUTES, toTimeOfDay } from './gridLayout';

interface AddSheetProps {
  date: string;
  staffId?: string;
  /** The free time that was pressed, which replaces `date` and `staffId`. */
  cell?: GridCell;
  onClose: () => void;
}

export function AddSheet({ date, staffId, cell, onClose }: AddSheetProps): ReactElement {
  const { isOwner, timeZone } = useMembership();
  const time = cell && toTimeOfDay(cell.minute);
  const start = cell && `${cell.column.date}T${time}`;
  const params = cell
    ? { date: cell.column.date, staffId: cell.column.member.id }
    : { date, ...(staffId && { staffId }) };
  const hasPassed =
    start !== undefined &&
    getWallClockNow(timeZone).diff(toWallClock(start), 'minute') >= STEP_MINUTES;

  function openForm(pathname: string, startTime?: string): void {
    onClose();
    router.push({ pathname, params: { ...params, ...(startTime && { time: startTime }) } });
  }

  return (
    <Sheet
      title={
        cell && start
          ? `${formatTime(start)} with ${cell.column.member.displayName}`
          : 'Add to the agenda'
      }
      onClose={onClose}
    >
      <PanelList>
        <ListItem
          title="New booking"
          subtitle={
            hasPassed ? 'This time has passed. Pick a later one.' : formatWeekdayDate(params.date)
          }
          leading={<TintedIcon name="calendar-plus" />}
          onPress={() => openForm('/business/bookings/new', hasPassed ? undefined : time)}
        />
        <ListItem
          title={cell ? 'Block this time' : 'Time off'}
          subtitle="A break, an errand or days away"
          leading={<TintedIcon name="coffee-outline" tone="neutral" />}
          onPress={() => openForm('/business/time-off/new', time)}
        />
        {isOwner && !cell && (
          <ListItem
            title="Close the business"
            subtitle="A holiday, for the whole team"
            leading={<TintedIcon name="store-off-outline" tone="neutral" />}
            onPress={() => openForm('/business/closures/new')}
          />
        )}
      </PanelList>
    </Sheet>
  );
}
