import type { ClientName } from '@/api/generated';
import { CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { openCharge } from '@test/fixtures/charge';
import {
  advanceTime,
  createBusinessApp,
  enterText,
  press,
  screen,
  type TestApp,
} from '@test/renderApp';

const SAM = { id: 'customer-sam', name: 'Sam Ortiz', photoUrl: null };
const IVY: ClientName = { id: 'contact-ivy', name: 'Ivy Chen', photoUrl: null, kind: 'contact' };

async function pressKeys(...keys: string[]) {
  for (const key of keys) await press(new RegExp(`^${key}$`));
}

function listSentCharges({ server }: TestApp) {
  return server.listRequests('createCharge').map(({ body }) => body);
}

describe('amount', () => {
  it('shows a code for the typed amount', async () => {
    const app = await openCharge();

    await pressKeys('4', '2', '00');
    await press('Show QR code');

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
    expect(listSentCharges(app)).toMatchObject([{ subtotalCents: 4200, serviceIds: [] }]);
  });

  it('re-renders no control on a key press', async () => {
    await openCharge();
    await screen.findByRole('checkbox', { name: 'Classic cut' });
    await advanceTime(100);
    const controls = [
      screen.getByRole('checkbox', { name: 'Classic cut' }),
      ...['7', 'Show QR code', /Redeem a Treat/].map((name) =>
        screen.getByRole('button', { name }),
      ),
    ];
    const propsBefore = controls.map(({ props }) => props);

    await pressKeys('4');

    expect(screen.getByText('$0.04')).toBeOnTheScreen();
    expect(controls.map(({ props }) => propsBefore.includes(props))).not.toContain(false);
  });

  it('sums the selected services', async () => {
    await openCharge();

    await press('Classic cut', 'checkbox');
    await press('Beard trim', 'checkbox');

    expect(screen.getByText('$42.00')).toBeOnTheScreen();
  });

  it('subtracts a deselected service', async () => {
    await openCharge();
    await press('Classic cut', 'checkbox');
    await press('Beard trim', 'checkbox');

    await press('Classic cut', 'checkbox');

    expect(screen.getByText('$14.00')).toBeOnTheScreen();
  });

  it('finds a service among 200, ignoring accents', async () => {
    const app = createBusinessApp();
    app.server.records.business.profile.services = [
      ...Array.from({ length: 199 }, (_, index) => ({ ...CUT, id: `service-${index}` })),
      { id: 'service-peel', name: 'Crème peel', priceCents: 6500, minutes: 30 },
    ];
    await openCharge(app);

    await press('All services');
    await enterText('Search services', 'creme');
    await press(/Crème peel/, 'checkbox');
    await press('Done');

    expect(screen.getByText('$65.00')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Crème peel' })).toBeChecked();
  });

  it('asks for an amount instead of charging nothing', async () => {
    const app = await openCharge();

    await press('Show QR code');

    expect(screen.getByText('Enter an amount first.')).toBeOnTheScreen();
    expect(listSentCharges(app)).toEqual([]);
  });

  it('charges $300 without a confirmation', async () => {
    const app = await openCharge();

    await pressKeys('3', '00', '00');
    await press('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ subtotalCents: 30_000 }]);
  });

  it('charges $300.01 only after a confirmation', async () => {
    const app = await openCharge();
    await pressKeys('3', '00', '0', '1');
    await press('Show QR code');
    expect(listSentCharges(app)).toEqual([]);

    await press('Charge $300.01');

    expect(listSentCharges(app)).toMatchObject([{ subtotalCents: 30_001 }]);
  });

  it('keeps the keypad usable when the services fail to load', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('getBusinessProfile', 'internal_error');
    await openCharge(app);

    await pressKeys('5', '00');

    expect(await screen.findByText("Services didn't load")).toBeOnTheScreen();
    expect(screen.getByText('$5.00')).toBeOnTheScreen();
  });
});

describe('options', () => {
  it('credits the member who served', async () => {
    const app = await openCharge();

    await pressKeys('5', '00');
    await press(/Served by Marco/);
    await press(/Dana/, 'radio');
    await press('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ staffId: 'staff-dana' }]);
  });

  it('redeems the reward of the picked holder', async () => {
    const app = createBusinessApp();
    app.server.records.charge.rewards = [{ id: 'reward-1', capCents: 1000, customer: SAM }];
    await openCharge(app);

    await press('Classic cut', 'checkbox');
    await press(/Redeem a Treat/);
    await press(/Free service up to \$10.00/);
    await press('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ rewardId: 'reward-1', subtotalCents: 2800 }]);
  });

  it('says when nobody holds a reward', async () => {
    await openCharge();

    await press(/Redeem a Treat/);

    expect(await screen.findByText('No Treats to redeem')).toBeOnTheScreen();
  });

  it('records a walk-in as paid at once', async () => {
    const app = await openCharge();

    await pressKeys('5', '00');
    await press(/Client without the app/);
    await press(/Walk-in/);
    await press('Record sale');

    expect(await screen.findByRole('heading', { name: 'Paid' })).toBeOnTheScreen();
    expect(listSentCharges(app)).toMatchObject([{ isWalkIn: true }]);
  });
});

describe('client picker', () => {
  async function openNewContactForm(app: TestApp) {
    await openCharge(app);
    await press(/Client without the app/);
    await press(/New contact/);
  }

  it('records the sale against a contact found by name', async () => {
    const app = createBusinessApp();
    app.server.records.clientNames.clients = [IVY];
    await openCharge(app);

    await pressKeys('5', '00');
    await press(/Client without the app/);
    await enterText('Search contacts', ' ivy');
    await advanceTime(200);
    await press(/Ivy Chen/);
    await press('Record sale');

    expect(listSentCharges(app)).toMatchObject([{ contactId: 'contact-ivy' }]);
  });

  it('creates one contact when a lost response is retried, and selects it', async () => {
    const app = createBusinessApp();
    app.server.loseNextResponse('createContact');
    await openNewContactForm(app);
    await enterText('Name', 'Leo Park');
    await press('Save contact');

    await press('Save contact');

    expect(await screen.findByRole('button', { name: 'Remove the client' })).toBeOnTheScreen();
    expect(app.server.records.clientNames.clients).toMatchObject([{ name: 'Leo Park' }]);
  });

  it('requires a name', async () => {
    await openNewContactForm(createBusinessApp());

    await press('Save contact');

    expect(await screen.findByText('Enter their name.')).toBeOnTheScreen();
  });

  it('explains a phone number that the server refuses', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('createContact', 'invalid_input');
    await openNewContactForm(app);
    await enterText('Name', 'Leo Park');
    await enterText('Phone (optional)', '555');

    await press('Save contact');

    expect(await screen.findByText(/Check the number/)).toBeOnTheScreen();
  });

  it('offers the contact who already has the phone number', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('createContact', 'contact_duplicate', { conflict: IVY });
    await openNewContactForm(app);
    await enterText('Name', 'Ivy');
    await enterText('Phone (optional)', '+1 212 555 0142');
    await press('Save contact');

    await press(/Use this contact instead/);

    expect(screen.getByRole('button', { name: /Ivy Chen/ })).toBeOnTheScreen();
  });
});

describe('attempts', () => {
  async function loseFirstAttempt() {
    const app = await openCharge();
    app.server.loseNextResponse('createCharge');
    await pressKeys('5', '00');
    await press('Show QR code');
    await screen.findByText('No connection, try again');
    return app;
  }

  it('keeps the input without a connection', async () => {
    const app = await openCharge();
    await press('Classic cut', 'checkbox');
    app.server.isReachable = false;

    await press('Show QR code');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByText('$28.00')).toBeOnTheScreen();
  });

  it('removes the error at the next edit', async () => {
    await loseFirstAttempt();

    await press('Delete');

    expect(screen.queryByText('No connection, try again')).toBeNull();
  });

  it('creates one charge when a lost response is retried', async () => {
    const app = await loseFirstAttempt();

    await press('Show QR code');

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
    expect(app.server.records.loyalty.charges).toHaveLength(1);
  });

  it('shows the saved charge when the amount changed after a lost response', async () => {
    const app = await loseFirstAttempt();

    await pressKeys('0');
    await press('Show QR code');

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
    expect(app.server.records.loyalty.charges).toMatchObject([{ amountCents: 500 }]);
  });

  it('starts the next client with an empty form and another id', async () => {
    const app = await openCharge();
    await press('Classic cut', 'checkbox');
    await press('Show QR code');
    await press('Close');

    await press('Beard trim', 'checkbox');
    await press('Show QR code');

    expect(app.server.records.loyalty.charges).toMatchObject([
      { amountCents: 1400 },
      { amountCents: 2800 },
    ]);
  });
});
