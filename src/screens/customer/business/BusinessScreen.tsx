import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { QueryFallback } from '@/components/shared/QueryView';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { useBusinessQuery } from '@/hooks/useBusinessQuery';
import { useQueryContent } from '@/hooks/useQueryContent';
import { BusinessPage } from './BusinessPage';

function BusinessSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={96} rounding="xl" />
      <Skeleton height={24} width="60%" />
      <Skeleton height={14} width="75%" />
      <Skeleton height={76} />
      <Skeleton height={44} rounding="md" />
      <ListSkeleton rowCount={4} />
    </>
  );
}

export function BusinessScreen(): ReactElement {
  const query = useBusinessQuery();
  const { data: business } = useQueryContent(query);

  if (business) return <BusinessPage business={business} query={query} />;
  return (
    <Screen>
      {hasErrorCode(query.error, 'not_found') ? (
        <MessageView
          icon="store-off-outline"
          tone="neutral"
          title="This business has left Tenora"
          message="Its page is no longer available."
          action={{ label: 'Discover businesses', onPress: () => router.dismissTo('/discover') }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<BusinessSkeleton />} />
      )}
    </Screen>
  );
}
