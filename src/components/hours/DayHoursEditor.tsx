import { type ReactElement, useState } from 'react';
import { LIMITS } from '@/api/generated';
import { Toggle } from '@/components/form/Toggle';
import { IconButton } from '@/components/shared/IconButton';
import { useDevice } from '@/config/dependencies';
import {
  Column,
  createStyles,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { formatTimeOfDay } from '@/utils/dates';
import { addRange, DEFAULT_RANGE, isPastMidnight, type TimeRange } from './weeklyHours';

const MAX_RANGES_PER_DAY = LIMITS.hoursIntervalsPerWeek / 7;
/** The largest scale at which "10:30 AM" fits half a row. */
const MAX_TIME_FONT_SCALE = 1.6;

interface TimeButtonProps {
  label: string;
  time: string;
  isNextDay?: boolean;
  onChange: (time: string) => void;
}

function TimeButton({ label, time, isNextDay, onChange }: TimeButtonProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${label} ${formatTimeOfDay(time)}${isNextDay ? ' next day' : ''}`}
        onPress={() => setIsPicking(true)}
        style={styles.time}
      >
        <Text
          variant="bodyStrong"
          align="center"
          isTabular
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        >
          {formatTimeOfDay(time)}
        </Text>
        {isNextDay && (
          <Text
            variant="caption"
            color="accent"
            align="center"
            maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          >
            next day
          </Text>
        )}
      </Touchable>
      {isPicking && (
        <DateTimePicker
          title={label}
          mode="time"
          value={time}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface DayHoursEditorProps {
  dayName: string;
  closedLabel: string;
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
  onCopy: () => void;
}

export function DayHoursEditor({
  dayName,
  closedLabel,
  ranges,
  onChange,
  onCopy,
}: DayHoursEditorProps): ReactElement {
  const styles = useStyles();
  const [rangesBeforeClosing, setRangesBeforeClosing] = useState([DEFAULT_RANGE]);
  const isOpen = ranges.length > 0;

  function toggleDay(): void {
    if (isOpen) setRangesBeforeClosing(ranges);
    onChange(isOpen ? [] : rangesBeforeClosing);
  }

  function updateRange(rangeIndex: number, changes: Partial<TimeRange>): void {
    onChange(
      ranges.map((range, index) => (index === rangeIndex ? { ...range, ...changes } : range)),
    );
  }

  return (
    <Column gap="xs" style={[styles.day, isOpen && styles.openDay]}>
      <Row gap="md" style={styles.header}>
        <Toggle label={dayName} value={isOpen} onChange={toggleDay} />
        <Row flex={1} justify="space-between" wrap>
          <Text variant="bodyStrong" color={isOpen ? 'text' : 'textSecondary'}>
            {dayName}
          </Text>
          {!isOpen && (
            <Text color="textSecondary" style={styles.closedLabel}>
              {closedLabel}
            </Text>
          )}
        </Row>
        {isOpen && (
          <IconButton
            icon="content-copy"
            label={`Copy ${dayName}'s hours`}
            variant="plain"
            color="textSecondary"
            onPress={onCopy}
          />
        )}
      </Row>
      {ranges.map((range, index) => (
        <Row key={index} gap="sm">
          <TimeButton
            label={`${dayName} from`}
            time={range.open}
            onChange={(open) => updateRange(index, { open })}
          />
          <Text color="textSecondary" aria-hidden>
            –
          </Text>
          <TimeButton
            label={`${dayName} until`}
            time={range.close}
            isNextDay={isPastMidnight(range)}
            onChange={(close) => updateRange(index, { close })}
          />
          {index === 0 ? (
            <IconButton
              icon="plus"
              label={`Add hours on ${dayName}`}
              variant="plain"
              color="accent"
              isDisabled={ranges.length >= MAX_RANGES_PER_DAY}
              onPress={() => onChange(addRange(ranges))}
            />
          ) : (
            <IconButton
              icon="close"
              label={`Remove ${dayName}'s hours from ${formatTimeOfDay(range.open)}`}
              variant="plain"
              color="textSecondary"
              onPress={() => onChange(ranges.filter((candidate) => candidate !== range))}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  openDay: { paddingBottom: spacing.md },
  header: { minHeight: sizes.touchTarget },
  closedLabel: { paddingRight: spacing.md },
  time: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: spacing.xxs,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
