import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildRowLesson} from '../crochet/rowLesson';
import {getSlipStitchMovements} from '../crochet/stitchMovements';
import {SLIP_STITCH} from '../crochet/stitchShapes';

export function buildClip(): BuiltClip {
  return buildRowLesson({shape: SLIP_STITCH, getMovements: getSlipStitchMovements, repeatCount: 2});
}
