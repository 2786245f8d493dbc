import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';

const BACK_ACTION_TYPES = new Set(['GO_BACK', 'POP']);

/** While `isEnabled`, Back and a swipe call `onBack` and leave the screen open. Other navigation proceeds. */
export function useBackInterception(
  isEnabled: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.has(action.type)) onBack(action);
    else navigation.dispatch(action);
  });
}
