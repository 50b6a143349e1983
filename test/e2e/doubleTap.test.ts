import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openApp} from '../../tools/browser/openApp';
import {createProjectRecords, PROJECT_ID} from '../support/projects';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test.each([
  [150, '50'],
  [500, '51'],
])('two taps on Save %i ms apart leave row %s', async (intervalMs, expectedRow) => {
  const app = await openApp(browser, {
    records: createProjectRecords(),
    preparePage: page => page.clock.install(),
  });
  const {page} = app;
  await app.navigate('ProjectDetail', {projectId: PROJECT_ID});
  await app.pressButton('Go to row');
  await page.getByRole('textbox').fill('50');
  const {x, y, width, height} = await page.getByRole('button', {name: 'Save'}).boundingBox();

  // With the page's clock paused, the interval does not depend on the machine's load.
  await page.clock.pauseAt(Date.now() + 600_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(intervalMs);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(1000);

  expect(await page.getByRole('slider', {name: 'Row counter'}).getAttribute('aria-valuetext')).toBe(
    expectedRow,
  );
});
