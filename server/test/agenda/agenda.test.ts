import { expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBookingFixture,
  getAgenda,
  listSlotTimes,
  requestClosure,
  requestScheduleChange,
  requestStaffBooking,
  requestTimeOff,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
  createStaffFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const TUESDAY_NIGHT = { hours: [{ weekday: 2, open: '20:00', close: '02:00' }] };

it('acceptance 10: a booking with anyone fills the agenda, and cancelling frees its slot', async () => {
  const scenario = await createBusinessAndCustomer(server);
  const { business, customer } = scenario;

  const booking = await createBookingFixture(scenario, { start: toInstant('10:00') });
  expect((await getAgenda(business)).bookings).toMatchObject([
    { id: booking.id, staffId: business.ownerStaffId, start: '2027-02-02T10:00:00-05:00' },
  ]);
  expect(await listSlotTimes(scenario)).not.toContain('10:00');

  const cancellation = await customer.api.post(`/bookings/${booking.id}/cancel`);
  expect(cancellation.body.status).toBe('cancelled');
  expect(await listSlotTimes(scenario)).toContain('10:00');
  expect((await getAgenda(business)).bookings).toEqual([]);
});

it("acceptance 12: a contact's booking appears in the column of a member without the app", async () => {
  const business = await createBusinessFixture(server);
  const staffId = await createStaffFixture(server, business, { displayName: 'Theo' });
  const contactId = await createContactFixture(server, business);

  await requireBody(requestStaffBooking(business, { staffId, contactId }));

  expect(await getAgenda(business)).toMatchObject({
    staff: [{ displayName: 'Marco Bellini' }, { id: staffId, displayName: 'Theo' }],
    bookings: [{ staffId, client: { kind: 'contact', id: contactId, name: 'Walter Reed' } }],
  });
});

it('shows a customer by name and photo only', async () => {
  const scenario = await createBusinessAndCustomer(server);
  await createBookingFixture(scenario);

  const { bookings } = await getAgenda(scenario.business);

  expect(bookings[0].client).toEqual({
    kind: 'customer',
    id: scenario.customer.id,
    name: 'Sam Ortiz',
    photoUrl: null,
  });
});

it("defaults to the business's today for a member without permissions", async () => {
  const business = await createBusinessFixture(server);
  const member = await createMemberFixture(server, business, []);
  server.clock.setNow('2027-02-02T03:00:00Z');

  const { body } = await member.api.get(`/businesses/${business.id}/agenda`);

  expect(body).toMatchObject({ now: '2027-02-01T22:00:00-05:00', days: [{ date: '2027-02-01' }] });
});

it('lists a booking that runs past midnight on both days', async () => {
  const scenario = await createBusinessAndCustomer(server, TUESDAY_NIGHT);

  const { id } = await createBookingFixture(scenario, { start: toInstant('23:45') });

  expect((await getAgenda(scenario.business)).bookings).toMatchObject([{ id }]);
  expect((await getAgenda(scenario.business, { startDate: '2027-02-03' })).bookings).toMatchObject([
    { id },
  ]);
});

it('lists a booking that ends at midnight on its own day only', async () => {
  const scenario = await createBusinessAndCustomer(server, TUESDAY_NIGHT);

  await createBookingFixture(scenario, { start: toInstant('23:30') });

  expect((await getAgenda(scenario.business, { startDate: '2027-02-03' })).bookings).toEqual([]);
});

it('splits overnight hours at midnight', async () => {
  const business = await createBusinessFixture(server, TUESDAY_NIGHT);

  const { days } = await getAgenda(business, { endDate: '2027-02-04' });

  expect(days.map((day) => day.openRanges)).toEqual([
    [{ startMinute: 1200, endMinute: 1440 }],
    [{ startMinute: 0, endMinute: 120 }],
    [],
  ]);
});

it('gives wall-clock minutes on a daylight saving day', async () => {
  const { days } = await getAgenda(await createBusinessFixture(server), {
    startDate: '2027-03-14',
  });

  expect(days[0].openRanges).toEqual([{ startMinute: 540, endMinute: 1080 }]);
});

it("draws a member's own hours and blocked time", async () => {
  const business = await createBusinessFixture(server);
  await requestScheduleChange(business, business.ownerStaffId, {
    hours: [{ weekday: 2, open: '11:00', close: '20:00' }],
  });
  await requestTimeOff(business, { label: 'Break', startTime: '12:00', endTime: '13:00' });

  const { days, timeOff } = await getAgenda(business);

  expect(days[0].staff[0].workingRanges).toEqual([
    { startMinute: 660, endMinute: 720 },
    { startMinute: 780, endMinute: 1080 },
  ]);
  expect(timeOff).toMatchObject([
    { label: 'Break', start: toInstant('12:00'), end: toInstant('13:00') },
  ]);
});

it('marks the day of a closure as closed', async () => {
  const business = await createBusinessFixture(server);

  await requestClosure(business, { label: 'Renovation' });

  expect(await getAgenda(business)).toMatchObject({
    days: [{ isClosed: true }],
    closures: [{ label: 'Renovation' }],
    timeOff: [],
  });
});

it("limits the bookings to one member's", async () => {
  const scenario = await createBusinessAndCustomer(server);
  const staffId = await createStaffFixture(server, scenario.business);
  await createBookingFixture(scenario);
  const { id } = await createBookingFixture(scenario, { staffId });

  expect((await getAgenda(scenario.business, { staffId })).bookings).toMatchObject([{ id }]);
});

it('omits a deactivated member who has no booking in the range', async () => {
  const business = await createBusinessFixture(server);
  await createStaffFixture(server, business, { active: false });

  expect((await getAgenda(business)).staff).toMatchObject([{ id: business.ownerStaffId }]);
});

it.each(['2027-02-01', '2027-03-05'])(
  'returns 400 for a range from 2027-02-02 to %s',
  async (endDate) => {
    const { id, owner } = await createBusinessFixture(server);

    const response = await owner.api.get(`/businesses/${id}/agenda`, {
      startDate: '2027-02-02',
      endDate,
    });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'endDate' }] });
  },
);
