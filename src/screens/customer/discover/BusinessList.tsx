import type { ReactElement, ReactNode } from 'react';
import type { BusinessSummary } from '@/api/generated';
import { type ListQuery, QueryList } from '@/components/shared/QueryList';
import { BusinessCard, BusinessCardSkeleton } from './BusinessCard';

interface BusinessListProps {
  query: ListQuery<BusinessSummary>;
  header?: ReactNode;
  empty: ReactElement;
}

export function BusinessListSkeleton(): ReactElement[] {
  return [0, 1, 2].map((index) => <BusinessCardSkeleton key={index} />);
}

export function BusinessList(props: BusinessListProps): ReactElement {
  return (
    <QueryList
      {...props}
      layout="cards"
      getKey={(business) => business.id}
      renderItem={(business) => <BusinessCard business={business} />}
      skeleton={<BusinessListSkeleton />}
    />
  );
}
