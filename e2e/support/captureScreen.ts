import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PHONE_VIEWPORT } from './createConfig';
import { expect } from './test';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
];
/** These rules concern web documents and have no counterpart in a native app. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'meta-viewport'];
const SETTLE_FRAME_COUNT = 12;

/** Layout follows a resize or a change of insets over several frames. */
async function waitForLayout(page: Page) {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

/** Saves `screenshots/<name>.<width>.<scheme>.png` for two phones in light and dark, and scans accessibility. */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({ path: `screenshots/${name}.${viewport.width}.${colorScheme}.png` });
    }
  }

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const violationSummaries = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`,
  );
  expect.soft(violationSummaries, `accessibility of ${name}`).toEqual([]);
}
