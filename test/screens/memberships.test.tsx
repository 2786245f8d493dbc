import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { Membership } from '@/api/generated';
import { buildMembership } from '@dev/in-memory-server/features/BusinessFeature';
import { buildNotification } from '@dev/in-memory-server/features/NotificationsFeature';
import {
  advanceTime,
  createBusinessApp,
  launchApp,
  pressControl,
  screen,
  type TestApp,
} from '@test/renderApp';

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

describe('switching', () => {
  it('leaves no business screen behind the customer side', async () => {
    await launchApp(createBusinessApp(), '/business/more');

    await pressControl(/Customer side/);

    expect(screen).toHavePathname('/discover');
    expect(router.canGoBack()).toBe(false);
  });

  it("opens another business's agenda with nothing behind it", async () => {
    await launchApp(createTwoBusinessApp(), '/business/more');

    await pressControl(/Willow Spa/);
    await advanceTime(100);

    expect(screen).toHavePathname('/business/agenda');
    expect(router.canGoBack()).toBe(false);
  });

  it("shows none of the previous business's notifications", async () => {
    const app = createTwoBusinessApp();
    app.server.records.notifications.businessInbox = [buildNotification()];
    await launchApp(app, '/business/more');

    await pressControl(/Willow Spa/);
    await pressControl('More', 'tab');
    await pressControl('Notifications');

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
    await pressControl('Invites');

    await changeMemberships(app, [SPA_MEMBERSHIP]);

    expect(screen.getByText("You're no longer on the Northside Barbers team.")).toBeOnTheScreen();
    expect(screen).toHavePathname('/discover');
  });

  it('ends after the member confirms leaving', async () => {
    await launchApp(createBusinessApp([]), '/business/more');

    await pressControl('Leave team');
    await pressControl('Leave this team');
    await advanceTime(100);

    expect(screen).toHavePathname('/discover');
  });

  it('cannot be left by the owner', async () => {
    await launchApp(createBusinessApp(), '/business/more');

    await screen.findByRole('button', { name: 'Sign out' });

    expect(screen.queryByText('Leave team')).toBeNull();
  });
});
