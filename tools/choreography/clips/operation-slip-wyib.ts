import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildPurlwiseSlip} from '../knitting/slipOperation';

export function buildClip(): BuiltClip {
  return buildPurlwiseSlip('back');
}
