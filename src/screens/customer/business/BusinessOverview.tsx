import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { BusinessFacts } from '@/components/businesses/BusinessFacts';
import { RatingLabel } from '@/components/businesses/RatingLabel';
import { CardProgress } from '@/components/loyalty/CardProgress';
import { Column, Row, spacing, Text, Touchable } from '@/design-system';

export function BusinessOverview({ business }: { business: BusinessDetail }): ReactElement {
  const { id, name, card, canReview, ownReview } = business;
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {name}
        </Text>
        <BusinessFacts business={business} />
        <Row gap="md" wrap>
          <RatingLabel rating={business} />
          {canReview && (
            <Touchable
              role="button"
              hitSlop={spacing.lg}
              onPress={() => router.push(`/businesses/${id}/review`)}
            >
              <Text variant="labelStrong" color="accent">
                {ownReview ? 'Edit review' : 'Review'}
              </Text>
            </Touchable>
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
}
