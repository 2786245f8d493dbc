import type { Booking, BookingDetails, Permission } from '@/api/generated';
import { CLIENT } from '@dev/in-memory-server/features/AgendaFeature';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { CUT, MEMBER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import { ProblemResponse } from '@dev/in-memory-server/operations';
import {
  createBusinessApp,
  enterText,
  launchApp,
  press,
  screen,
  type TestApp,
} from '@test/renderApp';

const BOOKING_URL = `/business/bookings/${buildBooking().id}`;

function createAppWithBooking(
  details: Partial<BookingDetails> = {},
  overrides: Partial<Booking> = {},
  permissions?: Permission[],
) {
  const app = createBusinessApp(permissions);
  app.server.records.bookings.bookings = [
    buildBooking({
      details: { client: CLIENT, charge: null, canCharge: true, settableStatuses: [], ...details },
      ...overrides,
    }),
  ];
  return app;
}

async function fillNewBooking(app: TestApp, kind: 'customer' | 'contact' = 'customer') {
  app.server.records.clientNames.clients = [{ ...CLIENT, kind }];
  await launchApp(app, '/business/agenda');
  await press('Add to the agenda');
  await press(/^New booking/);
  await press('Pick client');
  await press(/Ava Brooks/);
  await press('Pick services');
  await press(/Classic cut/, 'checkbox');
  await press('Continue');
}

function createAppRefusingOutsideHours() {
  const app = createBusinessApp();
  app.server.setHandler('createBooking', ({ body: { start, allowOutsideHours } }) => {
    if (!allowOutsideHours) throw new ProblemResponse('outside_hours');
    return buildBooking({ start });
  });
  return app;
}

async function enterTime(time: string) {
  await press(/^Time:/);
  await enterText('Time', time);
  await press('Set');
}

describe('New booking', () => {
  it.each([
    ['customer', 'customerId'],
    ['contact', 'contactId'],
  ] as const)('books a %s at a free slot', async (kind, expectedField) => {
    const app = createBusinessApp();
    await fillNewBooking(app, kind);

    await press('2:30 PM', 'radio');
    await press('Book');
    await screen.findByText('Booked for Thu, Jan 14 at 2:30 PM');

    expect(screen).toHavePathname('/business/agenda');
    expect(app.server.listRequests('createBooking')).toMatchObject([
      {
        body: {
          [expectedField]: CLIENT.id,
          serviceIds: [CUT.id],
          start: '2027-01-14T14:30:00-05:00',
        },
      },
    ]);
  });

  it('books outside hours after a confirmation', async () => {
    const app = createAppRefusingOutsideHours();
    await fillNewBooking(app);

    await enterTime('19:00');
    await press('Book');
    await press('Book anyway');

    expect(await screen.findByText('Booked for Thu, Jan 14 at 7:00 PM')).toBeOnTheScreen();
  });

  it('repeats the confirmed request after a lost response', async () => {
    const app = createAppRefusingOutsideHours();
    await fillNewBooking(app);
    await enterTime('19:00');
    await press('Book');
    app.server.loseNextResponse('createBooking');
    await press('Book anyway');
    await screen.findByText('No connection, try again');

    await press('Book');

    const [, lostRequest, retry] = app.server.listRequests('createBooking');
    expect(retry).toEqual(lostRequest);
    expect(await screen.findByText('Booked for Thu, Jan 14 at 7:00 PM')).toBeOnTheScreen();
  });

  it('refuses an overlap and keeps the input', async () => {
    await fillNewBooking(createBusinessApp());

    await enterTime('13:00');
    await press('Book');

    expect(await screen.findByText(/overlaps another booking/)).toBeOnTheScreen();
    expect(screen.getByText('Ava Brooks')).toBeOnTheScreen();
  });

  it('leads from a full day to the next free one', async () => {
    await fillNewBooking(createBusinessApp());

    await press(/January 15/, 'radio');
    await press('Next free day');

    expect(await screen.findByRole('radio', { name: '9:00 AM' })).toBeOnTheScreen();
  });

  it('says when the member does not perform the services', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('listSlots', 'staff_not_bookable');

    await fillNewBooking(app);

    expect(await screen.findByText(/doesn't take bookings for these services/)).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    await fillNewBooking(createBusinessApp());

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Staff booking', () => {
  it('says when the booking does not exist', async () => {
    await launchApp(createBusinessApp(), BOOKING_URL);

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });

  it.each([
    [null, 'Charge $28.00'],
    [{ id: 'charge', status: 'expired' }, 'Charge $28.00'],
    [{ id: 'charge', status: 'pending' }, 'Show QR code'],
    [{ id: 'charge', status: 'paid' }, 'View sale'],
  ] as const)('offers the next step for the charge %j', async (charge, expectedLabel) => {
    await launchApp(createAppWithBooking({ charge }), BOOKING_URL);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it.each([
    ['Done', 'done'],
    ['No-show', 'no_show'],
    ['Undo', 'booked'],
  ] as const)('sets the status with %s', async (label, status) => {
    const app = createAppWithBooking({ settableStatuses: [status] });
    await launchApp(app, BOOKING_URL);

    await press(label);

    expect(app.server.listRequests('setBookingStatus')).toMatchObject([{ body: { status } }]);
  });

  it('explains why a replaced no-show cannot be undone', async () => {
    const app = createAppWithBooking({ settableStatuses: ['booked'] }, { status: 'no_show' });
    app.server.refuseWith('setBookingStatus', 'slot_taken');
    await launchApp(app, BOOKING_URL);

    await press('Undo');

    expect(await screen.findByText(/Another booking has taken this time/)).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    await launchApp(createAppWithBooking(), BOOKING_URL);

    await press('Cancel booking');
    await press('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('moves to another member and time', async () => {
    const app = createAppWithBooking();
    await launchApp(app, BOOKING_URL);

    await press(/^Move/);
    await press('Dana', 'radio');
    await press('9:00 AM', 'radio');
    await press('Move');

    expect(await screen.findByText('Rescheduled')).toBeOnTheScreen();
    expect(app.server.listRequests('moveBooking')).toMatchObject([
      { body: { staffId: MEMBER_STAFF.id, start: '2027-01-16T09:00:00-05:00' } },
    ]);
  });

  it('has no action for a member without permissions', async () => {
    const app = createAppWithBooking(
      { canCharge: false, charge: { id: 'charge', status: 'paid' } },
      { canChange: false },
      [],
    );

    await launchApp(app, BOOKING_URL);
    await screen.findByText('Ava Brooks');

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  });
});
