import type { ReactElement } from 'react';
import {
  type ColorName,
  Column,
  createStyles,
  Icon,
  type IconName,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

const MAX_BADGE_COUNT = 9;
const ICON_COLORS = {
  surface: 'text',
  plain: 'text',
  onGradient: 'onGradient',
  floating: 'onAccent',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is the large accent button that sits over a list. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={variant === 'floating' ? 28 : 22} />
      {badgeCount > 0 && (
        <Column style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  onGradient: { backgroundColor: colors.onGradientFill },
  floating: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: 56,
    height: 56,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
