// Rest shapes in a stitch's own coordinates: the origin is the hole that it is worked into, the row grows
// toward -x, y is up and +z faces the crocheter. Each path continues from the end of the one before it.
import {MathUtils} from 'three';

import {addVectors, type Vec3} from '@engine/vec3';

export const STITCH_WIDTH = 9;

/** A loop that is on the hook while its stitch is being made, and afterwards is part of the stitch's post. */
export interface PostLoop {
  path: Vec3[];
  /** The loop's center while it is on the hook, and the point that it hangs from. A yarn over has neither. */
  hookPosition?: {center: Vec3; base: Vec3};
  /** The hole through which the loop is pulled up, if any. */
  hole?: Vec3;
}

/** In yarn order a stitch is: its top V, the previous stitch's exit, its post loops and its rise. */
export interface StitchShape {
  /** Where the next loop comes up through the stitch's top V. */
  crown: Vec3;
  /** From the crown to the center of that loop while it is on the hook. By default it is straight up. */
  liveLoopOffset?: Vec3;
  /** The height by which the V of the stitch below stays arched. */
  holeStretch?: number;
  postLoops: PostLoop[];
  /** Up to the crown, where it becomes the back leg of the next loop. */
  rise: Vec3[];
  /** From the front leg of the next loop, down through the stitch and out of its back. */
  exit: Vec3[];
}

export function translatePath(path: Vec3[], offset: Vec3): Vec3[] {
  return path.map(point => addVectors(point, offset));
}

/** From behind the row below, under its top V, to the front. */
// prettier-ignore
const FOOT_IN: Vec3[] = [[1.3, 0.8, -3.9], [1.05, 0, -1.8], [1.05, 0, 1.8], [1.1, 1.2, 3.7]];

// prettier-ignore
const FOOT_OUT: Vec3[] = [[-1.1, 1.1, 3.7], [-1.05, -0.1, 1.8], [-1.05, -0.1, -1.6], [-1.05, 0.5, -3.5]];

/** The head of a post loop, around both legs of the loop that was drawn through it. */
// prettier-ignore
export const COLLAR: Vec3[] = [
  [1.2, 5.6, 2.2], [1.2, 6.6, -0.3], [0.2, 7.1, -2.4], [-2, 7.2, -2.9], [-4.2, 7, -2.1], [-5, 6.4, 0],
  [-4.1, 5.3, 2.4],
];

// prettier-ignore
const COLLAR_RISE: Vec3[] = [[-0.9, 4, -3.9], [-0.8, 5.1, -2.2], [-0.8, 6.2, -0.5], [-1.1, 7.9, -0.5]];

// prettier-ignore
const COLLAR_EXIT: Vec3[] = [[-2.5, 7.8, 0.9], [-2.9, 6.1, -0.2], [-3.2, 5, -2.2], [-4.2, 4.6, -3.9]];

/** A yarn over: one turn around the legs that come up through COLLAR, then down across the post's front. */
// prettier-ignore
const WRAP: Vec3[] = [
  [-0.2, 9.4, -2.9], [-2.6, 9.3, -2.6], [-4.7, 8.7, -0.7], [-4.2, 8.4, 2.2], [-1.8, 7.9, 3.5], [1.2, 6.4, 4.2],
  [3.3, 4.6, 2.6], [3.5, 3.4, 0],
];

const HOLE: Vec3 = [0, 0, 0];

function raisePath(path: Vec3[], height: number): Vec3[] {
  return translatePath(path, [0, height, 0]);
}

/** A loop pulled up through the hole at the origin, with its collar `height` above a single crochet's. */
function getPulledLoop(leadIn: Vec3, height: number): PostLoop {
  const legY = 3.3 + 0.4 * height;
  return {
    path: [leadIn, ...FOOT_IN, [1.2, legY, 3.9], ...raisePath(COLLAR, height), [-2.2, legY, 4], ...FOOT_OUT],
    hookPosition: {center: [-1, 10.5 + 1.6 * height, 3.5], base: [0, 2, 3.8]},
    hole: HOLE,
  };
}

export const SINGLE_CROCHET: StitchShape = {
  crown: [-2, 9.5, 0],
  postLoops: [getPulledLoop([3.4, 3, -4.5], 0)],
  rise: [[-1.1, 2.1, -4.3], ...COLLAR_RISE],
  exit: COLLAR_EXIT,
};

export const HALF_DOUBLE_CROCHET: StitchShape = {
  crown: [-2, 14.6, 0],
  postLoops: [{path: [[3, 10.2, -4.1], ...raisePath(WRAP, 2.8)]}, getPulledLoop([2.8, 4.2, -3.2], 2.8)],
  rise: [[-1.1, 3, -4.4], ...raisePath(COLLAR_RISE, 2.8), [-1.6, 12.6, -0.8]],
  exit: [[-2.2, 12.6, 1.1], ...raisePath(COLLAR_EXIT, 2.8)],
};

// prettier-ignore
export const DOUBLE_CROCHET: StitchShape = {
  crown: [-2, 20.5, 0],
  postLoops: [
    {path: [[2.8, 13.6, -3.9], ...raisePath(WRAP, 2.6)]},
    getPulledLoop([2.8, 4.2, -3.2], 2.6),
    {
      path: [
        [-1.1, 3, -4.4], ...raisePath(COLLAR_RISE, 2.6), [-0.3, 12.8, 0.8], [0.6, 14.6, 2.4],
        ...raisePath(COLLAR, 11), [-3.1, 13.6, 2], ...raisePath(COLLAR_EXIT, 2.6).slice(0, -1), [-3.4, 8, -4.3],
      ],
      hookPosition: {center: [-2, 21, 3], base: [-2, 12, 0.5]},
    },
  ],
  rise: [[-2.8, 10.2, -5.1], [-1.7, 12.8, -4.9], ...raisePath(COLLAR_RISE, 11)],
  exit: raisePath(COLLAR_EXIT, 11),
};

/** One of two single crochets in the same hole. `side` is 1 for the first, on the right, and -1 for the second. */
function getIncreaseStitch(side: 1 | -1): StitchShape {
  const offset: Vec3 = [3.7 * side, 1.2, 0];
  // Four strands share the hole. Each loop's first leg lies above its second, as the hook draws them through.
  const inOffset: Vec3 = [1.4 * side - 0.5, 1.6, 0];
  const outOffset: Vec3 = [1.3 * side + 0.65, -0.2, 0];
  const legX = 2.8 * side;
  const path: Vec3[] = [
    [1.6 + legX, 4, -4.6],
    ...translatePath(FOOT_IN, inOffset),
    [1.2 + legX, 4.8, 3.9],
    ...translatePath(COLLAR, offset),
    [-2.2 + legX, 4.8, 4],
    ...translatePath(FOOT_OUT, outOffset),
  ];
  return {
    crown: addVectors(SINGLE_CROCHET.crown, offset),
    holeStretch: 2,
    postLoops: [
      {
        path,
        hookPosition: {center: [legX - 2, 11, 3.5], base: [1.8 * side, 2, 3.8]},
        hole: [side - 0.9, 0.5 - 0.2 * side, 0],
      },
    ],
    rise: [[legX - 1.1, 3.6, -4.3], ...translatePath(COLLAR_RISE, offset)],
    exit: translatePath(COLLAR_EXIT, offset),
  };
}

export const FIRST_OF_INCREASE = getIncreaseStitch(1);
export const SECOND_OF_INCREASE = getIncreaseStitch(-1);

const DECREASE_COLLAR_OFFSET: Vec3 = [-4.5, -0.6, 0];
const SECOND_HOLE: Vec3 = [-STITCH_WIDTH, 0, 0];

/** Two single crochets together. The loop from the first hole crosses in front of the loop from the second. */
// prettier-ignore
export const DECREASE: StitchShape = {
  crown: [-6.5, 10.8, 0],
  postLoops: [
    {
      ...SINGLE_CROCHET.postLoops[0],
      path: [
        [2.6, 2.9, -4.5], ...FOOT_IN, [0.6, 3.7, 3.8], [-1, 6.4, 2], [-2.8, 8.1, -1], [-4.6, 8.6, -2.7],
        [-7, 8.6, -2.7], [-9.2, 7.9, -0.8], [-8.7, 7.7, 2.1], [-6.1, 7, 3.7], [-3.7, 5, 4.6], [-2, 2.9, 4.4],
        ...FOOT_OUT,
      ],
    },
    {
      path: [
        [-2.6, 1.6, -4.9], [-5.4, 1.8, -4.8], ...translatePath(FOOT_IN, SECOND_HOLE), [-6.4, 3.2, 3.8],
        ...translatePath(COLLAR, DECREASE_COLLAR_OFFSET).slice(0, -1), [-9.7, 4.8, 2.4], [-10.1, 3, 4],
        ...translatePath(FOOT_OUT, SECOND_HOLE),
      ],
      hookPosition: {center: [-7, 11, 3], base: [-STITCH_WIDTH, 2, 3.8]},
      hole: SECOND_HOLE,
    },
  ],
  rise: [[-9.4, 2.3, -5], [-7.4, 3.6, -5], ...translatePath(COLLAR_RISE, DECREASE_COLLAR_OFFSET).slice(1), [-6.1, 9, -0.8]],
  exit: [[-6.7, 9, 1.1], ...translatePath(COLLAR_EXIT, DECREASE_COLLAR_OFFSET).slice(0, -1), [-9.9, 4.5, -3.6]],
};

// prettier-ignore
export const SLIP_STITCH: StitchShape = {
  crown: [-0.5, 5.8, 2.5],
  liveLoopOffset: [0, 6.8, 0.5],
  postLoops: [],
  rise: [[4.9, 0.7, -5.1], [2.8, 0.3, -4.7], [1.4, 0, -3.2], ...FOOT_IN.slice(1), [0.9, 3.2, 3.5], [0.1, 4.3, 1.9]],
  exit: [[-1, 3.4, 4], ...FOOT_OUT.slice(0, -1), [-1.5, 0.1, -3.6]],
};

/** The origin is between the V and the bump on the chain's back. */
// prettier-ignore
export const CHAIN: StitchShape = {
  crown: [-3.75, 1, 0],
  postLoops: [],
  rise: [[2.5, -2.3, 0.2], [-0.8, -2.2, -0.3], [-3, -0.9, -0.9]],
  exit: [[-3.2, -0.8, 1.1], [-4.6, -2.1, 1]],
};

/** The stitch encircles only the back loop of the V below, so it is thinner at its foot and stands behind. */
function moveToBackLoop([x, y, z]: Vec3): Vec3 {
  return [x, y, z * MathUtils.lerp(0.55, 1, MathUtils.smoothstep(y, 2.5, 6)) - 2];
}

export const BACK_LOOP_SINGLE_CROCHET: StitchShape = {
  crown: moveToBackLoop(SINGLE_CROCHET.crown),
  postLoops: [
    {
      path: SINGLE_CROCHET.postLoops[0].path.map(moveToBackLoop),
      hookPosition: {center: [-1, 10.5, 1.5], base: [0, 2, 0]},
      hole: [0, 1.8, -0.5],
    },
  ],
  rise: SINGLE_CROCHET.rise.map(moveToBackLoop),
  exit: SINGLE_CROCHET.exit.map(moveToBackLoop),
};
