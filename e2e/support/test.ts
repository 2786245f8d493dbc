import { test as base, expect, type Page } from '@playwright/test';
import { API_URL, setServerTime } from './api';
import { PHONE_VIEWPORT, START_TIME } from './createConfig';

export { expect };

interface PhoneOptions {
  /** Signed out when omitted. */
  user?: { token: string };
  path?: string;
  timeZone?: string;
  /** Such as `{ camera: 'blocked' }`. Permissions are granted by default. */
  permissions?: Record<string, string>;
}

/** `openPhone` starts the app in a separate browser context. An uncaught error fails the test. */
export const test = base.extend<{ openPhone: (options?: PhoneOptions) => Promise<Page> }>({
  openPhone: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await setServerTime(START_TIME);

    await provide(
      async ({ user, path = '/', timeZone = 'America/New_York', permissions = {} } = {}) => {
        const context = await browser.newContext({
          baseURL: `http://127.0.0.1:${process.env.E2E_APP_PORT}`,
          viewport: PHONE_VIEWPORT,
          timezoneId: timeZone,
          locale: 'en-US',
          reducedMotion: 'reduce',
        });
        const page = await context.newPage();
        pages.push(page);
        page.on('pageerror', (error) => pageErrors.push(error));
        await page.clock.setSystemTime(START_TIME);

        const permissionEntries = Object.entries(permissions).map(([name, state]) => [
          `permission.${name}`,
          state,
        ]);
        const initialStorage = {
          apiUrl: API_URL,
          ...(user && { sessionToken: user.token }),
          ...Object.fromEntries(permissionEntries),
        };
        await page.addInitScript((values) => {
          if (sessionStorage.length === 0) Object.assign(sessionStorage, values);
        }, initialStorage);
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Shows the customer's camera a picture of the other phone's screen. */
export async function scanScreen(customerPage: Page, businessPage: Page) {
  await expect(businessPage.getByLabel('Payment QR code')).toBeVisible();
  const buffer = await businessPage.screenshot();
  const fileChooser = customerPage.waitForEvent('filechooser');
  await pressButton(customerPage, 'Scan a picture');
  await (await fileChooser).setFiles({ name: 'screen.png', mimeType: 'image/png', buffer });
}
