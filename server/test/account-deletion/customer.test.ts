import { randomInt, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { HOUR_MS } from '../../src/time/durations.js';
import { createBookingFixture, requestBooking, toInstant } from '../support/booking-fixtures.js';
import { getBusinessDetail } from '../support/discovery-fixtures.js';
import {
  type BusinessAndCustomer,
  createBusinessAndCustomer,
  createBusinessFixture,
  createUniqueEmail,
  createUserFixture,
} from '../support/fixtures.js';
import { createChargeFixture, earnReward, payNewCharge } from '../support/loyalty-fixtures.js';
import { listNotifications } from '../support/notification-fixtures.js';
import { PHOTO } from '../support/photo-fixtures.js';
import { listTablesContaining } from '../support/table-search.js';
import { createAnonymousClient, runJob, useTestServer } from '../support/test-server.js';
import { connectSocket, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();

/** The tables whose rows keep a deleted customer's id, for sales and booking history. */
const HISTORY_TABLES = [
  'bookings',
  'business_customers',
  'charges',
  'invite_codes',
  'users',
  'visits',
];

async function createNamedFixture(target = createUniqueEmail()) {
  const name = `Quillon${randomInt(1e9)} Voss`;
  const customer = await createUserFixture(server, { name, target });
  return { business: await createBusinessFixture(server), customer, name };
}

/** Gives the customer a row in every feature, and returns the id of their photo. */
async function useEveryFeature(fixture: BusinessAndCustomer & { name: string }) {
  const { business, customer, name } = fixture;
  const businessPath = `/businesses/${business.id}`;
  await payNewCharge(fixture, 2500, { rewardId: await earnReward(server, fixture, 1000) });
  await createBookingFixture(fixture, { start: toInstant('10:00', '2027-02-12') });
  server.clock.advanceBy(2 * HOUR_MS);
  await runJob(server, 'send_reminders');
  await requireBody(customer.api.put(`${businessPath}/review`, { stars: 5, text: `From ${name}` }));
  await requireBody(customer.api.put(`/favourites/${business.id}`));
  await requireBody(customer.api.get('/me/invites'));
  await requireBody(
    business.owner.api.post(`${businessPath}/clients/${customer.id}/notes`, {
      id: randomUUID(),
      text: `${name} likes a fade`,
    }),
  );
  const { photoUrl } = await requireBody(customer.api.uploadFile('PUT', '/me/photo', PHOTO));
  return photoUrl.split('/')[2];
}

function deleteAccount({ customer }: BusinessAndCustomer) {
  return requireBody(customer.api.delete('/me'));
}

function getSales({ business }: BusinessAndCustomer, path = '') {
  return requireBody(
    business.owner.api.get(`/businesses/${business.id}/sales${path}`, { period: 'month' }),
  );
}

describe("deleting a customer's account", () => {
  it.each(['quillon@example.com', '+12125550177'])(
    'leaves their name, photo and %s in no table',
    async (target) => {
      const fixture = await createNamedFixture(target);
      const photoId = await useEveryFeature(fixture);
      await requireBody(
        createAnonymousClient(server).post(
          '/auth/request',
          target.includes('@') ? { email: target } : { phone: target },
        ),
      );
      expect(await listTablesContaining(server, fixture.name)).toEqual(
        expect.arrayContaining(['client_notes', 'notifications', 'reviews', 'users']),
      );

      await deleteAccount(fixture);

      expect(await listTablesContaining(server, fixture.name.split(' ')[0])).toEqual([]);
      expect(await listTablesContaining(server, target)).toEqual([]);
      expect(await listTablesContaining(server, photoId)).toEqual([]);
    },
  );

  it('keeps their id only in sales and booking history', async () => {
    const fixture = await createNamedFixture();
    await useEveryFeature(fixture);

    await deleteAccount(fixture);

    expect(await listTablesContaining(server, fixture.customer.id)).toEqual(HISTORY_TABLES);
  });

  it('keeps sales totals and redemptions, under "Deleted customer"', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 2500, { rewardId: await earnReward(server, fixture, 1000) });
    const salesBefore = await getSales(fixture);

    await deleteAccount(fixture);

    expect(await getSales(fixture)).toEqual(salesBefore);
    expect(salesBefore).toMatchObject({ totalCents: 11_500, redeemedRewardCount: 1 });
    expect((await getSales(fixture, '/charges')).items[0].client).toMatchObject({
      name: 'Deleted customer',
      photoUrl: null,
    });
  });

  it('cancels a future booking and tells the business', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { owner, id: businessId } = fixture.business;
    const booking = await createBookingFixture(fixture);

    await deleteAccount(fixture);

    expect(await requireBody(owner.api.get(`/bookings/${booking.id}`))).toMatchObject({
      status: 'cancelled',
    });
    expect(await listNotifications(owner, { businessId })).toMatchObject([
      { type: 'booking_cancelled', body: expect.stringContaining('Deleted customer') },
    ]);
  });

  it('cancels a pending charge for their reward', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const charge = await createChargeFixture(fixture.business, 2500, {
      rewardId: await earnReward(server, fixture, 1000),
    });

    await deleteAccount(fixture);

    expect(
      await requireBody(fixture.business.owner.api.get(`/charges/${charge.id}`)),
    ).toMatchObject({ status: 'cancelled' });
  });

  it('removes their review from the rating', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 2500);
    await requireBody(
      fixture.customer.api.put(`/businesses/${fixture.business.id}/review`, { stars: 1, text: '' }),
    );

    await deleteAccount(fixture);

    expect(await getBusinessDetail(fixture.business.owner, fixture.business)).toMatchObject({
      ratingCount: 0,
    });
  });

  it('ends their session and socket', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const disconnection = waitForEvent(
      await connectSocket(server, fixture.customer.token),
      'disconnect',
    );

    await deleteAccount(fixture);

    expect((await fixture.customer.api.get('/me')).status).toBe(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('lets the same address sign up as a new user', async () => {
    const email = createUniqueEmail();
    const fixture = await createNamedFixture(email);

    await deleteAccount(fixture);

    expect((await createUserFixture(server, { target: email })).id).not.toBe(fixture.customer.id);
  });

  it('leaves nothing behind and gives no 5xx when it races a payment, a booking and a favourite', async () => {
    for (let round = 0; round < 12; round++) {
      const fixture = await createNamedFixture();
      const { business, customer, name } = fixture;
      const charge = await createChargeFixture(business, 2500);
      const requests = [
        () => customer.api.delete('/me'),
        () => customer.api.post(`/charges/${charge.id}/pay`),
        () => requestBooking(fixture),
        () => customer.api.put(`/favourites/${business.id}`),
      ];

      // Each round starts a different request first.
      const responses = await Promise.all(
        requests.map((_, index) => requests[(index + round) % requests.length]()),
      );

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      expect(await listTablesContaining(server, name)).toEqual([]);
      expect(HISTORY_TABLES).toEqual(
        expect.arrayContaining(await listTablesContaining(server, customer.id)),
      );
    }
  });
});

describe('the deletion preview of a customer', () => {
  it('counts the bookings, visits and rewards that they would lose', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await earnReward(server, fixture, 1000);
    await payNewCharge(fixture, 2500);
    await createBookingFixture(fixture, { start: toInstant('10:00', '2027-02-12') });

    expect(await requireBody(fixture.customer.api.get('/me/deletion-preview'))).toEqual({
      closingBusinesses: [],
      leavingBusinesses: [],
      upcomingBookingCount: 1,
      visitCount: 1,
      rewardCount: 1,
    });
  });
});
