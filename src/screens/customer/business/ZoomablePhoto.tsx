import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Photo } from '@/components/shared/Photo';
import { spacing } from '@/design-system';

const MAX_SCALE = 4;
const DISMISS_DISTANCE = 120;
const RESET = { duration: 200 };

interface ZoomablePhotoProps {
  url: string;
  alt: string;
  height: number;
  onDismiss: () => void;
}

/** Zooms for the duration of a pinch, so that a sideways swipe always belongs to the pager. */
export function ZoomablePhoto({ url, alt, height, onDismiss }: ZoomablePhotoProps): ReactElement {
  const { width } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  /** The point of the photo under the fingers, relative to its centre. */
  const anchor = useSharedValue({ x: 0, y: 0 });

  function resetTransform(): void {
    'worklet';
    scale.set(withTiming(1, RESET));
    offsetX.set(withTiming(0, RESET));
    offsetY.set(withTiming(0, RESET));
  }

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => anchor.set({ x: focalX - width / 2, y: focalY - height / 2 }))
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return;
      scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE));
      offsetX.set(event.focalX - width / 2 - anchor.get().x * scale.get());
      offsetY.set(event.focalY - height / 2 - anchor.get().y * scale.get());
    })
    .onEnd(resetTransform);
  const swipeDown = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY(spacing.lg)
    .failOffsetX([-spacing.lg, spacing.lg])
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else resetTransform();
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, swipeDown)} touchAction="pan-x">
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View
          accessible
          role="img"
          aria-label={alt}
          style={[StyleSheet.absoluteFill, animatedStyle]}
        >
          <Photo url={url} contentFit="contain" style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
