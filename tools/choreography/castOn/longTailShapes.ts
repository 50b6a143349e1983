// A stitch of the long-tail cast-on, on a needle whose tip points toward -x. The origin is on the needle's axis,
// under the loop's head. The working yarn forms the loop, and the tail forms a collar round both of its legs.
import type {Vec3} from '@engine/vec3';

import {createLoopShape, type LoopShape} from './needleLoop';

export const STITCH_SPACING = 7;

// prettier-ignore
export const REST_LOOP: LoopShape = createLoopShape(
  [[2.6, -8.1, -1.4], [1, -6.8, -0.5], [1.1, -4.7, 1.1], [1.1, -2.6, 2.1]],
  [[-1.2, -2.6, -1.6], [-1.1, -3.4, 0.2], [-1.1, -4.9, 1.1], [-1, -6.8, -0.5], [-2.4, -8.1, -1.4], [-3.5, -8.3, -1.5]],
);

/** The collar once it has slipped off the thumb. It hangs as a slack ring beside the loop. */
// prettier-ignore
export const SLACK_COLLAR: Vec3[] = [
  [-3.5, -11.1, 0.9], [-1.2, -11, 2.2], [1.6, -9.4, 2.1], [2.8, -7, 0.6], [1.2, -4.8, -1.5], [-2, -5.1, -1.4],
  [-6.5, -6.8, 0], [-11.5, -9.5, 3], [-14, -14, 6.5], [-12, -18.5, 7.5], [-7.5, -19, 4], [-3.5, -15.5, -0.5],
  [0.6, -11, -1],
];

/** In yarn order, from the next stitch to the previous one. Its legs cross in front. */
// prettier-ignore
export const REST_COLLAR: Vec3[] = [
  [-3.5, -11.1, 0.9], [-1.5, -10.6, 1.9], [0.8, -9, 2.1], [2.6, -7.1, 1.1], [2.5, -5.5, -0.6], [1, -4.7, -1.5],
  [-1, -4.7, -1.5], [-2.5, -5.5, -0.6], [-2.6, -7.2, 1], [-1.6, -8.9, 0.6], [0.6, -10.2, -0.2],
];
