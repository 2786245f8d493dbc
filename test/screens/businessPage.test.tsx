import { fireEvent } from '@testing-library/react-native';
import type { BusinessDetail } from '@/api/generated';
import { BEARD_TRIM, BUSINESS, MEMBER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import { buildBusinessDetail, buildReview } from '@dev/in-memory-server/features/DiscoveryFeature';
import { buildCard } from '@dev/in-memory-server/features/LoyaltyFeature';
import {
  createCustomerApp,
  enterText,
  launchApp,
  press,
  relaunchApp,
  screen,
} from '@test/renderApp';

const BUSINESS_PATH = `/businesses/${BUSINESS.id}`;
const LONG_MENU = Array.from({ length: 200 }, (_, index) => ({
  id: `service-${index}`,
  name: index === 199 ? 'Kératine treatment' : `Service ${index}`,
  priceCents: 1000,
  minutes: 15,
}));

async function openBusiness(overrides: Partial<BusinessDetail> = {}) {
  const app = createCustomerApp();
  app.server.records.discovery.businesses = [buildBusinessDetail(overrides)];
  await launchApp(app, BUSINESS_PATH);
  await screen.findByRole('heading', { name: 'Northside Barbers' });
  return app;
}

describe('Business page', () => {
  it("shows the customer's card progress", async () => {
    await openBusiness({ card: buildCard({ count: 7 }) });

    expect(screen.getByText('7/10')).toBeOnTheScreen();
  });

  it('totals the selected services', async () => {
    await openBusiness();

    await press(/Classic cut/, 'checkbox');
    await press(/Beard trim/, 'checkbox');

    expect(screen.getByText('$42.00')).toBeOnTheScreen();
    expect(screen.getByText('2 services · 45 min')).toBeOnTheScreen();
  });

  it('opens the slot picker with the selected services', async () => {
    await openBusiness();
    await press(/Beard trim/, 'checkbox');
    await press(/Classic cut/, 'checkbox');

    await press('Book');

    expect(screen).toHavePathname(`${BUSINESS_PATH}/book`);
    expect(screen.getSearchParams()).toMatchObject({ serviceIds: 'service-cut,service-beard' });
  });

  it('passes the member chosen under Team to the slot picker', async () => {
    await openBusiness();
    await press('Team', 'tab');
    await press(/Dana/);
    await press(/Beard trim/, 'checkbox');

    await press('Book');

    expect(screen.getSearchParams()).toMatchObject({ staffId: 'staff-dana' });
  });

  it('offers only the services of the chosen member', async () => {
    await openBusiness({ staff: [{ ...MEMBER_STAFF, serviceIds: [BEARD_TRIM.id] }] });
    await press('Team', 'tab');

    await press(/Dana/);

    expect(screen.getByText('Beard trim')).toBeOnTheScreen();
    expect(screen.queryByText('Classic cut')).toBeNull();
  });

  it('asks for a service when Book is pressed without one', async () => {
    await openBusiness();

    await press('Book');

    expect(screen.getByText('Pick at least one service to book.')).toBeOnTheScreen();
  });

  it('searches a menu of 200 services, ignoring case and accents', async () => {
    await openBusiness({ services: LONG_MENU });
    await press('See all 200 services');

    await enterText('Search services', ' KERATINE ');

    expect(await screen.findByText('Kératine treatment')).toBeOnTheScreen();
  });

  it('refuses an eleventh service', async () => {
    await openBusiness({ services: LONG_MENU });

    for (let index = 0; index < 11; index++) fireEvent.press(screen.getByText(`Service ${index}`));

    expect(screen.getByText('10 services · 2 h 30 min')).toBeOnTheScreen();
    expect(screen.getByText('One booking holds up to 10 services.')).toBeOnTheScreen();
  });

  it('shows the cached page offline', async () => {
    const app = await openBusiness();
    app.server.isReachable = false;

    await relaunchApp(app, BUSINESS_PATH);

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Classic cut')).toBeOnTheScreen();
  });

  it('explains a business that no longer exists', async () => {
    await launchApp(createCustomerApp(), '/businesses/closed');

    expect(await screen.findByText('This business has left Tenora')).toBeOnTheScreen();
  });
});

describe('Reviews', () => {
  const REVIEW_TO_REPLACE = {
    id: 'old-review',
    businessId: 'other',
    businessName: 'After Hours Cuts',
  };

  async function postReview() {
    await press('Review');
    await press('4 stars', 'radio');
    await enterText('Comment (optional)', 'Great cut ');
    await press('Post review');
  }

  it('acceptance 9: hides Review from a customer without a visit', async () => {
    await openBusiness({ canReview: false });

    await press('Reviews', 'tab');

    expect(screen.queryByRole('button', { name: /review/i })).toBeNull();
  });

  it('shows the star distribution', async () => {
    await openBusiness({ ratingAvg: 4.5, ratingCount: 4, starCounts: [0, 0, 1, 0, 3] });

    await press('Reviews', 'tab');

    expect(screen.getByLabelText('5 stars: 3 reviews')).toBeOnTheScreen();
  });

  it('lists every review on its own screen', async () => {
    await openBusiness({ ratingCount: 12, reviews: [buildReview({ authorName: null })] });
    await press('Reviews', 'tab');

    await press('See all 12 reviews');

    expect(screen).toHavePathname(`${BUSINESS_PATH}/reviews`);
    expect(await screen.findByText('Verified visitor')).toBeOnTheScreen();
  });

  it('shows a posted review on the business page', async () => {
    await openBusiness({ canReview: true });

    await postReview();
    await press('Reviews', 'tab');

    expect(await screen.findByText('Great cut')).toBeOnTheScreen();
  });

  it('requires stars', async () => {
    await openBusiness({ canReview: true });
    await press('Review');

    await press('Post review');

    expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('keeps the comment after a lost response', async () => {
    const app = await openBusiness({ canReview: true });
    app.server.loseNextResponse('saveReview');

    await postReview();

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Great cut ');
  });

  it('names the business whose review would be replaced', async () => {
    await openBusiness({ canReview: true, reviewToReplace: REVIEW_TO_REPLACE });

    await postReview();

    expect(await screen.findByText('Replace your review of After Hours Cuts?')).toBeOnTheScreen();
  });

  it('replaces the other review once confirmed', async () => {
    const app = await openBusiness({ canReview: true, reviewToReplace: REVIEW_TO_REPLACE });
    await postReview();

    await press('Replace review');

    expect(await screen.findByText('Review saved')).toBeOnTheScreen();
    expect(app.server.listRequests('saveReview').at(-1)?.body.replacesReviewId).toBe('old-review');
  });

  it("edits the stars and keeps the review's text", async () => {
    const app = await openBusiness({ canReview: true, ownReview: buildReview({ isOwn: true }) });
    await press('Edit review');
    await press('3 stars', 'radio');

    await press('Save changes');

    expect(app.server.listRequests('saveReview')[0]?.body).toEqual({
      stars: 3,
      text: 'Sharp fade.',
    });
  });

  it('deletes the review once confirmed', async () => {
    await openBusiness({ canReview: true, ownReview: buildReview({ isOwn: true }) });
    await press('Edit review');
    await press('Delete review');

    await press('Delete');

    expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
  });
});
