// The depth of each node. Yarn straightens where it crosses from a knit node to a purl node, which brings knit
// columns and purl ridges forward.
import {NO_LOOP, type LoopGraph} from '../loopGraph';
import {createSpringField, relaxCourse} from '../springField';
import {FEET, HEADS} from './shapes';

export const R = {
  column: 4.8,
  ridge: 2.6,
  bump: 1.6,
  curl: 0.3,
  ground: 0.14,
  tiltX: 0.055,
  tiltY: 0.05,
  wide: 0.7,
};
const SWEEP_COUNT = 8;
const OVER_RELAXATION = 1.4;

/** Returns +1 where a purl node precedes a knit node, -1 where a knit precedes a purl, and 0 otherwise. */
export function getFaceStep({faces}: LoopGraph, fromIndex: number, toIndex: number): number {
  return fromIndex !== NO_LOOP && toIndex !== NO_LOOP && faces[fromIndex] === -faces[toIndex]
    ? faces[toIndex]
    : 0;
}

/** Returns the step from each node to the next one where both are part of a column, and 0 elsewhere. */
function findColumnSteps(graph: LoopGraph): Float32Array {
  const {loopCount, courseCount, courseStarts, children, firstParents, parentCounts} = graph;
  const steps = new Float32Array(loopCount);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    for (
      let loopIndex = courseStarts[courseIndex];
      loopIndex < courseStarts[courseIndex + 1] - 1;
      loopIndex++
    ) {
      const step = getFaceStep(graph, loopIndex, loopIndex + 1);
      if (step === 0) continue;
      const below = courseIndex === 0 ? NO_LOOP : firstParents[loopIndex] - parentCounts[loopIndex] + 1;
      const continuesBelow = getFaceStep(graph, below, firstParents[loopIndex + 1]) === step;
      const continuesAbove = getFaceStep(graph, children[loopIndex], children[loopIndex + 1]) === step;
      const count =
        Number(continuesBelow || courseIndex === 0) +
        Number(continuesAbove || courseIndex === courseCount - 1);
      steps[loopIndex] = continuesBelow || continuesAbove ? (step * count) / 2 : 0;
    }
  }
  return steps;
}

export interface Relief {
  z: Float32Array;
  /** dz per unit length along the course, in yarn order, and up the wale. */
  courseSlopes: Float32Array;
  waleSlopes: Float32Array;
}

/** Returns z at the top of a loop's legs less z at their bottom, when both its nodes are at the same depth. */
export function getLegClimb({children, faces, layers, parentCounts}: LoopGraph, loopIndex: number): number {
  const childIndex = children[loopIndex];
  return (
    faces[childIndex] * HEAD_DEPTHS[parentCounts[childIndex] - 1][layers[loopIndex]] -
    faces[loopIndex] * FOOT_DEPTHS[parentCounts[loopIndex]]
  );
}
const HEAD_DEPTHS = HEADS.map(stack => stack.map(head => head[0][2]));
const FOOT_DEPTHS = FEET.map(foot => foot[2][2]);

function addSlopes(graph: LoopGraph, z: Float32Array): Relief {
  const {loopCount, courseIndices, children, firstParents, parentCounts} = graph;
  const courseSlopes = new Float32Array(loopCount);
  const waleSlopes = new Float32Array(loopCount);
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++) {
    const childIndex = children[loopIndex];
    const parentIndex = firstParents[loopIndex];
    if (parentCounts[loopIndex] !== 1 || (childIndex !== NO_LOOP && parentCounts[childIndex] > 1)) continue;
    if (courseIndices[loopIndex - 1] === courseIndices[loopIndex + 1])
      courseSlopes[loopIndex] = (z[loopIndex + 1] - z[loopIndex - 1]) * R.tiltX;
    if (childIndex !== NO_LOOP && parentIndex !== NO_LOOP)
      waleSlopes[loopIndex] = (z[childIndex] - z[parentIndex]) * R.tiltY;
  }
  return {z, courseSlopes, waleSlopes};
}

export function computeRelief(graph: LoopGraph): Relief {
  const {courseCount, courseStarts, children, faces, firstParents} = graph;
  const field = createSpringField(graph);
  const {courseDeltas, waleDeltas} = field;
  const columnSteps = findColumnSteps(graph);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    for (let loopIndex = startIndex; loopIndex < lastIndex; loopIndex++) {
      const step = getFaceStep(graph, loopIndex, loopIndex + 1);
      const before = loopIndex > startIndex ? columnSteps[loopIndex - 1] : 0;
      courseDeltas[loopIndex] =
        step === 0
          ? (before + columnSteps[loopIndex + 1]) * R.column * R.curl
          : columnSteps[loopIndex] *
              (R.column + R.wide * (2 - Math.abs(before + columnSteps[loopIndex + 1]))) || -step * R.bump;
    }
  }
  for (let loopIndex = 0; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    const childIndex = children[loopIndex];
    const step = getFaceStep(graph, loopIndex, childIndex);
    const nearSteps =
      getFaceStep(graph, firstParents[loopIndex], loopIndex) +
      getFaceStep(graph, childIndex, children[childIndex]);
    waleDeltas[loopIndex] = -getLegClimb(graph, loopIndex) - (step === 0 ? nearSteps * R.curl * R.ridge : 0);
  }
  for (let visitIndex = 0; visitIndex < SWEEP_COUNT * courseCount; visitIndex++) {
    relaxCourse(graph, field, visitIndex % courseCount, OVER_RELAXATION, R.ground);
  }
  return addSlopes(graph, field.values);
}
