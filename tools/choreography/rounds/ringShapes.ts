// A magic ring with its securing chain and round 1, in work coordinates, at any stage of closing. The round's
// last stitch is at angle 0 and does not move while the ring closes. The closed ring is centered on the origin.
import {MathUtils} from 'three';

import {addVectors, type Vec3} from '@engine/vec3';

import {
  getSequencePaths,
  getStitchPaths,
  type PointTransform,
  type Stitch,
  type StitchEnd,
} from '../crochet/stitchPaths';
import {COLLAR, SINGLE_CROCHET, type StitchShape} from '../crochet/stitchShapes';
import type {FabricLayout} from '../crochet/CrochetFabric';
import {getPolarPoint} from './polar';

const RING_STITCH_COUNT = 6;
export const OPEN_RING: RingState = {radius: 13, closure: 0};
export const CLOSED_RING: RingState = {radius: 5.4, closure: 1};
/** The ring and the tail lie side by side, at this z and its negative. The tail is behind. */
export const STRAND_Z = 1.05;
/** The y of both strands in a stitch's coordinates. */
const STRAND_Y = 2.1;

const OPEN_PITCH = 0.5;
/** On the closed ring the chain's foot takes as much room as a stitch's, but the tops close over the chain. */
const CLOSED_FOOT_PITCH = (2 * Math.PI) / (RING_STITCH_COUNT + 1);
const CLOSED_TOP_PITCH = 1.02;
const CLOSED_CHAIN_PITCH = 0.72;
/** The slope by which a V's back loop stands above its front loop, so that the V faces the right side. */
export const TOP_TILT = 0.2;
/** Inside this radius a stitch narrows toward the center. Outside it keeps its width. */
const TAPER_RADIUS = 4.7;

/** The 14 legs do not fit side by side in the closed ring. These, counted from the chain's, fill its middle. */
const INNER_LEG_INDICES = [1, 5, 8, 12];
const INNER_LEG_Y = -2.2;

const CHAIN_INDEX = -1;
/** The closing ring squeezes the chain by these factors and pushes its head to the back. */
const CLOSED_CHAIN_WIDTH = 0.75;
const CLOSED_CHAIN_HEIGHT = 0.87;
const CLOSED_CHAIN_Z = -2.6;

/** In the chain's coordinates: the ring's end crosses over its start and leaves at the back. */
// prettier-ignore
const CROSSING: Vec3[] = [[0.8, STRAND_Y, STRAND_Z], [2.5, 3.3, 0.9], [3.2, 4.2, -1.05], [3, 3.6, -3]];

export interface RingState {
  /** The radius of the ring's own strand. */
  radius: number;
  /** 0 while the stitches are being made, 1 once the tail has been pulled tight. */
  closure: number;
}

export function getRingCenter({closure}: RingState): Vec3 {
  return [0, (1 - closure) * (CLOSED_RING.radius - OPEN_RING.radius), 0];
}

/** Returns the angle of a stitch's foot. The chain has `stitchIndex` -1. */
export function getFootAngle({closure}: RingState, stitchIndex: number = CHAIN_INDEX): number {
  return (stitchIndex + 1 - RING_STITCH_COUNT) * MathUtils.lerp(OPEN_PITCH, CLOSED_FOOT_PITCH, closure);
}

function getTopAngle(state: RingState, stitchIndex: number): number {
  const getPitch = (closedPitch: number): number => MathUtils.lerp(OPEN_PITCH, closedPitch, state.closure);
  if (stitchIndex === CHAIN_INDEX) return getTopAngle(state, 0) - getPitch(CLOSED_CHAIN_PITCH);
  return (stitchIndex + 1 - RING_STITCH_COUNT) * getPitch(CLOSED_TOP_PITCH);
}

function createPointTransform(state: RingState, stitchIndex: number): PointTransform {
  const footAngle = getFootAngle(state, stitchIndex);
  const topAngle = getTopAngle(state, stitchIndex);
  const center = getRingCenter(state);
  return ([x, y, z]) => {
    const topWeight = MathUtils.smoothstep(y, STRAND_Y, SINGLE_CROCHET.crown[1]);
    const radius = state.radius + y - STRAND_Y;
    const angle = MathUtils.lerp(footAngle, topAngle, topWeight) - x / Math.max(radius, TAPER_RADIUS);
    return addVectors(center, getPolarPoint(radius - TOP_TILT * topWeight * z, angle, z));
  };
}

/** A single crochet whose foot encircles two strands instead of a V. */
function getRingShape({closure}: RingState, stitchIndex: number): StitchShape {
  const [inY, outY] = [0, 1].map(side =>
    INNER_LEG_INDICES.includes(2 * (stitchIndex - CHAIN_INDEX) + side) ? closure * INNER_LEG_Y : 0,
  );
  // prettier-ignore
  const path: Vec3[] = [
    [2.2, 2.6, -4], [1.2, 0.9 + inY / 3, -3.3], [1.05, inY, -1.5], [1.05, inY, 1.7], [1.1, 1.1 + inY / 2, 3.3], [1.2, 3.3, 3.6],
    ...COLLAR,
    [-2, 3.3, 3.7], [-1.1, 1.1 + outY / 2, 3.3], [-1.05, outY, 1.7], [-1.05, outY, -1.5], [-1.05, 0.6 + outY / 3, -3.2],
  ];
  return {...SINGLE_CROCHET, postLoops: [{...SINGLE_CROCHET.postLoops[0], path, hole: [0, -2.6, 0]}]};
}

/** The securing chain. It is made like a single crochet, but with no loop on the hook before it, it has no V. */
export function getRingChain(state: RingState): Stitch {
  const {closure} = state;
  const transformPoint = createPointTransform(state, CHAIN_INDEX);
  return {
    shape: getRingShape(state, CHAIN_INDEX),
    transformPoint([x, y, z]) {
      const weight = closure * MathUtils.smoothstep(y, 3, 9);
      return transformPoint([
        x * MathUtils.lerp(1, CLOSED_CHAIN_WIDTH, closure),
        y * MathUtils.lerp(1, CLOSED_CHAIN_HEIGHT, weight),
        z + CLOSED_CHAIN_Z * weight,
      ]);
    },
  };
}

export function getRingStitches(state: RingState): Stitch[] {
  return Array.from({length: RING_STITCH_COUNT}, (_, stitchIndex) => ({
    shape: getRingShape(state, stitchIndex),
    transformPoint: createPointTransform(state, stitchIndex),
  }));
}

/** Returns what the chain continues from: the crossing, with no loop. */
export function getCrossingEnd(state: RingState): StitchEnd {
  return {backLeg: [], frontLeg: [], exit: CROSSING.map(getRingChain(state).transformPoint)};
}

/** Returns the layout of everything after the crossing. */
export function getRingLayout(state: RingState): FabricLayout {
  const {postLoops, rise, end} = getStitchPaths(getCrossingEnd(state), getRingChain(state));
  return {leadPaths: [...postLoops, rise], start: end, stitches: getRingStitches(state)};
}

/** Returns the path of each finished section after the crossing, in yarn order. */
export function getRestPaths(state: RingState): Vec3[][] {
  const {leadPaths, start, stitches} = getRingLayout(state);
  const {yarnPaths, end} = getSequencePaths(start, stitches);
  return [...leadPaths, ...yarnPaths, end.exit];
}
