import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  Column,
  createStyles,
  Icon,
  type IconName,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { TAB_BUTTON_OVERHANG } from './useBottomClearance';

const ICON_HEIGHT = 26;
const PRIMARY_BUTTON_SIZE = 50;
/** The home indicator leaves the top of its inset free. Android's three-button bar fills all of it. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  /** Drawn as the raised button. */
  isPrimary?: boolean;
  isAllowed?: boolean;
  hasBadge?: boolean;
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="tablist"
      align="flex-end"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const tab = tabs.find(({ routeName }) => routeName === route.name);
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tab.label}
            accessibilityHint={tab.hasBadge ? 'Has unread notifications' : undefined}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Column
              align="center"
              justify="center"
              style={tab.isPrimary ? styles.primaryButton : styles.icon}
            >
              <Icon
                name={isSelected ? tab.selectedIcon : tab.icon}
                size={24}
                color={tab.isPrimary ? 'onAccent' : color}
              />
              {tab.hasBadge && <Column style={styles.badge} />}
            </Column>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The tab navigator of either side. Its routes are files beside the layout that renders it. */
export function AppTabs({ tabs }: { tabs: TabDefinition[] }): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName, isAllowed = true }) => (
        <Tabs.Protected key={routeName} guard={isAllowed}>
          <Tabs.Screen name={routeName} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  icon: { height: ICON_HEIGHT },
  primaryButton: {
    width: PRIMARY_BUTTON_SIZE,
    height: PRIMARY_BUTTON_SIZE,
    marginTop: -spacing.md - TAB_BUTTON_OVERHANG,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -5,
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.highlight,
  },
}));
