import { act } from '@testing-library/react-native';
import type { Booking } from '@/api/generated';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { BUSINESS, CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { createAppWithBooking } from '@test/fixtures/bookings';
import {
  advanceTime,
  createCustomerApp,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
  type TestApp,
} from '@test/renderApp';

const BOOKING_ID = buildBooking().id;

async function launchAndSync(app: TestApp, url = '/cards') {
  await launchApp(app, url);
  await advanceTime(100);
}

async function changeBookingAsBusiness({ server }: TestApp, changes: Partial<Booking>) {
  server.records.bookings.updateBooking(BOOKING_ID, changes);
  act(() => server.socket.receiveEvent('notification:created'));
  await advanceTime(100);
}

describe('The reminder schedule', () => {
  it('has one reminder, the day before the booking', async () => {
    const app = createAppWithBooking();

    await launchAndSync(app);

    expect(app.device.notifications.scheduled).toEqual([
      {
        id: BOOKING_ID,
        title: 'Your booking at Northside Barbers',
        body: 'Classic cut with Marco on Sat, Jan 16 at 3:00\u00A0PM.',
        deliverAtMs: Date.parse('2027-01-15T15:00:00-05:00'),
      },
    ]);
  });

  it('omits a reminder whose time has passed', async () => {
    const app = createAppWithBooking({ start: '2027-01-15T10:00:00-05:00' });

    await launchAndSync(app);

    expect(app.device.notifications.scheduled).toEqual([]);
  });

  it('follows a move by the business', async () => {
    const app = createAppWithBooking();
    await launchAndSync(app);

    await changeBookingAsBusiness(app, { start: '2027-01-20T09:00:00-05:00' });

    expect(app.device.notifications.scheduled).toMatchObject([
      { deliverAtMs: Date.parse('2027-01-19T09:00:00-05:00') },
    ]);
  });

  it('follows a cancellation by the business', async () => {
    const app = createAppWithBooking();
    await launchAndSync(app);

    await changeBookingAsBusiness(app, { status: 'cancelled', canChange: false });

    expect(app.device.notifications.scheduled).toEqual([]);
  });

  it('is emptied when reminders are turned off', async () => {
    const app = createAppWithBooking();
    await launchAndSync(app);
    app.server.records.account.updateUser({ remindersEnabled: false });

    await relaunchApp(app, '/cards');
    await advanceTime(100);

    expect(app.device.notifications.scheduled).toEqual([]);
  });

  it('survives a launch without a connection', async () => {
    const app = createAppWithBooking();
    await launchAndSync(app);
    app.server.isReachable = false;

    await relaunchApp(app, '/cards');
    await advanceTime(100);

    expect(app.device.notifications.scheduled).toHaveLength(1);
  });

  it('is emptied by a 401', async () => {
    const app = createAppWithBooking();
    await launchAndSync(app);
    app.server.refuseWith('listMyBookings', 'unauthenticated');

    await changeBookingAsBusiness(app, {});

    expect(app.device.notifications.scheduled).toEqual([]);
  });
});

describe('The notification permission', () => {
  it('is not requested before there is a booking', async () => {
    const app = createCustomerApp();
    app.device.notifications.permission = 'undetermined';

    await launchAndSync(app);

    expect(app.device.notifications.permission).toBe('undetermined');
  });

  it('is requested after a first booking, which then gets its reminder', async () => {
    const app = createCustomerApp();
    app.device.notifications.permission = 'undetermined';
    await launchApp(app, `/businesses/${BUSINESS.id}/book?serviceIds=${CUT.id}`);
    await pressControl(/January 16/, 'radio');
    await pressControl('9:00 AM', 'radio');

    await pressControl('Confirm');
    await advanceTime(100);

    expect(app.device.notifications.scheduled).toHaveLength(1);
  });

  it('is not requested again after a refusal', async () => {
    const app = createAppWithBooking();
    app.device.notifications.permission = 'undetermined';
    app.device.notifications.promptAnswer = 'denied';
    await launchAndSync(app);
    app.device.notifications.promptAnswer = 'granted';

    await relaunchApp(app, '/cards');
    await advanceTime(100);

    expect(app.device.notifications.permission).toBe('denied');
  });

  it('can be changed from Booking detail when it is blocked', async () => {
    const app = createAppWithBooking();
    app.device.notifications.permission = 'blocked';
    await launchApp(app, `/bookings/${BOOKING_ID}`);

    await pressControl('Turn on');

    expect(app.device.openSettingsCount).toBe(1);
  });
});

describe('Pressing a reminder', () => {
  it('opens the booking while the app runs', async () => {
    const app = createAppWithBooking();
    await launchAndSync(app);

    act(() => app.device.notifications.pressNotification(BOOKING_ID));
    await advanceTime(100);

    expect(screen).toHavePathname(`/bookings/${BOOKING_ID}`);
  });

  it('opens the booking on a cold start', async () => {
    const app = createAppWithBooking();
    app.device.notifications.pressNotification(BOOKING_ID);

    await launchAndSync(app, '/');

    expect(await screen.findByRole('heading', { name: 'Your booking' })).toBeOnTheScreen();
  });
});
