import type { ReactElement } from 'react';
import { Avatar } from '@/components/shared/Avatar';
import { getTimeOffTitle } from '@/components/time-off/timeOffText';
import { Column, createStyles, radius, sizes, spacing, Text, Touchable } from '@/design-system';
import { toWallClock } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';
import type { AgendaColumn } from './agendaColumns';

const MAX_FONT_SCALE = 1.2;

interface HeaderProps {
  column: AgendaColumn;
  onPress: () => void;
}

/** Returns why the member does not work on the column's day, or undefined if they do. */
function getAbsenceLabel({ member, workingRanges, timeOff }: AgendaColumn): string | undefined {
  if (!member.active) return 'Left the team';
  if (workingRanges.length > 0) return undefined;
  const allDayEntry = timeOff.find((entry) => entry.timeOff.isAllDay);
  return allDayEntry ? getTimeOffTitle(allDayEntry.timeOff) : 'Day off';
}

function describeColumn(name: string, column: AgendaColumn): string {
  return joinDetails(name, getAbsenceLabel(column), formatCount(column.bookings.length, 'booking'));
}

export function MemberHeader({ column, onPress }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { displayName, photoUrl } = column.member;
  const absenceLabel = getAbsenceLabel(column);
  return (
    <Touchable
      role="button"
      aria-label={describeColumn(displayName, column)}
      accessibilityHint="Shows their week"
      disabled={!column.member.active}
      onPress={onPress}
      style={styles.memberHeader}
    >
      <Avatar name={displayName} photoUrl={photoUrl} size={30} colorIndex={column.colorIndex} />
      <Column flex={1}>
        <Text variant="labelStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {displayName}
        </Text>
        {absenceLabel ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {absenceLabel}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

export function DayHeader({
  column,
  isToday,
  onPress,
}: HeaderProps & { isToday: boolean }): ReactElement {
  const styles = useStyles();
  const day = toWallClock(column.date);
  const isAbsent = getAbsenceLabel(column) !== undefined;
  const secondaryColor = isToday ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      role="button"
      aria-label={describeColumn(day.format('dddd, MMMM D'), column)}
      accessibilityHint="Shows this day for the whole team"
      onPress={onPress}
      style={[styles.dayHeader, isToday && styles.todayHeader]}
    >
      <Text variant="caption" color={secondaryColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {day.format('ddd')}
      </Text>
      <Text
        variant="bodyStrong"
        color={isToday || isAbsent ? secondaryColor : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isAbsent && styles.struckText}
      >
        {day.format('D')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  memberHeader: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  dayHeader: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    marginHorizontal: 1,
    marginBottom: spacing.xs,
    borderRadius: radius.md,
  },
  todayHeader: { backgroundColor: colors.accent },
  struckText: { textDecorationLine: 'line-through' },
}));
