import fitted from './stitchSizes.json';

/** Hand-knitted stockinette, which is 1.25 times as wide as it is tall. */
export const STITCH_WIDTH = 6;
export const STITCH_HEIGHT = 4.8;

/** What each feature adds to a gap along a course or to a rise along a wale, in yarn radii. */
export interface SizeTerms {
  /** Where a wale changes face, as in garter stitch, and on the rises next to that. */
  ridgeGap: number;
  ridgeRise: number;
  weltRise: number;
  /** Where a course changes face for one row, or at the end of a taller column. */
  seedGap: number;
  seedRise: number;
  mossGap: number;
  mossRise: number;
  /** Replaces those two gaps between runs of several stitches, as in diagonals and checks. */
  blockGap: number;
  /** Subtracted where columns of opposite faces meet, again if they are wide, and from the gaps next to that. */
  ribFold: number;
  wideRibFold: number;
  ribCurl: number;
  ribRise: number;
  eyeletGap: number;
  eyeletRise: number;
  eyeletChildRise: number;
  /** Per parent after the first. */
  decreaseGap: number;
  decreaseRise: number;
  /** Per stitch of a cable, how far its two groups overlap. */
  crossingOverlap: number;
  crossingRise: number;
}

/** Fitted to measured swatches by `npm run templates`. */
export const SIZE_TERMS: SizeTerms = fitted.terms;
