import type {Part} from '@pattern/model';
import type {WorkedRow} from '@pattern/workedRows';

import {FinishedPiece, type PieceResult} from '../piece/FinishedPiece';
import {buildCrochetGraph} from './graph/crochetGraph';
import {selectCrochetRows} from './graph/drawableRows';
import {computeCrochetLayout, type CrochetLayout} from './layout/layout';
import {createCrochetSurface} from './surface';
import {placeCrochetPath} from './yarn/crochetPath';

/** A longer round does not close by its tail alone. */
const MAX_GATHERED_COUNT = 12;

export function createCrochetPiece(
  {foundation, isGathered = false}: Part,
  workedRows: Iterable<WorkedRow>,
  isStuffed: boolean,
): PieceResult<CrochetLayout> {
  const {rows, firstUndrawable} = selectCrochetRows(workedRows);
  if (!foundation || rows.length === 0) return {piece: null, firstUndrawable};
  const {isCircular, operations} = rows[rows.length - 1];
  const graph = buildCrochetGraph(rows, {
    foundation,
    isGathered: isGathered && !firstUndrawable && isCircular && operations.length <= MAX_GATHERED_COUNT,
  });
  const layout = computeCrochetLayout(graph, isStuffed);
  return {
    piece: new FinishedPiece(layout, createCrochetSurface(layout), placeCrochetPath(layout)),
    firstUndrawable,
  };
}
