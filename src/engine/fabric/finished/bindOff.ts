// A chain bind-off: each loop of the last course lies on its side, with its head around the next loop's legs.
import {getLoopStartIndex} from '../fabricStrand';
import {getCourseDirection, type LoopGraph} from '../loopGraph';
import {writeMirroredShape, writeShape, type ShapeTarget} from '../nodeFrames';
import {CHAIN, RELAXED_FEET} from './shapes';

const FOOT = RELAXED_FEET[1];
const REVERSED_HEAD = [...CHAIN.head].reverse();
const CHAIN_POINT_COUNT = 2 * FOOT.length + CHAIN.entryLeg.length + CHAIN.head.length + CHAIN.exitLeg.length;

/** Returns the first control point of a loop of the last course. */
export function getChainStartIndex(graph: LoopGraph, loopIndex: number): number {
  const courseIndex = graph.courseCount - 1;
  const firstLoopIndex = graph.courseStarts[courseIndex];
  return (
    getLoopStartIndex(graph, courseIndex, firstLoopIndex) + (loopIndex - firstLoopIndex) * CHAIN_POINT_COUNT
  );
}

export function countBoundOffPoints(graph: LoopGraph): number {
  return getChainStartIndex(graph, graph.loopCount - 1) + FOOT.length + CHAIN.tail.length;
}

export function writeBindOff(target: ShapeTarget, graph: LoopGraph): void {
  const {loopCount, courseCount, courseStarts, faces} = graph;
  const direction = getCourseDirection(courseCount - 1);
  const lastIndex = loopCount - 1;
  for (let loopIndex = courseStarts[courseCount - 1]; loopIndex < lastIndex; loopIndex++) {
    const startIndex = getChainStartIndex(graph, loopIndex);
    const face = faces[loopIndex];
    const nextFace = faces[loopIndex + 1];
    // A head is mirrored with the node that it surrounds, but must keep its own loop's entry side.
    const head = face === nextFace ? CHAIN.head : REVERSED_HEAD;
    writeMirroredShape(
      target,
      startIndex,
      startIndex + CHAIN_POINT_COUNT - 1,
      FOOT,
      loopIndex,
      direction,
      face,
    );
    const headIndex = writeShape(
      target,
      startIndex + FOOT.length,
      CHAIN.entryLeg,
      loopIndex,
      direction,
      face,
    );
    const exitIndex = writeShape(target, headIndex, head, loopIndex + 1, direction, nextFace);
    writeShape(target, exitIndex, CHAIN.exitLeg, loopIndex, direction, face);
  }
  // The last loop is pulled out until the cut end comes through, which leaves its entry leg as the tail.
  const tailIndex = writeShape(
    target,
    getChainStartIndex(graph, lastIndex),
    FOOT,
    lastIndex,
    -direction,
    faces[lastIndex],
  );
  writeShape(target, tailIndex, CHAIN.tail, lastIndex, direction, faces[lastIndex]);
}
