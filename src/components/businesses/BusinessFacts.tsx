import type { ReactElement } from 'react';
import type { BusinessSummary } from '@/api/generated';
import { CATEGORY_STYLES, Row, Text } from '@/design-system';
import { joinDetails } from '@/utils/text';
import { describeDistance, describeOpenStatus } from './businessText';

/** "Barber · 0.2 mi · Open until 7 PM". The status wraps as a unit. */
export function BusinessFacts({ business }: { business: BusinessSummary }): ReactElement {
  const { category, distanceMeters, openStatus } = business;
  const statusText = describeOpenStatus(openStatus);
  return (
    <Row wrap>
      <Text variant="label" color="textSecondary">
        {joinDetails(CATEGORY_STYLES[category].label, describeDistance(distanceMeters))}
        {statusText && ' · '}
      </Text>
      <Text variant="labelStrong" color={openStatus.isOpen ? 'success' : 'textSecondary'}>
        {statusText}
      </Text>
    </Row>
  );
}
