// A yarn over has no parent to hold its feet, so off the needles it opens into an arch over its hole.
import {POINT_STRIDE} from '../../types';
import {addVectors, scaleVector} from '../../vec3';
import type {LoopGraph} from '../loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT, type Shape} from '../loopShape';
import {FRAME_STRIDE, getLateralOffset, getNodeDistance, writeShape, type ShapeTarget} from '../nodeFrames';
import {EYELET_DETOUR, EYELET_FEET} from './shapes';

/** The detour grows as the yarn over's child comes from the first of these offsets from the neighbour to the second. */
const DETOUR_START_OFFSET = 6;
const DETOUR_END_OFFSET = 2;
const DETOUR_STEP_COUNT = 8;

/** How far a leg that runs outward pulls the base of the head open. */
const HEAD_SPREAD = 0.35;

/** How far the strand of a double yarn over hangs below its heads. It must pass under a crossing sinker. */
const SAG = 0.7;
const CROSSING_SAG = 2;
const MAX_JOINED_LEAN_SINE = 0.4;

function getDetouredFoot(foot: Shape, detour: number): Shape {
  return foot.map((point, index) => addVectors(point, scaleVector(EYELET_DETOUR[index], detour)));
}

/** A yarn over's feet in yarn order, by the adjacent node's parent count - 1 and then by step of detour. */
const ENTRY_FEET = EYELET_FEET.map(foot =>
  Array.from({length: DETOUR_STEP_COUNT + 1}, (_, step) => getDetouredFoot(foot, step / DETOUR_STEP_COUNT)),
);
const EXIT_FEET = ENTRY_FEET.map(feet => feet.map(foot => [...foot].reverse()));

/** Moves each foot of a yarn over behind the adjacent node, where that node is not a yarn over too. */
export function writeEyeletFeet(
  target: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
): void {
  const {children, courseIndices, faces, parentCounts} = graph;
  for (let side = -1; side <= 1; side += 2) {
    const neighbourIndex = loopIndex + side;
    if (courseIndices[neighbourIndex] !== courseIndices[loopIndex] || faces[neighbourIndex] === 0) continue;
    const signX = -side * direction;
    const childOffset = getLateralOffset(target.frames, neighbourIndex, children[loopIndex]) * signX;
    const detour = Math.min(
      Math.max((DETOUR_START_OFFSET - childOffset) / (DETOUR_START_OFFSET - DETOUR_END_OFFSET), 0),
      1,
    );
    if (parentCounts[children[loopIndex]] === 1) {
      const headOffset =
        (startIndex + (side < 0 ? ENTRY_PORT_INDEX + 1 : EXIT_PORT_INDEX - 1)) * POINT_STRIDE;
      const spread = HEAD_SPREAD * (1 - detour) * side * direction;
      target.points[headOffset] += target.frames[children[loopIndex] * FRAME_STRIDE + 3] * spread;
      target.points[headOffset + 1] += target.frames[children[loopIndex] * FRAME_STRIDE + 4] * spread;
    }
    const feet = (side < 0 ? ENTRY_FEET : EXIT_FEET)[parentCounts[neighbourIndex] - 1];
    const foot = feet[Math.round(detour * DETOUR_STEP_COUNT)];
    const pointIndex = side < 0 ? startIndex : startIndex + LOOP_POINT_COUNT - foot.length;
    writeShape(target, pointIndex, foot, neighbourIndex, signX, faces[neighbourIndex]);
  }
}

function isUprightYarnOver(
  frames: Float32Array,
  {children, faces, parentCounts}: LoopGraph,
  loopIndex: number,
): boolean {
  const childIndex = children[loopIndex];
  if (faces[loopIndex] !== 0 || parentCounts[childIndex] > 1) return false;
  const maxLean = MAX_JOINED_LEAN_SINE * getNodeDistance(frames, loopIndex, childIndex);
  return Math.abs(getLateralOffset(frames, childIndex, loopIndex)) < maxLean;
}

/** If a yarn over follows another, lifts the yarn between their heads into one half ellipse. */
export function joinYarnOvers(
  {points, frames}: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
): void {
  const {children, courseIndices, faces} = graph;
  if (courseIndices[loopIndex - 1] !== courseIndices[loopIndex]) return;
  if (!isUprightYarnOver(frames, graph, loopIndex - 1) || !isUprightYarnOver(frames, graph, loopIndex))
    return;
  const childIndex = children[loopIndex];
  const sag = faces[childIndex] === faces[children[loopIndex - 1]] ? SAG : CROSSING_SAG;
  const firstIndex = startIndex - LOOP_POINT_COUNT + EXIT_PORT_INDEX - 1;
  const lastIndex = startIndex + ENTRY_PORT_INDEX + 1;
  for (let pointIndex = firstIndex + 1; pointIndex < lastIndex; pointIndex++) {
    const angle = (Math.PI * (pointIndex - firstIndex)) / (lastIndex - firstIndex);
    const progress = (1 - Math.cos(angle)) / 2;
    const drop = sag * Math.sin(angle);
    for (let axis = 0; axis < 3; axis++) {
      const first = points[firstIndex * POINT_STRIDE + axis];
      const last = points[lastIndex * POINT_STRIDE + axis];
      const up = frames[childIndex * FRAME_STRIDE + 6 + axis];
      points[pointIndex * POINT_STRIDE + axis] = first + (last - first) * progress - up * drop;
    }
  }
}
