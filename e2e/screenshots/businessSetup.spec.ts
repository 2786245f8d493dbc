import { Resvg } from '@resvg/resvg-js';
import { API_URL, createBusiness, createUniqueEmail, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, pressButton, test } from '../support/test';

const LONG_NAME =
  'Signature cut with hot towel shave, beard sculpting, scalp massage and styling for special occasions';
const PLACES = {
  Brooklyn: '40.6782, -73.9442',
  Madrid: '40.4168, -3.7038',
  Tokyo: '35.6595, 139.7005',
  Suva: '-18.1416, 178.4419',
  Taveuni: '-16.8, 179.99',
  Chicago: '41.8781, -87.6298',
  ocean: '0, -140',
};

function createOwner() {
  return signInAs({ target: createUniqueEmail(), name: 'Ines Ruiz', role: 'owner' });
}

function drawPhoto(hue: number) {
  return new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
      <rect width="800" height="600" fill="hsl(${hue}, 40%, 45%)"/>
      <circle cx="480" cy="280" r="190" fill="hsl(${hue}, 55%, 75%)"/>
    </svg>`,
  )
    .render()
    .asPng();
}

test('business setup', async ({ openPhone }) => {
  const page = await openPhone({ user: await createOwner() });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup/1-errors');
  await page.getByLabel('Business name').fill('Corner Cuts');
  await page.getByRole('radio', { name: 'Barber' }).click();
  await captureScreen(page, 'setup/2-identity');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup/3-no-pin');
  await page.getByLabel('Address').fill('12 Bedford Ave, Brooklyn');
  await pressButton(page, 'Use my location');
  await expect(page.getByRole('button', { name: 'Time zone: New York' })).toBeVisible();
  await captureScreen(page, 'setup/4-location');
  await pressButton(page, 'Time zone: New York');
  await captureScreen(page, 'setup/5-time-zone');
  await pressButton(page, 'Close');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Add hours on Monday');
  await pressButton(page, 'Tuesday until 6 PM');
  await page.getByLabel('Time', { exact: true }).fill('01:30');
  await pressButton(page, 'Set');
  await captureScreen(page, 'setup/6-hours');
  await pressButton(page, "Copy Monday's hours");
  await captureScreen(page, 'setup/7-copy-hours');
  await pressButton(page, 'Copy to 5 days');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Add Classic cut');
  await page.getByLabel('Price').fill('1,250');
  await pressButton(page, 'Add to menu');
  await captureScreen(page, 'setup/8-service');
  await page.getByLabel('Price').fill('28');
  await pressButton(page, 'Add to menu');
  await captureScreen(page, 'setup/9-services');
});

test('business setup without a location or a connection', async ({ openPhone }) => {
  const page = await openPhone({ user: await createOwner(), permissions: { location: 'blocked' } });
  await page.getByLabel('Business name').fill(LONG_NAME);
  await page.getByRole('radio', { name: 'Barber' }).click();
  await pressButton(page, 'Continue');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup/location-blocked');

  await page.getByLabel('Address').fill('12 Bedford Ave, Brooklyn');
  await page.getByLabel('Coordinates').fill(PLACES.Brooklyn);
  await pressButton(page, /^Time zone/);
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'setup/time-zone-error');

  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  await expect(page.getByText('When are you open?')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Open my business');
  await captureScreen(page, 'setup/no-service');

  await pressButton(page, 'Add Classic cut');
  await page.getByLabel('Price').fill('28');
  await pressButton(page, 'Add to menu');
  await pressButton(page, 'Open my business');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'setup/save-error');

  await page.route(`${API_URL}/**`, () => undefined);
  await pressButton(page, 'Open my business');
  await captureScreen(page, 'setup/saving');
});

test('map', async ({ openPhone }) => {
  const { owner } = await createBusiness({ name: 'Travelling Barbers' });
  const page = await openPhone({ user: owner, path: '/business/settings/details' });
  for (const [name, coordinates] of Object.entries(PLACES)) {
    const timeZoneResponse = page.waitForResponse((response) =>
      response.url().includes(`lat=${coordinates.split(',')[0]}&`),
    );
    await page.getByLabel('Coordinates').fill(coordinates);
    await timeZoneResponse;
    const map = page.getByRole('img', { name: /^Map with a pin/ });
    await expect(map.locator('svg')).toHaveCount(2);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await map.screenshot({ path: `screenshots/map/${name}.${colorScheme}.png` });
    }
  }
});

test('business settings', async ({ openPhone }) => {
  const { id, owner, services } = await createBusiness({
    name: 'Corner Cuts',
    services: [LONG_NAME, 'Classic cut', 'Beard trim', 'Perm'].map((name, index) => ({
      name,
      priceCents: 6450 - index * 1250,
      minutes: 75 - index * 15,
    })),
  });
  await owner.call('PATCH', `/businesses/${id}/services/${services[3].id}`, { active: false });
  const page = await openPhone({ user: owner, path: '/business/settings/services' });
  await expect(page.getByText('Hidden', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings/1-services');
  await pressButton(page, 'Change menu order');
  await pressButton(page, 'Move Beard trim up');
  await captureScreen(page, 'settings/2-order');
  await pressButton(page, 'Back');
  await captureScreen(page, 'settings/discard');
  await pressButton(page, 'Discard changes');
  await pressButton(page, /^Perm/);
  await captureScreen(page, 'settings/3-service');

  await page.goto('/business/settings/hours');
  await expect(page.getByText('Monday')).toBeVisible();
  await captureScreen(page, 'settings/4-hours');

  await page.goto('/business/settings/photos');
  await expect(page.getByText('Show your place')).toBeVisible();
  await captureScreen(page, 'settings/5-no-photos');
  for (const [index, hue] of [20, 160, 220, 320, 60].entries()) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Add a photo');
    await (
      await fileChooser
    ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: drawPhoto(hue) });
    await expect(page.getByText(`${index + 1} of 10`)).toBeVisible();
  }
  await expect(page.getByText('Photo added')).toBeHidden();
  await captureScreen(page, 'settings/6-photos');
  await pressButton(page, 'Photo 3');
  await captureScreen(page, 'settings/7-photo');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'settings/delete-photo');
});

test('business details with a locked category', async ({ openPhone }) => {
  const user = await signInAs({ target: 'marco@tenora.example' });
  const page = await openPhone({ user, path: '/business/settings/details' });
  await expect(page.getByRole('img', { name: /near/ })).toBeVisible();
  await captureScreen(page, 'settings/8-details');
});

test('business settings while loading and after a failure', async ({ openPhone }) => {
  const { id, owner } = await createBusiness({ name: 'Corner Cuts' });
  const settingsUrl = `${API_URL}/businesses/${id}/settings`;
  const page = await openPhone({ user: owner, path: '/business/more' });
  await page.route(settingsUrl, () => undefined);
  for (const name of ['details', 'hours', 'photos', 'services']) {
    await page.goto(`/business/settings/${name}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `settings/loading-${name}`);
  }

  await page.route(settingsUrl, (route) => route.abort());
  await page.goto('/business/settings/hours');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'settings/load-error');

  await page.unroute(settingsUrl);
  await pressButton(page, 'Try again');
  await page.getByRole('switch', { name: 'Monday' }).click();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, 'Save');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'settings/save-error');
});

test('a full menu', async ({ openPhone }) => {
  const { owner } = await createBusiness({
    name: 'Corner Cuts',
    services: Array.from({ length: 200 }, (_, index) => ({
      name: `Style ${index + 1}`,
      priceCents: 2000 + index * 50,
      minutes: 30,
    })),
  });
  const page = await openPhone({ user: owner, path: '/business/settings/services' });
  await expect(page.getByText('200 on the menu')).toBeVisible();
  await captureScreen(page, 'settings/full-menu');

  await page.getByRole('searchbox').fill('perm');
  await captureScreen(page, 'settings/no-matches');
});

test('an empty menu', async ({ openPhone }) => {
  const { owner } = await createBusiness({ name: 'Corner Cuts', services: [] });
  const page = await openPhone({ user: owner, path: '/business/settings/services' });
  await expect(page.getByText('Your menu is empty')).toBeVisible();
  await captureScreen(page, 'settings/empty-menu');
});
