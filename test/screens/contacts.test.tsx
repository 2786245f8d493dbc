import { CONTACT, createAppWithClient, openClient } from '@test/fixtures/clients';
import { pressInSheet } from '@test/pressInSheet';
import { enterText, launchApp, pressControl, screen } from '@test/renderApp';

describe('Contacts', () => {
  async function openContactForm() {
    const app = createAppWithClient(CONTACT);
    await openClient(app);
    await pressControl('Edit contact');
    return app;
  }

  it('opens the existing contact that has the same phone number', async () => {
    const app = createAppWithClient(CONTACT);
    app.server.refuseWith('createContact', 'contact_duplicate', { conflict: CONTACT });
    await launchApp(app, '/business/contacts/new?name=Leonard');

    await enterText('Phone (optional)', '+1 212 555 0142');
    await pressControl('Save contact');
    await pressControl(/Use this contact instead/);

    expect(screen).toHavePathname('/business/clients/contact-leo');
  });

  it.each(['contacts/new', 'contacts/import', 'clients/contact-leo/notes/new'])(
    'redirects a member with only the charge permission from %s',
    async (path) => {
      await launchApp(createAppWithClient(CONTACT, ['charge']), `/business/${path}`);

      await screen.findByRole('heading', { name: 'Today' });

      expect(screen).toHavePathname('/business/agenda');
    },
  );

  it('shows the edited name', async () => {
    await openContactForm();

    await enterText('Name', 'Leonard Park');
    await pressControl('Save contact');

    expect(await screen.findByRole('heading', { name: 'Leonard Park' })).toBeOnTheScreen();
  });

  it('returns to the list when a deletion is retried after a lost response', async () => {
    const { server } = await openContactForm();
    server.loseNextResponse('deleteContact');

    await pressControl('Delete contact');
    await pressInSheet('Delete this contact?', 'Delete contact');
    await screen.findByText('No connection, try again');
    await pressInSheet('Delete this contact?', 'Delete contact');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });

  it('explains that upcoming bookings prevent deletion', async () => {
    const { server } = await openContactForm();
    server.refuseWith('deleteContact', 'contact_has_bookings');

    await pressControl('Delete contact');
    await pressInSheet('Delete this contact?', 'Delete contact');

    expect(await screen.findByText('Cancel their upcoming bookings first.')).toBeOnTheScreen();
  });
});
