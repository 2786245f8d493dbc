import { fireEvent } from '@testing-library/react-native';
import { buildMembership, BUSINESS } from '@dev/in-memory-server/features/BusinessFeature';
import {
  advanceTime,
  createBusinessApp,
  createCustomerApp,
  createSignedOutApp,
  enterText,
  launchApp,
  press,
  screen,
} from '@test/renderApp';

describe('joining a team', () => {
  async function enterTeamCodeOnWelcome() {
    const app = createSignedOutApp();
    app.server.setHandler('redeemInvite', ({ body: { code } }) => ({
      code,
      isTeamInvite: true,
      businessName: BUSINESS.name,
    }));
    await launchApp(app, '/welcome');
    await enterText('Invite code', 'TEAM2345');
    await press('Continue');
    return app;
  }

  it('names the team before sign-in', async () => {
    await enterTeamCodeOnWelcome();

    expect(
      await screen.findByText(/This is a team invite from Northside Barbers/),
    ).toBeOnTheScreen();
  });

  it('opens the agenda for a customer who signs in with a team code', async () => {
    const app = await enterTeamCodeOnWelcome();
    app.server.records.account.updateUser({ memberships: [buildMembership([])] });

    await enterText('E-mail address', 'sam@example.com');
    await press('Send code');
    await enterText('One-time code', '123456');
    await advanceTime(100);

    expect(screen).toHavePathname('/business/agenda');
  });

  it('opens the agenda after joining from Profile', async () => {
    await launchApp(createCustomerApp(), '/profile');
    await press('Join a team');

    await enterText('Invite code', 'team-2345');
    await press('Join team');
    await advanceTime(100);

    expect(screen).toHavePathname('/business/agenda');
  });

  it('explains a customer invite', async () => {
    const app = createCustomerApp();
    app.server.refuseWith('joinTeam', 'not_team_invite');
    await launchApp(app, '/join-team');

    await enterText('Invite code', 'K7QM2XYZ');
    await press('Join team');

    expect(await screen.findByText(/Ask for a team code/)).toBeOnTheScreen();
  });
});

describe('the reminders switch', () => {
  it.each([
    [true, false],
    [false, true],
  ])('is turned off with isReachable %s and then shows %s', async (isReachable, expectedValue) => {
    const app = createCustomerApp();
    await launchApp(app, '/profile');
    const remindersSwitch = await screen.findByRole('switch', { name: 'Reminders' });
    app.server.isReachable = isReachable;

    fireEvent(remindersSwitch, 'valueChange', false);
    await advanceTime(100);

    expect(
      screen.getByRole('switch', { name: 'Reminders', checked: expectedValue }),
    ).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('lists what is lost', async () => {
    const app = createCustomerApp();
    Object.assign(app.server.records.account.deletionPreview, { rewardCount: 1, visitCount: 14 });

    await launchApp(app, '/delete-account');

    expect(await screen.findByText('1 Treat')).toBeOnTheScreen();
    expect(screen.getByText('14 visits')).toBeOnTheScreen();
  });

  it('warns an owner about each business that closes', async () => {
    const app = createBusinessApp();
    app.server.records.account.deletionPreview.closingBusinesses = [
      { ...BUSINESS, upcomingBookingCount: 3 },
      { id: 'business-spa', name: 'Willow Spa', upcomingBookingCount: 0 },
    ];

    await launchApp(app, '/delete-account');

    expect(
      await screen.findByText(/^Northside Barbers will close.*3 upcoming bookings/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Willow Spa will close/)).toBeOnTheScreen();
  });

  it('ends the session after the confirmation', async () => {
    const app = createCustomerApp();
    await launchApp(app, '/delete-account');

    await press('Delete my account');
    await press('Yes, delete everything');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
    expect(app.device.secureStorage.values.size).toBe(0);
  });

  it('ends signed out when it is retried after a lost response', async () => {
    const app = createCustomerApp();
    await launchApp(app, '/delete-account');
    app.server.loseNextResponse('deleteAccount');
    await press('Delete my account');
    await press('Yes, delete everything');
    app.server.refuseWith('deleteAccount', 'unauthenticated');

    await press('Yes, delete everything');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });
});
