import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createBookingFixture,
  getAgenda,
  requestBooking,
  toInstant,
} from '../support/booking-fixtures.js';
import { countStatuses } from '../support/count-statuses.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createContendedBusiness(memberCount: number, customerCount: number) {
  const business = await createBusinessFixture(server);
  for (let index = 1; index < memberCount; index += 1) await createStaffFixture(server, business);
  const customers = await Promise.all(
    Array.from({ length: customerCount }, () => createUserFixture(server)),
  );
  return { business, scenarios: customers.map((customer) => ({ business, customer })) };
}

it("gives one member's slot to 1 of 50 concurrent requests", async () => {
  const { business, scenarios } = await createContendedBusiness(2, 50);

  const responses = await Promise.all(
    scenarios.map((scenario) => requestBooking(scenario, { staffId: business.ownerStaffId })),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 49 });
});

it.each([
  { memberCount: 2, requestCount: 3, expectedCounts: { 200: 2, 409: 1 } },
  { memberCount: 5, requestCount: 50, expectedCounts: { 200: 5, 409: 45 } },
])(
  'books each of $memberCount members once from $requestCount concurrent requests for anyone',
  async ({ memberCount, requestCount, expectedCounts }) => {
    const { business, scenarios } = await createContendedBusiness(memberCount, requestCount);

    const responses = await Promise.all(scenarios.map((scenario) => requestBooking(scenario)));

    const { bookings } = await getAgenda(business);
    expect(countStatuses(responses)).toEqual(expectedCounts);
    expect(new Set(bookings.map((booking) => booking.staffId)).size).toBe(memberCount);
  },
);

it('fills 5 members from 25 moves and 25 new bookings that race for one time', async () => {
  const { scenarios } = await createContendedBusiness(5, 25);
  const bookings = await Promise.all(
    scenarios.map((scenario, index) =>
      createBookingFixture(scenario, { start: toInstant(`${11 + (index % 5)}:00`) }),
    ),
  );

  const responses = await Promise.all(
    scenarios.flatMap((scenario, index) => [
      scenario.customer.api.patch(`/bookings/${bookings[index].id}`, {
        start: toInstant('10:00'),
        staffId: null,
      }),
      requestBooking(scenario, { start: toInstant('10:15') }),
    ]),
  );

  expect(countStatuses(responses)).toEqual({ 200: 5, 409: 45 });
});

it('creates one booking from concurrent retries of one request', async () => {
  const scenario = await createBusinessAndCustomer(server);
  await createStaffFixture(server, scenario.business);
  const id = randomUUID();

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => requestBooking(scenario, { id })),
  );

  expect(countStatuses(responses)).toEqual({ 200: 10 });
  expect((await getAgenda(scenario.business)).bookings).toHaveLength(1);
});
