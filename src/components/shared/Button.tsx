import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  type ColorName,
  Icon,
  type IconName,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
} from '@/design-system';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', border: 'border', content: 'accent' },
  tinted: { fill: 'accentTint', border: 'transparent', content: 'accent' },
  danger: { fill: 'dangerTint', border: 'transparent', content: 'danger' },
  plain: { fill: 'transparent', border: 'transparent', content: 'accent' },
  onGradient: { fill: 'onGradientFill', border: 'transparent', content: 'onGradient' },
  onGradientPrimary: { fill: 'paper', border: 'paper', content: 'ink' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

const DISABLED_COLORS = {
  fill: 'surfaceMuted',
  border: 'transparent',
  content: 'textSecondary',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` equally with its siblings. With large text it needs `wrap` on the `Row`. */
  isFlexible?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  isFlexible,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { fill, border, content } =
    isDisabled && variant !== 'plain' ? DISABLED_COLORS : VARIANTS[variant];
  const contentColor = isDisabled ? DISABLED_COLORS.content : content;

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && (hasLargeText ? styles.wrapping : styles.flexible),
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />}
      <Text variant={isCompact ? 'bodyStrong' : 'button'} color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.md },
  flexible: { flex: 1 },
  wrapping: { flexGrow: 1, maxWidth: '100%' },
});
