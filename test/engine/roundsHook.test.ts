import {loadMotion} from '@engine/loadMotion';
import {HOOK_SHAFT_START} from '@engine/tools/hook';

import {findHookLoops, getThroatDistance, readCrochetScene} from '../support/yarn/crochetReading';
import {findDrawThroughs} from '../support/yarn/roundReading';

const SINGLE_CROCHET = {
  insertHook: 1,
  yarnOver: 1,
  turnHook: 1,
  pullUpLoop: 2,
  yarnOverToFinish: 2,
  finishStitch: 1,
};

const MAGIC_RING = {
  drapeYarn: 0,
  wrapFingers: 0,
  slideOff: 0,
  ringInsertHook: 0,
  ringYarnOver: 0,
  ringTurnHook: 0,
  ringPullUpLoop: 1,
  chainYarnOver: 1,
  chainTurnHook: 1,
  chainFinishStitch: 1,
  findStrands: 1,
  ...SINGLE_CROCHET,
  repeat: 1,
  countStitches: 1,
  pullTail: 1,
  result: 1,
};

const SPIRAL_ROUNDS = {
  countRing: 1,
  findFirstStitch: 1,
  ...SINGLE_CROCHET,
  threadMarker: 1,
  lockMarker: 1,
  secondStitch: 1,
  nextIncrease: 1,
  finishRound: 1,
  countRound: 1,
  removeMarker: 1,
  startNextRound: 1,
  moveMarkerUp: 1,
  continueRound: 1,
  result: 1,
};

describe.each([
  {lessonId: 'magic-ring', expectedLoopCounts: MAGIC_RING, stitchCount: 1 + 6},
  {lessonId: 'spiral-rounds', expectedLoopCounts: SPIRAL_ROUNDS, stitchCount: 12 + 3},
])('$lessonId', ({lessonId, expectedLoopCounts, stitchCount}) => {
  const motion = loadMotion({lessonId});
  const drawThroughs = findDrawThroughs(motion);

  it('has the expected number of loops on the hook after each step', () => {
    const loopCounts = Array.from({length: motion.stepCount}, (_, stepIndex) => [
      motion.getStep(stepIndex).id,
      findHookLoops(readCrochetScene(motion, stepIndex + 1)).length,
    ]);
    expect(loopCounts).toEqual(Object.entries(expectedLoopCounts));
  });

  it('rolls the throat down twice in every stitch', () => {
    expect(drawThroughs).toHaveLength(2 * stitchCount);
  });

  it('has the yarn under the lip after each roll', () => {
    const distances = drawThroughs.map(({startPosition}) =>
      getThroatDistance(readCrochetScene(motion, startPosition)),
    );
    expect(Math.max(...distances)).toBeLessThan(1);
  });

  it('draws the whole head through while the throat is down', () => {
    expect(Math.min(...drawThroughs.map(({travel}) => travel))).toBeGreaterThan(HOOK_SHAFT_START);
  });
});
