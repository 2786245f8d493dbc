import { act, fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { AgendaBooking, Permission } from '@/api/generated';
import { buildAgendaBooking, buildTimeOff } from '@dev/in-memory-server/features/AgendaFeature';
import { MEMBER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import {
  advanceTime,
  createBusinessApp,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
} from '@test/renderApp';

const AGENDA_URL = '/business/agenda';
const FREE_TIME_TEST_ID = `free-time:${MEMBER_STAFF.id}:2027-01-14`;
const HOUR_HEIGHT = 144;

function createAppWithBooking(overrides: Partial<AgendaBooking> = {}, permissions?: Permission[]) {
  const app = createBusinessApp(permissions);
  app.server.records.agenda.bookings = [buildAgendaBooking(overrides)];
  return app;
}

async function pressFreeTime(hoursAfterOpening: number) {
  const background = await screen.findByTestId(FREE_TIME_TEST_ID, { includeHiddenElements: true });
  fireEvent(background, 'pressIn', {
    nativeEvent: { locationY: hoursAfterOpening * HOUR_HEIGHT + 5 },
  });
  fireEvent.press(background);
}

describe('Agenda', () => {
  it('shows a skeleton while loading', async () => {
    const app = createBusinessApp();
    app.server.delayResponses('getAgenda');

    await launchApp(app, AGENDA_URL);
    await screen.findByRole('heading', { name: 'Today' });

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers a retry when it cannot load', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('getAgenda', 'internal_error');

    await launchApp(app, AGENDA_URL);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('says how to fill an empty day', async () => {
    await launchApp(createBusinessApp(), AGENDA_URL);

    expect(await screen.findByText('Tap a free time to add one.')).toBeOnTheScreen();
  });

  it('says that the business is closed', async () => {
    await launchApp(createBusinessApp(), `${AGENDA_URL}?date=2027-01-17`);

    expect(await screen.findByRole('heading', { name: 'Closed' })).toBeOnTheScreen();
  });

  it('still shows a booking on a closed day', async () => {
    const app = createAppWithBooking();
    app.server.records.agenda.closedDates = ['2027-01-14'];

    await launchApp(app, AGENDA_URL);

    expect(await screen.findByRole('button', { name: /^Ava Brooks/ })).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'booked' }, ''],
    [{ status: 'done' }, ' · Done'],
    [{ status: 'done', isPaid: true }, ' · Paid'],
    [{ status: 'no_show' }, ' · No-show'],
  ] as const)('labels a booking with %j for screen readers', async (state, expectedSuffix) => {
    await launchApp(createAppWithBooking(state), AGENDA_URL);

    expect(
      await screen.findByRole('button', {
        name: `Ava Brooks · Classic cut with Marco · Thu, Jan 14 · 10:00 AM to 10:30 AM${expectedSuffix}`,
      }),
    ).toBeOnTheScreen();
  });

  it('shows a new booking when the server announces it', async () => {
    const app = createBusinessApp();
    await launchApp(app, AGENDA_URL);
    await screen.findByText('No bookings yet');

    app.server.records.agenda.bookings = [buildAgendaBooking()];
    act(() => app.server.socket.receiveEvent('booking:changed'));

    expect(await screen.findByRole('button', { name: /^Ava Brooks/ })).toBeOnTheScreen();
  });

  it('shows the next day from the cache after an offline start', async () => {
    const app = createAppWithBooking({
      start: '2027-01-15T10:00:00-05:00',
      end: '2027-01-15T10:30:00-05:00',
    });
    await launchApp(app, AGENDA_URL);
    await screen.findByText('No bookings yet');

    app.server.isReachable = false;
    await relaunchApp(app, `${AGENDA_URL}?date=2027-01-15`);

    expect(await screen.findByRole('button', { name: /^Ava Brooks/ })).toBeOnTheScreen();
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  it('moves the now line as time passes', async () => {
    await launchApp(createBusinessApp(), AGENDA_URL);
    await screen.findByTestId('now-line');

    jest.setSystemTime(new Date('2027-01-14T12:00:00-05:00'));
    await advanceTime(15_000);

    const { top } = StyleSheet.flatten(screen.getByTestId('now-line').props.style);
    expect(top).toBeCloseTo(3 * HOUR_HEIGHT - 1);
  });

  it("follows the business's midnight", async () => {
    await launchApp(createBusinessApp(), AGENDA_URL);
    await screen.findByText('Thu, Jan 14');

    jest.setSystemTime(new Date('2027-01-15T00:00:00-05:00'));
    await advanceTime(15_000);

    expect(await screen.findByText('Fri, Jan 15')).toBeOnTheScreen();
  });

  it('leads the owner from an empty day to the invites', async () => {
    await launchApp(createBusinessApp(), AGENDA_URL);

    await pressControl('Invite clients');

    expect(screen).toHavePathname('/business/invites');
  });

  it('goes to a picked date', async () => {
    await launchApp(createBusinessApp(), AGENDA_URL);

    await pressControl(/^Choose a date/);
    await enterText('Date', '2027-06-01');
    await pressControl('Set');

    expect(await screen.findByRole('heading', { name: 'Jun 1' })).toBeOnTheScreen();
  });

  it('goes back to today', async () => {
    await launchApp(createBusinessApp(), `${AGENDA_URL}?date=2027-01-20`);

    await pressControl('Back to today');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it("opens a member's week from their column", async () => {
    const app = createAppWithBooking({
      staffId: MEMBER_STAFF.id,
      start: '2027-01-16T10:00:00-05:00',
      end: '2027-01-16T10:30:00-05:00',
    });
    await launchApp(app, AGENDA_URL);

    await pressControl(/^Dana/);

    expect(
      await screen.findByRole('button', { name: 'Saturday, January 16 · 1 booking' }),
    ).toBeOnTheScreen();
  });

  it('has no column for a member who takes no bookings', async () => {
    const app = createBusinessApp();
    const { agenda } = app.server.records;
    agenda.staff = agenda.staff.map((member) => ({
      ...member,
      acceptsBookings: member.id !== MEMBER_STAFF.id,
    }));

    await launchApp(app, AGENDA_URL);
    await screen.findByRole('button', { name: /^Marco/ });

    expect(screen.queryByRole('button', { name: /^Dana/ })).toBeNull();
  });

  it('starts a booking at the pressed time and member', async () => {
    await launchApp(createBusinessApp(), AGENDA_URL);

    await pressFreeTime(6.25);
    await pressControl(/^New booking/);

    expect(await screen.findByText('Thu, Jan 14 · 3:15 PM')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Dana' })).toBeChecked();
  });

  it('says when the pressed time has passed', async () => {
    await launchApp(createBusinessApp(), AGENDA_URL);

    await pressFreeTime(0);

    expect(await screen.findByText(/This time has passed/)).toBeOnTheScreen();
  });

  it('removes a block from the grid', async () => {
    const app = createBusinessApp();
    app.server.records.agenda.timeOff = [buildTimeOff()];
    await launchApp(app, AGENDA_URL);

    await pressControl('Break · Dana · Thu, Jan 14, 12:00 PM – 1:00 PM');
    await pressControl('Remove time off');
    await screen.findByText('Time off removed');

    expect(screen.queryByText('Break')).toBeNull();
  });

  it('is read-only without the agenda permission', async () => {
    const app = createAppWithBooking({}, ['charge']);
    app.server.records.agenda.timeOff = [buildTimeOff()];

    await launchApp(app, AGENDA_URL);
    await screen.findByRole('img', { name: /^Break/ });

    expect(screen.queryByRole('button', { name: 'Add to the agenda' })).toBeNull();
    expect(screen.queryByTestId(FREE_TIME_TEST_ID, { includeHiddenElements: true })).toBeNull();
  });
});
