import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countStatuses } from '../support/count-statuses.js';
import { getBusinessDetail, markBusinessClosed } from '../support/discovery-fixtures.js';
import {
  type BusinessFixture,
  createBusinessAndCustomer,
  createBusinessFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { payNewCharge } from '../support/loyalty-fixtures.js';
import { createReviewFixture, requestReview } from '../support/review-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** A new customer who gave `reviewedBusiness` 2 stars and has a counted visit at `business`. */
async function createReviewer(reviewedBusiness: BusinessFixture, business: BusinessFixture) {
  const customer = await createUserFixture(server);
  const review = await createReviewFixture({ business: reviewedBusiness, customer }, 2);
  await payNewCharge({ business, customer }, 500);
  return { customer, business, reviewedBusiness, reviewId: review.id };
}

async function createReplacementFixture(overrides = {}) {
  return createReviewer(
    await createBusinessFixture(server, { name: 'Barber A' }),
    await createBusinessFixture(server, overrides),
  );
}

function getRating(business: BusinessFixture) {
  return getBusinessDetail(business.owner, business);
}

describe('a second review in one category', () => {
  it('is announced on the business page', async () => {
    const { customer, business, reviewId } = await createReplacementFixture();

    expect(await getBusinessDetail(customer, business)).toMatchObject({
      ownReview: null,
      reviewToReplace: { id: reviewId, businessName: 'Barber A' },
    });
  });

  it.each([
    ['no', undefined],
    ['another', randomUUID()],
  ])('is refused with %s replacesReviewId', async (_description, replacesReviewId) => {
    const fixture = await createReplacementFixture();

    expect(await requestReview(fixture, { stars: 5, replacesReviewId })).toMatchObject({
      status: 422,
      body: {
        code: 'review_replacement_unconfirmed',
        conflict: { id: fixture.reviewId, name: 'Barber A' },
      },
    });
  });

  it('recomputes both ratings once confirmed', async () => {
    const fixture = await createReplacementFixture();

    await requestReview(fixture, { stars: 5, replacesReviewId: fixture.reviewId });

    expect(await getRating(fixture.reviewedBusiness)).toMatchObject({
      ratingAvg: 0,
      ratingCount: 0,
    });
    expect(await getRating(fixture.business)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it('returns the same review when the confirmed request is repeated', async () => {
    const fixture = await createReplacementFixture();
    const request = { stars: 5, replacesReviewId: fixture.reviewId };
    const { body } = await requestReview(fixture, request);

    expect(await requestReview(fixture, request)).toMatchObject({ status: 200, body });
  });

  it('replaces the review of a closed business', async () => {
    const fixture = await createReplacementFixture();
    await markBusinessClosed(server, fixture.reviewedBusiness);

    const response = await requestReview(fixture, { stars: 5, replacesReviewId: fixture.reviewId });

    expect(response.status).toBe(200);
  });
});

it('keeps a review in another category', async () => {
  const fixture = await createReplacementFixture({ category: 'spa' });

  await requestReview(fixture, { stars: 5, replacesReviewId: fixture.reviewId });

  expect(await getRating(fixture.reviewedBusiness)).toMatchObject({ ratingCount: 1 });
  expect(await getRating(fixture.business)).toMatchObject({ ratingCount: 1 });
});

describe('concurrency', () => {
  it('keeps both ratings right when customers replace reviews in opposite directions', async () => {
    const first = await createBusinessFixture(server);
    const second = await createBusinessFixture(server);
    const reviewers = await Promise.all(
      Array.from({ length: 15 }, (_, index) =>
        index % 3 === 0 ? createReviewer(first, second) : createReviewer(second, first),
      ),
    );

    const responses = await Promise.all(
      reviewers.map((reviewer) =>
        requestReview(reviewer, { stars: 5, replacesReviewId: reviewer.reviewId }),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 200: 15 });
    expect(await getRating(first)).toMatchObject({ ratingAvg: 5, starCounts: [0, 0, 0, 0, 10] });
    expect(await getRating(second)).toMatchObject({ ratingAvg: 5, starCounts: [0, 0, 0, 0, 5] });
  });

  it("accepts one of a customer's two first reviews in a category", async () => {
    const first = await createBusinessAndCustomer(server);
    const second = { ...first, business: await createBusinessFixture(server) };
    await payNewCharge(first, 500);
    await payNewCharge(second, 500);

    const responses = await Promise.all(
      [first, second].map((fixture) => requestReview(fixture, { stars: 5 })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 1 });
  });
});
