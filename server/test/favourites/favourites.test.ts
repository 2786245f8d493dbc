import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { FavouritesService } from '../../src/favourites/favourites.service.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import {
  delistAllBusinesses,
  getBusinessDetail,
  listAllItems,
  markBusinessClosed,
} from '../support/discovery-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { payNewCharge } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createFavouriteFixture() {
  const fixture = await createBusinessAndCustomer(server);
  const url = `/favourites/${fixture.business.id}`;
  await requireBody(fixture.customer.api.put(url));
  return { ...fixture, url };
}

it('marks a favourite for the caller only', async () => {
  const { business, customer } = await createFavouriteFixture();

  expect(await getBusinessDetail(customer, business)).toMatchObject({ isFavourite: true });
  expect(await getBusinessDetail(business.owner, business)).toMatchObject({ isFavourite: false });
});

it('keeps one favourite when it is added twice', async () => {
  const { customer, url } = await createFavouriteFixture();

  await requireBody(customer.api.put(url));

  expect(await listAllItems(customer.api, '/favourites')).toHaveLength(1);
});

it('removes a favourite, also when the request is repeated', async () => {
  const { customer, url } = await createFavouriteFixture();

  await requireBody(customer.api.delete(url));
  await requireBody(customer.api.delete(url));

  expect(await listAllItems(customer.api, '/favourites')).toEqual([]);
});

it('lists the same item as Discover', async () => {
  await delistAllBusinesses(server);
  const fixture = await createFavouriteFixture();
  await payNewCharge(fixture, 500);
  const origin = { lat: '40.73', lng: '-73.95' };
  const [expectedItem] = await listAllItems(fixture.customer.api, '/businesses', origin);

  expect(await listAllItems(fixture.customer.api, '/favourites', origin)).toEqual([expectedItem]);
});

it('pages through favourites, last saved first', async () => {
  const customer = await createUserFixture(server);
  for (const name of ['First', 'Second', 'Third']) {
    await customer.api.put(`/favourites/${(await createBusinessFixture(server, { name })).id}`);
    server.clock.advanceBy(MINUTE_MS);
  }

  const items = await listAllItems(customer.api, '/favourites', { limit: '2' });

  expect(items.map((item) => item.name)).toEqual(['Third', 'Second', 'First']);
});

it('omits a closed business', async () => {
  const { business, customer } = await createFavouriteFixture();

  await markBusinessClosed(server, business);

  expect(await listAllItems(customer.api, '/favourites')).toEqual([]);
});

it('returns 404 when adding an unknown business', async () => {
  const customer = await createUserFixture(server);

  expect((await customer.api.put(`/favourites/${randomUUID()}`)).status).toBe(404);
});

it("erases all of a customer's favourites", async () => {
  const { customer } = await createFavouriteFixture();

  await server.app.get(FavouritesService).eraseCustomerFavourites(customer.id);

  expect(await listAllItems(customer.api, '/favourites')).toEqual([]);
});
