import { act } from '@testing-library/react-native';
import { createChargeLink } from '@/utils/chargeLink';
import { buildCharge } from '@dev/in-memory-server/features/LoyaltyFeature';
import {
  advanceTime,
  createBusinessApp,
  createCustomerApp,
  createSignedOutApp,
  launchApp,
  press,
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

let urlListener: (event: { url: string }) => void;

beforeEach(() => {
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      urlListener = listener as typeof urlListener;
      return { remove: jest.fn() };
    });
});

/** Delivers `url` to the running app, as the operating system does. */
async function openLink(url: string) {
  await act(async () => urlListener({ url }));
  await advanceTime(0);
}

describe('a payment link', () => {
  it('opens the charge while the app is running', async () => {
    await launchApp(addCharges(createCustomerApp()), '/cards');

    await openLink(createChargeLink(FIRST_CHARGE.id));

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });

  it('closes to the start screen when it launched the app', async () => {
    await launchApp(addCharges(createCustomerApp()), PAY_PATH);

    await press('Close');

    expect(screen).toHavePathname('/discover');
  });

  it('opens Welcome when nobody is signed in', async () => {
    await launchApp(createSignedOutApp(), PAY_PATH);

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

  it('leaves Welcome open when it arrives while nobody is signed in', async () => {
    await launchApp(createSignedOutApp(), '/welcome');

    await openLink(createChargeLink(FIRST_CHARGE.id));

    expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  });

  it('shows its own charge over the result of an earlier payment', async () => {
    await launchApp(addCharges(createCustomerApp()), PAY_PATH);
    await press('Confirm');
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
    await launchApp(createCustomerApp(), PAY_PATH);

    await press('Scan another code');

    expect(screen).toHavePathname('/scan');
  });

  it('hides the sheet of the screen that it covers', async () => {
    await launchApp(addCharges(createBusinessApp()), '/business/clients');
    await press(/Import or export/);

    await openLink(createChargeLink(FIRST_CHARGE.id));

    expect(screen.queryByText('Import contacts', { includeHiddenElements: true })).toBeNull();
  });
});
