import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';
import type { SalesBucket, SalesPeriod } from '@/api/generated';
import { Column, Row, spacing, Text, Touchable, useTheme } from '@/design-system';
import { playHaptic } from '@/utils/haptics';
import { formatPrice } from '@/utils/money';
import { clampNumber } from '@/utils/numbers';
import { getAxisLabel } from './chartAxis';
import { ChartLabel } from './ChartLabel';
import { describeBucket } from './salesText';

const LABEL_HEIGHT = 22;
/** Keeps the amount over the first and last bar inside the panel. */
const LABEL_MIN_INSET = 20;
const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.76;
const MAX_BAR_RADIUS = 7;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;

interface SalesChartProps {
  period: SalesPeriod;
  buckets: SalesBucket[];
}

/** Each bar's whole column is a button. Sliding a finger also selects, as a month's bars are narrow. */
export function SalesChart({ period, buckets }: SalesChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState<number>();

  const totals = buckets.map(({ totalCents }) => totalCents);
  const maxCents = Math.max(...totals, 1);
  const selectedIndex = chosenIndex ?? totals.indexOf(maxCents);
  const selectedBucket = buckets[selectedIndex];

  const columnWidth = width / buckets.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const getCenterX = (index: number): number => (index + 0.5) * columnWidth;
  const getBarHeight = ({ totalCents }: SalesBucket): number =>
    Math.max((totalCents / maxCents) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);

  function selectBarAt(x: number): void {
    const index = clampNumber(Math.floor(x / columnWidth), 0, buckets.length - 1);
    if (index === selectedIndex) return;
    playHaptic('selection');
    setChosenIndex(index);
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.sm, spacing.sm])
    .failOffsetY([-spacing.md, spacing.md])
    .onChange(({ x }) => selectBarAt(x));

  return (
    <Column gap="sm">
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <View aria-hidden style={styles.plot}>
            <Svg width="100%" height={BASELINE_Y}>
              {buckets.map((bucket, index) => (
                <Rect
                  key={bucket.start}
                  x={getCenterX(index) - barWidth / 2}
                  y={BASELINE_Y - getBarHeight(bucket)}
                  width={barWidth}
                  height={getBarHeight(bucket)}
                  rx={Math.min(barWidth / 3, getBarHeight(bucket) / 2, MAX_BAR_RADIUS)}
                  fill={colors.accent}
                  fillOpacity={index === selectedIndex ? 1 : 0.2}
                />
              ))}
            </Svg>
            {buckets.map((bucket, index) => (
              <ChartLabel
                key={bucket.start}
                text={getAxisLabel(period, bucket, buckets.length)}
                centerX={getCenterX(index)}
                top={BASELINE_Y + spacing.xs}
              />
            ))}
            {selectedBucket && (
              <ChartLabel
                text={formatPrice(selectedBucket.totalCents)}
                centerX={clampNumber(
                  getCenterX(selectedIndex),
                  LABEL_MIN_INSET,
                  width - LABEL_MIN_INSET,
                )}
                top={MAX_BAR_HEIGHT - getBarHeight(selectedBucket)}
                isEmphasized
              />
            )}
          </View>
          <Row role="radiogroup" aria-label="Chart" align="stretch" style={StyleSheet.absoluteFill}>
            {buckets.map((bucket, index) => (
              <Touchable
                key={bucket.start}
                role="radio"
                aria-label={describeBucket(period, bucket)}
                aria-checked={index === selectedIndex}
                onPress={() => setChosenIndex(index)}
                style={styles.column}
              />
            ))}
          </Row>
        </View>
      </GestureDetector>
      {selectedBucket && (
        <Text variant="label" color="textSecondary" align="center" isTabular>
          {describeBucket(period, selectedBucket)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: BASELINE_Y + LABEL_HEIGHT },
  column: { flex: 1 },
});
