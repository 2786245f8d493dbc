import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import type { Category } from '@/api/generated';
import { CATEGORY_STYLES, createStyles, Icon, radius } from '@/design-system';

const LANDING_DELAY_MS = 300;
const LANDING_SPRING = { damping: 12, stiffness: 180, mass: 1 };

interface StampProps {
  category: Category;
  state: 'empty' | 'filled' | 'landing';
}

function StampFace({ category }: Pick<StampProps, 'category'>): ReactElement {
  const { icon, gradient } = CATEGORY_STYLES[category];
  return (
    <View style={useStyles().face}>
      <Icon name={icon} size={23} tintColor={gradient[0]} />
    </View>
  );
}

/** Reanimated skips the spring when the system asks for reduced motion. */
function LandingStampFace({ category }: Pick<StampProps, 'category'>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withDelay(LANDING_DELAY_MS, withSpring(1, LANDING_SPRING))),
    [progress],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [
      { scale: 2.2 - 1.2 * progress.get() },
      { rotate: `${-30 * (1 - progress.get())}deg` },
    ],
  }));
  return (
    <Animated.View style={[useStyles().layer, animatedStyle]}>
      <StampFace category={category} />
    </Animated.View>
  );
}

export function Stamp({ category, state }: StampProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      {state === 'filled' ? (
        <StampFace category={category} />
      ) : (
        <View style={[styles.layer, styles.outline]} />
      )}
      {state === 'landing' && <LandingStampFace category={category} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { width: '15%', maxWidth: 52, aspectRatio: 1 },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  outline: {
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onGradientOutline,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.paper,
  },
}));
