// Works a chart on two virtual needles and records which loop is drawn through which.
import {CONSUMED_COUNTS, getRowOperations, isRightSideRow} from '@chart/operations';
import type {ChartGrid, Operation} from '@chart/types';

export const NO_LOOP = -1;

/**
 * Arrays are indexed by loopIndex, in yarn order. A course is a row of loops: course 0 is the cast-on and
 * course n is the chart's rowIndex n - 1. Even courses run toward +x and odd courses toward -x.
 */
export interface LoopGraph {
  loopCount: number;
  courseCount: number;
  /** Each course's first loopIndex, followed by loopCount. */
  courseStarts: Int32Array;
  courseIndices: Uint16Array;
  /** Cast-on loops are 'k': each is knitted through a loop of the tail. */
  operations: readonly Operation[];
  /** +1 if the loop is drawn through its parents toward the right side, -1 if away, 0 for a yarn over. */
  faces: Int8Array;
  /** The parent at the left needle's tip, or NO_LOOP. Parent n is firstParents[loopIndex] - n. */
  firstParents: Int32Array;
  /** A cast-on loop counts 1, for the tail's loop, which has no loopIndex. */
  parentCounts: Uint8Array;
  /** NO_LOOP in the last course. */
  children: Int32Array;
  /** The loop's depth among its child's parents. Layer 0 lies on the child's knit face. */
  layers: Uint8Array;
}

/** +1 if the new loop is drawn toward the knitter, -1 if away. */
export const DRAW_DIRECTIONS: Record<Operation, number> = {
  yo: 0,
  k: 1,
  p: -1,
  k2tog: 1,
  p2tog: -1,
  ssk: 1,
  ssp: -1,
  sk2p: 1,
  sssp: -1,
  cdd: 1,
  cddp: -1,
};

/** Each parent's layer, with parents counted from the left needle's tip. */
export const PARENT_LAYERS: Record<Operation, readonly number[]> = {
  yo: [],
  k: [0],
  p: [0],
  k2tog: [1, 0],
  p2tog: [0, 1],
  ssk: [0, 1],
  ssp: [1, 0],
  sk2p: [0, 2, 1],
  sssp: [2, 1, 0],
  cdd: [1, 0, 2],
  cddp: [1, 0, 2],
};

/** Returns the sign of x along a course. It is -1 for the courses worked from the right side. */
export function getCourseDirection(courseIndex: number): number {
  return isRightSideRow(courseIndex + 1) ? -1 : 1;
}

function countConsumedLoops(operations: readonly Operation[]): number {
  return operations.reduce((sum, operation) => sum + CONSUMED_COUNTS[operation], 0);
}

/** Returns each course's operations in working order, the cast-on first. Throws if the chart is invalid. */
export function getCourses(grid: ChartGrid): Operation[][] {
  const rows = Array.from({length: grid.height}, (_, rowIndex) => getRowOperations(grid, rowIndex));
  const courses = [new Array<Operation>(countConsumedLoops(rows[0])).fill('k'), ...rows];
  rows.forEach((operations, rowIndex) => {
    const consumedCount = countConsumedLoops(operations);
    const liveCount = courses[rowIndex].length;
    if (consumedCount === 0 || consumedCount !== liveCount) {
      throw new RangeError(`rowIndex=${rowIndex} consumes ${consumedCount} of ${liveCount} live loops`);
    }
  });
  return courses;
}

export function linkCourses(courses: readonly Operation[][]): LoopGraph {
  const operations = courses.flat();
  const loopCount = operations.length;
  const courseCount = courses.length;
  const courseStarts = new Int32Array(courseCount + 1);
  const courseIndices = new Uint16Array(loopCount);
  const faces = new Int8Array(loopCount);
  const firstParents = new Int32Array(loopCount).fill(NO_LOOP);
  const parentCounts = new Uint8Array(loopCount);
  const children = new Int32Array(loopCount).fill(NO_LOOP);
  const layers = new Uint8Array(loopCount);
  courses.forEach(({length}, courseIndex) => {
    const startIndex = courseStarts[courseIndex];
    const knitterSide = -getCourseDirection(courseIndex);
    courseStarts[courseIndex + 1] = startIndex + length;
    courseIndices.fill(courseIndex, startIndex, startIndex + length);
    let parentIndex = startIndex - 1;
    for (let loopIndex = startIndex; loopIndex < startIndex + length; loopIndex++) {
      faces[loopIndex] = DRAW_DIRECTIONS[operations[loopIndex]] * knitterSide;
      const parentLayers = PARENT_LAYERS[operations[loopIndex]];
      parentCounts[loopIndex] = parentLayers.length;
      if (courseIndex === 0 || parentLayers.length === 0) continue;
      firstParents[loopIndex] = parentIndex;
      for (let offset = 0; offset < parentLayers.length; offset++, parentIndex--) {
        children[parentIndex] = loopIndex;
        layers[parentIndex] = parentLayers[offset];
      }
    }
  });
  return {
    loopCount,
    courseCount,
    courseStarts,
    courseIndices,
    operations,
    faces,
    firstParents,
    parentCounts,
    children,
    layers,
  };
}

export function buildLoopGraph(grid: ChartGrid): LoopGraph {
  return linkCourses(getCourses(grid));
}

/** Returns +1 from a purl node to a knit node, -1 from knit to purl, and 0 otherwise or for NO_LOOP. */
export function getFaceStep({faces}: LoopGraph, fromIndex: number, toIndex: number): number {
  if (fromIndex === NO_LOOP || toIndex === NO_LOOP) return 0;
  return faces[fromIndex] === -faces[toIndex] ? faces[toIndex] : 0;
}

/** Whether the sinker, the yarn from a node to loopIndex + side, crosses from one face to the other. */
export function isBesideCrossing(
  {courseIndices, faces}: LoopGraph,
  loopIndex: number,
  side: number,
): boolean {
  return (
    faces[loopIndex + side] * faces[loopIndex] < 0 &&
    courseIndices[loopIndex + side] === courseIndices[loopIndex]
  );
}

/**
 * Whether a leg of a loop that is not in a decrease passes a crossing sinker beside its head. `side` is +1 for
 * the exit leg and -1 for the entry leg.
 */
export function passesSinker(graph: LoopGraph, loopIndex: number, side: number): boolean {
  const childIndex = graph.children[loopIndex];
  return graph.parentCounts[childIndex] === 1 && isBesideCrossing(graph, childIndex, -side);
}
