import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getBookingStatusStyle } from '@/components/bookings/BookingStatusPill';
import {
  getPersonColors,
  Icon,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import { formatTime, formatWeekdayDate } from '@/utils/dates';
import { joinDetails, joinNames } from '@/utils/text';
import type { AgendaColumn, BookingEntry } from './agendaColumns';
import { getFrame, type GridScale } from './gridLayout';

export const BLOCK_GAP = 3;
export const MAX_GRID_FONT_SCALE = 1.5;
/** Below this width a block has room for a first name only. */
export const MIN_DETAILED_WIDTH = 72;
const MIN_SERVICES_MINUTES = 25;
const MIN_TIME_MINUTES = 45;

interface BookingBlockProps {
  entry: BookingEntry;
  column: AgendaColumn;
  columnWidth: number;
  scale: GridScale;
}

export function BookingBlock({
  entry,
  column,
  columnWidth,
  scale,
}: BookingBlockProps): ReactElement {
  const theme = useTheme();
  const { booking, laneIndex, laneCount } = entry;
  const { client, status } = booking;
  const { top, height } = getFrame(entry, scale);
  const laneWidth = columnWidth / laneCount;
  const isNarrow = laneWidth < MIN_DETAILED_WIDTH;
  const minutes = entry.endMinute - entry.startMinute;
  const hasSecondLine = minutes >= MIN_SERVICES_MINUTES;
  const isNoShow = status === 'no_show';
  const outcome =
    isNoShow || status === 'done' || booking.isPaid ? getBookingStatusStyle(booking) : undefined;
  const { foreground, background } = isNoShow
    ? { foreground: theme.colors.textSecondary, background: theme.colors.surfaceMuted }
    : getPersonColors(theme, column.colorIndex);
  // A later block is drawn above this extension, so it takes presses only from free time.
  const bottomSlop = Math.max(0, sizes.touchTarget - height + BLOCK_GAP);

  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
    style: { color: foreground },
  };
  const nameText = (
    <Text
      {...textProps}
      variant="captionStrong"
      ellipsizeMode={isNarrow ? 'clip' : 'tail'}
      style={[textProps.style, isNoShow && styles.struckText]}
    >
      {isNarrow ? client.name.split(' ')[0] : client.name}
    </Text>
  );
  const outcomeIcon = outcome && <Icon name={outcome.icon} size={13} tintColor={foreground} />;
  const isIconOnSecondLine = isNarrow && hasSecondLine;

  return (
    <Touchable
      role="button"
      aria-label={joinDetails(
        client.name,
        `${joinNames(booking.services)} with ${column.member.displayName}`,
        formatWeekdayDate(booking.start),
        `${formatTime(booking.start)} to ${formatTime(booking.end)}`,
        outcome?.label,
      )}
      hitSlop={{ bottom: bottomSlop }}
      onPress={() => router.push(`/business/bookings/${booking.id}`)}
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        !hasSecondLine && styles.shortBlock,
        {
          top: top + BLOCK_GAP / 2,
          height: height - BLOCK_GAP,
          left: laneIndex * laneWidth + BLOCK_GAP / 2,
          width: laneWidth - BLOCK_GAP,
          backgroundColor: background,
          borderLeftColor: foreground,
        },
      ]}
    >
      {outcomeIcon && !isIconOnSecondLine ? (
        <Row gap="xxs">
          {nameText}
          {outcomeIcon}
        </Row>
      ) : (
        nameText
      )}
      {isIconOnSecondLine && outcomeIcon}
      {!isNarrow && hasSecondLine && (
        <Text {...textProps} variant="caption">
          {isNoShow ? outcome?.label : joinNames(booking.services)}
        </Text>
      )}
      {!isNarrow && minutes >= MIN_TIME_MINUTES && (
        <Text {...textProps} variant="caption" isTabular>
          {formatTime(booking.start)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radius.sm,
  },
  narrowBlock: { paddingLeft: 3, paddingRight: 0, borderLeftWidth: 2, borderRadius: 6 },
  shortBlock: { justifyContent: 'center', paddingTop: 0, borderRadius: 6 },
  struckText: { textDecorationLine: 'line-through' },
});
