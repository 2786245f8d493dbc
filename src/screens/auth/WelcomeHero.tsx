import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoyaltyCard } from '@/components/loyalty/LoyaltyCard';
import { LightStatusBar } from '@/components/navigation/LightStatusBar';
import { GradientFill } from '@/components/shared/GradientFill';
import { BRAND_GRADIENT, Column, radius, spacing, Text } from '@/design-system';

/** Below this window height per unit of font scale, the illustration would push the invite field off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 760;

export function WelcomeHero(): ReactElement {
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <Column
      gap="xxxl"
      paddingX={hasIllustration ? 'xxl' : 'gutter'}
      style={[
        styles.hero,
        { paddingTop: top + spacing.lg, paddingBottom: hasIllustration ? 56 : spacing.xl },
      ]}
    >
      <LightStatusBar />
      <GradientFill gradient={BRAND_GRADIENT} />
      <Text variant="title" color="onGradient">
        tenora
      </Text>
      {hasIllustration && (
        <Column aria-hidden style={styles.illustration}>
          <LoyaltyCard
            card={{
              business: { name: 'Your favourite spa', category: 'spa' },
              count: 9,
              status: 'active',
              rewards: [],
            }}
            hasNewStamp
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.lg },
  illustration: {
    borderRadius: radius.xl,
    transform: [{ rotate: '-5deg' }],
    boxShadow: '0 18px 36px rgba(10, 8, 40, 0.45)',
  },
});
