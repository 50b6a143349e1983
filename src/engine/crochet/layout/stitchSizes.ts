// The sizes of relaxed crochet, in yarn radii.
import {
  CROCHET_STITCH_IDS,
  CROCHET_STITCHES,
  type BasicStitchId,
  type CrochetStitchId,
} from '@pattern/crochet/registry';

export const STITCH_WIDTH = 6.7;
export const CHAIN_WIDTH = 5.8;
/** The number of posts that one chain holds before its loop widens. */
export const CHAIN_CAPACITY = 4;
/** The distance along a V from its crown to the opening under it. */
export const OPENING_OFFSET = 2.7;
/** The thickness of each loop in a stack that one yarn over closes. */
export const LAYER_HEIGHT = 1.3;

/** A circle lies flat if each round adds 2π × height / width stitches: 6 in sc, 9 in hdc, 13 in dc and 19 in tr. */
const BASIC_HEIGHTS: Record<BasicStitchId, number> = {sc: 6.4, hdc: 9.4, dc: 14, tr: 19.8, dtr: 25.6};
const SLIP_STITCH_HEIGHT = 4.6;
const HEIGHT_PER_JOINED_POST = 0.7;

/** The distance from the Vs of the course below to the stitch's crown. */
export const STITCH_HEIGHTS = Object.fromEntries(
  CROCHET_STITCH_IDS.map(stitchId => {
    const {baseId, targetCount} = CROCHET_STITCHES[stitchId];
    const height = baseId
      ? BASIC_HEIGHTS[baseId] + HEIGHT_PER_JOINED_POST * (targetCount - 1)
      : SLIP_STITCH_HEIGHT;
    return [stitchId, height];
  }),
) as Record<CrochetStitchId, number>;
