import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildRowLesson} from '../crochet/rowLesson';
import {getDoubleCrochetMovements} from '../crochet/stitchMovements';
import {DOUBLE_CROCHET} from '../crochet/stitchShapes';

export function buildClip(): BuiltClip {
  return buildRowLesson({
    shape: DOUBLE_CROCHET,
    getMovements: getDoubleCrochetMovements,
    repeatCount: 2,
    finishedRows: {shape: DOUBLE_CROCHET, rowCount: 2, columnCount: 6},
  });
}
