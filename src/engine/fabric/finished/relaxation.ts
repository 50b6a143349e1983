// Lays the nodes out in the plane by alternating between their rotations and their positions (Sorkine and
// Alexa, "As-Rigid-As-Possible Surface Modeling", 2007). The iteration counts are bounded, so the cost is linear.
import {fitIsotonic} from '../isotonicRegression';
import {getCourseDirection} from '../loopGraph';
import {alignCourses, integrateCourses, relaxCourse} from '../springField';
import {estimateRotations, fitRotations} from './rotations';
import type {StitchMesh} from './stitchMesh';
import {getMinHeight, getMinRise} from './waleGauge';

const ROUND_COUNT = 3;
/** The last round shortens lace's loops by about 1%, which a piece of more loops than this does without. */
const LARGE_LOOP_COUNT = 3000;
/** Relaxation ends early once the sines of the rotations change by less than this on average. */
const SINE_TOLERANCE = 0.003;
const SWEEPS_PER_ROUND = 3;
const OVER_RELAXATION = 1.55;

/** The weights of the springs along y. A loop at its least rise is stiff, and a yarn over is slack. */
const WALE_WEIGHT = 1.2;
const TAUT_WALE_WEIGHT = 2.5;
const YARN_OVER_WALE_WEIGHT = 0.4;

/** A lean in this range widens the least gaps on both sides of the loop's two nodes. */
const MIN_WIDENING_LEAN = 1.8;
const MAX_WIDENING_LEAN = 6.8;
/** Added to the least gap per unit sine of the course's slope, and of its change in slope. */
const GAP_PER_SLOPE = 0.6;
const GAP_PER_BEND = 1.6;

/** How far a node may lie below its neighbour, across the course. A crossing sinker allows less. */
const MAX_STAGGER = 0.75;
const MAX_CROSSING_STAGGER = 0.6;

/** Rotates the wale springs and makes them tall enough for `leans`. Returns the steepest lean at each node. */
function setWaleSprings({graph, waleGauge, x, y, sines}: StitchMesh, leans: Float32Array): Float32Array {
  const {children, faces} = graph;
  const nodeLeans = new Float32Array(graph.loopCount).fill(MIN_WIDENING_LEAN);
  for (let loopIndex = 0, count = leans.length; loopIndex < count; loopIndex++) {
    const childIndex = children[loopIndex];
    const lean = Math.abs(leans[loopIndex]);
    if (lean > nodeLeans[loopIndex]) nodeLeans[loopIndex] = lean;
    if (lean > nodeLeans[childIndex]) nodeLeans[childIndex] = lean;
    const sine = (sines[loopIndex] + sines[childIndex]) / 2;
    const cosine = Math.sqrt(1 - sine * sine);
    const restLean = waleGauge.leans[loopIndex];
    const restRise = waleGauge.rises[loopIndex];
    const minRise = getMinRise(waleGauge, loopIndex, lean);
    const isTaut = minRise > restRise;
    const rise = isTaut ? minRise : restRise;
    x.waleDeltas[loopIndex] = restLean * cosine - rise * sine;
    y.waleDeltas[loopIndex] = restLean * sine + rise * cosine;
    y.waleWeights[loopIndex] = isTaut
      ? TAUT_WALE_WEIGHT
      : faces[loopIndex] === 0
        ? YARN_OVER_WALE_WEIGHT
        : WALE_WEIGHT;
  }
  return nodeLeans;
}

/** Rotates every spring with its nodes. Returns each node's least x distance from the start of its course. */
function setSprings(mesh: StitchMesh, leans: Float32Array): Float32Array {
  const {graph, x, y, sines} = mesh;
  const {gaps, minGaps, gapsPerLean} = mesh.courseGauge;
  const nodeLeans = setWaleSprings(mesh, leans);
  const minOffsets = new Float32Array(graph.loopCount);
  for (let courseIndex = 0; courseIndex < graph.courseCount; courseIndex++) {
    const direction = getCourseDirection(courseIndex);
    const lastIndex = graph.courseStarts[courseIndex + 1] - 1;
    for (let loopIndex = graph.courseStarts[courseIndex]; loopIndex < lastIndex; loopIndex++) {
      const bend = sines[loopIndex + 1] - sines[loopIndex];
      const sine = sines[loopIndex] + bend / 2;
      const cosine = Math.sqrt(1 - sine * sine);
      const lean = Math.min(Math.max(nodeLeans[loopIndex], nodeLeans[loopIndex + 1]), MAX_WIDENING_LEAN);
      const minGap =
        minGaps[loopIndex] +
        Math.abs(bend) * GAP_PER_BEND +
        Math.abs(sine) * GAP_PER_SLOPE +
        (lean - MIN_WIDENING_LEAN) * gapsPerLean[loopIndex];
      const gap = Math.max(gaps[loopIndex], minGap) * direction;
      x.courseDeltas[loopIndex] = gap * cosine;
      y.courseDeltas[loopIndex] = gap * sine;
      minOffsets[loopIndex + 1] = minOffsets[loopIndex] + minGap * cosine;
    }
  }
  return minOffsets;
}

function measureLeans({graph: {children}, waleGauge, x, y, sines}: StitchMesh): Float32Array {
  return waleGauge.leans.map((_, loopIndex) => {
    const childIndex = children[loopIndex];
    const sine = (sines[loopIndex] + sines[childIndex]) / 2;
    const deltaX = x.values[childIndex] - x.values[loopIndex];
    return deltaX * Math.sqrt(1 - sine * sine) + (y.values[childIndex] - y.values[loopIndex]) * sine;
  });
}

/** Moves a course's nodes along x, as little as possible, until no gap is less than its least. */
function spreadCourse(
  {graph: {courseStarts}, x: {values: x}}: StitchMesh,
  courseIndex: number,
  minOffsets: Float32Array,
): void {
  const startIndex = courseStarts[courseIndex];
  const endIndex = courseStarts[courseIndex + 1];
  const direction = getCourseDirection(courseIndex);
  for (let index = startIndex; index < endIndex; index++) x[index] = x[index] * direction - minOffsets[index];
  fitIsotonic(x, startIndex, endIndex);
  for (let index = startIndex; index < endIndex; index++)
    x[index] = (x[index] + minOffsets[index]) * direction;
}

function limitStagger(
  {graph: {faces}, x, y, sines}: StitchMesh,
  loopIndex: number,
  neighbourIndex: number,
): void {
  const sine = (sines[loopIndex] + sines[neighbourIndex]) / 2;
  const slope = sine / Math.sqrt(1 - sine * sine);
  const stagger = faces[loopIndex] === -faces[neighbourIndex] ? MAX_CROSSING_STAGGER : MAX_STAGGER;
  const minY = y.values[neighbourIndex] + (x.values[loopIndex] - x.values[neighbourIndex]) * slope - stagger;
  if (y.values[loopIndex] < minY) y.values[loopIndex] = minY;
}

/** Raises nodes from the bottom up until every loop has its least rise, however far the springs converged. */
function separateCourses(mesh: StitchMesh): void {
  const {graph, waleGauge, x, y, sines} = mesh;
  for (let courseIndex = 0; courseIndex < graph.courseCount; courseIndex++) {
    const startIndex = graph.courseStarts[courseIndex];
    const endIndex = graph.courseStarts[courseIndex + 1];
    for (let index = startIndex + 1; index < endIndex; index++) limitStagger(mesh, index, index - 1);
    for (let index = endIndex - 2; index >= startIndex; index--) limitStagger(mesh, index, index + 1);
    if (courseIndex === graph.courseCount - 1) return;
    for (let loopIndex = startIndex; loopIndex < endIndex; loopIndex++) {
      const childIndex = graph.children[loopIndex];
      const sine = (sines[loopIndex] + sines[childIndex]) / 2;
      const height = getMinHeight(waleGauge, loopIndex, x.values[childIndex] - x.values[loopIndex], sine);
      y.values[childIndex] = Math.max(y.values[childIndex], y.values[loopIndex] + height);
    }
  }
}

function relaxPositions(mesh: StitchMesh, minOffsets: Float32Array): void {
  const {graph, x, y} = mesh;
  for (let visitIndex = 0; visitIndex < SWEEPS_PER_ROUND * graph.courseCount; visitIndex++) {
    const courseIndex = visitIndex % graph.courseCount;
    relaxCourse(graph, x, courseIndex, OVER_RELAXATION, 0);
    relaxCourse(graph, y, courseIndex, OVER_RELAXATION, 0);
    spreadCourse(mesh, courseIndex, minOffsets);
  }
}

/** Fits the rotations to the positions. Returns the mean change of their sines. */
function updateRotations(mesh: StitchMesh): number {
  const {sines} = mesh;
  const previousSines = sines.slice();
  fitRotations(mesh);
  return sines.reduce((sum, sine, index) => sum + Math.abs(sine - previousSines[index]), 0) / sines.length;
}

/** Sets the x, y and rotation of every node. */
export function relaxMesh(mesh: StitchMesh): void {
  const {graph, waleGauge, x, y} = mesh;
  estimateRotations(mesh);
  const firstMinOffsets = setSprings(mesh, waleGauge.leans);
  integrateCourses(graph, x);
  integrateCourses(graph, y);
  relaxPositions(mesh, firstMinOffsets);

  const roundCount = graph.loopCount > LARGE_LOOP_COUNT ? ROUND_COUNT - 1 : ROUND_COUNT;
  for (let roundIndex = 1; roundIndex < roundCount; roundIndex++) {
    if (updateRotations(mesh) < SINE_TOLERANCE) break;
    const minOffsets = setSprings(mesh, measureLeans(mesh));
    alignCourses(graph, y);
    relaxPositions(mesh, minOffsets);
  }
  separateCourses(mesh);
}
