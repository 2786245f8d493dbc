import type { ReactElement } from 'react';
import { PanelList } from '@/components/shared/Panel';
import { Skeleton } from '@/components/shared/Skeleton';
import { Column, Row, sizes } from '@/design-system';
import { WEEKDAYS } from './weeklyHours';

/** The shape of a `HoursEditor`. */
export function HoursSkeleton(): ReactElement {
  return (
    <PanelList>
      {WEEKDAYS.map(({ weekday }) => (
        <Column key={weekday} gap="md" padding="lg">
          <Skeleton height={14} width="40%" />
          <Row justify="space-between">
            <Skeleton height={sizes.touchTarget} width="47%" rounding="sm" />
            <Skeleton height={sizes.touchTarget} width="47%" rounding="sm" />
          </Row>
        </Column>
      ))}
    </PanelList>
  );
}
