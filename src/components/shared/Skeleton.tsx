import { memo, type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Column, radius, Row, spacing, useTheme } from '@/design-system';
import { PanelList } from './Panel';

const PULSE_DURATION_MS = 800;

/** Pulses its children, and tells screen readers that content is loading. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.lg }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  rounding?: keyof typeof radius;
}

export function Skeleton({ height, width, rounding = 'lg' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius: radius[rounding], backgroundColor: colors.border }}
    />
  );
}

export const ListSkeleton = memo(function ListSkeleton({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <PanelList>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" paddingX="lg" paddingY="md">
          <Skeleton height={40} width={40} rounding="full" />
          <Column flex={1} gap="sm">
            <Skeleton height={12} width="60%" />
            <Skeleton height={10} width="35%" />
          </Column>
        </Row>
      ))}
    </PanelList>
  );
});
