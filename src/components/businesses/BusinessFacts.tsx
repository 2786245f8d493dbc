import type { ReactElement } from 'react';
import type { BusinessSummary } from '@/api/generated';
import { CATEGORY_STYLES, Row, spacing, Text } from '@/design-system';
import { joinDetails } from '@/utils/text';
import { describeDistance, describeOpenStatus } from './businessText';

/** "Barber · 0.2 mi" and "Open until 7 PM", which wraps as a unit. */
export function BusinessFacts({ business }: { business: BusinessSummary }): ReactElement {
  const { category, distanceMeters, openStatus } = business;
  return (
    <Row wrap style={{ columnGap: spacing.sm }}>
      <Text variant="label" color="textSecondary">
        {joinDetails(CATEGORY_STYLES[category].label, describeDistance(distanceMeters))}
      </Text>
      <Text variant="labelStrong" color={openStatus.isOpen ? 'success' : 'textSecondary'}>
        {describeOpenStatus(openStatus)}
      </Text>
    </Row>
  );
}
