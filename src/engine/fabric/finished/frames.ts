import {getCourseDirection, NO_LOOP, type LoopGraph} from '../loopGraph';
import {FRAME_STRIDE} from '../nodeFrames';
import type {NodeLayout} from './relaxation';

export const F = {tiltX: 0.07, tiltY: 0.06, widen: 0.5, maxScale: 1.3, sink: 0.3};

export function createFrames(
  graph: LoopGraph,
  {x, y, z, sines, courseSlopes, waleSlopes}: NodeLayout,
): Float32Array {
  const {loopCount, courseCount, courseStarts, children, faces, firstParents, parentCounts} = graph;
  const frames = new Float32Array(loopCount * FRAME_STRIDE);
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const startIndex = courseStarts[courseIndex];
    const lastIndex = courseStarts[courseIndex + 1] - 1;
    const direction = getCourseDirection(courseIndex);
    for (let loopIndex = startIndex; loopIndex <= lastIndex; loopIndex++) {
      const sine = sines[loopIndex];
      const cosine = Math.sqrt(1 - sine * sine);
      const isInner = loopIndex > startIndex && loopIndex < lastIndex;
      const slopeX = courseSlopes[loopIndex] * direction;
      const slopeY = waleSlopes[loopIndex];
      const room =
        isInner && faces[loopIndex - 1] !== 0 && faces[loopIndex + 1] !== 0
          ? Math.min(
              (x[loopIndex + 1] - x[loopIndex]) * direction,
              (x[loopIndex] - x[loopIndex - 1]) * direction,
            ) / cosine
          : 0;
      const scale = room > 6 ? Math.min(F.maxScale, 1 + (room / 6 - 1) * F.widen) : 1;
      const offset = loopIndex * FRAME_STRIDE;
      frames[offset] = x[loopIndex];
      frames[offset + 1] = y[loopIndex];
      frames[offset + 2] = z[loopIndex];
      frames[offset + 3] = cosine * scale;
      frames[offset + 4] = sine * scale;
      frames[offset + 5] = slopeX;
      frames[offset + 6] = -sine;
      frames[offset + 7] = cosine;
      frames[offset + 8] = slopeY;
      frames[offset + 9] = sine * slopeY - cosine * slopeX;
      frames[offset + 10] = -sine * slopeX - cosine * slopeY;
      frames[offset + 11] = 1;
    }
  }
  return frames;
}
