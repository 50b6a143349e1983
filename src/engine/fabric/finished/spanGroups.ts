// Groups the spans that the shapes alone keep clear of each other, so that contact tests skip them.
import {getLoopStartIndex} from '../fabricStrand';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT} from '../loopShape';
import {getLateralOffset} from '../nodeFrames';
import {getLegClimb} from './relief';
import type {StitchMesh} from './stitchMesh';

export const NO_GROUP = -1;

/** Within these limits each half of a plain loop's leg is clear of the node at its end. */
const MAX_CLEAR_LEAN = 2;
const MAX_CLEAR_DIVE = 0.7;

function hasClearLegs({graph, relief: {z}}: StitchMesh, frames: Float32Array, loopIndex: number): boolean {
  const {children, faces, parentCounts} = graph;
  const childIndex = children[loopIndex];
  if (parentCounts[loopIndex] !== 1 || parentCounts[childIndex] !== 1) return false;
  const climb = z[childIndex] - z[loopIndex] + getLegClimb(graph, loopIndex);
  return (
    -climb * faces[loopIndex] < MAX_CLEAR_DIVE &&
    climb * faces[childIndex] < MAX_CLEAR_DIVE &&
    Math.abs(getLateralOffset(frames, loopIndex, childIndex)) < MAX_CLEAR_LEAN &&
    Math.abs(getLateralOffset(frames, childIndex, loopIndex)) < MAX_CLEAR_LEAN
  );
}

/** Returns, for each span of the strand, the loopIndex of its node or NO_GROUP. */
export function groupSpans(mesh: StitchMesh, frames: Float32Array, spanCount: number): Int32Array {
  const {courseCount, courseStarts, courseIndices, children, faces} = mesh.graph;
  const groups = new Int32Array(spanCount).fill(NO_GROUP);
  for (let loopIndex = 0; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    const startIndex = getLoopStartIndex(mesh.graph, courseIndices[loopIndex], loopIndex);
    const legSpanCount = hasClearLegs(mesh, frames, loopIndex) ? 0 : 1;
    const entryIndex = startIndex + ENTRY_PORT_INDEX;
    const exitIndex = startIndex + EXIT_PORT_INDEX;
    groups.fill(children[loopIndex], entryIndex + legSpanCount, exitIndex - legSpanCount);
    if (faces[loopIndex] === 0) continue;
    groups.fill(loopIndex, startIndex, entryIndex - legSpanCount);
    groups.fill(loopIndex, exitIndex + legSpanCount, startIndex + LOOP_POINT_COUNT - 1);
  }
  return groups;
}
