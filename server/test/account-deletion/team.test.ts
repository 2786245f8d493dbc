import { randomInt, randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { bookings } from '../../src/database/tables/bookings.js';
import {
  createBookingFixture,
  requestBooking,
  requestStaffBooking,
  toInstant,
} from '../support/booking-fixtures.js';
import { requestContact } from '../support/client-fixtures.js';
import { createPhotoFixture } from '../support/discovery-fixtures.js';
import {
  buildBusinessRequest,
  type BusinessFixture,
  createBusinessAndCustomer,
  createBusinessFixture,
  createMemberFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { listNotifications } from '../support/notification-fixtures.js';
import { listTablesContaining } from '../support/table-search.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';

const server = useTestServer();

function createUniqueName() {
  return `Quillon${randomInt(1e9)}`;
}

/** Invites a user, under their own name, and books a customer with them. */
async function createBookedMember(business: BusinessFixture) {
  const name = createUniqueName();
  const user = await createUserFixture(server, { name });
  const member = await requireBody(
    business.owner.api.post(`/businesses/${business.id}/staff`, {
      displayName: name,
      withInvite: true,
    }),
  );
  await requireBody(user.api.post('/me/memberships', { code: member.pendingInvite.code }));
  await requireBody(
    business.owner.api.patch(`/businesses/${business.id}/staff/${member.id}`, {
      permissions: ['agenda'],
    }),
  );
  await createBookingFixture(
    { business, customer: await createUserFixture(server) },
    { staffId: member.id },
  );
  return { ...user, name };
}

describe("deleting a member's account", () => {
  it('leaves a member without the app or permissions, who keeps their bookings', async () => {
    const business = await createBusinessFixture(server);
    const member = await createBookedMember(business);

    await requireBody(member.api.delete('/me'));

    const { items } = await requireBody(business.owner.api.get(`/businesses/${business.id}/staff`));
    expect(items[1]).toMatchObject({
      displayName: 'Team member',
      hasApp: false,
      active: true,
      permissions: [],
      upcomingBookingCount: 1,
    });
  });

  it('leaves their name in no table', async () => {
    const member = await createBookedMember(await createBusinessFixture(server));

    await requireBody(member.api.delete('/me'));

    expect(await listTablesContaining(server, member.name)).toEqual([]);
  });

  it('erases their name at a team that they had left', async () => {
    const business = await createBusinessFixture(server);
    const member = await createBookedMember(business);
    await requireBody(member.api.delete(`/me/memberships/${business.id}`));

    await requireBody(member.api.delete('/me'));

    expect(await listTablesContaining(server, member.name)).toEqual([]);
  });

  it('names their business in the preview', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, []);

    expect(await requireBody(member.api.get('/me/deletion-preview'))).toMatchObject({
      closingBusinesses: [],
      leavingBusinesses: [{ id: business.id, name: 'Northside Barbers' }],
    });
  });
});

describe("deleting an owner's account", () => {
  it('names the closing business and its bookings in the preview', async () => {
    const scenario = await createBusinessAndCustomer(server);
    await createBookingFixture(scenario);

    expect(
      await requireBody(scenario.business.owner.api.get('/me/deletion-preview')),
    ).toMatchObject({
      closingBusinesses: [
        { id: scenario.business.id, name: 'Northside Barbers', upcomingBookingCount: 1 },
      ],
    });
  });

  it('delists the business', async () => {
    const { business, customer } = await createBusinessAndCustomer(server);

    await requireBody(business.owner.api.delete('/me'));

    expect((await customer.api.get(`/businesses/${business.id}`)).status).toBe(404);
  });

  it("ends the other members' access", async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['agenda']);

    await requireBody(business.owner.api.delete('/me'));

    expect((await requireBody(member.api.get('/me'))).memberships).toEqual([]);
  });

  it('cancels future bookings with a notice that opens the booking', async () => {
    const scenario = await createBusinessAndCustomer(server);
    await createBookingFixture(scenario);

    await requireBody(scenario.business.owner.api.delete('/me'));

    const [notice] = await listNotifications(scenario.customer);
    expect(notice.type).toBe('booking_cancelled');
    expect(
      await requireBody(scenario.customer.api.get(`/bookings/${notice.target.id}`)),
    ).toMatchObject({ status: 'cancelled' });
  });

  it('leaves their name in no table, cancellation notices included', async () => {
    const name = createUniqueName();
    const owner = await createUserFixture(server, { name });
    const business = await requireBody(owner.api.post('/businesses', buildBusinessRequest()));
    const customer = await createUserFixture(server);
    await requireBody(
      customer.api.post('/bookings', {
        id: randomUUID(),
        businessId: business.id,
        serviceIds: [business.services[0].id],
        start: toInstant('10:00'),
      }),
    );

    await requireBody(owner.api.delete('/me'));

    expect(await listTablesContaining(server, name)).toEqual([]);
  });

  it("erases the business's contacts and photos", async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, []);
    const name = createUniqueName();
    const contact = await requireBody(requestContact(business, { name, phone: '+12125550188' }));
    await requireBody(
      requestStaffBooking(business, { contactId: contact.id, staffId: member.staffId }),
    );
    const photo = await createPhotoFixture(business);

    await requireBody(business.owner.api.delete('/me'));

    expect(await listTablesContaining(server, name)).toEqual([]);
    expect(await listTablesContaining(server, '+12125550188')).toEqual([]);
    expect(await listTablesContaining(server, photo.id)).toEqual([]);
  });

  it("revokes the business's unused invites", async () => {
    const business = await createBusinessFixture(server);
    const { code } = await requireBody(
      business.owner.api.post(`/businesses/${business.id}/invites`),
    );

    await requireBody(business.owner.api.delete('/me'));

    expect((await createAnonymousClient(server).post('/invites/redeem', { code })).body.code).toBe(
      'invite_invalid',
    );
  });

  it('leaves no booking and gives no 5xx when it races a booking and a payment', async () => {
    for (let round = 0; round < 9; round++) {
      const scenario = await createBusinessAndCustomer(server);
      const { business } = scenario;
      const payer = await createUserFixture(server);
      const charge = await createChargeFixture(business, 2500);
      const requests = [
        () => business.owner.api.delete('/me'),
        () => payer.api.post(`/charges/${charge.id}/pay`),
        () => requestBooking(scenario),
      ];

      // Each round starts a different request first.
      const responses = await Promise.all(
        requests.map((_, index) => requests[(index + round) % requests.length]()),
      );

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      expect(
        await server.database.$count(
          bookings,
          and(eq(bookings.businessId, business.id), eq(bookings.status, 'booked')),
        ),
      ).toBe(0);
    }
  });
});
