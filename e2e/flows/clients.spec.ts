import { randomUUID } from 'node:crypto';
import { createBusiness, createCharge, createUniqueEmail, signInAs } from '../support/api';
import { pickCsvFile, receiveSharedFile, uploadAccountPhoto } from '../support/files';
import { pressInSheet } from '../support/pressInSheet';
import { expect, pressButton, test } from '../support/test';

test('acceptance 11: client detail shows name and photo, and no e-mail', async ({ openPhone }) => {
  const business = await createBusiness();
  const email = createUniqueEmail();
  const customer = await signInAs({ target: email, name: 'Mara Voss', role: 'customer' });
  const { photoUrl } = await uploadAccountPhoto(customer);
  await customer.call('POST', `/charges/${(await createCharge(business, 2800)).id}/pay`);
  const page = await openPhone({ user: business.owner, path: '/business/clients' });

  await pressButton(page, /Mara Voss/);

  await expect(page.getByRole('heading', { name: 'Mara Voss' })).toBeVisible();
  const photoId = photoUrl.split('/').at(-2);
  await expect(page.locator(`img[src*="${photoId}"]`).last()).toBeVisible();
  await expect(page.getByText('Jan 14 · Marco Bellini')).toBeVisible();
  expect(await page.content()).not.toContain(email);
});

test('importing a file twice adds its contacts once', async ({ openPhone }) => {
  const csv = '\uFEFFFirst name;Last name;Mobile\r\nPepa;Núñez;(212) 555-0142\r\nLeo;Park;\r\n';
  const { owner } = await createBusiness();
  const page = await openPhone({ user: owner, path: '/business/clients' });
  await pressButton(page, 'Import from a file');
  await pickCsvFile(page, 'Choose a file', csv);
  await pressButton(page, 'Add 2 contacts');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /Pepa Núñez/ })).toBeVisible();

  await pressButton(page, 'Import or export');
  await pressButton(page, /Import contacts/);
  await pickCsvFile(page, 'Choose a file', csv);

  await expect(page.getByText('There is nothing to add from this file.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Duplicates: 2' })).toBeVisible();
});

test('exported contacts keep the byte order mark and their accents', async ({ openPhone }) => {
  const { id, owner } = await createBusiness();
  await owner.call('POST', `/businesses/${id}/contacts`, {
    id: randomUUID(),
    name: 'Núñez, "Pepa"',
  });
  const page = await openPhone({ user: owner, path: '/business/clients' });

  await pressButton(page, 'Import or export');
  const file = await receiveSharedFile(page, /Export contacts/);

  expect(file.name).toBe('contacts-2027-01-14.csv');
  expect(file.text).toMatch(/^\uFEFFName,.*\r\n"Núñez, ""Pepa""",/);
});

test('deleting a contact returns to the list without them', async ({ openPhone }) => {
  const { owner } = await createBusiness();
  const page = await openPhone({ user: owner, path: '/business/clients' });
  await pressButton(page, 'New contact');
  await page.getByLabel('Name', { exact: true }).fill('Leo Park');
  await pressButton(page, 'Save contact');

  await pressButton(page, 'Edit contact');
  await pressButton(page, 'Delete contact');
  await pressInSheet(page, 'Delete contact');

  await expect(page.getByText('No clients yet')).toBeVisible();
});
