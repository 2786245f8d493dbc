import type { ReactElement } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { Skeleton } from '@/components/shared/Skeleton';
import { useBusinessQuery } from '@/hooks/useBusinessQuery';
import { useQueryContent } from '@/hooks/useQueryContent';
import { BusinessFallback } from '../business/BusinessFallback';
import { ReviewForm } from './ReviewForm';
import { canOpenReviewForm } from './WriteReviewButton';

export function ReviewFormScreen(): ReactElement {
  const query = useBusinessQuery();
  const { data: business } = useQueryContent(query);

  if (business && canOpenReviewForm(business)) return <ReviewForm business={business} />;
  return (
    <Screen title="Your review" subtitle={business?.name}>
      {business ? (
        <MessageView
          icon="star-outline"
          title="Reviews come after a visit"
          message="Scan the code at the counter when you pay, then tell others how it went."
          action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
        />
      ) : (
        <BusinessFallback
          query={query}
          skeleton={[0, 1].map((index) => (
            <Skeleton key={index} height={160} />
          ))}
        />
      )}
    </Screen>
  );
}
