// The piece bound off and relaxed, with its right side toward +z.
import type {ChartGrid} from '@chart/types';

import {createStrand} from '../strand';
import type {Fabric} from '../types';
import {completeStrand, listLoops, writeClosedCourses, type YarnStyle} from './fabricStrand';
import {countBoundOffPoints, writeBindOff} from './finished/bindOff';
import {buildBoundOffGraph} from './finished/boundOffGraph';
import {measureBounds} from './finished/bounds';
import {ContactSolver} from './finished/ContactSolver';
import {createRelaxedFrames} from './finished/frames';
import {writeRelaxedLegs} from './finished/legs';
import {searchNodes} from './finished/nodeSearch';
import {relaxMesh} from './finished/relaxation';
import {RELAXED_EDGES, RELAXED_FEET, RELAXED_HEADS} from './finished/shapes';
import {createStitchMesh} from './finished/stitchMesh';

const RELAXED_STYLE: YarnStyle = {
  feet: RELAXED_FEET,
  heads: RELAXED_HEADS,
  edges: RELAXED_EDGES,
  writeLegs: writeRelaxedLegs,
};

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

  const bounds = measureBounds({points, frames});
  new ContactSolver(points, bounds).solve((segmentGrid, visit) =>
    searchNodes(mesh, frames, segmentGrid, visit),
  );
  return {strand, bounds, getLoops: () => listLoops(graph).filter(({rowIndex}) => rowIndex < grid.height)};
}
