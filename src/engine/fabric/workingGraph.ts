// The stitch graph of a piece on straight needles, with the look-ups that playback makes for every loop.
import type {KnitStitchId} from '@pattern/knit/registry';

import type {DrawableRow} from '../graph/drawableRows';
import {buildKnitGraph} from '../graph/knitGraph';
import {BACK_FLOAT_SLIP, isSlip, NO_NODE, type StitchGraph} from '../graph/stitchGraph';

/**
 * Every node is one loop on the needle, so arrays are indexed by loopIndex. A slip has the face of a stitch whose
 * sinkers lie on the side of its float.
 */
export interface WorkingGraph extends StitchGraph {
  courseIndices: Uint16Array;
  /** Cast-on loops are 'k': each is knitted through a loop of the tail. */
  operations: readonly KnitStitchId[];
  /** The parent at the left needle's tip, or NO_NODE. Parent n is firstParents[loopIndex] - n. */
  firstParents: Int32Array;
  /** A cast-on loop counts 1, for the tail's loop, which has no loopIndex. */
  parentCounts: Uint8Array;
  /** The node that made the loop. It is loopIndex itself unless the loop was slipped. */
  sourceLoops: Int32Array;
}

/** Returns the sign of x along a course. It is -1 for the courses worked from the first row's side. */
export function getCourseDirection(courseIndex: number): number {
  return courseIndex % 2 === 1 ? -1 : 1;
}

/**
 * `rows` are flat, and each of their operations produces one stitch. The graph's right side is the one that faces
 * the knitter in the first row.
 */
export function buildWorkingGraph(rows: readonly DrawableRow[]): WorkingGraph {
  const graph = buildKnitGraph(
    rows.map((row, rowIndex) => ({...row, side: rowIndex % 2 === 0 ? 'right' : 'wrong'})),
    {castOnYarnIndex: 0, ending: 'live'},
  );
  const {nodeCount, courseStarts, firstChildren, kinds, faces} = graph;
  const castOnCount = courseStarts[1];
  // The cast-on is made knitwise, with the wrong side facing the knitter.
  faces.fill(-1, 0, castOnCount);
  const courseIndices = new Uint16Array(nodeCount);
  rows.forEach((_, rowIndex) =>
    courseIndices.fill(rowIndex + 1, courseStarts[rowIndex + 1], courseStarts[rowIndex + 2]),
  );
  const firstParents = new Int32Array(nodeCount).fill(NO_NODE);
  const parentCounts = new Uint8Array(nodeCount).fill(1, 0, castOnCount);
  for (let loopIndex = 0; loopIndex < courseStarts[rows.length]; loopIndex++) {
    firstParents[firstChildren[loopIndex]] = loopIndex;
    parentCounts[firstChildren[loopIndex]]++;
  }
  const sourceLoops = new Int32Array(nodeCount);
  for (let loopIndex = 0; loopIndex < nodeCount; loopIndex++) {
    const isSlipped = isSlip(kinds[loopIndex]);
    sourceLoops[loopIndex] = isSlipped ? sourceLoops[firstParents[loopIndex]] : loopIndex;
    if (isSlipped) faces[loopIndex] = kinds[loopIndex] === BACK_FLOAT_SLIP ? 1 : -1;
  }
  const rowOperations = rows.map(row => row.operations.map(({stitchId}) => stitchId));
  const operations = new Array<KnitStitchId>(castOnCount).fill('k').concat(...rowOperations);
  return {...graph, courseIndices, operations, firstParents, parentCounts, sourceLoops};
}

/** Whether the sinker, the yarn from a node to loopIndex + side, crosses from one face to the other. */
export function isBesideCrossing(
  {courseIndices, faces}: WorkingGraph,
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
export function passesSinker(graph: WorkingGraph, loopIndex: number, side: number): boolean {
  const childIndex = graph.firstChildren[loopIndex];
  return graph.parentCounts[childIndex] === 1 && isBesideCrossing(graph, childIndex, -side);
}
