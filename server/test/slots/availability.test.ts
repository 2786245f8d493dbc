import { describe, expect, it } from 'vitest';
import { createBookingFixture, requestClosure } from '../support/booking-fixtures.js';
import {
  type BusinessAndCustomer,
  createBusinessAndCustomer,
  createStaffFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function requestAvailability({ business, customer }: BusinessAndCustomer, query: object = {}) {
  return customer.api.get(`/businesses/${business.id}/availability`, {
    serviceIds: business.serviceIds.cut,
    ...query,
  });
}

describe('availability', () => {
  it('tells available, full and closed days apart', async () => {
    const hours = [2, 3].map((weekday) => ({ weekday, open: '10:00', close: '10:30' }));
    const scenario = await createBusinessAndCustomer(server, { hours });
    await createBookingFixture(scenario);

    const { body } = await requestAvailability(scenario, {
      startDate: '2027-02-02',
      endDate: '2027-02-04',
    });

    expect(body.items).toEqual([
      { date: '2027-02-02', status: 'full', isAvailable: false },
      { date: '2027-02-03', status: 'available', isAvailable: true },
      { date: '2027-02-04', status: 'closed', isAvailable: false },
    ]);
  });

  it('finds the next available date after the requested range', async () => {
    const scenario = await createBusinessAndCustomer(server);
    await requestClosure(scenario.business, { endDate: '2027-02-20' });

    const { body } = await requestAvailability(scenario, {
      startDate: '2027-02-02',
      endDate: '2027-02-08',
    });

    expect(body.nextAvailableDate).toBe('2027-02-21');
  });

  it('has no next available date for a business without hours', async () => {
    const scenario = await createBusinessAndCustomer(server, { hours: [] });

    expect((await requestAvailability(scenario)).body.nextAvailableDate).toBeNull();
  });

  it('covers every bookable day by default', async () => {
    const { body } = await requestAvailability(await createBusinessAndCustomer(server));

    expect(body).toMatchObject({ today: '2027-02-01', lastBookableDate: '2027-05-02' });
    expect(body.items.filter((day) => day.isAvailable)).toHaveLength(91);
  });

  it('lists only the members who can be booked for the services', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business } = scenario;
    await createStaffFixture(server, business, { serviceIds: [business.serviceIds.beard] });

    expect((await requestAvailability(scenario)).body.staff).toEqual([
      { id: business.ownerStaffId, name: 'Marco Bellini', photoUrl: null },
    ]);
  });

  it('returns 400 for a range of 93 days', async () => {
    const scenario = await createBusinessAndCustomer(server);

    expect(
      (await requestAvailability(scenario, { startDate: '2027-02-01', endDate: '2027-05-04' }))
        .status,
    ).toBe(400);
  });
});
