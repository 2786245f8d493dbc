import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestUser } from './api';
import { expect } from './test';

/** The grid of a business from `createBusiness` runs from opening to an hour after closing. */
const GRID_START_MINUTE = 9 * 60;
const GRID_MINUTES = 10 * 60;

/** Creates a contact and books them, by default for the first service with anyone. */
export async function bookContact(
  business: { id: string; owner: TestUser; services: { id: string }[] },
  name: string,
  fields: object,
) {
  const { id: businessId, owner, services } = business;
  const contact = await owner.call('POST', `/businesses/${businessId}/contacts`, {
    id: randomUUID(),
    name,
  });
  return owner.call('POST', '/bookings', {
    id: randomUUID(),
    businessId,
    contactId: contact.id,
    serviceIds: [services[0]?.id],
    ...fields,
  });
}

function getColumnBackground(page: Page, staffId: string, date = '2027-01-14') {
  return page.getByTestId(`free-time:${staffId}:${date}`);
}

/** `date` defaults to today. */
export function getColumn(page: Page, staffId: string, date?: string) {
  return getColumnBackground(page, staffId, date).locator('..');
}

export async function pressFreeTime(page: Page, staffId: string, time: string) {
  const background = getColumnBackground(page, staffId);
  await expect(background).toBeVisible();
  const height = await background.evaluate((element) => element.clientHeight);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const y = ((hour * 60 + minute + 5 - GRID_START_MINUTE) / GRID_MINUTES) * height;
  await background.click({ position: { x: 20, y } });
}
