import { fireEvent } from '@testing-library/react-native';
import type { Coordinates } from '@/device/device';
import { buildCard } from '@dev/in-memory-server/features/LoyaltyFeature';
import { createAppWithBusinesses, openDiscover } from '@test/fixtures/discover';
import {
  advanceTime,
  createCustomerApp,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
  type TestApp,
} from '@test/renderApp';

const SPA = { id: 'spa', name: 'Stillwater Spa', category: 'spa' } as const;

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

    await pressControl('Spas', 'radio');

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

    await pressControl('Show all businesses');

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

describe('a long Discover list', () => {
  async function openThreePages() {
    const app = createAppWithBusinesses(
      ...Array.from({ length: 131 }, (_, index) => ({ id: `${index}`, name: `Shop ${index}` })),
    );
    await launchApp(app, '/discover');
    await loadNextPage();
    await loadNextPage();
    return app;
  }

  async function loadNextPage() {
    fireEvent(await screen.findByText('Shop 0'), 'endReached');
    await advanceTime(100);
  }

  function listRequestedCursors({ server }: TestApp) {
    return server.listRequests('listBusinesses').map(({ cursor }) => cursor ?? 'first');
  }

  it('requests 100 rows a page after the first page', async () => {
    const app = await openThreePages();

    expect(listRequestedCursors(app)).toEqual(['first', '30', '130']);
  });

  it('keeps its pages under a business page', async () => {
    const app = await openThreePages();

    await pressControl(/^Shop 0 ·/);
    await advanceTime(100);

    expect(listRequestedCursors(app).slice(3)).toEqual([]);
  });

  it('restarts from its first page on a return from another category', async () => {
    const app = await openThreePages();
    await pressControl('Spas', 'radio');

    await pressControl('All', 'radio');
    await advanceTime(100);

    // The first 30 rows end within the paging threshold, so the list also requests its second page.
    expect(listRequestedCursors(app).slice(4)).toEqual(['first', '30']);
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

    await pressControl('Allow');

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
