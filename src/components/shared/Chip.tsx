import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import {
  createStyles,
  Icon,
  type IconName,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` when several chips can be selected; those show a check mark. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  iconTintColor?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  iconTintColor,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const iconName = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {iconName && (
        <Icon
          name={iconName}
          size={17}
          color={isSelected ? 'onAccent' : 'accent'}
          tintColor={isSelected ? undefined : iconTintColor}
        />
      )}
      <Text
        variant="labelStrong"
        color={isSelected ? 'onAccent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A row that scrolls sideways from edge to edge. Its parent has the screen's gutter as padding. */
export function ScrollRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  scrollRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
