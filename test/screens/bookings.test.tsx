import { act } from '@testing-library/react-native';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import {
  BUSINESS,
  CUT,
  MEMBER_STAFF,
  OWNER_STAFF,
} from '@dev/in-memory-server/features/BusinessFeature';
import { buildCard, buildCharge } from '@dev/in-memory-server/features/LoyaltyFeature';
import { createAppWithBooking } from '@test/fixtures/bookings';
import { createCustomerApp, launchApp, pressControl, relaunchApp, screen } from '@test/renderApp';

const DETAIL_URL = `/bookings/${buildBooking().id}`;
const PAST_BOOKING = {
  status: 'done',
  canChange: false,
  start: '2027-01-04T10:00:00-05:00',
} as const;

describe('My bookings', () => {
  it('leads to Discover when there are none', async () => {
    await launchApp(createCustomerApp(), '/bookings');

    await pressControl('Find a business');

    expect(screen).toHavePathname('/discover');
  });

  it.each([
    ['2027-01-14T23:45:00-05:00', 'Today, Jan 14 · 11:45 PM'],
    ['2027-01-15T00:15:00-05:00', 'Tomorrow, Jan 15 · 12:15 AM'],
    ['2027-01-16T15:00:00-05:00', 'Sat, Jan 16 · 3:00 PM'],
  ])('shows a start of %s as %s', async (start, expectedText) => {
    await launchApp(createAppWithBooking({ start }), '/bookings');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lists a past booking with its status', async () => {
    await launchApp(createAppWithBooking(PAST_BOOKING), '/bookings');

    await pressControl('Past', 'tab');

    expect(await screen.findByText('Done')).toBeOnTheScreen();
  });

  it('shows the cached list, marked offline, after a cold start without a connection', async () => {
    const app = createAppWithBooking();
    await launchApp(app, '/bookings');
    await screen.findByText('Northside Barbers');
    app.server.isReachable = false;

    await relaunchApp(app, '/bookings');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Northside Barbers')).toBeOnTheScreen();
  });

  it('opens a listed booking after a cold start without a connection', async () => {
    const app = createAppWithBooking();
    await launchApp(app, '/bookings');
    await screen.findByText('Northside Barbers');
    app.server.isReachable = false;
    await relaunchApp(app, '/bookings');

    await pressControl(/Northside Barbers/);

    expect(await screen.findByText('12 Bedford Ave, Brooklyn')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe('Booking detail', () => {
  it('cancels after a confirmation', async () => {
    await launchApp(createAppWithBooking(), DETAIL_URL);

    await pressControl('Cancel');
    await pressControl('Cancel booking');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('keeps the booking when the confirmation is declined', async () => {
    const app = createAppWithBooking();
    await launchApp(app, DETAIL_URL);

    await pressControl('Cancel');
    await pressControl('Keep booking');

    expect(app.server.listRequests('cancelBooking')).toEqual([]);
  });

  it('shows why a cancellation was refused', async () => {
    const app = createAppWithBooking();
    app.server.refuseWith('cancelBooking', 'booking_already_started');
    await launchApp(app, DETAIL_URL);

    await pressControl('Cancel');
    await pressControl('Cancel booking');

    expect(await screen.findByText(/has already started/)).toBeOnTheScreen();
  });

  it('follows a change by the business', async () => {
    const app = createAppWithBooking();
    await launchApp(app, DETAIL_URL);
    await screen.findByText('Booked');
    app.server.records.bookings.bookings = [
      buildBooking({ status: 'cancelled', canChange: false }),
    ];

    act(() => app.server.socket.receiveEvent('booking:changed'));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('does not offer Book again at a business that has left', async () => {
    const business = { ...buildBooking().business, isClosed: true };

    await launchApp(createAppWithBooking({ ...PAST_BOOKING, business }), DETAIL_URL);

    expect(await screen.findByText('No longer on Tenora')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
  });

  it('says that an unknown booking is not available', async () => {
    await launchApp(createCustomerApp(), DETAIL_URL);

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });
});

describe('Add to calendar', () => {
  it("opens the system's editor with the booking", async () => {
    const app = createAppWithBooking();
    await launchApp(app, DETAIL_URL);

    await pressControl('Add to calendar');

    expect(app.device.calendarEvents).toMatchObject([
      {
        title: 'Classic cut at Northside Barbers',
        start: '2027-01-16T15:00:00-05:00',
        end: '2027-01-16T15:30:00-05:00',
        location: '12 Bedford Ave, Brooklyn',
      },
    ]);
  });

  it('leads to the settings when access is refused', async () => {
    const app = createAppWithBooking();
    app.device.calendarEditorResult = 'permission_denied';
    await launchApp(app, DETAIL_URL);
    await pressControl('Add to calendar');

    await pressControl(/Calendar access is off/);

    expect(app.device.openSettingsCount).toBe(1);
  });
});

describe('Book again in three taps', () => {
  async function bookAgain() {
    await pressControl(/^Book again/);
    await pressControl('11:00 AM', 'radio');
    await pressControl('Confirm');
  }

  it('repeats a past booking', async () => {
    const app = createAppWithBooking({ ...PAST_BOOKING, staffId: MEMBER_STAFF.id });
    await launchApp(app, '/bookings');
    await pressControl('Past', 'tab');

    await bookAgain();

    expect(app.server.listRequests('createBooking')).toMatchObject([
      { body: { serviceIds: [CUT.id], staffId: MEMBER_STAFF.id } },
    ]);
  });

  it("repeats a card's latest visit that had services", async () => {
    const app = createCustomerApp();
    const visit = {
      paidAt: '2027-01-04T10:00:00-05:00',
      outcome: 'visit_added',
      amountCents: 2800,
      discountCents: 0,
      staffName: 'Dana',
    } as const;
    app.server.records.loyalty.cards = [buildCard()];
    app.server.records.loyalty.history = [
      { ...visit, chargeId: 'latest', services: [], staffId: OWNER_STAFF.id },
      { ...visit, chargeId: 'earlier', services: [CUT], staffId: MEMBER_STAFF.id },
    ];
    await launchApp(app, `/cards/${BUSINESS.id}`);

    await bookAgain();

    expect(app.server.listRequests('createBooking')).toMatchObject([
      { body: { serviceIds: [CUT.id], staffId: MEMBER_STAFF.id } },
    ]);
  });

  it('repeats the visit of a scan result', async () => {
    const app = createCustomerApp();
    app.server.records.loyalty.charges = [buildCharge()];
    await launchApp(app, `/pay/${buildCharge().id}`);
    await pressControl('Confirm');

    await bookAgain();

    expect(app.server.listRequests('createBooking')).toMatchObject([
      { body: { serviceIds: [CUT.id], staffId: OWNER_STAFF.id } },
    ]);
  });
});
