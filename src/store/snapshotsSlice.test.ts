import { type Snapshot, snapshotsSlice } from './snapshotsSlice';

function receiveResponses(
  responses: [endpointName: string, originalArgs: object | undefined, payload: object][],
) {
  let snapshots: Snapshot[] = [];
  for (const [endpointName, originalArgs, payload] of responses) {
    const meta = {
      requestId: 'request',
      requestStatus: 'fulfilled',
      arg: { endpointName, originalArgs },
      fulfilledTimeStamp: 0,
    };
    snapshots = snapshotsSlice.reducer(snapshots, {
      type: 'api/executeQuery/fulfilled',
      payload,
      meta,
    });
  }
  return snapshots;
}

function createBookingResponses(count: number, payload: object) {
  return Array.from({ length: count }, (_, index): [string, object, object] => [
    'getBooking',
    { bookingId: index },
    payload,
  ]);
}

it('keeps at most 80 responses', () => {
  expect(receiveResponses(createBookingResponses(100, {}))).toHaveLength(80);
});

it('keeps at most 600,000 characters', () => {
  expect(receiveResponses(createBookingResponses(10, { text: 'x'.repeat(99_000) }))).toHaveLength(
    6,
  );
});

it('keeps the account while another query fills the cache', () => {
  const snapshots = receiveResponses([
    ['getAccount', undefined, {}],
    ...createBookingResponses(100, {}),
  ]);

  expect(snapshots.map(({ key }) => key)).toContain('getAccount{}');
});

it('keeps only the first page of a list', () => {
  const [snapshot] = receiveResponses([
    ['listClientsPages', {}, { pages: ['first', 'second'], pageParams: [null, 'cursor'] }],
  ]);

  expect(snapshot.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('keeps no search result', () => {
  expect(receiveResponses([['listClientsPages', { searchText: 'sam' }, {}]])).toEqual([]);
});
