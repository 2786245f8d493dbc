import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Column, createStyles, radius, Row, spacing, Text } from '@/design-system';
import { IconButton } from './IconButton';
import { ToastOutlet } from './ToastHost';

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives a full-height sheet whose child, such as a `QueryList`, scrolls itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal per parent, so render a
 * sheet that opens over another one inside it.
 */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // A modal would otherwise cover the screen that a link or a notification opens.
  const isFocused = useIsFocused();
  const offset = useSharedValue(windowHeight);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  function slideOut(): void {
    'worklet';
    offset.set(
      withTiming(windowHeight, SLIDE, (isFinished) => isFinished && scheduleOnRN(onClose)),
    );
  }

  const swipeDown = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) slideOut();
      else offset.set(withTiming(0, SLIDE));
    });
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => slideOut()}
    >
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => slideOut()}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.md }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              !isScrollable && styles.fullHeight,
              { paddingBottom: insets.bottom },
              sheetStyle,
            ]}
          >
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row gap="md" style={styles.header}>
                  <Column flex={1}>
                    <Text role="heading" variant="title" numberOfLines={3}>
                      {title}
                    </Text>
                  </Column>
                  <IconButton
                    icon="close"
                    label="Close"
                    variant="plain"
                    color="textSecondary"
                    onPress={() => slideOut()}
                  />
                </Row>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <Column flex={1} gap="md">
                {children}
              </Column>
            )}
            {footer && (
              <Column gap="sm" paddingX="gutter" paddingY="md">
                {footer}
              </Column>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
