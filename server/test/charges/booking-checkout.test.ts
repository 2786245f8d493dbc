import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBookedScenario,
  createBookingFixture,
  getAgenda,
  requestStaffBooking,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  type BusinessFixture,
  createBusinessAndCustomer,
  createContactFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import {
  createChargeFixture,
  earnReward,
  payNewCharge,
  requestCharge,
} from '../support/loyalty-fixtures.js';
import { voidCharge } from '../support/sales-fixtures.js';
import { requestDeactivation } from '../support/team-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createCheckoutScenario() {
  const scenario = await createBookedScenario(server);
  return { ...scenario, bookingId: scenario.booking.id };
}

async function getBookingStatus({ owner }: BusinessFixture, bookingId: string) {
  return (await requireBody(owner.api.get(`/bookings/${bookingId}`))).status;
}

describe('charging a booking', () => {
  it("takes the booking's member and services", async () => {
    const scenario = await createBusinessAndCustomer(server);
    const staffId = await createStaffFixture(server, scenario.business);
    const { id: bookingId } = await createBookingFixture(scenario, { staffId });

    expect(await createChargeFixture(scenario.business, 2500, { bookingId })).toMatchObject({
      services: [{ name: 'Classic cut', priceCents: 2500 }],
      details: { staffId, customer: { name: 'Sam Ortiz' } },
    });
  });

  it('marks it done on payment, also before its start', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();

    await payNewCharge(scenario, 2500, { bookingId });

    expect(await getBookingStatus(scenario.business, bookingId)).toBe('done');
  });

  it('shows it as paid on the agenda', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();

    await payNewCharge(scenario, 2500, { bookingId });

    expect((await getAgenda(scenario.business)).bookings).toMatchObject([{ isPaid: true }]);
  });

  it('keeps it done while the charge is paid', async () => {
    const { bookingId, bookingUrl, ...scenario } = await createCheckoutScenario();
    await payNewCharge(scenario, 2500, { bookingId });

    const { body } = await scenario.business.owner.api.put(`${bookingUrl}/status`, {
      status: 'booked',
    });

    expect(body.code).toBe('booking_already_charged');
  });

  it("marks a contact's booking done at once", async () => {
    const { business } = await createBusinessAndCustomer(server);
    const contactId = await createContactFixture(server, business);
    const { id: bookingId } = await requireBody(requestStaffBooking(business, { contactId }));

    await createChargeFixture(business, 2500, { bookingId });

    expect(await getBookingStatus(business, bookingId)).toBe('done');
  });

  it('marks it done when its unscanned charge is recorded', async () => {
    const { business, bookingId } = await createCheckoutScenario();
    const { id } = await createChargeFixture(business, 2500, { bookingId });

    await business.owner.api.post(`/charges/${id}/record`, {});

    expect(await getBookingStatus(business, bookingId)).toBe('done');
  });

  it('refuses payment by another customer', async () => {
    const { business, bookingId } = await createCheckoutScenario();
    const { id } = await createChargeFixture(business, 2500, { bookingId });
    const { api } = await createUserFixture(server);

    expect((await api.post(`/charges/${id}/pay`)).body.code).toBe('charge_for_another_customer');
  });

  it("refuses another customer's reward", async () => {
    const { business, bookingId } = await createCheckoutScenario();
    const customer = await createUserFixture(server);
    const rewardId = await earnReward(server, { business, customer }, 1000);

    const response = await requestCharge(business, 2500, { bookingId, rewardId });

    expect(response.body.code).toBe('charge_for_another_customer');
  });

  it('refuses a second charge after payment', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();
    await payNewCharge(scenario, 2500, { bookingId });

    const response = await requestCharge(scenario.business, 2500, { bookingId });

    expect(response.body.code).toBe('booking_already_charged');
  });
});

describe("a booking's pending charge", () => {
  it('is shown to staff with its status', async () => {
    const { business, bookingId, bookingUrl } = await createCheckoutScenario();

    const { id } = await createChargeFixture(business, 2500, { bookingId });

    expect((await business.owner.api.get(bookingUrl)).body.details.charge).toEqual({
      id,
      status: 'pending',
    });
  });

  it('cannot be paid after the booking is cancelled', async () => {
    const { business, customer, bookingId } = await createCheckoutScenario();
    const { id } = await createChargeFixture(business, 2500, { bookingId });

    await requireBody(customer.api.post(`/bookings/${bookingId}/cancel`));

    expect((await customer.api.post(`/charges/${id}/pay`)).body.code).toBe('charge_cancelled');
  });

  it('cannot be paid after the booking is marked no-show', async () => {
    const { business, customer, bookingId } = await createCheckoutScenario();
    server.clock.setNow(toInstant('10:30'));
    const { id } = await createChargeFixture(business, 2500, { bookingId });

    await requireBody(
      business.owner.api.put(`/bookings/${bookingId}/status`, { status: 'no_show' }),
    );

    expect((await customer.api.post(`/charges/${id}/pay`)).body.code).toBe('charge_cancelled');
  });

  it('can be paid after the booking is moved', async () => {
    const { business, customer, bookingId } = await createCheckoutScenario();
    const { id } = await createChargeFixture(business, 2500, { bookingId });

    await requireBody(customer.api.patch(`/bookings/${bookingId}`, { start: toInstant('11:00') }));

    expect((await customer.api.post(`/charges/${id}/pay`)).body.outcome).toBe('visit_added');
  });

  it('does not survive a concurrent cancellation', async () => {
    const { business, bookingId } = await createCheckoutScenario();

    await Promise.all([
      requestCharge(business, 2500, { bookingId }),
      requireBody(business.owner.api.post(`/bookings/${bookingId}/cancel`)),
    ]);

    const { body } = await business.owner.api.get(`/businesses/${business.id}/charges/unpaid`);
    expect(body.items).toEqual([]);
  });
});

describe("voiding a booking's charge", () => {
  it('reopens the booking that the payment marked done', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();
    const { charge } = await payNewCharge(scenario, 25_000, { bookingId });

    await voidCharge(scenario.business, charge.id);

    expect(await getBookingStatus(scenario.business, bookingId)).toBe('booked');
  });

  it('cancels a future booking whose customer was deleted', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();
    const { charge } = await payNewCharge(scenario, 2500, { bookingId });
    await requireBody(scenario.customer.api.delete('/me'));

    await voidCharge(scenario.business, charge.id);

    expect(await getBookingStatus(scenario.business, bookingId)).toBe('cancelled');
  });

  it('cancels a future booking whose contact was deleted', async () => {
    const { business } = await createBusinessAndCustomer(server);
    const contactId = await createContactFixture(server, business);
    const { id: bookingId } = await requireBody(requestStaffBooking(business, { contactId }));
    const charge = await createChargeFixture(business, 2500, { bookingId });
    await requireBody(
      business.owner.api.delete(`/businesses/${business.id}/contacts/${contactId}`),
    );

    await voidCharge(business, charge.id);

    expect(await getBookingStatus(business, bookingId)).toBe('cancelled');
  });

  it('cancels a future booking whose member was deactivated, and notifies the customer', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const staffId = await createStaffFixture(server, scenario.business);
    const { id: bookingId } = await createBookingFixture(scenario, { staffId });
    const { charge } = await payNewCharge(scenario, 2500, { bookingId });
    await requireBody(requestDeactivation(scenario.business, staffId));

    await voidCharge(scenario.business, charge.id);

    expect(await getBookingStatus(scenario.business, bookingId)).toBe('cancelled');
    expect((await scenario.customer.api.get('/notifications')).body.items).toContainEqual(
      expect.objectContaining({ type: 'booking_cancelled' }),
    );
  });

  it('leaves done a booking that staff had marked done', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();
    server.clock.setNow(toInstant('10:30'));
    await scenario.business.owner.api.put(`/bookings/${bookingId}/status`, { status: 'done' });
    const { charge } = await payNewCharge(scenario, 25_000, { bookingId });

    await voidCharge(scenario.business, charge.id);

    expect(await getBookingStatus(scenario.business, bookingId)).toBe('done');
  });

  it('lets the booking be charged again', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();
    const { charge } = await payNewCharge(scenario, 25_000, { bookingId });
    await voidCharge(scenario.business, charge.id);

    expect((await payNewCharge(scenario, 2500, { bookingId })).outcome).toBe('visit_added');
  });

  it('keeps the customer visible to the business', async () => {
    const { bookingId, ...scenario } = await createCheckoutScenario();
    const { charge } = await payNewCharge(scenario, 25_000, { bookingId });

    expect((await voidCharge(scenario.business, charge.id)).client.name).toBe('Sam Ortiz');
  });
});
