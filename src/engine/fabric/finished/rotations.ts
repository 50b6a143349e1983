// Stitches turn rather than shear, so where wales lean the courses slope. This is what scallops an edge.
import {getCourseDirection, NO_LOOP, type LoopGraph} from '../loopGraph';
import {createSpringField, integrateCourses} from '../springField';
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

/**
 * Returns each node's sum of `values` over the nodes at its x, and the sum of their weights. The weights decay
 * from its own course downward if `step` is 1, and upward if it is -1.
 */
function sumVertically(
  {loopCount, courseCount, courseStarts}: LoopGraph,
  x: Float32Array,
  values: Float32Array,
  step: number,
): {sums: Float32Array; weights: Float32Array} {
  const sums = values.slice();
  const weights = new Float32Array(loopCount).fill(1);
  for (let count = 1; count < courseCount; count++) {
    const courseIndex = step > 0 ? count : courseCount - 1 - count;
    const direction = getCourseDirection(courseIndex);
    const firstSourceIndex = courseStarts[courseIndex - step];
    let sourceIndex = courseStarts[courseIndex - step + 1] - 1;
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
      while (
        sourceIndex > firstSourceIndex &&
        (2 * x[loopIndex] - x[sourceIndex] - x[sourceIndex - 1]) * direction > 0
      ) {
        sourceIndex--;
      }
      sums[loopIndex] += sums[sourceIndex] * WALE_DECAY;
      weights[loopIndex] += weights[sourceIndex] * WALE_DECAY;
    }
  }
  return {sums, weights};
}

/**
 * Estimates rotations from how the wales would lean if all stitches were equally wide. This finds the
 * large-scale waves, on which relaxation converges slowly.
 */
export function estimateRotations({graph, waleGauge, sines}: StitchMesh): void {
  const {loopCount, courseCount, courseStarts, children} = graph;
  const x = createSpringField(graph);
  for (let index = 0; index < courseCount; index++) {
    x.courseDeltas.fill(
      getCourseDirection(index) * STITCH_WIDTH,
      courseStarts[index],
      courseStarts[index + 1],
    );
  }
  x.waleDeltas.set(waleGauge.leans);
  integrateCourses(graph, x);
  const tangents = new Float32Array(loopCount);
  const centres = x.values.slice();
  waleGauge.leans.forEach((restLean, loopIndex) => {
    const lean = x.values[children[loopIndex]] - x.values[loopIndex];
    tangents[loopIndex] = (restLean - lean) / STITCH_HEIGHT;
    centres[loopIndex] += lean / 2;
  });
  const below = sumVertically(graph, centres, tangents, 1);
  const above = sumVertically(graph, centres, tangents, -1);
  for (let index = 0; index < loopCount; index++) {
    const sum = below.sums[index] + above.sums[index] - tangents[index];
    sines[index] = getLimitedSine(sum / (below.weights[index] + above.weights[index] - 1));
  }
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
