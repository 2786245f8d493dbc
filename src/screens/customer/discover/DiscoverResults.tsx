import { memo, type ReactElement } from 'react';
import { useListBusinessesPagesInfiniteQuery } from '@/api/generated';
import { RESTART_FROM_FIRST_PAGE } from '@/components/shared/QueryList';
import { usePreviousRows } from '@/hooks/usePreviousRows';
import { useAppSelector } from '@/store/hooks';
import { selectCoordinates } from '@/store/locationSlice';
import { BusinessList } from './BusinessList';
import { type DiscoverFilters, NoResultsView } from './NoResultsView';

interface DiscoverResultsProps extends DiscoverFilters {
  banner?: ReactElement;
}

export const DiscoverResults = memo(function DiscoverResults({
  banner,
  ...filters
}: DiscoverResultsProps): ReactElement {
  const coordinates = useAppSelector(selectCoordinates);
  const query = useListBusinessesPagesInfiniteQuery(
    {
      ...coordinates,
      category: filters.category,
      searchText: filters.searchText,
    },
    RESTART_FROM_FIRST_PAGE,
  );
  const { listQuery, listKey } = usePreviousRows(query, filters.searchText);

  return (
    <BusinessList
      key={listKey}
      query={listQuery}
      header={banner}
      empty={<NoResultsView {...filters} />}
    />
  );
});
