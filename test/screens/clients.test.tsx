import type { ClientDetail, Permission } from '@/api/generated';
import { CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { buildClient, buildNote } from '@dev/in-memory-server/features/ClientsFeature';
import { buildCard } from '@dev/in-memory-server/features/LoyaltyFeature';
import {
  advanceTime,
  createBusinessApp,
  enterText,
  launchApp,
  press,
  relaunchApp,
  screen,
  type TestApp,
} from '@test/renderApp';

const CLIENTS_URL = '/business/clients';
const CONTACT = { id: 'contact-leo', name: 'Leo Park', kind: 'contact' } as const;

function createAppWithClient(overrides: Partial<ClientDetail> = {}, permissions?: Permission[]) {
  const app = createBusinessApp(permissions);
  app.server.records.clients.clients = [buildClient(overrides)];
  return app;
}

async function openClient(app: TestApp) {
  await launchApp(app, CLIENTS_URL);
  await press(/Ava Brooks|Leo Park/);
  await screen.findByText('Visit history');
}

describe('Clients', () => {
  it('narrows the list to the searched name', async () => {
    const app = createAppWithClient();
    app.server.records.clients.clients.push(buildClient(CONTACT));
    await launchApp(app, CLIENTS_URL);

    await enterText('Search clients', 'leo ');
    await advanceTime(300);

    expect(await screen.findByText('Leo Park')).toBeOnTheScreen();
    expect(screen.queryByText('Ava Brooks')).toBeNull();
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

    await press('Import or export');
    await press(/Export contacts/);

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

  it("calls a contact's phone number", async () => {
    const app = createAppWithClient(CONTACT);
    app.server.records.clients.phone = '+12125550142';
    await openClient(app);

    await press('Call');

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

describe('Notes', () => {
  async function writeNewNote(text: string) {
    const app = createAppWithClient();
    await openClient(app);
    await press('Add note');
    await enterText('Note', text);
    return app;
  }

  async function openExistingNote() {
    const app = createAppWithClient();
    app.server.records.clients.notes = [buildNote({ text: 'Short sides' })];
    await openClient(app);
    await press(/Short sides/);
    return app;
  }

  it('lists a new note with its author', async () => {
    await writeNewNote('Allergic to latex');

    await press('Save note');

    const note = await screen.findByRole('button', { name: /Allergic to latex/ });
    expect(note).toHaveTextContent(/Marco · Jan 4/);
  });

  it('stores one note, with the latest text, when a response was lost', async () => {
    const { server } = await writeNewNote('Allergic');
    server.loseNextResponse('createClientNote');
    await press('Save note');
    await screen.findByText('No connection, try again');

    await enterText('Note', 'Allergic to latex');
    await press('Save note');

    expect(server.records.clients.notes).toMatchObject([{ text: 'Allergic to latex' }]);
  });

  it('asks before discarding typed text', async () => {
    await writeNewNote('Allergic');

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('lists the edited text', async () => {
    await openExistingNote();

    await enterText('Note', 'Long sides');
    await press('Save note');

    expect(await screen.findByRole('button', { name: /Long sides/ })).toBeOnTheScreen();
  });

  it('deletes a note after a confirmation', async () => {
    await openExistingNote();

    await press('Delete note');
    await press('Delete');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  it("edits a contact's general notes", async () => {
    const app = createAppWithClient(CONTACT);
    app.server.records.clients.contactNotes = 'Mornings';
    await openClient(app);

    await press(/Mornings/);
    await enterText('Note', 'Evenings');
    await press('Save note');

    expect(await screen.findByRole('button', { name: /Evenings/ })).toBeOnTheScreen();
  });
});

describe('Contacts', () => {
  async function openContactForm() {
    const app = createAppWithClient(CONTACT);
    await openClient(app);
    await press('Edit contact');
    return app;
  }

  it('opens the existing contact that has the same phone number', async () => {
    const app = createAppWithClient(CONTACT);
    app.server.refuseWith('createContact', 'contact_duplicate', { conflict: CONTACT });
    await launchApp(app, '/business/contacts/new?name=Leonard');

    await enterText('Phone (optional)', '+1 212 555 0142');
    await press('Save contact');
    await press(/Use this contact instead/);

    expect(screen).toHavePathname('/business/clients/contact-leo');
  });

  it('shows the edited name', async () => {
    await openContactForm();

    await enterText('Name', 'Leonard Park');
    await press('Save contact');

    expect(await screen.findByRole('heading', { name: 'Leonard Park' })).toBeOnTheScreen();
  });

  it('returns to the list when a deletion is retried after a lost response', async () => {
    const { server } = await openContactForm();
    server.loseNextResponse('deleteContact');

    await press('Delete contact');
    await press('Delete');
    await screen.findByText('No connection, try again');
    await press('Delete');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });

  it('explains that upcoming bookings prevent deletion', async () => {
    const { server } = await openContactForm();
    server.refuseWith('deleteContact', 'contact_has_bookings');

    await press('Delete contact');
    await press('Delete');

    expect(await screen.findByText('Cancel their upcoming bookings first.')).toBeOnTheScreen();
  });
});
