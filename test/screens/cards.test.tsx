import { act } from '@testing-library/react-native';
import { BUSINESS, CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { buildCard } from '@dev/in-memory-server/features/LoyaltyFeature';
import { createAppWithCard } from '@test/fixtures/cards';
import {
  advanceTime,
  createCustomerApp,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
} from '@test/renderApp';

describe('Cards', () => {
  it('shows a skeleton while loading', async () => {
    const app = createCustomerApp();
    app.server.delayResponses('listCards');

    await launchApp(app, '/cards');
    await screen.findByRole('heading', { name: 'Cards' });

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('leads to Scan when there are none', async () => {
    await launchApp(createCustomerApp(), '/cards');

    await pressControl('Scan a code');

    expect(screen).toHavePathname('/scan');
  });

  it('shows progress and expiry', async () => {
    await launchApp(createAppWithCard({ count: 7 }), '/cards');

    expect(
      await screen.findByRole('button', {
        name: 'Northside Barbers · 7 of 10 visits · 3 more earn a Treat · Expires Jul 4',
      }),
    ).toBeOnTheScreen();
  });

  it("shows a reward's cap", async () => {
    await launchApp(createAppWithCard({ rewards: [{ id: 'reward', capCents: 4850 }] }), '/cards');

    expect(await screen.findByText('Free service up to $48.50')).toBeOnTheScreen();
  });

  it('marks an expired card', async () => {
    await launchApp(
      createAppWithCard({
        count: 0,
        status: 'expired',
        expiresAt: '2027-01-02T23:59:59.999-05:00',
      }),
      '/cards',
    );

    expect(await screen.findByText('Expired Jan 2')).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const app = createAppWithCard();
    app.server.loseNextResponse('listCards');
    await launchApp(app, '/cards');

    await pressControl('Try again');

    expect(await screen.findByText('Northside Barbers')).toBeOnTheScreen();
  });
});

describe('Cards after a cold start without a connection', () => {
  async function relaunchOffline() {
    const app = createAppWithCard();
    await launchApp(app, '/cards');
    await screen.findByText('Northside Barbers');
    await advanceTime(5 * 60_000);
    app.server.isReachable = false;
    await relaunchApp(app, '/cards');
    act(() => app.device.setConnected(false));
    return app;
  }

  it('shows the cached cards, marked offline with their age', async () => {
    await relaunchOffline();

    expect(await screen.findByText("You're offline · updated 5 minutes ago")).toBeOnTheScreen();
    expect(screen.getByText('Northside Barbers')).toBeOnTheScreen();
  });

  it('refreshes on reconnect', async () => {
    const app = await relaunchOffline();
    app.server.records.loyalty.cards = [buildCard({ count: 4 })];
    app.server.isReachable = true;

    act(() => app.device.setConnected(true));

    expect(await screen.findByText('6 more earn a Treat')).toBeOnTheScreen();
  });
});

describe('Card detail', () => {
  it('lists each visit with its date and outcome', async () => {
    const app = createAppWithCard();
    app.server.records.loyalty.history = [
      {
        chargeId: 'charge',
        paidAt: '2027-01-04T20:00:00-05:00',
        outcome: 'below_minimum',
        services: [CUT],
        amountCents: 200,
        discountCents: 0,
        staffId: 'staff-marco',
        staffName: 'Marco',
      },
    ];

    await launchApp(app, `/cards/${BUSINESS.id}`);

    expect(await screen.findByText('Jan 4 · Below minimum')).toBeOnTheScreen();
  });

  it('lists the cap of every reward', async () => {
    const rewards = [
      { id: 'first', capCents: 1000 },
      { id: 'second', capCents: 2500 },
    ];

    await launchApp(createAppWithCard({ rewards }), `/cards/${BUSINESS.id}`);

    expect(await screen.findAllByText(/Free service up to/)).toHaveLength(2);
  });
});
