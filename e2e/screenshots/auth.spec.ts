import { createInviteCode, createUniqueEmail, getOneTimeCode } from '../support/api';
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
