import {NEEDLE_HEIGHT} from '../dimensions';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import {addRoleRange} from '../strand';
import {POINT_STRIDE, type Frame} from '../types';
import type {KnittingScene} from './KnittingScene';
import type {OperationClip} from './operationClips';
import {getOldLoopTint, getSelvedgePoint, REST_GAP} from './stage';
import {appendPoint, measureDistances, spreadDistances} from './strandWriting';
import {appendLead} from './workingYarn';

/** Appends each worked loop: its feet from the pattern's fabric, and the rest from the clip. */
function appendOldLoops(scene: KnittingScene, {loops}: OperationClip, sample: number, tipLoop: number): void {
  for (let parentIndex = loops.length - 1; parentIndex >= 0; parentIndex--) {
    const loop = loops[parentIndex];
    scene.appendOldLoop(tipLoop - parentIndex, getOldLoopTint(parentIndex), {
      appendFabricPoint: scene.liveLoopWriter.appendFabricPoint,
      appendSpan({leftStrand: {points}, leftIndex, step}) {
        const {strand} = scene;
        const startIndex = strand.pointCount;
        loop.appendPoints(sample, strand);
        spreadDistances(
          strand,
          startIndex,
          points[(leftIndex + step * ENTRY_PORT_INDEX) * POINT_STRIDE + 3],
          points[(leftIndex + step * EXIT_PORT_INDEX) * POINT_STRIDE + 3],
        );
      },
    });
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
    appendPoint(strand, getSelvedgePoint(fabric.gap));
    scene.bendWithFabric(fabricEndIndex * POINT_STRIDE);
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
