import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { type Spacing, spacing } from './tokens';

export interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  wrap?: boolean;
}

export function Column({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  flex,
  wrap,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    paddingHorizontal: paddingX && spacing[paddingX],
    paddingVertical: paddingY && spacing[paddingY],
    alignItems: align,
    justifyContent: justify,
    flex,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layoutStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
