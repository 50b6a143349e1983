// A loop of the knitted cast-on. The origin is on the left needle's axis, under the loop's head. The loop comes
// through its parent from the back at x = -STITCH_SPACING, so that the edge is a chain that runs toward +x.
import {Matrix4} from 'three';

import {addVectors, transformVector, type Vec3} from '@engine/vec3';

import {createLoopShape, type LoopShape} from './needleLoop';
import {TIGHT_KNOT} from './slipKnotShapes';

export const STITCH_SPACING = 7.5;

/** Where the right needle passes through a loop. */
export const OPENING_CENTER: Vec3 = [0, -7.8, 0];
/** The right needle's axis while it presents a loop to the left needle. */
export const TRANSFER_CENTER: Vec3 = [2.5, 6.5, 0];

/** The parts of both legs that lie in and behind the parent. */
interface LoopRoot {
  entry: Vec3[];
  exit: Vec3[];
}

// prettier-ignore
export const CHAIN_ROOT: LoopRoot = {
  entry: [[-11.5, -8.8, -3.1], [-8.7, -7.6, -2], [-7.5, -7.5, 0]],
  exit: [[-7.5, -9.6, 0], [-6.8, -9.5, -2.7]],
};

/** Lays the slip knot on its side, where the parent of the first loop would be. */
const KNOT_MATRIX = new Matrix4()
  .makeRotationZ(-1.35)
  .setPosition(-7, -9.6, 0.4)
  .multiply(new Matrix4().makeRotationY(0.8).setPosition(0, 5.5, 0));
const transformKnot = (points: Vec3[]): Vec3[] => points.map(point => transformVector(KNOT_MATRIX, point));

export const KNOT_COLLAR = transformKnot(TIGHT_KNOT.collar);
export const KNOT_ROOT: LoopRoot = {
  entry: transformKnot(TIGHT_KNOT.loop.slice(0, 2)),
  exit: [...transformKnot(TIGHT_KNOT.loop.slice(-2)), [-9, -9.4, -3.6], [-6.8, -9, -4.7]],
};

/** This and OPEN_LOOP are in the yarn order of the slip knot's loop. */
// prettier-ignore
export const REST_LOOP: LoopShape = createLoopShape(
  [[-5, -10.6, 1.5], [-2.2, -11.6, 1], [0.6, -11.5, -0.1], [2.1, -9.1, -0.8], [2.1, -5.9, -0.5], [1.6, -3.4, 1.5]],
  [[-1.6, -3.4, -1.5], [-2.7, -5.8, 0.5], [-4.9, -7.4, 1.4]],
);

// prettier-ignore
export const OPEN_LOOP: LoopShape = createLoopShape(
  [[-5, -11, 1.5], [-2, -13, 1.4], [2, -12.8, 0], [4.2, -9.4, -1], [4, -5.6, -0.8], [2.6, -3.2, 1.4]],
  [[-1.9, -2.8, -1.4], [-3.4, -4.4, 1], [-5.2, -7, 1.6]],
);

/** Hangs from the turned right needle, with its entry leg behind the left needle's axis and its exit leg in front. */
// prettier-ignore
export const TRANSFER_LOOP: LoopShape = createLoopShape(
  [[-4.9, -7.2, 1.4], [-2, -4.2, -0.6], [-0.8, -0.5, -2.6]],
  [[5.4, -0.5, 2.9], [3.6, -6, 2.6], [-0.5, -9.6, 2.2], [-5, -10.2, 1.6]],
  [[-0.45, 6.2, -0.5], [0.4, 8.6, -0.4], [2.5, 9.5, 0], [4.6, 8.6, 0.4], [5.45, 6.2, 0.5]],
);

/** Maps a point from a loop's frame to the scene. */
export function getLoopPoint(loopIndex: number, point: Vec3): Vec3 {
  return addVectors(point, [loopIndex * STITCH_SPACING, 0, 0]);
}

/** Returns `shape` in the scene, with both legs continued through the loop's parent. */
export function getLoopPaths(loopIndex: number, {entryLeg, head, exitLeg}: LoopShape): LoopShape {
  const {entry, exit} = loopIndex === 0 ? KNOT_ROOT : CHAIN_ROOT;
  const parentExit = loopIndex === 0 ? [] : (loopIndex === 1 ? KNOT_ROOT : CHAIN_ROOT).exit.slice(-1);
  const getScenePath = (path: Vec3[]): Vec3[] => path.map(point => getLoopPoint(loopIndex, point));
  return {
    entryLeg: getScenePath([...parentExit.map(point => getLoopPoint(-1, point)), ...entry, ...entryLeg]),
    head: getScenePath(head),
    exitLeg: getScenePath([...exitLeg, ...exit]),
  };
}
