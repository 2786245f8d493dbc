import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestUser } from './api';

/** Books the business's first service with anyone. `start` is the business's wall clock. */
export function bookFirstService(
  customer: TestUser,
  business: { id: string; services: { id: string }[] },
  start: string,
) {
  return customer.call('POST', '/bookings', {
    id: randomUUID(),
    businessId: business.id,
    serviceIds: business.services.slice(0, 1).map(({ id }) => id),
    start,
  });
}

export function getOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}
