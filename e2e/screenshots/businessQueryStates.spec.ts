import { randomUUID } from 'node:crypto';
import { API_URL, createBusiness } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

/** No request for it reaches the server. */
const ID = randomUUID();

const SCREENS = [
  { name: 'agenda/day', path: 'agenda' },
  { name: 'agenda/booking', path: `bookings/${ID}` },
  { name: 'charge/code', path: `charges/${ID}` },
  { name: 'clients/list', path: 'clients' },
  { name: 'clients/customer', path: `clients/${ID}` },
  { name: 'sales/week', path: 'sales' },
];

for (const { name, path } of SCREENS) {
  const isScreenRequest = (url: URL) => url.origin === API_URL && url.pathname.includes(`/${path}`);

  test(`${name} while it loads and after it fails`, async ({ openPhone }) => {
    const { owner } = await createBusiness({ lat: 42.9, lng: -78.9 });
    const page = await openPhone({ user: owner, path: '/business/more' });
    await page.route(isScreenRequest, () => undefined);
    await page.goto(`/business/${path}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await page.route(isScreenRequest, (route) => route.abort());
    await page.reload();
    await expect(page.getByText('No connection, try again')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
