// The control points of a loop's +x half, in the frame of a knit node. The -x half is the mirror image, and
// a purl node negates z. A node is the point where a loop's feet pass through its parents' heads.
import {NEEDLE_HEIGHT, NEEDLE_RADIUS, YARN_RADIUS} from '../dimensions';
import type {Vec3} from '../vec3';

export type Shape = readonly Vec3[];

/** In yarn order: 3 foot points, a port, 6 head points, a port, 3 foot points. */
export const LOOP_POINT_COUNT = 14;
export const ENTRY_PORT_INDEX = 3;
export const EXIT_PORT_INDEX = 10;
/** The first of the two points at the top of the head. */
export const HEAD_INDEX = 6;

/** Feet by parent count, relative to the loop's own node: behind the parents, through them, and out in front. */
// prettier-ignore
export const FEET: readonly Shape[] = [
  [[2.37, -1.5, 0], [1.8, 0.02, 0], [1.51, 1.55, 0]],
  [[2.54, -1.89, -1.23], [0.96, -0.44, 0], [1.21, 1.64, 1.15]],
  [[2.67, -2.4, -2.36], [1.21, -1.08, -1.95], [1.14, 1.88, 2.09]],
  [[2.68, -2.5, -4.02], [1.17, -1.12, -3.46], [1.14, 1.03, 3.71]],
];

/** Heads by the child's parent count - 1 and then by layer, relative to the child's node. */
// prettier-ignore
export const HEADS: readonly (readonly Shape[])[] = [
  [
    [[2.34, -1.62, 1.52], [2.8, 0.54, 0.01], [1.51, 1.61, -1.36]],
  ],
  [
    [[2.13, -1.93, 2.18], [2.91, 1, 0.53], [1.47, 2.07, -0.96]],
    [[1.95, -2.42, 0.26], [2.93, -0.17, -1.12], [1.36, 1.13, -2.86]],
  ],
  [
    [[2.09, -2.75, 2.65], [2.94, 0.71, 1.46], [1.02, 1.66, -0.02]],
    [[2.19, -2.72, 0.63], [2.89, 0.09, -0.62], [1.26, 1.49, -2.01]],
    [[1.77, -2.81, -1.3], [2.95, -0.32, -2.72], [1.16, 1.03, -4.04]],
  ],
];

// prettier-ignore
export const LIVE_YARN_OVER_FOOT: Shape = [[2.38, -1.6, 0], [1.78, 0.31, 0], [1.65, 2.13, 0]];

export const LIVE_PORT: Vec3 = [1.6, 4, 0];

const WRAP_RADIUS = NEEDLE_RADIUS + YARN_RADIUS;
const WRAP_ANGLES = [120, 72, 24].map(degrees => (degrees * Math.PI) / 180);
const WRAP_X_PER_RADIAN = 0.5;

/** The front half of a head on the needle, relative to the loop's own node. The back half negates x and z. */
export const LIVE_HEAD: Shape = WRAP_ANGLES.map(angle => [
  angle * WRAP_X_PER_RADIAN,
  NEEDLE_HEIGHT + WRAP_RADIUS * Math.cos(angle),
  WRAP_RADIUS * Math.sin(angle),
]);
