import { readFile } from 'node:fs/promises';
import { API_URL, createBusiness, createCustomer } from '../support/api';
import { dragFinger } from '../support/dragFinger';
import { expect, pressButton, test } from '../support/test';

/** A point on the gallery, which the viewer also covers. */
const SWIPE_START = { x: 340, y: 140 };

async function createBusinessWithPhotos(photoCount: number) {
  const business = await createBusiness();
  const body = new FormData();
  body.append('file', new Blob([await readFile('assets/images/icon.png')]), 'photo.png');
  const headers = { Authorization: `Bearer ${business.owner.token}` };
  for (let index = 0; index < photoCount; index++)
    await fetch(`${API_URL}/businesses/${business.id}/photos`, { method: 'POST', headers, body });
  return business;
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

  await dragFinger(page, SWIPE_START, { deltaX: -300 });
  await expect(page.getByText('2 / 3')).toBeVisible();
  await pressButton(page, /photo 2 of 3/);
  await expect(page.getByRole('img', { name: /photo 2 of 3/ })).toBeInViewport({ ratio: 1 });

  await dragFinger(page, SWIPE_START, { deltaX: -300 });
  await expect(page.getByRole('img', { name: /photo 3 of 3/ })).toBeInViewport({ ratio: 1 });

  await dragFinger(page, SWIPE_START, { deltaY: 300 });
  await expect(page.getByRole('dialog')).toBeHidden();
});
