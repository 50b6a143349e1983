// The control points of a piece's edges, in the frame of a knit node whose course runs toward +x.
import {HEADS, type Shape} from './loopShape';

/** From the free end to the last cast-on node. */
export const CAST_ON_TAIL: Shape = [
  [11, -19, 0],
  [10.5, -13, 0.6],
  [8, -7.8, 0.3],
  [3.8, -5.2, 0.2],
];

/** A long-tail cast-on's thumb loop runs against its course, and its legs cross below an ordinary head. */
export const THUMB_LOOP_ENTRY: Shape = [[-0.32, -4, 0.37]];
export const THUMB_LOOP_HEAD: Shape = HEADS[0][0];
export const THUMB_LOOP_EXIT: Shape = [
  [0.3, -4.28, 2.41],
  [-3.82, -5.18, 1.11],
];

/** Joins the first thumb loop to the first cast-on loop. */
export const CAST_ON_TURN: Shape = [[-4.31, -3.6, -0.96]];

/** Between two courses the yarn rounds the last node of one and then reaches the first node of the next. */
export const SELVEDGE_EXIT: Shape = [[5.28, 0.77, -1.44]];
export const SELVEDGE_ENTRY: Shape = [[-4.47, -3.34, -1.42]];
