import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { businesses } from '../../src/database/tables/businesses.js';
import { delistAllBusinesses, listAllItems } from '../support/discovery-fixtures.js';
import { createUserFixture } from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const ORIGIN = { lat: '-16.8', lng: '179.99' };

beforeEach(() => delistAllBusinesses(server));

/**
 * Inserts businesses ever farther from `ORIGIN`, alternately west and east of the antimeridian,
 * and returns their ids in the expected order. Those of one rank share a pin and a name: the first
 * 150, which is more than a page, and then each 5.
 */
async function insertRankedBusinesses(ownerId: string, businessCount: number) {
  const rows = Array.from({ length: businessCount }, (_, index) => {
    const rank = index < 150 ? 1 : Math.floor(index / 5);
    return {
      rank,
      id: randomUUID(),
      ownerId,
      name: `Shop ${String(rank).padStart(3, '0')}`,
      category: 'barber' as const,
      address: 'Taveuni',
      lat: -16.8,
      lng: rank % 2 === 0 ? 179.99 - rank * 0.02 : 179.99 + rank * 0.02 - 360,
      timeZone: 'Pacific/Fiji',
      hours: [],
      requestHash: '',
      createdAt: server.clock.getNow(),
    };
  });
  await server.database.insert(businesses).values(rows);
  return rows
    .toSorted((first, second) => first.rank - second.rank || (first.id < second.id ? -1 : 1))
    .map((row) => row.id);
}

it.each([
  ['by distance', ORIGIN],
  ['by distance in a category', { ...ORIGIN, category: 'barber', limit: '100' }],
  ['by distance with a search', { ...ORIGIN, searchText: 'shop', limit: '100' }],
  ['by name', {}],
])('returns each of 1,000 businesses once and in order %s', async (_description, query) => {
  const user = await createUserFixture(server);
  const expectedIds = await insertRankedBusinesses(user.id, 1000);

  const items = await listAllItems(user.api, '/businesses', query);

  expect(items.map((item) => item.id)).toEqual(expectedIds);
});

it.each(['70', '100'])('stops after 1,000 results with pages of %s', async (limit) => {
  const user = await createUserFixture(server);
  await insertRankedBusinesses(user.id, 1100);

  expect(await listAllItems(user.api, '/businesses', { ...ORIGIN, limit })).toHaveLength(1000);
});

it('returns 400 for a cursor of the other sort order', async () => {
  const user = await createUserFixture(server);
  await insertRankedBusinesses(user.id, 2);
  const { body } = await user.api.get('/businesses', { limit: '1' });

  const response = await user.api.get('/businesses', { ...ORIGIN, cursor: body.nextCursor });

  expect(response).toMatchObject({ status: 400, body: { errors: [{ path: 'cursor' }] } });
});
