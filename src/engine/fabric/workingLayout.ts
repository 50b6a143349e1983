// Positions the nodes of a piece that hangs from straight needles.
import {LOOP_SPACING} from '../dimensions';
import {fitIsotonic} from './isotonicRegression';
import {getCourseDirection, NO_LOOP, passesSinker, type LoopGraph} from './loopGraph';

/** The distance between the courses of plain fabric. */
export const COURSE_HEIGHT = 6.4;

/** A loop's lean is the x distance from its node to its child's. Up to this lean it needs no extra height. */
const FREE_LEAN = 2;
const HEIGHT_PER_LEAN = 0.75;
/** Legs that pass a neighbouring node run side by side, so lean beyond LOOP_SPACING adds this much more. */
const HEIGHT_PER_LONG_LEAN = 2;
/** By the child's parent count. */
const STACK_HEIGHTS = [0, 0, 1.2, 2.4];
const KNEE_HEIGHT = 2;

const SPREAD_SWEEP_COUNT = 6;

export interface WorkingLayout {
  /** By loopIndex. */
  nodeX: Float32Array;
  /** By courseIndex. Every node has z=0. */
  courseY: Float32Array;
}

/** Sets each course's nodes LOOP_SPACING apart, shifted so that the loops below have no mean lean. */
function packCourses({loopCount, courseCount, courseStarts, children}: LoopGraph): Float32Array {
  const nodeX = new Float32Array(loopCount);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const parentStartIndex = courseStarts[Math.max(courseIndex - 1, 0)];
    const step = getCourseDirection(courseIndex) * LOOP_SPACING;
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

function getExcessLean(lean: number): number {
  return lean > FREE_LEAN ? lean - FREE_LEAN : lean < -FREE_LEAN ? lean + FREE_LEAN : 0;
}

/** Opens gaps between nodes so that a steep lean is shared with the courses above and below. */
function spreadLean(graph: LoopGraph, nodeX: Float32Array): void {
  const {loopCount, courseCount, courseStarts, children, firstParents, parentCounts} = graph;
  const sharesChild = new Uint8Array(loopCount);
  for (let loopIndex = 1; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    if (children[loopIndex] === children[loopIndex - 1]) sharesChild[loopIndex] = 1;
  }
  // A node's distance along its course, less LOOP_SPACING for each node before it.
  const offsets = new Float32Array(loopCount);
  for (let visitIndex = 0; visitIndex < SPREAD_SWEEP_COUNT * courseCount; visitIndex++) {
    const courseIndex = visitIndex % courseCount;
    const startIndex = courseStarts[courseIndex];
    const endIndex = courseStarts[courseIndex + 1];
    const direction = getCourseDirection(courseIndex);
    for (let loopIndex = startIndex; loopIndex < endIndex; loopIndex++) {
      const x = nodeX[loopIndex];
      const childIndex = children[loopIndex];
      const parentIndex = firstParents[loopIndex];
      let pull = childIndex === NO_LOOP ? 0 : getExcessLean(nodeX[childIndex] - x);
      if (parentIndex !== NO_LOOP) {
        pull += getExcessLean(
          (nodeX[parentIndex] + nodeX[parentIndex - parentCounts[loopIndex] + 1]) / 2 - x,
        );
      }
      offsets[loopIndex] = (x + pull / 2) * direction - (loopIndex - startIndex) * LOOP_SPACING;
    }
    fitIsotonic(offsets, startIndex, endIndex, sharesChild);
    for (let loopIndex = startIndex; loopIndex < endIndex; loopIndex++) {
      nodeX[loopIndex] = (offsets[loopIndex] + (loopIndex - startIndex) * LOOP_SPACING) * direction;
    }
  }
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
  const nodeX = packCourses(graph);
  spreadLean(graph, nodeX);
  return {nodeX, courseY: stackCourses(graph, nodeX)};
}
