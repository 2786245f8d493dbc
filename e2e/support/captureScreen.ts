import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { darkTheme, lightTheme } from '../../src/design-system/themes';
import { PHONE_VIEWPORT } from './createConfig';
import { setFontScale } from './setFontScale';
import { expect } from './test';
import { waitForLayout } from './waitForLayout';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
];
/** These rules concern web documents and have no counterpart in a native app. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'meta-viewport'];
const LARGE_FONT_SCALE = 2;
const THEME_ATTEMPT_TIMEOUT_MS = 2_000;
const THEME_TIMEOUT_MS = 30_000;

/** Runs in the page. */
function hasBackgroundColor(hexColor: string) {
  const { style } = document.createElement('div');
  style.backgroundColor = hexColor;
  return [...document.querySelectorAll('div')].some(
    (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
  );
}

/**
 * Chromium omits a media query's change event when a render reads the query first, which leaves the
 * app in the previous theme. Each attempt therefore switches from the opposite scheme.
 */
async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  const { colors } = colorScheme === 'dark' ? darkTheme : lightTheme;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitForLayout(page);
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(hasBackgroundColor, colors.background, {
      timeout: THEME_ATTEMPT_TIMEOUT_MS,
    });
  }).toPass({ timeout: THEME_TIMEOUT_MS });
}

/**
 * Saves `screenshots/<name>.<width>.<variant>.png` for two phones in light and dark and for the
 * larger phone with 200% text, and scans accessibility.
 */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await waitForLayout(page);
      await page.screenshot({ path: `screenshots/${name}.${viewport.width}.${colorScheme}.png` });
    }
  }

  await setFontScale(page, LARGE_FONT_SCALE);
  await page.screenshot({ path: `screenshots/${name}.${PHONE_VIEWPORT.width}.large-text.png` });
  await setFontScale(page, 1);

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const violationSummaries = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`,
  );
  expect.soft(violationSummaries, `accessibility of ${name}`).toEqual([]);
}
