import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatTimeOffPeriod, getTimeOffTitle } from '@/components/time-off/timeOffText';
import { createStyles, radius, spacing, Text, Touchable, useTheme } from '@/design-system';
import { joinDetails } from '@/utils/text';
import type { AgendaColumn, TimeOffEntry } from './agendaColumns';
import { BLOCK_GAP, MAX_GRID_FONT_SCALE, MIN_DETAILED_WIDTH } from './BookingBlock';
import { getFrame, type GridScale } from './gridLayout';

const STRIPE_SPACING = 14;

function buildStripePath(width: number, height: number): string {
  const stripeCount = Math.ceil((width + height) / STRIPE_SPACING) + 1;
  return Array.from(
    { length: stripeCount },
    (_, index) => `M0 ${index * STRIPE_SPACING}l${width} ${-width}`,
  ).join('');
}

interface TimeOffBlockProps {
  entry: TimeOffEntry;
  column: AgendaColumn;
  columnWidth: number;
  scale: GridScale;
  /** Omitted when the member may not remove it. */
  onPress?: () => void;
}

export function TimeOffBlock({
  entry,
  column,
  columnWidth,
  scale,
  onPress,
}: TimeOffBlockProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, height } = getFrame(entry, scale);
  if (height === 0) return null;

  const title = getTimeOffTitle(entry.timeOff);
  const frame = { top: top + BLOCK_GAP / 2, height: height - BLOCK_GAP };
  const blockProps = {
    'aria-label': joinDetails(title, column.member.displayName, formatTimeOffPeriod(entry.timeOff)),
    style: [styles.block, columnWidth < MIN_DETAILED_WIDTH && styles.narrowBlock, frame],
    children: (
      <>
        <Svg width={columnWidth} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={buildStripePath(columnWidth, height)}
            stroke={colors.surfaceMuted}
            strokeWidth={4}
          />
        </Svg>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {title}
        </Text>
      </>
    ),
  };
  if (!onPress) return <View accessible role="img" {...blockProps} />;
  return <Touchable role="button" onPress={onPress} {...blockProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  block: {
    position: 'absolute',
    left: BLOCK_GAP / 2,
    right: BLOCK_GAP / 2,
    overflow: 'hidden',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowBlock: { paddingHorizontal: spacing.xxs, borderRadius: 6 },
}));
