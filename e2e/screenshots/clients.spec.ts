import { randomUUID } from 'node:crypto';
import { createBusiness, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { pickCsvFile } from '../support/files';
import { LONG_NAME } from '../support/longName';
import { pressInSheet } from '../support/pressInSheet';
import { expect, openTab, pressButton, test } from '../support/test';

test('clients', async ({ openPhone }) => {
  const user = await signInAs({ target: 'marco@tenora.example' });
  const page = await openPhone({ user, path: '/business/clients' });
  await expect(page.getByText(/Last visit/).first()).toBeVisible();
  await captureScreen(page, 'clients/list');

  await page.getByRole('searchbox').fill('Zacarias');
  await expect(page.getByText('Nobody by that name')).toBeVisible();
  await captureScreen(page, 'clients/no-match');

  await page.getByRole('searchbox').fill('Sam Ortiz');
  await pressButton(page, /Sam Ortiz/);
  await expect(page.getByText('Visit history')).toBeAttached();
  await captureScreen(page, 'clients/customer');

  await page.getByText('Private notes').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'clients/history');

  await pressButton(page, 'Add note');
  await expect(page.getByText('New note')).toBeVisible();
  await captureScreen(page, 'clients/note');

  await pressButton(page, 'Back');
  await pressButton(page, /Low taper/);
  await pressButton(page, 'Delete note');
  await captureScreen(page, 'clients/delete-note');
});

test('a contact with a long name', async ({ openPhone }) => {
  const { id, owner } = await createBusiness();
  const contact = { id: randomUUID(), name: LONG_NAME, phone: '+12125550142' };
  await owner.call('POST', `/businesses/${id}/contacts`, contact);
  const page = await openPhone({ user: owner, path: `/business/clients/${contact.id}` });
  await expect(page.getByText('+1 (212) 555-0142')).toBeVisible();
  await captureScreen(page, 'clients/contact');

  await pressButton(page, 'Edit contact');
  await expect(page.getByText('Save contact')).toBeVisible();
  await captureScreen(page, 'clients/edit-contact');

  await pressButton(page, 'Delete contact');
  await captureScreen(page, 'clients/delete-contact');

  await pressInSheet(page, 'Delete contact');
  await expect(page.getByText('Contact deleted')).toBeVisible();
  await page.goto(`/business/clients/${contact.id}`);
  await expect(page.getByText('This client is no longer here')).toBeVisible();
  await captureScreen(page, 'clients/deleted');
});

test('no clients and the import guide', async ({ openPhone }) => {
  const page = await openPhone({ user: (await createBusiness()).owner, path: '/business/clients' });
  await expect(page.getByText('No clients yet')).toBeVisible();
  await captureScreen(page, 'clients/empty');

  await pressButton(page, 'New contact');
  await pressButton(page, 'Save contact');
  await expect(page.getByText('Enter their name.')).toBeVisible();
  await captureScreen(page, 'clients/new-contact');

  await pressButton(page, 'Back');
  await pressButton(page, 'Import or export');
  await captureScreen(page, 'import/menu');

  await pressButton(page, /Import contacts/);
  await expect(page.getByText('Choose a file')).toBeVisible();
  await captureScreen(page, 'import/guide');

  await pickCsvFile(page, 'Choose a file', Buffer.from('Name\nNúñez', 'latin1'));
  await expect(page.getByText(/Save the file as/)).toBeVisible();
  await captureScreen(page, 'import/refused-file');
});

test('importing 20,000 rows', async ({ openPhone }) => {
  const { owner } = await createBusiness();
  const page = await openPhone({ user: owner, path: '/business/contacts/import' });
  const rows = [
    'Name,Phone,Birthday',
    'Leo Park,212 555 0142,',
    'L. Park,(212) 555-0142,',
    ',718 555 0199,',
    'Ivy Chen,555-01,',
    `${LONG_NAME},2.13E+09,`,
    ...Array.from({ length: 19_995 }, (_, index) => `Client ${index},,`),
  ];
  await pickCsvFile(page, 'Choose a file', rows.join('\n'));
  await expect(page.getByText('The name is missing.')).toBeVisible();
  await captureScreen(page, 'import/preview');

  await openTab(page, 'New: 19996');
  await captureScreen(page, 'import/preview-new');

  await pressButton(page, 'Add 19,996 contacts');
  await expect(page.getByText('19,996 contacts added')).toBeVisible();
  await captureScreen(page, 'import/result');
});
