import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildCenteredPurlDecrease} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildCenteredPurlDecrease();
}
