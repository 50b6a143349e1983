import type {BrowserApp} from './openApp';

/** The slider's track is inset by the radius of its thumb. */
const TRACK_INSET = 11;

/** Waits until the open 3D screen has drawn its first frame. */
export async function waitForScene({page, t}: BrowserApp): Promise<void> {
  await page.locator('canvas:visible').last().waitFor();
  await page.getByText(t('player:loading')).waitFor({state: 'hidden'});
}

/** Drags the Player's slider to `fraction` of its length. */
export async function dragSlider({page}: BrowserApp, fraction: number): Promise<void> {
  const {x, y, width, height} = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + TRACK_INSET + fraction * (width - 2 * TRACK_INSET), y + height / 2, {steps: 2});
  await page.mouse.up();
}
