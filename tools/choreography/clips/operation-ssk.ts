import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildSlipSlipKnit} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildSlipSlipKnit(2);
}
