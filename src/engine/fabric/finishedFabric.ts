// The piece bound off and relaxed, with its right side toward +z.
import type {ChartGrid} from '@chart/types';

import {createStrand} from '../strand';
import {POINT_STRIDE, type Fabric} from '../types';
import {completeStrand, listLoops, writeClosedCourses, type YarnStyle} from './fabricStrand';
import {countBoundOffPoints, writeBindOff} from './finished/bindOff';
import {buildBoundOffGraph} from './finished/boundOffGraph';
import {ContactSolver} from './finished/ContactSolver';
import {createRelaxedFrames} from './finished/frames';
import {writeRelaxedLegs} from './finished/legs';
import {relaxMesh} from './finished/relaxation';
import {RELAXED_EDGES, RELAXED_FEET, RELAXED_HEADS} from './finished/shapes';
import {groupSpans} from './finished/spanGroups';
import {createStitchMesh} from './finished/stitchMesh';

const RELAXED_STYLE: YarnStyle = {
  feet: RELAXED_FEET,
  heads: RELAXED_HEADS,
  edges: RELAXED_EDGES,
  writeLegs: writeRelaxedLegs,
};

/** Covers the yarn's radius, the spline's bulge between control points and the pushes at contacts. */
const BOUNDS_MARGIN = 2;

function measureBounds(points: Float32Array): Fabric['bounds'] {
  let [minX, minY, minZ] = points;
  let [maxX, maxY, maxZ] = points;
  for (let offset = 0, length = points.length; offset < length; offset += POINT_STRIDE) {
    const x = points[offset];
    const y = points[offset + 1];
    const z = points[offset + 2];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  return {
    min: [minX - BOUNDS_MARGIN, minY - BOUNDS_MARGIN, minZ - BOUNDS_MARGIN],
    max: [maxX + BOUNDS_MARGIN, maxY + BOUNDS_MARGIN, maxZ + BOUNDS_MARGIN],
  };
}

/** Throws a RangeError if the chart is invalid. */
export function buildFinishedFabric(grid: ChartGrid): Fabric {
  const graph = buildBoundOffGraph(grid);
  const mesh = createStitchMesh(graph);
  relaxMesh(mesh);

  const strand = createStrand(countBoundOffPoints(graph));
  const {points} = strand;
  const frames = createRelaxedFrames(mesh);
  writeClosedCourses({points, frames}, graph, RELAXED_STYLE);
  writeBindOff({points, frames}, graph);
  completeStrand(strand);

  const bounds = measureBounds(points);
  const spanGroups = groupSpans(mesh, frames, strand.pointCount - 1);
  new ContactSolver(points, bounds).solve(spanGroups);
  return {strand, bounds, getLoops: () => listLoops(graph).filter(({rowIndex}) => rowIndex < grid.height)};
}
