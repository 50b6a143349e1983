import {MathUtils} from 'three';

import {LOOP_SPACING} from '@engine/dimensions';
import {FEET} from '@engine/fabric/loopShape';
import {DROP_VIEW, FABRIC_VIEW, shiftView} from '@engine/knitting/lessonViews';
import type {ToolPose} from '@engine/tools/pose';
import type {View} from '@engine/types';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {getNeedleArc, WESTERN} from '../knitting/Insertion';
import type {StageLoop} from '../knitting/KnittingStage';
import {listSections} from '../knitting/newLoop';
import {insertNeedle, WORKING_GAP, wrapYarn} from '../knitting/stitchMovements';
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

const BAR_VIEW: View = {x: 9, y: 7, z: 0, radius: 23, yaw: 0.1, pitch: 0.3};
/** Low enough for the twisted bar not to pinch the new loop. */
const TWISTED_TENSION = 0.02;
/** Where the lifted bar sits on the left needle. */
const BAR_X = 5.5;
const EXTRA_GAP = LOOP_SPACING / 2;

/** Returns the pose of a needle with its tip at `tipX`, that passes (0, y) and rises by `degrees` toward its handle. */
function tiltNeedle(tipX: number, y: number, degrees: number, handleDirection: number): Partial<ToolPose> {
  const pitch = MathUtils.degToRad(degrees);
  return {x: tipX, y: y + handleDirection * tipX * Math.tan(pitch), pitch};
}

/** Rests the new loop `lean` beyond the last worked column. Calls `beginStep`, if given, before each movement. */
function makeOneLeft(stage: SwatchStage, lean: number, beginStep?: typeof beginMovement): void {
  stage.clearRoles();
  const [footX, footY, footZ] = FEET[1][0];
  const bar: StageLoop = {
    section: stage.takeBar(),
    ports: [
      [footX, footY, footZ],
      [LOOP_SPACING - footX + WORKING_GAP + EXTRA_GAP, footY, footZ],
    ],
  };
  beginStep?.(stage, 'findBar', BAR_VIEW);
  stage.yarn.setTaut(bar.section);
  stage.moveControls(
    {fabric: {gap: 9}, swatch: {extraGap: EXTRA_GAP}, right: {x: 15.5}, feed: {x: 26}},
    {durationMs: 1500},
  );

  beginStep?.(stage, 'liftBar', BAR_VIEW);
  stage.moveControls({left: tiltNeedle(4, 6.6, 28, -1), right: {...tiltNeedle(15.5, 14, 22, 1), z: -4}});
  stage.moveControls({left: tiltNeedle(13, 6.6, 28, -1)});
  stage.moveControls({right: {z: 6}});
  const liftedPose = {x: 13, y: 14, z: 2, pitch: 0};
  stage.shapeLoop(bar, getNeedleArc([BAR_X + 1, 8.5, 0], WESTERN), liftedPose);
  stage.moveControls(
    {left: tiltNeedle(11.5, 8.5, 0, -1), right: liftedPose, fabric: {gap: WORKING_GAP}},
    {durationMs: 1100},
  );

  const view = shiftView(BACK_LEG_VIEW, BAR_X);
  const back = new BackLegInsertion(bar, BAR_X);
  beginStep?.(stage, 'insertBack', view);
  insertNeedle(stage, back);
  beginStep?.(stage, 'wrap', view);
  wrapYarn(stage, back, stage.workingYarn);
  beginStep?.(stage, 'draw', shiftView(BACK_LEG_DRAW_VIEW, BAR_X));
  const newLoop = drawLoop(stage, back);

  beginStep?.(stage, 'drop', shiftView(DROP_VIEW, 6));
  stage.moveControls({left: {x: 2.8}});
  stage.yarn.setTaut(bar.section, TWISTED_TENSION);
  stage.addRightLoop(newLoop, null);
  stage.restRightLoops(stage.tipColumn - 1, -lean);
  stage.advanceFabric(0, lean);
  stage.checkResiduals(listSections(newLoop), MAX_RESIDUAL);
}

export function buildClip(): BuiltClip {
  const stage = new SwatchStage(10, 3, BAR_VIEW);
  makeOneLeft(stage, EXTRA_GAP, beginMovement);
  stage.retainRoles();
  beginRepetition(stage, 'repeat', FABRIC_VIEW);
  knitStitches(stage, 3);
  // A smaller lean would push the first increase aside.
  makeOneLeft(stage, 6.5);
  showResult(stage, {...FABRIC_VIEW, x: 22, y: 2, radius: 27});
  return stage.buildClip();
}
