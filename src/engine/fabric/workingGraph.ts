// The stitch graph of a chart on straight needles, with the look-ups that playback makes for every loop.
import {getChartModel} from '@chart/chartModel';
import {isRightSideRow} from '@chart/operations';
import type {ChartGrid, Operation} from '@chart/types';
import {listWorkedRows} from '@pattern/workedRows';

import {selectDrawableRows} from '../graph/drawableRows';
import {buildKnitGraph} from '../graph/knitGraph';
import {NO_NODE, type StitchGraph} from '../graph/stitchGraph';

/** In a chart every node is one loop, so arrays are indexed by loopIndex. */
export interface WorkingGraph extends StitchGraph {
  courseIndices: Uint16Array;
  /** Cast-on loops are 'k': each is knitted through a loop of the tail. */
  operations: readonly Operation[];
  /** The parent at the left needle's tip, or NO_NODE. Parent n is firstParents[loopIndex] - n. */
  firstParents: Int32Array;
  /** A cast-on loop counts 1, for the tail's loop, which has no loopIndex. */
  parentCounts: Uint8Array;
}

/** Returns the sign of x along a course. It is -1 for the courses worked from the right side. */
export function getCourseDirection(courseIndex: number): number {
  return isRightSideRow(courseIndex + 1) ? -1 : 1;
}

/** Throws a RangeError that names the row if the chart is invalid. */
export function buildWorkingGraph(grid: ChartGrid): WorkingGraph {
  const {rows, firstUndrawable} = selectDrawableRows(listWorkedRows(getChartModel(grid).parts[0]));
  if (firstUndrawable)
    throw new RangeError(`rowIndex=${rows.length} cannot be knitted: ${firstUndrawable.reason}`);
  const graph = buildKnitGraph(rows, {castOnYarnIndex: 0, ending: 'live'});
  const {nodeCount, courseStarts, firstChildren} = graph;
  const castOnCount = courseStarts[1];
  // The cast-on is made knitwise, with the wrong side facing the knitter.
  graph.faces.fill(-1, 0, castOnCount);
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
  const rowOperations = rows.map(row => row.operations.map(({stitchId}) => stitchId as Operation));
  const operations = new Array<Operation>(castOnCount).fill('k').concat(...rowOperations);
  return {...graph, courseIndices, operations, firstParents, parentCounts};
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
