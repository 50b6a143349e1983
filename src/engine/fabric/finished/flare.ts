// A change in width spreads over many courses, as where a rib meets stockinette. Relaxation would need as many
// sweeps to find that, so the rest gaps are stretched in advance.
import {NO_LOOP, type LoopGraph} from '../loopGraph';
import {STITCH_WIDTH, type CourseGauge} from './courseGauge';

/** The lean of the outermost loops where the fabric flares. */
const FLARE_LEAN = 1.1;
/** A wider gap, such as an eyelet's, closes to its least width before it stretches the adjacent courses. */
const MAX_STIFF_GAP = 6.6;

/** Opens a course's ribs toward the gaps of the adjacent course, whose nodes `neighbours` gives. */
function openRibs(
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

/** Stretches evenly each course whose stitches are on average much narrower than an adjacent course's. */
function stretchCourses({courseCount, courseStarts}: LoopGraph, {gaps, minGaps}: CourseGauge): void {
  const gapCounts = Array.from(
    {length: courseCount},
    (_, index) => courseStarts[index + 1] - courseStarts[index] - 1,
  );
  const meanGaps = gapCounts.map((gapCount, courseIndex) => {
    let width = 0;
    for (let index = courseStarts[courseIndex]; index < courseStarts[courseIndex] + gapCount; index++) {
      width += Math.max(Math.min(gaps[index], MAX_STIFF_GAP), minGaps[index]);
    }
    return width / (gapCount || 1);
  });
  const stretchedGaps = meanGaps.slice();
  const stretchToward = (courseIndex: number, adjacentIndex: number): void => {
    const minGap = stretchedGaps[adjacentIndex] - (2 * FLARE_LEAN) / gapCounts[courseIndex];
    stretchedGaps[courseIndex] = Math.max(stretchedGaps[courseIndex], minGap);
  };
  for (let index = 1; index < courseCount; index++) stretchToward(index, index - 1);
  for (let index = courseCount - 2; index >= 0; index--) stretchToward(index, index + 1);
  stretchedGaps.forEach((stretchedGap, courseIndex) => {
    const stretch = stretchedGap - meanGaps[courseIndex];
    for (let index = courseStarts[courseIndex]; index < courseStarts[courseIndex + 1]; index++)
      gaps[index] += stretch;
  });
}

export function flareCourses(graph: LoopGraph, gauge: CourseGauge): void {
  const {courseCount, children, firstParents} = graph;
  for (let index = 1; index < courseCount; index++) openRibs(graph, gauge.gaps, index, firstParents);
  for (let index = courseCount - 2; index >= 0; index--) openRibs(graph, gauge.gaps, index, children);
  stretchCourses(graph, gauge);
}
