import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/tables/users.js';
import {
  createBookingFixture,
  getAgenda,
  requestBooking,
  toInstant,
} from '../support/booking-fixtures.js';
import { markBusinessClosed } from '../support/discovery-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('a customer', () => {
  it('receives everything that the detail screen shows', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { cut, beard } = scenario.business.serviceIds;

    const booking = await createBookingFixture(scenario, { serviceIds: [cut, beard] });

    expect(booking).toMatchObject({
      status: 'booked',
      start: '2027-02-02T10:00:00-05:00',
      end: '2027-02-02T10:45:00-05:00',
      business: {
        name: 'Northside Barbers',
        address: '12 Bedford Ave, Brooklyn',
        timeZone: 'America/New_York',
      },
      staff: { name: 'Marco Bellini' },
      services: [{ name: 'Classic cut' }, { name: 'Beard trim' }],
      totalCents: 4000,
      totalMinutes: 45,
      canChange: true,
      details: null,
    });
  });

  it.each(['2027-02-03T00:00:00+09:00', '2027-02-02T15:00:00.000Z', '2027-02-02T10:00:00'])(
    'books 10:00 at the business with start %s',
    async (start) => {
      const booking = await createBookingFixture(await createBusinessAndCustomer(server), {
        start,
      });

      expect(booking.start).toBe('2027-02-02T10:00:00-05:00');
    },
  );

  it('gets the first free member who is active, accepts bookings and performs the services', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business } = scenario;
    await createBookingFixture(scenario);
    await createStaffFixture(server, business, { active: false });
    await createStaffFixture(server, business, { acceptsBookings: false });
    await createStaffFixture(server, business, { serviceIds: [business.serviceIds.beard] });
    const expectedStaffId = await createStaffFixture(server, business);
    await createStaffFixture(server, business);

    expect((await createBookingFixture(scenario)).staffId).toBe(expectedStaffId);
  });

  it.each([
    [{ active: false }, 'staff_inactive'],
    [{ acceptsBookings: false }, 'staff_not_bookable'],
    [{ serviceIds: [] }, 'staff_not_bookable'],
  ])('cannot choose a member with %j', async (fields, code) => {
    const scenario = await createBusinessAndCustomer(server);
    const staffId = await createStaffFixture(server, scenario.business, fields);

    expect((await requestBooking(scenario, { staffId })).body).toMatchObject({ status: 422, code });
  });

  it.each([
    ['in the past', toInstant('10:00', '2027-01-31'), 'start_not_bookable'],
    ['between quarter hours', toInstant('10:05'), 'start_not_bookable'],
    ['91 days ahead', '2027-05-03T10:00:00-04:00', 'start_not_bookable'],
    ['that ends after closing', toInstant('17:45'), 'outside_hours'],
  ])('cannot book a time %s', async (_description, start, code) => {
    const response = await requestBooking(await createBusinessAndCustomer(server), { start });

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it('cannot book outside hours', async () => {
    const scenario = await createBusinessAndCustomer(server);

    expect(
      (await requestBooking(scenario, { start: toInstant('20:00'), allowOutsideHours: true }))
        .status,
    ).toBe(403);
  });

  it("gets 404 for another business's service", async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { serviceIds } = await createBusinessFixture(server);

    expect((await requestBooking(scenario, { serviceIds: [serviceIds.cut] })).status).toBe(404);
  });

  it("gets 404 for another business's member", async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { ownerStaffId } = await createBusinessFixture(server);

    expect((await requestBooking(scenario, { staffId: ownerStaffId })).status).toBe(404);
  });

  it('gets 404 from a closed business', async () => {
    const scenario = await createBusinessAndCustomer(server);
    await markBusinessClosed(server, scenario.business);

    expect((await requestBooking(scenario)).status).toBe(404);
  });

  it('needs a name', async () => {
    const scenario = await createBusinessAndCustomer(server);
    await server.database
      .update(users)
      .set({ name: null })
      .where(eq(users.id, scenario.customer.id));

    expect((await requestBooking(scenario)).body.code).toBe('name_required');
  });

  it('holds at most ten upcoming bookings at one business', async () => {
    const scenario = await createBusinessAndCustomer(server);
    for (let day = 10; day < 20; day += 1)
      await createBookingFixture(scenario, { start: toInstant('10:00', `2027-02-${day}`) });

    expect((await requestBooking(scenario)).body.code).toBe('booking_limit_reached');
  });

  it('gets the existing booking when repeating a request after its start', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { id } = await createBookingFixture(scenario);
    server.clock.setNow(toInstant('10:05'));

    const response = await requestBooking(scenario, { id });

    expect(response.body).toMatchObject({ id, status: 'booked' });
    expect((await getAgenda(scenario.business)).bookings).toHaveLength(1);
  });

  it('cannot reuse an id for other content', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { id } = await createBookingFixture(scenario);

    expect((await requestBooking(scenario, { id, start: toInstant('11:00') })).body.code).toBe(
      'id_conflict',
    );
  });

  it("cannot read another customer's booking by repeating its request", async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { id } = await createBookingFixture(scenario);
    const customer = await createUserFixture(server);

    expect((await requestBooking({ ...scenario, customer }, { id })).body.code).toBe('id_conflict');
  });
});
