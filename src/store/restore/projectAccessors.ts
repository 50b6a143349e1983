// Apart from `id`, `name`, `notes` and the timestamps, a restore reads a project only through these functions.
import type {Project} from '@storage/projectsCollection';

export interface PartRow {
  /** null for a project that has one part. */
  name: string | null;
  currentRow: number;
}

export function getPartRows(project: Project): PartRow[] {
  return [{name: null, currentRow: project.currentRow}];
}

export function getLinkedPatternIds(project: Project): string[] {
  return project.patternId === null ? [] : [project.patternId];
}

/** `newIds` maps a pattern's id to its replacement. Other links are unchanged. */
export function replacePatternIds(project: Project, newIds: ReadonlyMap<string, string>): Project {
  const {patternId} = project;
  return {...project, patternId: patternId && (newIds.get(patternId) ?? patternId)};
}
