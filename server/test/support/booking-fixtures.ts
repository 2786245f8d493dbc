import { randomUUID } from 'node:crypto';
import { requireBody } from '../../dev/api-client.js';
import {
  type BusinessAndCustomer,
  type BusinessFixture,
  createBusinessAndCustomer,
} from './fixtures.js';
import type { TestServer } from './test-server.js';

/** The Tuesday after `DEFAULT_NOW`. */
export const BOOKING_DATE = '2027-02-02';

/** Returns `time` (HH:MM) on a winter date in New York, as the API formats it. */
export function toInstant(time: string, date = BOOKING_DATE) {
  return `${date}T${time}:00-05:00`;
}

/** Requests a 30-minute cut with anyone at 10:00 on `BOOKING_DATE`, as `customer`. */
export function requestBooking({ business, customer }: BusinessAndCustomer, fields: object = {}) {
  return customer.api.post('/bookings', {
    id: randomUUID(),
    businessId: business.id,
    serviceIds: [business.serviceIds.cut],
    start: toInstant('10:00'),
    ...fields,
  });
}

export function createBookingFixture(scenario: BusinessAndCustomer, fields: object = {}) {
  return requireBody(requestBooking(scenario, fields));
}

/** Requests the same booking as the owner. `fields` names the `contactId` or `customerId`. */
export function requestStaffBooking(business: BusinessFixture, fields: object) {
  return requestBooking({ business, customer: business.owner }, fields);
}

export function requestSlots({ business, customer }: BusinessAndCustomer, query: object = {}) {
  return customer.api.get(`/businesses/${business.id}/slots`, {
    serviceIds: business.serviceIds.cut,
    date: BOOKING_DATE,
    ...query,
  });
}

/** Returns the slots' wall-clock times as HH:MM. */
export async function listSlotTimes(
  scenario: BusinessAndCustomer,
  query: object = {},
): Promise<string[]> {
  const { items } = await requireBody(requestSlots(scenario, query));
  return items.map((slot) => slot.start.slice(11, 16));
}

export function getAgenda(business: BusinessFixture, query: object = {}) {
  return requireBody(
    business.owner.api.get(`/businesses/${business.id}/agenda`, {
      startDate: BOOKING_DATE,
      ...query,
    }),
  );
}

/** Requests the whole of `BOOKING_DATE` off for the owner. */
export function requestTimeOff(business: BusinessFixture, fields: object = {}) {
  return business.owner.api.post(`/businesses/${business.id}/time-off`, {
    id: randomUUID(),
    staffId: business.ownerStaffId,
    startDate: BOOKING_DATE,
    endDate: BOOKING_DATE,
    ...fields,
  });
}

/** Requests a closure for the whole of `BOOKING_DATE`. */
export function requestClosure(business: BusinessFixture, fields: object = {}) {
  return business.owner.api.post(`/businesses/${business.id}/closures`, {
    id: randomUUID(),
    startDate: BOOKING_DATE,
    endDate: BOOKING_DATE,
    ...fields,
  });
}

export function requestScheduleChange(
  business: BusinessFixture,
  staffId: string,
  schedule: object,
) {
  return business.owner.api.patch(`/businesses/${business.id}/staff/${staffId}/schedule`, schedule);
}

/** A scenario whose customer already holds the booking of `requestBooking`. */
export async function createBookedScenario(
  server: TestServer,
  fields: object = {},
  businessOverrides: object = {},
) {
  const scenario = await createBusinessAndCustomer(server, businessOverrides);
  const booking = await createBookingFixture(scenario, fields);
  return { ...scenario, booking, bookingUrl: `/bookings/${booking.id}` };
}
