import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';
import { useBusinessQuery } from '@/hooks/useBusinessQuery';
import { useQueryContent } from '@/hooks/useQueryContent';
import { BusinessFallback } from './BusinessFallback';
import { BusinessPage } from './BusinessPage';
import { BusinessSkeleton, GallerySkeleton } from './BusinessSkeleton';

export function BusinessScreen(): ReactElement {
  const query = useBusinessQuery();
  const { data: business } = useQueryContent(query);

  if (business) return <BusinessPage business={business} query={query} />;
  return (
    <Screen hero={query.error ? undefined : <GallerySkeleton />}>
      <BusinessFallback query={query} skeleton={<BusinessSkeleton />} />
    </Screen>
  );
}
