import {MathUtils} from 'three';

import {LOOP_SPACING} from '@engine/dimensions';
import {FEET} from '@engine/fabric/loopShape';
import {DROP_VIEW, FABRIC_VIEW, shiftView} from '@engine/knitting/lessonViews';
import type {ToolPose} from '@engine/tools/pose';
import type {View} from '@engine/types';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {getNeedleArc, WESTERN} from '../knitting/Insertion';
import type {StageLoop} from '../knitting/KnittingStage';
import {insertNeedle, WORKING_GAP, wrapYarn} from '../knitting/stitchMovements';
import {BACK_LEG_VIEW, BackLegInsertion} from '../swatch/BackLegInsertion';
import {beginMovement, beginRepetition, drawLoop, knitStitch, MAX_RESIDUAL} from '../swatch/swatchMovements';
import {SwatchStage} from '../swatch/SwatchStage';

const BAR_VIEW: View = {x: 9, y: 7, z: 0, radius: 23, yaw: 0.1, pitch: 0.3};
/** The bar's length once it lies twisted round the new loop. */
const TWISTED_LENGTH = 33;
/** Where the lifted bar sits on the left needle. */
const BAR_X = 5.5;
const EXTRA_GAP = LOOP_SPACING / 2;

/** Returns the pose of a needle with its tip at `tipX`, that passes (0, y) and rises by `degrees` toward its handle. */
function tiltNeedle(tipX: number, y: number, degrees: number, handleDirection: number): Partial<ToolPose> {
  const pitch = MathUtils.degToRad(degrees);
  return {x: tipX, y: y + handleDirection * tipX * Math.tan(pitch), pitch};
}

/** With `isTaught` each movement is a step of its own. */
function makeOneLeft(stage: SwatchStage, isTaught: boolean): void {
  const begin: typeof beginMovement = isTaught ? beginMovement : () => undefined;
  stage.clearRoles();
  const [footX, footY, footZ] = FEET[1][0];
  const bar: StageLoop = {
    section: stage.takeBar(),
    ports: [
      [footX, footY, footZ],
      [LOOP_SPACING - footX + WORKING_GAP + EXTRA_GAP, footY, footZ],
    ],
  };
  begin(stage, 'findBar', BAR_VIEW);
  stage.yarn.setTaut(bar.section);
  stage.moveControls(
    {fabric: {gap: 9}, swatch: {extraGap: EXTRA_GAP}, right: {x: 15.5}, feed: {x: 26}},
    {durationMs: 1500},
  );

  begin(stage, 'liftBar', BAR_VIEW);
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
  begin(stage, 'insertBack', view);
  insertNeedle(stage, back);
  begin(stage, 'wrap', view);
  wrapYarn(stage, back, stage.workingYarn);
  begin(stage, 'draw', view);
  const newLoop = drawLoop(stage, back);

  begin(stage, 'drop', shiftView(DROP_VIEW, 6));
  stage.moveControls({left: {x: 2.8}});
  stage.yarn.setLength(bar.section, TWISTED_LENGTH);
  stage.addRightLoop(newLoop, null);
  stage.restRightLoops(stage.tipColumn - 1, -EXTRA_GAP);
  stage.advanceFabric(0, EXTRA_GAP);
  stage.checkResiduals([newLoop.entryLeg, newLoop.head, newLoop.exitLeg], MAX_RESIDUAL);
}

export function buildClip(): BuiltClip {
  const stage = new SwatchStage(10, 3, BAR_VIEW);
  makeOneLeft(stage, true);
  beginRepetition(stage, 'repeat', {...FABRIC_VIEW, x: 19, radius: 32});
  knitStitch(stage);
  knitStitch(stage);
  knitStitch(stage);
  makeOneLeft(stage, false);
  return stage.buildClip();
}
