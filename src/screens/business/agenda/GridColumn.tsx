import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimeOff } from '@/api/generated';
import { createStyles, radius, Touchable } from '@/design-system';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import type { AgendaColumn } from './agendaColumns';
import { BookingBlock } from './BookingBlock';
import { getFrame, getMinuteAtOffset, type GridScale, listGaps, STEP_MINUTES } from './gridLayout';
import { NowLine } from './HourAxis';
import { TimeOffBlock } from './TimeOffBlock';

export interface GridCell {
  column: AgendaColumn;
  minute: number;
}

export interface GridActions {
  onSelectCell: (cell: GridCell) => void;
  onSelectTimeOff: (timeOff: TimeOff) => void;
}

interface GridColumnProps extends GridActions {
  column: AgendaColumn;
  width: number;
  scale: GridScale;
  hasNowLine: boolean;
  selectedMinute?: number;
}

/** A refetch rebuilds every column, so columns are compared by value and only changed ones render. */
function arePropsEqual(previous: GridColumnProps, next: GridColumnProps): boolean {
  return (
    previous.onSelectCell === next.onSelectCell &&
    previous.onSelectTimeOff === next.onSelectTimeOff &&
    JSON.stringify(previous) === JSON.stringify(next)
  );
}

export const GridColumn = memo(function GridColumn({
  column,
  width,
  scale,
  hasNowLine,
  selectedMinute,
  onSelectCell,
  onSelectTimeOff,
}: GridColumnProps): ReactElement {
  const styles = useStyles();
  const { isOwner } = useMembership();
  const canEdit = useHasPermission('agenda');
  const pressOffsetRef = useRef(0);
  const blockProps = { column, columnWidth: width, scale };

  return (
    <View style={[styles.column, { width, height: getFrame(scale, scale).height }]}>
      <View style={styles.divider} />
      {listGaps(column.workingRanges, scale).map((range) => (
        <View key={range.startMinute} style={[styles.offHours, getFrame(range, scale)]} />
      ))}
      {canEdit && column.member.active && (
        // Screen readers cannot aim at a time, so they use the agenda's Add button instead.
        <Touchable
          role="none"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID={`free-time:${column.key}`}
          onPressIn={({ nativeEvent }) => (pressOffsetRef.current = nativeEvent.locationY)}
          onPress={() =>
            onSelectCell({ column, minute: getMinuteAtOffset(pressOffsetRef.current, scale) })
          }
          style={StyleSheet.absoluteFill}
        />
      )}
      {column.timeOff.map((entry) => {
        const canRemove = entry.timeOff.staffId === null ? isOwner : canEdit;
        return (
          <TimeOffBlock
            key={entry.timeOff.id}
            entry={entry}
            onPress={canRemove ? () => onSelectTimeOff(entry.timeOff) : undefined}
            {...blockProps}
          />
        );
      })}
      {column.bookings.map((entry, index) => (
        <BookingBlock key={index} entry={entry} {...blockProps} />
      ))}
      {hasNowLine && <NowLine date={column.date} scale={scale} left={0} />}
      {selectedMinute !== undefined && (
        <View
          style={[
            styles.selection,
            getFrame(
              { startMinute: selectedMinute, endMinute: selectedMinute + STEP_MINUTES },
              scale,
            ),
          ]}
        />
      )}
    </View>
  );
}, arePropsEqual);

const useStyles = createStyles(({ colors }) => ({
  column: { overflow: 'hidden' },
  divider: { width: 1, height: '100%', backgroundColor: colors.border, opacity: 0.5 },
  offHours: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.borderStrong,
    opacity: 0.14,
  },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
