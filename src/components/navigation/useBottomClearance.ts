import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How far the tab bar's centre button rises into the screen above it. */
export const TAB_BUTTON_OVERHANG = 14;

export function useIsInTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The space that content leaves at the bottom, for the home indicator or the tab bar's button. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTabs() ? TAB_BUTTON_OVERHANG : bottom;
}
