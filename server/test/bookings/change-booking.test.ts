import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBookedScenario,
  createBookingFixture,
  getAgenda,
  listSlotTimes,
  requestBooking,
  toInstant,
} from '../support/booking-fixtures.js';
import { createMemberFixture, createStaffFixture, createUserFixture } from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const OUTSIDE_HOURS = { start: toInstant('19:00'), allowOutsideHours: true };

describe('moving', () => {
  it("follows the business's clock for a phone in Tokyo", async () => {
    const { customer, booking, bookingUrl } = await createBookedScenario(server, {
      start: '2027-02-03T05:00:00+09:00',
    });

    server.clock.setNow(toInstant('11:00'));
    const earlyResponse = await customer.api.patch(bookingUrl, {
      start: '2027-02-03T04:45:00+09:00',
    });
    server.clock.setNow(toInstant('15:01'));
    const lateResponse = await customer.api.patch(bookingUrl, { start: toInstant('17:00') });

    expect(booking.start).toBe('2027-02-02T15:00:00-05:00');
    expect(earlyResponse.body.start).toBe('2027-02-02T14:45:00-05:00');
    expect(lateResponse.body).toMatchObject({ status: 422, code: 'booking_already_started' });
  });

  it('accepts a range that overlaps the old one', async () => {
    const { business, customer, booking, bookingUrl } = await createBookedScenario(
      server,
      {},
      {
        services: [{ name: 'Colour', priceCents: 6000, minutes: 60 }],
      },
    );

    await customer.api.patch(bookingUrl, { start: toInstant('10:15') });

    expect((await getAgenda(business)).bookings).toMatchObject([
      { id: booking.id, start: toInstant('10:15'), end: toInstant('11:15'), status: 'rescheduled' },
    ]);
  });

  it('leaves the booking unchanged when the slot is taken', async () => {
    const scenario = await createBookedScenario(server);
    const { customer, booking, bookingUrl } = scenario;
    await createBookingFixture(scenario, { start: toInstant('11:00') });

    const response = await customer.api.patch(bookingUrl, { start: toInstant('11:15') });

    expect(response.status).toBe(409);
    expect((await customer.api.get(bookingUrl)).body).toEqual(booking);
  });

  it('keeps the member when staffId is omitted', async () => {
    const scenario = await createBookedScenario(server);
    const staffId = await createStaffFixture(server, scenario.business);
    const { id } = await createBookingFixture(scenario, { staffId });

    const { body } = await scenario.customer.api.patch(`/bookings/${id}`, {
      start: toInstant('12:00'),
    });

    expect(body.staffId).toBe(staffId);
  });

  it('takes the first free member when staffId is null', async () => {
    const scenario = await createBookedScenario(server);
    const staffId = await createStaffFixture(server, scenario.business);
    await createBookingFixture(scenario, { start: toInstant('12:00') });

    const { body } = await scenario.customer.api.patch(scenario.bookingUrl, {
      start: toInstant('12:00'),
      staffId: null,
    });

    expect(body.staffId).toBe(staffId);
  });

  it('lets staff hand a booking in progress to another member', async () => {
    const { business, booking, bookingUrl } = await createBookedScenario(server);
    const staffId = await createStaffFixture(server, business);
    server.clock.setNow(toInstant('10:20'));

    const { body } = await business.owner.api.patch(bookingUrl, { start: booking.start, staffId });

    expect(body).toMatchObject({ staffId, start: booking.start });
  });

  it('lets staff choose a time outside hours', async () => {
    const { business, bookingUrl } = await createBookedScenario(server);

    expect((await business.owner.api.patch(bookingUrl, OUTSIDE_HOURS)).status).toBe(200);
  });

  it('returns 403 to a customer for a time outside hours', async () => {
    const { customer, bookingUrl } = await createBookedScenario(server);

    expect((await customer.api.patch(bookingUrl, OUTSIDE_HOURS)).status).toBe(403);
  });

  it('refuses a cancelled booking', async () => {
    const { customer, bookingUrl } = await createBookedScenario(server);
    await customer.api.post(`${bookingUrl}/cancel`);

    expect((await customer.api.patch(bookingUrl, { start: toInstant('11:00') })).body.code).toBe(
      'booking_not_changeable',
    );
  });
});

describe('cancelling', () => {
  it('succeeds when repeated', async () => {
    const { customer, bookingUrl } = await createBookedScenario(server);
    await customer.api.post(`${bookingUrl}/cancel`);

    expect((await customer.api.post(`${bookingUrl}/cancel`)).body).toMatchObject({
      status: 'cancelled',
      canChange: false,
    });
  });

  it('is refused for the customer from the start time', async () => {
    const { customer, bookingUrl } = await createBookedScenario(server);
    server.clock.setNow(toInstant('10:00'));

    expect((await customer.api.post(`${bookingUrl}/cancel`)).body.code).toBe(
      'booking_already_started',
    );
  });

  it('is allowed for staff after the start time', async () => {
    const { business, bookingUrl } = await createBookedScenario(server);
    server.clock.setNow(toInstant('10:05'));

    expect((await business.owner.api.post(`${bookingUrl}/cancel`)).body.status).toBe('cancelled');
  });

  it('returns 403 for a member without the agenda permission', async () => {
    const { business, bookingUrl } = await createBookedScenario(server);
    const member = await createMemberFixture(server, business, ['charge']);

    expect((await member.api.post(`${bookingUrl}/cancel`)).status).toBe(403);
  });

  it('returns 404 for another customer', async () => {
    const { bookingUrl } = await createBookedScenario(server);
    const otherCustomer = await createUserFixture(server);

    expect((await otherCustomer.api.post(`${bookingUrl}/cancel`)).status).toBe(404);
  });
});

describe.each(['done', 'no_show'])('status %s', (status) => {
  it('needs the start to have passed', async () => {
    const { business, bookingUrl } = await createBookedScenario(server);

    expect((await business.owner.api.put(`${bookingUrl}/status`, { status })).body.code).toBe(
      'booking_not_started',
    );
  });

  it('cannot be set by the customer', async () => {
    const { customer, bookingUrl } = await createBookedScenario(server);
    server.clock.setNow(toInstant('10:05'));

    expect((await customer.api.put(`${bookingUrl}/status`, { status })).status).toBe(403);
  });

  it('can be set after the start', async () => {
    const { business, bookingUrl } = await createBookedScenario(server);
    server.clock.setNow(toInstant('10:05'));

    expect((await business.owner.api.put(`${bookingUrl}/status`, { status })).body.status).toBe(
      status,
    );
  });

  it('can be undone', async () => {
    const { business, bookingUrl } = await createBookedScenario(server);
    server.clock.setNow(toInstant('10:05'));
    await requireBody(business.owner.api.put(`${bookingUrl}/status`, { status }));

    const { body } = await business.owner.api.put(`${bookingUrl}/status`, { status: 'booked' });

    expect(body.status).toBe('booked');
  });
});

it.each([
  ['done', '10:30'],
  ['no_show', '10:15'],
])('after status %s for 10:00 to 10:30, the first slot is %s', async (status, expectedTime) => {
  const scenario = await createBookedScenario(server);
  server.clock.setNow(toInstant('10:05'));

  await scenario.business.owner.api.put(`${scenario.bookingUrl}/status`, { status });

  expect((await listSlotTimes(scenario))[0]).toBe(expectedTime);
});

it('returns 409 for undoing a no-show whose range was booked again', async () => {
  const scenario = await createBookedScenario(server);
  const { business, bookingUrl } = scenario;
  server.clock.setNow(toInstant('10:05'));
  await business.owner.api.put(`${bookingUrl}/status`, { status: 'no_show' });
  await requestBooking(scenario, { start: toInstant('10:15') });

  expect(
    (await business.owner.api.put(`${bookingUrl}/status`, { status: 'booked' })).body.code,
  ).toBe('slot_taken');
});
