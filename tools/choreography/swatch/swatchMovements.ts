import {WORKING_SPEED} from '@engine/playback';
import type {View} from '@engine/types';

import {FROM_FRONT, Insertion} from '../knitting/Insertion';
import {listSections, type NewLoop} from '../knitting/newLoop';
import {drawThrough, insertNeedle, withdrawLeftNeedle, wrapYarn} from '../knitting/stitchMovements';
import type {SwatchStage} from './SwatchStage';

export const MAX_RESIDUAL = 1.6;
/** After an increase each following stitch leans this much less than the one before it. */
const LEAN_DECAY = 1;

/** Begins a step whose first moves also bring the camera to `views`. */
export function beginMovement(stage: SwatchStage, id: string, ...views: View[]): void {
  stage.beginStep(id);
  stage.speed = 1;
  stage.pendingViews = views;
}

export function beginRepetition(stage: SwatchStage, id: string, view: View): void {
  beginMovement(stage, id, view);
  stage.settleYarn({durationMs: 700, minSampleCount: 8});
  stage.speed = WORKING_SPEED;
}

/** Ends a repetition by moving the camera to the stitches that it made. */
export function showResult(stage: SwatchStage, view: View): void {
  stage.speed = 1;
  stage.moveControls({view}, {durationMs: 1200, minSampleCount: 12});
}

export function drawLoop(stage: SwatchStage, insertion: Insertion): NewLoop {
  const newLoop = drawThrough(stage, insertion, stage.workingYarn);
  stage.workingYarn = newLoop.workingYarn;
  return newLoop;
}

function knitStitch(stage: SwatchStage): void {
  stage.clearRoles();
  const loop = stage.takeTipLoop();
  const insertion = new Insertion([loop], FROM_FRONT);
  insertNeedle(stage, insertion);
  wrapYarn(stage, insertion, stage.workingYarn);
  const newLoop = drawLoop(stage, insertion);
  withdrawLeftNeedle(stage, [loop]);
  const extraGap = Math.max(0, stage.controls.swatch.extraGap - LEAN_DECAY);
  stage.addRightLoop(newLoop, stage.tipColumn);
  stage.restRightLoops(stage.tipColumn, -extraGap);
  stage.advanceFabric(1, extraGap);
  stage.checkResiduals([loop.section, ...listSections(newLoop)], MAX_RESIDUAL);
}

export function knitStitches(stage: SwatchStage, stitchCount: number): void {
  for (let stitchIndex = 0; stitchIndex < stitchCount; stitchIndex++) knitStitch(stage);
}
