import type { ReactElement } from 'react';
import { SlotGridSkeleton } from '@/components/calendar/SlotGrid';
import { Skeleton } from '@/components/shared/Skeleton';
import { Row } from '@/design-system';

export function SlotPickerSkeleton(): ReactElement {
  return (
    <>
      <Row gap="lg" paddingY="xs">
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={54} width={54} rounding="full" />
        ))}
      </Row>
      <Skeleton height={24} width={96} />
      <Skeleton height={60} rounding="md" />
      <SlotGridSkeleton />
    </>
  );
}
