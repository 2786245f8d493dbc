import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBookedScenario,
  createBookingFixture,
  listSlotTimes,
  requestBooking,
  requestClosure,
  requestTimeOff,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createMemberFixture,
  createStaffFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, joinRoom, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();

describe('time off', () => {
  it('removes the slots that it overlaps', async () => {
    const scenario = await createBusinessAndCustomer(server);

    await requestTimeOff(scenario.business, { startTime: '09:30', endTime: '17:30' });

    expect(await listSlotTimes(scenario)).toEqual(['09:00', '17:30']);
  });

  it('makes anyone skip the member', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const staffId = await createStaffFixture(server, scenario.business);

    await requestTimeOff(scenario.business);

    expect((await createBookingFixture(scenario)).staffId).toBe(staffId);
  });

  it('covers whole local days across a daylight saving change', async () => {
    const business = await createBusinessFixture(server);

    const { body } = await requestTimeOff(business, {
      startDate: '2027-03-13',
      endDate: '2027-03-14',
    });

    expect(body).toMatchObject({
      start: '2027-03-13T00:00:00-05:00',
      end: '2027-03-15T00:00:00-04:00',
      endDate: '2027-03-14',
      isAllDay: true,
    });
  });

  it("returns the member's overlapping bookings, unchanged", async () => {
    const scenario = await createBookedScenario(server);
    const { business, booking } = scenario;
    await createBookingFixture(scenario, { start: toInstant('11:00') });
    await createBookingFixture(scenario, { staffId: await createStaffFixture(server, business) });

    const { body } = await requestTimeOff(business, { startTime: '10:15', endTime: '11:00' });

    expect(body.affectedBookings).toMatchObject([{ id: booking.id, status: 'booked' }]);
  });

  it('frees its slots when deleted', async () => {
    const scenario = await createBusinessAndCustomer(server);
    const { business } = scenario;
    const { id } = await requireBody(requestTimeOff(business));

    await business.owner.api.delete(`/businesses/${business.id}/time-off/${id}`);

    expect(await listSlotTimes(scenario)).toHaveLength(35);
  });

  it('is listed soonest first, until it ends', async () => {
    const business = await createBusinessFixture(server);
    const url = `/businesses/${business.id}/time-off`;
    await requestTimeOff(business, {
      label: 'Course',
      startDate: '2027-02-09',
      endDate: '2027-02-09',
    });
    await requestTimeOff(business, { label: 'Dentist' });
    await requestTimeOff(business, {
      label: 'Ended',
      startDate: '2027-01-31',
      endDate: '2027-01-31',
    });
    await requestClosure(business);

    const firstPage = await requireBody(business.owner.api.get(url, { limit: '1' }));
    const lastPage = await requireBody(
      business.owner.api.get(url, { cursor: firstPage.nextCursor }),
    );

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { label: 'Dentist' },
      { label: 'Course' },
    ]);
  });

  it('returns the existing record for a repeated request', async () => {
    const business = await createBusinessFixture(server);
    const timeOff = await requireBody(requestTimeOff(business));

    expect((await requestTimeOff(business, { id: timeOff.id })).body).toEqual(timeOff);
  });

  it('refuses the same id with other content', async () => {
    const business = await createBusinessFixture(server);
    const timeOff = await requireBody(requestTimeOff(business));

    expect((await requestTimeOff(business, { id: timeOff.id, label: 'Other' })).body.code).toBe(
      'id_conflict',
    );
  });

  it.each([
    [{ endDate: '2027-02-01' }, 'endDate'],
    [{ startTime: '12:00', endTime: '12:00' }, 'endTime'],
  ])('returns 400 for the empty range %j', async (fields, path) => {
    const { body } = await requestTimeOff(await createBusinessFixture(server), fields);

    expect(body).toMatchObject({ status: 400, errors: [{ path }] });
  });

  it("returns 404 for another business's member", async () => {
    const { ownerStaffId } = await createBusinessFixture(server);

    expect(
      (await requestTimeOff(await createBusinessFixture(server), { staffId: ownerStaffId })).status,
    ).toBe(404);
  });

  it('emits schedule:changed', async () => {
    const business = await createBusinessFixture(server);
    const socket = await connectSocket(server, business.owner.token);
    await joinRoom(socket, `business:${business.id}`);
    const event = waitForEvent(socket, 'schedule:changed');

    await requestTimeOff(business);

    expect(await event).toEqual({ businessId: business.id });
  });
});

describe('a closure', () => {
  it('refuses bookings with every member', async () => {
    const scenario = await createBusinessAndCustomer(server);
    await createStaffFixture(server, scenario.business);

    await requestClosure(scenario.business);

    expect((await requestBooking(scenario)).body.code).toBe('outside_hours');
  });

  it("returns every member's overlapping bookings", async () => {
    const scenario = await createBookedScenario(server);
    await createBookingFixture(scenario, {
      staffId: await createStaffFixture(server, scenario.business),
    });

    expect((await requestClosure(scenario.business)).body.affectedBookings).toHaveLength(2);
  });

  it('is listed until the owner deletes it', async () => {
    const business = await createBusinessFixture(server);
    const url = `/businesses/${business.id}/closures`;
    const { id } = await requireBody(requestClosure(business));
    expect((await business.owner.api.get(url)).body.items).toMatchObject([{ id, staffId: null }]);

    await business.owner.api.delete(`${url}/${id}`);

    expect((await business.owner.api.get(url)).body.items).toEqual([]);
  });

  it('cannot be deleted with the agenda permission through either route', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['agenda']);
    const { id } = await requireBody(requestClosure(business));

    expect((await member.api.delete(`/businesses/${business.id}/closures/${id}`)).status).toBe(403);
    expect((await member.api.delete(`/businesses/${business.id}/time-off/${id}`)).status).toBe(404);
  });
});
