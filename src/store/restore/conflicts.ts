import isEqual from 'fast-deep-equal';
import type {RecordMap} from '@storage/collection';
import type {RecordsByCollection} from '@storage/collections';
import type {Pattern} from '@storage/patternsCollection';
import type {Project} from '@storage/projectsCollection';
import type {RootState} from '../rootReducer';
import {selectNewerReleaseIds} from '../storageStatusSlice';
import {getLinkedPatternIds, getPartRows} from './projectAccessors';

export const RESTORE_CHOICES = ['phone', 'backup', 'both'] as const;

export type RestoreChoice = (typeof RESTORE_CHOICES)[number];
/** Keyed by `Conflict.key`. A conflict without an entry takes its default. */
export type RestoreChoices = Readonly<Record<string, RestoreChoice>>;

/** A record whose content differs between the phone and a backup. */
interface RecordConflict<Name, Value> {
  key: string;
  collectionName: Name;
  /** null when a newer release wrote the phone's version, which cannot be read or replaced. */
  phone: Value | null;
  backup: Value;
}

export type PatternConflict = RecordConflict<'patterns', Pattern>;
export type ProjectConflict = RecordConflict<'projects', Project>;
export type Conflict = PatternConflict | ProjectConflict;

/** Keyed by record id. */
export interface Conflicts {
  patterns: Map<string, PatternConflict>;
  projects: Map<string, ProjectConflict>;
}

export function findConflicts(state: RootState, backup: RecordsByCollection): Conflicts {
  return {
    patterns: compareRecords('patterns', state.patterns, backup, selectNewerReleaseIds(state, 'patterns')),
    projects: compareRecords('projects', state.projects, backup, selectNewerReleaseIds(state, 'projects')),
  };
}

export function getChoice(conflict: Conflict, choices: RestoreChoices): RestoreChoice {
  const choice = choices[conflict.key] ?? getNewerSource(conflict) ?? breakTie(conflict);
  return conflict.phone === null && choice === 'backup' ? 'both' : choice;
}

/** Returns null when both versions have the same `updatedAt`. */
export function getNewerSource({phone, backup}: Conflict): 'phone' | 'backup' | null {
  if (phone === null || isNewer(phone, backup)) return 'phone';
  return isNewer(backup, phone) ? 'backup' : null;
}

export function isNewer(first: {updatedAt: string}, second: {updatedAt: string}): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

/** Deleting a pattern unlinks its projects without changing `updatedAt`, so the backup restores the link. */
function breakTie({collectionName, phone, backup}: Conflict): RestoreChoice {
  const hasLostLink =
    collectionName === 'projects' &&
    phone !== null &&
    getLinkedPatternIds(phone).length < getLinkedPatternIds(backup).length &&
    isEqual([getPartRows(phone), phone.notes], [getPartRows(backup), backup.notes]);
  return hasLostLink ? 'backup' : 'phone';
}

function compareRecords<Name extends keyof Conflicts, Value extends Pattern | Project>(
  collectionName: Name,
  phoneRecords: RecordMap<Value>,
  backupRecords: RecordsByCollection,
  newerReleaseIds: ReadonlySet<string>,
): Map<string, RecordConflict<Name, Value>> {
  const conflicts = new Map<string, RecordConflict<Name, Value>>();
  for (const backup of Object.values(backupRecords[collectionName]) as Value[]) {
    const {id, createdAt, updatedAt} = backup;
    const phone = phoneRecords[id] ?? null;
    const isDifferent = phone ? !isEqual({...phone, createdAt, updatedAt}, backup) : newerReleaseIds.has(id);
    if (isDifferent) conflicts.set(id, {key: `${collectionName}/${id}`, collectionName, phone, backup});
  }
  return conflicts;
}
