import type {BuiltClip} from '../../solver/ClipBuilder';
import {KnittedCastOn} from '../castOn/KnittedCastOn';
import {recordStitchSteps} from '../castOn/stitchSteps';

export function buildClip(): BuiltClip {
  const castOn = new KnittedCastOn();
  castOn.beginStep('takeNeedles');
  castOn.takeNeedles();
  recordStitchSteps(castOn, {
    insertNeedle: () => castOn.insertNeedle(),
    wrapYarn: () => castOn.wrapYarn(),
    drawLoop: () => castOn.drawLoop(),
    stretchLoop: () => castOn.stretchLoop(),
    turnLoop: () => castOn.turnLoop(),
    enterLoop: () => castOn.enterLoop(),
    tightenLoop: () => castOn.tightenLoop(),
  });
  castOn.beginStep('result');
  castOn.showResult();
  return castOn.buildClip();
}
