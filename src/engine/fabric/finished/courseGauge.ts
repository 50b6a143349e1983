// How far apart adjacent nodes of a course lie: at rest, and at the least.
import {getFaceStep, NO_LOOP, type LoopGraph} from '../loopGraph';
import type {Relief} from './relief';

export const STITCH_WIDTH = 6;
export const MIN_STITCH_WIDTH = 5.8;

/** Added on each side of a yarn over, at rest and at the least. */
const EYELET_GAP = 2;
const MIN_EYELET_GAP = 1.2;
/** Added between the nodes under a yarn over, and on each side of the node above it. */
const BELOW_EYELET_GAP = 1.2;
const ABOVE_EYELET_GAP = 1;
/** This many yarn overs open fully in one course. Any more share the same total width. */
const OPEN_EYELET_COUNT = 3;
const OPEN_EYELETS_PER_LOOP = 0.22;

/** Added where the wale changes face, as in garter stitch. */
const RIDGE_GAP = 0.3;
/** Added where the sinker crosses from one face to the other. */
const CROSSING_GAP = 0.5;
/** Added for each extra head in the two nodes, and doubled at a crossing. */
const GAP_PER_LAYER = 0.45;
const GAP_PER_LEAN = 0.04;
const CROSSING_GAP_PER_LEAN = 0.35;

/** A knit column slides in front of the purl column beside it, in proportion to the depth between them. */
const MIN_OVERLAP_DEPTH = 1.3;
const OVERLAP_PER_DEPTH = 0.7;
const MAX_OVERLAP = 2.2;
/** The courses above and below limit the overlap too, but are allowed this much less depth. */
const ADJACENT_DEPTH_ALLOWANCE = 1;
const LAYER_DEPTH = 1.5;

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

/** Returns how far each course's eyelets open, in [0, 1]. */
function getEyeletOpenings({courseCount, courseStarts, faces}: LoopGraph): number[] {
  return Array.from({length: courseCount}, (_, courseIndex) => {
    const courseFaces = faces.subarray(courseStarts[courseIndex], courseStarts[courseIndex + 1]);
    const yarnOverCount = courseFaces.filter(face => face === 0).length;
    return Math.min((OPEN_EYELET_COUNT + courseFaces.length * OPEN_EYELETS_PER_LOOP) / yarnOverCount, 1);
  });
}

function measureGap(
  graph: LoopGraph,
  relief: Relief,
  openings: readonly number[],
  gauge: CourseGauge,
  loopIndex: number,
): void {
  const {children, faces, firstParents, parentCounts} = graph;
  const courseIndex = graph.courseIndices[loopIndex];
  const nextIndex = loopIndex + 1;
  const step = getFaceStep(graph, loopIndex, nextIndex);
  const isEyelet = faces[loopIndex] === 0 || faces[nextIndex] === 0;
  const layerGap = ((parentCounts[loopIndex] || 1) + (parentCounts[nextIndex] || 1) - 2) * GAP_PER_LAYER;
  let minGap = MIN_STITCH_WIDTH + (isEyelet ? MIN_EYELET_GAP * openings[courseIndex] : 0) + layerGap;
  let gap = STITCH_WIDTH + (isEyelet ? EYELET_GAP * openings[courseIndex] : 0);
  if (step !== 0) {
    const knitIndex = step > 0 ? nextIndex : loopIndex;
    minGap += layerGap + CROSSING_GAP - getOverlap(graph, relief, knitIndex, knitIndex - step);
    gap = minGap;
  }
  if (getFaceStep(graph, loopIndex, children[loopIndex]) !== 0) gap += RIDGE_GAP;
  if (faces[firstParents[loopIndex]] === 0 || faces[firstParents[nextIndex]] === 0)
    gap += ABOVE_EYELET_GAP * openings[courseIndex - 1];
  if (children[loopIndex] !== NO_LOOP) {
    // The loops between two children are yarn overs. The count is -1 within a decrease, which draws tight.
    const yarnOverCount = children[loopIndex] - children[nextIndex] - 1;
    gap = yarnOverCount < 0 ? minGap : gap + yarnOverCount * BELOW_EYELET_GAP * openings[courseIndex + 1];
  }
  gauge.minGaps[loopIndex] = minGap;
  gauge.gaps[loopIndex] = gap > minGap ? gap : minGap;
  gauge.gapsPerLean[loopIndex] = step === 0 ? GAP_PER_LEAN : CROSSING_GAP_PER_LEAN;
}

export function measureCourseGauge(graph: LoopGraph, relief: Relief): CourseGauge {
  const {loopCount, courseCount, courseStarts} = graph;
  const openings = getEyeletOpenings(graph);
  const gauge = {
    gaps: new Float32Array(loopCount).fill(STITCH_WIDTH),
    minGaps: new Float32Array(loopCount),
    gapsPerLean: new Float32Array(loopCount),
  };
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < lastIndex; loopIndex++) {
      measureGap(graph, relief, openings, gauge, loopIndex);
    }
  }
  return gauge;
}
