import { FlashList } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useBottomClearance } from '@/components/navigation/useBottomClearance';
import { Column, spacing, useTheme } from '@/design-system';
import { type QueryResult, useQueryContent } from '@/hooks/useQueryContent';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { PanelSegment } from './Panel';
import { OfflineNotice, QueryFallback } from './QueryView';

/**
 * Options of a `...Pages` hook or its `refetch`, for a list that is about to be shown from its top.
 * Without them, every page in the cache is requested again, one after another.
 */
export const RESTART_FROM_FIRST_PAGE = { refetchCachedPages: false };

type ListData<Item> = { items: Item[] } | { pages: { items: Item[] }[] };

export interface ListQuery<Item> extends QueryResult<ListData<Item>> {
  refetch: (options?: typeof RESTART_FROM_FIRST_PAGE) => PromiseLike<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

export function getListItems<Item>(data: ListData<Item> | undefined): Item[] {
  if (!data) return [];
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

interface QueryListProps<Item> {
  /** A query that returns `{ items }`, or a generated `...Pages` query. */
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  /** `rows` joins the items into one panel. `cards` spaces them apart. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  /** A `MessageView`. */
  empty: ReactElement;
  skeleton?: ReactNode;
}

/** A virtualized list with paging, pull to refresh and every state. Its `Screen` has `isScrollable={false}`. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  layout = 'rows',
  header,
  empty,
  skeleton,
}: QueryListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { data, offlineSinceMs } = useQueryContent(query);
  const items = useMemo(() => getListItems(data), [data]);
  const refreshControl = useRefreshControl(() => query.refetch(RESTART_FROM_FIRST_PAGE));
  const bottomClearance = useBottomClearance();
  const isOffline = data !== undefined && offlineSinceMs !== undefined;

  // A hidden list can have no height, and then reaches its end after every page.
  function loadNextPage(): void {
    if (navigation.isFocused() && query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const content = renderItem(item, index, items);
    if (layout === 'cards') return <View style={{ paddingBottom: spacing.lg }}>{content}</View>;
    return (
      <PanelSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {content}
      </PanelSegment>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomClearance + spacing.xxl,
      }}
      ListHeaderComponent={
        header || isOffline ? (
          <Column gap="lg" style={{ paddingBottom: spacing.lg }}>
            <OfflineNotice query={query} />
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label="Loading more"
            color={colors.accent}
            style={{ padding: spacing.lg }}
          />
        ) : null
      }
    />
  );
}
