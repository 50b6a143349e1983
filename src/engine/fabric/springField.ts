// One coordinate of every node, held by linear springs along the courses and the wales.
import type {LoopGraph} from './loopGraph';

/** Arrays are indexed by loopIndex. A course spring has weight 1. */
export interface SpringField {
  values: Float32Array;
  /** The rest value of values[loopIndex + 1] - values[loopIndex]. Unused for a course's last loop. */
  courseDeltas: Float32Array;
  /** The rest value of values[child] - values[loopIndex]. Unused in the last course. */
  waleDeltas: Float32Array;
  waleWeights: Float32Array;
}

export function createSpringField({loopCount}: LoopGraph, waleWeight = 1): SpringField {
  return {
    values: new Float32Array(loopCount),
    courseDeltas: new Float32Array(loopCount),
    waleDeltas: new Float32Array(loopCount),
    waleWeights: new Float32Array(loopCount).fill(waleWeight),
  };
}

/** Shifts each course as a whole until the wale springs below it exert no net force. */
export function alignCourses({courseCount, courseStarts, children}: LoopGraph, field: SpringField): void {
  const {values, waleDeltas, waleWeights} = field;
  for (let courseIndex = 1; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const endIndex = courseStarts[courseIndex + 1];
    let force = 0;
    let weight = 0;
    for (let loopIndex = courseStarts[courseIndex - 1]; loopIndex < startIndex; loopIndex++) {
      force +=
        (values[loopIndex] + waleDeltas[loopIndex] - values[children[loopIndex]]) * waleWeights[loopIndex];
      weight += waleWeights[loopIndex];
    }
    const shift = force / weight;
    for (let loopIndex = startIndex; loopIndex < endIndex; loopIndex++) values[loopIndex] += shift;
  }
}

/** Sets the values so that every course spring is at rest, and aligns the courses. */
export function integrateCourses(graph: LoopGraph, field: SpringField): void {
  const {values, courseDeltas} = field;
  for (let loopIndex = 1; loopIndex < graph.loopCount; loopIndex++) {
    values[loopIndex] = values[loopIndex - 1] + courseDeltas[loopIndex - 1];
  }
  alignCourses(graph, field);
}

/**
 * Runs one sweep of successive over-relaxation along a course. `groundWeight` is the weight of a spring that
 * pulls each value toward 0.
 */
export function relaxCourse(
  {courseCount, courseStarts, children, parentCounts}: LoopGraph,
  {values, courseDeltas, waleDeltas, waleWeights}: SpringField,
  courseIndex: number,
  overRelaxation: number,
  groundWeight: number,
): void {
  const startIndex = courseStarts[courseIndex];
  const lastIndex = courseStarts[courseIndex + 1] - 1;
  const hasChildren = courseIndex < courseCount - 1;
  let parentIndex = startIndex - 1;
  let nextValue = values[startIndex];
  // Over a node's springs, the weighted sum of their rest positions. It starts with the previous node's spring.
  let sum = 0;
  let weight = groundWeight;
  for (let loopIndex = startIndex; loopIndex <= lastIndex; loopIndex++) {
    const courseDelta = courseDeltas[loopIndex];
    let value = nextValue;
    if (loopIndex < lastIndex) {
      nextValue = values[loopIndex + 1];
      sum += nextValue - courseDelta;
      weight++;
    }
    if (hasChildren) {
      const waleWeight = waleWeights[loopIndex];
      sum += (values[children[loopIndex]] - waleDeltas[loopIndex]) * waleWeight;
      weight += waleWeight;
    }
    for (let count = courseIndex === 0 ? 0 : parentCounts[loopIndex]; count > 0; count--, parentIndex--) {
      const waleWeight = waleWeights[parentIndex];
      sum += (values[parentIndex] + waleDeltas[parentIndex]) * waleWeight;
      weight += waleWeight;
    }
    value += (sum / weight - value) * overRelaxation;
    values[loopIndex] = value;
    sum = value + courseDelta;
    weight = groundWeight + 1;
  }
}
