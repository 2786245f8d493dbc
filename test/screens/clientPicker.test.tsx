import { IVY, listSentCharges, openCharge, pressKeys } from '@test/fixtures/charge';
import {
  advanceTime,
  createBusinessApp,
  enterText,
  pressControl,
  screen,
  type TestApp,
} from '@test/renderApp';

describe('Client picker', () => {
  async function openNewContactForm(app: TestApp) {
    await openCharge(app);
    await pressControl(/Client without the app/);
    await pressControl(/New contact/);
  }

  it('records the sale against a contact found by name', async () => {
    const app = createBusinessApp();
    app.server.records.clientNames.clients = [IVY];
    await openCharge(app);

    await pressKeys('5', '00');
    await pressControl(/Client without the app/);
    await enterText('Search contacts', ' ivy');
    await advanceTime(200);
    await pressControl(/Ivy Chen/);
    await pressControl('Record sale');

    expect(listSentCharges(app)).toMatchObject([{ contactId: 'contact-ivy' }]);
  });

  it('creates one contact when a lost response is retried, and selects it', async () => {
    const app = createBusinessApp();
    app.server.loseNextResponse('createContact');
    await openNewContactForm(app);
    await enterText('Name', 'Leo Park');
    await pressControl('Save contact');

    await pressControl('Save contact');

    expect(await screen.findByRole('button', { name: 'Remove the client' })).toBeOnTheScreen();
    expect(app.server.records.clientNames.clients).toMatchObject([{ name: 'Leo Park' }]);
  });

  it('requires a name', async () => {
    await openNewContactForm(createBusinessApp());

    await pressControl('Save contact');

    expect(await screen.findByText('Enter their name.')).toBeOnTheScreen();
  });

  it('explains a phone number that the server refuses', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('createContact', 'invalid_input');
    await openNewContactForm(app);
    await enterText('Name', 'Leo Park');
    await enterText('Phone (optional)', '555');

    await pressControl('Save contact');

    expect(await screen.findByText(/Check the number/)).toBeOnTheScreen();
  });

  it('offers the contact who already has the phone number', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('createContact', 'contact_duplicate', { conflict: IVY });
    await openNewContactForm(app);
    await enterText('Name', 'Ivy');
    await enterText('Phone (optional)', '+1 212 555 0142');
    await pressControl('Save contact');

    await pressControl(/Use this contact instead/);

    expect(screen.getByRole('button', { name: /Ivy Chen/ })).toBeOnTheScreen();
  });
});
