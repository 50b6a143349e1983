// How far apart adjacent nodes of a course lie: at rest, and at the least.
import {getFaceStep, NO_LOOP, type LoopGraph} from '../loopGraph';
import type {Relief} from './relief';

export const STITCH_WIDTH = 6;
export const MIN_STITCH_WIDTH = 5.8;

/** From a yarn over to its neighbour. */
const EYELET_GAP = 8;
const MIN_EYELET_GAP = 7;
/** Added between the nodes under a yarn over, and on each side of the node above it. */
const BELOW_EYELET_GAP = 2.6;
const ABOVE_EYELET_GAP = 1;

/** Added where the wale changes face, as in garter stitch. */
const RIDGE_GAP = 0.3;
/** Added where the sinker crosses from one face to the other. */
const CROSSING_GAP = 0.6;
/** Added for each extra head in the two nodes, and doubled at a crossing. */
const GAP_PER_LAYER = 0.3;
const GAP_PER_LEAN = 0.04;
const CROSSING_GAP_PER_LEAN = 0.35;

/** A knit column slides in front of the purl column beside it, in proportion to the depth between them. */
const MIN_OVERLAP_DEPTH = 1.3;
const OVERLAP_PER_DEPTH = 0.7;
const MAX_OVERLAP = 2.2;
/** The courses above and below limit the overlap too, but are allowed this much less depth. */
const ADJACENT_DEPTH_ALLOWANCE = 0.5;
const LAYER_DEPTH = 1.5;

/** The lean of the outermost loops where a rib flares into wider fabric. */
const FLARE_LEAN = 1.1;

/** Each entry describes the gap from loopIndex to loopIndex + 1. */
export interface CourseGauge {
  gaps: Float32Array;
  minGaps: Float32Array;
  /** Added to the least gap per unit of lean of the adjacent loops. */
  gapsPerLean: Float32Array;
}

/** Returns the free depth between the facing sides of two nodes. Nodes beyond an edge set no limit. */
function getFreeDepth(
  {parentCounts}: LoopGraph,
  {z, courseSlopes}: Relief,
  knitIndex: number,
  purlIndex: number,
): number {
  if (knitIndex === NO_LOOP) return Infinity;
  if (Math.abs(knitIndex - purlIndex) !== 1) return 0;
  const tiltDepth =
    ((courseSlopes[knitIndex] + courseSlopes[purlIndex]) * (knitIndex - purlIndex) * STITCH_WIDTH) / 3;
  const layerDepth = Math.abs(parentCounts[knitIndex] + parentCounts[purlIndex] - 2) * LAYER_DEPTH;
  return z[knitIndex] - z[purlIndex] - tiltDepth - layerDepth;
}

function getOverlap(graph: LoopGraph, relief: Relief, knitIndex: number, purlIndex: number): number {
  const {children, firstParents} = graph;
  const depth = Math.min(
    getFreeDepth(graph, relief, knitIndex, purlIndex),
    getFreeDepth(graph, relief, children[knitIndex], children[purlIndex]) + ADJACENT_DEPTH_ALLOWANCE,
    getFreeDepth(graph, relief, firstParents[knitIndex], firstParents[purlIndex]) + ADJACENT_DEPTH_ALLOWANCE,
  );
  return Math.min(Math.max(depth - MIN_OVERLAP_DEPTH, 0) * OVERLAP_PER_DEPTH, MAX_OVERLAP);
}

function measureGap(graph: LoopGraph, relief: Relief, gauge: CourseGauge, loopIndex: number): void {
  const {children, faces, firstParents, parentCounts} = graph;
  const nextIndex = loopIndex + 1;
  const step = getFaceStep(graph, loopIndex, nextIndex);
  const isEyelet = faces[loopIndex] === 0 || faces[nextIndex] === 0;
  const layerGap = ((parentCounts[loopIndex] || 1) + (parentCounts[nextIndex] || 1) - 2) * GAP_PER_LAYER;
  let minGap = (isEyelet ? MIN_EYELET_GAP : MIN_STITCH_WIDTH) + layerGap;
  let gap = isEyelet ? EYELET_GAP : STITCH_WIDTH;
  if (step !== 0) {
    const knitIndex = step > 0 ? nextIndex : loopIndex;
    minGap += layerGap + CROSSING_GAP - getOverlap(graph, relief, knitIndex, knitIndex - step);
    gap = minGap;
  }
  if (getFaceStep(graph, loopIndex, children[loopIndex]) !== 0) gap += RIDGE_GAP;
  if (faces[firstParents[loopIndex]] === 0 || faces[firstParents[nextIndex]] === 0) gap += ABOVE_EYELET_GAP;
  if (children[loopIndex] !== NO_LOOP) {
    // The loops between two children are yarn overs. The count is -1 within a decrease, which draws tight.
    const yarnOverCount = children[loopIndex] - children[nextIndex] - 1;
    gap = yarnOverCount < 0 ? minGap : gap + yarnOverCount * BELOW_EYELET_GAP;
  }
  gauge.minGaps[loopIndex] = minGap;
  gauge.gaps[loopIndex] = gap > minGap ? gap : minGap;
  gauge.gapsPerLean[loopIndex] = step === 0 ? GAP_PER_LEAN : CROSSING_GAP_PER_LEAN;
}

/** Stretches a course toward an adjacent one, whose nodes `neighbours` gives, until no loop leans far. */
function flareCourse(
  {courseStarts}: LoopGraph,
  gaps: Float32Array,
  courseIndex: number,
  neighbours: Int32Array,
): void {
  const startIndex = courseStarts[courseIndex];
  const deficits = new Float32Array(courseStarts[courseIndex + 1] - 1 - startIndex);
  let lean = 0;
  let minLean = 0;
  let maxLean = 0;
  for (let offset = 0; offset < deficits.length; offset++) {
    // The adjacent course runs the other way, so its gap is stored at the neighbour of this gap's second node.
    const neighbourIndex = neighbours[startIndex + offset + 1];
    if (neighbourIndex === NO_LOOP) continue;
    deficits[offset] =
      Math.min(gaps[neighbourIndex], STITCH_WIDTH) - Math.min(gaps[startIndex + offset], STITCH_WIDTH);
    lean += deficits[offset];
    if (lean < minLean) minLean = lean;
    if (lean > maxLean) maxLean = lean;
  }
  if (maxLean - minLean <= 2 * FLARE_LEAN) return;
  const stretch = 1 - (2 * FLARE_LEAN) / (maxLean - minLean);
  for (let offset = 0; offset < deficits.length; offset++) {
    if (deficits[offset] > 0) gaps[startIndex + offset] += deficits[offset] * stretch;
  }
}

export function measureCourseGauge(graph: LoopGraph, relief: Relief): CourseGauge {
  const {loopCount, courseCount, courseStarts, children, firstParents} = graph;
  const gauge = {
    gaps: new Float32Array(loopCount).fill(STITCH_WIDTH),
    minGaps: new Float32Array(loopCount),
    gapsPerLean: new Float32Array(loopCount),
  };
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < lastIndex; loopIndex++) {
      measureGap(graph, relief, gauge, loopIndex);
    }
    flareCourse(graph, gauge.gaps, courseIndex, firstParents);
  }
  for (let courseIndex = courseCount - 2; courseIndex >= 0; courseIndex--) {
    flareCourse(graph, gauge.gaps, courseIndex, children);
  }
  return gauge;
}
