import type {BuiltClip} from '../../solver/ClipBuilder';
import {LongTailCastOn} from '../castOn/LongTailCastOn';
import {recordStitchSteps} from '../castOn/stitchSteps';

export function buildClip(): BuiltClip {
  const castOn = new LongTailCastOn();
  castOn.beginStep('partStrands');
  castOn.partStrands();
  castOn.beginStep('gripStrands');
  castOn.gripStrands();
  castOn.beginStep('openSlingshot');
  castOn.openSlingshot();
  recordStitchSteps(castOn, {
    enterThumbLoop: () => castOn.enterThumbLoop(),
    catchIndexStrand: () => castOn.catchIndexStrand(),
    drawLoop: () => castOn.drawLoop(),
    releaseThumb: () => castOn.releaseThumb(),
    tightenStitch: () => castOn.tightenStitch(),
  });
  castOn.beginStep('removeHand');
  castOn.removeHand();
  castOn.beginStep('turnNeedle');
  castOn.turnNeedle();
  return castOn.buildClip();
}
