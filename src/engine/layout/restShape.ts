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
const EYELET_GAP_WEIGHT = 1.8;
const SLIP_WEIGHT = 2;
const SHARED_PARENT_WEIGHT = 3;

/** The share of eyeletGap that a yarn over's child gains on each side. */
const ADJACENT_EYELET_SHARE = 0.5;
const RIDGE_END_SHARE = 0.3;
const ARCH_RISE = 8.5;
const DECREASE_PARENT_GAP = 5.5;
/** The top parent of a single decrease is the more upright. By layer, in gaps. */
const SINGLE_DECREASE_LEANS = [0.35, 0.65];
const SHARED_PARENT_SPANS = [0, 5.2, 8];
const LIFTED_BAR_GAP = 1;
const TWIST_GAP = -0.1;
const TWIST_RISE = 0.3;
/** A float is shorter than a stitch is wide, and a slipped loop draws its rows together. */
const SLIP_GAP = -0.5;
const SLIP_RISE = -0.7;
/** The legs of a slipped loop that is then twisted cross above its float. */
const TWISTED_SLIP_RISE = 2;
/** Between two slips whose float changes side. */
const WOVEN_FLOAT_GAP = 2;
const GATHERED_LOOP_WIDTH = 1.8;
const MIN_GATHERED_LENGTH = 4;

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
    // Fabric folds along a ridge only as far as the ridge continues along the course.
    const continuesBefore =
      faces[nodeIndex - 1] === -childFace && faces[firstChildren[nodeIndex - 1]] === childFace;
    const continuesAfter =
      faces[nodeIndex + 1] === -childFace && faces[firstChildren[nodeIndex + 1]] === childFace;
    const share =
      continuesBefore && continuesAfter ? 1 : continuesBefore || continuesAfter ? RIDGE_END_SHARE : 0;
    if (ridges[nodeIndex] === 0) rises[parents[parentStarts[nodeIndex]]] += share * weltRise;
    if (faces[firstChildren[childIndex]] === childFace) rises[childIndex] += share * weltRise;
    ridges[nodeIndex] |= RIDGE_ABOVE;
    ridges[childIndex] = RIDGE_BELOW;
    rises[nodeIndex] += share * ridgeRise;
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
  const ridgeBits = ridges[nodeIndex] | ridges[nextIndex];
  const isSeed = ridgeBits === (RIDGE_ABOVE | RIDGE_BELOW);
  const rise = ridgeBits === 0 ? terms.ribRise : isSeed ? terms.seedRise : terms.mossRise;
  rises[nodeIndex] += rise;
  rises[nextIndex] += rise;
  const isFirstWide = faces[nodeIndex - 1] === faces[nodeIndex];
  const isSecondWide = faces[nextIndex + 1] === faces[nextIndex];
  if (ridgeBits !== 0) {
    gaps[nodeIndex] += isFirstWide && isSecondWide ? terms.blockGap : isSeed ? terms.seedGap : terms.mossGap;
    return;
  }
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
    if (firstChildren[nodeIndex] !== NO_NODE) {
      widenNode(shape, firstChildren[nodeIndex], terms.eyeletGap * ADJACENT_EYELET_SHARE);
      rises[firstChildren[nodeIndex]] += terms.eyeletChildRise;
    }
    widenGapBelow(graph, shape, nodeIndex, terms.eyeletGap);
    rises[nodeIndex] += terms.eyeletRise;
    waleWeights[nodeIndex] = EYELET_WEIGHT;
    shape.gapWeights[nodeIndex - 1] = shape.gapWeights[nodeIndex] = EYELET_GAP_WEIGHT;
    if (kinds[nodeIndex - 1] === YARN_OVER) joinEyelets(graph, shape, nodeIndex);
  } else if (isSlip(kind)) {
    widenNode(shape, nodeIndex, SLIP_GAP);
    if (isSlip(kinds[nodeIndex + 1]))
      shape.gaps[nodeIndex] += kinds[nodeIndex + 1] === kind ? -SLIP_GAP : WOVEN_FLOAT_GAP;
    rises[nodeIndex] = STITCH_HEIGHT + (twists[firstChildren[nodeIndex]] ? TWISTED_SLIP_RISE : SLIP_RISE);
    rises[parents[parentStarts[nodeIndex]]] = rises[nodeIndex];
    waleWeights[nodeIndex] = waleWeights[parents[parentStarts[nodeIndex]]] = SLIP_WEIGHT;
  } else if (twists[nodeIndex] !== 0) {
    widenNode(shape, nodeIndex, TWIST_GAP);
    if (kind === BAR_STITCH) widenGapBelow(graph, shape, nodeIndex, LIFTED_BAR_GAP);
    else rises[parents[parentStarts[nodeIndex]]] += TWIST_RISE;
  }
}

/** A yarn over and the one before it make one taller arch, on which their children sit side by side. */
function joinEyelets(
  {firstChildren}: StitchGraph,
  {gaps, rises, waleWeights}: RestShape,
  nodeIndex: number,
): void {
  gaps[nodeIndex - 1] = STITCH_WIDTH;
  gaps[Math.min(firstChildren[nodeIndex - 1], firstChildren[nodeIndex])] = STITCH_WIDTH;
  rises.fill(ARCH_RISE, nodeIndex - 1, nodeIndex + 1);
  waleWeights.fill(1, nodeIndex - 1, nodeIndex + 1);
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

/** Widens the gap that a node without parents is made in. */
function widenGapBelow(
  {parents, parentStarts}: StitchGraph,
  {gaps}: RestShape,
  nodeIndex: number,
  amount: number,
): void {
  const offset = parentStarts[nodeIndex];
  if (parents[offset] === parents[offset - 1]) return;
  let neighborIndex = nodeIndex - 1;
  while (parentStarts[neighborIndex] === offset) neighborIndex--;
  const neighborParents = parents.subarray(parentStarts[neighborIndex], offset);
  const isAscending = parents[offset] > parents[offset - 1];
  let gapIndex = neighborParents[0];
  for (let layer = 1; layer < neighborParents.length; layer++)
    if (neighborParents[layer] > gapIndex === isAscending) gapIndex = neighborParents[layer];
  gaps[isAscending ? gapIndex : gapIndex - 1] += amount;
}

function widenNode({gaps}: RestShape, nodeIndex: number, amount: number): void {
  gaps[nodeIndex - 1] += amount;
  gaps[nodeIndex] += amount;
}
