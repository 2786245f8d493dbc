import { useState } from 'react';

interface PagedQuery {
  data?: { pages: { items: unknown[] }[] };
  error?: unknown;
  isFetching: boolean;
}

interface PreviousRows<Query> {
  listQuery: Query;
  /** The list's `key`: new results start at the top, in cells whose tree order is the reading order. */
  listKey: string | undefined;
}

/** Keeps the previous rows of `query` in place of a skeleton while those for new arguments load. */
export function usePreviousRows<Query extends PagedQuery>(
  query: Query,
  searchText: string | undefined,
): PreviousRows<Query> {
  const keepsPreviousRows =
    query.isFetching && !query.error && Boolean(query.data?.pages[0]?.items.length);
  const [displayedSearchText, setDisplayedSearchText] = useState(searchText);
  if (!keepsPreviousRows && displayedSearchText !== searchText) setDisplayedSearchText(searchText);

  return {
    listQuery: keepsPreviousRows ? { ...query, currentData: query.data } : query,
    listKey: displayedSearchText,
  };
}
