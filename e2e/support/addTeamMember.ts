import type { Page } from '@playwright/test';
import { expect, openTab, pressButton } from './test';

/** Adds a member without the app. It starts on any business tab and ends on the Agenda tab. */
export async function addTeamMember(page: Page, name: string) {
  await openTab(page, 'More');
  await pressButton(page, 'Team');
  await pressButton(page, 'Add team member');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Add to team');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Team', exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Agenda');
}
