import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { API_URL, createBusiness, createCustomer } from '../support/api';
import { expect, pressButton, test } from '../support/test';
import { waitForLayout } from '../support/waitForLayout';

const SWIPE_STEP_COUNT = 10;

async function createBusinessWithPhotos(photoCount: number) {
  const business = await createBusiness();
  const body = new FormData();
  body.append('file', new Blob([await readFile('assets/images/icon.png')]), 'photo.png');
  const headers = { Authorization: `Bearer ${business.owner.token}` };
  for (let index = 0; index < photoCount; index++)
    await fetch(`${API_URL}/businesses/${business.id}/photos`, { method: 'POST', headers, body });
  return business;
}

/** Drags one finger from a point on the gallery, which the viewer also covers. */
async function dragFinger(page: Page, { deltaX = 0, deltaY = 0 }) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const progress = step / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 340 + deltaX * progress, y: 140 + deltaY * progress }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitForLayout(page);
}

test('a customer swipes through the gallery and the viewer, then swipes the viewer away', async ({
  openPhone,
}) => {
  const business = await createBusinessWithPhotos(3);
  const page = await openPhone({
    user: await createCustomer(),
    path: `/businesses/${business.id}`,
  });
  await expect(page.getByText('1 / 3')).toBeVisible();

  await dragFinger(page, { deltaX: -300 });
  await expect(page.getByText('2 / 3')).toBeVisible();
  await pressButton(page, /photo 2 of 3/);
  await expect(page.getByRole('img', { name: /photo 2 of 3/ })).toBeInViewport({ ratio: 1 });

  await dragFinger(page, { deltaX: -300 });
  await expect(page.getByRole('img', { name: /photo 3 of 3/ })).toBeInViewport({ ratio: 1 });

  await dragFinger(page, { deltaY: 300 });
  await expect(page.getByRole('dialog')).toBeHidden();
});
