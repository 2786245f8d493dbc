import { fireEvent } from '@testing-library/react-native';
import { pressInSheet } from '@test/pressInSheet';
import {
  advanceTime,
  createBusinessApp,
  createCustomerApp,
  enterText,
  launchApp,
  pressControl,
  screen,
} from '@test/renderApp';

async function editName(app = createCustomerApp()) {
  await launchApp(app, '/profile');
  await pressControl(/Sam Ortiz/);
  await enterText('Your name', 'Samuel Ortiz');
}

describe('Edit profile', () => {
  it('shows the new name after saving', async () => {
    await editName();

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Samuel Ortiz/ })).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const app = createCustomerApp();
    await editName(app);
    app.server.isReachable = false;

    await pressControl('Save');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Samuel Ortiz');
  });

  it('asks before discarding a typed name', async () => {
    await editName();

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves the form after discarding', async () => {
    await editName();
    await pressControl('Back');

    await pressControl('Discard changes');

    expect(screen).toHavePathname('/profile');
  });
});

describe('Invite friends', () => {
  it('shares an invite code', async () => {
    const app = createCustomerApp();
    await launchApp(app, '/invites');

    await pressControl('Share K7QM-2XYZ');

    expect(app.device.sharedMessages).toEqual([
      expect.stringContaining('Your invite code: K7QM-2XYZ'),
    ]);
  });

  it('explains when every invite code is used', async () => {
    const app = createCustomerApp();
    app.server.records.account.invites = { items: [], usedCount: 25 };

    await launchApp(app, '/invites');

    expect(await screen.findByText('All your codes are used')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('switches to a business', async () => {
    await launchApp(createBusinessApp(), '/profile');

    await pressControl(/Northside Barbers/);
    await advanceTime(100);

    expect(screen).toHavePathname('/business/agenda');
  });

  it('returns to Welcome after signing out', async () => {
    await launchApp(createCustomerApp(), '/profile');

    await pressControl('Sign out');
    await pressInSheet('Sign out of Tenora?', 'Sign out');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });
});

describe('The reminders switch', () => {
  async function turnRemindersOff() {
    fireEvent(await screen.findByRole('switch', { name: 'Reminders' }), 'valueChange', false);
    await advanceTime(100);
  }

  it('stays off once it is saved', async () => {
    await launchApp(createCustomerApp(), '/profile');

    await turnRemindersOff();

    expect(screen.getByRole('switch', { name: 'Reminders', checked: false })).toBeOnTheScreen();
  });

  it('returns to on when saving fails', async () => {
    const app = createCustomerApp();
    app.server.refuseWith('updateAccount', 'internal_error');
    await launchApp(app, '/profile');

    await turnRemindersOff();

    expect(screen.getByRole('switch', { name: 'Reminders', checked: true })).toBeOnTheScreen();
  });
});
