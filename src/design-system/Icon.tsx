import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import type { ColorName } from './themes';
import { useTheme } from './useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category's or person's colour, which has no name in the theme. */
  tintColor?: string;
}

/** Decorative: the surrounding control or text carries the meaning for screen readers. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
  tintColor,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
      aria-hidden
    />
  );
});
