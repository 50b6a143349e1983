// The stitches that follow a closed magic ring, in work coordinates.
import {MathUtils} from 'three';

import {addVectors, type Vec3} from '@engine/vec3';

import type {Stitch} from '../crochet/stitchPaths';
import {
  FIRST_OF_INCREASE,
  SECOND_OF_INCREASE,
  SINGLE_CROCHET,
  type StitchShape,
} from '../crochet/stitchShapes';
import {getPolarAngle, getPolarPoint, unwrapAngle} from './polar';
import {TOP_TILT} from './ringShapes';

/** From a crown to the hole under its V, which is longer in a round than in a row. */
const HOLE_OFFSET: Vec3 = [5, -0.6, 0];
/** Stitches grow taller through a round, so that its edge is a spiral and not a circle with a step. */
const FIRST_HEIGHT_SCALE = 0.87;
const HEIGHT_SCALE_PER_STITCH = 0.003;
/** A round's first V climbs from the end of the round below at this slope. */
const RAMP_SLOPE = 0.4;
/** Its loops bow out by this much, which leaves a hole between them and the stitch's post. */
const RAMP_BULGE = 3.2;

interface Round {
  /** The shapes worked into each stitch below, for as much of the round as the lesson makes. */
  shapesByHole: StitchShape[][];
  firstCrownAngle: number;
  crownPitch: number;
}

const INCREASE = [FIRST_OF_INCREASE, SECOND_OF_INCREASE];
const [FIRST_LOOP, SECOND_LOOP] = INCREASE.map(({postLoops}) => postLoops[0]);

/** Its yarn arrives from round 1 behind the securing chain. */
const FIRST_AFTER_RING: StitchShape = {
  ...FIRST_OF_INCREASE,
  postLoops: [{...FIRST_LOOP, path: [[6.3, 0, -6.8], ...FIRST_LOOP.path]}],
};

/** Its loop is pulled up higher, so that the hook's tip passes over the marker. */
const LAST_BEFORE_MARKER: StitchShape = {
  ...SECOND_OF_INCREASE,
  postLoops: [{...SECOND_LOOP, hookPosition: {center: [-3.5, 14.5, 3.5], base: [-1.8, 2, 3.8]}}],
};

export const ROUND_TWO: Round = {
  shapesByHole: [
    [FIRST_AFTER_RING, SECOND_OF_INCREASE],
    INCREASE,
    INCREASE,
    INCREASE,
    INCREASE,
    [FIRST_OF_INCREASE, LAST_BEFORE_MARKER],
  ],
  firstCrownAngle: 0.86,
  crownPitch: 0.505,
};

export const ROUND_THREE: Round = {
  shapesByHole: [[SINGLE_CROCHET], INCREASE],
  firstCrownAngle: 2 * Math.PI + 0.64,
  crownPitch: 0.345,
};

export interface SpiralStitch extends Stitch {
  below: Stitch;
  /** It keeps rising from round to round. */
  holeAngle: number;
}

/** Returns the hole under a stitch's V. */
export function getHolePoint({shape, transformPoint}: Stitch): Vec3 {
  return transformPoint(addVectors(shape.crown, HOLE_OFFSET));
}

function bendIntoRamp({crown: [crownX, crownY]}: StitchShape, [x, y, z]: Vec3): Vec3 {
  const drop = RAMP_SLOPE * (x - crownX) * MathUtils.smoothstep(y, crownY / 2, crownY);
  const bulge = RAMP_BULGE * MathUtils.smoothstep(x - crownX, 1, 3) * MathUtils.smoothstep(y - crownY, 0, 1);
  return [x + bulge, y - drop, z];
}

/** Stands `shape` on `below`, leaning so that the crowns of `round` are evenly spaced. */
function createSpiralStitch(
  round: Round,
  stitchIndex: number,
  shape: StitchShape,
  below: Stitch,
): SpiralStitch {
  const crownAngle = round.firstCrownAngle + stitchIndex * round.crownPitch;
  const heightScale = FIRST_HEIGHT_SCALE + stitchIndex * HEIGHT_SCALE_PER_STITCH;
  const hole = getHolePoint(below);
  const holeAngle = unwrapAngle(getPolarAngle(hole), crownAngle);
  const getRadius = (y: number): number => Math.hypot(hole[0], hole[1]) + heightScale * y;
  const [crownX, crownY] = shape.crown;
  const lean = crownAngle - holeAngle + crownX / getRadius(crownY);
  return {
    shape,
    below,
    holeAngle,
    transformPoint(point) {
      const [x, y, z] = stitchIndex === 0 ? bendIntoRamp(shape, point) : point;
      const angle = holeAngle + (lean * y) / crownY - x / getRadius(y);
      return getPolarPoint(getRadius(y) - TOP_TILT * z, angle, z);
    },
  };
}

/** Returns the stitches of `round` that are worked into `stitchesBelow`. */
export function createRound(round: Round, stitchesBelow: Stitch[]): SpiralStitch[] {
  return round.shapesByHole
    .flatMap((shapes, holeIndex) => shapes.map(shape => ({shape, below: stitchesBelow[holeIndex]})))
    .map(({shape, below}, stitchIndex) => createSpiralStitch(round, stitchIndex, shape, below));
}
