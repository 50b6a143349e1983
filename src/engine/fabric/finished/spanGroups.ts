// Groups the spans that the shapes alone keep clear of each other, so that contact tests skip them.
import {getLoopStartIndex} from '../fabricStrand';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, HEAD_INDEX, LOOP_POINT_COUNT} from '../loopShape';
import {getLateralOffset} from '../nodeFrames';
import {getLegClimb} from './relief';
import type {StitchMesh} from './stitchMesh';

export const NO_GROUP = -1;

/** Within these limits each half of a plain loop's leg is clear of the node at its end. */
const MAX_CLEAR_LEAN = 2;
const MAX_CLEAR_DIVE = 0.7;

/** Arrays are indexed by spanIndex. */
export interface SpanGroups {
  groupCount: number;
  /** The loopIndex of the span's node, or NO_GROUP. */
  groups: Int32Array;
  /**
   * Set where the rest of the group lies between the span and every lower-numbered group: for the middle of a
   * foot, and for the top of a head and its far shoulder.
   */
  isShielded: Uint8Array;
}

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

export function groupSpans(mesh: StitchMesh, frames: Float32Array, spanCount: number): SpanGroups {
  const {courseCount, courseStarts, courseIndices, children, faces} = mesh.graph;
  const groups = new Int32Array(spanCount).fill(NO_GROUP);
  const isShielded = new Uint8Array(spanCount);
  for (let loopIndex = 0; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    const startIndex = getLoopStartIndex(mesh.graph, courseIndices[loopIndex], loopIndex);
    const legSpanCount = hasClearLegs(mesh, frames, loopIndex) ? 0 : 1;
    const entryIndex = startIndex + ENTRY_PORT_INDEX;
    const exitIndex = startIndex + EXIT_PORT_INDEX;
    groups.fill(children[loopIndex], entryIndex + legSpanCount, exitIndex - legSpanCount);
    isShielded[startIndex + HEAD_INDEX - 1] = isShielded[startIndex + HEAD_INDEX] = 1;
    if (faces[loopIndex] === 0) continue;
    groups.fill(loopIndex, startIndex, entryIndex - legSpanCount);
    groups.fill(loopIndex, exitIndex + legSpanCount, startIndex + LOOP_POINT_COUNT - 1);
    isShielded[entryIndex - 2] = isShielded[exitIndex + 1] = 1;
  }
  return {groupCount: mesh.graph.loopCount, groups, isShielded};
}
