import { fireEvent } from '@testing-library/react-native';
import type { BusinessDetail } from '@/api/generated';
import * as businessText from '@/components/businesses/businessText';
import type { Coordinates } from '@/device/device';
import { buildBusinessDetail } from '@dev/in-memory-server/features/DiscoveryFeature';
import { buildCard } from '@dev/in-memory-server/features/LoyaltyFeature';
import {
  advanceTime,
  createCustomerApp,
  enterText,
  launchApp,
  press,
  relaunchApp,
  screen,
  type TestApp,
} from '@test/renderApp';

const SPA = { id: 'spa', name: 'Stillwater Spa', category: 'spa' } as const;
const ADD_FAVOURITE = 'Add Northside Barbers to favourites';
const REMOVE_FAVOURITE = 'Remove Northside Barbers from favourites';

function createAppWithBusinesses(...businesses: Partial<BusinessDetail>[]) {
  const app = createCustomerApp();
  app.server.records.discovery.businesses = businesses.map(buildBusinessDetail);
  return app;
}

/** Returns the function that delivers the fix. */
function delayCurrentFix({ device }: TestApp) {
  let resolveFix: (coordinates: Coordinates) => void;
  device.location.getCurrentCoordinates = () => new Promise((resolve) => (resolveFix = resolve));
  return (coordinates: Coordinates) => {
    resolveFix(coordinates);
    return advanceTime(0);
  };
}

function listRequestedLatitudes({ server }: TestApp) {
  return server.listRequests('listBusinesses').map(({ lat }) => lat);
}

async function openDiscover(app: TestApp) {
  await launchApp(app, '/discover');
  await screen.findByText('Northside Barbers');
}

describe('Discover', () => {
  it('shows the rating, distance, open status and card progress', async () => {
    const app = createAppWithBusinesses({
      ratingAvg: 4.86,
      ratingCount: 128,
      card: buildCard({ count: 7 }),
    });

    await openDiscover(app);

    expect(
      screen.getByRole('button', {
        name: 'Northside Barbers · Barber · Rated 4.9 from 128 reviews · 0.2 mi · Open until 6 PM · 3 more earn a Treat',
      }),
    ).toBeOnTheScreen();
  });

  it('shows the empty state without businesses', async () => {
    await launchApp(createAppWithBusinesses(), '/discover');

    expect(await screen.findByText('No businesses nearby yet')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await openDiscover(createAppWithBusinesses({}, SPA));

    await press('Spas', 'radio');

    expect(await screen.findByText('Stillwater Spa')).toBeOnTheScreen();
    expect(screen.queryByText('Northside Barbers')).toBeNull();
  });

  it('keeps the previous rows while a search loads', async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    app.server.delayResponses('listBusinesses');

    await enterText('Business or service', 'Still');
    await advanceTime(500);

    expect(app.server.listRequests('listBusinesses').at(-1)?.searchText).toBe('Still');
    expect(screen.getByText('Northside Barbers')).toBeOnTheScreen();
  });

  it('clears a search that has no matches', async () => {
    await openDiscover(createCustomerApp());
    await enterText('Business or service', 'Yoga');

    await press('Show all businesses');

    expect(await screen.findByText('Northside Barbers')).toBeOnTheScreen();
  });

  it('requests the next page near the end of the list', async () => {
    const app = createAppWithBusinesses(
      ...Array.from({ length: 31 }, (_, index) => ({ id: `${index}`, name: `Shop ${index}` })),
    );
    await launchApp(app, '/discover');

    fireEvent(await screen.findByText('Shop 0'), 'endReached');
    await advanceTime(0);

    expect(app.server.listRequests('listBusinesses').at(-1)?.cursor).toBe('30');
  });

  it('shows its last list offline after the phone has moved', async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    app.server.isReachable = false;
    app.device.location.coordinates = { lat: 51.5, lng: -0.12 };

    await relaunchApp(app, '/discover');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Northside Barbers')).toBeOnTheScreen();
  });
});

describe('Discover location', () => {
  it('asks for the permission when it first opens', async () => {
    const app = createCustomerApp();
    app.device.location.permission = 'undetermined';

    await openDiscover(app);

    expect(listRequestedLatitudes(app).at(-1)).toBe(40.72);
  });

  it('lists without coordinates, under the banner, when denied', async () => {
    const app = createCustomerApp();
    app.device.location.permission = 'denied';

    await openDiscover(app);

    expect(listRequestedLatitudes(app)).toEqual([undefined]);
    expect(screen.getByText(/Allow location/)).toBeOnTheScreen();
  });

  it('opens the settings from the banner when blocked', async () => {
    const app = createCustomerApp();
    app.device.location.permission = 'blocked';
    await openDiscover(app);

    await press('Allow');

    expect(app.device.openSettingsCount).toBe(1);
  });

  it('lists while the first fix is pending', async () => {
    const app = createCustomerApp();
    app.device.location.coordinates = null;
    delayCurrentFix(app);

    await openDiscover(app);

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('shows the banner when the fix times out', async () => {
    const app = createCustomerApp();
    app.device.location.coordinates = null;
    delayCurrentFix(app);
    await openDiscover(app);

    await advanceTime(10_000);

    expect(screen.getByText(/Check that location is on/)).toBeOnTheScreen();
  });

  it('ignores GPS jitter', async () => {
    const app = createCustomerApp();
    const deliverFix = delayCurrentFix(app);
    await openDiscover(app);

    await deliverFix({ lat: 40.7205, lng: -73.9505 });

    expect(listRequestedLatitudes(app)).toEqual([40.72]);
  });

  it('refetches without a skeleton after a move', async () => {
    const app = createCustomerApp();
    const deliverFix = delayCurrentFix(app);
    await openDiscover(app);
    app.server.delayResponses('listBusinesses');

    await deliverFix({ lat: 40.75, lng: -73.95 });

    expect(listRequestedLatitudes(app)).toEqual([40.72, 40.75]);
    expect(screen.getByText('Northside Barbers')).toBeOnTheScreen();
  });
});

describe('Favourites', () => {
  it('fills the heart before the server answers', async () => {
    const app = createCustomerApp();
    app.server.delayResponses('addFavourite');
    await openDiscover(app);

    await press(ADD_FAVOURITE);

    expect(screen.getByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
  });

  it('rolls the heart back, with a message, on failure', async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    app.server.isReachable = false;

    await press(ADD_FAVOURITE);

    expect(await screen.findByText("We couldn't update your favourites")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: ADD_FAVOURITE })).toBeOnTheScreen();
  });

  it('sends a second toggle only after the first has been answered', async () => {
    const app = createCustomerApp();
    const releaseResponses = app.server.delayResponses('addFavourite');
    await openDiscover(app);
    await press(ADD_FAVOURITE);
    await press(REMOVE_FAVOURITE);
    expect(app.server.listRequests('removeFavourite')).toHaveLength(0);

    releaseResponses();
    await advanceTime(0);

    expect(app.server.listRequests('removeFavourite')).toHaveLength(1);
  });

  it("shows on Discover a heart filled on the business's page, without a refetch", async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    await press(/^Northside Barbers/);
    await screen.findByRole('heading', { name: 'Northside Barbers' });

    await press(ADD_FAVOURITE);
    await press('Back');

    expect(screen.getByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
    expect(app.server.listRequests('listBusinesses')).toHaveLength(1);
  });

  it('re-renders no card when a heart is toggled', async () => {
    const describeRating = jest.spyOn(businessText, 'describeRating');
    await openDiscover(createCustomerApp());
    expect(describeRating).toHaveBeenCalled();
    describeRating.mockClear();

    await press(ADD_FAVOURITE);

    expect(describeRating).not.toHaveBeenCalled();
  });

  it('keeps the heart after a cold start without a connection', async () => {
    const app = createCustomerApp();
    await openDiscover(app);
    await press(ADD_FAVOURITE);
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
    await press(ADD_FAVOURITE);

    releaseResponses();
    await advanceTime(0);

    expect(screen.getByRole('button', { name: REMOVE_FAVOURITE })).toBeOnTheScreen();
  });

  it("shows the server's state at the next fetch after a lost response", async () => {
    const app = createCustomerApp();
    app.server.loseNextResponse('addFavourite');
    await openDiscover(app);
    await press(ADD_FAVOURITE);
    await advanceTime(1000);

    await press('Favourites');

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

    await press(REMOVE_FAVOURITE);

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});
