import {getChartModel} from '@chart/chartModel';
import type {StitchCode} from '@chart/types';

import {getLoopStartIndex} from '../fabric/fabricStrand';
import {buildWorkingFabric} from '../fabric/workingFabric';
import {POINT_STRIDE, type Strand} from '../types';
import {getPlayablePart} from './playablePart';

/** Even, so that the right side faces the knitter. */
const ROW_COUNT = 6;

/** Returns the swatch up to its live loops. Their nodes lie at y=0, from x=0 toward -x. */
export function createSwatchStrand(stitchCount: number): Strand {
  const cells = new Array<StitchCode>(stitchCount * ROW_COUNT).fill('K');
  const [part] = getChartModel({width: stitchCount, height: ROW_COUNT, cells}).parts;
  const {graph, strand, nodeX, courseY} = buildWorkingFabric(getPlayablePart(part).rows);
  for (let offset = 0; offset < strand.points.length; offset += POINT_STRIDE) {
    strand.points[offset] -= nodeX[graph.nodeCount - 1];
    strand.points[offset + 1] -= courseY[ROW_COUNT];
  }
  strand.endIndex = getLoopStartIndex(graph, ROW_COUNT, graph.courseStarts[ROW_COUNT]) - 1;
  return strand;
}
