import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Ignores a failure: a phone can be without a vibrator, and the action itself has succeeded. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(() => undefined);
}
