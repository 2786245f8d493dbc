import type { Page } from '@playwright/test';
import { expect, pressButton } from './test';

/**
 * Goes from the first setup screen to the agenda. The barbershop is in Brooklyn, opens 09:00–18:00
 * from Monday to Saturday, and offers "Classic cut" for $28 in 30 minutes.
 */
export async function setUpBusiness(page: Page, name: string) {
  await page.getByLabel('Business name').fill(name);
  await page.getByRole('radio', { name: 'Barber' }).click();
  await pressButton(page, 'Continue');

  await page.getByLabel('Address').fill('12 Bedford Ave, Brooklyn');
  await pressButton(page, 'Use my location');
  await expect(page.getByRole('button', { name: 'Time zone: New York' })).toBeVisible();
  await pressButton(page, 'Continue');

  await expect(page.getByText('When are you open?')).toBeVisible();
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add Classic cut');
  await page.getByLabel('Price').fill('28');
  await pressButton(page, 'Add to menu');
  await pressButton(page, 'Open my business');
  await expect(page).toHaveURL(/\/business\/agenda/);
}
