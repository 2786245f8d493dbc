import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { useBusinessQuery } from '@/hooks/useBusinessQuery';
import { useQueryContent } from '@/hooks/useQueryContent';
import { BusinessFallback } from './BusinessFallback';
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
      <BusinessFallback query={query} skeleton={<BusinessSkeleton />} />
    </Screen>
  );
}
