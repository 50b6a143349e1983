import isEqual from 'fast-deep-equal';
import type {RecordMap} from '@storage/collection';
import type {RecordsByCollection} from '@storage/collections';
import type {Project} from '@storage/projectsCollection';
import type {RootState} from '../rootReducer';
import {getChoice, type Conflicts, type PatternConflict, type RestoreChoices} from './conflicts';
import {getPartRowCounts} from './patternAccessors';
import {getLinkedPatternIds} from './projectAccessors';

/** The names of the kept projects that were worked from the version of a pattern that was not chosen. */
export interface PatternDependents {
  /** The chosen version would move these to another pattern row, so both versions are kept. */
  pinnedNames: string[];
  /** These change to the chosen version. */
  updatedNames: string[];
}

interface KeptProject {
  project: Project;
  source: 'phone' | 'backup';
  /** The phone and the backup hold the same content, so its row is valid in both versions of its pattern. */
  isShared: boolean;
}

/** The result is keyed by pattern id, and has no entry for a pattern whose choice affects no project. */
export function findPatternDependents(
  state: RootState,
  backup: RecordsByCollection,
  conflicts: Conflicts,
  choices: RestoreChoices,
): Map<string, PatternDependents> {
  const dependentsById = new Map<string, PatternDependents>();
  for (const {project, source, isShared} of listKeptProjects(state, backup, conflicts, choices)) {
    for (const patternId of new Set(getLinkedPatternIds(project))) {
      const conflict = conflicts.patterns.get(patternId);
      if (!conflict || [source, 'both'].includes(getChoice(conflict, choices))) continue;
      const dependents = dependentsById.get(patternId) ?? {pinnedNames: [], updatedNames: []};
      dependents[isShared || hasEqualRowCounts(conflict) ? 'updatedNames' : 'pinnedNames'].push(project.name);
      dependentsById.set(patternId, dependents);
    }
  }
  return dependentsById;
}

function listKeptProjects(
  state: RootState,
  backup: RecordsByCollection,
  conflicts: Conflicts,
  choices: RestoreChoices,
): KeptProject[] {
  const projects = {phone: state.projects, backup: backup.projects as RecordMap<Project>};
  return (['phone', 'backup'] as const).flatMap(source =>
    Object.values(projects[source]).flatMap(project => {
      const conflict = conflicts.projects.get(project.id);
      const isShared = !conflict && project.id in projects.phone && project.id in projects.backup;
      const isKept = conflict
        ? [source, 'both'].includes(getChoice(conflict, choices))
        : !isShared || source === 'phone';
      return isKept ? [{project, source, isShared}] : [];
    }),
  );
}

function hasEqualRowCounts({phone, backup}: PatternConflict): boolean {
  return phone !== null && isEqual(getPartRowCounts(phone), getPartRowCounts(backup));
}
