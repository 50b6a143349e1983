import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildRowLesson} from '../crochet/rowLesson';
import {getHalfDoubleCrochetMovements} from '../crochet/stitchMovements';
import {HALF_DOUBLE_CROCHET} from '../crochet/stitchShapes';

export function buildClip(): BuiltClip {
  return buildRowLesson({
    shape: HALF_DOUBLE_CROCHET,
    getMovements: getHalfDoubleCrochetMovements,
    repeatCount: 2,
    finishedRows: {shape: HALF_DOUBLE_CROCHET, rowCount: 2, columnCount: 7},
  });
}
