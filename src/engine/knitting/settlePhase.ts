// After its clip a stitch moves from the clip's last pose into the pattern's own fabric, and the stage advances.
import {MathUtils} from 'three';

import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import {isSlip} from '../graph/stitchGraph';
import {addRoleRange} from '../strand';
import type {ToolPose} from '../tools/pose';
import {POINT_STRIDE, type Frame, type Strand} from '../types';
import {lerpVectors} from '../vec3';
import type {KnittingScene, LoopWriter} from './KnittingScene';
import type {EndPose} from './endPoses';
import {getStitchClip} from './operationClips';
import {
  getOldLoopTint,
  getRestYarn,
  getSelvedgePoint,
  isHeadPoint,
  LEFT_REST_POSE,
  REST_GAP,
  RIGHT_REST_POSE,
} from './stage';
import {addTrailingRoleRange, measureDistances, writePoint} from './strandWriting';
import {appendWorkingYarn, getTautYarn} from './workingYarn';

interface Settling {
  /** The eased progress in [0, 1]. */
  t: number;
  endPose: EndPose;
  /** How far the stage has advanced since the clip ended. */
  advance: number;
  /** How far the right fabric is moved aside before the next stitch. */
  nextGapWidth: number;
  /** The gap between the two needles' fabric at the end of the clip. */
  clipGap: number;
  roleStrength: number;
}

function blendPose(start: Readonly<Record<string, number>>, end: ToolPose, t: number): ToolPose {
  return {...end, x: MathUtils.lerp(start.x, end.x, t), y: MathUtils.lerp(start.y, end.y, t)};
}

/** Moves the last appended point by t toward point `pointIndex` of `target`. */
function settlePoint(
  scene: KnittingScene,
  target: Strand,
  pointIndex: number,
  {t, nextGapWidth}: Settling,
): void {
  const {points} = scene.strand;
  const end = scene.appendStagePoint(target, pointIndex, nextGapWidth);
  const start = end - POINT_STRIDE;
  for (let axis = 0; axis < POINT_STRIDE; axis++) {
    points[start + axis] += (points[end + axis] - points[start + axis]) * t;
  }
  scene.strand.pointCount--;
}

function createParentWriter(scene: KnittingScene, parentIndex: number, settling: Settling): LoopWriter {
  const {head, portDepths} = settling.endPose.parents[parentIndex];
  return {
    appendFabricPoint(pointIndex) {
      const offset = scene.appendStagePoint(scene.row.leftStrand, pointIndex, 0);
      settlePoint(scene, scene.row.rightStrand, pointIndex, settling);
      scene.bendWithFabric(offset);
    },
    appendSpan({leftStrand, rightStrand, leftIndex, step}) {
      const {strand} = scene;
      for (let shapeIndex = ENTRY_PORT_INDEX; shapeIndex <= EXIT_PORT_INDEX; shapeIndex++) {
        const pointIndex = leftIndex + step * shapeIndex;
        const offset = scene.appendStagePoint(leftStrand, pointIndex, 0);
        if (isHeadPoint(shapeIndex)) {
          writePoint(strand, strand.pointCount - 1, head[shapeIndex - ENTRY_PORT_INDEX - 1]);
          strand.points[offset] += settling.advance;
          settlePoint(scene, rightStrand, pointIndex, settling);
        } else {
          strand.points[offset + 2] = portDepths[shapeIndex === ENTRY_PORT_INDEX ? 0 : 1];
          settlePoint(scene, rightStrand, pointIndex, settling);
          // Advancing under the raised right needle must not lift a port to its head, where the two legs would meet.
          scene.bendWithFabric(offset, -settling.advance);
        }
      }
    },
  };
}

function appendNewLoop(scene: KnittingScene, loopIndex: number, settling: Settling): void {
  const {t, endPose, advance, clipGap, roleStrength} = settling;
  const {row, strand} = scene;
  const {points} = strand;
  const startIndex = strand.pointCount;
  const selvedge = loopIndex === row.rightStart ? [getSelvedgePoint(clipGap)] : [];
  [...selvedge, ...endPose.newLoop].forEach((point, index) => {
    const pointIndex = row.getFirstIndex(loopIndex) + index;
    const offset = scene.appendStagePoint(row.rightStrand, pointIndex, 0);
    writePoint(strand, strand.pointCount - 1, point);
    points[offset] += advance;
    settlePoint(scene, row.rightStrand, pointIndex, settling);
    if (index < selvedge.length) scene.bendWithFabric(offset);
  });
  measureDistances(strand, startIndex, 1 - t);
  const footIndex = startIndex + selvedge.length;
  addRoleRange(strand, {
    role: 'workingYarn',
    startIndex: footIndex - 1,
    endIndex: footIndex,
    strength: roleStrength,
  });
  const role = isSlip(row.fabric.graph.kinds[loopIndex]) ? 'workingYarn' : 'newLoop';
  addTrailingRoleRange(strand, footIndex, role, scene.shouldKeepColor(loopIndex) ? 1 : roleStrength);
}

/** Computes the frame at `progress` in [0, 1] after the clip of the stitch at stitchIndex. */
export function computeSettleFrame(
  scene: KnittingScene,
  stitchIndex: number,
  progress: number,
  keepsColors: boolean,
): Frame {
  const {row} = scene;
  const before = row.restStates[stitchIndex];
  const after = row.restStates[stitchIndex + 1];
  const newLoop = row.rightStart + stitchIndex;
  const {endControls, endPose} = getStitchClip(row.fabric.graph.operations[newLoop]);
  const {left, right, fabric} = endControls;
  const t = MathUtils.smoothstep(progress, 0, 1);
  const originX = MathUtils.lerp(before.originX, after.originX, t);
  const settling: Settling = {
    t,
    endPose,
    advance: before.originX - originX,
    nextGapWidth: after.gapWidth,
    clipGap: fabric.gap,
    roleStrength: keepsColors ? 1 : 1 - MathUtils.smoothstep(progress, 0.6, 1),
  };

  // The gap to the right of the stitch closes while the gap to its left opens.
  const closingWidth = (before.gapWidth + fabric.gap - REST_GAP) * (1 - t);
  row.liftLeftLoops(row.extraHeight, row.extraHeight);
  scene.beginFrame(
    originX,
    [before.cutX - originX, closingWidth, after.cutX - originX, after.gapWidth * t],
    blendPose(left, LEFT_REST_POSE, t),
    blendPose(right, RIGHT_REST_POSE, t),
  );
  const firstNextOldLoop = (row.restStates[stitchIndex + 2] ?? after).tipLoop + 1;
  scene.appendLeftLoops(after.tipLoop, firstNextOldLoop, 1 - settling.roleStrength);
  for (let loopIndex = after.tipLoop + 1; loopIndex <= before.tipLoop; loopIndex++) {
    const parentIndex = before.tipLoop - loopIndex;
    const strength = settling.roleStrength * getOldLoopTint(parentIndex);
    scene.appendOldLoop(loopIndex, strength, createParentWriter(scene, parentIndex, settling));
  }
  scene.appendRightLoops(before.tipLoop + 1, newLoop, settling.roleStrength);
  appendNewLoop(scene, newLoop, settling);

  const {anchor, feed, yarnSide} = endPose;
  const [restAnchor, restFeed] = getRestYarn(yarnSide);
  appendWorkingYarn(
    scene.strand,
    getTautYarn(lerpVectors(anchor, restAnchor, t), lerpVectors(feed, restFeed, t)),
  );
  return scene.endFrame();
}
