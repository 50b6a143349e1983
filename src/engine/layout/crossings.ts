// A cable's groups part in depth and overlap in the courses on both sides of the crossing. That shortens the
// crossing loops, raises the cable and pulls the fabric in.
import {NO_NODE, type Crossing, type StitchGraph} from '../graph/stitchGraph';
import type {RestShape} from './restShape';
import {STITCH_WIDTH, type SizeTerms} from './stitchSizes';

/** The depth between the groups of a 1/1 crossing, and of any wider one. */
const NARROW_SEPARATION = 3.4;
const WIDE_SEPARATION = 5;
const RIGHT_SIDE_SHARE = 0.65;
/** The share of a node's offset that its neighbor in the wale follows. */
const ADJACENT_SHARE = 0.45;
/** The stitch count at which the overlap would be zero. */
const FREE_STITCH_COUNT = 1.3;
const OVERLAP_WEIGHT = 3;
const CROSSING_WALE_WEIGHT = 1.5;
/** How far the middle of a crossing leg bows away from the other group, and more per unit of missing depth. */
const LEG_BOW = 0.3;
const BOW_PER_MISSING_DEPTH = 0.8;

/** Two adjacent ranges of one course. `side` is +1 if the first belongs on the right side. */
interface GroupPair {
  startIndex: number;
  middleIndex: number;
  endIndex: number;
  side: number;
}

/** Changes `shape` and `depths`. Returns how far the legs above each node bow toward the right side. */
export function applyCrossings(
  graph: StitchGraph,
  terms: SizeTerms,
  shape: RestShape,
  depths: Float32Array,
): Float32Array {
  const legBows = new Float32Array(graph.nodeCount);
  const reliefDepths = graph.crossings.length > 0 ? depths.slice() : depths;
  const pairs = graph.crossings.map(crossing => getGroupPairs(graph, crossing));
  const {firstChildren, parents, parentStarts} = graph;
  const getChild = (index: number): number => firstChildren[index];
  const getParent = (index: number): number =>
    parentStarts[index + 1] > parentStarts[index] ? parents[parentStarts[index]] : NO_NODE;
  pairs.forEach(({lower, upper}) => {
    separateGroups(lower, reliefDepths, depths, getParent);
    separateGroups(upper, reliefDepths, depths, getChild);
  });
  pairs.forEach(({lower, upper}, crossingIndex) => {
    const direction = graph.courseDirections[graph.crossings[crossingIndex].courseIndex - 1];
    const overlap =
      (overlapGroups(lower, terms, shape, depths) + overlapGroups(upper, terms, shape, depths)) / 2;
    const missingDepth = (getMissingDepth(lower, depths) + getMissingDepth(upper, depths)) / 2;
    const bow = lower.side * (LEG_BOW + BOW_PER_MISSING_DEPTH * missingDepth);
    const {startIndex, middleIndex, endIndex} = lower;
    for (let nodeIndex = startIndex; nodeIndex < endIndex; nodeIndex++) {
      const sign = nodeIndex < middleIndex ? 1 : -1;
      const passedCount = sign > 0 ? endIndex - middleIndex : middleIndex - startIndex;
      shape.leans[nodeIndex] = sign * direction * (passedCount * STITCH_WIDTH - overlap);
      shape.rises[nodeIndex] += terms.crossingRise;
      shape.waleWeights[nodeIndex] = CROSSING_WALE_WEIGHT;
      legBows[nodeIndex] = sign * bow;
    }
  });
  return legBows;
}

function getGroupPairs(
  {parents, parentStarts}: StitchGraph,
  crossing: Crossing,
): Record<'lower' | 'upper', GroupPair> {
  const {startIndex, middleIndex, endIndex, firstGroupSide} = crossing;
  // The parents of the first and of the last node are adjacent.
  const firstParent = parents[parentStarts[startIndex]];
  const lastParent = parents[parentStarts[endIndex - 1]];
  const isFirstLower = firstParent < lastParent;
  const boundaryIndex = isFirstLower ? lastParent : firstParent;
  const lowerStart = boundaryIndex - (isFirstLower ? middleIndex - startIndex : endIndex - middleIndex);
  return {
    lower: {
      startIndex: lowerStart,
      middleIndex: boundaryIndex,
      endIndex: lowerStart + endIndex - startIndex,
      side: isFirstLower ? firstGroupSide : -firstGroupSide,
    },
    upper: {startIndex, middleIndex, endIndex, side: firstGroupSide},
  };
}

function getSeparation({startIndex, endIndex}: GroupPair): number {
  return endIndex - startIndex === 2 ? NARROW_SEPARATION : WIDE_SEPARATION;
}

function separateGroups(
  pair: GroupPair,
  reliefDepths: Float32Array,
  depths: Float32Array,
  getAdjacentNode: (nodeIndex: number) => number,
): void {
  const {startIndex, middleIndex, endIndex, side} = pair;
  const separation = getSeparation(pair);
  const middleDepth = (reliefDepths[middleIndex - 1] + reliefDepths[middleIndex]) / 2;
  for (let nodeIndex = startIndex; nodeIndex < endIndex; nodeIndex++) {
    const nodeSide = nodeIndex < middleIndex ? side : -side;
    const offset =
      middleDepth + separation * (RIGHT_SIDE_SHARE - (nodeSide > 0 ? 0 : 1)) - reliefDepths[nodeIndex];
    if (offset * nodeSide <= 0) continue;
    depths[nodeIndex] += offset;
    const adjacentIndex = getAdjacentNode(nodeIndex);
    if (adjacentIndex !== NO_NODE) depths[adjacentIndex] += ADJACENT_SHARE * offset;
  }
}

/** It is positive where a crossing in an adjacent course moves the same nodes the other way. */
function getMissingDepth(pair: GroupPair, depths: Float32Array): number {
  const {startIndex, middleIndex, endIndex, side} = pair;
  let firstDepth = Infinity;
  let secondDepth = -Infinity;
  for (let nodeIndex = startIndex; nodeIndex < endIndex; nodeIndex++) {
    const depth = side * depths[nodeIndex];
    if (nodeIndex < middleIndex && depth < firstDepth) firstDepth = depth;
    if (nodeIndex >= middleIndex && depth > secondDepth) secondDepth = depth;
  }
  return Math.max(getSeparation(pair) - firstDepth + secondDepth, 0);
}

/** Returns the overlap, which shrinks with the depth between the groups. */
function overlapGroups(
  pair: GroupPair,
  terms: SizeTerms,
  {gaps, gapWeights}: RestShape,
  depths: Float32Array,
): number {
  const {startIndex, middleIndex, endIndex} = pair;
  const depthShare = Math.max(1 - (getMissingDepth(pair, depths) / getSeparation(pair)) * 1.5, 0);
  const overlap = terms.crossingOverlap * (endIndex - startIndex - FREE_STITCH_COUNT) * depthShare;
  gaps[middleIndex - 1] = STITCH_WIDTH - overlap;
  gapWeights[middleIndex - 1] = OVERLAP_WEIGHT;
  return overlap;
}
