import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { BusinessFacts } from '@/components/businesses/BusinessFacts';
import { RatingLabel } from '@/components/businesses/RatingLabel';
import { CardProgress } from '@/components/loyalty/CardProgress';
import { Button } from '@/components/shared/Button';
import { Column, Row, Text, Touchable } from '@/design-system';

export const BusinessOverview = memo(function BusinessOverview({
  business,
}: {
  business: BusinessDetail;
}): ReactElement {
  const { id, name, card, canReview, ownReview } = business;
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Row gap="md">
          <Column flex={1} gap="xs">
            <BusinessFacts business={business} />
            <RatingLabel rating={business} />
          </Column>
          {canReview && (
            <Button
              label={ownReview ? 'Edit review' : 'Review'}
              variant="tinted"
              isCompact
              onPress={() => router.push(`/businesses/${id}/review`)}
            />
          )}
        </Row>
      </Column>
      {card ? (
        <Touchable
          role="button"
          accessibilityHint="Opens your card"
          onPress={() => router.push(`/cards/${id}`)}
        >
          <CardProgress card={card} />
        </Touchable>
      ) : (
        <CardProgress card={null} />
      )}
    </>
  );
});
