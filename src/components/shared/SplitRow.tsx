import type { ReactElement, ReactNode } from 'react';
import { Column, Row, type Spacing, useHasLargeText } from '@/design-system';

interface SplitRowProps {
  leading: ReactNode;
  trailing?: ReactNode;
  /** The width of `leading` divided by the width of `trailing`. */
  widthRatio: number;
  gap?: Spacing;
}

/** Two parts side by side, or one above the other with large text. */
export function SplitRow({
  leading,
  trailing,
  widthRatio,
  gap = 'md',
}: SplitRowProps): ReactElement {
  if (useHasLargeText()) {
    return (
      <Column gap={gap}>
        <Column>{leading}</Column>
        {trailing ? <Column>{trailing}</Column> : null}
      </Column>
    );
  }
  return (
    <Row gap={gap}>
      <Column flex={widthRatio}>{leading}</Column>
      {trailing ? <Column flex={1}>{trailing}</Column> : null}
    </Row>
  );
}
