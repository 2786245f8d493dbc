import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BusinessSummary } from '@/api/generated';
import { BusinessFacts } from '@/components/businesses/BusinessFacts';
import {
  describeDistance,
  describeOpenStatus,
  describeRating,
} from '@/components/businesses/businessText';
import { CategoryCover } from '@/components/businesses/CategoryCover';
import { FavouriteButton } from '@/components/businesses/FavouriteButton';
import { RatingLabel } from '@/components/businesses/RatingLabel';
import { CardCountPill } from '@/components/loyalty/CardProgress';
import { describeCardProgress } from '@/components/loyalty/cardText';
import { Panel } from '@/components/shared/Panel';
import { Photo } from '@/components/shared/Photo';
import { Skeleton } from '@/components/shared/Skeleton';
import {
  CATEGORY_STYLES,
  Column,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
} from '@/design-system';
import { joinDetails } from '@/utils/text';

const COVER_HEIGHT = 124;

function describeBusiness(business: BusinessSummary): string {
  return joinDetails(
    business.name,
    CATEGORY_STYLES[business.category].label,
    describeRating(business),
    describeDistance(business.distanceMeters),
    describeOpenStatus(business.openStatus),
    business.card && describeCardProgress(business.card),
  );
}

export const BusinessCard = memo(function BusinessCard({
  business,
}: {
  business: BusinessSummary;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Panel>
      <Touchable
        role="button"
        aria-label={describeBusiness(business)}
        onPress={() => router.push(`/businesses/${business.id}`)}
      >
        <Column style={styles.cover}>
          <CategoryCover category={business.category} iconSize={52} />
          {business.coverUrl && <Photo url={business.coverUrl} style={StyleSheet.absoluteFill} />}
        </Column>
        <Column gap="xxs" paddingX="lg" paddingY="md">
          <Row gap="md" justify="space-between" wrap={hasLargeText}>
            <Text variant="button" numberOfLines={2}>
              {business.name}
            </Text>
            <RatingLabel rating={business} />
          </Row>
          <Row gap="sm" style={styles.facts}>
            <Column flex={1}>
              <BusinessFacts business={business} />
            </Column>
            {business.card && (
              <Column>
                <CardCountPill card={business.card} />
              </Column>
            )}
          </Row>
        </Column>
      </Touchable>
      <Column style={styles.favourite}>
        <FavouriteButton business={business} />
      </Column>
    </Panel>
  );
});

export function BusinessCardSkeleton(): ReactElement {
  return (
    <Panel>
      <Column style={styles.cover}>
        <Skeleton height={COVER_HEIGHT + radius.lg} />
      </Column>
      <Column gap="md" padding="lg">
        <Skeleton height={16} width="55%" />
        <Skeleton height={12} width="75%" />
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: COVER_HEIGHT,
    borderTopLeftRadius: radius.lg - 1,
    borderTopRightRadius: radius.lg - 1,
    overflow: 'hidden',
  },
  facts: { minHeight: spacing.xxl },
  favourite: { position: 'absolute', top: spacing.md, right: spacing.md },
});
