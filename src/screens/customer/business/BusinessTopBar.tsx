import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BusinessSummary } from '@/api/generated';
import { FavouriteButton } from '@/components/businesses/FavouriteButton';
import { goBack } from '@/components/navigation/goBack';
import { LightStatusBar } from '@/components/navigation/LightStatusBar';
import { IconButton } from '@/components/shared/IconButton';
import { createStyles, Row, sizes, spacing, Text } from '@/design-system';

const FADE = { duration: 150 };
/** Excludes the status bar. */
export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface BusinessTopBarProps {
  business: BusinessSummary;
  /** True once the gallery has scrolled away. The bar then has a background and the name. */
  isOpaque: boolean;
}

export function BusinessTopBar({ business, isOpaque }: BusinessTopBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, FADE) }));

  return (
    <Row
      gap="md"
      justify="space-between"
      paddingX="gutter"
      style={[styles.bar, { paddingTop: insets.top, height: insets.top + TOP_BAR_HEIGHT }]}
    >
      {!isOpaque && <LightStatusBar />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { pointerEvents: isOpaque ? 'auto' : 'none' },
          fadeStyle,
        ]}
      />
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      {isOpaque && (
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {business.name}
        </Text>
      )}
      <FavouriteButton business={business} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
