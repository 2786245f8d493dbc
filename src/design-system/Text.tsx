import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from './themes';
import { type TextVariant, typography } from './tokens';
import { useTheme } from './useTheme';

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** Body text scales to 200%. Headings are already large, so they scale less, as the system's do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.1,
  display: 1.4,
  title: 1.5,
  heading: 1.7,
};

/** For text in a header or footer that does not scroll, where height is taken from the content. */
export const MAX_PINNED_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** For money and times, so that digits line up and do not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isTabular && TABULAR_FIGURES,
        style,
      ]}
      {...props}
    />
  );
}
