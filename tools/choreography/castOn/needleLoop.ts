// A loop on a needle, and the needle poses that both cast-ons use.
import {MathUtils, type Matrix4} from 'three';

import {transformVector, type Vec3} from '@engine/vec3';

import type {Section} from '../../solver/Section';
import type {YarnEditor} from '../../solver/YarnEditor';

/** In yarn order. */
export const LOOP_PARTS = ['entryLeg', 'head', 'exitLeg'] as const;

export type LoopSections = Record<(typeof LOOP_PARTS)[number], Section>;
export type LoopShape = Record<(typeof LOOP_PARTS)[number], Vec3[]>;

/** Yarn over a needle: its distance from the tip, its radius, and its angle from local +y toward local +z. */
export type Wrap = {distance: number; radius: number; angle: number};

export const NEEDLE_LENGTH = 130;
export const HEAD_RADIUS = 3.05;
const EXIT_LEG_LENGTH = 9;
const WRAP_FORCE = 0.14;

/** A Western-mount head round the x axis. It rises in front, on the +x side, and descends behind. */
export const HEAD: Vec3[] = [100, 50, 0, -50, -100].map(degrees => {
  const angle = MathUtils.degToRad(degrees);
  return [degrees / 100, HEAD_RADIUS * Math.cos(angle), HEAD_RADIUS * Math.sin(angle)];
});

/** Joins both legs to `head`. */
export function createLoopShape(entryLeg: Vec3[], exitLeg: Vec3[], head: Vec3[] = HEAD): LoopShape {
  return {entryLeg: [...entryLeg, head[0]], head, exitLeg: [head[head.length - 1], ...exitLeg]};
}

/** Maps a point of HEAD to the scene. */
export function getWrapPoint(needleMatrix: Matrix4, {distance, radius, angle}: Wrap, [x, y, z]: Vec3): Vec3 {
  const cos = (Math.cos(angle) * radius) / HEAD_RADIUS;
  const sin = (Math.sin(angle) * radius) / HEAD_RADIUS;
  return transformVector(needleMatrix, [distance + x, y * cos - z * sin, y * sin + z * cos]);
}

/**
 * Divides `entryLeg`, which lies over the needle at `wrap`, into a new loop and the remaining working
 * yarn. From the next move on the head follows `needleMatrix` and `wrap`, as friction would make it.
 */
export function catchWrap(
  yarn: YarnEditor,
  entryLeg: Section,
  needleMatrix: Matrix4,
  wrap: Wrap,
): LoopSections & {workingYarn: Section} {
  const transform = (point: Vec3): Vec3 => getWrapPoint(needleMatrix, wrap, point);
  const head = yarn.splitSection(entryLeg, transform(HEAD[0]));
  const exitLeg = yarn.splitSection(head, transform(HEAD[HEAD.length - 1]));
  const workingYarn = yarn.splitSection(exitLeg, exitLeg.getPoint(EXIT_LEG_LENGTH / exitLeg.getLength()));
  yarn.setLength(exitLeg, EXIT_LEG_LENGTH);
  yarn.shapeSection(head, HEAD, {transform, force: WRAP_FORCE});
  for (const section of [entryLeg, head, exitLeg]) yarn.setRole(section, 'newLoop');
  return {entryLeg, head, exitLeg, workingYarn};
}
