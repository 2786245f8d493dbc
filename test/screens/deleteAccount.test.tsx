import { BUSINESS } from '@dev/in-memory-server/features/BusinessFeature';
import {
  createBusinessApp,
  createCustomerApp,
  launchApp,
  pressControl,
  screen,
} from '@test/renderApp';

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

    await pressControl('Delete my account');
    await pressControl('Delete account');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
    expect(app.device.secureStorage.values.size).toBe(0);
  });

  it('ends signed out when it is retried after a lost response', async () => {
    const app = createCustomerApp();
    await launchApp(app, '/delete-account');
    app.server.loseNextResponse('deleteAccount');
    await pressControl('Delete my account');
    await pressControl('Delete account');
    app.server.refuseWith('deleteAccount', 'unauthenticated');

    await pressControl('Delete account');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });
});
