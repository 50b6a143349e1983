// Lays the nodes out in the plane, as rigidly as possible (Sorkine and Alexa 2007).
import {fitIsotonic} from '../isotonicRegression';
import {getCourseDirection, NO_LOOP, type LoopGraph} from '../loopGraph';
import {
  alignCourses,
  createSpringField,
  integrateCourses,
  relaxCourse,
  type SpringField,
} from '../springField';
import {G, getMinHeight, getMinRise, measureGauge, type Gauge} from './gauge';
import {computeRelief, type Relief} from './relief';

export const X = {
  rounds: 4,
  sweeps: 4,
  omega: 1.5,
  shearX: 0.8,
  waleY: 1.2,
  taut: 2.5,
  maxSine: 0.52,
  decay: 0.88,
  stagger: 1.1,
  bendGap: 1.6,
  yoWeight: 0.4,
  gain: 1,
};

export interface NodeLayout extends Relief {
  x: Float32Array;
  y: Float32Array;
  /** Of each node's anticlockwise rotation about z. */
  sines: Float32Array;
}

interface Mesh {
  graph: LoopGraph;
  gauge: Gauge;
  x: SpringField;
  y: SpringField;
  sines: Float32Array;
  /** The least distance in x from the start of the course. */
  minOffsets: Float32Array;
  slack: Float32Array;
  strains: Float32Array;
}

function getSine(tangent: number): number {
  const sine = tangent / Math.sqrt(1 + tangent * tangent);
  return sine > X.maxSine ? X.maxSine : sine < -X.maxSine ? -X.maxSine : sine;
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

function smoothAlongWales(
  {loopCount, courseCount, courseStarts}: LoopGraph,
  x: Float32Array,
  values: Float32Array,
  decay: number,
): void {
  const weights = new Float32Array(loopCount).fill(1);
  const accumulate = (courseIndex: number, sourceCourseIndex: number): void => {
    const direction = getCourseDirection(courseIndex);
    const firstSourceIndex = courseStarts[sourceCourseIndex];
    let sourceIndex = courseStarts[sourceCourseIndex + 1] - 1;
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
      while (
        sourceIndex > firstSourceIndex &&
        (2 * x[loopIndex] - x[sourceIndex] - x[sourceIndex - 1]) * direction > 0
      )
        sourceIndex--;
      values[loopIndex] += values[sourceIndex] * decay;
      weights[loopIndex] += weights[sourceIndex] * decay;
    }
  };
  for (let courseIndex = 1; courseIndex < courseCount; courseIndex++)
    accumulate(courseIndex, courseIndex - 1);
  for (let courseIndex = courseCount - 2; courseIndex >= 0; courseIndex--)
    accumulate(courseIndex, courseIndex + 1);
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++) values[loopIndex] /= weights[loopIndex];
}

function setCourseSprings({graph, gauge, x, y, sines, minOffsets, strains}: Mesh): void {
  const {courseCount, courseStarts} = graph;
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const direction = getCourseDirection(courseIndex);
    let minOffset = 0;
    for (
      let loopIndex = courseStarts[courseIndex];
      loopIndex < courseStarts[courseIndex + 1] - 1;
      loopIndex++
    ) {
      const sine = (sines[loopIndex] + sines[loopIndex + 1]) / 2;
      const cosine = Math.sqrt(1 - sine * sine);
      const minGap =
        gauge.minGaps[loopIndex] +
        Math.abs(sines[loopIndex + 1] - sines[loopIndex]) * G.bendGap +
        Math.abs(sine) * G.sineGap +
        Math.max(strains[loopIndex], strains[loopIndex + 1]) * gauge.gapsPerLean[loopIndex];
      const gap = Math.max(gauge.gaps[loopIndex], minGap) * direction;
      x.courseDeltas[loopIndex] = gap * cosine;
      y.courseDeltas[loopIndex] = gap * sine;
      minOffsets[loopIndex + 1] = minOffset += minGap * cosine;
    }
  }
}

function setWaleSprings({graph, gauge, x, y, sines, strains}: Mesh, isFirst: boolean): void {
  const {courseCount, courseStarts, children, faces} = graph;
  strains.fill(0);
  for (let loopIndex = 0; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    const childIndex = children[loopIndex];
    const sine = (sines[loopIndex] + sines[childIndex]) / 2;
    const cosine = Math.sqrt(1 - sine * sine);
    const restLean = gauge.leans[loopIndex];
    const lean = isFirst
      ? restLean
      : (x.values[childIndex] - x.values[loopIndex]) * cosine +
        (y.values[childIndex] - y.values[loopIndex]) * sine;
    const strain = Math.min(Math.abs(lean) - 1.8, 5);
    if (strain > strains[loopIndex]) strains[loopIndex] = strain;
    if (strain > strains[childIndex]) strains[childIndex] = strain;
    const minRise = getMinRise(gauge, loopIndex, lean);
    const isTaut = minRise > gauge.rises[loopIndex];
    const rise = isTaut ? minRise : gauge.rises[loopIndex];
    x.waleDeltas[loopIndex] = restLean * cosine - rise * sine;
    y.waleDeltas[loopIndex] = restLean * sine + rise * cosine;
    y.waleWeights[loopIndex] = isTaut ? X.taut : faces[loopIndex] === 0 ? X.yoWeight : X.waleY;
  }
}

/** Pushes apart the nodes of a course that are closer than their least gap. */
function spreadCourse({graph, x: {values}, minOffsets, slack}: Mesh, courseIndex: number): void {
  const startIndex = graph.courseStarts[courseIndex];
  const endIndex = graph.courseStarts[courseIndex + 1];
  const direction = getCourseDirection(courseIndex);
  for (let index = startIndex; index < endIndex; index++)
    slack[index] = values[index] * direction - minOffsets[index];
  fitIsotonic(slack, startIndex, endIndex);
  for (let index = startIndex; index < endIndex; index++)
    values[index] = (slack[index] + minOffsets[index]) * direction;
}

function estimateRotations({graph, gauge, x: {values}, sines}: Mesh): void {
  const {loopCount, children} = graph;
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++) {
    const childIndex = children[loopIndex];
    sines[loopIndex] =
      childIndex === NO_LOOP ? 0 : (values[loopIndex] + gauge.leans[loopIndex] - values[childIndex]) / 4.8;
  }
  smoothAlongWales(graph, values, sines, X.decay);
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++)
    sines[loopIndex] = getSine(sines[loopIndex] * X.gain);
  smoothAlongCourses(graph, sines);
}

function fitRotations({graph, gauge, x: {values: x}, y: {values: y}, sines}: Mesh): void {
  const {loopCount, courseCount, courseStarts, children} = graph;
  const dots = new Float32Array(loopCount);
  const crosses = new Float32Array(loopCount);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    const gap = getCourseDirection(courseIndex) * 6;
    for (let loopIndex = startIndex; loopIndex <= lastIndex; loopIndex++) {
      const previousIndex = loopIndex > startIndex ? loopIndex - 1 : loopIndex;
      const nextIndex = loopIndex < lastIndex ? loopIndex + 1 : loopIndex;
      let dot = dots[loopIndex] + (x[nextIndex] - x[previousIndex]) * gap;
      let cross = crosses[loopIndex] + (y[nextIndex] - y[previousIndex]) * gap;
      const childIndex = children[loopIndex];
      if (childIndex !== NO_LOOP) {
        const deltaX = x[childIndex] - x[loopIndex];
        const deltaY = y[childIndex] - y[loopIndex];
        const waleDot = gauge.leans[loopIndex] * deltaX + gauge.rises[loopIndex] * deltaY;
        const waleCross = gauge.leans[loopIndex] * deltaY * 0.5 - gauge.rises[loopIndex] * deltaX;
        dots[childIndex] += waleDot;
        crosses[childIndex] += waleCross;
        dot += waleDot;
        cross += waleCross;
      }
      sines[loopIndex] = getSine(cross / (dot > 1 ? dot : 1)) * (dot > 200 ? (200 / dot) ** 2 : 1);
    }
  }
  smoothAlongCourses(graph, sines);
}

/** Raises nodes until every loop has its least rise and no node lies far below its neighbours. */
function separateCourses({graph, gauge, x: {values: x}, y: {values: y}, sines}: Mesh): void {
  const {courseCount, courseStarts, children} = graph;
  const raiseNode = (loopIndex: number, neighbourIndex: number): void => {
    const sine = (sines[loopIndex] + sines[neighbourIndex]) / 2;
    const minY =
      y[neighbourIndex] +
      ((x[loopIndex] - x[neighbourIndex]) * sine) / Math.sqrt(1 - sine * sine) -
      (graph.faces[loopIndex] === -graph.faces[neighbourIndex] ? 0.6 : X.stagger);
    if (y[loopIndex] < minY) y[loopIndex] = minY;
  };
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const endIndex = courseStarts[courseIndex + 1];
    for (let loopIndex = startIndex + 1; loopIndex < endIndex; loopIndex++)
      raiseNode(loopIndex, loopIndex - 1);
    for (let loopIndex = endIndex - 2; loopIndex >= startIndex; loopIndex--)
      raiseNode(loopIndex, loopIndex + 1);
    if (courseIndex === courseCount - 1) return;
    for (let loopIndex = startIndex; loopIndex < endIndex; loopIndex++) {
      const childIndex = children[loopIndex];
      const sine = (sines[loopIndex] + sines[childIndex]) / 2;
      const cosine = Math.sqrt(1 - sine * sine);
      const minY = y[loopIndex] + getMinHeight(gauge, loopIndex, x[childIndex] - x[loopIndex], sine, cosine);
      if (y[childIndex] < minY) y[childIndex] = minY;
    }
  }
}

export function relaxNodes(graph: LoopGraph): NodeLayout {
  const {loopCount, courseCount} = graph;
  const relief = computeRelief(graph);
  const x = createSpringField(graph, X.shearX);
  const y = createSpringField(graph);
  const sines = new Float32Array(loopCount);
  const mesh = {
    graph,
    gauge: measureGauge(graph, relief),
    x,
    y,
    sines,
    minOffsets: new Float32Array(loopCount),
    strains: new Float32Array(loopCount),
    slack: new Float32Array(loopCount),
  };
  setCourseSprings(mesh);
  setWaleSprings(mesh, true);
  integrateCourses(graph, x);
  estimateRotations(mesh);
  setCourseSprings(mesh);
  setWaleSprings(mesh, true);
  integrateCourses(graph, x);
  integrateCourses(graph, y);
  for (let roundIndex = 0; roundIndex < X.rounds; roundIndex++) {
    if (roundIndex > 0) {
      fitRotations(mesh);
      setWaleSprings(mesh, false);
      setCourseSprings(mesh);
      alignCourses(graph, y);
    }
    for (let visitIndex = 0; visitIndex < X.sweeps * courseCount; visitIndex++) {
      const courseIndex = visitIndex % courseCount;
      relaxCourse(graph, x, courseIndex, X.omega, 0);
      relaxCourse(graph, y, courseIndex, X.omega, 0);
      spreadCourse(mesh, courseIndex);
    }
  }
  separateCourses(mesh);
  return {x: x.values, y: y.values, ...relief, sines};
}
