import { requireBody } from '../../dev/api-client.js';
import type { BusinessAndCustomer } from './fixtures.js';
import { payNewCharge } from './loyalty-fixtures.js';

export function requestReview({ business, customer }: BusinessAndCustomer, body: object) {
  return customer.api.put(`/businesses/${business.id}/review`, body);
}

/** Pays a visit that counts, and reviews the business. */
export async function createReviewFixture(fixture: BusinessAndCustomer, stars: number) {
  await payNewCharge(fixture, 500);
  return requireBody(requestReview(fixture, { stars }));
}
