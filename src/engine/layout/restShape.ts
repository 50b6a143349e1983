// Where each node's neighbors lie when nothing pulls on them, in the plane of the fabric.
import {
  BAR_STITCH,
  continuesSpiral,
  GATHER,
  isSlip,
  NO_NODE,
  STITCH,
  YARN_OVER,
  type StitchGraph,
} from '../graph/stitchGraph';
import {STITCH_HEIGHT, STITCH_WIDTH, type SizeTerms} from './stitchSizes';

/** Bits of `ridges`: the node's child, or its parent, has the opposite face. */
export const RIDGE_ABOVE = 1;
export const RIDGE_BELOW = 2;

/** Spring weights, relative to stockinette's. */
const EYELET_WEIGHT = 0.6;
const SHARED_PARENT_WEIGHT = 3;

/** The share of eyeletGap that the courses below and above a yarn over gain. */
const ADJACENT_EYELET_SHARE = 0.5;
const DECREASE_PARENT_GAP = 5.2;
/** The top parent of a single decrease is the more upright. By layer, in gaps. */
const SINGLE_DECREASE_LEANS = [0.35, 0.65];
const SHARED_PARENT_SPANS = [0, 5.2, 8];
const TWIST_GAP = -0.1;
const TWIST_RISE = 0.3;
/** A float is shorter than a stitch is wide, and a slipped loop draws its rows together. */
const SLIP_GAP = -0.5;
const SLIP_RISE = -1.2;
const GATHERED_LOOP_WIDTH = 2.2;
const MIN_GATHERED_LENGTH = 12;

/** Arrays are indexed by nodeIndex. A gap leads to nodeIndex + 1, and a rise and a lean to the first child. */
export interface RestShape {
  gaps: Float32Array;
  gapWeights: Float32Array;
  /** The part of each gap that a fully folded rib hides. */
  folds: Float32Array;
  rises: Float32Array;
  /** Positive toward +x. */
  leans: Float32Array;
  waleWeights: Float32Array;
  ridges: Uint8Array;
}

export function measureRestShape(graph: StitchGraph, terms: SizeTerms): RestShape {
  const {nodeCount, courseCount} = graph;
  const shape = {
    gaps: new Float32Array(nodeCount).fill(STITCH_WIDTH),
    gapWeights: new Float32Array(nodeCount).fill(1),
    folds: new Float32Array(nodeCount),
    rises: new Float32Array(nodeCount).fill(STITCH_HEIGHT),
    leans: new Float32Array(nodeCount),
    waleWeights: new Float32Array(nodeCount).fill(1),
    ridges: new Uint8Array(nodeCount),
  };
  addRidges(graph, terms, shape);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++)
    addCourseFeatures(graph, terms, shape, courseIndex);
  return shape;
}

/** Returns the end of the range of nodes whose gap leads to an adjacent node. */
export function getLinkedEndIndex(graph: StitchGraph, courseIndex: number): number {
  return graph.courseStarts[courseIndex + 1] - (continuesSpiral(graph, courseIndex + 1) ? 0 : 1);
}

function addRidges(graph: StitchGraph, terms: SizeTerms, {gaps, rises, ridges}: RestShape): void {
  const {courseStarts, courseCount, faces, firstChildren, parents, parentStarts} = graph;
  const {ridgeGap, ridgeRise, weltRise} = terms;
  for (let nodeIndex = 0, endIndex = courseStarts[courseCount - 1]; nodeIndex < endIndex; nodeIndex++) {
    const childIndex = firstChildren[nodeIndex];
    const childFace = faces[childIndex];
    if (faces[nodeIndex] * childFace >= 0) continue;
    if (ridges[nodeIndex] === 0) rises[parents[parentStarts[nodeIndex]]] += weltRise;
    if (faces[firstChildren[childIndex]] === childFace) rises[childIndex] += weltRise;
    ridges[nodeIndex] |= RIDGE_ABOVE;
    ridges[childIndex] = RIDGE_BELOW;
    rises[nodeIndex] += ridgeRise;
    gaps[nodeIndex] += ridgeGap;
  }
}

function addCourseFeatures(
  graph: StitchGraph,
  terms: SizeTerms,
  shape: RestShape,
  courseIndex: number,
): void {
  const {courseStarts, kinds, faces, twists, parentStarts, firstChildren, lastChildren} = graph;
  const startIndex = courseStarts[courseIndex];
  const endIndex = courseStarts[courseIndex + 1];
  if (kinds[startIndex] === GATHER) {
    shape.gaps.fill(GATHERED_LOOP_WIDTH + MIN_GATHERED_LENGTH / (endIndex - startIndex), startIndex);
    return;
  }
  const linkedEndIndex = getLinkedEndIndex(graph, courseIndex);
  for (let nodeIndex = startIndex; nodeIndex < endIndex; nodeIndex++) {
    if (faces[nodeIndex] * faces[nodeIndex + 1] < 0 && nodeIndex < linkedEndIndex)
      addFaceChange(graph, terms, shape, nodeIndex);
    if (kinds[nodeIndex] !== STITCH || twists[nodeIndex] !== 0) addNodeKind(graph, terms, shape, nodeIndex);
    if (parentStarts[nodeIndex + 1] - parentStarts[nodeIndex] > 1)
      addDecrease(graph, terms, shape, nodeIndex, courseIndex);
    if (firstChildren[nodeIndex] !== lastChildren[nodeIndex])
      addSharedParent(graph, shape, nodeIndex, courseIndex);
  }
}

function addFaceChange({faces}: StitchGraph, terms: SizeTerms, shape: RestShape, nodeIndex: number): void {
  const {gaps, folds, rises, ridges} = shape;
  const nextIndex = nodeIndex + 1;
  rises[nodeIndex] += terms.faceChangeRise;
  rises[nextIndex] += terms.faceChangeRise;
  const ridgeBits = ridges[nodeIndex] | ridges[nextIndex];
  if (ridgeBits !== 0) {
    gaps[nodeIndex] += ridgeBits === (RIDGE_ABOVE | RIDGE_BELOW) ? terms.seedGap : terms.mossGap;
    return;
  }
  const isFirstWide = faces[nodeIndex - 1] === faces[nodeIndex];
  const isSecondWide = faces[nextIndex + 1] === faces[nextIndex];
  folds[nodeIndex] += terms.ribFold + (isFirstWide && isSecondWide ? terms.wideRibFold : 0);
  if (isFirstWide) folds[nodeIndex - 1] += terms.ribCurl;
  if (isSecondWide) folds[nextIndex] += terms.ribCurl;
}

function addNodeKind(graph: StitchGraph, terms: SizeTerms, shape: RestShape, nodeIndex: number): void {
  const {kinds, twists, parents, parentStarts, firstChildren} = graph;
  const {rises, waleWeights} = shape;
  const kind = kinds[nodeIndex];
  if (kind === YARN_OVER) {
    widenNode(shape, nodeIndex, terms.eyeletGap);
    if (firstChildren[nodeIndex] !== NO_NODE)
      widenNode(shape, firstChildren[nodeIndex], terms.eyeletGap * ADJACENT_EYELET_SHARE);
    rises[nodeIndex] += terms.eyeletRise;
    waleWeights[nodeIndex] = EYELET_WEIGHT;
  } else if (isSlip(kind)) {
    widenNode(shape, nodeIndex, SLIP_GAP);
    rises[nodeIndex] = STITCH_HEIGHT + SLIP_RISE;
    rises[parents[parentStarts[nodeIndex]]] = STITCH_HEIGHT + SLIP_RISE;
  } else if (twists[nodeIndex] !== 0) {
    widenNode(shape, nodeIndex, TWIST_GAP);
    if (kind !== BAR_STITCH) rises[parents[parentStarts[nodeIndex]]] += TWIST_RISE;
  }
}

function addDecrease(
  {parents, parentStarts, courseDirections}: StitchGraph,
  terms: SizeTerms,
  shape: RestShape,
  nodeIndex: number,
  courseIndex: number,
): void {
  const offset = parentStarts[nodeIndex];
  const count = parentStarts[nodeIndex + 1] - offset;
  let middleIndex = 0;
  for (let layer = 0; layer < count; layer++) middleIndex += parents[offset + layer];
  middleIndex /= count;
  widenNode(shape, nodeIndex, terms.decreaseGap * (count - 1));
  for (let layer = 0; layer < count; layer++) {
    const parentIndex = parents[offset + layer];
    const distance = (middleIndex - parentIndex) * (count === 2 ? 2 * SINGLE_DECREASE_LEANS[layer] : 1);
    shape.leans[parentIndex] = distance * DECREASE_PARENT_GAP * courseDirections[courseIndex - 1];
    shape.rises[parentIndex] += terms.decreaseRise * (count - 1);
    if (parentIndex < middleIndex + (count - 1) / 2)
      shape.gaps[parentIndex] += DECREASE_PARENT_GAP - STITCH_WIDTH;
  }
}

/** The children of one parent lie close together, centered above it. */
function addSharedParent(graph: StitchGraph, shape: RestShape, nodeIndex: number, courseIndex: number): void {
  const firstIndex = graph.firstChildren[nodeIndex];
  const lastIndex = graph.lastChildren[nodeIndex];
  const span = SHARED_PARENT_SPANS[lastIndex - firstIndex];
  shape.gaps.fill(span / (lastIndex - firstIndex), firstIndex, lastIndex);
  shape.gapWeights.fill(SHARED_PARENT_WEIGHT, firstIndex, lastIndex);
  shape.leans[nodeIndex] = (-span / 2) * graph.courseDirections[courseIndex + 1];
}

function widenNode({gaps}: RestShape, nodeIndex: number, amount: number): void {
  gaps[nodeIndex - 1] += amount;
  gaps[nodeIndex] += amount;
}
