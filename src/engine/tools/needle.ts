import {NEEDLE_RADIUS, NEEDLE_TAPER_LENGTH, NEEDLE_TIP_RADIUS} from '../dimensions';
import type {Capsule, Tool} from '../types';
import type {Vec3} from '../vec3';

export function getNeedleCapsules({length}: Tool): Capsule[] {
  const shoulder: Vec3 = [NEEDLE_TAPER_LENGTH, 0, 0];
  return [
    {start: [0, 0, 0], end: shoulder, startRadius: NEEDLE_TIP_RADIUS, endRadius: NEEDLE_RADIUS},
    {start: shoulder, end: [length, 0, 0], startRadius: NEEDLE_RADIUS, endRadius: NEEDLE_RADIUS},
  ];
}
