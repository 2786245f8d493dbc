import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { Charge, ChargeDetails } from '@/api/generated';
import { buildStaffCharge } from '@dev/in-memory-server/features/ChargeFeature';
import { SAM } from '@test/fixtures/charge';
import { pressInSheet } from '@test/pressInSheet';
import {
  advanceTime,
  createBusinessApp,
  launchApp,
  pressControl,
  screen,
  type TestApp,
} from '@test/renderApp';

const CHARGE_ID = buildStaffCharge().id;
const WITH_DISCOUNT = { discountCents: 1000, amountCents: 1800 };

async function openChargeStatus(overrides?: Partial<Charge>, details?: Partial<ChargeDetails>) {
  const app = createBusinessApp();
  app.server.records.loyalty.charges = [buildStaffCharge(overrides, details)];
  await launchApp(app, `/business/charges/${CHARGE_ID}`);
  await screen.findByRole('button', { name: 'Close' });
  await advanceTime(100);
  return app;
}

function payOnServer({ server }: TestApp) {
  server.records.loyalty.charges = [
    buildStaffCharge({ status: 'paid' }, { customer: SAM, outcome: 'visit_added', cardCount: 4 }),
  ];
}

function changeAppState(state: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    act(() => listener(state));
}

describe('waiting for the scan', () => {
  it('counts down', async () => {
    await openChargeStatus();

    await advanceTime(28_000);

    expect(screen.getByText('Code expires in 14:32')).toBeOnTheScreen();
  });

  it("shows a reward's arithmetic", async () => {
    await openChargeStatus(WITH_DISCOUNT, { customer: SAM, rewardId: 'reward-1' });

    expect(screen.getByText('$18.00')).toBeOnTheScreen();
    expect(screen.getByText('$28.00 − $10.00 Treat')).toBeOnTheScreen();
  });

  it("shows the payment when charge:paid arrives in the charge's room", async () => {
    const app = await openChargeStatus();
    expect(app.server.socket.rooms).toContain(`charge:${CHARGE_ID}`);
    payOnServer(app);

    act(() => app.server.socket.receiveEvent('charge:paid', { chargeId: CHARGE_ID }));

    expect(await screen.findByText('Paid – visit counted')).toBeOnTheScreen();
    expect(screen.getByText('4/10')).toBeOnTheScreen();
  });

  it('does not poll while the socket is live', async () => {
    const { server } = await openChargeStatus();
    const requestCount = server.listRequests('getCharge').length;

    await advanceTime(10_000);

    expect(server.listRequests('getCharge')).toHaveLength(requestCount);
  });

  it('polls within 3 seconds after the socket drops', async () => {
    const app = await openChargeStatus();
    act(() => app.server.socket.dropConnection());
    payOnServer(app);

    await advanceTime(3100);

    expect(screen.getByText('Paid – visit counted')).toBeOnTheScreen();
  });

  it('fetches a payment that it missed when the socket reconnects', async () => {
    const app = await openChargeStatus();
    act(() => app.server.socket.dropConnection());
    payOnServer(app);

    act(() => app.server.socket.connect());
    await advanceTime(100);

    expect(screen.getByText('Paid – visit counted')).toBeOnTheScreen();
  });

  it('fetches a payment that it missed when the app returns to the foreground', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const app = await openChargeStatus();
    changeAppState('background');
    payOnServer(app);

    changeAppState('active');
    await advanceTime(100);

    expect(screen.getByText('Paid – visit counted')).toBeOnTheScreen();
  });

  it('keeps the code on screen without a connection', async () => {
    const { server } = await openChargeStatus();
    server.isReachable = false;
    act(() => server.socket.dropConnection());

    await advanceTime(3100);

    expect(screen.getByText('No connection. Retrying…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Payment QR code')).toBeOnTheScreen();
  });

  it('shows the expiry when the countdown ends', async () => {
    const { server } = await openChargeStatus({ expiresInSeconds: 5 });
    server.records.loyalty.charges = [buildStaffCharge({ status: 'expired' })];

    await advanceTime(5000);

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    await openChargeStatus();

    await pressControl('Cancel charge');
    await pressInSheet('Cancel this $28.00 charge?', 'Cancel charge');

    expect(await screen.findByText('Charge cancelled')).toBeOnTheScreen();
  });

  it('warns that recording without a scan drops the reward', async () => {
    await openChargeStatus(WITH_DISCOUNT, { customer: SAM, rewardId: 'reward-1' });

    await pressControl("Can't scan?");

    expect(await screen.findByText(/records the full \$28.00 as paid/)).toBeOnTheScreen();
  });
});

describe('result', () => {
  it.each([
    ['reward_earned', 'Paid – visit counted', /Treat earned/],
    ['reward_redeemed', 'Paid', /The Treat covered it all/],
    ['already_counted_today', 'Paid', /Already counted today/],
    ['below_minimum', 'Paid', /Below minimum/],
  ] as const)('of %s is "%s", with its reason and payer', async (outcome, title, reason) => {
    await openChargeStatus({ status: 'paid' }, { customer: SAM, outcome, cardCount: 0 });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByText('Sam Ortiz')).toBeOnTheScreen();
  });

  it('says that a reward was spent', async () => {
    await openChargeStatus(
      { status: 'paid', ...WITH_DISCOUNT },
      { customer: SAM, outcome: 'visit_added', cardCount: 1, rewardId: 'reward-1' },
    );

    expect(screen.getByText('Treat used: $10.00 off.')).toBeOnTheScreen();
  });

  it('replaces an expired charge with a new code', async () => {
    const { server } = await openChargeStatus({ status: 'expired' });

    await pressControl('Show a new code');

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
    expect(server.records.loyalty.charges).toMatchObject([
      { status: 'pending', amountCents: 2800 },
      { status: 'cancelled', id: CHARGE_ID },
    ]);
  });

  it('shows no code to a member without the charge permission', async () => {
    await openChargeStatus({ details: null });

    expect(screen.getByText(/You don't have permission/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Payment QR code')).toBeNull();
  });
});
