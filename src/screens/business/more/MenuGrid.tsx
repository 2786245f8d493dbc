import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Panel } from '@/components/shared/Panel';
import {
  Column,
  createStyles,
  getPersonColors,
  Icon,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { listMenuEntries, type MenuEntry } from './menu';

/** The largest scale at which "Notifications" fits a third of the narrowest screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.1;
const MAX_BADGE_COUNT = 99;

function MenuTile({ entry, badgeCount }: { entry: MenuEntry; badgeCount: number }): ReactElement {
  const styles = useStyles();
  const { foreground, background } = getPersonColors(useTheme(), entry.colorIndex);
  return (
    <Touchable
      role="button"
      aria-label={badgeCount > 0 ? `${entry.label}, ${badgeCount} unread` : entry.label}
      onPress={() => router.push(entry.href)}
    >
      <Panel align="center" gap="sm" paddingX="xxs" paddingY="lg">
        <Column
          align="center"
          justify="center"
          style={[styles.icon, { backgroundColor: background }]}
        >
          <Icon name={entry.icon} tintColor={foreground} />
        </Column>
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.7}>
          {entry.label}
        </Text>
        {badgeCount > 0 && (
          <Column style={styles.badge}>
            <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </Column>
        )}
      </Panel>
    </Touchable>
  );
}

export function MenuGrid(): ReactElement {
  const styles = useStyles();
  const membership = useMembership();
  const unreadCount = useUnreadCount(membership.businessId);
  const { fontScale } = useWindowDimensions();
  const entries = listMenuEntries(membership);
  const hasThreeColumns = entries.length % 3 === 0 && fontScale <= MAX_THREE_COLUMN_FONT_SCALE;

  return (
    <Row wrap style={styles.grid}>
      {entries.map((entry) => (
        <Column
          key={entry.label}
          padding="xs"
          style={{ width: hasThreeColumns ? '33.33%' : '50%' }}
        >
          <MenuTile entry={entry} badgeCount={entry.hasUnreadBadge ? unreadCount : 0} />
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { margin: -spacing.xs },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.full },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
