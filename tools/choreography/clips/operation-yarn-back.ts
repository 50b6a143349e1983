import {BACK} from '@engine/knitting/stage';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {buildYarnPass} from '../knitting/operations';

export function buildClip(): BuiltClip {
  return buildYarnPass(BACK);
}
