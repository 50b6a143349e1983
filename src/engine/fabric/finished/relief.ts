// The depth of each node. Yarn straightens where it crosses from a knit node to a purl node, which brings knit
// columns and purl ridges forward.
import {getFaceStep, NO_LOOP, type LoopGraph} from '../loopGraph';
import {createSpringField, relaxCourse} from '../springField';
import {RELAXED_FEET, RELAXED_HEADS} from './shapes';

/** How far a knit column lies in front of the purl column beside it, and more for each that is two wide. */
const COLUMN_DEPTH = 4.8;
const WIDE_COLUMN_DEPTH = 0.7;
/** How far a purl node outside a column lies in front of the knit node beside it. */
const BUMP_DEPTH = 2;
/** The link next to a change of face continues its slope, which rounds ribs and welts. */
const COLUMN_CURL = 1.45;
const RIDGE_CURL = 0.8;

/** The pull toward z=0, which sets how far from a change of face the fabric flattens. */
const GROUND_WEIGHT = 0.14;
const SWEEP_COUNT = 7;
const OVER_RELAXATION = 1.4;

/** A node's slope per unit of depth between its two neighbours. */
const SLOPE_PER_DEPTH = 0.055;

/** Arrays are indexed by loopIndex. */
export interface Relief {
  z: Float32Array;
  /** The rate of change of z along the course in yarn order, and up the wale. */
  courseSlopes: Float32Array;
  waleSlopes: Float32Array;
  /** How far a loop's legs run behind the face of its own node, and behind that of its child's. */
  footDives: Float32Array;
  headDives: Float32Array;
}

/** Returns z at the top of a loop's legs less z at their bottom, when its two nodes have equal depth. */
function getLegClimb({children, faces, layers, parentCounts}: LoopGraph, loopIndex: number): number {
  const childIndex = children[loopIndex];
  const top = RELAXED_HEADS[parentCounts[childIndex] - 1][layers[loopIndex]][0];
  const bottom = RELAXED_FEET[parentCounts[loopIndex]][2];
  return faces[childIndex] * top[2] - faces[loopIndex] * bottom[2];
}

/** Returns each node's face step to the next where it runs up a column: halved at the column's end, else 0. */
function findColumnSteps(graph: LoopGraph): Float32Array {
  const {loopCount, courseCount, courseStarts, children, firstParents, parentCounts} = graph;
  const columnSteps = new Float32Array(loopCount);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const isEdge = courseIndex === 0 || courseIndex === courseCount - 1;
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < lastIndex; loopIndex++) {
      const step = getFaceStep(graph, loopIndex, loopIndex + 1);
      if (step === 0) continue;
      const lastParentIndex = firstParents[loopIndex] - parentCounts[loopIndex] + 1;
      const continuesBelow = getFaceStep(graph, lastParentIndex, firstParents[loopIndex + 1]) === step;
      const continuesAbove = getFaceStep(graph, children[loopIndex], children[loopIndex + 1]) === step;
      if (!continuesBelow && !continuesAbove) continue;
      columnSteps[loopIndex] = isEdge || continuesBelow === continuesAbove ? step : step / 2;
    }
  }
  return columnSteps;
}

function solveDepths(graph: LoopGraph): Float32Array {
  const {loopCount, courseCount, children, firstParents} = graph;
  const field = createSpringField(graph);
  const columnSteps = findColumnSteps(graph);
  for (let loopIndex = 0; loopIndex < loopCount - 1; loopIndex++) {
    const step = getFaceStep(graph, loopIndex, loopIndex + 1);
    const adjacentSteps = (columnSteps[loopIndex - 1] ?? 0) + columnSteps[loopIndex + 1];
    const columnDepth = COLUMN_DEPTH + WIDE_COLUMN_DEPTH * (2 + adjacentSteps * step);
    field.courseDeltas[loopIndex] =
      step === 0 ? adjacentSteps * COLUMN_CURL : columnSteps[loopIndex] * columnDepth || -step * BUMP_DEPTH;

    const childIndex = children[loopIndex];
    if (childIndex === NO_LOOP) continue;
    const ridgeSteps =
      getFaceStep(graph, loopIndex, childIndex) === 0
        ? getFaceStep(graph, firstParents[loopIndex], loopIndex) +
          getFaceStep(graph, childIndex, children[childIndex])
        : 0;
    field.waleDeltas[loopIndex] = -getLegClimb(graph, loopIndex) - ridgeSteps * RIDGE_CURL;
  }
  for (let visitIndex = 0; visitIndex < SWEEP_COUNT * courseCount; visitIndex++) {
    relaxCourse(graph, field, visitIndex % courseCount, OVER_RELAXATION, GROUND_WEIGHT);
  }
  return field.values;
}

export function computeRelief(graph: LoopGraph): Relief {
  const {loopCount, courseIndices, children, faces, firstParents, parentCounts} = graph;
  const z = solveDepths(graph);
  const courseSlopes = new Float32Array(loopCount);
  const waleSlopes = new Float32Array(loopCount);
  const footDives = new Float32Array(loopCount);
  const headDives = new Float32Array(loopCount);
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++) {
    const childIndex = children[loopIndex];
    const parentIndex = firstParents[loopIndex];
    if (childIndex !== NO_LOOP) {
      const climb = z[childIndex] - z[loopIndex] + getLegClimb(graph, loopIndex);
      // The leg of a decrease reaches its layer by its port, so it dives twice as steeply.
      footDives[loopIndex] = -climb * faces[loopIndex] * (parentCounts[childIndex] > 1 ? 2 : 1);
      headDives[loopIndex] = climb * faces[childIndex];
    }
    // The layers of a decrease are parallel to the xy plane, so neither it nor its parents tilt.
    if (parentCounts[loopIndex] !== 1 || parentCounts[childIndex] > 1) continue;
    if (courseIndices[loopIndex - 1] === courseIndices[loopIndex + 1]) {
      courseSlopes[loopIndex] = (z[loopIndex + 1] - z[loopIndex - 1]) * SLOPE_PER_DEPTH;
    }
    if (childIndex !== NO_LOOP && parentIndex !== NO_LOOP) {
      waleSlopes[loopIndex] = (z[childIndex] - z[parentIndex]) * SLOPE_PER_DEPTH;
    }
  }
  return {z, courseSlopes, waleSlopes, footDives, headDives};
}
