import { API_URL, createCustomer, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, pressButton, test } from '../support/test';

const BUSINESS_LIST_URL = /\/businesses(\?|$)/;

test('discover', async ({ openPhone }) => {
  const page = await openPhone({
    user: await signInAs({ target: 'sam@tenora.example' }),
    path: '/discover',
  });
  await expect(page.getByText('Northside Barbers')).toBeVisible();
  await captureScreen(page, 'discover/list');

  await page.getByLabel('Business or service').fill('yoga');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'discover/no-matches');

  await pressButton(page, 'Favourites');
  await expect(page.getByText('Stillwater Spa')).toBeVisible();
  await captureScreen(page, 'discover/favourites');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/discover');
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await pressButton(page, 'Remove Northside Barbers from favourites');
  await expect(page.getByText("We couldn't update your favourites")).toBeVisible();
  await captureScreen(page, 'discover/offline');
});

test('discover without a location or data', async ({ openPhone }) => {
  const page = await openPhone({
    user: await createCustomer(),
    path: '/favourites',
    permissions: { location: 'blocked' },
  });
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await captureScreen(page, 'discover/favourites-empty');

  await page.route(BUSINESS_LIST_URL, () => undefined);
  await pressButton(page, 'Discover businesses');
  await expect(page.getByText(/Allow location/)).toBeVisible();
  await captureScreen(page, 'discover/loading');

  await page.route(BUSINESS_LIST_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'discover/error');

  await page.route(BUSINESS_LIST_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await expect(page.getByText('No businesses nearby yet')).toBeVisible();
  await captureScreen(page, 'discover/empty');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('After Hours Cuts')).toBeVisible();
  await captureScreen(page, 'discover/location-denied');
});
