import * as businessText from '@/components/businesses/businessText';
import { createAppWithBusinesses, openDiscover } from '@test/fixtures/discover';
import {
  advanceTime,
  createCustomerApp,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
} from '@test/renderApp';

const ADD_FAVOURITE = 'Add Northside Barbers to favourites';
const REMOVE_FAVOURITE = 'Remove Northside Barbers from favourites';

describe('Favourites', () => {
  it('fills the heart before the server answers', async () => {
    const app = createCustomerApp();
    app.server.delayResponses('addFavourite');
    await openDiscover(app);

    await pressControl(ADD_FAVOURITE);

    expect(screen.getByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
  });

  it('rolls the heart back, with a message, on failure', async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    app.server.isReachable = false;

    await pressControl(ADD_FAVOURITE);

    expect(await screen.findByText("We couldn't update your favourites")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: ADD_FAVOURITE })).toBeOnTheScreen();
  });

  it('sends a second toggle only after the first has been answered', async () => {
    const app = createCustomerApp();
    const releaseResponses = app.server.delayResponses('addFavourite');
    await openDiscover(app);
    await pressControl(ADD_FAVOURITE);
    await pressControl(REMOVE_FAVOURITE);
    expect(app.server.listRequests('removeFavourite')).toHaveLength(0);

    releaseResponses();
    await advanceTime(0);

    expect(app.server.listRequests('removeFavourite')).toHaveLength(1);
  });

  it("shows on Discover a heart filled on the business's page, without a refetch", async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    await pressControl(/^Northside Barbers/);
    await screen.findByRole('heading', { name: 'Northside Barbers' });

    await pressControl(ADD_FAVOURITE);
    await pressControl('Back');

    expect(screen.getByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
    expect(app.server.listRequests('listBusinesses')).toHaveLength(1);
  });

  it('re-renders no card when a heart is toggled', async () => {
    const describeRating = jest.spyOn(businessText, 'describeRating');
    await openDiscover(createCustomerApp());
    expect(describeRating).toHaveBeenCalled();
    describeRating.mockClear();

    await pressControl(ADD_FAVOURITE);

    expect(describeRating).not.toHaveBeenCalled();
  });

  it('keeps the heart after a cold start without a connection', async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    await pressControl(ADD_FAVOURITE);
    app.server.isReachable = false;

    await relaunchApp(app, '/discover');

    expect(await screen.findByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
  });

  it('keeps the heart when an older response arrives after the toggle', async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    const releaseResponses = app.server.delayResponses('listBusinesses');
    await enterText('Business or service', 'North');
    await advanceTime(500);
    await pressControl(ADD_FAVOURITE);

    releaseResponses();
    await advanceTime(0);

    expect(screen.getByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
  });

  it("shows the server's state at the next fetch after a lost response", async () => {
    const app = createCustomerApp();
    app.server.loseNextResponse('addFavourite');
    await openDiscover(app);
    await pressControl(ADD_FAVOURITE);
    await advanceTime(1000);

    await pressControl('Favourites');

    expect(await screen.findByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
  });

  it('shows the cached list, marked offline, after a cold start without a connection', async () => {
    const app = createAppWithBusinesses({ isFavourite: true });
    await launchApp(app, '/favourites');
    await screen.findByText('Northside Barbers');
    app.server.isReachable = false;

    await relaunchApp(app, '/favourites');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Northside Barbers')).toBeOnTheScreen();
  });

  it('drops a removed business from the Favourites screen', async () => {
    await launchApp(createAppWithBusinesses({ isFavourite: true }), '/favourites');

    await pressControl(REMOVE_FAVOURITE);

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});
