import { router } from 'expo-router';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import {
  BEARD_TRIM,
  BUSINESS,
  CUT,
  MEMBER_STAFF,
  OWNER_STAFF,
} from '@dev/in-memory-server/features/BusinessFeature';
import {
  createCustomerApp,
  enterText,
  launchApp,
  press,
  screen,
  type TestApp,
} from '@test/renderApp';

const BOOK_URL = `/businesses/${BUSINESS.id}/book`;
const CUT_URL = `${BOOK_URL}?serviceIds=${CUT.id}`;

async function confirmTime(time: string) {
  await press(time, 'radio');
  await press('Confirm');
}

function listBookingRequests({ server }: TestApp) {
  return server.listRequests('createBooking').map(({ body }) => body);
}

describe('Booking a slot', () => {
  it('books anyone by default', async () => {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);

    await confirmTime('2:30 PM');

    expect(listBookingRequests(app)).toMatchObject([
      {
        businessId: BUSINESS.id,
        serviceIds: [CUT.id],
        start: '2027-01-14T14:30:00-05:00',
        staffId: null,
      },
    ]);
  });

  it('replaces the picker with Booking detail', async () => {
    await launchApp(createCustomerApp(), CUT_URL);

    await confirmTime('2:30 PM');

    expect(await screen.findByRole('heading', { name: 'Your booking' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('summarizes the choice in the footer', async () => {
    await launchApp(createCustomerApp(), `${CUT_URL},${BEARD_TRIM.id}`);

    await press('11:00 AM', 'radio');

    expect(screen.getByText('Thu 14, 11:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('45 min · $42.00')).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const app = createCustomerApp();
    app.server.loseNextResponse('getAvailability');
    await launchApp(app, CUT_URL);

    await press('Try again');

    expect(await screen.findByRole('radio', { name: '11:00 AM' })).toBeOnTheScreen();
  });
});

describe('Choosing services', () => {
  it('asks for them when the link has none', async () => {
    const app = createCustomerApp();
    await launchApp(app, BOOK_URL);

    await press(/Beard trim/, 'checkbox');
    await press('Continue');
    await confirmTime('11:00 AM');

    expect(listBookingRequests(app)).toMatchObject([{ serviceIds: [BEARD_TRIM.id] }]);
  });

  it('asks again when one is no longer offered, and keeps the others', async () => {
    await launchApp(createCustomerApp(), `${CUT_URL},withdrawn-service`);

    expect(await screen.findByText(/no longer offered/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Classic cut/ })).toBeChecked();
  });

  it('clears the chosen time when they change', async () => {
    await launchApp(createCustomerApp(), CUT_URL);
    await press('11:00 AM', 'radio');

    await press(/Change/);
    await press(/Beard trim/, 'checkbox');
    await press('Continue');

    expect(await screen.findByText('Classic cut, Beard trim')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('Choosing a member', () => {
  it('books the chosen member', async () => {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);

    await press('Dana', 'radio');
    await confirmTime('11:00 AM');

    expect(listBookingRequests(app)).toMatchObject([{ staffId: MEMBER_STAFF.id }]);
  });

  it('is skipped when only one member performs the services', async () => {
    const app = createCustomerApp();
    app.server.records.bookings.bookableStaff.pop();

    await launchApp(app, CUT_URL);
    await screen.findByRole('radio', { name: '11:00 AM' });

    expect(screen.queryByRole('radio', { name: 'Anyone available' })).toBeNull();
  });

  it("falls back to anyone when the link's member cannot be booked", async () => {
    await launchApp(createCustomerApp(), `${CUT_URL}&staffId=former-member`);

    expect(await screen.findByText(/can't be booked for these services/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Anyone available' })).toBeChecked();
  });

  it('says so when nobody performs the services', async () => {
    const app = createCustomerApp();
    app.server.records.bookings.bookableStaff = [];

    await launchApp(app, CUT_URL);

    expect(await screen.findByText('Nobody takes this booking')).toBeOnTheScreen();
  });
});

describe('Choosing a day', () => {
  it('opens on the next free day', async () => {
    const app = createCustomerApp();
    app.server.records.bookings.freeStarts = ['2027-01-18T09:00:00-05:00'];

    await launchApp(app, CUT_URL);

    expect(await screen.findByRole('radio', { name: 'Monday, January 18' })).toBeChecked();
  });

  it.each([
    ['Friday, January 15 · Full', 'Fully booked'],
    ['Sunday, January 17 · Closed', 'Closed'],
  ])('explains %s', async (dayLabel, expectedTitle) => {
    await launchApp(createCustomerApp(), CUT_URL);

    await press(dayLabel, 'radio');

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('jumps from a full day to the next free one', async () => {
    await launchApp(createCustomerApp(), CUT_URL);
    await press(/January 15/, 'radio');

    await press(/Go to Sat, Jan 16/);

    expect(await screen.findByRole('radio', { name: '9:00 AM' })).toBeOnTheScreen();
  });

  it('shows the day chosen in the date picker', async () => {
    await launchApp(createCustomerApp(), CUT_URL);

    await press('Choose a date');
    await enterText('Date', '2027-01-16');
    await press('Set');

    expect(await screen.findByRole('radio', { name: '9:00 AM' })).toBeOnTheScreen();
  });
});

describe('When the slot was just taken', () => {
  async function confirmTakenSlot() {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);
    await press('Dana', 'radio');
    await press('11:00 AM', 'radio');
    app.server.records.bookings.takeStart('2027-01-14T11:00:00-05:00');
    await press('Confirm');
    await screen.findByText('That time was just taken. Pick another.');
    return app;
  }

  it('refreshes the slots', async () => {
    await confirmTakenSlot();

    expect(screen.queryByRole('radio', { name: '11:00 AM' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('keeps the services and the member for another time', async () => {
    const app = await confirmTakenSlot();

    await confirmTime('2:30 PM');

    expect(listBookingRequests(app)[1]).toMatchObject({
      serviceIds: [CUT.id],
      staffId: MEMBER_STAFF.id,
    });
  });
});

describe('Booking on a bad connection', () => {
  async function loseBookingResponse() {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);
    app.server.loseNextResponse('createBooking');
    await confirmTime('11:00 AM');
    await screen.findByText('No connection, try again');
    return app;
  }

  it('keeps the chosen time without a connection', async () => {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);
    await press('11:00 AM', 'radio');
    app.server.isReachable = false;

    await press('Confirm');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '11:00 AM' })).toBeChecked();
  });

  it('shows the one real booking on a retry after a lost response', async () => {
    const app = await loseBookingResponse();

    await press('Confirm');

    expect(await screen.findByText(/^11:00 AM –/)).toBeOnTheScreen();
    expect(app.server.records.bookings.bookings).toHaveLength(1);
  });

  it('shows the first booking when the retry names another time', async () => {
    await loseBookingResponse();

    await confirmTime('2:30 PM');

    expect(await screen.findByText(/^11:00 AM –/)).toBeOnTheScreen();
  });
});

describe('Rescheduling', () => {
  const { id: bookingId } = buildBooking();

  async function openReschedule(booking = buildBooking()) {
    const app = createCustomerApp();
    app.server.records.bookings.bookings = [booking];
    await launchApp(app, `/bookings/${bookingId}/reschedule`);
    return app;
  }

  it("searches the booking's own day and member, ignoring its own time", async () => {
    const app = await openReschedule();

    await screen.findByRole('radio', { name: '9:00 AM' });

    expect(app.server.listRequests('listSlots')).toMatchObject([
      { bookingId, staffId: OWNER_STAFF.id, date: '2027-01-16' },
    ]);
  });

  it('returns to the booking with its new time', async () => {
    await openReschedule();

    await confirmTime('9:00 AM');

    expect(await screen.findByText(/^9:00 AM –/)).toBeOnTheScreen();
  });

  it('sends a null staffId for anyone', async () => {
    const app = await openReschedule();

    await press('Anyone available', 'radio');
    await confirmTime('9:00 AM');

    expect(app.server.listRequests('moveBooking')).toMatchObject([{ body: { staffId: null } }]);
  });

  it('offers no times for a booking that has started', async () => {
    await openReschedule(buildBooking({ canChange: false }));

    expect(await screen.findByText("This booking can't be moved")).toBeOnTheScreen();
  });
});
