import {getChartTextSize} from '@chart/chartText';
import type {ProjectSortOrder} from '@constants/projects';
import {isDrawnPattern, type Pattern} from '@storage/patternsCollection';
import type {Project} from '@storage/projectsCollection';
import {getProjectPosition, type ProjectPosition} from './position';

export interface ProjectSummary {
  project: Project;
  /** undefined when no pattern is linked, or when the linked one is unreadable. */
  pattern: Pattern | undefined;
  position: ProjectPosition;
}

export function summarizeProject(project: Project, patterns: Record<string, Pattern>): ProjectSummary {
  const pattern = project.patternId === null ? undefined : patterns[project.patternId];
  const patternHeight =
    pattern && isDrawnPattern(pattern) ? getChartTextSize(pattern.chartText).height : null;
  return {project, pattern, position: getProjectPosition(project, patternHeight)};
}

export function sortProjects(
  summaries: ProjectSummary[],
  order: ProjectSortOrder,
  language: string,
): ProjectSummary[] {
  return [...summaries].sort(createComparator(order, language));
}

function createComparator(
  order: ProjectSortOrder,
  language: string,
): (first: ProjectSummary, second: ProjectSummary) => number {
  if (order === 'progress') return (first, second) => second.position.progress - first.position.progress;
  if (order === 'name') {
    const collator = new Intl.Collator(language, {numeric: true});
    return (first, second) => collator.compare(first.project.name, second.project.name);
  }
  const field = `${order}At` as const;
  return ({project: first}, {project: second}) =>
    Number(second[field] > first[field]) - Number(second[field] < first[field]);
}
