import { randomInt, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { requireBody } from '../../dev/api-client.js';
import { createOperatorInvite } from '../../dev/dev-accounts.js';
import { PERMISSIONS } from '../../src/access/permissions.js';
import { IdentitiesRepository } from '../../src/auth/identities.repository.js';
import { OneTimeCodesService } from '../../src/auth/one-time-codes.service.js';
import { cards } from '../../src/database/tables/loyalty.js';
import { DAY_MS } from '../../src/time/durations.js';
import {
  createBookingFixture,
  requestClosure,
  requestStaffBooking,
  requestTimeOff,
  toInstant,
} from '../support/booking-fixtures.js';
import { requestContact } from '../support/client-fixtures.js';
import { createPhotoFixture } from '../support/discovery-fixtures.js';
import {
  type BusinessAndCustomer,
  type BusinessFixture,
  createBusinessFixture,
  createMemberFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { createChargeFixture, payNewCharge } from '../support/loyalty-fixtures.js';
import { PHOTO } from '../support/photo-fixtures.js';
import { issueTeamInvite } from '../support/team-fixtures.js';
import { DEFAULT_NOW, type TestServer } from '../support/test-server.js';

export type PopulatedBusiness = Awaited<ReturnType<typeof createPopulatedBusiness>>;

/** The customer has both kinds of identity, with values that occur nowhere else. */
async function createSentinelCustomer(server: TestServer) {
  const email = `sentinel.${randomUUID()}@example.com`;
  const phone = `+1646${randomInt(2_000_000, 10_000_000)}`;
  const customer = await createUserFixture(server, { target: email });
  await server.app
    .get(IdentitiesRepository)
    .insertIdentity({ kind: 'phone', target: phone }, customer.id);
  await requireBody(customer.api.uploadFile('PUT', '/me/photo', PHOTO));
  return { ...customer, email, phone };
}

/** Starts a day earlier, and ends at `DEFAULT_NOW` with a payment that earns a reward. */
async function createHistory(server: TestServer, fixture: BusinessAndCustomer) {
  server.clock.setNow(new Date(Date.parse(DEFAULT_NOW) - DAY_MS));
  const pastBooking = await createBookingFixture(fixture, {
    start: toInstant('10:00', '2027-01-31'),
  });
  await payNewCharge(fixture, 2500);
  // Eight more payments would double the cost of this fixture, which most write tests create.
  await server.database
    .update(cards)
    .set({ count: 9, countedTotalCents: 22_500 })
    .where(eq(cards.customerId, fixture.customer.id));

  server.clock.setNow(DEFAULT_NOW);
  const { charge, card } = await payNewCharge(fixture, 2500);
  return { pastBookingId: pastBooking.id, rewardId: card.rewards[0].id, paidChargeId: charge.id };
}

async function createTeam(server: TestServer, business: BusinessFixture) {
  const member = await createMemberFixture(server, business, [...PERMISSIONS]);
  const staffId = await createStaffFixture(server, business);
  const inactiveStaffId = await createStaffFixture(server, business, { active: false });
  return {
    member,
    staffId,
    inactiveStaffId,
    teamInviteCode: await issueTeamInvite(business, staffId),
  };
}

async function getId(request: Parameters<typeof requireBody>[0]): Promise<string> {
  return (await requireBody(request)).id;
}

/** Creates a business and a customer with at least one record of every kind. */
export async function createPopulatedBusiness(server: TestServer) {
  const business = await createBusinessFixture(server);
  const customer = await createSentinelCustomer(server);
  const history = await createHistory(server, { business, customer });
  const { member, teamInviteCode, ...staffIds } = await createTeam(server, business);
  const { owner } = business;
  const businessUrl = `/businesses/${business.id}`;
  const daysOff = { startDate: '2027-02-10', endDate: '2027-02-10' };

  // A booking that staff make also gives the customer a notification.
  const bookingId = await getId(requestStaffBooking(business, { customerId: customer.id }));
  await requireBody(customer.api.put(`/favourites/${business.id}`));
  const ids = {
    ...history,
    ...staffIds,
    bookingId,
    businessId: business.id,
    clientId: customer.id,
    serviceId: business.serviceIds.cut,
    chargeId: (await createChargeFixture(business, 1500)).id,
    contactId: await getId(requestContact(business, { phone: '(212) 555-0142' })),
    noteId: await getId(
      owner.api.post(`${businessUrl}/clients/${customer.id}/notes`, {
        id: randomUUID(),
        text: 'Prefers scissors',
      }),
    ),
    timeOffId: await getId(requestTimeOff(business, daysOff)),
    closureId: await getId(requestClosure(business, daysOff)),
    photoId: (await createPhotoFixture(business)).id,
    reviewId: await getId(customer.api.put(`${businessUrl}/review`, { stars: 5, text: 'Sharp' })),
    notificationId: (await requireBody(customer.api.get('/notifications'))).items[0].id,
  };
  const codes = {
    teamInviteCode,
    inviteCode: await createOperatorInvite(server.app),
    oneTimeCode: await server.app
      .get(OneTimeCodesService)
      .issueCode({ kind: 'email', target: customer.email }),
  };
  return { business, owner, member, customer, ids, codes };
}
