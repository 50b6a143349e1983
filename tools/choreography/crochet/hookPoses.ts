export interface HookDirection {
  yaw: number;
  pitch: number;
}

export const HOOK_DIRECTIONS = {
  /** Between movements, in front of the working yarn. */
  carry: {yaw: 0.4, pitch: 0.1},
  /** Passing under the working yarn. */
  dip: {yaw: 0.55, pitch: 0.3},
  draw: {yaw: 0.7, pitch: 0.18},
  /** On the way from the top of the last stitch to the front of the next hole. */
  lower: {yaw: 0.4, pitch: 0.4},
  approach: {yaw: 0.85, pitch: 0.5},
  insert: {yaw: 1.25, pitch: 0.1},
  /** Down into the middle of a top V. */
  insertBackLoop: {yaw: 1.25, pitch: 0.6},
  /** With the handle clear of the finished stitches. */
  reveal: {yaw: 0.1, pitch: 0.3},
} satisfies Record<string, HookDirection>;

/** The throat faces up and slightly toward the crocheter. */
export const OPEN_ROLL = 0.5;

/** The throat faces down and slightly toward the crocheter. */
export const DRAW_ROLL = 2.7;
