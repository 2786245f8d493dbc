import { buildReview } from '@dev/in-memory-server/features/DiscoveryFeature';
import { BUSINESS_PATH, openBusiness } from '@test/fixtures/businessPage';
import { enterText, pressControl, screen } from '@test/renderApp';

describe('Reviews', () => {
  const REVIEW_TO_REPLACE = {
    id: 'old-review',
    businessId: 'other',
    businessName: 'After Hours Cuts',
  };

  async function postReview() {
    await pressControl('Review');
    await pressControl('4 stars', 'radio');
    await enterText('Comment (optional)', 'Great cut ');
    await pressControl('Post review');
  }

  it('acceptance 9: hides Review from a customer without a visit', async () => {
    await openBusiness({ canReview: false });

    await pressControl('Reviews', 'tab');

    expect(screen.queryByRole('button', { name: /review/i })).toBeNull();
  });

  it('shows the star distribution', async () => {
    await openBusiness({ ratingAvg: 4.5, ratingCount: 4, starCounts: [0, 0, 1, 0, 3] });

    await pressControl('Reviews', 'tab');

    expect(screen.getByLabelText('5 stars: 3 reviews')).toBeOnTheScreen();
  });

  it('lists every review on its own screen', async () => {
    await openBusiness({ ratingCount: 12, reviews: [buildReview({ authorName: null })] });
    await pressControl('Reviews', 'tab');

    await pressControl('See all 12 reviews');

    expect(screen).toHavePathname(`${BUSINESS_PATH}/reviews`);
    expect(await screen.findByText('Verified visitor')).toBeOnTheScreen();
  });

  it('shows a posted review on the business page', async () => {
    await openBusiness({ canReview: true });

    await postReview();
    await pressControl('Reviews', 'tab');

    expect(await screen.findByText('Great cut')).toBeOnTheScreen();
  });

  it('requires stars', async () => {
    await openBusiness({ canReview: true });
    await pressControl('Review');

    await pressControl('Post review');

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

    await pressControl('Replace review');

    expect(await screen.findByText('Review saved')).toBeOnTheScreen();
    expect(app.server.listRequests('saveReview').at(-1)?.body.replacesReviewId).toBe('old-review');
  });

  it("edits the stars and keeps the review's text", async () => {
    const app = await openBusiness({ canReview: true, ownReview: buildReview({ isOwn: true }) });
    await pressControl('Edit review');
    await pressControl('3 stars', 'radio');

    await pressControl('Save changes');

    expect(app.server.listRequests('saveReview')[0]?.body).toEqual({
      stars: 3,
      text: 'Sharp fade.',
    });
  });

  it('deletes the review once confirmed', async () => {
    await openBusiness({ canReview: true, ownReview: buildReview({ isOwn: true }) });
    await pressControl('Edit review');
    await pressControl('Delete your review');

    await pressControl('Delete review');

    expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
  });
});
