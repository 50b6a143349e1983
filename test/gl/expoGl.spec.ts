// Draws through expo-gl's own C++ on Mesa. Run with `npm run test:gl`.
import {execFileSync} from 'node:child_process';
import {BUNDLE_PATH, HOST_PATH} from './buildHost';

const GL_NO_ERROR = 0;

function runScenario(name, ...args) {
  const expression = `JSON.stringify(scenarios.${name}(...${JSON.stringify(args)}))`;
  return JSON.parse(execFileSync(HOST_PATH, [BUNDLE_PATH, expression], {stdio: 'pipe', timeout: 200_000}));
}

function expectPicture({coverage, shadeCount}) {
  expect(coverage).toBeGreaterThan(0.05);
  expect(coverage).toBeLessThan(0.95);
  expect(shadeCount).toBeGreaterThan(100);
}

const getMaxQueueLength = frames => Math.max(...frames.map(({queueLength}) => queueLength));

describe.each(['lesson', 'playback', 'fabric'])('%s', sceneName => {
  let result;
  let slowFrames;

  beforeAll(() => {
    result = runScenario('drawScene', sceneName);
    slowFrames = runScenario('dragOnSlowGpu', sceneName, {hasBackpressure: true});
  });

  test('draws without an error', () => {
    expect(result).toMatchObject({glError: GL_NO_ERROR, reportedErrors: [], consoleWarnings: []});
  });

  test('the picture is not blank', () => expectPicture(result));

  test('a slow GPU never has more than one frame queued', () => {
    expect(getMaxQueueLength(slowFrames)).toBe(1);
  });

  test('a slow GPU is given less detail', () => {
    expect(slowFrames.at(-1).indexCount).toBeLessThan(0.6 * slowFrames[0].indexCount);
  });

  test.each(['beforeFirstFrame', 'duringFirstFrame', 'afterFirstFrame'])(
    'recovers from a context destroyed %s',
    destructionTime => {
      const recovery = runScenario('replaceContext', sceneName, destructionTime);
      expect(recovery).toMatchObject({glError: GL_NO_ERROR, reportedErrors: [], firstFrameCount: 1});
      expectPicture(recovery);
    },
  );
});

test('a 200×300 blanket is drawn as cells without an error', () => {
  const result = runScenario('drawScene', 'blanket');
  expect(result).toMatchObject({glError: GL_NO_ERROR, reportedErrors: [], consoleWarnings: []});
  expectPicture(result);
});

test("expo-gl's queue grows without flushEXP", () => {
  const frames = runScenario('dragOnSlowGpu', 'lesson', {hasBackpressure: false});
  expect(getMaxQueueLength(frames)).toBeGreaterThan(3);
});
