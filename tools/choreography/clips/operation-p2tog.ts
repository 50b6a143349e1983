import type {BuiltClip} from '../../solver/ClipBuilder';
import {FROM_BACK} from '../knitting/Insertion';
import {buildPlainStitch} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildPlainStitch(2, FROM_BACK);
}
