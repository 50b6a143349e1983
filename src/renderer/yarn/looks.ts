import {YARN_RADIUS} from '@engine/dimensions';

import type {YarnLook} from '@constants/looks';

/** Compiled into the yarn shaders as constants. Lengths are in yarn radii. */
export type YarnParameters = {
  RADIUS: number;
  PLY_COUNT: number;
  /** The length of yarn in which a ply makes one turn. */
  PLY_PITCH: number;
  /** The depth of the groove between plies, as a fraction of RADIUS. */
  GROOVE_DEPTH: number;
  FIBER_CONTRAST: number;
  /** The strength of the highlight along the fibres. */
  LUSTER: number;
  /** The opacity of loose fibres at the surface, and their reach beyond it. */
  FUZZ_OPACITY: number;
  FUZZ_LENGTH: number;
};

export const YARN_PARAMETERS: Record<YarnLook, YarnParameters> = {
  wool: {
    RADIUS: YARN_RADIUS,
    PLY_COUNT: 3,
    PLY_PITCH: 11,
    GROOVE_DEPTH: 0.2,
    FIBER_CONTRAST: 0.6,
    LUSTER: 0.03,
    FUZZ_OPACITY: 1,
    FUZZ_LENGTH: 0.9,
  },
  cotton: {
    RADIUS: 0.92 * YARN_RADIUS,
    PLY_COUNT: 5,
    PLY_PITCH: 6,
    GROOVE_DEPTH: 0.1,
    FIBER_CONTRAST: 0.15,
    LUSTER: 0.2,
    FUZZ_OPACITY: 0,
    FUZZ_LENGTH: 0.1,
  },
  mohair: {
    RADIUS: 0.55 * YARN_RADIUS,
    PLY_COUNT: 2,
    PLY_PITCH: 7,
    GROOVE_DEPTH: 0.16,
    FIBER_CONTRAST: 0.5,
    LUSTER: 0.12,
    FUZZ_OPACITY: 1,
    FUZZ_LENGTH: 2.1,
  },
  chunky: {
    RADIUS: 1.32 * YARN_RADIUS,
    PLY_COUNT: 2,
    PLY_PITCH: 19,
    GROOVE_DEPTH: 0.26,
    FIBER_CONTRAST: 0.7,
    LUSTER: 0.02,
    FUZZ_OPACITY: 0.9,
    FUZZ_LENGTH: 0.8,
  },
};
