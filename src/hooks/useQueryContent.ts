import { hasErrorCode } from '@/api/apiError';
import { useAppSelector } from '@/store/hooks';
import { getSnapshotKey } from '@/store/snapshotsSlice';

/** The part of a generated query hook's result that the shared state components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  endpointName?: string;
  originalArgs?: unknown;
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

interface QueryContent<Data> {
  /** Fresh data or, until that arrives, the snapshot on the phone. Undefined after a refusal. */
  data?: Data;
  /** When `data` was fetched, if it cannot be refreshed for lack of a connection. */
  offlineSinceMs?: number;
}

export function useQueryContent<Data>(query: QueryResult<Data>): QueryContent<Data> {
  const snapshotKey =
    query.currentData === undefined
      ? getSnapshotKey(query.endpointName, query.originalArgs)
      : undefined;
  const snapshot = useAppSelector((state) =>
    state.snapshots.find(({ key }) => key === snapshotKey),
  );
  const isOnline = useAppSelector((state) => state.api.config.online);

  if (hasErrorCode(query.error, 'not_found', 'permission_denied')) return {};
  const isOffline = !isOnline || hasErrorCode(query.error, 'no_connection');
  return {
    data: query.currentData ?? (snapshot?.data as Data | undefined),
    offlineSinceMs: isOffline ? (snapshot?.savedAtMs ?? query.fulfilledTimeStamp) : undefined,
  };
}
