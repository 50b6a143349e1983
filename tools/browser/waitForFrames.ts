import type {Page} from 'playwright-core';

/** A render is laid out in the first frame, its `onLayout` runs before the second, and the result is drawn in the third. */
const FRAME_COUNT = 3;

/** Waits until the page has drawn the effects of the last action. */
export async function waitForFrames(page: Page): Promise<void> {
  for (let index = 0; index < FRAME_COUNT; index++) await page.evaluate('new Promise(requestAnimationFrame)');
}
