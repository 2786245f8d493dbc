import { waitForElementToBeRemoved } from '@testing-library/react-native';
import { CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { buildClient, buildNote } from '@dev/in-memory-server/features/ClientsFeature';
import { buildCard } from '@dev/in-memory-server/features/LoyaltyFeature';
import { CLIENTS_URL, CONTACT, createAppWithClient, openClient } from '@test/fixtures/clients';
import {
  advanceTime,
  createBusinessApp,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
} from '@test/renderApp';

describe('Clients', () => {
  it('narrows the list to the searched name', async () => {
    const app = createAppWithClient();
    app.server.records.clients.clients.push(buildClient(CONTACT));
    await launchApp(app, CLIENTS_URL);
    await screen.findByText('Ava Brooks');

    await enterText('Search clients', 'leo ');

    await waitForElementToBeRemoved(() => screen.queryByText('Ava Brooks'));
    expect(screen.getByText('Leo Park')).toBeOnTheScreen();
  });

  it('shows the cached list with last visits after a cold start without a connection', async () => {
    const app = createAppWithClient({ lastVisitAt: '2027-01-04T22:00:00-05:00' });
    await launchApp(app, CLIENTS_URL);
    await screen.findByText('Ava Brooks');
    app.server.isReachable = false;

    await relaunchApp(app, CLIENTS_URL);

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Last visit Jan 4')).toBeOnTheScreen();
  });

  it('shares the exported contacts', async () => {
    const app = createBusinessApp();
    await launchApp(app, CLIENTS_URL);

    await pressControl('Import or export');
    await pressControl(/Export contacts/);

    expect(app.device.csvFiles.sharedFiles).toMatchObject([
      { fileName: 'contacts-2027-01-14.csv' },
    ]);
  });
});

describe('Client detail', () => {
  it("shows a customer's card and upcoming booking", async () => {
    const booking = {
      id: 'booking-1',
      start: '2027-01-15T10:00:00-05:00',
      end: '2027-01-15T10:30:00-05:00',
      services: [CUT],
      staffId: 'staff-dana',
      staffName: 'Dana',
    };

    await openClient(
      createAppWithClient({ card: buildCard({ count: 7 }), upcomingBookings: [booking] }),
    );

    expect(screen.getByText('7/10')).toBeOnTheScreen();
    expect(screen.getByText('Classic cut with Dana')).toBeOnTheScreen();
  });

  it('hides notes, amounts and Book from a member with only the clients permission', async () => {
    const app = createAppWithClient({ totalSpentCents: null }, ['clients']);

    await openClient(app);

    expect(screen.queryByText(/^(Private notes|Spent|Book)$/)).toBeNull();
    expect(app.server.listRequests('listClientNotes')).toEqual([]);
  });

  it('says when the client was deleted', async () => {
    await launchApp(createBusinessApp(), `${CLIENTS_URL}/customer-deleted`);

    expect(await screen.findByText('This client is no longer here')).toBeOnTheScreen();
  });

  it("calls a contact's phone number", async () => {
    const app = createAppWithClient(CONTACT);
    app.server.records.clients.phone = '+12125550142';
    await openClient(app);

    await pressControl('Call');

    expect(app.device.openedPhoneLinks).toEqual(['tel:+12125550142']);
  });

  it('writes no note or phone number to the disk cache', async () => {
    const app = createAppWithClient(CONTACT);
    Object.assign(app.server.records.clients, {
      phone: '+12125550142',
      notes: [buildNote({ text: 'Sentinel note' })],
      contactNotes: 'Sentinel general note',
    });
    await openClient(app);
    await screen.findByText('+1 (212) 555-0142');
    await screen.findByText('Sentinel general note');

    await advanceTime(1000);

    const cachedText = [...app.device.cacheStorage.values.values()].join();
    expect(cachedText).toContain('Leo Park');
    expect(cachedText).not.toMatch(/Sentinel|5550142/);
  });
});
