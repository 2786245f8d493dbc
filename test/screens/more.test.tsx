import type { Permission } from '@/api/generated';
import { createBusinessApp, launchApp, pressControl, screen } from '@test/renderApp';

const TILE_NAME = /^(Notifications|Team|Invites|Services|Details|Photos|Hours|Time off|Closures)$/;

describe('the menu', () => {
  it.each<[Permission[] | undefined, string[]]>([
    [
      undefined,
      [
        'Notifications',
        'Team',
        'Invites',
        'Services',
        'Details',
        'Photos',
        'Hours',
        'Time off',
        'Closures',
      ],
    ],
    [
      ['team', 'agenda'],
      ['Notifications', 'Team', 'Invites', 'Time off'],
    ],
    [[], ['Notifications', 'Invites']],
  ])('shows the tiles for permissions %j', async (permissions, expectedLabels) => {
    await launchApp(createBusinessApp(permissions), '/business/more');

    const tiles = await screen.findAllByRole('button', { name: TILE_NAME });

    expect(tiles.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
  });
});

describe('client invites', () => {
  it('shares a new code with the name of the business', async () => {
    const app = createBusinessApp();
    await launchApp(app, '/business/invites');

    await pressControl('Create a code');
    await pressControl('Share SHXP-2345');

    expect(app.device.sharedMessages).toEqual([
      expect.stringMatching(/^Northside Barbers.*SHXP-2345/),
    ]);
  });

  it('counts the used codes', async () => {
    const app = createBusinessApp();
    app.server.records.team.customerInvites.usedCount = 12;

    await launchApp(app, '/business/invites');

    expect(await screen.findByText('12 clients joined with your codes.')).toBeOnTheScreen();
  });
});
