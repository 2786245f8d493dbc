import { type ReactElement, useEffect, useId } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, createStyles, Icon, radius, spacing, Text, Touchable } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { outletMounted, outletUnmounted, toastHidden } from '@/store/toastSlice';
import { playHaptic } from '@/utils/haptics';

/** Back and the title bar's actions stay within reach while a toast shows. */
const TITLE_BAR_CLEARANCE = 64;
const TOAST_STYLES = {
  success: { icon: 'check-circle', color: 'success', haptic: 'success', durationMs: 3000 },
  error: { icon: 'alert-circle', color: 'danger', haptic: 'error', durationMs: 5000 },
  info: { icon: 'bell', color: 'accent', haptic: 'impact', durationMs: 5000 },
} as const;

/** Announces and times the current toast. The root layout renders it once. */
export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);
  useAnnouncement(toast?.title ? `${toast.title}. ${toast.message}` : toast?.message);

  useEffect(() => {
    if (!toast) return;
    playHaptic(TOAST_STYLES[toast.kind].haptic);
    const timer = setTimeout(() => dispatch(toastHidden()), TOAST_STYLES[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return <ToastOutlet />;
}

/** A modal covers the root's outlet, so each one has its own. Only the topmost draws the toast. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const outletId = useId();
  const toast = useAppSelector(({ toast: { current, outletIds } }) =>
    outletIds.at(-1) === outletId ? current : null,
  );

  useEffect(() => {
    dispatch(outletMounted(outletId));
    return () => void dispatch(outletUnmounted(outletId));
  }, [dispatch, outletId]);

  if (!toast) return null;
  const { icon, color } = TOAST_STYLES[toast.kind];
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.container, { top: top + TITLE_BAR_CLEARANCE }]}
    >
      <Touchable role="alert" onPress={() => dispatch(toastHidden())} style={styles.toast}>
        <Icon name={icon} color={color} />
        <Column flex={1}>
          {toast.title ? <Text variant="bodyStrong">{toast.title}</Text> : null}
          <Text variant={toast.title ? 'label' : 'bodyStrong'}>{toast.message}</Text>
        </Column>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
}));
