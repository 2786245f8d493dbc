import { act } from '@testing-library/react-native';
import { buildNotification } from '@dev/in-memory-server/features/NotificationsFeature';
import {
  createBusinessApp,
  createCustomerApp,
  launchApp,
  pressControl,
  screen,
} from '@test/renderApp';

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

    await pressControl(/^Unread/);

    expect(screen).toHavePathname('/cards/business-1');
    expect(notification.isRead).toBe(true);
  });

  it("opens a customer's booking", async () => {
    const app = createCustomerApp();
    app.server.records.notifications.customerInbox = [buildNotification()];
    await launchApp(app, '/notifications');

    await pressControl(/Booking moved/);

    expect(screen).toHavePathname('/bookings/booking-1');
  });

  it('marks all as read', async () => {
    const app = createBusinessApp();
    app.server.records.notifications.businessInbox = ['first', 'second'].map((id) =>
      buildNotification({ id }),
    );
    await launchApp(app, '/business/notifications');

    await pressControl('Mark all as read');

    expect(await screen.findAllByLabelText(/^Booking moved/)).toHaveLength(2);
  });
});
