import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildSlipKnitPass} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildSlipKnitPass(2);
}
