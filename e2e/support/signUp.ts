import type { Page } from '@playwright/test';
import { createUniqueEmail, getOneTimeCode } from './api';
import { expect, pressButton } from './test';

/** Goes from Welcome to the role choice. */
export async function signUp(page: Page, inviteCode: string, name: string) {
  const email = createUniqueEmail();
  await page.getByLabel('Invite code').fill(inviteCode);
  await pressButton(page, 'Continue');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('One-time code')).toBeVisible();
  await page.getByLabel('One-time code').fill(await getOneTimeCode(email));
  await page.getByLabel('Your name').fill(name);
  await pressButton(page, 'Continue');
}
