import {YARN_LOOKS} from '@constants/looks';
import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openScriptPage} from '../../tools/render/openScriptPage';
import {installGlGuard, takeGlRecords} from '../support/gl/glGuard';

const backgroundColors = ['#000', '#000'];

let browser;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
  const context = await browser.newContext();
  await installGlGuard(context);
  page = await openScriptPage(context, {piece: require.resolve('../support/gl/piecePage')});
});

afterAll(() => browser.close());

const drawPiece = (...args) => page.evaluate(args => script.piece.drawPiece(...args), args);
const sumChannel = (blocks, channel) => blocks.reduce((sum, block) => sum + block[channel], 0);

test.each(YARN_LOOKS)('a piece in %s renders within the limits of expo-gl', async yarnLook => {
  await takeGlRecords(page);
  for (const detail of [0, 0.3]) await drawPiece('tube', {yarnLook, detail});
  const {frames, violations} = await takeGlRecords(page);
  expect(violations).toEqual([]);
  expect(frames.map(({coverage}) => coverage > 0.05)).toEqual([true, true]);
});

test.each([
  ['stockinette', {}],
  ['stockinette', {yaw: Math.PI}],
  ['stockinette', {yarnLook: 'mohair'}],
  ['garter', {}],
  ['rib', {}],
  ['lace', {yaw: 0.7}],
  ['lace', {yarnLook: 'cotton'}],
  ['tube', {}],
])('the cells of %s %j differ from its yarn by less than 8 of 255 per block', async (name, options) => {
  const yarn = (await drawPiece(name, options)).flat();
  const cells = (await drawPiece(name, {...options, detail: 0})).flat();
  const differences = yarn.map((value, index) => value - cells[index]).filter(difference => difference !== 0);
  expect(Math.hypot(...differences) / Math.sqrt(differences.length)).toBeLessThan(8);
});

describe.each([
  ['cells', 0],
  ['yarn', 1],
])('drawn as %s', (_, detail) => {
  test('each yarn has its own colour', async () => {
    const blocks = await drawPiece('tube', {detail, backgroundColors, yarnColors: ['#F00', '#00F']});
    const blueShare = sumChannel(blocks, 2) / (sumChannel(blocks, 0) + sumChannel(blocks, 2));
    // The second yarn makes 40% of the stitches, and half of those above the rib, which is narrower.
    expect(blueShare).toBeGreaterThan(0.4);
    expect(blueShare).toBeLessThan(0.5);
  });

  test('half the rows cover half the area', async () => {
    const half = await drawPiece('stockinette', {detail, backgroundColors, rowCount: 18});
    const whole = await drawPiece('stockinette', {detail, backgroundColors});
    expect(sumChannel(half, 0) / sumChannel(whole, 0)).toBeCloseTo(0.5, 1);
  });
});
