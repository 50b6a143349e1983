import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildRowLesson} from '../crochet/rowLesson';
import {getSingleCrochetMovements} from '../crochet/stitchMovements';
import {SINGLE_CROCHET} from '../crochet/stitchShapes';

export function buildClip(): BuiltClip {
  return buildRowLesson({shape: SINGLE_CROCHET, getMovements: getSingleCrochetMovements, repeatCount: 2});
}
