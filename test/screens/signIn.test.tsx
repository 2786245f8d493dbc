import {
  VALID_INVITE_CODE,
  VALID_ONE_TIME_CODE,
} from '@dev/in-memory-server/features/AccountFeature';
import {
  advanceTime,
  createCustomerApp,
  createSignedOutApp,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
} from '@test/renderApp';

const VERIFY_URL = '/verify?method=email&target=sam@example.com';

describe('Welcome', () => {
  it('opens first when signed out', async () => {
    await launchApp(createSignedOutApp(), '/');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

  it('acceptance 1: shows "Code not valid" for a used code, and keeps it', async () => {
    await launchApp(createSignedOutApp(), '/welcome');

    await enterText('Invite code', 'ABCD2345');
    await pressControl('Continue');

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
  });

  it('asks for the rest of a short code', async () => {
    await launchApp(createSignedOutApp(), '/welcome');

    await enterText('Invite code', 'K7Q');
    await pressControl('Continue');

    expect(await screen.findByText('Enter all 8 characters of your code.')).toBeOnTheScreen();
  });

  it.each(['k7qm 2xyz', 'Join me on Tenora. Your invite code: K7QM-2XYZ'])(
    'leads to sign-up from %j',
    async (text) => {
      await launchApp(createSignedOutApp(), '/welcome');

      await enterText('Invite code', text);
      await pressControl('Continue');

      expect(await screen.findByText('Northside Barbers invited you.')).toBeOnTheScreen();
    },
  );
});

describe('Sign in', () => {
  it('sends the code to a phone number', async () => {
    await launchApp(createSignedOutApp(), '/sign-in');

    await pressControl('Phone', 'tab');
    await enterText('Phone number', '+12125550142');
    await pressControl('Send code');

    expect(
      await screen.findByText('Enter the 6-digit code we sent to +12125550142.'),
    ).toBeOnTheScreen();
  });

  it('offers e-mail only when the server cannot send SMS', async () => {
    const app = createSignedOutApp();
    app.server.records.account.isPhoneAvailable = false;

    await launchApp(app, '/sign-in');
    await advanceTime(100);

    expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
  });

  it.each([
    ['invalid_input', {}, 'Enter an e-mail address like name@example.com.'],
    ['code_delivery_failed', {}, "We couldn't send your code. Try again in a moment."],
    ['rate_limited', { retryAfterSeconds: 600 }, 'Too many attempts. Try again in 10 minutes.'],
    ['internal_error', {}, 'No connection, try again'],
  ] as const)('explains %s and keeps the address', async (code, fields, expectedMessage) => {
    const app = createSignedOutApp();
    app.server.refuseWith('requestCode', code, fields);
    await launchApp(app, '/sign-in');

    await enterText('E-mail address', 'sam@example');
    await pressControl('Send code');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('sam@example');
  });
});

describe('One-time code', () => {
  it('opens Discover as soon as the last digit is entered', async () => {
    await launchApp(createSignedOutApp(), VERIFY_URL);

    await enterText('One-time code', VALID_ONE_TIME_CODE);

    expect(await screen.findByRole('tab', { name: 'Discover', selected: true })).toBeOnTheScreen();
  });

  it('keeps the session across a relaunch', async () => {
    const app = createSignedOutApp();
    await launchApp(app, VERIFY_URL);
    await enterText('One-time code', VALID_ONE_TIME_CODE);

    await relaunchApp(app, '/profile');

    expect(await screen.findByText('Sam Ortiz')).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await launchApp(createSignedOutApp(), VERIFY_URL);

    await enterText('One-time code', '000000');

    expect(
      await screen.findByText("That code isn't right. Check it and try again."),
    ).toBeOnTheScreen();
  });

  it('disables resending while the timer runs', async () => {
    await launchApp(createSignedOutApp(), VERIFY_URL);

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Send a new code in 0:20' })).toBeDisabled();
  });

  it('resends after 30 seconds', async () => {
    const app = createSignedOutApp();
    await launchApp(app, VERIFY_URL);
    await advanceTime(30_000);

    await pressControl('Send a new code');

    expect(app.server.listRequests('requestCode')).toEqual([
      { body: { email: 'sam@example.com' } },
    ]);
  });

  it('lets an unknown target join with an invite, without a second one-time code', async () => {
    const app = createSignedOutApp();
    app.server.records.account.isRegistered = false;
    await launchApp(app, VERIFY_URL);
    await enterText('One-time code', VALID_ONE_TIME_CODE);

    await enterText('Invite code', VALID_INVITE_CODE);
    await pressControl('Join Tenora');

    expect(await screen.findByText("What's your name?")).toBeOnTheScreen();
  });
});

describe('Name and role', () => {
  function createNewAccountApp(name: string | null) {
    const app = createCustomerApp();
    app.server.records.account.updateUser({ name, role: null });
    return app;
  }

  it('requires a name', async () => {
    await launchApp(createNewAccountApp(null), '/');

    await pressControl('Continue');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  it('uploads the optional photo', async () => {
    await launchApp(createNewAccountApp(null), '/');

    await pressControl('Add a photo');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  it('leads from the name to the role choice', async () => {
    await launchApp(createNewAccountApp(null), '/');

    await enterText('Your name', 'Mara Voss');
    await pressControl('Continue');

    expect(await screen.findByText('Welcome, Mara')).toBeOnTheScreen();
  });

  it.each([
    [/I'm a customer/, '/discover'],
    [/I run a business/, '/business-setup'],
  ])('leads from %s to %s', async (optionName, expectedPathname) => {
    await launchApp(createNewAccountApp('Mara Voss'), '/');

    await pressControl(optionName);
    await advanceTime(100);

    expect(screen).toHavePathname(expectedPathname);
  });
});
