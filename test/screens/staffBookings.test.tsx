import type { Booking, BookingDetails, Permission } from '@/api/generated';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { MEMBER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import { buildBookingDetails } from '@test/fixtures/staffBookings';
import { pressInSheet } from '@test/pressInSheet';
import { createBusinessApp, launchApp, pressControl, screen } from '@test/renderApp';

const BOOKING_URL = `/business/bookings/${buildBooking().id}`;

function createAppWithBooking(
  details: Partial<BookingDetails> = {},
  overrides: Partial<Booking> = {},
  permissions?: Permission[],
) {
  const app = createBusinessApp(permissions);
  app.server.records.bookings.bookings = [
    buildBooking({
      details: buildBookingDetails(details),
      ...overrides,
    }),
  ];
  return app;
}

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

    await pressControl(label);

    expect(app.server.listRequests('setBookingStatus')).toMatchObject([{ body: { status } }]);
  });

  it('explains why a replaced no-show cannot be undone', async () => {
    const app = createAppWithBooking({ settableStatuses: ['booked'] }, { status: 'no_show' });
    app.server.refuseWith('setBookingStatus', 'slot_taken');
    await launchApp(app, BOOKING_URL);

    await pressControl('Undo');

    expect(await screen.findByText(/Another booking has taken this time/)).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    await launchApp(createAppWithBooking(), BOOKING_URL);

    await pressControl('Cancel booking');
    await pressInSheet('Cancel this booking?', 'Cancel booking');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('moves to another member and time', async () => {
    const app = createAppWithBooking();
    await launchApp(app, BOOKING_URL);

    await pressControl(/^Move/);
    await pressControl('Dana', 'radio');
    await pressControl('9:00 AM', 'radio');
    await pressControl('Move');

    expect(await screen.findByText('Rescheduled')).toBeOnTheScreen();
    expect(app.server.listRequests('moveBooking')).toMatchObject([
      { body: { staffId: MEMBER_STAFF.id, start: '2027-01-16T09:00:00-05:00' } },
    ]);
  });

  it('has no link to a deleted client and no Book again', async () => {
    await launchApp(
      createAppWithBooking({ isClientDeleted: true }, { canChange: false }),
      BOOKING_URL,
    );
    await screen.findByText('Ava Brooks');

    expect(screen.queryByRole('button', { name: /Ava Brooks|Book again/ })).toBeNull();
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
