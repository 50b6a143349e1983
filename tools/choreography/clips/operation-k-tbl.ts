import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildTwistedStitch} from '../knitting/twistedOperation';

export function buildClip(): BuiltClip {
  return buildTwistedStitch('knit');
}
