import { memo, type ReactElement, useState } from 'react';
import { useListBusinessesPagesInfiniteQuery } from '@/api/generated';
import { RESTART_FROM_FIRST_PAGE } from '@/components/shared/QueryList';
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
      searchText: filters.searchText || undefined,
    },
    RESTART_FROM_FIRST_PAGE,
  );
  // While the results of a new search text or location load, the previous rows replace the skeleton.
  const keepsPreviousRows = query.isFetching && !query.error && query.data?.pages[0]?.items.length;
  const [displayedSearchText, setDisplayedSearchText] = useState(filters.searchText);
  if (!keepsPreviousRows && displayedSearchText !== filters.searchText)
    setDisplayedSearchText(filters.searchText);

  return (
    <BusinessList
      // New results start at the top, in unrecycled cells whose tree order is the reading order.
      key={displayedSearchText}
      query={keepsPreviousRows ? { ...query, currentData: query.data } : query}
      header={banner}
      empty={<NoResultsView {...filters} />}
    />
  );
});
