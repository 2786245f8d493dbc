import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { createTeamApp, DANA_URL, setSwitch } from '@test/fixtures/team';
import { launchApp, pressControl, screen } from '@test/renderApp';

describe("a member's schedule", () => {
  it("starts their own hours from the business's", async () => {
    const app = createTeamApp();
    await launchApp(app, `${DANA_URL}/hours`);

    await setSwitch('Same as the business', false);
    await setSwitch('Monday', false);
    await pressControl('Save');

    expect(app.server.records.team.schedule.hours).toEqual([
      { weekday: 2, open: '09:00', close: '18:00' },
    ]);
  });

  it('shows the chosen services after saving', async () => {
    await launchApp(createTeamApp(), DANA_URL);
    await pressControl(/^Services/);

    await pressControl(/Beard trim/, 'checkbox');
    await pressControl('Save');

    expect(await screen.findByText('1 of 2 services')).toBeOnTheScreen();
  });

  it('lists the bookings that a change affects', async () => {
    const app = createTeamApp();
    app.server.records.team.affectedBookings = [buildBooking()];
    await launchApp(app, `${DANA_URL}/services`);

    await pressControl(/Classic cut/, 'checkbox');
    await pressControl('Save');

    expect(await screen.findByText(/1 booking no longer fits/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sat, Jan 16/ })).toBeOnTheScreen();
  });
});
