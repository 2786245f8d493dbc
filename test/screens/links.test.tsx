import { act } from '@testing-library/react-native';
import { createChargeLink } from '@/utils/chargeLink';
import { VALID_INVITE_CODE } from '@dev/in-memory-server/features/AccountFeature';
import { buildCharge } from '@dev/in-memory-server/features/LoyaltyFeature';
import { signIn, signOut } from '@test/fixtures/session';
import {
  advanceTime,
  createBusinessApp,
  createCustomerApp,
  createSignedOutApp,
  enterText,
  launchApp,
  pressControl,
  screen,
  type TestApp,
} from '@test/renderApp';

const FIRST_CHARGE = buildCharge();
const SECOND_CHARGE = buildCharge({
  id: '00000000-0000-4000-8000-0000000000c2',
  amountCents: 4500,
});
const PAY_PATH = `/pay/${FIRST_CHARGE.id}`;

function addCharges(app: TestApp) {
  app.server.records.loyalty.charges = [{ ...FIRST_CHARGE }, { ...SECOND_CHARGE }];
  return app;
}

const linking = jest.requireMock('expo-linking');
const urlListeners = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  linking.getLinkingURL = () => null;
  linking.addEventListener = (_eventName: string, listener: () => void) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  };
});

/** Delivers `url` to the running app, as the operating system does. */
async function openLink(url: string) {
  await act(async () => urlListeners.forEach((listener) => listener({ url })));
  await advanceTime(0);
}

function launchFromChargeLink(app: TestApp) {
  linking.getLinkingURL = () => createChargeLink(FIRST_CHARGE.id);
  return launchApp(app, PAY_PATH);
}

describe('a payment link', () => {
  it('opens the charge while the app is running', async () => {
    await launchApp(addCharges(createCustomerApp()), '/cards');

    await openLink(createChargeLink(FIRST_CHARGE.id));

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });

  it('closes to the start screen when it launched the app', async () => {
    await launchFromChargeLink(addCharges(createCustomerApp()));

    await pressControl('Close');

    expect(screen).toHavePathname('/discover');
  });

  it('shows its own charge over the result of an earlier payment', async () => {
    await launchFromChargeLink(addCharges(createCustomerApp()));
    await pressControl('Confirm');
    await screen.findByRole('button', { name: 'Done' });

    await openLink(createChargeLink(SECOND_CHARGE.id));

    expect(await screen.findByText('$45.00')).toBeOnTheScreen();
  });

  it('says that a cut-off link has no charge', async () => {
    await launchApp(createCustomerApp(), '/cards');

    await openLink('tenora://pay/00000000-0000');

    expect(await screen.findByText("We can't find this charge")).toBeOnTheScreen();
  });

  it('leads to the camera from a refusal that launched the app', async () => {
    await launchFromChargeLink(createCustomerApp());

    await pressControl('Scan another code');

    expect(screen).toHavePathname('/scan');
  });

  it('hides the sheet of the screen that it covers', async () => {
    await launchApp(addCharges(createBusinessApp()), '/business/clients');
    await pressControl(/Import or export/);

    await openLink(createChargeLink(FIRST_CHARGE.id));

    expect(screen.queryByText('Import contacts', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a payment link while nobody is signed in', () => {
  it('opens Welcome, which explains the next step', async () => {
    await launchFromChargeLink(createSignedOutApp());

    expect(await screen.findByText(/To add this visit, sign in/)).toBeOnTheScreen();
  });

  it('continues to the charge after sign-in', async () => {
    await launchApp(addCharges(createSignedOutApp()), '/welcome');
    await openLink(createChargeLink(FIRST_CHARGE.id));

    await signIn();

    expect(screen).toHavePathname(PAY_PATH);
  });

  it('continues to the charge after sign-up', async () => {
    const app = addCharges(createSignedOutApp());
    app.server.records.account.isRegistered = false;
    await launchFromChargeLink(app);

    await signIn();
    await enterText('Invite code', VALID_INVITE_CODE);
    await pressControl('Join Tenora');
    await enterText('Your name', 'Mara Voss');
    await pressControl('Continue');
    await pressControl(/I'm a customer/);

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });

  it('opens the charge only once', async () => {
    await launchFromChargeLink(addCharges(createSignedOutApp()));
    await signIn();

    await pressControl('Close');

    expect(screen).toHavePathname('/discover');
  });

  it('is not reopened for the next user after a sign-out', async () => {
    await launchFromChargeLink(addCharges(createSignedOutApp()));
    await signIn();
    await pressControl('Close');
    await signOut();

    await signIn();

    expect(screen).toHavePathname('/discover');
  });
});
