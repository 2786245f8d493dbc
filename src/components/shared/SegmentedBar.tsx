import type { ReactElement } from 'react';
import { Column, createStyles, radius, Row } from '@/design-system';

interface SegmentedBarProps {
  filledCount: number;
  segmentCount: number;
}

/** Decorative: text beside it gives the same progress to screen readers. */
export function SegmentedBar({ filledCount, segmentCount }: SegmentedBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {Array.from({ length: segmentCount }, (_, index) => (
        <Column
          key={index}
          flex={1}
          style={[styles.segment, index < filledCount && styles.filledSegment]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
}));
