// After its clip a stitch moves from the clip's last pose into the chart's own fabric, and the stage advances.
import {MathUtils} from 'three';

import {getBendWeight} from '../deformation';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import {addRoleRange} from '../strand';
import type {ToolPose} from '../tools/pose';
import {POINT_STRIDE, type Frame} from '../types';
import {lerpVectors} from '../vec3';
import type {KnittingScene} from './KnittingScene';
import {getEndPose, type EndPose} from './endPoses';
import {getOperationClip} from './operationClips';
import {
  getOldLoopTint,
  getRestYarn,
  getSelvedgePoint,
  isHeadPoint,
  LEFT_REST_POSE,
  REST_GAP,
  RIGHT_REST_POSE,
  YARN_SIDES,
} from './stage';
import {colourFrom, measureDistances, writePoint} from './strandWriting';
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

/** Moves the last appended point by t toward point `pointIndex` of the fabric. */
function settlePoint(scene: KnittingScene, pointIndex: number, {t, nextGapWidth}: Settling): void {
  const {points} = scene.strand;
  const end = scene.appendStagePoint(scene.row.rightStrand, pointIndex, nextGapWidth);
  const start = end - POINT_STRIDE;
  for (let axis = 0; axis < POINT_STRIDE; axis++) {
    points[start + axis] += (points[end + axis] - points[start + axis]) * t;
  }
  scene.strand.pointCount--;
}

function appendOldLoop(
  scene: KnittingScene,
  loopIndex: number,
  parentIndex: number,
  settling: Settling,
): void {
  const {row, strand} = scene;
  const {points} = strand;
  const {head, portZ} = settling.endPose.parents[parentIndex];
  const firstShapeIndex = row.getShapeIndex(loopIndex);
  const footIndex = strand.pointCount + firstShapeIndex - row.getFirstIndex(loopIndex);
  const endIndex = row.getFirstIndex(loopIndex + 1);
  for (let index = row.getFirstIndex(loopIndex); index < endIndex; index++) {
    const shapeIndex = index - firstShapeIndex;
    const offset = scene.appendStagePoint(row.leftStrand, index, 0);
    if (isHeadPoint(shapeIndex)) {
      writePoint(strand, strand.pointCount - 1, head[shapeIndex - ENTRY_PORT_INDEX - 1]);
      points[offset] += settling.advance;
      settlePoint(scene, index, settling);
    } else if (shapeIndex === ENTRY_PORT_INDEX || shapeIndex === EXIT_PORT_INDEX) {
      points[offset + 2] = portZ;
      settlePoint(scene, index, settling);
      // Advancing under the raised right needle must not lift a port to its head, where the two legs would meet.
      scene.bendPoint(offset, getBendWeight(points[offset] - settling.advance, points[offset + 1]));
    } else {
      settlePoint(scene, index, settling);
      scene.bendPoint(offset, getBendWeight(points[offset], points[offset + 1]));
    }
  }
  scene.addOldLoopRole(footIndex, settling.roleStrength * getOldLoopTint(parentIndex));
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
    settlePoint(scene, pointIndex, settling);
    if (index < selvedge.length) scene.bendPoint(offset, getBendWeight(points[offset], points[offset + 1]));
  });
  measureDistances(strand, startIndex, 1 - t);
  const footIndex = startIndex + selvedge.length;
  addRoleRange(strand, {
    role: 'workingYarn',
    startIndex: footIndex - 1,
    endIndex: footIndex,
    strength: roleStrength,
  });
  colourFrom(strand, footIndex, 'newLoop', scene.shouldKeepColor(loopIndex) ? 1 : roleStrength);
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
  const operation = row.fabric.graph.operations[newLoop];
  const {left, right, fabric} = getOperationClip(operation).endControls;
  const t = MathUtils.smoothstep(progress, 0, 1);
  const originX = MathUtils.lerp(before.originX, after.originX, t);
  const settling: Settling = {
    t,
    endPose: getEndPose(operation),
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
    appendOldLoop(scene, loopIndex, before.tipLoop - loopIndex, settling);
  }
  scene.appendRightLoops(before.tipLoop + 1, newLoop, settling.roleStrength);
  appendNewLoop(scene, newLoop, settling);

  const {anchor, feed} = settling.endPose;
  const [restAnchor, restFeed] = getRestYarn(YARN_SIDES[operation][1]);
  appendWorkingYarn(
    scene.strand,
    getTautYarn(lerpVectors(anchor, restAnchor, t), lerpVectors(feed, restFeed, t)),
  );
  return scene.endFrame();
}
