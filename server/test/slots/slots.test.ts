import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBookingFixture,
  listSlotTimes,
  requestBooking,
  requestSlots,
  requestTimeOff,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const ONE_HOUR_SERVICE = { services: [{ name: 'Colour', priceCents: 6000, minutes: 60 }] };
const TUESDAY_MORNING = { hours: [{ weekday: 2, open: '09:00', close: '09:30' }] };

describe('slots', () => {
  it.each([
    ['2027-03-13', '2027-03-13T15:00:00.000Z'],
    ['2027-03-15', '2027-03-15T14:00:00.000Z'],
  ])('books 10:00 on %s, beside a daylight saving change, at %s', async (date, expectedInstant) => {
    const scenario = await createBusinessAndCustomer(server);
    const { items } = await requireBody(requestSlots(scenario, { date }));

    const { start } = await createBookingFixture(scenario, { start: items[4].start });

    expect(start).toContain(`${date}T10:00:00`);
    expect(new Date(start).toISOString()).toBe(expectedInstant);
  });

  it('gives a slot past midnight to the date on which it starts', async () => {
    const hours = [{ weekday: 5, open: '20:00', close: '02:00' }];
    const scenario = await createBusinessAndCustomer(server, { ...ONE_HOUR_SERVICE, hours });

    expect((await listSlotTimes(scenario, { date: '2027-02-05' })).slice(-2)).toEqual([
      '23:30',
      '23:45',
    ]);
    expect(await listSlotTimes(scenario, { date: '2027-02-06' })).toEqual([
      '00:00',
      '00:15',
      '00:30',
      '00:45',
      '01:00',
    ]);
  });

  it('fits a service inside each interval of split hours', async () => {
    const hours = [
      { weekday: 2, open: '09:00', close: '13:00' },
      { weekday: 2, open: '14:00', close: '18:00' },
    ];
    const scenario = await createBusinessAndCustomer(server, { hours });

    const times = await listSlotTimes(scenario, { serviceIds: scenario.business.serviceIds.fade });

    expect(times.join(' ')).toContain('12:15 14:00');
    expect(times.at(-1)).toBe('17:15');
  });

  it('offers the times adjacent to a booking', async () => {
    const scenario = await createBusinessAndCustomer(server);

    await createBookingFixture(scenario, { start: toInstant('09:30') });

    expect((await listSlotTimes(scenario)).slice(0, 2)).toEqual(['09:00', '10:00']);
  });

  it('counts elapsed minutes across a daylight saving change', async () => {
    const hours = [{ weekday: 0, open: '01:00', close: '03:30' }];
    const scenario = await createBusinessAndCustomer(server, { ...ONE_HOUR_SERVICE, hours });

    expect(await listSlotTimes(scenario, { date: '2027-03-14' })).toEqual([
      '01:00',
      '01:15',
      '01:30',
    ]);
  });

  it.each([
    ['repeated', (ids: string[]) => ids],
    ['comma-separated', (ids: string[]) => ids.join(',')],
  ])('adds the minutes of %s serviceIds', async (_description, formatIds) => {
    const scenario = await createBusinessAndCustomer(server);
    const { cut, fade } = scenario.business.serviceIds;

    expect((await listSlotTimes(scenario, { serviceIds: formatIds([cut, fade]) })).at(-1)).toBe(
      '16:45',
    );
  });

  it('offers only future times today', async () => {
    const scenario = await createBusinessAndCustomer(server);
    server.clock.setNow(toInstant('10:00'));

    expect((await listSlotTimes(scenario))[0]).toBe('10:15');
  });

  it('offers the 90th day and not the 91st', async () => {
    const scenario = await createBusinessAndCustomer(server);

    expect(await listSlotTimes(scenario, { date: '2027-05-02' })).toHaveLength(35);
    expect(await listSlotTimes(scenario, { date: '2027-05-03' })).toEqual([]);
  });

  it('names the next day with a slot when a day has none', async () => {
    const scenario = await createBusinessAndCustomer(server, TUESDAY_MORNING);

    const { body } = await requestSlots(scenario, { date: '2027-02-03' });

    expect(body).toEqual({ items: [], nextAvailableDate: '2027-02-09' });
  });

  it('counts the time of the booking being moved as free', async () => {
    const scenario = await createBusinessAndCustomer(server, TUESDAY_MORNING);
    const booking = await createBookingFixture(scenario, { start: toInstant('09:00') });

    expect(await listSlotTimes(scenario, { bookingId: booking.id })).toEqual(['09:00']);
  });

  it("lets staff list slots for a customer's booking", async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business } = scenario;
    const booking = await createBookingFixture(scenario);

    expect(
      await listSlotTimes({ business, customer: business.owner }, { bookingId: booking.id }),
    ).toContain('10:00');
  });

  it("returns 404 for another customer's bookingId", async () => {
    const scenario = await createBusinessAndCustomer(server);
    const booking = await createBookingFixture(scenario);
    const customer = await createUserFixture(server);

    expect((await requestSlots({ ...scenario, customer }, { bookingId: booking.id })).status).toBe(
      404,
    );
  });

  it.each(['serviceIds', 'staffId'])(
    'returns 404 for an unknown id in %s',
    async (parameterName) => {
      const scenario = await createBusinessAndCustomer(server);

      expect((await requestSlots(scenario, { [parameterName]: randomUUID() })).status).toBe(404);
    },
  );

  it('returns 400 without serviceIds and bookingId', async () => {
    const { business, customer } = await createBusinessAndCustomer(server);

    const response = await customer.api.get(`/businesses/${business.id}/slots`, {
      date: '2027-02-02',
    });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'serviceIds' }] });
  });

  it('accepts a booking at every offered quarter hour and at no other', async () => {
    const hours = [
      { weekday: 2, open: '09:00', close: '12:00' },
      { weekday: 2, open: '13:00', close: '14:00' },
    ];
    const scenario = await createBusinessAndCustomer(server, { hours });
    await createStaffFixture(server, scenario.business, {
      hours: [{ weekday: 2, open: '11:15', close: '13:30' }],
    });
    await createBookingFixture(scenario, { start: toInstant('09:30') });
    await requestTimeOff(scenario.business, { startTime: '10:40', endTime: '13:15' });
    const offeredTimes = await listSlotTimes(scenario);

    const acceptedTimes = [];
    for (const hour of ['08', '09', '10', '11', '12', '13', '14']) {
      for (const time of ['00', '15', '30', '45'].map((minute) => `${hour}:${minute}`)) {
        const { status, body } = await requestBooking(scenario, { start: toInstant(time) });
        if (status !== 200) continue;
        acceptedTimes.push(time);
        await scenario.customer.api.post(`/bookings/${body.id}/cancel`);
      }
    }

    expect(offeredTimes).toEqual(['09:00', '10:00', '11:15', '11:30', '13:00', '13:15', '13:30']);
    expect(acceptedTimes).toEqual(offeredTimes);
  });
});
