import {
  API_URL,
  createCustomer,
  createInviteCode,
  createUniqueEmail,
  getOneTimeCode,
} from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, pressButton, test } from '../support/test';

test('joining', async ({ openPhone }) => {
  const page = await openPhone();
  const email = createUniqueEmail();
  await page.getByLabel('Invite code').fill('K7QM2');
  await captureScreen(page, 'auth/welcome');

  await page.getByLabel('Invite code').fill('ABCD2345');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureScreen(page, 'auth/welcome-invalid');

  await pressButton(page, /Sign in/);
  await page.getByLabel('E-mail address').fill(email);
  await captureScreen(page, 'auth/sign-in');

  await pressButton(page, 'Send code');
  await page.getByLabel('One-time code').fill('481');
  await captureScreen(page, 'auth/one-time-code');

  await page.getByLabel('One-time code').fill('000000');
  await expect(page.getByText(/That code isn't right/)).toBeVisible();
  await captureScreen(page, 'auth/one-time-code-invalid');

  await page.getByLabel('One-time code').fill(await getOneTimeCode(email));
  await expect(page.getByText('Tenora is invite-only')).toBeVisible();
  await captureScreen(page, 'auth/invite-required');

  await page.getByRole('textbox', { name: 'Invite code' }).fill(await createInviteCode());
  await pressButton(page, 'Join Tenora');
  await page.getByLabel('Your name').fill('Mara Voss');
  await captureScreen(page, 'auth/name');

  await pressButton(page, 'Continue');
  await expect(page.getByText('Welcome, Mara')).toBeVisible();
  await captureScreen(page, 'auth/role');
});

test('signing up by phone', async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByLabel('Invite code').fill(await createInviteCode());
  await pressButton(page, 'Continue');
  await page.getByRole('tab', { name: 'Phone' }).click();
  await page.getByLabel('Phone number').fill('555');
  await pressButton(page, 'Send code');
  await expect(page.getByText(/Enter your full number/)).toBeVisible();
  await captureScreen(page, 'auth/sign-up-invalid');
});

test('launching', async ({ openPhone }) => {
  const page = await openPhone({ user: await createCustomer(), path: '/unknown' });
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'auth/unknown-link');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, 'Open Tenora');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'auth/first-launch-offline');
});
