import {getChartModel} from '@chart/chartModel';
import type {ChartGrid} from '@chart/types';
import type {Part} from '@pattern/model';
import {getPassLength} from '@pattern/repeats';
import {iterateWorkedRows, type OpenRepeatPolicy} from '@pattern/workedRows';

import {selectDrawableRows, type DrawableRows} from '../graph/drawableRows';
import {buildKnitGraph} from '../graph/knitGraph';
import {computeLayout} from '../layout/layout';
import {FinishedPiece} from './FinishedPiece';

export interface PieceOptions {
  isBlocked?: boolean;
  /** By default each open repeat is worked once. */
  getMinRowCount?: OpenRepeatPolicy;
}

export interface PieceResult extends Pick<DrawableRows, 'firstUndrawable'> {
  /** The rows before `firstUndrawable`. null if that is the first row. */
  piece: FinishedPiece | null;
}

/** Lays a part out, ready for its first picture. */
export function createPiece(
  part: Part,
  {isBlocked, getMinRowCount = getPassLength}: PieceOptions = {},
): PieceResult {
  const {rows, firstUndrawable} = selectDrawableRows(iterateWorkedRows(part, getMinRowCount));
  if (rows.length === 0) return {piece: null, firstUndrawable};
  const isGathered = part.isGathered && !firstUndrawable && rows[rows.length - 1].isCircular;
  const graph = buildKnitGraph(rows, {
    castOnYarnIndex: part.foundation?.yarnIndex ?? 0,
    ending: isGathered ? 'gather' : 'bindOff',
  });
  return {piece: new FinishedPiece(computeLayout(graph, {isBlocked})), firstUndrawable};
}

/** Throws a RangeError if the chart is invalid. */
export function createChartPiece(grid: ChartGrid, options?: PieceOptions): FinishedPiece {
  const {piece, firstUndrawable} = createPiece(getChartModel(grid).parts[0], options);
  if (!piece || firstUndrawable)
    throw new RangeError(`rowIndex=${piece?.rowCount ?? 0} cannot be drawn: ${firstUndrawable?.reason}`);
  return piece;
}
