import {MathUtils} from 'three';

import {loadMotion} from '@engine/loadMotion';
import {HOOK_RADIUS, HOOK_SHAFT_START} from '@engine/tools/hook';

import {getPolylineLength} from '../../tools/solver/polyline';
import {
  findHookCrossings,
  findHookLoops,
  getStepEnd,
  getThroatDistance,
  readCrochetScene,
  type CrochetScene,
} from '../support/yarn/crochetReading';

const PULL_UP = {insertHook: 1, yarnOver: 1, turnHook: 1, pullUpLoop: 2};
const TALL_PULL_UP = {
  findStitch: 1,
  yarnOverFirst: 2,
  insertHook: 2,
  yarnOver: 2,
  turnHook: 2,
  pullUpLoop: 3,
};
const ENDING = {finishStitch: 1, repeat: 1, result: 1};
const SINGLE_CROCHET = {...PULL_UP, yarnOverToFinish: 2, ...ENDING};

const LOOP_COUNTS = {
  'crochet-chain': {slipKnotTighten: 1, yarnOver: 1, turnHook: 1, ...ENDING},
  'crochet-slip-stitch': {findStitch: 1, insertHook: 1, yarnOver: 1, turnHook: 1, ...ENDING},
  'single-crochet': {findStitch: 1, ...SINGLE_CROCHET},
  'half-double-crochet': {...TALL_PULL_UP, yarnOverToFinish: 3, ...ENDING},
  'double-crochet': {...TALL_PULL_UP, yarnOverAgain: 3, drawThroughTwo: 2, yarnOverToFinish: 2, ...ENDING},
  'crochet-increase': {findStitch: 1, firstStitch: 1, findSameStitch: 1, ...SINGLE_CROCHET},
  'crochet-decrease': {
    findStitches: 1,
    ...PULL_UP,
    insertIntoNext: 2,
    yarnOverAgain: 2,
    pullUpNextLoop: 3,
    yarnOverToFinish: 3,
    ...ENDING,
  },
  'back-loop-crochet': {findBackLoop: 1, ...SINGLE_CROCHET},
};

const UNTIED_STEP_IDS = ['slipKnotRing', 'slipKnotStrand', 'slipKnotLift'];
const YARN_OVER_STEP_IDS = ['yarnOver', 'yarnOverAgain', 'yarnOverToFinish'];
const DRAW_STEP_IDS = ['pullUpLoop', 'pullUpNextLoop', 'drawThroughTwo', 'finishStitch'];

describe.each(Object.entries(LOOP_COUNTS))('%s', (lessonId, expectedLoopCounts) => {
  const motion = loadMotion({lessonId});
  const steps = Array.from({length: motion.stepCount}, (_, index) => ({id: motion.getStep(index).id, index}));

  /** Returns the scene in which the hook's tip first moves during a step. */
  function readDrawStart(stepIndex: number) {
    const getTipZ = (position: number) => motion.computeFrame(position).tools[0].matrix.elements[14];
    let position = stepIndex;
    while (position < stepIndex + 1 && getTipZ(position) - getTipZ(stepIndex) < 0.5) position += 0.01;
    return readCrochetScene(motion, position);
  }

  const drawStarts = steps
    .filter(({id}) => DRAW_STEP_IDS.includes(id))
    .map(({index}) => readDrawStart(index));

  it('has the expected number of loops on the hook after each step', () => {
    const loopCounts = steps
      .filter(({id}) => !UNTIED_STEP_IDS.includes(id))
      .map(({id, index}) => [id, findHookLoops(readCrochetScene(motion, index + 1)).length]);
    expect(loopCounts).toEqual(Object.entries(expectedLoopCounts));
  });

  it.each(steps.filter(({id}) => YARN_OVER_STEP_IDS.includes(id)))(
    'wraps from back to front in $id',
    ({index}) => {
      const scene = readCrochetScene(motion, index + 1);
      const wrap = findHookCrossings(scene).at(-1)!;
      const sides = scene.localPoints
        .slice(wrap.startIndex, wrap.endIndex + 1)
        .map(([, , z]) => Math.sign(z));
      expect(wrap.depth).toBeLessThan(HOOK_SHAFT_START);
      expect(sides).toContain(-1);
      expect(sides.at(-1)).toBe(1);
      // Passing under the hook between the same sides gives a negative angle.
      expect(MathUtils.radToDeg(wrap.angle)).toBeGreaterThan(135);
    },
  );

  it('rolls the throat down before each draw-through', () => {
    expect(drawStarts).not.toHaveLength(0);
    for (const {throatY} of drawStarts) expect(throatY).toBeLessThan(-0.8);
  });

  it('holds the yarn under the lip before each draw-through', () => {
    expect(drawStarts).not.toHaveLength(0);
    for (const scene of drawStarts) expect(getThroatDistance(scene)).toBeLessThan(1);
  });

  it.each(steps.filter(({id}) => YARN_OVER_STEP_IDS.includes(id)))(
    'has the throat up after $id',
    ({index}) => {
      expect(readCrochetScene(motion, index + 1).throatY).toBeGreaterThan(0.8);
    },
  );
});

const INSERTING_LESSON_IDS = [...Object.keys(LOOP_COUNTS), 'magic-ring', 'spiral-rounds'].filter(
  lessonId => lessonId !== 'crochet-chain',
);

describe.each(INSERTING_LESSON_IDS)('%s with the hook inserted', lessonId => {
  const motion = loadMotion({lessonId});
  const scene = readCrochetScene(motion, getStepEnd(motion, 'insertHook'));

  function getLoopRanges(loopScene: CrochetScene) {
    return findHookLoops(loopScene).map(loop => {
      const headIndex = (loop.startIndex + loop.endIndex) / 2;
      return loopScene.roles.find(
        ({startIndex, endIndex}) => startIndex < headIndex && headIndex < endIndex,
      )!;
    });
  }

  function getOldestLoopLength(loopScene: CrochetScene) {
    const [{startIndex, endIndex}] = getLoopRanges(loopScene);
    return getPolylineLength(loopScene.points.slice(startIndex, endIndex + 1));
  }

  it('keeps the loop on the hook under 1.7 times as long as between stitches', () => {
    const restLength = getOldestLoopLength(readCrochetScene(motion, getStepEnd(motion, 'finishStitch')));
    expect(getOldestLoopLength(scene) / restLength).toBeLessThan(1.7);
  });

  it('colours every loop on the hook as a new loop', () => {
    expect(new Set(getLoopRanges(scene).map(({role}) => role))).toEqual(new Set(['newLoop']));
  });

  it('colours only the yarn that it passes under as an old loop', () => {
    const oldRanges = scene.roles.filter(({role}) => role === 'oldLoop');
    const touchesHook = oldRanges.map(({startIndex, endIndex}) =>
      scene.localPoints
        .slice(startIndex, endIndex)
        .some(([, y, z]) => y > 0 && Math.hypot(y, z) < HOOK_RADIUS + 2),
    );
    expect(touchesHook).toEqual([true]);
  });
});
