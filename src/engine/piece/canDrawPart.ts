import type {Part} from '@pattern/model';
import {getPassLength} from '@pattern/repeats';
import {iterateWorkedRows} from '@pattern/workedRows';

import {selectCrochetRows} from '../crochet/graph/drawableRows';
import {selectDrawableRows} from '../graph/drawableRows';

/** Whether createPiece has at least the part's first row to show. */
export function canDrawPart(part: Part): boolean {
  const [firstRow] = iterateWorkedRows(part, getPassLength);
  return (part.craft === 'knit' ? selectDrawableRows : selectCrochetRows)([firstRow]).rows.length > 0;
}
