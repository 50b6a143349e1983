import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildPlainStitch} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildPlainStitch('knit', 2);
}
