// Where a loop's child lies relative to the loop's own node: its rise along the wale and its lean across it.
import {getCourseDirection, isBesideCrossing, type LoopGraph} from '../loopGraph';
import {MIN_STITCH_WIDTH} from './courseGauge';
import type {Relief} from './relief';

export const STITCH_HEIGHT = 4.7;
/** Of a loop whose two nodes have opposite faces, as in garter stitch. */
const RIDGE_HEIGHT = 3.7;
const EYELET_HEIGHT = 5.8;
/** Added for each crossing sinker beside the head, as in rib and seed stitch. */
const CROSSING_RISE = 0.4;
const DECREASE_RISE = 0.9;

const MIN_STITCH_HEIGHT = 4.35;
const MIN_RIDGE_HEIGHT = 3.5;
const MIN_EYELET_HEIGHT = 5.1;
const MIN_CROSSING_RISE = 0.25;
/** For each extra head in the loop's two nodes. */
const MIN_RISE_PER_LAYER = 0.22;
/** Per unit of depth by which a leg dives behind the face of its own node or of its child's. */
const MIN_RISE_PER_DIVE = 0.35;

/** Leaning legs lie closer together, so lean beyond each threshold adds to the least rise. */
const FREE_LEAN = 1;
const RISE_PER_LEAN = 0.38;
const CROSSING_RISE_PER_LEAN = 0.6;
const LONG_LEAN = MIN_STITCH_WIDTH;
const RISE_PER_LONG_LEAN = 0.85;

/** The top loop of a single decrease is the more upright of the two. By layer. */
const DECREASE_LEAN_FACTORS = [0.7, 1.3];

/** Bounds getMinHeight where raising a rotated loop adds nearly as much lean as rise. */
const MIN_RISE_PER_HEIGHT = 0.4;

/** Arrays are indexed by loopIndex. A lean is positive toward +x. */
export interface WaleGauge {
  rises: Float32Array;
  leans: Float32Array;
  minRises: Float32Array;
  risesPerLean: Float32Array;
}

export function getMinRise(
  {minRises, risesPerLean}: WaleGauge,
  loopIndex: number,
  absoluteLean: number,
): number {
  if (absoluteLean <= FREE_LEAN) return minRises[loopIndex];
  const rise = minRises[loopIndex] + (absoluteLean - FREE_LEAN) * risesPerLean[loopIndex];
  return absoluteLean > LONG_LEAN ? rise + (absoluteLean - LONG_LEAN) * RISE_PER_LONG_LEAN : rise;
}

/** Solves rise = intercept + slope * lean for the height of a rotated loop whose child is deltaX away. */
function solveHeight(intercept: number, slope: number, deltaX: number, sine: number, cosine: number): number {
  const rate = cosine - slope * sine;
  return (
    (intercept + deltaX * (sine + slope * cosine)) / (rate > MIN_RISE_PER_HEIGHT ? rate : MIN_RISE_PER_HEIGHT)
  );
}

/** Returns the least y distance to a loop's child that satisfies each linear piece of getMinRise. */
export function getMinHeight(
  {minRises, risesPerLean}: WaleGauge,
  loopIndex: number,
  deltaX: number,
  sine: number,
): number {
  const cosine = Math.sqrt(1 - sine * sine);
  const slope = risesPerLean[loopIndex];
  const intercept = minRises[loopIndex] - FREE_LEAN * slope;
  const longSlope = slope + RISE_PER_LONG_LEAN;
  const longIntercept = intercept - LONG_LEAN * RISE_PER_LONG_LEAN;
  return Math.max(
    solveHeight(minRises[loopIndex], 0, deltaX, sine, cosine),
    solveHeight(intercept, slope, deltaX, sine, cosine),
    solveHeight(intercept, -slope, deltaX, sine, cosine),
    solveHeight(longIntercept, longSlope, deltaX, sine, cosine),
    solveHeight(longIntercept, -longSlope, deltaX, sine, cosine),
  );
}

function measureLoop(graph: LoopGraph, relief: Relief, gauge: WaleGauge, loopIndex: number): void {
  const {courseIndices, children, faces, firstParents, layers, parentCounts} = graph;
  const childIndex = children[loopIndex];
  const face = faces[loopIndex];
  const headCount = parentCounts[childIndex];
  const isRidge = face === -faces[childIndex];
  const crossingCount =
    Number(isBesideCrossing(graph, childIndex, -1)) + Number(isBesideCrossing(graph, childIndex, 1));
  const height = face === 0 ? EYELET_HEIGHT : isRidge ? RIDGE_HEIGHT : STITCH_HEIGHT;
  gauge.rises[loopIndex] = height + crossingCount * CROSSING_RISE + (headCount > 1 ? DECREASE_RISE : 0);

  const dive = Math.max(relief.footDives[loopIndex], relief.headDives[loopIndex], 0);
  gauge.minRises[loopIndex] =
    (face === 0 ? MIN_EYELET_HEIGHT : isRidge ? MIN_RIDGE_HEIGHT : MIN_STITCH_HEIGHT) +
    (headCount + (parentCounts[loopIndex] || 1) - 2) * MIN_RISE_PER_LAYER +
    (crossingCount > 0 ? MIN_CROSSING_RISE : 0) +
    dive * MIN_RISE_PER_DIVE;
  gauge.risesPerLean[loopIndex] = crossingCount > 0 ? CROSSING_RISE_PER_LEAN : RISE_PER_LEAN;

  if (headCount === 1) return;
  const middleIndex = firstParents[childIndex] - (headCount - 1) / 2;
  const lean = (middleIndex - loopIndex) * getCourseDirection(courseIndices[loopIndex]) * MIN_STITCH_WIDTH;
  gauge.leans[loopIndex] = headCount === 2 ? lean * DECREASE_LEAN_FACTORS[layers[loopIndex]] : lean;
}

export function measureWaleGauge(graph: LoopGraph, relief: Relief): WaleGauge {
  const closedLoopCount = graph.courseStarts[graph.courseCount - 1];
  const gauge = {
    rises: new Float32Array(closedLoopCount),
    leans: new Float32Array(closedLoopCount),
    minRises: new Float32Array(closedLoopCount),
    risesPerLean: new Float32Array(closedLoopCount),
  };
  for (let loopIndex = 0; loopIndex < closedLoopCount; loopIndex++)
    measureLoop(graph, relief, gauge, loopIndex);
  return gauge;
}
