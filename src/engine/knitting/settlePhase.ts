// After its clip a stitch moves from the clip's last pose into the chart's own fabric, and the stage advances.
import {MathUtils} from 'three';

import {getBendWeight} from '../deformation';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import {COURSE_HEIGHT} from '../fabric/workingLayout';
import {addRoleRange} from '../strand';
import type {ToolPose} from '../tools/pose';
import {POINT_STRIDE, type Frame} from '../types';
import {lerpVectors, type Vec3} from '../vec3';
import type {KnittingScene} from './KnittingScene';
import {getOperationClip} from './operationClips';
import {
  getClipEndNode,
  getClipEndPortZ,
  getClipEndYarn,
  getRestYarn,
  getSelvedgePoint,
  LEFT_REST_POSE,
  REST_GAP,
  RIGHT_REST_POSE,
  YARN_SIDES,
} from './stage';
import {colourFrom, measureDistances, readPoint, writePoint} from './strandWriting';
import {appendWorkingYarn, getTautYarn} from './workingYarn';

interface Settling {
  /** The eased progress in [0, 1]. */
  t: number;
  /** How far the new loop's node lies from its position in the fabric at the end of the clip. */
  nodeShiftX: number;
  nodeShiftY: number;
  /** How far the right fabric is moved aside before the next stitch. */
  nextGapWidth: number;
  /** The gap between the two needles' fabric at the end of the clip. */
  clipGap: number;
  roleStrength: number;
}

function blendPose(start: Readonly<Record<string, number>>, end: ToolPose, t: number): ToolPose {
  return {...end, x: MathUtils.lerp(start.x, end.x, t), y: MathUtils.lerp(start.y, end.y, t)};
}

function appendOldLoop(scene: KnittingScene, loopIndex: number, settling: Settling): void {
  const {t, nodeShiftX, nodeShiftY, nextGapWidth, roleStrength} = settling;
  const {row, strand} = scene;
  const {points} = strand;
  const {children, parentCounts, layers, faces} = row.fabric.graph;
  const child = children[loopIndex];
  const portZ = getClipEndPortZ(parentCounts[child], layers[loopIndex], faces[child] * row.sideSign);
  const entryIndex = row.getShapeIndex(loopIndex) + ENTRY_PORT_INDEX;
  const exitIndex = row.getShapeIndex(loopIndex) + EXIT_PORT_INDEX;
  const legStartIndex = strand.pointCount + entryIndex - 1 - row.getFirstIndex(loopIndex);
  for (
    let index = row.getFirstIndex(loopIndex), endIndex = row.getFirstIndex(loopIndex + 1);
    index < endIndex;
    index++
  ) {
    const isHead = index > entryIndex && index < exitIndex;
    const start = isHead
      ? scene.appendStagePoint(row.rightStrand, index, nodeShiftX, nodeShiftY)
      : scene.appendStagePoint(row.leftStrand, index, 0, 0);
    if (index === entryIndex || index === exitIndex) points[start + 2] = portZ;
    const end = scene.appendStagePoint(row.rightStrand, index, nextGapWidth, 0);
    // Replaces the two appended points by their blend.
    for (let axis = 0; axis < POINT_STRIDE; axis++)
      points[start + axis] += (points[end + axis] - points[start + axis]) * t;
    strand.pointCount--;
    if (!isHead) scene.bendPoint(start, getBendWeight(points[start], points[start + 1]));
    if (index === exitIndex + 1) colourFrom(strand, legStartIndex, 'oldLoop', roleStrength);
  }
}

/** The selvedge's second point starts at the fabric's edge instead of moving rigidly with the row's first loop. */
function moveSelvedgePoint(
  scene: KnittingScene,
  pointIndex: number,
  {t, nextGapWidth, clipGap}: Settling,
): void {
  const {row, strand} = scene;
  const [x, y, z] = readPoint(row.rightStrand, row.getFirstIndex(row.rightStart));
  const end: Vec3 = [
    row.sideSign * x + nextGapWidth - row.restStates[1].originX,
    y - row.originY,
    row.sideSign * z,
  ];
  const point = lerpVectors(getSelvedgePoint(clipGap), end, t);
  writePoint(strand, pointIndex, point);
  scene.bendPoint(pointIndex * POINT_STRIDE, getBendWeight(point[0], point[1]));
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
  if (footIndex > startIndex) moveSelvedgePoint(scene, startIndex, settling);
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
    clipGap: fabric.gap,
    roleStrength: 1 - MathUtils.smoothstep(progress, 0.6, 1),
  };

  // The gap to the right of the stitch closes while the gap to its left opens.
  const originX = MathUtils.lerp(before.originX, after.originX, t);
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
