// A loop at rest on a needle that lies along x.
import {MathUtils} from 'three';

import type {Vec3} from '@engine/vec3';

import {WRAP_RADIUS, type LoopPart} from '../knitting/newLoop';

export type LoopShape = Record<LoopPart, Vec3[]>;

export const NEEDLE_LENGTH = 130;

/** A Western-mount head. It rises in front, on the +x side, and descends behind. */
export const HEAD: Vec3[] = [100, 50, 0, -50, -100].map(degrees => {
  const angle = MathUtils.degToRad(degrees);
  return [degrees / 100, WRAP_RADIUS * Math.cos(angle), WRAP_RADIUS * Math.sin(angle)];
});

/** Joins both legs to `head`. */
export function createLoopShape(entryLeg: Vec3[], exitLeg: Vec3[], head: Vec3[] = HEAD): LoopShape {
  return {entryLeg: [...entryLeg, head[0]], head, exitLeg: [head.at(-1)!, ...exitLeg]};
}

/** Returns the same curve in the opposite yarn order. */
export function reverseLoopShape({entryLeg, head, exitLeg}: LoopShape): LoopShape {
  return {entryLeg: [...exitLeg].reverse(), head: [...head].reverse(), exitLeg: [...entryLeg].reverse()};
}
