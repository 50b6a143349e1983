import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openApp, VIEWPORTS} from '../../tools/browser/openApp';

test('the section chip and a group filter bring that group on screen', async () => {
  const browser = await launchBrowser();
  try {
    const {page, pressButton} = await openApp(browser);
    await pressButton('Stitch Patterns');
    await page.locator('[aria-selected=true]', {hasText: 'Stitch Patterns'}).waitFor();
    await page.getByRole('button', {name: 'Ribs', exact: true}).click();
    const {y} = await page.getByText('1×1 rib').boundingBox();
    expect(y).toBeGreaterThan(0);
    expect(y).toBeLessThan(VIEWPORTS.phone.height);
  } finally {
    await browser.close();
  }
});
