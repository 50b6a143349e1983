// The first search for contacts. A span meets only the spans inserted before its own search, so filling the grid
// node by node skips the pairs that a node's shapes keep clear of each other.
import {getLoopStartIndex} from '../fabricStrand';
import {NO_LOOP} from '../loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, HEAD_INDEX, LOOP_POINT_COUNT} from '../loopShape';
import {getLateralOffset, getNodeDistance} from '../nodeFrames';
import type {PairVisitor, SegmentGrid} from './SegmentGrid';
import type {StitchMesh} from './stitchMesh';

const FOOT_SPAN_COUNT = 2;

/** Offsets from a loop's first span. A port divides each leg into a lower and an upper span. */
const ENTRY_LOWER_LEG = ENTRY_PORT_INDEX - 1;
const ENTRY_UPPER_LEG = ENTRY_PORT_INDEX;
const HEAD_START = ENTRY_UPPER_LEG + 1;
const HEAD_EXIT_SIDE = HEAD_INDEX + 1;
const EXIT_UPPER_LEG = EXIT_PORT_INDEX - 1;
const EXIT_LOWER_LEG = EXIT_PORT_INDEX;
const SINKER = LOOP_POINT_COUNT - 1;

/** Within these limits half of a leg is clear of the node at its end. All are per unit of the loop's length. */
const MAX_FOOT_LEAN = 0.5;
const MAX_FOOT_DIVE = 0.22;
const MAX_DECREASE_FOOT_DIVE = 0.08;
const MAX_HEAD_LEAN = 0.3;
const MAX_HEAD_DIVE = 0.14;

interface Search extends Pick<StitchMesh, 'graph' | 'relief'> {
  frames: Float32Array;
  grid: SegmentGrid;
  visit: PairVisitor;
}

function hasClearLowerLegs({graph, relief, frames}: Search, loopIndex: number): boolean {
  const childIndex = graph.children[loopIndex];
  const length = getNodeDistance(frames, loopIndex, childIndex);
  const maxDive = graph.parentCounts[loopIndex] > 1 ? MAX_DECREASE_FOOT_DIVE : MAX_FOOT_DIVE;
  return (
    relief.footDives[loopIndex] < maxDive * length &&
    Math.abs(getLateralOffset(frames, loopIndex, childIndex)) < MAX_FOOT_LEAN * length
  );
}

function hasClearUpperLegs({graph, relief, frames}: Search, loopIndex: number): boolean {
  const childIndex = graph.children[loopIndex];
  const length = getNodeDistance(frames, loopIndex, childIndex);
  return (
    relief.headDives[loopIndex] < MAX_HEAD_DIVE * length &&
    Math.abs(getLateralOffset(frames, childIndex, loopIndex)) < MAX_HEAD_LEAN * length
  );
}

/** Whether the sinker that leads to a node is clear of it. */
function hasClearSinker({graph: {courseIndices, faces, parentCounts}}: Search, loopIndex: number): boolean {
  return (
    courseIndices[loopIndex - 1] === courseIndices[loopIndex] &&
    faces[loopIndex - 1] * faces[loopIndex] >= 0 &&
    parentCounts[loopIndex] <= 1
  );
}

/** Adds the only head in a node. Its loop starts at span `start`. */
function addSingleHead({grid, visit}: Search, start: number, includesLegs: boolean): void {
  const startSpan = start + (includesLegs ? ENTRY_UPPER_LEG : HEAD_START);
  const endSpan = start + (includesLegs ? EXIT_LOWER_LEG : EXIT_UPPER_LEG);
  grid.search(startSpan, start + HEAD_START, visit);
  grid.search(start + HEAD_EXIT_SIDE, endSpan, visit);
  grid.insert(startSpan, endSpan);
}

/** The ports of a decrease hold its upper legs clear of the node at any lean, but not clear of each other. */
function addDecreaseHeads({grid, visit}: Search, firstStart: number, lastStart: number): void {
  for (let start = firstStart; start <= lastStart; start += LOOP_POINT_COUNT) {
    grid.search(start + HEAD_EXIT_SIDE, start + EXIT_UPPER_LEG, visit);
  }
  for (let start = firstStart; start <= lastStart; start += LOOP_POINT_COUNT) {
    grid.searchAndInsert(start + ENTRY_UPPER_LEG, visit);
    grid.searchAndInsert(start + EXIT_UPPER_LEG, visit);
  }
  for (let start = firstStart; start <= lastStart; start += LOOP_POINT_COUNT) {
    grid.insert(start + HEAD_START, start + EXIT_UPPER_LEG);
  }
}

/** Adds the heads of a loop's parents, with their upper legs. Only a head's exit side faces an earlier node. */
function addHeads(search: Search, courseIndex: number, loopIndex: number): void {
  const {graph} = search;
  const parentIndex = graph.firstParents[loopIndex];
  if (parentIndex === NO_LOOP) return;
  const parentCount = graph.parentCounts[loopIndex];
  const start = getLoopStartIndex(graph, courseIndex - 1, parentIndex);
  if (parentCount === 1) addSingleHead(search, start, hasClearUpperLegs(search, parentIndex));
  else addDecreaseHeads(search, start - (parentCount - 1) * LOOP_POINT_COUNT, start);
}

/** The feet and lower legs are searched before the heads and inserted after them, so the two never meet. */
function addNode(search: Search, courseIndex: number, loopIndex: number): void {
  const {graph, grid, visit} = search;
  const start = getLoopStartIndex(graph, courseIndex, loopIndex);
  const end = start + SINKER;
  // The heads enclose the inner span of each foot. A yarn over has no heads around it.
  const exposedSpanCount = graph.faces[loopIndex] === 0 ? FOOT_SPAN_COUNT : FOOT_SPAN_COUNT - 1;
  grid.search(start, start + exposedSpanCount, visit);
  grid.search(end - exposedSpanCount, end, visit);

  const hasClearLegs = hasClearLowerLegs(search, loopIndex);
  if (hasClearLegs) {
    grid.search(start + ENTRY_LOWER_LEG, start + ENTRY_LOWER_LEG + 1, visit);
    // The entry leg lies between the exit leg and all earlier loops, except where a decrease stacks them.
    const isStacked = graph.parentCounts[graph.children[loopIndex]] > 1;
    if (isStacked) grid.search(start + EXIT_LOWER_LEG, start + EXIT_LOWER_LEG + 1, visit);
  }
  if (hasClearSinker(search, loopIndex)) grid.searchAndInsert(start - 1, visit);
  addHeads(search, courseIndex, loopIndex);

  const spanCount = hasClearLegs ? FOOT_SPAN_COUNT + 1 : FOOT_SPAN_COUNT;
  grid.insert(start, start + spanCount);
  grid.insert(end - spanCount, end);
}

/** Adds the spans of all nodes, except the edges' and those that may touch their own node. */
export function searchNodes(
  {graph, relief}: StitchMesh,
  frames: Float32Array,
  grid: SegmentGrid,
  visit: PairVisitor,
): void {
  const {courseCount, courseStarts, courseIndices} = graph;
  const search = {graph, relief, frames, grid, visit};
  const closedLoopCount = courseStarts[courseCount - 1];
  for (let index = 0; index < closedLoopCount; index++) addNode(search, courseIndices[index], index);
  for (let index = closedLoopCount; index < graph.loopCount; index++)
    addHeads(search, courseCount - 1, index);
}
