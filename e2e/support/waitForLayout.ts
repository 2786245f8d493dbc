import type { Page } from '@playwright/test';

const SETTLE_FRAME_COUNT = 6;

/** Layout follows a change of size, insets or text size over several frames. */
export async function waitForLayout(page: Page) {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}
