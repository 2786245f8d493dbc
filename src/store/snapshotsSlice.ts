import { createSlice, isFulfilled, original, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';
import { SNAPSHOT_ENDPOINTS } from './snapshotEndpoints';

const MAX_SNAPSHOT_COUNT = 80;
/** Android's storage cannot read a value over 2 MB, and a character takes up to 3 bytes. */
const MAX_TOTAL_LENGTH = 600_000;

/** The last successful response of a query. It is shown until, or instead of, a fresh one. */
export interface Snapshot {
  key: string;
  endpointName?: string;
  data: unknown;
  savedAtMs: number;
  jsonLength: number;
}

interface QueryMeta {
  arg: { endpointName?: string; originalArgs?: unknown };
  fulfilledTimeStamp: number;
}

/**
 * Returns undefined for a query that is not kept. The key omits coordinates, so that Discover
 * finds its last list after the phone has moved.
 */
export function getSnapshotKey(
  endpointName: string | undefined,
  args: unknown,
): string | undefined {
  const { lat: _lat, lng: _lng, searchText, ...keyArgs } = (args ?? {}) as Record<string, unknown>;
  if (!endpointName || !SNAPSHOT_ENDPOINTS.has(endpointName) || searchText) return undefined;
  return `${endpointName}${JSON.stringify(keyArgs, Object.keys(keyArgs).sort())}`;
}

function keepFirstPage(data: unknown): unknown {
  const { pages } = data as { pages?: unknown[] };
  return pages ? { pages: pages.slice(0, 1), pageParams: [null] } : data;
}

/**
 * Keeps the newest response of every endpoint before the second newest of any, so that browsing
 * many agenda days cannot evict the account or the client list.
 */
function evictSnapshots(snapshots: Snapshot[]): Snapshot[] {
  const getRank = (snapshot: Snapshot): number =>
    snapshots
      .filter(({ endpointName }) => endpointName === snapshot.endpointName)
      .indexOf(snapshot);
  let totalLength = 0;
  return snapshots
    .map((snapshot) => ({ snapshot, rank: getRank(snapshot) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ snapshot }) => snapshot)
    .slice(0, MAX_SNAPSHOT_COUNT)
    .filter(({ jsonLength }) => (totalLength += jsonLength) <= MAX_TOTAL_LENGTH);
}

/** The snapshots of one endpoint are ordered newest first. */
const initialState: Snapshot[] = [];

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(isFulfilled, (snapshots, action) => {
        const { payload, meta } = action as unknown as PayloadAction<unknown, string, QueryMeta>;
        const key = getSnapshotKey(meta.arg.endpointName, meta.arg.originalArgs);
        if (!key) return snapshots;

        const data = keepFirstPage(payload);
        const snapshot = {
          key,
          endpointName: meta.arg.endpointName,
          data,
          savedAtMs: meta.fulfilledTimeStamp,
          jsonLength: JSON.stringify(data).length,
        };
        if (snapshot.jsonLength > MAX_TOTAL_LENGTH / 2) return snapshots;
        return evictSnapshots([
          snapshot,
          ...(original(snapshots) ?? []).filter((other) => other.key !== key),
        ]);
      }),
});
