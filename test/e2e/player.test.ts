import {formatChartText} from '@chart/chartText';
import {createProjectPattern} from '../../dev/samples/projects';
import {dispatchTouches} from '../../tools/browser/dispatchTouches';
import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openApp} from '../../tools/browser/openApp';
import {dragSlider, waitForScene} from '../../tools/browser/playerActions';
import {waitForFrames} from '../../tools/browser/waitForFrames';
import {installGlGuard, takeGlRecords} from '../support/gl/glGuard';
import {createRandomChart} from '../support/randomCharts';

const LARGE_PATTERN = createProjectPattern(1, {
  chartText: formatChartText(
    createRandomChart({seed: 1, width: 60, height: 80, codes: ['K', 'K', 'K', 'P', 'YO', 'K2TOG']}),
  ),
});

let browser;
let app;

beforeAll(async () => {
  browser = await launchBrowser();
  app = await openApp(browser, {
    size: 'small',
    records: {settings: {gestureHintSeen: true}, patterns: {[LARGE_PATTERN.id]: LARGE_PATTERN}},
    preparePage: page => Promise.all([installGlGuard(page), page.addInitScript(countReactCommits)]),
  });
});

afterEach(async () => {
  await app.openTab('Learn');
  expect((await takeGlRecords(app.page)).violations).toEqual([]);
  expect(app.errors.splice(0)).toEqual([]);
});

afterAll(() => browser.close());

// Runs in the page.
function countReactCommits() {
  globalThis.commitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => globalThis.commitCount++,
    onCommitFiberUnmount() {},
  };
}

async function openScene(routeName, params) {
  await app.navigate(routeName, params);
  await waitForScene(app);
}

/** Waits for `count` frames, and returns all that were drawn since the last call. */
async function takeFrames(count = 1) {
  await app.page.waitForFunction(minCount => glGuard.frames.length >= minCount, count);
  const {frames, violations} = await takeGlRecords(app.page);
  expect(violations).toEqual([]);
  return frames;
}

function pressExactButton(name) {
  return app.page.getByRole('button', {name, exact: true}).click();
}

/** Moves fingers in a straight line. Each is [startX, startY, endX, endY], from the centre of the scene. */
async function moveFingers(fingers, afterMove) {
  const moveCount = 6;
  const {x, y, width, height} = await app.page.getByTestId('scene').last().boundingBox();
  const frames = Array.from({length: moveCount + 1}, (_, index) =>
    fingers.map(([startX, startY, endX, endY]) => ({
      x: x + width / 2 + startX + ((endX - startX) * index) / moveCount,
      y: y + height / 2 + startY + ((endY - startY) * index) / moveCount,
    })),
  );
  await dispatchTouches(app.page, frames, afterMove);
}

function pinchScene(startOffset, endOffset, afterMove) {
  return moveFingers(
    [
      [-startOffset, 0, -endOffset, 0],
      [startOffset, 0, endOffset, 0],
    ],
    afterMove,
  );
}

function getMaximum(frames, key) {
  return Math.max(...frames.map(frame => frame[key]));
}

test.each(['knit', 'old-shale'])('the Player presents each frame of %s once', async lessonId => {
  await openScene('Player', {source: {lessonId}});
  await takeFrames();
  await dragSlider(app, 0.5);
  for (const {coverage, clearCount} of await takeFrames()) {
    expect(coverage).toBeGreaterThan(0.02);
    expect(clearCount).toBe(1);
  }
});

test('the scene is unchanged after visiting the Gallery', async () => {
  await openScene('Player', {source: {lessonId: 'knit'}});
  await dragSlider(app, 0.4);
  await moveFingers([[0, 0, 60, 20]]);
  await waitForFrames(app.page);
  const expected = (await takeFrames()).at(-1).coverage;
  await pressExactButton('Gallery');
  await app.pressButton('Back');
  expect((await takeFrames()).at(-1).coverage).toBe(expected);
});

test('real touches orbit, zoom and reset the camera', async () => {
  await openScene('Player', {source: {lessonId: 'knit'}});
  await moveFingers([[0, 0, -90, 0]]);
  await pinchScene(30, 120);
  const {camera} = (await app.getState()).player;
  expect(camera.yaw).toBeGreaterThan(0.3);
  expect(camera.distance).toBeLessThan(0.8);
  await app.page.getByTestId('scene').dblclick();
  await app.page.getByRole('button', {name: 'Reset the view'}).waitFor({state: 'hidden'});
  expect((await app.getState()).player.camera).toEqual({yaw: 0, pitch: 0, distance: 1});
});

test('playing and orbiting cause no React render', async () => {
  await openScene('Player', {source: {lessonId: 'knit'}});
  await app.page.getByRole('switch').click();
  await pressExactButton('Play');
  await takeFrames(5);
  const commitCounts = new Set();
  await moveFingers([[0, 0, 90, 0]], async () => {
    await takeFrames(2);
    commitCounts.add(await app.page.evaluate(() => commitCount));
  });
  expect(commitCounts.size).toBe(1);
  expect(commitCounts).not.toContain(0);
});

test("the slider's thumb stays out of Android's Back gesture zones", async () => {
  await openScene('Player', {source: {lessonId: 'purl'}});
  const {x, width} = await app.page.getByRole('slider').boundingBox();
  expect(Math.min(x, app.page.viewportSize().width - x - width)).toBeGreaterThan(30);
});

test('the completion card covers no camera control', async () => {
  await openScene('Player', {source: {lessonId: 'purl'}});
  await dragSlider(app, 1);
  await pressExactButton('Next step');
  const card = await app.page.getByRole('button', {name: 'Lesson complete'}).boundingBox();
  const controls = await app.page.getByRole('radiogroup', {name: 'Viewing angle'}).boundingBox();
  expect(card.y + card.height).toBeLessThan(controls.y);
});

describe('a 60×80 chart', () => {
  const source = {patternId: LARGE_PATTERN.id};

  test('steady frames make no blocking call and upload at most 64 KB', async () => {
    await openScene('Player', {source});
    await dragSlider(app, 0.99);
    await pressExactButton('Next step');
    await pinchScene(140, 10);
    expect((await app.getState()).player.camera.distance).toBe(3);
    await app.page.getByRole('switch').click();
    await pressExactButton('Play');
    await takeFrames();
    const frames = await takeFrames(12);
    expect(frames.flatMap(frame => frame.blockingCalls)).toEqual([]);
    expect(getMaximum(frames, 'uploadedByteCount')).toBeLessThanOrEqual(64 * 1024);
  });

  test.each(['Player', 'FabricView'])(
    '%s keeps to 40 draw calls and 600,000 triangles at any zoom',
    async routeName => {
      await openScene(routeName, {source, rowIndex: 79});
      await pinchScene(10, 140);
      await pinchScene(10, 140);
      await moveFingers([[0, -50, 0, 50]]);
      await pinchScene(140, 10);
      const frames = await takeFrames(4);
      expect(getMaximum(frames, 'drawCallCount')).toBeLessThanOrEqual(40);
      expect(getMaximum(frames, 'triangleCount')).toBeLessThanOrEqual(600_000);
    },
  );
});
