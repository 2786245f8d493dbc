import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { abbreviateName } from '../../src/reviews/review-rules.js';
import { ReviewsService } from '../../src/reviews/reviews.service.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import { getBusinessDetail, listAllItems } from '../support/discovery-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { payNewCharge } from '../support/loyalty-fixtures.js';
import { createReviewFixture, requestReview } from '../support/review-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createReviewedBusiness(starValues: number[], overrides = {}) {
  const business = await createBusinessFixture(server, overrides);
  for (const stars of starValues) {
    await createReviewFixture({ business, customer: await createUserFixture(server) }, stars);
    server.clock.advanceBy(MINUTE_MS);
  }
  return business;
}

describe('writing', () => {
  it('returns the review with a first name and an initial', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 500);

    const { body } = await requestReview(fixture, { stars: 5, text: ' Great cut ' });

    expect(body).toMatchObject({
      stars: 5,
      text: 'Great cut',
      authorName: 'Sam O.',
      createdAt: '2027-02-01T08:00:00-05:00',
      isOwn: true,
    });
  });

  it('refuses a customer whose only visit did not count', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 200);

    expect(await requestReview(fixture, { stars: 5 })).toMatchObject({
      status: 422,
      body: { code: 'review_requires_visit' },
    });
  });

  it('refuses a customer who has since joined the team', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 500);
    await createStaffFixture(server, fixture.business, { userId: fixture.customer.id });

    expect(await requestReview(fixture, { stars: 5 })).toMatchObject({
      status: 422,
      body: { code: 'own_business' },
    });
  });

  it.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['half a star', { stars: 4.5 }],
    ['501 characters', { stars: 5, text: 'a'.repeat(501) }],
  ])('returns 400 for %s', async (_description, body) => {
    expect((await requestReview(await createBusinessAndCustomer(server), body)).status).toBe(400);
  });

  it('edits the existing review on a second write', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { id } = await createReviewFixture(fixture, 2);

    await requestReview(fixture, { stars: 4, text: 'Better' });

    expect(await getBusinessDetail(fixture.customer, fixture.business)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      ownReview: { id, stars: 4, text: 'Better' },
    });
  });
});

describe('deleting', () => {
  it("removes only the caller's review from the rating", async () => {
    const business = await createReviewedBusiness([5]);
    const customer = await createUserFixture(server);
    await createReviewFixture({ business, customer }, 1);

    await customer.api.delete(`/businesses/${business.id}/review`);

    expect(await getBusinessDetail(customer, business)).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      ownReview: null,
    });
  });

  it('succeeds when there is no review', async () => {
    const { business, customer } = await createBusinessAndCustomer(server);

    expect((await customer.api.delete(`/businesses/${business.id}/review`)).status).toBe(200);
  });

  it("erases all of a customer's reviews from the ratings", async () => {
    const { business, customer } = await createBusinessAndCustomer(server);
    const spa = await createReviewedBusiness([4], { category: 'spa' });
    await createReviewFixture({ business, customer }, 1);
    await createReviewFixture({ business: spa, customer }, 1);

    await server.app.get(ReviewsService).eraseCustomerReviews(customer.id);

    expect(await getBusinessDetail(customer, business)).toMatchObject({
      ratingAvg: 0,
      ratingCount: 0,
    });
    expect(await getBusinessDetail(customer, spa)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });
});

describe('reading', () => {
  it('shows the average and the star distribution', async () => {
    const business = await createReviewedBusiness([5, 5, 4, 1]);

    expect(await getBusinessDetail(business.owner, business)).toMatchObject({
      ratingAvg: 3.75,
      ratingCount: 4,
      starCounts: [1, 0, 0, 1, 2],
    });
  });

  it('shows the five newest reviews on the business page', async () => {
    const business = await createReviewedBusiness([1, 1, 2, 3, 4, 5]);

    const { reviews } = await getBusinessDetail(business.owner, business);

    expect(reviews.map((review) => review.stars)).toEqual([5, 4, 3, 2, 1]);
  });

  it('pages through the reviews newest first', async () => {
    const { id, owner } = await createReviewedBusiness([1, 2, 3]);

    const reviews = await listAllItems(owner.api, `/businesses/${id}/reviews`, { limit: '2' });

    expect(reviews.map((review) => review.stars)).toEqual([3, 2, 1]);
  });

  it.each(['doctor', 'dentist'])('does not identify the author at a %s', async (category) => {
    const { id, owner } = await createReviewedBusiness([5], { category });

    const { items } = await requireBody(owner.api.get(`/businesses/${id}/reviews`));

    expect(items).toEqual([
      {
        id: expect.any(String),
        stars: 5,
        text: '',
        createdAt: '2027-02-01T08:00:00-05:00',
        authorName: null,
        authorPhotoUrl: null,
        isOwn: false,
      },
    ]);
  });

  it.each([
    ['Cher', 'Cher'],
    ['Ana de la cruz', 'Ana C.'],
    ['Léa Évrard', 'Léa É.'],
    ['Sam Ortiz 💈', 'Sam O.'],
  ])('abbreviates %s to %s', (name, expectedName) => {
    expect(abbreviateName(name)).toBe(expectedName);
  });
});
