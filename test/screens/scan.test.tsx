import { act, waitFor } from '@testing-library/react-native';
import type { Charge } from '@/api/generated';
import { createChargeLink } from '@/utils/chargeLink';
import { buildCard, buildCharge } from '@dev/in-memory-server/features/LoyaltyFeature';
import {
  advanceTime,
  createCustomerApp,
  launchApp,
  pressControl,
  screen,
  type TestApp,
} from '@test/renderApp';

const CHARGE_LINK = createChargeLink(buildCharge().id);

function createAppWithCharge(overrides: Partial<Charge> = {}) {
  const app = createCustomerApp();
  app.server.records.loyalty.charges = [buildCharge(overrides)];
  return app;
}

async function openCamera(app: TestApp) {
  await launchApp(app, '/scan');
  await waitFor(() => expect(app.device.camera.showCode).toBeDefined());
}

async function scanCode(app: TestApp, text = CHARGE_LINK) {
  await openCamera(app);
  act(() => app.device.camera.showCode?.(text));
}

describe('camera', () => {
  it('asks for permission when Scan opens', async () => {
    const app = createCustomerApp();
    app.device.camera.permission = 'undetermined';

    await launchApp(app, '/scan');

    expect(await screen.findByText(/point at the code/)).toBeOnTheScreen();
  });

  it('opens the settings when permission is denied', async () => {
    const app = createCustomerApp();
    app.device.camera.permission = 'blocked';
    await launchApp(app, '/scan');

    await pressControl('Open settings');

    expect(app.device.openSettingsCount).toBe(1);
  });

  it('stops on another tab', async () => {
    const app = createCustomerApp();
    await openCamera(app);

    await pressControl('Cards', 'tab');

    expect(app.device.camera.showCode).toBeUndefined();
  });

  it('explains a QR code from elsewhere', async () => {
    await scanCode(createCustomerApp(), 'https://example.com/menu');

    expect(await screen.findByText(/That isn't a Tenora code/)).toBeOnTheScreen();
  });

  it('opens one screen for a code that it sees in several frames', async () => {
    const app = createAppWithCharge();
    await openCamera(app);

    act(() => [1, 2, 3].forEach(() => app.device.camera.showCode?.(CHARGE_LINK)));
    await pressControl('Close');

    expect(screen).toHavePathname('/scan');
  });
});

describe('before confirming', () => {
  it('shows the business and the amount', async () => {
    await scanCode(createAppWithCharge({ services: [] }));

    expect(await screen.findByText('Northside Barbers')).toBeOnTheScreen();
    expect(screen.getByText('$28.00')).toBeOnTheScreen();
  });

  it("shows a reward's discount", async () => {
    await scanCode(createAppWithCharge({ discountCents: 1000, amountCents: 1800 }));

    expect(await screen.findByText('−$10.00')).toBeOnTheScreen();
  });

  it('warns that confirming spends the reward', async () => {
    await scanCode(createAppWithCharge({ discountCents: 2800, amountCents: 0 }));

    expect(await screen.findByText(/Confirming uses your Treat/)).toBeOnTheScreen();
  });

  it.each([
    ['expired', 'This code has expired'],
    ['paid', 'Already paid'],
    ['cancelled', 'This charge was cancelled'],
  ] as const)('explains a charge that is %s', async (status, expectedTitle) => {
    await scanCode(createAppWithCharge({ status }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('explains an unknown charge', async () => {
    await scanCode(createCustomerApp());

    expect(await screen.findByText("We can't find this charge")).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const app = createAppWithCharge();
    await openCamera(app);
    app.server.isReachable = false;

    act(() => app.device.camera.showCode?.(CHARGE_LINK));

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it.each([
    [{ outcome: 'visit_added', card: buildCard({ count: 8 }) }, 'Visit added (8/10)'],
    [{ outcome: 'already_counted_today' }, 'Already counted today'],
    [{ outcome: 'below_minimum' }, 'Below minimum'],
    [{ outcome: 'reward_earned', earnedCapCents: 1000 }, 'Reward ready'],
    [{ outcome: 'reward_redeemed', hasRedeemedReward: true }, 'Treat used'],
    [{ outcome: 'below_minimum', hasRedeemedReward: true }, /Your Treat took \$10.00 off/],
  ] as const)('describes result %# as %s', async (result, expectedText) => {
    const app = createAppWithCharge({ discountCents: 1000 });
    Object.assign(app.server.records.loyalty.paymentResult, result);
    await scanCode(app);

    await pressControl('Confirm');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['charge_expired', 'This code has expired'],
    ['charge_for_another_customer', 'This code is for someone else'],
    ['own_business', 'You work here'],
  ] as const)('explains the refusal %s', async (code, expectedTitle) => {
    const app = createAppWithCharge();
    app.server.refuseWith('payCharge', code);
    await scanCode(app);

    await pressControl('Confirm');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows the real result on a retry after the response was lost', async () => {
    const app = createAppWithCharge();
    app.server.loseNextResponse('payCharge');
    await scanCode(app);
    await pressControl('Confirm');
    await screen.findByText('No connection, try again');

    await pressControl('Confirm');

    expect(await screen.findByText('Visit added (3/10)')).toBeOnTheScreen();
  });

  it('leads to the updated card', async () => {
    await scanCode(createAppWithCharge());
    await pressControl('Confirm');

    await pressControl('Done');
    await advanceTime(100);

    expect(
      await screen.findByRole('button', { name: /Northside Barbers · 3 of 10 visits/ }),
    ).toBeOnTheScreen();
  });
});
