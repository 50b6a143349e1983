import {Matrix4} from 'three';

import {COURSE_HEIGHT, LOOP_SPACING} from '@engine/dimensions';
import {DROP_VIEW, FABRIC_VIEW, shiftView} from '@engine/knitting/lessonViews';
import {getClosedHead} from '@engine/knitting/restShapes';
import {computeRightMatrix, RIGHT_REST_POSE, TIP_OVERHANG} from '@engine/knitting/stage';
import type {View} from '@engine/types';
import {transformVector, type Vec3} from '@engine/vec3';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {aimNeedle} from '../knitting/KnittingStage';
import {listSections} from '../knitting/newLoop';
import {beginMovement, beginRepetition, MAX_RESIDUAL} from '../swatch/swatchMovements';
import {ENTRY_INDEX, EXIT_INDEX, getNewLoopPath, SwatchStage, type RightLoop} from '../swatch/SwatchStage';

const ENTRY_VIEW: View = {x: 1.5, y: 10, z: 0, radius: 20, yaw: -0.85, pitch: 0.46};
const LEFT_NEEDLE_Y = 8.8;
const OPEN_GAP = 3.5;
const HOLD_FORCE = 0.08;
/** The right needle lifts and turns its first stitch, which opens the V below it toward the left needle. */
const LIFTED_POSE = aimNeedle([0, RIGHT_REST_POSE.y + 8, 0], 35, TIP_OVERHANG);

function enterStitchBelow(stage: SwatchStage): RightLoop {
  stage.clearRoles();
  const loop = stage.rightLoops.pop()!;
  const {entryLeg, head, exitLeg} = loop;
  const parent = stage.takeTipLoop(stage.tipColumn - 1);
  const matrix = computeRightMatrix({...RIGHT_REST_POSE, ...LIFTED_POSE}, new Matrix4());
  const liftPoints = (points: Vec3[]): Vec3[] => points.map(point => transformVector(matrix, point));
  const path = liftPoints(getNewLoopPath(0));
  const root = stage.bendPoint(getNewLoopPath(LOOP_SPACING + OPEN_GAP).at(-1)!, matrix);
  stage.yarn.shapeSection(entryLeg, [root, ...path.slice(0, ENTRY_INDEX + 1)], {force: HOLD_FORCE});
  stage.yarn.shapeSection(head, path.slice(ENTRY_INDEX, EXIT_INDEX + 1), {force: HOLD_FORCE});
  stage.yarn.shapeSection(exitLeg, path.slice(EXIT_INDEX), {force: HOLD_FORCE});
  for (const section of listSections(loop)) stage.yarn.setRole(section, 'newLoop');
  const parentHead = liftPoints(getClosedHead([0, COURSE_HEIGHT, 0], 1, 0, 1));
  stage.shapeLoop(
    parent,
    [[-2.2, LEFT_NEEDLE_Y, -2.2], ...parentHead, [1.6, LEFT_NEEDLE_Y, 2.8]],
    LIFTED_POSE,
    HOLD_FORCE,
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

function pullLoopOut(stage: SwatchStage, loop: RightLoop): void {
  const sections = listSections(loop);
  sections.forEach(section => stage.yarn.setLength(section, section === loop.head ? 5 : 3.5));
  stage.moveControls({feed: {x: 16, y: 30, z: -40}}, {durationMs: 2400, minSampleCount: 90});
  for (const section of sections) {
    stage.yarn.setTaut(section);
    stage.yarn.setRole(section, 'workingYarn');
  }
  stage.workingYarn = loop.entryLeg;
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
