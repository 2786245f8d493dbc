import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useListReviewsPagesInfiniteQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { QueryList } from '@/components/shared/QueryList';
import { useBusinessQuery } from '@/hooks/useBusinessQuery';
import { useQueryContent } from '@/hooks/useQueryContent';
import { NoReviewsView } from './NoReviewsView';
import { RatingSummary } from './RatingSummary';
import { ReviewItem } from './ReviewItem';
import { canOpenReviewForm, WriteReviewButton } from './WriteReviewButton';

export function ReviewsScreen(): ReactElement {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  const { data: business } = useQueryContent(useBusinessQuery());
  const reviewsQuery = useListReviewsPagesInfiniteQuery({ businessId });

  return (
    <Screen
      title="Reviews"
      subtitle={business?.name}
      isScrollable={false}
      isFooterBar
      footer={business && canOpenReviewForm(business) && <WriteReviewButton business={business} />}
    >
      <QueryList
        query={reviewsQuery}
        header={business && business.ratingCount > 0 && <RatingSummary business={business} />}
        getKey={(review) => review.id}
        renderItem={(review) => <ReviewItem review={review} />}
        empty={<NoReviewsView />}
      />
    </Screen>
  );
}
