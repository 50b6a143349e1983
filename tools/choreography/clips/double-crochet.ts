import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildRowLesson} from '../crochet/rowLesson';
import {getDoubleCrochetMovements} from '../crochet/stitchMovements';
import {DOUBLE_CROCHET, type StitchShape} from '../crochet/stitchShapes';

const [WRAP, PULLED_LOOP, UPPER_LOOP] = DOUBLE_CROCHET.postLoops;

/** Its loop is pulled up farther forward, so that the first draw-through clears the post of the last stitch. */
const WORKED_SHAPE: StitchShape = {
  ...DOUBLE_CROCHET,
  postLoops: [
    WRAP,
    {...PULLED_LOOP, hookPosition: {center: [-1.5, 14.7, 4.5], base: [0, 2, 3.8]}},
    UPPER_LOOP,
  ],
};

export function buildClip(): BuiltClip {
  return buildRowLesson({
    shape: WORKED_SHAPE,
    getMovements: getDoubleCrochetMovements,
    repeatCount: 2,
    finishedRows: {shape: DOUBLE_CROCHET, rowCount: 2, columnCount: 6},
  });
}
