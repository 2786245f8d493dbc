import { buildMembership, BUSINESS } from '@dev/in-memory-server/features/BusinessFeature';
import { verifyEmail } from '@test/fixtures/session';
import {
  advanceTime,
  createCustomerApp,
  createSignedOutApp,
  enterText,
  launchApp,
  pressControl,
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
    await pressControl('Continue');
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

    await verifyEmail();

    expect(screen).toHavePathname('/business/agenda');
  });

  it('opens the agenda after joining from Profile', async () => {
    await launchApp(createCustomerApp(), '/profile');
    await pressControl('Join a team');

    await enterText('Invite code', 'team-2345');
    await pressControl('Join team');
    await advanceTime(100);

    expect(screen).toHavePathname('/business/agenda');
  });

  it('explains a customer invite', async () => {
    const app = createCustomerApp();
    app.server.refuseWith('joinTeam', 'not_team_invite');
    await launchApp(app, '/join-team');

    await enterText('Invite code', 'K7QM2XYZ');
    await pressControl('Join team');

    expect(await screen.findByText(/Ask for a team code/)).toBeOnTheScreen();
  });
});
