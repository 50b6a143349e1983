import {LOOP_SPACING} from '@engine/dimensions';
import {
  CROSSING_VIEW,
  DROP_VIEW,
  FABRIC_VIEW,
  KNIT_DRAW_VIEW,
  KNIT_ENTRY_VIEW,
  KNIT_WRAP_VIEW,
  shiftView,
} from '@engine/knitting/lessonViews';
import {RIGHT_REST_POSE} from '@engine/knitting/stage';
import {addVectors, transformVector, type Vec3} from '@engine/vec3';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {FROM_FRONT, getNeedleArc, Insertion, WESTERN} from '../knitting/Insertion';
import {insertNeedle, withdrawLeftNeedle, wrapYarn} from '../knitting/stitchMovements';
import {BACK_LEG_DRAW_VIEW, BACK_LEG_VIEW, BackLegInsertion} from '../swatch/BackLegInsertion';
import {
  beginMovement,
  beginRepetition,
  drawLoop,
  knitStitches,
  MAX_RESIDUAL,
  showResult,
} from '../swatch/swatchMovements';
import {SwatchStage} from '../swatch/SwatchStage';

/** The old loop at rest, relative to its column: round the second new loop, across it as the bar, then round the first. */
const PARENT_PATH: Vec3[] = [
  [-1.2, 1.6, 1.2],
  [-0.7, 4.4, 1],
  [-0.5, 6.2, 0],
  [-2, 7.4, -1.5],
  [-4.7, 7.6, -1.4],
  [-6.2, 7.7, 0.9],
  [-4.8, 7.7, 3.1],
  [-2, 7.9, 3.1],
  [0.1, 8.4, 1.2],
  [1.5, 8.2, -1.3],
  [4.7, 8, -1.3],
  [6, 6.9, 0],
  [5.3, 4.8, 1.5],
  [1.2, 1.6, 1.2],
];
/** How far the two new loops lie to either side of their column. */
const LOOP_OFFSET = 3.2;

/** Calls `beginStep`, if given, before each movement. */
function knitFrontAndBack(stage: SwatchStage, beginStep?: typeof beginMovement): void {
  stage.clearRoles();
  const loop = stage.takeTipLoop();
  const front = new Insertion([loop], FROM_FRONT);
  beginStep?.(stage, 'insertFront', KNIT_ENTRY_VIEW, CROSSING_VIEW);
  insertNeedle(stage, front);
  beginStep?.(stage, 'wrapFront', KNIT_WRAP_VIEW);
  wrapYarn(stage, front, stage.workingYarn);
  beginStep?.(stage, 'drawFront', KNIT_DRAW_VIEW);
  const firstLoop = drawLoop(stage, front);

  beginStep?.(stage, 'insertBack', BACK_LEG_VIEW);
  const back = new BackLegInsertion(loop, 0);
  const holdFirstLoop = (x: number): void =>
    stage.yarn.shapeSection(firstLoop.head, getNeedleArc([x, RIGHT_REST_POSE.y, 0], WESTERN).reverse(), {
      force: 0.15,
      transform: point => transformVector(stage.rightMatrix, point),
    });
  holdFirstLoop(9);
  stage.yarn.setLength(firstLoop.exitLeg, 15);
  // The tip must pass above both legs of the first new loop, so the yarn is held low.
  stage.moveControls({right: {x: 2, y: 13, z: 6}, feed: {x: 6, y: -18, z: -42}}, {durationMs: 900});
  insertNeedle(stage, back);
  beginStep?.(stage, 'wrapBack', BACK_LEG_VIEW);
  wrapYarn(stage, back, stage.workingYarn);
  beginStep?.(stage, 'drawBack', BACK_LEG_DRAW_VIEW, {...BACK_LEG_VIEW, pitch: 0.46});
  const secondLoop = drawLoop(stage, back);

  beginStep?.(stage, 'drop', shiftView(DROP_VIEW, 6));
  withdrawLeftNeedle(stage, [loop]);
  const columnX = -stage.tipColumn * LOOP_SPACING;
  const parentPath = PARENT_PATH.map(point => addVectors(point, [columnX, 0, 0]));
  stage.addRightLoop(firstLoop, null);
  stage.addRightLoop(secondLoop, null);
  // The old loop first twists round the second new loop, while the first one hangs freely from its leg.
  stage.restRightLoops(stage.tipColumn, -LOOP_OFFSET);
  stage.yarn.setTaut(firstLoop.entryLeg, 0.03);
  stage.yarn.setTaut(firstLoop.exitLeg, 0.03);
  holdFirstLoop(16);
  stage.yarn.setTaut(loop.section, 0.03);
  stage.advanceFabric(1, LOOP_OFFSET);
  stage.restSection(loop.section, parentPath, 'rightNeedle');
  stage.restRightLoop(stage.rightLoops.length - 2);
  stage.settleYarn({minSampleCount: 90, durationMs: 700});
  stage.checkResiduals([loop.section, firstLoop.exitLeg, secondLoop.entryLeg, secondLoop.head], MAX_RESIDUAL);
}

export function buildClip(): BuiltClip {
  const stage = new SwatchStage(10, 3, KNIT_ENTRY_VIEW);
  knitFrontAndBack(stage, beginMovement);
  stage.retainRoles();
  beginRepetition(stage, 'repeat', FABRIC_VIEW);
  knitStitches(stage, 3);
  knitFrontAndBack(stage);
  showResult(stage, {...FABRIC_VIEW, x: 26, y: 0});
  return stage.buildClip();
}
