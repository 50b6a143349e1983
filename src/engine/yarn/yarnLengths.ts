// How much yarn a piece takes, counted from its stitches. The templates are optimized to these lengths.
import {BIND_OFF, CAST_ON, GATHER, isSlip, NO_NODE, type StitchGraph} from '../graph/stitchGraph';
import {STITCH_HEIGHT, STITCH_WIDTH} from '../layout/stitchSizes';
import {visitFloatNodes} from './floats';

/** A relaxed knitted loop is about 4.6 stitch widths long. */
export const LOOP_LENGTH = 4.6 * STITCH_WIDTH;

function getNodeLength(kind: number): number {
  // A slip takes its float, and the length that its loop's two legs gain.
  if (isSlip(kind)) return STITCH_WIDTH + STITCH_HEIGHT;
  if (kind === GATHER) return STITCH_WIDTH / 2;
  return LOOP_LENGTH * (kind === CAST_ON ? 2 : kind === BIND_OFF ? 1.4 : 1);
}

/** Returns the length of each yarn, in yarn radii. */
export function countYarnLengths(graph: StitchGraph): number[] {
  const {courseCount, courseStarts, kinds, yarnIndices} = graph;
  const nodeLengths = Array.from({length: GATHER + 1}, (_, kind) => getNodeLength(kind));
  const yarns = Array.from({length: graph.yarnCount}, () => ({
    length: 0,
    nodeIndex: NO_NODE,
    courseIndex: 0,
  }));
  let [yarn] = yarns;
  const addFloatStep = (_: number, isClimbing: boolean): void => {
    yarn.length += isClimbing ? STITCH_HEIGHT : STITCH_WIDTH;
  };
  for (let courseIndex = 0, nodeIndex = 0; courseIndex < courseCount; courseIndex++) {
    for (const endIndex = courseStarts[courseIndex + 1]; nodeIndex < endIndex; nodeIndex++) {
      yarn = yarns[yarnIndices[nodeIndex]];
      if (yarn.nodeIndex !== nodeIndex - 1 && yarn.nodeIndex !== NO_NODE)
        visitFloatNodes(graph, yarn, {nodeIndex, courseIndex}, addFloatStep);
      yarn.length += nodeLengths[kinds[nodeIndex]];
      yarn.nodeIndex = nodeIndex;
      yarn.courseIndex = courseIndex;
    }
  }
  return yarns.map(({length}) => length);
}
