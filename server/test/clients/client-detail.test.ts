import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { createBookingFixture, toInstant } from '../support/booking-fixtures.js';
import { createCustomerFixture, requestContact } from '../support/client-fixtures.js';
import {
  type BusinessFixture,
  createBusinessAndCustomer,
  createBusinessFixture,
  createMemberFixture,
  createUserFixture,
} from '../support/fixtures.js';
import {
  createChargeFixture,
  payNewCharge,
  payOnConsecutiveDays,
} from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function getClientUrl(business: BusinessFixture, clientId: string) {
  return `/businesses/${business.id}/clients/${clientId}`;
}

describe('client detail', () => {
  it.each(['mara.voss@example.com', '+12125550177'])(
    'acceptance 11: shows the name and photo of a customer, and not %s',
    async (target) => {
      const business = await createBusinessFixture(server);
      const customer = await createUserFixture(server, { target, name: 'Mara Voss' });
      await payNewCharge({ business, customer }, 2500);

      const { body } = await business.owner.api.get(getClientUrl(business, customer.id));

      expect(body).toMatchObject({ kind: 'customer', name: 'Mara Voss', photoUrl: null });
      expect(JSON.stringify(body)).not.toMatch(/phone|email|example\.com|5550177/i);
    },
  );

  it('returns 404 for a user without a visit or booking at the business', async () => {
    const business = await createBusinessFixture(server);
    const customer = await createCustomerFixture(server, await createBusinessFixture(server));

    expect((await business.owner.api.get(getClientUrl(business, customer.id))).status).toBe(404);
  });

  it("shows a customer's visits and card progress", async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { business, customer } = fixture;
    await payOnConsecutiveDays(server, fixture, [2000, 3000, 200]);

    const { body } = await business.owner.api.get(getClientUrl(business, customer.id));

    expect(body).toMatchObject({
      visitCount: 3,
      totalSpentCents: 5200,
      firstVisitAt: '2027-02-01T08:00:00-05:00',
      lastVisitAt: '2027-02-03T08:00:00-05:00',
      card: { count: 2 },
    });
  });

  it("shows a contact's visits, without a card or phone number", async () => {
    const business = await createBusinessFixture(server);
    const contact = await requireBody(requestContact(business, { phone: '2125550142' }));
    await createChargeFixture(business, 2000, { contactId: contact.id });

    const { body } = await business.owner.api.get(getClientUrl(business, contact.id));

    expect(body).toMatchObject({ kind: 'contact', visitCount: 1, card: null });
    expect(JSON.stringify(body)).not.toContain('5550142');
  });

  it('leaves out a voided charge', async () => {
    const business = await createBusinessFixture(server);
    const customer = await createCustomerFixture(server, business);
    server.clock.setNow(toInstant('10:00'));
    const charge = await createChargeFixture(business, 4000);
    await requireBody(customer.api.post(`/charges/${charge.id}/pay`));
    await requireBody(business.owner.api.post(`/charges/${charge.id}/void`));

    const { body } = await business.owner.api.get(getClientUrl(business, customer.id));

    expect(body).toMatchObject({
      visitCount: 1,
      totalSpentCents: 2500,
      lastVisitAt: '2027-02-01T08:00:00-05:00',
    });
  });

  it('lists upcoming bookings without cancelled ones', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business, customer } = scenario;
    const cancelledBooking = await createBookingFixture(scenario, { start: toInstant('09:00') });
    await requireBody(customer.api.post(`/bookings/${cancelledBooking.id}/cancel`));
    await createBookingFixture(scenario, { start: toInstant('10:00') });

    const { body } = await business.owner.api.get(getClientUrl(business, customer.id));

    expect(body.upcomingBookings).toMatchObject([
      {
        start: '2027-02-02T10:00:00-05:00',
        staffName: 'Marco Bellini',
        services: [{ name: 'Classic cut' }],
      },
    ]);
  });

  it('counts no-shows', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business, customer } = scenario;
    const booking = await createBookingFixture(scenario, { start: toInstant('09:00') });
    await createBookingFixture(scenario, { start: toInstant('10:00') });
    server.clock.setNow(toInstant('12:00'));
    await requireBody(
      business.owner.api.put(`/bookings/${booking.id}/status`, { status: 'no_show' }),
    );

    const { body } = await business.owner.api.get(getClientUrl(business, customer.id));

    expect(body.noShowCount).toBe(1);
  });
});

describe('visit history', () => {
  it('pages from the newest visit', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { api } = fixture.business.owner;
    await payOnConsecutiveDays(server, fixture, [1000, 2000, 3000]);
    const url = `${getClientUrl(fixture.business, fixture.customer.id)}/visits`;

    const first = await api.get(url, { limit: '2' });
    const second = await api.get(url, { cursor: first.body.nextCursor });

    expect(first.body.items).toMatchObject([{ amountCents: 3000 }, { amountCents: 2000 }]);
    expect(second.body).toMatchObject({ items: [{ amountCents: 1000 }], nextCursor: null });
  });

  it('hides amounts from a member without sales', async () => {
    const business = await createBusinessFixture(server);
    const customer = await createCustomerFixture(server, business);
    const { api } = await createMemberFixture(server, business, ['clients']);

    const detail = await api.get(getClientUrl(business, customer.id));
    const visits = await api.get(`${getClientUrl(business, customer.id)}/visits`);

    expect(detail.body.totalSpentCents).toBeNull();
    expect(visits.body.items).toMatchObject([{ outcome: 'visit_added', amountCents: null }]);
  });
});
