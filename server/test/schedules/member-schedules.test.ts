import { expect, it } from 'vitest';
import {
  createBookedScenario,
  createBookingFixture,
  listSlotTimes,
  requestScheduleChange,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createMemberFixture,
  createStaffFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const TUESDAY_EVENING = [{ weekday: 2, open: '17:00', close: '21:00' }];

it("defaults to the business's hours and every service", async () => {
  const { id, owner, ownerStaffId, hours } = await createBusinessFixture(server);

  const { body } = await owner.api.get(`/businesses/${id}/staff/${ownerStaffId}/schedule`);

  expect(body).toMatchObject({
    hours: null,
    serviceIds: null,
    businessHours: hours,
    canEdit: true,
  });
});

it("offers slots only inside both the member's and the business's hours", async () => {
  const scenario = await createBusinessAndCustomer(server);

  await requestScheduleChange(scenario.business, scenario.business.ownerStaffId, {
    hours: TUESDAY_EVENING,
  });

  expect(await listSlotTimes(scenario)).toEqual(['17:00', '17:15', '17:30']);
});

it("restores the business's hours with null", async () => {
  const scenario = await createBusinessAndCustomer(server);
  const { business } = scenario;
  await requestScheduleChange(business, business.ownerStaffId, { hours: TUESDAY_EVENING });

  await requestScheduleChange(business, business.ownerStaffId, { hours: null });

  expect(await listSlotTimes(scenario)).toHaveLength(35);
});

it('keeps the hours when only the services change', async () => {
  const business = await createBusinessFixture(server);
  await requestScheduleChange(business, business.ownerStaffId, { hours: TUESDAY_EVENING });

  const { body } = await requestScheduleChange(business, business.ownerStaffId, {
    serviceIds: [business.serviceIds.cut],
  });

  expect(body).toMatchObject({ hours: TUESDAY_EVENING, serviceIds: [business.serviceIds.cut] });
});

it('returns the bookings outside the new hours, unchanged', async () => {
  const scenario = await createBookedScenario(server);
  const { business, booking } = scenario;
  await createBookingFixture(scenario, { start: toInstant('17:00') });

  const { body } = await requestScheduleChange(business, business.ownerStaffId, {
    hours: TUESDAY_EVENING,
  });

  expect(body.affectedBookings).toMatchObject([{ id: booking.id, status: 'booked' }]);
});

it('returns the bookings for a service that the member no longer performs', async () => {
  const { business, booking } = await createBookedScenario(server);

  const { body } = await requestScheduleChange(business, business.ownerStaffId, {
    serviceIds: [business.serviceIds.beard],
  });

  expect(body.affectedBookings).toMatchObject([{ id: booking.id }]);
});

it("returns 404 for another business's service", async () => {
  const business = await createBusinessFixture(server);
  const { serviceIds } = await createBusinessFixture(server);

  expect(
    (await requestScheduleChange(business, business.ownerStaffId, { serviceIds: [serviceIds.cut] }))
      .status,
  ).toBe(404);
});

it('lets a holder of team edit a colleague, but neither the owner nor themselves', async () => {
  const business = await createBusinessFixture(server);
  const manager = await createMemberFixture(server, business, ['team']);
  const staffIds = [
    await createStaffFixture(server, business),
    business.ownerStaffId,
    manager.staffId,
  ];

  const responses = await Promise.all(
    staffIds.map((staffId) =>
      manager.api.patch(`/businesses/${business.id}/staff/${staffId}/schedule`, { hours: [] }),
    ),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 403, 403]);
});
