import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildSlipSlipPurl} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildSlipSlipPurl(2);
}
