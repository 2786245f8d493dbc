import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { createBookingFixture, requestBooking, toInstant } from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createMemberFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import {
  getStaffUrl,
  getTeamMember,
  issueTeamInvite,
  requestDeactivation,
  requestJoin,
} from '../support/team-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createMemberWithTwoBookings() {
  const scenario = await createBusinessAndCustomer(server);
  const member = await createMemberFixture(server, scenario.business, []);
  const { staffId } = member;
  const bookings = [
    await createBookingFixture(scenario, { staffId, start: toInstant('10:00') }),
    await createBookingFixture(scenario, { staffId, start: toInstant('11:00') }),
  ];
  return { ...scenario, member, staffId, bookings };
}

describe('deactivating a member', () => {
  it('is refused while they have future bookings', async () => {
    const { business, staffId } = await createMemberWithTwoBookings();

    const response = await requestDeactivation(business, staffId);

    expect(response).toMatchObject({ status: 422, body: { code: 'staff_has_bookings' } });
  });

  it('succeeds once those are moved or cancelled', async () => {
    const { business, staffId, bookings } = await createMemberWithTwoBookings();
    await requireBody(
      business.owner.api.patch(`/bookings/${bookings[0].id}`, {
        start: toInstant('10:00'),
        staffId: business.ownerStaffId,
      }),
    );
    await requireBody(business.owner.api.post(`/bookings/${bookings[1].id}/cancel`));

    expect((await requestDeactivation(business, staffId)).body.active).toBe(false);
  });

  it('succeeds when their bookings are in the past', async () => {
    const { business, staffId } = await createMemberWithTwoBookings();
    server.clock.setNow(toInstant('12:00'));

    expect((await requestDeactivation(business, staffId)).body.active).toBe(false);
  });

  it('makes "Anyone" skip them', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const staffId = await createStaffFixture(server, scenario.business);
    await createBookingFixture(scenario);

    await requireBody(requestDeactivation(scenario.business, staffId));

    const customer = await createUserFixture(server);
    expect((await requestBooking({ ...scenario, customer })).status).toBe(409);
  });

  it('keeps their sales', async () => {
    const { business } = await createBusinessAndCustomer(server);
    const staffId = await createStaffFixture(server, business);
    await createChargeFixture(business, 3000, { staffId, isWalkIn: true });

    await requireBody(requestDeactivation(business, staffId));

    const { body } = await business.owner.api.get(`/businesses/${business.id}/sales`, {
      period: 'day',
      date: '2027-02-01',
    });
    expect(body.totalCents).toBe(3000);
  });

  it('never succeeds together with a concurrent booking', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const staffId = await createStaffFixture(server, scenario.business);

    const responses = await Promise.all([
      requestDeactivation(scenario.business, staffId),
      requestBooking(scenario, { staffId }),
    ]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

it('keeps the bookings of a member who leaves, and closes them to new ones', async () => {
  const { business, member, staffId } = await createMemberWithTwoBookings();

  await member.api.delete(`/me/memberships/${business.id}`);

  expect(await getTeamMember(business, staffId)).toMatchObject({
    active: true,
    hasApp: false,
    acceptsBookings: false,
    upcomingBookingCount: 2,
  });
});

it('keeps the bookings of a member who gets the app', async () => {
  const scenario = await createBusinessAndCustomer(server);
  const staffId = await createStaffFixture(server, scenario.business);
  await createBookingFixture(scenario, { staffId });

  await requestJoin(
    await createUserFixture(server),
    await issueTeamInvite(scenario.business, staffId),
  );

  expect(await getTeamMember(scenario.business, staffId)).toMatchObject({
    hasApp: true,
    upcomingBookingCount: 1,
  });
});

it('gives "Anyone" to the first member of a changed team order', async () => {
  const scenario = await createBusinessAndCustomer(server);
  const { business } = scenario;
  const staffId = await createStaffFixture(server, business);
  await business.owner.api.put(getStaffUrl(business, 'order'), { staffIds: [staffId] });

  await createBookingFixture(scenario);

  expect((await getTeamMember(business, staffId)).upcomingBookingCount).toBe(1);
});
