import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Column, useTheme } from '@/design-system';

const PIECE_COUNT = 28;
const DELAY_MS = 450;
const BURST = { duration: 1400, easing: Easing.out(Easing.cubic) };
const FALL_DISTANCE = 70;

function Piece({
  index,
  color,
  progress,
}: {
  index: number;
  color: string;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const distance = 90 + (index % 4) * 28;
  const animatedStyle = useAnimatedStyle(() => {
    const value = progress.get();
    return {
      opacity: value === 0 ? 0 : 1 - value ** 4,
      transform: [
        { translateX: Math.cos(angle) * distance * value },
        { translateY: Math.sin(angle) * distance * value + FALL_DISTANCE * value ** 2 },
        { rotate: `${index * 47 * value}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, animatedStyle]} />;
}

/** One burst from the centre of its parent. With reduced motion it ends at once, unseen. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();
  const pieceColors = [colors.reward, colors.accent, colors.highlight];
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(DELAY_MS, withTiming(1, BURST))), [progress]);

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece
          key={index}
          index={index}
          color={pieceColors[index % pieceColors.length] ?? colors.reward}
          progress={progress}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
