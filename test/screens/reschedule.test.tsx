import type { Booking } from '@/api/generated';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { OWNER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import { createAppWithBooking } from '@test/fixtures/bookings';
import { confirmTime } from '@test/fixtures/slotPicker';
import { launchApp, pressControl, screen } from '@test/renderApp';

const BOOKING_ID = buildBooking().id;

async function openReschedule(overrides: Partial<Booking> = {}) {
  const app = createAppWithBooking(overrides);
  await launchApp(app, `/bookings/${BOOKING_ID}/reschedule`);
  return app;
}

describe('Rescheduling', () => {
  it("searches the booking's own day and member, ignoring its own time", async () => {
    const app = await openReschedule();

    await screen.findByRole('radio', { name: '9:00 AM' });

    expect(app.server.listRequests('listSlots')).toMatchObject([
      { bookingId: BOOKING_ID, staffId: OWNER_STAFF.id, date: '2027-01-16' },
    ]);
  });

  it('returns to the booking with its new time', async () => {
    await openReschedule();

    await confirmTime('9:00 AM');

    expect(await screen.findByText(/^9:00 AM –/)).toBeOnTheScreen();
  });

  it('sends a null staffId for anyone', async () => {
    const app = await openReschedule();

    await pressControl('Anyone available', 'radio');
    await confirmTime('9:00 AM');

    expect(app.server.listRequests('moveBooking')).toMatchObject([{ body: { staffId: null } }]);
  });

  it('offers no times for a booking that has started', async () => {
    await openReschedule({ canChange: false });

    expect(await screen.findByText("This booking can't be moved")).toBeOnTheScreen();
  });
});
