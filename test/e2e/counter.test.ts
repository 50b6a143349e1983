import {SAMPLE_TEXTS} from '../../dev/samples/writtenPatterns';
import {dispatchTouches} from '../../tools/browser/dispatchTouches';
import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openApp} from '../../tools/browser/openApp';
import {createProjectRecords, createStockinetteText, PROJECT_ID} from '../support/projects';

const LINKED_FIELDS = {chartText: createStockinetteText(8), currentRow: 5, hasStitchCounter: true};

let browser;

beforeEach(async () => {
  browser = await launchBrowser();
});

afterEach(() => browser.close());

async function openCounter(size, fields) {
  const app = await openApp(browser, {size, records: createProjectRecords(fields)});
  await app.navigate('ProjectDetail', {projectId: PROJECT_ID});
  const counter = app.page.getByRole('slider', {name: 'Row counter'});
  const {x, y, width, height} = await counter.boundingBox();
  return {
    page: app.page,
    counter,
    clickAt: (widthFraction, options) =>
      app.page.mouse.click(x + width * widthFraction, y + height / 2, options),
    getRow: async () => (await app.getState()).projects[PROJECT_ID].parts[0].currentRow,
  };
}

test.each(['phone', 'split', 'landscape'])(
  'in a %s window the zones divide at 37%% of the width',
  async size => {
    const {clickAt, getRow} = await openCounter(size, LINKED_FIELDS);
    const rows = [];
    for (const widthFraction of [0.39, 0.5, 0.35]) {
      await clickAt(widthFraction);
      rows.push(await getRow());
    }
    expect(rows).toEqual([6, 7, 6]);
  },
);

test('taps on a due reminder count', async () => {
  const reminders = [{message: 'Decrease', startRow: 8, interval: 2, endRow: null}];
  const {page, getRow} = await openCounter('phone', {currentRow: 8, reminders});
  const {x, y, width, height} = await page.getByRole('alert').boundingBox();
  for (let count = 0; count < 6; count++) await page.mouse.click(x + 0.7 * width, y + height / 2);
  expect(await getRow()).toBe(14);
});

test('a row with a remark does not move the counter', async () => {
  const {page, counter, clickAt} = await openCounter('phone', {text: SAMPLE_TEXTS.bear, currentRow: 11});
  const expectedBox = await counter.boundingBox();
  await clickAt(0.8);
  await page.getByText('Insert the safety eyes.').waitFor();
  expect(await counter.boundingBox()).toEqual(expectedBox);
});

test('a long press asks to reset and does not count', async () => {
  const {page, clickAt, getRow} = await openCounter('phone', LINKED_FIELDS);
  await clickAt(0.8, {delay: 1500});
  await page.getByText('Reset the counter?').waitFor();
  expect(await getRow()).toBe(5);
});

test('a tap just beside a card does not count', async () => {
  const {page, getRow} = await openCounter('phone', LINKED_FIELDS);
  const {x, y, width, height} = await page.getByRole('button', {name: 'Next stitch'}).boundingBox();
  await page.mouse.click(x + width + 6, y + height / 2);
  expect(await getRow()).toBe(5);
});

test('9,999 is drawn between the glyphs of a 320 dp screen', async () => {
  const {counter} = await openCounter('small', {currentRow: 9999});
  const [minus, number, plus] = await Promise.all(
    [0, 1, 2].map(index => counter.locator('> *').nth(index).boundingBox()),
  );
  expect(number.x).toBeGreaterThan(minus.x + minus.width);
  expect(number.x + number.width).toBeLessThan(plus.x);
  expect(plus.x + plus.width).toBeLessThanOrEqual(320);
});

test('swiping a project left asks to delete it and stays on the list', async () => {
  const {page, openTab} = await openApp(browser, {records: createProjectRecords()});
  await openTab('Projects');
  const {y} = await page.getByText('Winter scarf').boundingBox();
  await dispatchTouches(
    page,
    [300, 260, 220, 180, 140, 100, 80].map(x => [{x, y}]),
  );
  await page.getByText('Delete “Winter scarf”?').waitFor();
  expect(await page.getByRole('slider').count()).toBe(0);
});
