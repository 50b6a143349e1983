// The piece bound off and relaxed, with its right side toward +z.
import {CONSUMED_COUNTS} from '@chart/operations';
import type {ChartGrid, Operation} from '@chart/types';

import {createStrand} from '../strand';
import {POINT_STRIDE, type Fabric} from '../types';
import {completeStrand, listLoops, writeClosedCourses, type YarnStyle} from './fabricStrand';
import {countBoundOffPoints, writeBindOff} from './finished/bindOff';
import {createFrames} from './finished/frames';
import {writeRelaxedLegs} from './finished/legs';
import {relaxNodes} from './finished/relaxation';
import {EDGES, FEET, HEADS} from './finished/shapes';
import {DRAW_DIRECTIONS, getCourses, linkCourses, type LoopGraph} from './loopGraph';

export const RELAXED_STYLE: YarnStyle = {feet: FEET, heads: HEADS, edges: EDGES, writeLegs: writeRelaxedLegs};

/** Covers the yarn's radius and the spline's bulge between control points. */
const BOUNDS_MARGIN = 1.5;

/** Returns the stitch that shows the same face as `operation` when it is worked from the other side. */
function getMatchingStitch(operation: Operation): Operation {
  return DRAW_DIRECTIONS[operation] > 0 ? 'p' : 'k';
}

/** Links the chart's rows between a cast-on and a bind-off in pattern, which let a rib pull in to its ends. */
export function buildBoundOffGraph(grid: ChartGrid): LoopGraph {
  const rows = getCourses(grid).slice(1);
  const castOn = rows[0].flatMap(operation =>
    new Array<Operation>(CONSUMED_COUNTS[operation]).fill(getMatchingStitch(operation)),
  );
  const lastRow = rows[rows.length - 1];
  const groundStitch = lastRow.find(operation => operation !== 'yo')!;
  const bindOff = lastRow.map(operation => getMatchingStitch(operation === 'yo' ? groundStitch : operation));
  return linkCourses([castOn, ...rows, bindOff]);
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
  const strand = createStrand(countBoundOffPoints(graph));
  const target = {points: strand.points, frames: createFrames(graph, relaxNodes(graph))};
  writeClosedCourses(target, graph, RELAXED_STYLE);
  writeBindOff(target, graph);
  completeStrand(strand);
  const [x, y, z] = [0, 1, 2].map(axis => getExtent(strand.points, axis));
  return {
    strand,
    bounds: {min: [x[0], y[0], z[0]], max: [x[1], y[1], z[1]]},
    getLoops: () => listLoops(graph).filter(({rowIndex}) => rowIndex < grid.height),
  };
}
