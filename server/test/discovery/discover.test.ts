import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createPhotoFixture,
  delistAllBusinesses,
  markBusinessClosed,
} from '../support/discovery-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { payNewCharge } from '../support/loyalty-fixtures.js';
import { setNowKeepingSessions, useTestServer } from '../support/test-server.js';

const server = useTestServer();
const ORIGIN = { lat: '40.72', lng: '-73.95' };

beforeEach(() => delistAllBusinesses(server));

async function listBusinesses(query = {}) {
  const customer = await createUserFixture(server);
  return (await requireBody(customer.api.get('/businesses', query))).items;
}

async function listNames(query = {}) {
  return (await listBusinesses(query)).map((business) => business.name);
}

describe('order and filters', () => {
  it('lists the nearest business first, with its distance', async () => {
    await createBusinessFixture(server, { name: 'Far', lat: 40.82 });
    await createBusinessFixture(server, { name: 'Near', lat: 40.73 });

    expect(await listBusinesses(ORIGIN)).toMatchObject([
      { name: 'Near', distanceMeters: 1112 },
      { name: 'Far', distanceMeters: 11120 },
    ]);
  });

  it('sorts by name without coordinates, ignoring case and accents', async () => {
    for (const name of ['Zen', 'Éclat', 'atelier']) await createBusinessFixture(server, { name });

    expect(await listBusinesses()).toMatchObject([
      { name: 'atelier', distanceMeters: null },
      { name: 'Éclat' },
      { name: 'Zen' },
    ]);
  });

  it.each([ORIGIN, {}])('filters by category from origin %o', async (origin) => {
    await createBusinessFixture(server);
    await createBusinessFixture(server, { name: 'Stillwater', category: 'spa' });

    expect(await listNames({ ...origin, category: 'spa' })).toEqual(['Stillwater']);
  });

  it('omits a closed business', async () => {
    await markBusinessClosed(server, await createBusinessFixture(server));

    expect(await listNames(ORIGIN)).toEqual([]);
  });

  it.each([
    { lat: '40' },
    { lat: '', lng: '' },
    { lat: '91', lng: '0' },
    { category: 'gym' },
    { cursor: 'x' },
  ])('returns 400 for %o', async (query) => {
    const customer = await createUserFixture(server);

    expect((await customer.api.get('/businesses', query)).status).toBe(400);
  });
});

describe('search', () => {
  it.each([
    ['PELUQUERIA', ['Peluquería Núñez']],
    ['  ría   núñ ', ['Peluquería Núñez']],
    ['creme', ['Peluquería Núñez']],
    ['joe’s', ["Joe's"]],
    ['fade', ["Joe's"]],
    ['%', []],
    ['_', []],
    [' ', ["Joe's", 'Peluquería Núñez']],
  ])('matches %j against business and service names', async (searchText, expectedNames) => {
    const services = [{ name: 'Crème treatment', priceCents: 900, minutes: 15 }];
    await createBusinessFixture(server, { name: 'Peluquería Núñez', services });
    await createBusinessFixture(server, { name: "Joe's" });

    expect(await listNames({ searchText })).toEqual(expectedNames);
  });

  it('combines with the category and the distance order', async () => {
    await createBusinessFixture(server, { name: 'Far', lat: 41 });
    await createBusinessFixture(server, { name: 'Near' });
    await createBusinessFixture(server, { name: 'Spa', category: 'spa' });
    await createBusinessFixture(server, { name: 'No menu', services: [] });

    expect(await listNames({ ...ORIGIN, category: 'barber', searchText: 'fade' })).toEqual([
      'Near',
      'Far',
    ]);
  });

  it.each([{ active: false }, { name: 'Taper' }])(
    'stops matching a service after the change %o',
    async (changes) => {
      const { id, owner, serviceIds } = await createBusinessFixture(server);

      await requireBody(owner.api.patch(`/businesses/${id}/services/${serviceIds.fade}`, changes));

      expect(await listNames({ searchText: 'fade' })).toEqual([]);
    },
  );
});

describe('an item', () => {
  it("has the open status in the business's time zone", async () => {
    await createBusinessFixture(server, { lat: 51.5, lng: -0.12 });

    const [{ openStatus }] = await listBusinesses();

    expect(openStatus).toEqual({
      isOpen: true,
      closesAt: '2027-02-01T18:00:00+00:00',
      opensAt: null,
    });
  });

  it('is closed until the first opening time after a closure', async () => {
    const { id, owner } = await createBusinessFixture(server);
    const closure = { id: randomUUID(), startDate: '2027-02-01', endDate: '2027-02-14' };
    await requireBody(owner.api.post(`/businesses/${id}/closures`, closure));
    server.clock.setNow('2027-02-01T12:00:00-05:00');

    const [{ openStatus }] = await listBusinesses();

    expect(openStatus).toMatchObject({ isOpen: false, opensAt: '2027-02-15T09:00:00-05:00' });
  });

  it("stays open during a member's time off", async () => {
    const { id, owner, ownerStaffId: staffId } = await createBusinessFixture(server);
    const timeOff = { id: randomUUID(), staffId, startDate: '2027-02-01', endDate: '2027-02-14' };
    await requireBody(owner.api.post(`/businesses/${id}/time-off`, timeOff));
    server.clock.setNow('2027-02-01T12:00:00-05:00');

    expect(await listBusinesses()).toMatchObject([{ openStatus: { isOpen: true } }]);
  });

  it("has the first photo's thumbnail as its cover", async () => {
    const business = await createBusinessFixture(server);
    const cover = await createPhotoFixture(business);
    await createPhotoFixture(business);

    expect(await listBusinesses()).toMatchObject([{ coverUrl: cover.thumbnailUrl }]);
  });

  it("has the caller's card", async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 500);

    const { body } = await fixture.customer.api.get('/businesses');

    expect(body.items).toMatchObject([{ card: { count: 1, status: 'active' } }]);
  });

  it("does not have another customer's card", async () => {
    await payNewCharge(await createBusinessAndCustomer(server), 500);

    expect(await listBusinesses()).toMatchObject([{ card: null }]);
  });

  it('shows an expired card at 0 before the daily job has run', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 500);
    await setNowKeepingSessions(server, '2027-08-02T08:00:00-04:00');

    const { body } = await fixture.customer.api.get('/businesses');

    expect(body.items).toMatchObject([{ card: { count: 0, status: 'expired' } }]);
  });
});
