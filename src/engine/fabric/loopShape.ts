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
export const FEET: readonly Shape[] = [
  [
    [2.37, -1.5, 0],
    [1.81, 0.02, 0],
    [1.52, 1.54, 0],
  ],
  [
    [2.42, -1.83, -1.24],
    [0.96, -0.46, 0.05],
    [1.21, 1.62, 1.21],
  ],
  [
    [2.66, -2.4, -2.35],
    [1.21, -1.08, -1.95],
    [1.14, 1.88, 2.1],
  ],
  [
    [2.78, -2.5, -4.01],
    [1.2, -1.15, -3.44],
    [1.14, 1.03, 3.69],
  ],
];

/** Heads by the child's parent count - 1 and then by layer, relative to the child's node. */
export const HEADS: readonly (readonly Shape[])[] = [
  [
    [
      [2.38, -1.57, 1.54],
      [2.8, 0.52, 0.03],
      [1.49, 1.63, -1.34],
    ],
  ],
  [
    [
      [2.13, -1.94, 2.17],
      [2.92, 1, 0.53],
      [1.47, 2.07, -0.95],
    ],
    [
      [1.95, -2.43, 0.26],
      [2.94, -0.17, -1.12],
      [1.35, 1.13, -2.85],
    ],
  ],
  [
    [
      [2.09, -2.75, 2.64],
      [2.95, 0.71, 1.45],
      [1.02, 1.66, -0.01],
    ],
    [
      [2.19, -2.73, 0.63],
      [2.89, 0.08, -0.63],
      [1.25, 1.49, -2],
    ],
    [
      [1.9, -2.91, -1.31],
      [2.95, -0.32, -2.72],
      [1.16, 1.02, -4.04],
    ],
  ],
];

export const LIVE_YARN_OVER_FOOT: Shape = [
  [2.38, -1.6, 0],
  [1.78, 0.31, 0],
  [1.65, 2.13, 0],
];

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

export const LEG = {bulge: 0.27, roll: 0.77, fan: 0.42, follow: 0.17, lift: -0.32};

export const KNEE: Shape = [[2.13, -4.02, 1.38]];
