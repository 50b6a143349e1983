// The stages of a slip knot, in yarn order from tail to ball. The origin is the center of the finished loop,
// the tool lies along x, and the yarn starts flat in the plane y = -6, as on a table.
import type {Vec3} from '@engine/vec3';

/** `loop` starts at the last point of `collar`. */
export interface KnotShape {
  collar: Vec3[];
  loop: Vec3[];
}

/** Both ends leave the knot in straight lines. */
export interface KnotStage extends KnotShape {
  tailDirection: Vec3;
  ballDirection: Vec3;
}

const TAIL_DIRECTION: Vec3 = [-1, 0, 0.25];

// prettier-ignore
const RING: Vec3[] = [
  [-4, -6, 11.5], [3.5, -6, 9.3], [8.3, -6, 5.2], [10, -6, -1], [7, -6, -7.8], [0, -6, -10.5], [-7, -6, -7.8],
  [-10, -5.6, -1], [-8.2, -4.4, 6], [-4, -3.8, 11.5],
];

// prettier-ignore
const TUCKED_RING: Vec3[] = [...RING, [-0.5, -5, 14.6], [3, -7.2, 13.8], [3.5, -8.2, 9.5]];

// prettier-ignore
export const STRAIGHT_STAGE: KnotStage = {
  tailDirection: [-1, 0, 0],
  collar: [[-22, -6, 8], [-12, -6, 6.5], [0, -6, 3], [12, -6, 6.5], [22, -6, 8]],
  loop: [[22, -6, 8], [40, -6, 8]],
  ballDirection: [1, 0, 0],
};

/** The ball side is raised, so that it passes over the tail. */
// prettier-ignore
export const ARCH_STAGE: KnotStage = {
  tailDirection: TAIL_DIRECTION,
  collar: [[-12, -6, 11], [-3, -8, 7], [2, -9, -1], [0, -4, -9], [-2, 2, -1], [3, 1, 8], [12, -2, 13]],
  loop: [[12, -2, 13], [31, -4, 17]],
  ballDirection: [1, 0, 0.2],
};

// prettier-ignore
export const RING_STAGE: KnotStage = {
  tailDirection: TAIL_DIRECTION,
  collar: [...RING, [1, -5, 15], [7, -6, 17]],
  loop: [[7, -6, 17], [26, -6, 20]],
  ballDirection: [1, 0, 0.15],
};

/** The ball side is lowered, so that it passes under the ring. */
// prettier-ignore
export const SWING_STAGE: KnotStage = {
  tailDirection: TAIL_DIRECTION,
  collar: [...RING, [0, -5.5, 15], [4, -8, 14.5], [7, -9.5, 11.5]],
  loop: [[7, -9.5, 11.5], [20, -10, -3]],
  ballDirection: [1, 0, -1.1],
};

// prettier-ignore
export const CROSSED_STAGE: KnotStage = {
  tailDirection: TAIL_DIRECTION,
  collar: TUCKED_RING,
  loop: [[3.5, -8.2, 9.5], [1.8, -7, 4.8], [0.5, -5, 0], [0, -7, -5.5], [0, -8.2, -10.5]],
  ballDirection: [0.15, 0, -1],
};

// prettier-ignore
export const LIFTED_STAGE: KnotStage = {
  ...CROSSED_STAGE,
  loop: [
    [3.5, -8.2, 9.5], [2.3, -6, 6], [0.8, 1, 3], [0, 3.1, 0], [-0.6, 1, -3], [-0.3, -6, -7], [0, -8.2, -10.5],
  ],
};

// prettier-ignore
export const TIGHT_KNOT: KnotShape = {
  collar: [
    [-1.8, -8.2, 3.2], [0.6, -7, 2.7], [2.7, -6, 1.4], [2.4, -5.4, -1.4], [0, -5.2, -3.1], [-2.6, -5.1, -1.6],
    [-2.3, -5, 1.3], [-0.4, -5, 3.4], [1.2, -6, 4.6], [2, -8.2, 4], [1.5, -9.2, 2], [0.7, -8, 0.6],
  ],
  loop: [
    [0.7, -8, 0.6], [0.5, -5.5, 0.8], [0.8, -3.2, 1.7], [0.9, 0, 3.05], [0.45, 2.2, 2.2], [0, 3.05, 0],
    [-0.45, 2.2, -2.2], [-0.9, 0, -3.05], [-0.7, -3.2, -1.6], [-0.6, -5.5, -0.9], [-0.8, -8, -1.4],
  ],
};
