import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Gradient, radius } from '@/design-system';

/** Fills its parent with a diagonal gradient and the brand's two circles. The parent clips it. */
export function GradientFill({
  gradient,
  hasCircles = true,
}: {
  gradient: Gradient;
  hasCircles?: boolean;
}): ReactElement {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    >
      {hasCircles && <View style={[styles.circle, styles.largeCircle]} />}
      {hasCircles && <View style={[styles.circle, styles.smallCircle]} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.full,
    backgroundColor: 'rgba(255, 255, 255, 0.06)',
  },
  largeCircle: { width: '68%', right: '-14%', bottom: '32%' },
  smallCircle: { width: '52%', left: '20%', top: '66%' },
});
