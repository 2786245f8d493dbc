import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { Membership, Permission } from '@/api/generated';
import { buildMembership } from '@dev/in-memory-server/features/BusinessFeature';
import { buildNotification } from '@dev/in-memory-server/features/NotificationsFeature';
import {
  advanceTime,
  createBusinessApp,
  createCustomerApp,
  launchApp,
  press,
  screen,
  type TestApp,
} from '@test/renderApp';

const TILE_NAME = /^(Notifications|Team|Invites|Services|Details|Photos|Hours|Time off|Closures)$/;
const SPA_MEMBERSHIP = {
  ...buildMembership([]),
  businessId: 'business-spa',
  businessName: 'Willow Spa',
};

async function changeMemberships({ server }: TestApp, memberships: Membership[]) {
  server.records.account.updateUser({ memberships });
  act(() => server.socket.receiveEvent('disconnect', 'io server disconnect'));
  await advanceTime(100);
}

function createTwoBusinessApp() {
  const app = createBusinessApp();
  app.server.records.account.user.memberships.push(SPA_MEMBERSHIP);
  return app;
}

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

  it('creates and shares a code for a client', async () => {
    const app = createBusinessApp();
    await launchApp(app, '/business/invites');

    await press('Create a code');
    await press('Share SHXP-2345');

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

describe('switching', () => {
  it('leaves no business screen behind the customer side', async () => {
    await launchApp(createBusinessApp(), '/business/more');

    await press(/Customer side/);

    expect(screen).toHavePathname('/discover');
    expect(router.canGoBack()).toBe(false);
  });

  it("opens another business's agenda with nothing behind it", async () => {
    await launchApp(createTwoBusinessApp(), '/business/more');

    await press(/Willow Spa/);
    await advanceTime(100);

    expect(screen).toHavePathname('/business/agenda');
    expect(router.canGoBack()).toBe(false);
  });

  it("shows none of the previous business's notifications", async () => {
    const app = createTwoBusinessApp();
    app.server.records.notifications.businessInbox = [buildNotification()];
    await launchApp(app, '/business/more');

    await press(/Willow Spa/);
    await press('More', 'tab');
    await press('Notifications');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('a membership', () => {
  it('gains a tab when a permission is granted', async () => {
    const app = createBusinessApp([]);
    await launchApp(app, '/business/more');

    await changeMemberships(app, [buildMembership(['charge'])]);

    expect(await screen.findByRole('tab', { name: 'Charge' })).toBeOnTheScreen();
  });

  it('opens the customer side, not another business, when it is deactivated', async () => {
    const app = createTwoBusinessApp();
    await launchApp(app, '/business/more');
    await press('Invites');

    await changeMemberships(app, [SPA_MEMBERSHIP]);

    expect(screen.getByText("You're no longer on the Northside Barbers team.")).toBeOnTheScreen();
    expect(screen).toHavePathname('/discover');
  });

  it('ends after the member confirms leaving', async () => {
    await launchApp(createBusinessApp([]), '/business/more');

    await press('Leave team');
    await press('Yes, leave the team');
    await advanceTime(100);

    expect(screen).toHavePathname('/discover');
  });

  it('cannot be left by the owner', async () => {
    await launchApp(createBusinessApp(), '/business/more');

    await screen.findByRole('button', { name: 'Sign out' });

    expect(screen.queryByText('Leave team')).toBeNull();
  });
});

describe('notifications', () => {
  it('marks the More tab when one arrives', async () => {
    const app = createBusinessApp();
    await launchApp(app, '/business/more');

    app.server.records.notifications.businessInbox = [buildNotification()];
    act(() => app.server.socket.receiveEvent('notification:created'));

    expect(await screen.findByHintText('Has unread notifications')).toHaveAccessibleName('More');
  });

  it('opens a card and marks the notification as read', async () => {
    const app = createCustomerApp();
    const notification = buildNotification({ target: { kind: 'card', id: 'business-1' } });
    app.server.records.notifications.customerInbox = [notification];
    await launchApp(app, '/notifications');

    await press(/^Unread/);

    expect(screen).toHavePathname('/cards/business-1');
    expect(notification.isRead).toBe(true);
  });

  it("opens a customer's booking", async () => {
    const app = createCustomerApp();
    app.server.records.notifications.customerInbox = [buildNotification()];
    await launchApp(app, '/notifications');

    await press(/Booking moved/);

    expect(screen).toHavePathname('/bookings/booking-1');
  });

  it('marks all as read', async () => {
    const app = createBusinessApp();
    app.server.records.notifications.businessInbox = ['first', 'second'].map((id) =>
      buildNotification({ id }),
    );
    await launchApp(app, '/business/notifications');

    await press('Mark all as read');

    expect(await screen.findAllByLabelText(/^Booking moved/)).toHaveLength(2);
  });
});
