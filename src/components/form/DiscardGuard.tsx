import { useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useBackInterception } from '@/components/navigation/useBackInterception';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep changes"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/**
 * Asks before Back, the hardware button or a swipe discards typed input. To go back after saving,
 * first render it with `hasUnsavedChanges` false, as `useGoBackWhen` does.
 */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  useBackInterception(hasUnsavedChanges, setBlockedAction);

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
