import {getBendWeight} from '../deformation';
import {NEEDLE_HEIGHT} from '../dimensions';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import {addRoleRange} from '../strand';
import {POINT_STRIDE, type Frame} from '../types';
import type {KnittingScene} from './KnittingScene';
import type {OperationClip} from './operationClips';
import {getOldLoopTint, getSelvedgePoint, REST_GAP} from './stage';
import {appendPoint, measureDistances, spreadDistances} from './strandWriting';
import {appendLead} from './workingYarn';

/** Appends each worked loop: its feet from the chart's fabric, and the rest from the clip. */
function appendOldLoops(scene: KnittingScene, {loops}: OperationClip, sample: number, tipLoop: number): void {
  const {row, strand} = scene;
  const {points} = row.leftStrand;
  for (let loopIndex = tipLoop - loops.length + 1; loopIndex <= tipLoop; loopIndex++) {
    const entryIndex = row.getShapeIndex(loopIndex) + ENTRY_PORT_INDEX;
    const exitIndex = row.getShapeIndex(loopIndex) + EXIT_PORT_INDEX;
    scene.appendLeftPoints(loopIndex, row.getFirstIndex(loopIndex), entryIndex);
    const startIndex = strand.pointCount;
    loops[tipLoop - loopIndex].appendPoints(sample, strand);
    spreadDistances(
      strand,
      startIndex,
      points[entryIndex * POINT_STRIDE + 3],
      points[exitIndex * POINT_STRIDE + 3],
    );
    addRoleRange(strand, {
      role: 'oldLoop',
      startIndex: startIndex - 1,
      endIndex: strand.pointCount,
      strength: getOldLoopTint(tipLoop - loopIndex),
    });
    scene.appendLeftPoints(loopIndex, exitIndex + 1, row.getFirstIndex(loopIndex + 1));
  }
}

/** Computes the frame at `timeMs` of a clip that is played before or for the stitch at stitchIndex. */
export function computeClipFrame(
  scene: KnittingScene,
  stitchIndex: number,
  clip: OperationClip,
  timeMs: number,
): Frame {
  const {row} = scene;
  const {tipLoop, originX, gapWidth, cutX} = row.restStates[stitchIndex];
  const sample = clip.runner.seekTime(timeMs);
  const {left, right, fabric, feed} = clip.runner.controls;
  row.liftLeftLoops(row.extraHeight, row.extraHeight + left.y - NEEDLE_HEIGHT);
  scene.beginFrame(originX, [cutX - originX, gapWidth + fabric.gap - REST_GAP, 0, 0], left, right);
  scene.appendLeftLoops(tipLoop - clip.loops.length, row.restStates[stitchIndex + 1].tipLoop + 1, 1);
  appendOldLoops(scene, clip, sample, tipLoop);
  scene.appendRightLoops(tipLoop + 1, row.rightStart + stitchIndex);

  const {strand} = scene;
  const fabricEndIndex = strand.pointCount;
  if (stitchIndex === 0) {
    const selvedgePoint = getSelvedgePoint(fabric.gap);
    appendPoint(strand, selvedgePoint);
    scene.bendPoint(fabricEndIndex * POINT_STRIDE, getBendWeight(selvedgePoint[0], selvedgePoint[1]));
  }
  addRoleRange(strand, {
    role: 'workingYarn',
    startIndex: strand.pointCount - 1,
    endIndex: strand.pointCount,
    strength: 1,
  });
  clip.workingYarn.appendPoints(sample, strand);
  measureDistances(strand, fabricEndIndex);
  appendLead(strand, feed);
  return scene.endFrame();
}
