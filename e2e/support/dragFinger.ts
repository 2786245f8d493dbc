import type { Page } from '@playwright/test';
import { waitForLayout } from './waitForLayout';

const STEP_COUNT = 10;

/** Drags with touch events from `start`. A mouse drag would end with a click, unlike on a phone. */
export async function dragFinger(
  page: Page,
  start: { x: number; y: number },
  { deltaX = 0, deltaY = 0 },
) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + deltaX * progress, y: start.y + deltaY * progress }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitForLayout(page);
}
