// Turns yarn that lies round a needle into a new loop.
import {MathUtils, type Matrix4} from 'three';

import {NEEDLE_RADIUS, YARN_RADIUS} from '@engine/dimensions';
import {transformVector, type Vec3} from '@engine/vec3';

import type {Section} from '../../solver/Section';
import type {YarnEditor} from '../../solver/YarnEditor';

/** In yarn order. */
export const LOOP_PARTS = ['entryLeg', 'head', 'exitLeg'] as const;

export type LoopPart = (typeof LOOP_PARTS)[number];
export type LoopSections = Record<LoopPart, Section>;

/** A loop and the working yarn that remains beyond it. */
export type NewLoop = LoopSections & {workingYarn: Section};

/** Yarn over a needle: its distance from the tip, its radius, and its angle from local +y toward local +z. */
export type Wrap = {distance: number; radius: number; angle: number};

/** From a needle's axis to the centerline of yarn that lies on its shaft. */
export const WRAP_RADIUS = NEEDLE_RADIUS + YARN_RADIUS;
export const WRAP_HOLD_FORCE = 0.14;
export const EXIT_LEG_LENGTH = 9;

/** In yarn order, round the x axis. */
const WRAP_ARC: Vec3[] = [95, 50, 0, -50, -95].map(degrees => {
  const angle = MathUtils.degToRad(degrees);
  return [0, WRAP_RADIUS * Math.cos(angle), WRAP_RADIUS * Math.sin(angle)];
});

/** Maps a point of WRAP_ARC to the scene. */
function getWrapPoint(needleMatrix: Matrix4, {distance, radius, angle}: Wrap, [x, y, z]: Vec3): Vec3 {
  const cos = (Math.cos(angle) * radius) / WRAP_RADIUS;
  const sin = (Math.sin(angle) * radius) / WRAP_RADIUS;
  return transformVector(needleMatrix, [distance + x, y * cos - z * sin, y * sin + z * cos]);
}

export function listSections(loop: LoopSections): Section[] {
  return LOOP_PARTS.map(part => loop[part]);
}

/** Divides `entryLeg`, which lies round a needle from `headStart` to `headEnd`, into a new loop. */
export function splitNewLoop(yarn: YarnEditor, entryLeg: Section, headStart: Vec3, headEnd: Vec3): NewLoop {
  const head = yarn.splitSection(entryLeg, headStart);
  const exitLeg = yarn.splitSection(head, headEnd);
  const workingYarn = yarn.splitSection(exitLeg, exitLeg.getPoint(EXIT_LEG_LENGTH / exitLeg.getLength()));
  for (const section of [entryLeg, head, exitLeg]) yarn.setRole(section, 'newLoop');
  return {entryLeg, head, exitLeg, workingYarn};
}

/**
 * Divides `workingYarn`, which lies over the needle at `wrap`, into a new loop. From the next move on the
 * head follows `needleMatrix` and `wrap`, as friction would make it.
 */
export function catchWrap(
  yarn: YarnEditor,
  workingYarn: Section,
  needleMatrix: Matrix4,
  wrap: Wrap,
): NewLoop {
  const transform = (point: Vec3): Vec3 => getWrapPoint(needleMatrix, wrap, point);
  const newLoop = splitNewLoop(yarn, workingYarn, transform(WRAP_ARC[0]), transform(WRAP_ARC.at(-1)!));
  yarn.shapeSection(newLoop.head, WRAP_ARC, {transform, force: WRAP_HOLD_FORCE});
  return newLoop;
}
