import type { ReactElement, ReactNode } from 'react';
import { type QueryResult, useQueryContent } from '@/hooks/useQueryContent';
import { formatAge } from '@/utils/dates';
import { ErrorView } from './MessageView';
import { Notice } from './Notice';
import { ListSkeleton, SkeletonGroup } from './Skeleton';

/** Marks cached data as offline, with its age. Renders nothing while the data is current. */
export function OfflineNotice({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { data, offlineSinceMs } = useQueryContent(query);
  if (data === undefined || offlineSinceMs === undefined) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={`You're offline · updated ${formatAge(offlineSinceMs)}`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  /** Shapes like the content's. Defaults to list rows. */
  skeleton?: ReactNode;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactElement {
  if (query.error && !query.isFetching)
    return <ErrorView error={query.error} onRetry={() => void query.refetch()} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error, offline and loaded states. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  const { data } = useQueryContent(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <OfflineNotice query={query} />
      {children(data)}
    </>
  );
}
