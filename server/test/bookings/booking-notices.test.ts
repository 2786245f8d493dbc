import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import { BookingCancellationService } from '../../src/bookings/booking-cancellation.service.js';
import {
  createBookedScenario,
  createBookingFixture,
  toInstant,
} from '../support/booking-fixtures.js';
import { createMemberFixture } from '../support/fixtures.js';
import { payNewCharge } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, joinRoom, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();

/** Returns the types in alphabetical order: the fixed clock gives them all one timestamp. */
async function listNotificationTypes(user: DevAccount, query: Record<string, string> = {}) {
  const { items } = await requireBody(user.api.get('/notifications', query));
  return items.map((notification) => notification.type).toSorted();
}

describe('notifications', () => {
  it("tell the business of a customer's new, moved and cancelled booking", async () => {
    const { business, customer, bookingUrl } = await createBookedScenario(server);

    await customer.api.patch(bookingUrl, { start: toInstant('11:00') });
    await customer.api.post(`${bookingUrl}/cancel`);

    expect(await listNotificationTypes(business.owner, { businessId: business.id })).toEqual([
      'booking_cancelled',
      'booking_created',
      'booking_moved',
    ]);
    expect(await listNotificationTypes(customer)).toEqual([]);
  });

  it("push the new time to the customer in the business's zone", async () => {
    const { business, customer, bookingUrl } = await createBookedScenario(server);

    await business.owner.api.patch(bookingUrl, { start: toInstant('15:30') });

    expect(server.outbox.listMessages(customer.id)).toMatchObject([
      {
        title: 'Booking moved',
        body: 'Northside Barbers: Classic cut with Marco Bellini on Tue, Feb 2 at 3:30 PM',
      },
    ]);
  });

  it('are sent once for a repeated move and a repeated cancel', async () => {
    const { business, customer, bookingUrl } = await createBookedScenario(server);

    await business.owner.api.patch(bookingUrl, { start: toInstant('11:00') });
    await business.owner.api.patch(bookingUrl, { start: toInstant('11:00') });
    await business.owner.api.post(`${bookingUrl}/cancel`);
    await business.owner.api.post(`${bookingUrl}/cancel`);

    expect(await listNotificationTypes(customer)).toEqual(['booking_cancelled', 'booking_moved']);
  });

  it('tell the member who loses a booking', async () => {
    const scenario = await createBookedScenario(server);
    const { business, customer } = scenario;
    const member = await createMemberFixture(server, business, []);
    const { id } = await createBookingFixture(scenario, { staffId: member.staffId });

    await customer.api.patch(`/bookings/${id}`, {
      start: toInstant('12:00'),
      staffId: business.ownerStaffId,
    });

    expect(await listNotificationTypes(member, { businessId: business.id })).toContain(
      'booking_moved',
    );
  });
});

describe('booking:changed', () => {
  it('reaches the business room and the customer', async () => {
    const { business, customer, booking, bookingUrl } = await createBookedScenario(server);
    const ownerSocket = await connectSocket(server, business.owner.token);
    await joinRoom(ownerSocket, `business:${business.id}`);
    const sockets = [ownerSocket, await connectSocket(server, customer.token)];
    const events = sockets.map((socket) => waitForEvent(socket, 'booking:changed'));

    await customer.api.post(`${bookingUrl}/cancel`);

    const expectedEvent = { bookingId: booking.id, businessId: business.id };
    expect(await Promise.all(events)).toEqual([expectedEvent, expectedEvent]);
  });

  it('reaches the customer when a payment marks the booking done', async () => {
    const scenario = await createBookedScenario(server);
    const event = waitForEvent(
      await connectSocket(server, scenario.customer.token),
      'booking:changed',
    );

    await payNewCharge(scenario, 2500, { bookingId: scenario.booking.id });

    expect(await event).toMatchObject({ bookingId: scenario.booking.id });
  });
});

describe('cancelling future bookings in bulk', () => {
  it('leaves started bookings unchanged', async () => {
    const scenario = await createBookedScenario(server);
    await createBookingFixture(scenario, { start: toInstant('12:00') });
    server.clock.setNow(toInstant('11:00'));

    await server.app.get(BookingCancellationService).cancelBookingsOfCustomer(scenario.customer.id);

    const { body } = await scenario.customer.api.get('/bookings', { period: 'past' });
    expect(body.items).toMatchObject([{ status: 'cancelled' }, { status: 'booked' }]);
  });

  it('tells the business without naming the customer', async () => {
    const { business, customer } = await createBookedScenario(server);

    await server.app.get(BookingCancellationService).cancelBookingsOfCustomer(customer.id);

    expect(server.outbox.listMessages(business.owner.id).at(-1)).toMatchObject({
      title: 'Booking cancelled',
      body: 'Deleted customer: Classic cut with Marco Bellini on Tue, Feb 2 at 10:00 AM',
    });
  });

  it('tells the customers of that business only', async () => {
    const { business, customer } = await createBookedScenario(server);
    const otherScenario = await createBookedScenario(server);

    await server.app
      .get(BookingCancellationService)
      .cancelBookingsOfBusiness({ businessId: business.id }, business.owner.id);

    expect(await listNotificationTypes(customer)).toEqual(['booking_cancelled']);
    expect(await listNotificationTypes(otherScenario.customer)).toEqual([]);
  });
});
