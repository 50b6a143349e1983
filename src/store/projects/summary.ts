import type {ProjectSortOrder} from '@constants/projects';
import type {RecordMap} from '@storage/collection';
import type {Pattern} from '@storage/patternsCollection';
import type {ProjectPart} from '@storage/projectPartSchema';
import type {Project} from '@storage/projectsCollection';
import {getActivePart} from './parts';
import {getPartPosition, type PartPosition} from './position';
import {getPartProgress, getProjectProgress, isLastCopyComplete} from './progress';

export interface ProjectSummary {
  project: Project;
  pattern: Pattern | undefined;
  /** The active part. */
  part: ProjectPart;
  position: PartPosition;
}

/** Returns undefined when no pattern is linked, or when the linked one is unreadable. */
export function getLinkedPattern({patternId}: Project, patterns: RecordMap<Pattern>): Pattern | undefined {
  return patternId === null ? undefined : patterns[patternId];
}

export function summarizeProject(project: Project, patterns: RecordMap<Pattern>): ProjectSummary {
  const pattern = getLinkedPattern(project, patterns);
  const part = getActivePart(project);
  return {project, pattern, part, position: getPartPosition(part, pattern)};
}

/** Returns the part to work once the active one is complete: itself if it has another copy, else the next unfinished one. */
export function findNextPart({
  project: {parts},
  pattern,
  part,
  position,
}: ProjectSummary): ProjectPart | undefined {
  if (!position.isComplete) return undefined;
  const index = parts.indexOf(part);
  return [...parts.slice(index), ...parts.slice(0, index)].find(
    candidate => !isLastCopyComplete(getPartProgress(candidate, pattern)),
  );
}

export function sortProjects(
  projects: RecordMap<Project>,
  patterns: RecordMap<Pattern>,
  order: ProjectSortOrder,
  language: string,
): Project[] {
  const list = Object.values(projects);
  if (order === 'progress') {
    return list
      .map(project => ({project, progress: getProjectProgress(project, getLinkedPattern(project, patterns))}))
      .sort((first, second) => second.progress - first.progress)
      .map(({project}) => project);
  }
  if (order === 'name') {
    const collator = new Intl.Collator(language, {numeric: true});
    return list.sort((first, second) => collator.compare(first.name, second.name));
  }
  const field = `${order}At` as const;
  return list.sort(
    (first, second) => Number(second[field] > first[field]) - Number(second[field] < first[field]),
  );
}
