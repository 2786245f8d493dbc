import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/design-system';
import { formatNumber } from '@/utils/numbers';
import { describeRating, type Rating } from './businessText';

/** "★ 4.9 (128)", or "New" for a business without reviews. */
export function RatingLabel({ rating }: { rating: Rating }): ReactElement {
  const hasReviews = rating.ratingCount > 0;
  return (
    <Row accessible role="img" aria-label={describeRating(rating)} gap="xs">
      <Icon name={hasReviews ? 'star' : 'star-outline'} size={16} color="star" />
      <Text variant="labelStrong">{hasReviews ? rating.ratingAvg.toFixed(1) : 'New'}</Text>
      {hasReviews && (
        <Text variant="label" color="textSecondary">
          ({formatNumber(rating.ratingCount)})
        </Text>
      )}
    </Row>
  );
}
