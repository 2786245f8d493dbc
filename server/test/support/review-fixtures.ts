import { requireBody } from '../../dev/api-client.js';
import { type LoyaltyFixture, payNewCharge } from './loyalty-fixtures.js';

export function requestReview({ business, customer }: LoyaltyFixture, body: object) {
  return customer.api.put(`/businesses/${business.id}/review`, body);
}

/** Pays a visit that counts, and reviews the business. */
export async function createReviewFixture(fixture: LoyaltyFixture, stars: number) {
  await payNewCharge(fixture, 500);
  return requireBody(requestReview(fixture, { stars }));
}
