import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/tables/users.js';
import {
  createBookingFixture,
  requestBooking,
  requestStaffBooking,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('staff', () => {
  it('book an existing client, who then sees the booking', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business, customer } = scenario;
    await createBookingFixture(scenario);

    const { body } = await requestStaffBooking(business, {
      customerId: customer.id,
      start: toInstant('11:00'),
    });

    expect((await customer.api.get('/bookings')).body.items[1].id).toBe(body.id);
  });

  it('get 404 for a user who is not a client', async () => {
    const { business, customer } = await createBusinessAndCustomer(server);

    expect((await requestStaffBooking(business, { customerId: customer.id })).status).toBe(404);
  });

  it('get 404 for a deleted customer', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business, customer } = scenario;
    await createBookingFixture(scenario);
    await server.database
      .update(users)
      .set({ deletedAt: server.clock.getNow() })
      .where(eq(users.id, customer.id));

    expect(
      (await requestStaffBooking(business, { customerId: customer.id, start: toInstant('11:00') }))
        .status,
    ).toBe(404);
  });

  it("get 404 for another business's contact", async () => {
    const contactId = await createContactFixture(server, await createBusinessFixture(server));

    expect(
      (await requestStaffBooking(await createBusinessFixture(server), { contactId })).status,
    ).toBe(404);
  });

  it('need the agenda permission', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['charge', 'clients']);
    const contactId = await createContactFixture(server, business);

    expect((await requestBooking({ business, customer: member }, { contactId })).status).toBe(403);
  });

  it('book outside hours only after confirming', async () => {
    const business = await createBusinessFixture(server);
    const fields = {
      id: randomUUID(),
      contactId: await createContactFixture(server, business),
      start: toInstant('20:00'),
    };

    expect((await requestStaffBooking(business, fields)).body.code).toBe('outside_hours');
    expect(
      (await requestStaffBooking(business, { ...fields, allowOutsideHours: true })).status,
    ).toBe(200);
  });

  it('cannot overlap a booking outside hours', async () => {
    const business = await createBusinessFixture(server);
    const fields = {
      contactId: await createContactFixture(server, business),
      allowOutsideHours: true,
    };
    await requestStaffBooking(business, { ...fields, start: toInstant('20:00') });

    expect(
      (await requestStaffBooking(business, { ...fields, start: toInstant('20:15') })).status,
    ).toBe(409);
  });

  it.each([
    ['10:00', { status: 'booked' }],
    ['09:45', { code: 'start_not_bookable' }],
  ])('who request %s at 10:05 get %j', async (time, expectedBody) => {
    const business = await createBusinessFixture(server);
    const contactId = await createContactFixture(server, business);
    server.clock.setNow(toInstant('10:05'));

    const { body } = await requestStaffBooking(business, { contactId, start: toInstant(time) });

    expect(body).toMatchObject(expectedBody);
  });
});
