// The shapes of loopShape.ts and edgeShape.ts for relaxed fabric, whose yarn is compressed where it crosses.
// The numbers minimise overlap, bending and yarn length over the bundled patterns and random charts.
import type {EdgeShapes} from '../edgeShape';
import type {Shape} from '../loopShape';

// prettier-ignore
export const RELAXED_FEET: readonly Shape[] = [
  [[2.3, -0.7, 0], [1.7, 0.2, 0], [1.3, 1.3, 0]],
  [[2.3, -1.7, -1.4], [0.78, -0.6, -0.26], [1.04, 1.15, 1.1]],
  [[2.75, -1.6, -2.45], [1.18, -1.38, -1.69], [1.02, 1.03, 1.13]],
  [[2.77, -1.83, -3.72], [1.14, -1.44, -2.74], [1.02, 1.27, 2.3]],
];

// prettier-ignore
export const RELAXED_HEADS: readonly (readonly Shape[])[] = [
  [
    [[1.96, -1.15, 1.1], [2.22, 0.6, -0.26], [0.7, 1.7, -1.4]],
  ],
  [
    [[1.99, -1.4, 1.71], [2.52, 0.45, 0.33], [1.37, 1.24, -0.79]],
    [[2.06, -1.94, 0.04], [2.45, -0.59, -0.91], [1.25, 0.39, -2.24]],
  ],
  [
    [[1.96, -1.54, 2.81], [2.56, 0.73, 1.17], [0.99, 1.62, -0.18]],
    [[1.93, -1.81, 0.87], [2.46, -0.01, -0.4], [1.01, 0.96, -1.72]],
    [[2.16, -2.06, -0.79], [2.45, -0.53, -2.18], [0.88, 0.68, -3.42]],
  ],
];

/**
 * How each point of RELAXED_FEET moves when its loop leans toward +x, per unit sine of the lean. The -x half
 * moves by the same x and the opposite y and z.
 */
// prettier-ignore
export const FOOT_BENDS: readonly Shape[] = [
  [[0, 0.25, 0], [0, 0.1, 0], [0.5, -0.3, 0]],
  [[-0.39, 0.32, 0.31], [-0.29, 0.17, 0.68], [0.81, 0.02, 0.87]],
  [[0.08, 0.19, 0.02], [0.15, -0.05, -0.28], [0.41, -0.17, 0.15]],
  [[-0.04, 0.03, 0], [0.1, 0.01, -0.1], [0.38, -0.18, -0.19]],
];

/** The same for RELAXED_HEADS. */
// prettier-ignore
export const HEAD_BENDS: readonly (readonly Shape[])[] = [
  [
    [[0.23, 1.13, -0.08], [-0.27, 0.27, -0.58], [0.29, 0.35, -0.02]],
  ],
  [
    [[-0.96, -0.4, 0.33], [0.05, -0.12, 0.14], [-0.03, 0.03, -0.02]],
    [[-0.83, -0.3, -0.15], [0.11, -0.2, 0.24], [-0.07, -0.02, -0.03]],
  ],
  [
    [[-0.81, -0.55, 0.03], [0.04, -0.17, 0.13], [0.03, 0.03, 0.01]],
    [[-1.3, -0.53, 0.36], [0.12, -0.13, 0.2], [-0.01, 0, -0.01]],
    [[-0.84, -0.2, -0.09], [0.17, -0.17, 0.24], [-0.01, -0.01, -0.01]],
  ],
];

/** Where the +x leg's port lies relative to the leg's midpoint. Terms per lean are per unit sine of the lean. */
export interface PortShape {
  /** The head's share in the port's z. Near 1 it keeps the crossing legs of a decrease in their layers. */
  headWeight: number;
  /** Toward the knit face of the child's node and of the loop's own. */
  headLift: number;
  footLift: number;
  headLiftPerLean: number;
  footLiftPerLean: number;
  /** Across the loop. */
  width: number;
  swayPerLean: number;
}

/** Indexed like RELAXED_HEADS. */
export const PORTS: readonly (readonly PortShape[])[] = [
  [
    {
      headWeight: 0.5,
      headLift: 0.2,
      footLift: 0.2,
      headLiftPerLean: 0.24,
      footLiftPerLean: 0.28,
      width: -0.01,
      swayPerLean: 0.38,
    },
  ],
  [
    {
      headWeight: 1.05,
      headLift: 0.2,
      footLift: 0.21,
      headLiftPerLean: 0.13,
      footLiftPerLean: -0.1,
      width: -0.05,
      swayPerLean: -0.36,
    },
    {
      headWeight: 0.97,
      headLift: 0.11,
      footLift: 0.1,
      headLiftPerLean: -0.78,
      footLiftPerLean: 0.07,
      width: -0.38,
      swayPerLean: -0.61,
    },
  ],
  [
    {
      headWeight: 1.3,
      headLift: 0.35,
      footLift: 0.33,
      headLiftPerLean: -0.19,
      footLiftPerLean: -0.15,
      width: -0.15,
      swayPerLean: -0.07,
    },
    {
      headWeight: 1.29,
      headLift: 0.27,
      footLift: -0.01,
      headLiftPerLean: -0.01,
      footLiftPerLean: 0.19,
      width: -0.48,
      swayPerLean: -0.7,
    },
    {
      headWeight: 0.84,
      headLift: -0.33,
      footLift: 0.62,
      headLiftPerLean: -0.36,
      footLiftPerLean: -0.08,
      width: -0.43,
      swayPerLean: -0.78,
    },
  ],
];

/** A yarn over's foot rises behind the node beside it. By that node's parent count - 1, in its frame. */
// prettier-ignore
export const EYELET_FEET: readonly Shape[] = [
  [[2.95, -1.2, -1.7], [3.15, 0, -1.7], [3.3, 1.1, -1.17]],
  [[3.25, -1.2, -2.45], [3.67, -0.25, -2.1], [3.7, 1, -0.81]],
  [[3.35, -1.4, -3.7], [3.75, -0.24, -3.14], [3.9, 1.1, -1.03]],
];

/** Added to an eyelet foot whose leg leans back over that node, so that it rounds the node's side first. */
// prettier-ignore
export const EYELET_DETOUR: Shape = [[0.2, 0, 0.3], [0.8, -0.4, 0.7], [1.35, -0.3, 0.7]];

// prettier-ignore
export const RELAXED_EDGES: EdgeShapes = {
  tail: [[9.5, -12, -0.5], [8.6, -8.4, 0.3], [6.2, -5.4, 0.3], [3, -4.25, 0.23]],
  thumbLoopEntry: [[-0.23, -3.28, 0.6]],
  thumbLoopExit: [[0.41, -3, 2.4], [-2.68, -4.26, 1.45]],
  castOnTurn: [[-3.39, -2.93, -0.76]],
  selvedgeExit: [[3.95, 0.6, -1.5]],
  selvedgeEntry: [[-3.55, -2.2, -1.6]],
};

/** A bound-off loop between its feet. The head is in the next node's frame, and the rest in the loop's own. */
// prettier-ignore
export const CHAIN: Record<'entryLeg' | 'head' | 'exitLeg' | 'tail', Shape> = {
  entryLeg: [[-1, 2.9, 0.9], [-0.12, 4.43, 0.25], [1.3, 5.2, -0.3]],
  head: [
    [-1.4, 5.2, -1.2], [0.2, 4.4, -1.55], [1.45, 3.55, -0.85],
    [2.5, 2.9, 1.55], [1.25, 3.3, 2.95], [-1.55, 4.45, 2.63],
  ],
  exitLeg: [[2.25, 4.65, 1.72], [1.05, 3.65, 1.3]],
  tail: [[-0.44, 4.38, 0.56], [2, 6.19, 0.35], [6, 7.4, 0], [10, 6.4, -0.5]],
};
