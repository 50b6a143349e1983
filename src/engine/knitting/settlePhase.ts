// After its clip a stitch moves from the clip's last pose into the chart's own fabric, and the stage advances.
import {MathUtils} from 'three';

import {getBendWeight} from '../deformation';
import {LOOP_SPACING} from '../dimensions';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import {COURSE_HEIGHT} from '../fabric/workingLayout';
import {addRoleRange} from '../strand';
import type {ToolPose} from '../tools/pose';
import {POINT_STRIDE, type Frame} from '../types';
import {lerpVectors} from '../vec3';
import type {KnittingScene} from './KnittingScene';
import {getOperationClip} from './operationClips';
import {
  getClipEndNode,
  getClipEndYarn,
  getRestYarn,
  LEFT_REST_POSE,
  REST_GAP,
  RIGHT_REST_POSE,
  YARN_SIDES,
} from './stage';
import {colourFrom, measureDistances, straightenPoint} from './strandWriting';
import {appendWorkingYarn, getTautYarn} from './workingYarn';

interface Settling {
  /** The eased progress in [0, 1]. */
  t: number;
  /** How far the new loop's node lies from its position in the fabric at the end of the clip. */
  nodeShiftX: number;
  nodeShiftY: number;
  /** How far the right fabric is moved aside before the next stitch. */
  nextGapWidth: number;
  roleStrength: number;
}

function blendPose(start: Readonly<Record<string, number>>, end: ToolPose, t: number): ToolPose {
  return {...end, x: MathUtils.lerp(start.x, end.x, t), y: MathUtils.lerp(start.y, end.y, t)};
}

function appendOldLoop(scene: KnittingScene, loopIndex: number, settling: Settling): void {
  const {t, nodeShiftX, nodeShiftY, nextGapWidth, roleStrength} = settling;
  const {row, strand} = scene;
  const {points} = strand;
  const entryIndex = row.getShapeIndex(loopIndex) + ENTRY_PORT_INDEX;
  const exitIndex = row.getShapeIndex(loopIndex) + EXIT_PORT_INDEX;
  for (
    let index = row.getFirstIndex(loopIndex), endIndex = row.getFirstIndex(loopIndex + 1);
    index < endIndex;
    index++
  ) {
    const isHead = index > entryIndex && index < exitIndex;
    const start = isHead
      ? scene.appendStagePoint(row.rightStrand, index, nodeShiftX, nodeShiftY)
      : scene.appendStagePoint(row.leftStrand, index, 0, 0);
    const end = scene.appendStagePoint(row.rightStrand, index, nextGapWidth, 0);
    // Replaces the two appended points by their blend.
    for (let axis = 0; axis < POINT_STRIDE; axis++)
      points[start + axis] += (points[end + axis] - points[start + axis]) * t;
    strand.pointCount--;
    if (!isHead) scene.bendPoint(start, getBendWeight(points[start]));
    if (index === exitIndex)
      colourFrom(strand, strand.pointCount - 1 - (exitIndex - entryIndex), 'oldLoop', roleStrength);
  }
}

function appendNewLoop(scene: KnittingScene, loopIndex: number, settling: Settling): void {
  const {t, nodeShiftX, nodeShiftY, nextGapWidth, roleStrength} = settling;
  const {row, strand} = scene;
  const startIndex = strand.pointCount;
  const footIndex = startIndex + row.getShapeIndex(loopIndex) - row.getFirstIndex(loopIndex);
  for (
    let index = row.getFirstIndex(loopIndex), endIndex = row.getFirstIndex(loopIndex + 1);
    index < endIndex;
    index++
  ) {
    scene.appendStagePoint(
      row.rightStrand,
      index,
      MathUtils.lerp(nodeShiftX, nextGapWidth, t),
      nodeShiftY * (1 - t),
    );
  }
  if (footIndex > startIndex) straightenPoint(strand, startIndex, 1 - t);
  measureDistances(strand, startIndex, 1 - t);
  addRoleRange(strand, {
    role: 'workingYarn',
    startIndex: footIndex - 1,
    endIndex: footIndex,
    strength: roleStrength,
  });
  colourFrom(strand, footIndex, 'newLoop', roleStrength);
}

/** Computes the frame at `progress` in [0, 1] after the clip of the stitch at stitchIndex. */
export function computeSettleFrame(scene: KnittingScene, stitchIndex: number, progress: number): Frame {
  const {row} = scene;
  const before = row.restStates[stitchIndex];
  const after = row.restStates[stitchIndex + 1];
  const newLoop = row.rightStart + stitchIndex;
  const operation = row.fabric.graph.operations[newLoop];
  const parentCount = before.tipLoop - after.tipLoop;
  const {left, right, fabric} = getOperationClip(operation).endControls;
  const node = getClipEndNode(parentCount);
  const t = MathUtils.smoothstep(progress, 0, 1);
  const settling: Settling = {
    t,
    nodeShiftX: before.originX + node[0] - row.getNodeX(newLoop),
    nodeShiftY: node[1] - COURSE_HEIGHT,
    nextGapWidth: after.gapWidth,
    roleStrength: 1 - MathUtils.smoothstep(progress, 0.6, 1),
  };

  // The gap to the right of the stitch closes while the gap to its left opens.
  const originX = MathUtils.lerp(before.originX, after.originX, t);
  const cutOffset = LOOP_SPACING / 2 - originX;
  const closingWidth = (before.gapWidth + fabric.gap - REST_GAP) * (1 - t);
  row.liftLeftLoops(row.extraHeight, row.extraHeight);
  scene.beginFrame(
    originX,
    [before.originX + cutOffset, closingWidth, after.originX + cutOffset, after.gapWidth * t],
    blendPose(left, LEFT_REST_POSE, t),
    blendPose(right, RIGHT_REST_POSE, t),
  );
  const firstNextOldLoop = (row.restStates[stitchIndex + 2] ?? after).tipLoop + 1;
  scene.appendLeftLoops(after.tipLoop, firstNextOldLoop, 1 - settling.roleStrength);
  for (let loopIndex = after.tipLoop + 1; loopIndex <= before.tipLoop; loopIndex++)
    appendOldLoop(scene, loopIndex, settling);
  scene.appendRightLoops(before.tipLoop + 1, newLoop);
  appendNewLoop(scene, newLoop, settling);

  const side = YARN_SIDES[operation][1];
  const startYarn = getClipEndYarn(parentCount, side);
  const endYarn = getRestYarn(side);
  appendWorkingYarn(
    scene.strand,
    getTautYarn(lerpVectors(startYarn[0], endYarn[0], t), lerpVectors(startYarn[1], endYarn[1], t)),
  );
  return scene.endFrame();
}
