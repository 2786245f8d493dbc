import { TEAM_INVITE } from '@dev/in-memory-server/features/TeamFeature';
import { createTeamApp, DANA_URL, setSwitch } from '@test/fixtures/team';
import { enterText, launchApp, pressControl, screen } from '@test/renderApp';

const WITHOUT_APP = { hasApp: false, canInvite: true };

describe('the team list', () => {
  it.each([
    [WITHOUT_APP, /Dana.*No app/],
    [{ ...WITHOUT_APP, pendingInvite: TEAM_INVITE }, /Dana.*Invited/],
    [{ permissions: ['charge' as const] }, /Dana.*Charge.*Has app/],
    [{ active: false }, /Dana.*Inactive/],
  ])('shows a member with %j as %s', async (danaFields, expectedText) => {
    await launchApp(createTeamApp(danaFields), '/business/team');

    expect(await screen.findByRole('button', { name: 'Dana' })).toHaveTextContent(expectedText);
  });

  it('loads after a retry', async () => {
    const app = createTeamApp();
    app.server.loseNextResponse('listTeam');
    await launchApp(app, '/business/team');

    await pressControl('Try again');

    expect(await screen.findByText('Dana')).toBeOnTheScreen();
  });

  it('saves a new order', async () => {
    const app = createTeamApp();
    await launchApp(app, '/business/team/order');

    await pressControl('Move Dana up');
    await pressControl('Save order');

    expect(app.server.listRequests('orderTeam')).toMatchObject([
      { body: { staffIds: ['staff-dana', 'staff-marco'] } },
    ]);
  });
});

describe('adding a member', () => {
  it('is not offered without the team permission', async () => {
    await launchApp(createTeamApp({}, ['charge']), '/business/team/new');

    expect(screen).toHavePathname('/business/more');
  });

  it('requires a name', async () => {
    await launchApp(createTeamApp(), '/business/team/new');

    await pressControl('Add to team');

    expect(await screen.findByText('Enter their name.')).toBeOnTheScreen();
  });

  it('shows the team code and its expiry for a member with the app', async () => {
    await launchApp(createTeamApp(), '/business/team/new');
    await enterText('Name', 'Nina');

    await pressControl(/With the app/, 'radio');
    await pressControl('Add and get a code');

    expect(await screen.findByText('TEAM-2345')).toBeOnTheScreen();
    expect(screen.getByText('Works once, until Thu, Jan 21 at 10:30 AM.')).toBeOnTheScreen();
  });

  it('creates one member when the request is retried after a lost response', async () => {
    const app = createTeamApp();
    await launchApp(app, '/business/team/new');
    await enterText('Name', 'Nina');
    app.server.loseNextResponse('addTeamMember');
    await pressControl('Add to team');

    await pressControl('Add to team');

    expect(await screen.findByRole('heading', { name: 'Nina' })).toBeOnTheScreen();
    expect(app.server.records.team.members).toHaveLength(3);
  });
});

describe('a team code', () => {
  it('is issued and shared for a member without the app', async () => {
    const app = createTeamApp(WITHOUT_APP);
    await launchApp(app, DANA_URL);

    await pressControl('Invite to the app');
    await pressControl('Share TEAM-2345');

    expect(app.device.sharedMessages).toEqual([
      expect.stringMatching(/Northside Barbers team.*TEAM-2345/),
    ]);
  });

  it('is replaced after a confirmation', async () => {
    await launchApp(
      createTeamApp({ ...WITHOUT_APP, pendingInvite: { ...TEAM_INVITE, code: 'PAST2345' } }),
      DANA_URL,
    );

    await pressControl('New code');
    await pressControl('Replace code');

    expect(await screen.findByText('TEAM-2345')).toBeOnTheScreen();
  });

  it('is revoked after a confirmation', async () => {
    await launchApp(createTeamApp({ ...WITHOUT_APP, pendingInvite: TEAM_INVITE }), DANA_URL);

    await pressControl('Revoke');
    await pressControl('Revoke code');

    expect(await screen.findByRole('button', { name: 'Invite to the app' })).toBeOnTheScreen();
  });

  it('is not offered without canInvite', async () => {
    await launchApp(createTeamApp({ hasApp: false, canInvite: false }), DANA_URL);

    expect(await screen.findByText(/ask the owner to invite them/)).toBeOnTheScreen();
  });
});

describe('editing a member', () => {
  it('saves the changed switches together', async () => {
    const app = createTeamApp({ permissions: ['notes'] });
    await launchApp(app, DANA_URL);

    await setSwitch('Charge', true);
    await setSwitch('Takes bookings', false);
    await pressControl('Save changes');

    expect(app.server.listRequests('updateTeamMember')).toMatchObject([
      { body: { permissions: ['notes', 'charge'], acceptsBookings: false } },
    ]);
  });

  it('keeps the switches when saving fails', async () => {
    const app = createTeamApp();
    await launchApp(app, DANA_URL);
    await setSwitch('Charge', true);
    app.server.isReachable = false;

    await pressControl('Save changes');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Charge' })).toBeChecked();
  });

  it('locks only the permissions that the editor would have to grant without holding them', async () => {
    await launchApp(createTeamApp({ permissions: ['notes'] }, ['team', 'charge']), DANA_URL);

    const switches = await screen.findAllByRole('switch');

    const lockedLabels = switches
      .filter(({ props }) => props.disabled || props.enabled === false)
      .map(({ props }) => props['aria-label']);
    expect(lockedLabels).toEqual(['Agenda', 'Clients', 'Sales']);
  });

  it('offers no action without canEdit', async () => {
    await launchApp(createTeamApp({ canEdit: false }, ['team']), DANA_URL);

    expect(await screen.findByText('Only the owner can change these settings.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Deactivate|Change name/ })).toBeNull();
  });

  it('shows a new name', async () => {
    await launchApp(createTeamApp(), DANA_URL);

    await pressControl('Change name');
    await enterText('Name', 'Dana R.');
    await pressControl('Save name');

    expect(await screen.findByRole('heading', { name: 'Dana R.' })).toBeOnTheScreen();
  });

  it('explains an unknown staffId', async () => {
    await launchApp(createTeamApp(), '/business/team/staff-unknown');

    expect(await screen.findByText('Not on this team')).toBeOnTheScreen();
  });
});
