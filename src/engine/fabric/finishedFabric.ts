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
import {buildBoundOffGraph} from './finished/boundOffGraph';
import {ContactSolver} from './finished/ContactSolver';
import {createRelaxedFrames} from './finished/frames';
import {writeRelaxedLegs} from './finished/legs';
import {relaxMesh} from './finished/relaxation';
import {RELAXED_EDGES, RELAXED_FEET, RELAXED_HEADS} from './finished/shapes';
import {createStitchMesh} from './finished/stitchMesh';
import type {LoopGraph} from './loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT} from './loopShape';

const RELAXED_STYLE: YarnStyle = {
  feet: RELAXED_FEET,
  heads: RELAXED_HEADS,
  edges: RELAXED_EDGES,
  writeLegs: writeRelaxedLegs,
};

/** Covers the yarn's radius and the spline's bulge between control points. */
const BOUNDS_MARGIN = 1.5;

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
  const mesh = createStitchMesh(graph);
  relaxMesh(mesh);

  const pointCount = countBoundOffPoints(graph);
  const strand = createStrand(pointCount);
  const target = {points: strand.points, frames: createRelaxedFrames(mesh)};
  writeClosedCourses(target, graph, RELAXED_STYLE);
  writeBindOff(target, graph);
  completeStrand(strand);
  new ContactSolver(strand.points, groupSpansByNode(graph, pointCount - 1)).solve();

  const [x, y, z] = [0, 1, 2].map(axis => getExtent(strand.points, axis));
  return {
    strand,
    bounds: {min: [x[0], y[0], z[0]], max: [x[1], y[1], z[1]]},
    getLoops: () => listLoops(graph).filter(({rowIndex}) => rowIndex < grid.height),
  };
}
