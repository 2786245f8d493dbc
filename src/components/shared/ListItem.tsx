import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, Column, Icon, sizes, spacing, Text, Touchable } from '@/design-system';

interface ListItemProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** An `Avatar` or `TintedIcon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** With `isChecked`, makes the row an option. */
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
}

export function ListItem({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  onPress,
  role = 'button',
  isChecked,
}: ListItemProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ??
        (onPress &&
          (role === 'button' ? (
            <Icon name="chevron-right" color="textSecondary" />
          ) : (
            <CheckMark isChecked={isChecked === true} />
          )))}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={26}
      color={isChecked ? 'accent' : 'borderStrong'}
    />
  );
}

/** A read-only fact, such as "With — Marco", for a `PanelList`. */
export function DetailItem({
  label,
  value,
  valueColor,
}: {
  label: string;
  value: string;
  valueColor?: ColorName;
}): ReactElement {
  return (
    <View accessible style={[styles.row, styles.detail]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="bodyStrong"
        color={valueColor}
        align="right"
        isTabular
        style={styles.detailValue}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  detail: { minHeight: sizes.touchTarget, justifyContent: 'space-between' },
  detailValue: { flexShrink: 0, maxWidth: '65%' },
});
