import {DROP_VIEW, FABRIC_VIEW, shiftView} from '@engine/knitting/lessonViews';
import {getClosedHead} from '@engine/knitting/restShapes';
import {computeRightMatrix, RIGHT_REST_POSE, TIP_OVERHANG} from '@engine/knitting/stage';
import {COURSE_HEIGHT} from '@engine/dimensions';
import type {View} from '@engine/types';
import {transformVector, type Vec3} from '@engine/vec3';
import {Matrix4} from 'three';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {aimNeedle} from '../knitting/KnittingStage';
import {beginMovement, beginRepetition, MAX_RESIDUAL} from '../swatch/swatchMovements';
import {getNewLoopPath, SwatchStage, type RightLoop} from '../swatch/SwatchStage';

const ENTRY_VIEW: View = {x: 1.5, y: 10, z: 0, radius: 20, yaw: -0.85, pitch: 0.46};
const LEFT_NEEDLE_Y = 8.8;
const OPEN_GAP = 3.5;
/** The right needle lifts and turns its first stitch, which opens the V below it toward the left needle. */
const LIFTED_POSE = aimNeedle([0, RIGHT_REST_POSE.y + 8, 0], 35, TIP_OVERHANG);

function enterStitchBelow(stage: SwatchStage): RightLoop {
  stage.clearRoles();
  const loop = stage.rightLoops.pop()!;
  const {entryLeg, head, exitLeg} = loop;
  const parent = stage.takeTipLoop(stage.tipColumn - 1);
  const matrix = computeRightMatrix({...RIGHT_REST_POSE, ...LIFTED_POSE}, new Matrix4());
  const lift = (points: Vec3[]): Vec3[] => points.map(point => transformVector(matrix, point));
  const path = lift(getNewLoopPath(0));
  const root = stage.bendPoint(getNewLoopPath(7.5 + OPEN_GAP).at(-1)!, matrix);
  stage.yarn.shapeSection(entryLeg, [root, ...path.slice(0, 3)], {force: 0.08});
  stage.yarn.shapeSection(head, path.slice(2, 12), {force: 0.08});
  stage.yarn.shapeSection(exitLeg, path.slice(11), {force: 0.08});
  for (const section of [entryLeg, head, exitLeg]) stage.yarn.setRole(section, 'newLoop');
  const parentHead = lift(getClosedHead([0, COURSE_HEIGHT, 0], 1, 0, 1));
  stage.shapeLoop(
    parent,
    [[-2.2, LEFT_NEEDLE_Y, -2.2], ...parentHead, [1.6, LEFT_NEEDLE_Y, 2.8]],
    LIFTED_POSE,
    0.08,
  );
  stage.moveControls(
    {
      right: LIFTED_POSE,
      left: {x: -4.5, y: LEFT_NEEDLE_Y},
      fabric: {gap: OPEN_GAP},
      swatch: {workedCount: stage.tipColumn - 1},
    },
    {durationMs: 1300, minSampleCount: 90},
  );
  stage.moveControls({left: {x: 6}}, {durationMs: 1000});
  return loop;
}

function dropLoop(stage: SwatchStage): void {
  stage.moveControls({right: aimNeedle([0, LIFTED_POSE.y, 0], 35, -5.5)}, {durationMs: 1300});
}

function pullLoopOut(stage: SwatchStage, {entryLeg, head, exitLeg}: RightLoop): void {
  const sections = [entryLeg, head, exitLeg];
  sections.forEach(section => stage.yarn.setLength(section, section === head ? 5 : 3.5));
  stage.moveControls({feed: {x: 16, y: 30, z: -40}}, {durationMs: 2400, minSampleCount: 90});
  for (const section of sections) {
    stage.yarn.setTaut(section);
    stage.yarn.setRole(section, 'workingYarn');
  }
  stage.workingYarn = entryLeg;
  stage.settleYarn({durationMs: 450});
  stage.restOnLeftNeedle(stage.tipColumn);
  stage.advanceFabric(0);
  stage.checkResiduals([stage.oldLoops[stage.tipColumn]], MAX_RESIDUAL);
}

export function buildClip(): BuiltClip {
  const stage = new SwatchStage(9, 6, ENTRY_VIEW);
  beginMovement(stage, 'enter', ENTRY_VIEW);
  const loop = enterStitchBelow(stage);
  beginMovement(stage, 'drop', {...ENTRY_VIEW, y: 13});
  dropLoop(stage);
  beginMovement(stage, 'pull', {...DROP_VIEW, y: 11});
  pullLoopOut(stage, loop);
  beginRepetition(stage, 'repeat', shiftView(FABRIC_VIEW, -6));
  for (let stitchIndex = 0; stitchIndex < 3; stitchIndex++) {
    const nextLoop = enterStitchBelow(stage);
    dropLoop(stage);
    pullLoopOut(stage, nextLoop);
  }
  return stage.buildClip();
}
