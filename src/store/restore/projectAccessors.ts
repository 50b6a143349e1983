// Apart from `id`, `name`, `notes` and the timestamps, a restore reads a project only through these functions.
import type {Project} from '@storage/projectsCollection';

export interface PartRow {
  /** null for an unnamed part, and in a project that has only one. */
  name: string | null;
  currentRow: number;
}

export function getPartRows({parts}: Project): PartRow[] {
  return parts.map(({name, currentRow}) => ({name: parts.length > 1 ? name : null, currentRow}));
}

export function getLinkedPatternIds(project: Project): string[] {
  return project.patternId === null ? [] : [project.patternId];
}

/** `newIds` maps a pattern's id to its replacement. Other links are unchanged. */
export function replacePatternIds(project: Project, newIds: ReadonlyMap<string, string>): Project {
  const {patternId} = project;
  return {...project, patternId: patternId && (newIds.get(patternId) ?? patternId)};
}
