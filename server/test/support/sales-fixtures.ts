import { requireBody } from '../../dev/api-client.js';
import type { BusinessFixture } from './fixtures.js';
import { createChargeFixture } from './loyalty-fixtures.js';
import { setNowKeepingSessions, type TestServer } from './test-server.js';

export function createWalkInSale(
  business: BusinessFixture,
  subtotalCents: number,
  fields: object = {},
) {
  return createChargeFixture(business, subtotalCents, { isWalkIn: true, ...fields });
}

/** Records one walk-in sale at each instant, and leaves the clock at the last one. */
export async function createSalesAt(
  server: TestServer,
  business: BusinessFixture,
  centsByInstant: Record<string, number>,
) {
  for (const [instant, subtotalCents] of Object.entries(centsByInstant)) {
    await setNowKeepingSessions(server, instant);
    await createWalkInSale(business, subtotalCents);
  }
}

export function getSalesSummary(business: BusinessFixture, period: string, date?: string) {
  return requireBody(
    business.owner.api.get(`/businesses/${business.id}/sales`, { period, ...(date && { date }) }),
  );
}

export function requestSale(business: BusinessFixture, chargeId: string, user = business.owner) {
  return user.api.get(`/businesses/${business.id}/sales/charges/${chargeId}`);
}

export function requestVoid(business: BusinessFixture, chargeId: string, user = business.owner) {
  return user.api.post(`/charges/${chargeId}/void`);
}

export function voidCharge(business: BusinessFixture, chargeId: string) {
  return requireBody(requestVoid(business, chargeId));
}
