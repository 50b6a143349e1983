// Gives each node of a relaxed mesh the frame in which its feet and heads are written.
import {getCourseDirection} from '../loopGraph';
import {FRAME_STRIDE} from '../nodeFrames';
import {STITCH_WIDTH} from './courseGauge';
import type {StitchMesh} from './stitchMesh';

/** A node in a stretched course takes up this share of the stretch, and its sinkers the rest. */
const WIDENING_SHARE = 0.5;
const MAX_WIDTH_SCALE = 1.3;

/** The amplitudes of the unevenness of hand knitting. */
const ANGLE_JITTER = 0.045;
const HEIGHT_JITTER = 0.1;
const DEPTH_JITTER = 0.14;

/** Hashes a node and a channel in [0, 3] to a number in [-1, 1). */
function getNoise(loopIndex: number, channel: number): number {
  const hash = Math.imul(loopIndex * 4 + channel, 0x9e3779b1);
  return Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) / 0x80000000;
}

/** Returns the angle by which the courses slope on average. The springs leave it free. */
function getMeanCourseAngle({graph: {courseCount, courseStarts}, x, y}: StitchMesh): number {
  let width = 0;
  let height = 0;
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const firstIndex = courseStarts[courseIndex];
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    width += (x.values[lastIndex] - x.values[firstIndex]) * getCourseDirection(courseIndex);
    height += (y.values[lastIndex] - y.values[firstIndex]) * getCourseDirection(courseIndex);
  }
  return Math.atan2(height, width);
}

function getWidthScale(
  {graph: {courseIndices, faces}, x: {values: x}, sines}: StitchMesh,
  loopIndex: number,
): number {
  const isAtEdge = courseIndices[loopIndex - 1] !== courseIndices[loopIndex + 1];
  if (isAtEdge || faces[loopIndex - 1] === 0 || faces[loopIndex + 1] === 0) return 1;
  const gapX = Math.min(Math.abs(x[loopIndex + 1] - x[loopIndex]), Math.abs(x[loopIndex] - x[loopIndex - 1]));
  const stretch = gapX / Math.sqrt(1 - sines[loopIndex] * sines[loopIndex]) / STITCH_WIDTH - 1;
  return stretch > 0 ? Math.min(1 + stretch * WIDENING_SHARE, MAX_WIDTH_SCALE) : 1;
}

/** Returns the nodes' frames, with the whole piece turned so that its courses are level on average. */
export function createRelaxedFrames(mesh: StitchMesh): Float32Array {
  const {graph, relief, x, y, sines} = mesh;
  const frames = new Float32Array(graph.loopCount * FRAME_STRIDE);
  const meanAngle = getMeanCourseAngle(mesh);
  const meanSine = Math.sin(meanAngle);
  const meanCosine = Math.cos(meanAngle);
  for (let loopIndex = 0; loopIndex < graph.loopCount; loopIndex++) {
    const angle = Math.asin(sines[loopIndex]) - meanAngle + getNoise(loopIndex, 0) * ANGLE_JITTER;
    const sine = Math.sin(angle);
    const cosine = Math.cos(angle);
    const widthScale = getWidthScale(mesh, loopIndex);
    const slopeX = relief.courseSlopes[loopIndex] * getCourseDirection(graph.courseIndices[loopIndex]);
    const slopeY = relief.waleSlopes[loopIndex];
    const nodeX = x.values[loopIndex];
    const nodeY = y.values[loopIndex] + getNoise(loopIndex, 1) * HEIGHT_JITTER;
    const offset = loopIndex * FRAME_STRIDE;
    frames[offset] = nodeX * meanCosine + nodeY * meanSine;
    frames[offset + 1] = nodeY * meanCosine - nodeX * meanSine;
    frames[offset + 2] = relief.z[loopIndex] + getNoise(loopIndex, 2) * DEPTH_JITTER;
    frames[offset + 3] = cosine * widthScale;
    frames[offset + 4] = sine * widthScale;
    frames[offset + 5] = slopeX;
    frames[offset + 6] = -sine;
    frames[offset + 7] = cosine;
    frames[offset + 8] = slopeY;
    frames[offset + 9] = sine * slopeY - cosine * slopeX;
    frames[offset + 10] = -sine * slopeX - cosine * slopeY;
    frames[offset + 11] = 1;
  }
  return frames;
}
