import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildCentredPurlDecrease} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildCentredPurlDecrease();
}
