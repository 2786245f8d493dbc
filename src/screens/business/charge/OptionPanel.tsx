import type { ReactElement } from 'react';
import { IconButton } from '@/components/shared/IconButton';
import { Panel } from '@/components/shared/Panel';
import {
  type ColorName,
  Column,
  createStyles,
  Icon,
  type IconName,
  MAX_PINNED_FONT_SCALE,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

export interface ChargeOption {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  /** Replaces `title` when the options share one row. */
  shortTitle: string;
  subtitle?: string;
  /** Highlights an option that is applied to the charge. */
  tint?: 'rewardTint' | 'accentTint';
  onPress: () => void;
  /** Present on an option that is applied to the charge. */
  removal?: { label: string; onPress: () => void };
}

function OptionRow({ option }: { option: ChargeOption }): ReactElement {
  const styles = useStyles();
  const { icon, iconColor, title, subtitle, removal, onPress } = option;
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color={iconColor} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {!removal && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

function OptionCell({ option }: { option: ChargeOption }): ReactElement {
  const styles = useStyles();
  const { icon, iconColor, title, shortTitle, onPress } = option;
  return (
    <Touchable role="button" aria-label={title} onPress={onPress} style={styles.cell}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant="labelStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {shortTitle}
      </Text>
    </Touchable>
  );
}

interface OptionPanelProps {
  options: ChargeOption[];
  /** Puts the options side by side, so that the keypad fits a short screen. */
  isSingleRow: boolean;
}

export function OptionPanel({ options, isSingleRow }: OptionPanelProps): ReactElement {
  const styles = useStyles();
  const Option = isSingleRow ? OptionCell : OptionRow;
  return (
    <Panel style={[styles.panel, isSingleRow && styles.singleRowPanel]}>
      {options.map((option, index) => (
        <Row
          key={option.icon}
          flex={isSingleRow ? (option.tint ? 2 : 1) : undefined}
          style={[
            index > 0 && (isSingleRow ? styles.leftBorder : styles.topBorder),
            option.tint && styles[option.tint],
          ]}
        >
          <Option option={option} />
          {option.removal && <IconButton icon="close" variant="plain" {...option.removal} />}
        </Row>
      ))}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { overflow: 'hidden' },
  singleRowPanel: { flexDirection: 'row' },
  row: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  topBorder: { borderTopWidth: 1, borderTopColor: colors.border },
  leftBorder: { borderLeftWidth: 1, borderLeftColor: colors.border },
  rewardTint: { backgroundColor: colors.rewardTint },
  accentTint: { backgroundColor: colors.accentTint },
}));
