import { act } from '@testing-library/react-native';
import { buildAgendaBooking } from '@dev/in-memory-server/features/AgendaFeature';
import { advanceTime, createBusinessApp, launchApp, pressControl, screen } from '@test/renderApp';

async function hideAgenda() {
  const app = createBusinessApp();
  await launchApp(app, '/business/agenda');
  await screen.findByText('No bookings yet');
  await pressControl('More', 'tab');
  const requestCount = app.server.listRequests('getAgenda').length;

  async function addBooking() {
    app.server.records.agenda.bookings = [buildAgendaBooking()];
    act(() => app.server.socket.receiveEvent('booking:changed'));
    await advanceTime(100);
  }
  const countNewRequests = () => app.server.listRequests('getAgenda').length - requestCount;
  return { addBooking, countNewRequests };
}

describe('A hidden tab', () => {
  it('sends no request after a socket event', async () => {
    const { addBooking, countNewRequests } = await hideAgenda();

    await addBooking();

    expect(countNewRequests()).toBe(0);
  });

  it('shows what changed once it is selected again', async () => {
    const { addBooking } = await hideAgenda();
    await addBooking();

    await pressControl('Agenda', 'tab');

    expect(await screen.findByRole('button', { name: /^Ava Brooks/ })).toBeOnTheScreen();
  });

  it('is selected again without a request when nothing changed', async () => {
    const { countNewRequests } = await hideAgenda();

    await pressControl('Agenda', 'tab');

    expect(countNewRequests()).toBe(0);
  });
});
