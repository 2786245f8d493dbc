import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { PanelList } from '@/components/shared/Panel';
import { formatNumber } from '@/utils/numbers';
import { NoReviewsView } from '../reviews/NoReviewsView';
import { RatingSummary } from '../reviews/RatingSummary';
import { ReviewItem } from '../reviews/ReviewItem';
import { WriteReviewButton } from '../reviews/WriteReviewButton';

export function ReviewsSection({ business }: { business: BusinessDetail }): ReactElement {
  const { ownReview, ratingCount } = business;
  const otherReviews = business.reviews.filter(({ isOwn }) => !isOwn);
  const reviews = ownReview ? [ownReview, ...otherReviews] : otherReviews;

  return (
    <>
      {ratingCount > 0 ? <RatingSummary business={business} /> : <NoReviewsView />}
      <WriteReviewButton business={business} variant="tinted" />
      {reviews.length > 0 && (
        <PanelList>
          {reviews.map((review) => (
            <ReviewItem key={review.id} review={review} />
          ))}
        </PanelList>
      )}
      {ratingCount > reviews.length && (
        <Button
          label={`See all ${formatNumber(ratingCount)} reviews`}
          variant="secondary"
          onPress={() => router.push(`/businesses/${business.id}/reviews`)}
        />
      )}
    </>
  );
}
