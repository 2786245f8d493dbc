import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, createStyles, spacing } from '@/design-system';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useBottomClearance, useIsInTabs } from './useBottomClearance';

interface ScreenProps extends TitleBarProps {
  /** Fixed below the title: a search field, segments or filters. */
  toolbar?: ReactNode;
  /** Replaces the title bar. It scrolls with the content and draws under the status bar. */
  hero?: ReactNode;
  /** False when the child draws its own bar under the status bar. */
  hasTitleBar?: boolean;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Sets the footer apart as a bar, for one that summarizes a selection or sits under a list. */
  isFooterBar?: boolean;
  /** False when the child scrolls itself, as `QueryList` does. The child then sets its own gutter. */
  isScrollable?: boolean;
  onRefresh?: () => PromiseLike<unknown>;
  children: ReactNode;
}

/** The scaffold of every screen: safe areas, title bar, gutter, scrolling, keyboard and footer. */
export function Screen({
  toolbar,
  hero,
  hasTitleBar = !hero,
  footer,
  isFooterBar,
  isScrollable = true,
  onRefresh,
  children,
  ...titleBarProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useIsInTabs();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {hasTitleBar && (
        <Column gap="md" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <TitleBar leadingButton={isInTabs ? 'none' : 'back'} {...titleBarProps} />
          {toolbar}
        </Column>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.grow,
            { paddingBottom: footer ? spacing.lg : bottomClearance + spacing.xxl },
          ]}
        >
          {hero}
          <Column gap="lg" paddingX="gutter" style={styles.grow}>
            {children}
          </Column>
        </KeyboardAwareScrollView>
      ) : (
        <Column flex={1}>{children}</Column>
      )}
      {footer && (
        <KeyboardStickyView enabled={!isInTabs} offset={{ opened: bottomClearance }}>
          <Column
            gap="sm"
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - bottomClearance)
            }
            style={[
              styles.footer,
              isFooterBar && styles.footerBar,
              { paddingBottom: bottomClearance + spacing.md },
            ]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  grow: { flexGrow: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
