import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True from the text size at which two texts no longer fit side by side, so rows stack or wrap. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
