import { memo, type ReactElement, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { createStyles, radius, spacing, Text, Touchable } from '@/design-system';
import { toWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const VISIBLE_DAY_COUNT = 7;
const DAY_GAP = 5;
const MIN_DAY_WIDTH = 44;

export interface StripDay {
  date: string;
  /** Strikes the day out, and is read to screen readers: "Closed" or "Full". */
  unavailableLabel?: string;
}

interface DayButtonProps extends StripDay {
  width: number;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

const DayButton = memo(function DayButton({
  date,
  unavailableLabel,
  width,
  isSelected,
  onSelect,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const day = toWallClock(date);
  const isDimmed = unavailableLabel !== undefined;
  const secondaryColor = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(day.format('dddd, MMMM D'), unavailableLabel)}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        { width },
        isDimmed && styles.dimmedDay,
        isSelected && styles.selectedDay,
      ]}
    >
      <Text variant="caption" color={secondaryColor} maxFontSizeMultiplier={1.2}>
        {day.format('ddd')}
      </Text>
      <Text
        variant="heading"
        color={isSelected || isDimmed ? secondaryColor : 'text'}
        maxFontSizeMultiplier={1.2}
        style={isDimmed && styles.dimmedNumber}
      >
        {day.format('D')}
      </Text>
    </Touchable>
  );
});

interface DayStripProps {
  days: StripDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A row of days that scrolls from edge to edge. Its parent has the screen's gutter as padding. */
export const DayStrip = memo(function DayStrip({
  days,
  selectedDate,
  onSelect,
}: DayStripProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList<StripDay>>(null);
  const stripWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const stride = Math.max(MIN_DAY_WIDTH + DAY_GAP, (stripWidth + DAY_GAP) / VISIBLE_DAY_COUNT);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);

  useEffect(() => {
    const centredOffset = selectedIndex * stride - (stripWidth + DAY_GAP - stride) / 2;
    listRef.current?.scrollToOffset({ offset: Math.max(0, centredOffset) });
  }, [selectedIndex, stride, stripWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => (
        <DayButton
          {...item}
          width={stride - DAY_GAP}
          isSelected={item.date === selectedDate}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_data, index) => ({
        index,
        length: stride,
        offset: spacing.gutter + index * stride,
      })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingLeft: spacing.gutter, paddingRight: spacing.gutter - DAY_GAP },
  day: {
    minHeight: 60,
    marginRight: DAY_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dimmedDay: { backgroundColor: colors.transparent },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accent },
  dimmedNumber: { textDecorationLine: 'line-through' },
}));
