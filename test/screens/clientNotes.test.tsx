import { buildNote } from '@dev/in-memory-server/features/ClientsFeature';
import { CONTACT, createAppWithClient, openClient } from '@test/fixtures/clients';
import { pressInSheet } from '@test/pressInSheet';
import { enterText, pressControl, screen } from '@test/renderApp';

describe('Notes', () => {
  async function writeNewNote(text: string) {
    const app = createAppWithClient();
    await openClient(app);
    await pressControl('Add note');
    await enterText('Note', text);
    return app;
  }

  async function openExistingNote() {
    const app = createAppWithClient();
    app.server.records.clients.notes = [buildNote({ text: 'Short sides' })];
    await openClient(app);
    await pressControl(/Short sides/);
    return app;
  }

  it('lists a new note with its author', async () => {
    await writeNewNote('Allergic to latex');

    await pressControl('Save note');

    const note = await screen.findByRole('button', { name: /Allergic to latex/ });
    expect(note).toHaveTextContent(/Marco · Jan 4/);
  });

  it('stores one note, with the latest text, when a response was lost', async () => {
    const { server } = await writeNewNote('Allergic');
    server.loseNextResponse('createClientNote');
    await pressControl('Save note');
    await screen.findByText('No connection, try again');

    await enterText('Note', 'Allergic to latex');
    await pressControl('Save note');

    expect(server.records.clients.notes).toMatchObject([{ text: 'Allergic to latex' }]);
  });

  it('asks before discarding typed text', async () => {
    await writeNewNote('Allergic');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('lists the edited text', async () => {
    await openExistingNote();

    await enterText('Note', 'Long sides');
    await pressControl('Save note');

    expect(await screen.findByRole('button', { name: /Long sides/ })).toBeOnTheScreen();
  });

  it('deletes a note after a confirmation', async () => {
    await openExistingNote();

    await pressControl('Delete note');
    await pressInSheet('Delete this note?', 'Delete note');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  it("edits a contact's general notes", async () => {
    const app = createAppWithClient(CONTACT);
    app.server.records.clients.contactNotes = 'Mornings';
    await openClient(app);

    await pressControl(/Mornings/);
    await enterText('Note', 'Evenings');
    await pressControl('Save note');

    expect(await screen.findByRole('button', { name: /Evenings/ })).toBeOnTheScreen();
  });
});
