import { type ReactElement, useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { TimeOff } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { IconButton } from '@/components/shared/IconButton';
import { OfflineNotice, QueryFallback } from '@/components/shared/QueryView';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { RemoveTimeOffSheet } from '@/components/time-off/RemoveTimeOffSheet';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { addDays } from '@/utils/dates';
import { AddSheet } from './AddSheet';
import type { AgendaColumn } from './agendaColumns';
import { type AgendaMode, containsDate, getPeriodHeading } from './agendaPeriod';
import { AgendaSkeleton, ClosedDayView, EmptyHint, TodayButton } from './AgendaStates';
import { DateButton, DayToolbar, WeekToolbar } from './AgendaToolbars';
import type { GridCell } from './GridColumn';
import { TimeGrid } from './TimeGrid';
import { useAgenda } from './useAgenda';

const MODE_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function AgendaScreen(): ReactElement {
  const canEdit = useHasPermission('agenda');
  const [mode, setMode] = useState<AgendaMode>('day');
  const [staffId, setStaffId] = useState(useMembership().staffId);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [selectedCell, setSelectedCell] = useState<GridCell>();
  const [selectedTimeOff, setSelectedTimeOff] = useState<TimeOff>();
  const scrollOffsets = { day: useSharedValue(0), week: useSharedValue(0) };
  const weekStaffId = mode === 'week' ? staffId : undefined;
  const { today, date, period, query, agenda, columns, setDate } = useAgenda(weekStaffId);
  const { title, detail } = getPeriodHeading(period, today);

  // A member without a column, such as a receptionist, starts on the first colleague's week.
  function changeMode(nextMode: AgendaMode): void {
    const column = columns.find(({ member }) => member.id === staffId) ?? columns[0];
    if (column) setStaffId(column.member.id);
    setMode(nextMode);
  }

  // A member's header opens their week, and a day's header opens that day.
  const openColumn = useCallback(
    (column: AgendaColumn) => {
      if (mode === 'day') setStaffId(column.member.id);
      else setDate(column.date);
      setMode(mode === 'day' ? 'week' : 'day');
    },
    [mode, setDate],
  );

  function closeAddSheet(): void {
    setIsAddSheetOpen(false);
    setSelectedCell(undefined);
  }

  function renderContent(): ReactElement {
    if (!agenda) return <QueryFallback query={query} skeleton={<AgendaSkeleton />} />;
    const isEmpty = agenda.bookings.length === 0;
    if (mode === 'day' && isEmpty && agenda.days[0]?.isClosed) {
      return (
        <ClosedDayView
          agenda={agenda}
          date={date}
          onShowNextDay={() => setDate(addDays(date, 1))}
        />
      );
    }
    return (
      <>
        <TimeGrid
          key={mode}
          columns={columns}
          mode={mode}
          today={today}
          selectedCell={selectedCell}
          scrollX={scrollOffsets[mode]}
          onSelectColumn={openColumn}
          onRefresh={query.refetch}
          onSelectCell={setSelectedCell}
          onSelectTimeOff={setSelectedTimeOff}
        />
        {isEmpty && !selectedCell && <EmptyHint />}
      </>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={
        <DateButton
          dateText={detail}
          bookingCount={agenda?.bookings.length ?? 0}
          date={date}
          onChangeDate={setDate}
        />
      }
      actions={<SegmentedControl options={MODE_OPTIONS} value={mode} onChange={changeMode} />}
      toolbar={
        <>
          {mode === 'day' ? (
            <DayToolbar date={date} today={today} onChangeDate={setDate} />
          ) : (
            <WeekToolbar
              date={date}
              staffId={staffId}
              onChangeDate={setDate}
              onChangeMember={setStaffId}
            />
          )}
          <OfflineNotice query={query} />
        </>
      }
      isScrollable={false}
    >
      {renderContent()}
      {!containsDate(period, today) && <TodayButton onPress={() => setDate(today)} />}
      {canEdit && (
        <IconButton
          variant="floating"
          icon="plus"
          label="Add to the agenda"
          onPress={() => setIsAddSheetOpen(true)}
        />
      )}
      {(isAddSheetOpen || selectedCell) && (
        <AddSheet date={date} staffId={weekStaffId} cell={selectedCell} onClose={closeAddSheet} />
      )}
      {selectedTimeOff && (
        <RemoveTimeOffSheet
          timeOff={selectedTimeOff}
          onClose={() => setSelectedTimeOff(undefined)}
        />
      )}
    </Screen>
  );
}
