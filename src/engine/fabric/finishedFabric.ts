import {Box3, Vector3} from 'three';

import type {ChartGrid} from '@chart/types';

import {POINT_STRIDE, type Fabric} from '../types';
import {listLoops} from './fabricStrand';
import {buildLoopGraph} from './loopGraph';
import {buildWorkingFabric} from './workingFabric';

export function buildFinishedFabric(grid: ChartGrid): Fabric {
  const {graph, strand} = buildWorkingFabric(buildLoopGraph(grid));
  const box = new Box3();
  const point = new Vector3();
  for (let index = 0; index < strand.pointCount; index++)
    box.expandByPoint(point.fromArray(strand.points, index * POINT_STRIDE));
  return {strand, bounds: {min: box.min.toArray(), max: box.max.toArray()}, getLoops: () => listLoops(graph)};
}
