import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { PERMISSIONS } from '../../src/access/permissions.js';
import {
  type BusinessFixture,
  createBusinessAndCustomer,
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import { createChargeFixture, payNewCharge } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, joinRoom, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();
const MADRID = { lat: 40.42, lng: -3.7 };

function updateBusiness(business: BusinessFixture, changes: object) {
  return business.owner.api.patch(`/businesses/${business.id}`, changes);
}

it('changes only the given fields', async () => {
  const business = await createBusinessFixture(server);

  await updateBusiness(business, { name: ' Southside  Barbers ' });

  expect((await business.owner.api.get(`/businesses/${business.id}/settings`)).body).toMatchObject({
    name: 'Southside Barbers',
    address: '12 Bedford Ave, Brooklyn',
    hours: business.hours,
  });
});

it('merges touching hours', async () => {
  const { body } = await updateBusiness(await createBusinessFixture(server), {
    hours: [
      { weekday: 1, open: '13:00', close: '18:00' },
      { weekday: 1, open: '09:00', close: '13:00' },
    ],
  });

  expect(body.hours).toEqual([{ weekday: 1, open: '09:00', close: '18:00' }]);
});

it.each([{}, { lat: 40 }, { name: ' ' }, { timeZone: 'Mars/Olympus' }])(
  'returns 400 for %o',
  async (changes) => {
    expect((await updateBusiness(await createBusinessFixture(server), changes)).status).toBe(400);
  },
);

it('returns 403 for a member who has every permission', async () => {
  const business = await createBusinessFixture(server);
  const member = await createMemberFixture(server, business, [...PERMISSIONS]);

  expect((await member.api.patch(`/businesses/${business.id}`, { name: 'Mine' })).status).toBe(403);
});

it('tells open agendas that the hours changed', async () => {
  const business = await createBusinessFixture(server);
  const socket = await connectSocket(server, business.owner.token);
  await joinRoom(socket, `business:${business.id}`);
  const event = waitForEvent(socket, 'schedule:changed');

  await updateBusiness(business, { hours: [] });

  expect(await event).toEqual({ businessId: business.id });
});

describe('time zone', () => {
  it.each([
    ['is derived when the pin moves', MADRID, 'Europe/Madrid'],
    [
      'is the given one when the pin moves',
      { ...MADRID, timeZone: 'Europe/Lisbon' },
      'Europe/Lisbon',
    ],
    ['is kept when the same pin is sent', { lat: 40.72, lng: -73.95 }, 'America/Chicago'],
  ])('%s', async (_description, changes, expectedTimeZone) => {
    const business = await createBusinessFixture(server, { timeZone: 'America/Chicago' });

    expect((await updateBusiness(business, changes)).body.timeZone).toBe(expectedTimeZone);
  });
});

describe('category', () => {
  it("can change after a contact's sale, which is not a visit", async () => {
    const business = await createBusinessFixture(server);
    await createChargeFixture(business, 500, {
      contactId: await createContactFixture(server, business),
    });

    expect((await updateBusiness(business, { category: 'spa' })).body).toMatchObject({
      category: 'spa',
      isCategoryLocked: false,
    });
  });

  it('is locked after the first visit, even one that did not count', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 200);

    expect(await updateBusiness(fixture.business, { category: 'spa' })).toMatchObject({
      status: 422,
      body: { code: 'category_locked' },
    });
  });

  it('is accepted unchanged while locked', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 500);

    const settings = await requireBody(updateBusiness(fixture.business, { category: 'barber' }));

    expect(settings.isCategoryLocked).toBe(true);
  });
});
