// Positions the nodes of a piece that hangs from straight needles.
import {MathUtils} from 'three';

import {COURSE_HEIGHT, LOOP_SPACING} from '../dimensions';
import {fitIsotonic} from './isotonicRegression';
import {getCourseDirection, NO_LOOP, passesSinker, type LoopGraph} from './loopGraph';

/** A loop's lean is the x distance from its node to its child's. Up to this lean it needs no extra height. */
const FREE_LEAN = 2;
const HEIGHT_PER_LEAN = 0.75;
/** Legs that pass a neighbouring node run side by side, so lean beyond LOOP_SPACING adds this much more. */
const HEIGHT_PER_LONG_LEAN = 3;
/** By the child's parent count. */
const STACK_HEIGHTS = [0, 0, 1.2, 2.4];
const KNEE_HEIGHT = 2;

const SPREAD_SWEEP_COUNT = 8;
const OVER_RELAXATION = 1.6;
/** A lean this small pulls on nothing in a course with decreases. Other courses tolerate FREE_LEAN. */
const DECREASE_LEAN_TOLERANCE = 0.7;
/** A decrease's parents lean anyway, so its course resists further lean this many times more than others. */
const DECREASE_COURSE_STIFFNESS = 6;
/** Lace that moves loops far sideways is spread wider on the needle, by up to this factor. */
const MAX_WIDTH_FACTOR = 1.45;
const WIDTH_FACTOR_PER_LEAN = 0.03;
const MAX_NODE_WIDTH = 1.8;

export interface WorkingLayout {
  /** By loopIndex. */
  nodeX: Float32Array;
  /** By loopIndex: the factor by which a node's feet and heads widen to fill the room beside it. */
  nodeWidths: Float32Array;
  /** By courseIndex. Every node has z=0. */
  courseY: Float32Array;
}

/** Sets each course's nodes `spacing` apart, shifted so that the loops below have no mean lean. */
function packCourses(
  {loopCount, courseCount, courseStarts, children}: LoopGraph,
  spacing: number,
): Float32Array {
  const nodeX = new Float32Array(loopCount);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const parentStartIndex = courseStarts[Math.max(courseIndex - 1, 0)];
    const step = getCourseDirection(courseIndex) * spacing;
    let startX = 0;
    for (let loopIndex = parentStartIndex; loopIndex < startIndex; loopIndex++) {
      startX +=
        (nodeX[loopIndex] - (children[loopIndex] - startIndex) * step) / (startIndex - parentStartIndex);
    }
    for (let loopIndex = startIndex; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
      nodeX[loopIndex] = startX + (loopIndex - startIndex) * step;
    }
  }
  return nodeX;
}

function getLeanTolerance(stiffness: number): number {
  return stiffness === DECREASE_COURSE_STIFFNESS ? DECREASE_LEAN_TOLERANCE : FREE_LEAN;
}

function getExcessLean(lean: number, tolerance: number): number {
  return lean > tolerance ? lean - tolerance : lean < -tolerance ? lean + tolerance : 0;
}

function getMaxLean({courseCount, courseStarts, children}: LoopGraph, nodeX: Float32Array): number {
  let maxLean = 0;
  for (let loopIndex = courseStarts[courseCount - 1] - 1; loopIndex >= 0; loopIndex--) {
    maxLean = Math.max(maxLean, Math.abs(nodeX[children[loopIndex]] - nodeX[loopIndex]));
  }
  return maxLean;
}

/** By courseIndex, how strongly a course is tied to the one below. It is 0 beyond the piece's two ends. */
function getCourseStiffnesses({courseCount, courseStarts, parentCounts}: LoopGraph): number[] {
  return Array.from({length: courseCount + 1}, (_, courseIndex) => {
    if (courseIndex === 0 || courseIndex === courseCount) return 0;
    const counts = parentCounts.subarray(courseStarts[courseIndex], courseStarts[courseIndex + 1]);
    return counts.some(parentCount => parentCount > 1) ? DECREASE_COURSE_STIFFNESS : 1;
  });
}

/** Opens gaps between nodes so that a steep lean is shared with the courses above and below. */
function spreadLean(graph: LoopGraph, nodeX: Float32Array): void {
  const {loopCount, courseCount, courseStarts, children, firstParents, parentCounts} = graph;
  const sharesChild = new Uint8Array(loopCount);
  for (let loopIndex = 1; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    if (children[loopIndex] === children[loopIndex - 1]) sharesChild[loopIndex] = 1;
  }
  const stiffnesses = getCourseStiffnesses(graph);
  // A node's distance along its course, less LOOP_SPACING for each node before it.
  const offsets = new Float32Array(loopCount);
  for (let visitIndex = 0; visitIndex < SPREAD_SWEEP_COUNT * courseCount; visitIndex++) {
    const courseIndex = visitIndex % courseCount;
    const startIndex = courseStarts[courseIndex];
    const endIndex = courseStarts[courseIndex + 1];
    const direction = getCourseDirection(courseIndex);
    const parentGain =
      (OVER_RELAXATION * stiffnesses[courseIndex]) /
      (stiffnesses[courseIndex] + stiffnesses[courseIndex + 1]);
    const parentTolerance = getLeanTolerance(stiffnesses[courseIndex]);
    const childTolerance = getLeanTolerance(stiffnesses[courseIndex + 1]);
    const childGain = OVER_RELAXATION - parentGain;
    for (let loopIndex = startIndex; loopIndex < endIndex; loopIndex++) {
      const x = nodeX[loopIndex];
      const childIndex = children[loopIndex];
      const parentIndex = firstParents[loopIndex];
      let pull =
        childIndex === NO_LOOP ? 0 : childGain * getExcessLean(nodeX[childIndex] - x, childTolerance);
      if (parentIndex !== NO_LOOP) {
        pull +=
          parentGain *
          getExcessLean(
            (nodeX[parentIndex] + nodeX[parentIndex - parentCounts[loopIndex] + 1]) / 2 - x,
            parentTolerance,
          );
      }
      offsets[loopIndex] = (x + pull) * direction - (loopIndex - startIndex) * LOOP_SPACING;
    }
    fitIsotonic(offsets, startIndex, endIndex, sharesChild);
    for (let loopIndex = startIndex; loopIndex < endIndex; loopIndex++) {
      nodeX[loopIndex] = (offsets[loopIndex] + (loopIndex - startIndex) * LOOP_SPACING) * direction;
    }
  }
}

/** Edge nodes and decreases keep their width, which the selvedges and the crossing legs depend on. */
function widenNodes(
  {loopCount, courseCount, courseStarts, parentCounts}: LoopGraph,
  nodeX: Float32Array,
): Float32Array {
  const nodeWidths = new Float32Array(loopCount).fill(1);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    for (
      let loopIndex = courseStarts[courseIndex] + 1;
      loopIndex < courseStarts[courseIndex + 1] - 1;
      loopIndex++
    ) {
      if (parentCounts[loopIndex] > 1) continue;
      const x = nodeX[loopIndex];
      const room = Math.min(Math.abs(nodeX[loopIndex - 1] - x), Math.abs(nodeX[loopIndex + 1] - x));
      nodeWidths[loopIndex] = Math.min(room / LOOP_SPACING, MAX_NODE_WIDTH);
    }
  }
  return nodeWidths;
}

function stackCourses(graph: LoopGraph, nodeX: Float32Array): Float32Array {
  const {courseCount, courseStarts, children, faces, parentCounts} = graph;
  const courseY = new Float32Array(courseCount);
  for (let courseIndex = 1; courseIndex < courseCount; courseIndex++) {
    let maxExtraHeight = 0;
    for (let loopIndex = courseStarts[courseIndex - 1]; loopIndex < courseStarts[courseIndex]; loopIndex++) {
      const childIndex = children[loopIndex];
      const lean = Math.abs(nodeX[childIndex] - nodeX[loopIndex]);
      let extraHeight = STACK_HEIGHTS[parentCounts[childIndex]] + (lean - FREE_LEAN) * HEIGHT_PER_LEAN;
      if (lean > LOOP_SPACING) extraHeight += (lean - LOOP_SPACING) * HEIGHT_PER_LONG_LEAN;
      if (faces[loopIndex] === -faces[childIndex]) extraHeight += STACK_HEIGHTS[parentCounts[loopIndex]];
      if (passesSinker(graph, loopIndex, 1) || passesSinker(graph, loopIndex, -1))
        extraHeight += Math.min(2 * lean, KNEE_HEIGHT);
      if (extraHeight > maxExtraHeight) maxExtraHeight = extraHeight;
    }
    courseY[courseIndex] = courseY[courseIndex - 1] + COURSE_HEIGHT + maxExtraHeight;
  }
  return courseY;
}

export function computeWorkingLayout(graph: LoopGraph): WorkingLayout {
  const maxLean = getMaxLean(graph, packCourses(graph, LOOP_SPACING));
  const widthFactor = MathUtils.clamp(
    1 + (maxLean - LOOP_SPACING) * WIDTH_FACTOR_PER_LEAN,
    1,
    MAX_WIDTH_FACTOR,
  );
  const nodeX = packCourses(graph, LOOP_SPACING * widthFactor);
  // A few increases lean their own course. Spreading them would open ladders in the courses below.
  const tolerance = graph.parentCounts.some(parentCount => parentCount > 1)
    ? DECREASE_LEAN_TOLERANCE
    : LOOP_SPACING + FREE_LEAN;
  if (maxLean > tolerance) spreadLean(graph, nodeX);
  return {nodeX, nodeWidths: widenNodes(graph, nodeX), courseY: stackCourses(graph, nodeX)};
}
