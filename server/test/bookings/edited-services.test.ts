import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBookedScenario,
  listSlotTimes,
  requestBooking,
  toInstant,
} from '../support/booking-fixtures.js';
import type { BusinessAndCustomer } from '../support/fixtures.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function updateBookedService({ business }: BusinessAndCustomer, changes: object) {
  return requireBody(
    business.owner.api.patch(
      `/businesses/${business.id}/services/${business.serviceIds.cut}`,
      changes,
    ),
  );
}

describe('after its service is edited', () => {
  it('a booking and its charge keep $25 and 30 minutes', async () => {
    const scenario = await createBookedScenario(server);
    await updateBookedService(scenario, { priceCents: 3000, minutes: 45 });

    const booking = await requireBody(scenario.business.owner.api.get(scenario.bookingUrl));
    const charge = await createChargeFixture(scenario.business, booking.totalCents, {
      bookingId: booking.id,
    });

    expect(booking).toMatchObject({ totalCents: 2500, totalMinutes: 30, end: toInstant('10:30') });
    expect(charge).toMatchObject({
      amountCents: 2500,
      services: [{ priceCents: 2500, minutes: 30 }],
    });
  });

  it('a booking moves with its booked duration', async () => {
    const scenario = await createBookedScenario(server);
    await updateBookedService(scenario, { minutes: 45 });

    const lastTime = (await listSlotTimes(scenario, { bookingId: scenario.booking.id })).at(-1);
    const { body } = await scenario.customer.api.patch(scenario.bookingUrl, {
      start: toInstant('17:30'),
    });

    expect(lastTime).toBe('17:30');
    expect(body.end).toBe(toInstant('18:00'));
  });
});

describe('after its service is deactivated', () => {
  it('a booking opens, moves and cancels', async () => {
    const scenario = await createBookedScenario(server);
    const { customer, booking, bookingUrl } = scenario;

    await updateBookedService(scenario, { active: false });

    expect((await customer.api.get(bookingUrl)).body.status).toBe('booked');
    expect(await listSlotTimes(scenario, { bookingId: booking.id })).toContain('11:00');
    expect((await customer.api.patch(bookingUrl, { start: toInstant('11:00') })).body.status).toBe(
      'rescheduled',
    );
    expect((await customer.api.post(`${bookingUrl}/cancel`)).body.status).toBe('cancelled');
  });

  it('a new booking gets 422', async () => {
    const scenario = await createBookedScenario(server);
    await updateBookedService(scenario, { active: false });

    const { body } = await requestBooking(scenario, { start: toInstant('11:00') });

    expect(body).toMatchObject({ status: 422, code: 'service_inactive' });
  });
});
