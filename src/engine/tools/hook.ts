// A crochet hook. Its tip is at the origin, its shaft lies along +x, and its throat opens toward +y.
import type {Capsule, Tool} from '../types';
import type {Vec3} from '../vec3';

export const HOOK_RADIUS = 2.2;

/** The distance from the tip at which the throat has widened into the round shaft. */
export const HOOK_SHAFT_START = 13;

/** The centre of a strand that is caught under the lip. */
export const HOOK_THROAT: Vec3 = [5.1, 0.35, 0];

export function getHookCapsules({length}: Tool): Capsule[] {
  const neckEnd: Vec3 = [6.5, -1.45, 0];
  const shaftStart: Vec3 = [HOOK_SHAFT_START, 0, 0];
  const head: Capsule = {start: [0.8, 0, 0], end: [2.2, 0.1, 0], startRadius: 0.8, endRadius: 1.8};
  const lip: Capsule = {start: [2.9, 1.5, 0], end: [6.3, 2.1, 0], startRadius: 0.7, endRadius: 0.45};
  const neck: Capsule = {start: [2.9, -1.2, 0], end: neckEnd, startRadius: 0.8, endRadius: 0.75};
  const throat: Capsule = {start: neckEnd, end: shaftStart, startRadius: 0.75, endRadius: HOOK_RADIUS};
  const shaft: Capsule = {
    start: shaftStart,
    end: [length, 0, 0],
    startRadius: HOOK_RADIUS,
    endRadius: HOOK_RADIUS,
  };
  return [head, lip, neck, throat, shaft];
}
