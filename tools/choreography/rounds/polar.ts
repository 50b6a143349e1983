// Rounds lie in the xy plane. An angle is in radians from +y toward -x, the direction in which a round grows.
import type {Vec3} from '@engine/vec3';

export function getPolarPoint(radius: number, angle: number, z: number): Vec3 {
  return [-radius * Math.sin(angle), radius * Math.cos(angle), z];
}

export function getPolarAngle([x, y]: Vec3): number {
  return Math.atan2(-x, y);
}

/** Returns `angle` plus the whole turns that bring it nearest to `reference`. */
export function unwrapAngle(angle: number, reference: number): number {
  return angle + 2 * Math.PI * Math.round((reference - angle) / (2 * Math.PI));
}
