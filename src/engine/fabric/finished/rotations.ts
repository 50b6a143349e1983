// Stitches turn rather than shear, so where wales lean the courses slope. This is what scallops an edge.
import {getCourseDirection, NO_LOOP, type LoopGraph} from '../loopGraph';
import {STITCH_WIDTH} from './courseGauge';
import type {StitchMesh} from './stitchMesh';
import {STITCH_HEIGHT} from './waleGauge';

const MAX_SINE = 0.56;
/** The weight of each further course in the first estimate. */
const WALE_DECAY = 0.93;
/** A node whose links are stretched beyond this factor turns less, since its long legs bend instead. */
const MAX_RIGID_STRETCH = 1.7;
const MAX_RIGID_DOT = MAX_RIGID_STRETCH * 2 * (STITCH_WIDTH ** 2 + STITCH_HEIGHT ** 2);

function getLimitedSine(tangent: number): number {
  const sine = tangent / Math.sqrt(1 + tangent * tangent);
  return sine > MAX_SINE ? MAX_SINE : sine < -MAX_SINE ? -MAX_SINE : sine;
}

function smoothAlongCourses({courseCount, courseStarts}: LoopGraph, values: Float32Array): void {
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    let previous = values[courseStarts[courseIndex]];
    for (let loopIndex = courseStarts[courseIndex]; loopIndex <= lastIndex; loopIndex++) {
      const value = values[loopIndex];
      values[loopIndex] =
        (previous + 2 * value + (loopIndex < lastIndex ? values[loopIndex + 1] : value)) / 4;
      previous = value;
    }
  }
}

/** Replaces each value with an exponentially weighted mean over the nodes above and below it in x. */
function smoothVertically(
  {loopCount, courseCount, courseStarts}: LoopGraph,
  x: Float32Array,
  values: Float32Array,
): void {
  const weights = new Float32Array(loopCount).fill(1);
  const accumulateCourse = (courseIndex: number, sourceCourseIndex: number): void => {
    const direction = getCourseDirection(courseIndex);
    const firstSourceIndex = courseStarts[sourceCourseIndex];
    let sourceIndex = courseStarts[sourceCourseIndex + 1] - 1;
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
      while (
        sourceIndex > firstSourceIndex &&
        (2 * x[loopIndex] - x[sourceIndex] - x[sourceIndex - 1]) * direction > 0
      ) {
        sourceIndex--;
      }
      values[loopIndex] += values[sourceIndex] * WALE_DECAY;
      weights[loopIndex] += weights[sourceIndex] * WALE_DECAY;
    }
  };
  for (let index = 1; index < courseCount; index++) accumulateCourse(index, index - 1);
  for (let index = courseCount - 2; index >= 0; index--) accumulateCourse(index, index + 1);
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++) values[loopIndex] /= weights[loopIndex];
}

/** Estimates rotations from x alone. It finds the large-scale waves, on which relaxation converges slowly. */
export function estimateRotations({graph, waleGauge, x: {values: x}, sines}: StitchMesh): void {
  const {loopCount, children} = graph;
  const tangents = new Float32Array(loopCount);
  waleGauge.leans.forEach((restLean, loopIndex) => {
    tangents[loopIndex] = (x[loopIndex] + restLean - x[children[loopIndex]]) / STITCH_HEIGHT;
  });
  smoothVertically(graph, x, tangents);
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++)
    sines[loopIndex] = getLimitedSine(tangents[loopIndex]);
  smoothAlongCourses(graph, sines);
}

/** Sets each node's rotation to the one that best maps its links at rest onto their current directions. */
export function fitRotations(mesh: StitchMesh): void {
  const {graph, sines} = mesh;
  const {loopCount, courseCount, courseStarts, children} = graph;
  const {leans, rises} = mesh.waleGauge;
  const x = mesh.x.values;
  const y = mesh.y.values;
  // The sums over each node's parents of the dot and cross products of rest link and current link.
  const dots = new Float32Array(loopCount);
  const crosses = new Float32Array(loopCount);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    const gap = getCourseDirection(courseIndex) * STITCH_WIDTH;
    for (let loopIndex = startIndex; loopIndex <= lastIndex; loopIndex++) {
      const previousIndex = loopIndex > startIndex ? loopIndex - 1 : loopIndex;
      const nextIndex = loopIndex < lastIndex ? loopIndex + 1 : loopIndex;
      const childIndex = children[loopIndex];
      let dot = dots[loopIndex] + (x[nextIndex] - x[previousIndex]) * gap;
      let cross = crosses[loopIndex] + (y[nextIndex] - y[previousIndex]) * gap;
      if (childIndex !== NO_LOOP) {
        const deltaX = x[childIndex] - x[loopIndex];
        const deltaY = y[childIndex] - y[loopIndex];
        const waleDot = leans[loopIndex] * deltaX + rises[loopIndex] * deltaY;
        const waleCross = leans[loopIndex] * deltaY - rises[loopIndex] * deltaX;
        dots[childIndex] += waleDot;
        crosses[childIndex] += waleCross;
        dot += waleDot;
        cross += waleCross;
      }
      const sine = getLimitedSine(cross / (dot > 1 ? dot : 1));
      sines[loopIndex] = dot > MAX_RIGID_DOT ? sine * (MAX_RIGID_DOT / dot) ** 2 : sine;
    }
  }
  smoothAlongCourses(graph, sines);
}
