import type { ReactElement, ReactNode } from 'react';
import { Column, type LayoutProps, useHasLargeText } from '@/design-system';

interface SplitRowProps extends Pick<LayoutProps, 'gap' | 'align'> {
  leading: ReactNode;
  trailing?: ReactNode;
  /** The width of `leading` divided by the width of `trailing`. */
  widthRatio?: number;
}

/** Two parts side by side, or one above the other with large text. */
export function SplitRow({
  leading,
  trailing,
  widthRatio = 1,
  gap = 'md',
  align = 'center',
}: SplitRowProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <Column gap={gap} style={!isStacked && { flexDirection: 'row', alignItems: align }}>
      <Column style={!isStacked && { flex: widthRatio }}>{leading}</Column>
      {trailing ? <Column style={!isStacked && { flex: 1 }}>{trailing}</Column> : null}
    </Column>
  );
}
