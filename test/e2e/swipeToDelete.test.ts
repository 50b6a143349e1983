import {SAMPLE_PATTERNS} from '../../dev/samples/patterns';
import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openApp} from '../../tools/browser/openApp';

test('swiping a card asks to delete it and does not open it', async () => {
  const {lace} = SAMPLE_PATTERNS;
  const browser = await launchBrowser();
  try {
    const {page, openTab} = await openApp(browser, {records: {patterns: {[lace.id]: lace}}});
    await openTab('Patterns');
    const {y} = await page.getByText(lace.name).boundingBox();
    await page.mouse.move(300, y);
    await page.mouse.down();
    await page.mouse.move(100, y, {steps: 8});
    await page.mouse.up();
    await page.getByText(`Delete “${lace.name}”?`).waitFor();
    expect(await page.evaluate(() => purlscope.navigationRef.getCurrentRoute().name)).toBe('Patterns');
  } finally {
    await browser.close();
  }
});
