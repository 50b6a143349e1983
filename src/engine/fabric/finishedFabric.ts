// The piece bound off and relaxed, with its right side toward +z.
import type {ChartGrid} from '@chart/types';

import {createStrand} from '../strand';
import {POINT_STRIDE, type Fabric} from '../types';
import {
  completeStrand,
  getLoopStartIndex,
  listLoops,
  writeClosedCourses,
  type YarnStyle,
} from './fabricStrand';
import {countBoundOffPoints, writeBindOff} from './finished/bindOff';
import {resolveContacts} from './finished/contacts';
import {createFrames} from './finished/frames';
import {writeRelaxedLegs} from './finished/legs';
import {relaxNodes} from './finished/relaxation';
import {EDGES, FEET, HEADS} from './finished/shapes';
import {getCourses, linkCourses, type LoopGraph} from './loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT} from './loopShape';

export const RELAXED_STYLE: YarnStyle = {feet: FEET, heads: HEADS, edges: EDGES, writeLegs: writeRelaxedLegs};

/** Covers the yarn's radius and the spline's bulge between control points. */
const BOUNDS_MARGIN = 1.5;

/**
 * Links the chart's rows and a bind-off course. The first and last courses take the faces of the courses two
 * away, as a knitter casts on and binds off in pattern, so that a rib pulls in right up to its ends.
 */
export function buildBoundOffGraph(grid: ChartGrid): LoopGraph {
  const courses = getCourses(grid);
  const graph = linkCourses([...courses, courses[grid.height].map(() => 'k')]);
  const {loopCount, courseCount, courseStarts, children, faces, firstParents} = graph;
  for (let loopIndex = courseStarts[courseCount - 1]; loopIndex < loopCount; loopIndex++) {
    const parentIndex = firstParents[loopIndex];
    const sourceIndex = faces[parentIndex] === 0 ? loopIndex - 1 : firstParents[parentIndex];
    faces[loopIndex] = faces[sourceIndex] || faces[parentIndex] || 1;
  }
  for (let loopIndex = 0; loopIndex < courseStarts[1]; loopIndex++) {
    faces[loopIndex] = faces[children[children[loopIndex]]];
  }
  return graph;
}

/** Numbers the spans of feet and heads by their node, within which the shapes keep the yarn clear. */
function groupSpansByNode(graph: LoopGraph, spanCount: number): Int32Array {
  const {courseCount, courseStarts, courseIndices, children, faces} = graph;
  const groups = new Int32Array(spanCount);
  for (let loopIndex = 0; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    const startIndex = getLoopStartIndex(graph, courseIndices[loopIndex], loopIndex);
    groups.fill(children[loopIndex] + 1, startIndex + ENTRY_PORT_INDEX + 1, startIndex + EXIT_PORT_INDEX - 1);
    if (faces[loopIndex] === 0) continue;
    groups.fill(loopIndex + 1, startIndex, startIndex + ENTRY_PORT_INDEX - 1);
    groups.fill(loopIndex + 1, startIndex + EXIT_PORT_INDEX + 1, startIndex + LOOP_POINT_COUNT - 1);
  }
  return groups;
}

function getExtent(points: Float32Array, axis: number): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (let offset = axis, length = points.length; offset < length; offset += POINT_STRIDE) {
    const value = points[offset];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min - BOUNDS_MARGIN, max + BOUNDS_MARGIN];
}

export function buildFinishedFabric(grid: ChartGrid): Fabric {
  const graph = buildBoundOffGraph(grid);
  const pointCount = countBoundOffPoints(graph);
  const strand = createStrand(pointCount);
  const target = {points: strand.points, frames: createFrames(graph, relaxNodes(graph))};
  writeClosedCourses(target, graph, RELAXED_STYLE);
  writeBindOff(target, graph);
  resolveContacts(strand.points, groupSpansByNode(graph, pointCount - 1));
  completeStrand(strand);
  const [x, y, z] = [0, 1, 2].map(axis => getExtent(strand.points, axis));
  return {
    strand,
    bounds: {min: [x[0], y[0], z[0]], max: [x[1], y[1], z[1]]},
    getLoops: () => listLoops(graph).filter(({rowIndex}) => rowIndex < grid.height),
  };
}
