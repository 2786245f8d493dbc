import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fractions of the window's height. */
const HEIGHT_RATIOS = { photos: 0.28, categoryCover: 0.22 };

/** Includes the status bar, which the gallery draws under. */
export function useGalleryHeight(content: keyof typeof HEIGHT_RATIOS): number {
  const { top } = useSafeAreaInsets();
  return Math.round(top + useWindowDimensions().height * HEIGHT_RATIOS[content]);
}
