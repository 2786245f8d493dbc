import type { Page } from '@playwright/test';

/** Presses a button in the open sheet, when the screen behind it has one of the same name. */
export function pressInSheet(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
