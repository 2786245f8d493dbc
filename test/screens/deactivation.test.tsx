import type { Permission } from '@/api/generated';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { ProblemResponse } from '@dev/in-memory-server/operations';
import { createTeamApp, DANA_URL } from '@test/fixtures/team';
import { advanceTime, launchApp, pressControl, screen } from '@test/renderApp';

describe('deactivation', () => {
  async function openWalkthrough(editorPermissions?: Permission[]) {
    const app = createTeamApp({ upcomingBookingCount: 2 }, editorPermissions);
    const { bookings } = app.server.records;
    bookings.bookings = ['booking-1', 'booking-2'].map((id) =>
      buildBooking({ id, staffId: 'staff-dana' }),
    );
    await launchApp(app, DANA_URL);
    await pressControl('Deactivate');
    return app;
  }

  it('returns to the list, where the member is inactive', async () => {
    await launchApp(createTeamApp(), '/business/team');
    await pressControl(/Dana/);

    await pressControl('Deactivate');
    await pressControl('Deactivate member');

    expect(await screen.findByRole('button', { name: 'Dana' })).toHaveTextContent(/Inactive/);
  });

  it('is offered once the upcoming bookings are cancelled', async () => {
    await openWalkthrough();

    await pressControl('Cancel all');
    await pressControl('Cancel bookings');

    expect(await screen.findByRole('button', { name: 'Deactivate now' })).toBeOnTheScreen();
  });

  it('moves the bookings that a colleague can take and reports the rest', async () => {
    const { server } = await openWalkthrough();
    server.setHandler('moveBooking', ({ bookingId }) => {
      if (bookingId === 'booking-1') throw new ProblemResponse('slot_taken');
      return server.records.bookings.updateBooking(bookingId, { staffId: 'staff-marco' });
    });

    await pressControl('Move all');
    await pressControl('Marco', 'radio');
    await pressControl('Move 2 bookings');

    expect(await screen.findByText(/^Moved 1 of 2\. Marco can't take the rest/)).toBeOnTheScreen();
  });

  it('stops cancelling at a lost connection', async () => {
    const { server } = await openWalkthrough();
    server.loseNextResponse('cancelBooking');

    await pressControl('Cancel all');
    await pressControl('Cancel bookings');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(server.listRequests('cancelBooking')).toHaveLength(1);
  });

  it('stops cancelling when the sheet is closed', async () => {
    const { server } = await openWalkthrough();
    const releaseResponses = server.delayResponses('cancelBooking');
    await pressControl('Cancel all');
    await pressControl('Cancel bookings');

    await pressControl('Keep bookings');
    releaseResponses();
    await advanceTime(100);

    expect(server.listRequests('cancelBooking')).toHaveLength(1);
  });

  it('offers no booking changes without the agenda permission', async () => {
    await openWalkthrough(['team']);

    expect(await screen.findByText(/Ask someone with the Agenda permission/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Move all|Cancel all/ })).toBeNull();
  });

  it('is undone by reactivating', async () => {
    await launchApp(createTeamApp({ active: false }), DANA_URL);

    await pressControl('Reactivate');

    expect(await screen.findByRole('switch', { name: 'Takes bookings' })).toBeOnTheScreen();
  });
});
