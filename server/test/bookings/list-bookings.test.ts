import { expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBookedScenario,
  createBookingFixture,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createMemberFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each([
  ['upcoming', '08:00', ['09:00', '10:00', '11:00']],
  ['past', '12:00', ['11:00', '10:00', '09:00']],
])('pages through %s bookings in order', async (period, currentTime, expectedTimes) => {
  const scenario = await createBusinessAndCustomer(server);
  const { api } = scenario.customer;
  for (const time of ['10:00', '11:00', '09:00'])
    await createBookingFixture(scenario, { start: toInstant(time) });
  server.clock.setNow(toInstant(currentTime));

  const firstPage = await requireBody(api.get('/bookings', { period, limit: '2' }));
  const lastPage = await requireBody(
    api.get('/bookings', { period, cursor: firstPage.nextCursor }),
  );

  expect([...firstPage.items, ...lastPage.items].map(({ start }) => start.slice(11, 16))).toEqual(
    expectedTimes,
  );
  expect(lastPage.nextCursor).toBeNull();
});

it('keeps a booking in progress among the upcoming ones', async () => {
  const { customer, booking } = await createBookedScenario(server);
  server.clock.setNow(toInstant('10:10'));

  expect((await customer.api.get('/bookings')).body.items).toMatchObject([
    { id: booking.id, canChange: false },
  ]);
});

it('lists a cancelled future booking as past', async () => {
  const { customer, booking, bookingUrl } = await createBookedScenario(server);

  await customer.api.post(`${bookingUrl}/cancel`);

  expect((await customer.api.get('/bookings', { period: 'upcoming' })).body.items).toEqual([]);
  expect((await customer.api.get('/bookings', { period: 'past' })).body.items).toMatchObject([
    { id: booking.id },
  ]);
});

it("returns 404 for another customer's booking", async () => {
  const { bookingUrl } = await createBookedScenario(server);
  const otherCustomer = await createUserFixture(server);

  expect((await otherCustomer.api.get(bookingUrl)).status).toBe(404);
});

it('shows a member without permissions the client and no action', async () => {
  const { business, customer, bookingUrl } = await createBookedScenario(server);
  const member = await createMemberFixture(server, business, []);
  server.clock.setNow(toInstant('10:10'));

  const { body } = await member.api.get(bookingUrl);

  expect(body.canChange).toBe(false);
  expect(body.details).toEqual({
    client: { kind: 'customer', id: customer.id, name: 'Sam Ortiz', photoUrl: null },
    isClientDeleted: false,
    charge: null,
    canCharge: false,
    settableStatuses: [],
  });
});

it("lists only a member's own future bookings", async () => {
  const scenario = await createBookedScenario(server);
  const { business } = scenario;
  const staffId = await createStaffFixture(server, business);
  await createBookingFixture(scenario, { staffId, start: toInstant('09:00') });
  const { id } = await createBookingFixture(scenario, { staffId, start: toInstant('11:00') });
  server.clock.setNow(toInstant('09:30'));

  const { body } = await business.owner.api.get(
    `/businesses/${business.id}/staff/${staffId}/bookings`,
  );

  expect(body.items).toMatchObject([{ id, details: { client: { name: 'Sam Ortiz' } } }]);
});
