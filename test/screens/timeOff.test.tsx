import { fireEvent } from '@testing-library/react-native';
import { buildTimeOff } from '@dev/in-memory-server/features/AgendaFeature';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { buildBookingDetails } from '@test/fixtures/staffBookings';
import { pressInSheet } from '@test/pressInSheet';
import { createBusinessApp, enterText, launchApp, pressControl, screen } from '@test/renderApp';

async function pickValue(fieldLabel: string, inputLabel: 'Date' | 'Time', value: string) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await enterText(inputLabel, value);
  await pressControl('Set');
}

function createAppWithAffectedBooking() {
  const app = createBusinessApp();
  const booking = buildBooking({
    details: buildBookingDetails(),
  });
  app.server.records.bookings.bookings = [booking];
  app.server.records.agenda.affectedBookings = [booking];
  return app;
}

describe('Time off', () => {
  it('has an empty state', async () => {
    await launchApp(createBusinessApp(), '/business/time-off');

    expect(await screen.findByText('No time off planned')).toBeOnTheScreen();
  });

  it('lists days off after saving them', async () => {
    await launchApp(createBusinessApp(), '/business/time-off');

    await pressControl('Add time off');
    await pressControl('Team member: Marco');
    await pressControl(/Dana/, 'radio');
    await pickValue('First day', 'Date', '2027-01-18');
    await pickValue('Last day', 'Date', '2027-01-20');
    await pressControl('Vacation', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Dana · Vacation')).toBeOnTheScreen();
    expect(screen.getByText('Mon, Jan 18 – Wed, Jan 20')).toBeOnTheScreen();
  });

  it('keeps the duration when the start moves past midnight', async () => {
    const app = createBusinessApp();
    await launchApp(app, '/business/time-off/new?time=15:00');

    await pickValue('From', 'Time', '23:30');
    await pressControl('Save');

    expect(app.server.listRequests('createTimeOff')).toMatchObject([
      { body: { startTime: '23:30', endDate: '2027-01-15', endTime: '00:30' } },
    ]);
  });

  it('refuses an end before the start', async () => {
    await launchApp(createBusinessApp(), '/business/time-off/new?time=15:00');

    await pickValue('Until', 'Time', '14:00');
    await pressControl('Save');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  });

  it('saves one all-day entry for one day, even after a late start was chosen', async () => {
    const app = createBusinessApp();
    await launchApp(app, '/business/time-off/new?time=23:30');

    fireEvent(await screen.findByLabelText('All day'), 'valueChange', true);
    await pressControl('Save');

    expect(app.server.listRequests('createTimeOff')).toMatchObject([
      { body: { startDate: '2027-01-14', endDate: '2027-01-14' } },
    ]);
  });

  it('creates nothing twice after a lost response', async () => {
    const app = createBusinessApp();
    app.server.loseNextResponse('createTimeOff');
    await launchApp(app, '/business/time-off/new');
    await pressControl('Save');
    await screen.findByText('No connection, try again');

    await pressControl('Save');
    await screen.findByText('Time off saved');

    expect(app.server.records.agenda.timeOff).toHaveLength(1);
  });

  it('shows the cancellation of an affected booking in its list', async () => {
    await launchApp(createAppWithAffectedBooking(), '/business/time-off/new');
    await pressControl('Save');

    await pressControl(/Ava Brooks/);
    await pressControl('Cancel booking');
    await pressInSheet('Cancel this booking?', 'Cancel booking');
    await pressControl('Back');

    const row = await screen.findByRole('button', { name: /Ava Brooks/ });
    expect(row).toHaveTextContent(/Classic cut with Marco.*Cancelled/);
  });

  it('reports a removal whose first response was lost', async () => {
    const app = createBusinessApp();
    app.server.records.agenda.timeOff = [buildTimeOff()];
    app.server.loseNextResponse('deleteTimeOff');
    await launchApp(app, '/business/time-off');

    await pressControl(/^Remove Dana · Break/);
    await pressControl('Remove time off');
    await pressControl('Remove time off');

    expect(await screen.findByText('Time off removed')).toBeOnTheScreen();
  });
});

describe('Closures', () => {
  it('lists the bookings that a new closure covers', async () => {
    await launchApp(createAppWithAffectedBooking(), '/business/closures');

    await pressControl('Add a closure');
    await pressControl('Save');

    expect(await screen.findByText(/^1 booking was already made/)).toBeOnTheScreen();
  });

  it('lets the owner remove one', async () => {
    const app = createBusinessApp();
    app.server.records.agenda.timeOff = [buildTimeOff({ staffId: null, label: 'Holiday' })];
    await launchApp(app, '/business/closures');

    await pressControl(/^Remove Holiday/);
    await pressControl('Remove closure');

    expect(await screen.findByText('No closures planned')).toBeOnTheScreen();
  });

  it('is read-only for anyone but the owner', async () => {
    const app = createBusinessApp(['agenda', 'team']);
    app.server.records.agenda.timeOff = [buildTimeOff({ staffId: null, label: 'Holiday' })];

    await launchApp(app, '/business/closures');
    await screen.findByText('Holiday');

    expect(screen.queryByRole('button', { name: /Add a closure|Remove/ })).toBeNull();
  });
});
