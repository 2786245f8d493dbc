import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorName,
  Column,
  Icon,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
} from '@/design-system';

interface ListItemProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** An `Avatar` or `TintedIcon`. */
  leading?: ReactNode;
  /** An amount or a `Pill` in place of the chevron. It moves below the subtitle with large text. */
  detail?: ReactNode;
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
  detail,
  trailing,
  onPress,
  role = 'button',
  isChecked,
}: ListItemProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color={subtitleColor} numberOfLines={hasLargeText ? 6 : 3}>
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && detail ? <Row paddingY="xs">{detail}</Row> : null}
      </Column>
      {trailing ??
        (hasLargeText ? undefined : detail) ??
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
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.row, styles.detail, hasLargeText && styles.wrappingDetail]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="bodyStrong"
        color={valueColor}
        align={hasLargeText ? 'left' : 'right'}
        isTabular
        style={!hasLargeText && styles.detailValue}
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
  wrappingDetail: { flexWrap: 'wrap', rowGap: 0 },
  detailValue: { flexShrink: 0, maxWidth: '65%' },
});
