import type {ChartGrid} from '@chart/types';

import {getCourses, linkCourses, type LoopGraph} from '../loopGraph';

/**
 * Links the chart's rows and a bind-off course. The first and last courses take the faces of the courses two
 * away, as a knitter casts on and binds off in pattern, so that a rib pulls in right up to its ends.
 */
export function buildBoundOffGraph(grid: ChartGrid): LoopGraph {
  const courses = getCourses(grid);
  const graph = linkCourses([...courses, courses[grid.height].map(() => 'k')]);
  const {loopCount, courseCount, courseStarts, children, faces, firstParents} = graph;
  for (let loopIndex = courseStarts[courseCount - 1]; loopIndex < loopCount; loopIndex++) {
    const parentIndex = firstParents[loopIndex];
    const sourceIndex = faces[parentIndex] === 0 ? loopIndex - 1 : firstParents[parentIndex];
    faces[loopIndex] = faces[sourceIndex] || faces[parentIndex] || 1;
  }
  for (let loopIndex = 0; loopIndex < courseStarts[1]; loopIndex++) {
    faces[loopIndex] = faces[children[children[loopIndex]]];
  }
  return graph;
}
