import type {Page} from 'playwright-core';

/** Chromium takes a finger that lifts while moving for a fling, and then discards the next tap. */
const FINGER_REST_MS = 200;

/**
 * Sends one touch event for each of `frames`, which list the fingers that are down, and then lifts them all.
 * Each event waits for the page. Chromium's timed gestures do not: on a busy machine they shrink to a single
 * move, which only activates a pan.
 */
export async function dispatchTouches(
  page: Page,
  frames: {x: number; y: number}[][],
  onFrame?: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, touchPoints] of frames.entries()) {
    const type = touchPoints.length > (frames[index - 1]?.length ?? 0) ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', {type, touchPoints});
    await onFrame?.();
  }
  await page.waitForTimeout(FINGER_REST_MS);
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}
