import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing, Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useWallClock } from '@/hooks/useWallClock';
import { formatTimeOfDay, MINUTES_PER_HOUR } from '@/utils/dates';
import { getMinuteOfDay, getOffsetY, type GridScale, toTimeOfDay } from './gridLayout';

export const AXIS_WIDTH = 52;
const LABEL_HEIGHT = 16;
const NOW_DOT_SIZE = 8;

/** The hour labels, and the lines that run behind the columns. */
export const HourAxis = memo(function HourAxis({ scale }: { scale: GridScale }): ReactElement {
  const styles = useStyles();
  const hourCount = (scale.endMinute - scale.startMinute) / MINUTES_PER_HOUR;
  const hourHeight = MINUTES_PER_HOUR * scale.minuteHeight;
  return (
    <View aria-hidden style={styles.axis}>
      {Array.from({ length: hourCount }, (_, index) => (
        <View key={index} style={{ height: hourHeight }}>
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {formatTimeOfDay(toTimeOfDay(scale.startMinute + index * MINUTES_PER_HOUR))}
          </Text>
          <View style={styles.line} />
          <View style={[styles.line, styles.halfHourLine]} />
        </View>
      ))}
    </View>
  );
});

interface NowLineProps {
  date: string;
  scale: GridScale;
  left: number;
}

export function NowLine({ date, scale, left }: NowLineProps): ReactElement | null {
  const styles = useStyles();
  const now = useWallClock(useMembership().timeZone, 'YYYY-MM-DDTHH:mm');
  const minute = getMinuteOfDay(now, date);
  if (minute < scale.startMinute || minute > scale.endMinute) return null;
  return (
    <View testID="now-line" style={[styles.nowLine, { left, top: getOffsetY(minute, scale) - 1 }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  axis: { position: 'absolute', top: 0, left: 0, right: 0 },
  label: { position: 'absolute', top: -LABEL_HEIGHT / 2, width: AXIS_WIDTH - spacing.sm },
  line: {
    position: 'absolute',
    top: 0,
    left: AXIS_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  halfHourLine: { top: '50%', opacity: 0.4 },
  nowLine: {
    position: 'absolute',
    right: 0,
    zIndex: 2,
    height: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.highlight,
  },
  nowDot: {
    position: 'absolute',
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.highlight,
  },
}));
