import isEqual from 'fast-deep-equal';
import {MAX_PATTERN_NAME_LENGTH} from '@chart/limits';
import {MAX_PROJECT_NAME_LENGTH} from '@constants/projects';
import {i18n} from '@i18n/i18n';
import type {RecordMap} from '@storage/collection';
import {COLLECTION_NAMES, createEmptyRecords, type RecordsByCollection} from '@storage/collections';
import type {Pattern} from '@storage/patternsCollection';
import type {LessonProgress} from '@storage/progressCollection';
import type {Project} from '@storage/projectsCollection';
import type {RootState} from '../rootReducer';
import {selectNewerReleaseIds} from '../storageStatusSlice';
import {findConflicts, getChoice, isNewer, type RestoreChoices} from './conflicts';
import {findPatternDependents} from './patternDependents';
import {replacePatternIds} from './projectAccessors';

/** Returns the records that restoring `backup` writes. `createId` returns a new UUID for each copy. */
export function mergeBackup(
  state: RootState,
  backup: RecordsByCollection,
  choices: RestoreChoices,
  createId: () => string,
): RecordsByCollection {
  const records = selectUncontestedRecords(state, backup);
  const conflicts = findConflicts(state, backup);
  const dependentsById = findPatternDependents(state, backup, conflicts, choices);
  const nameSuffix = i18n.getFixedT(state.settings.language, 'settings')('restore.copySuffix');
  const copyPattern = createCopier(state.patterns, nameSuffix, MAX_PATTERN_NAME_LENGTH, createId);
  const copyProject = createCopier(state.projects, nameSuffix, MAX_PROJECT_NAME_LENGTH, createId);

  const newPatternIds = new Map<string, string>();
  for (const [id, conflict] of conflicts.patterns) {
    const choice = dependentsById.get(id)?.pinnedNames.length ? 'both' : getChoice(conflict, choices);
    if (choice === 'phone') continue;
    const pattern = choice === 'both' ? copyPattern(conflict.backup) : conflict.backup;
    records.patterns[pattern.id] = pattern;
    if (id in backup.fabricViews) records.fabricViews[pattern.id] = backup.fabricViews[id];
    newPatternIds.set(id, pattern.id);
  }

  for (const project of Object.values(records.projects) as Project[]) {
    records.projects[project.id] = replacePatternIds(project, newPatternIds);
  }
  for (const conflict of conflicts.projects.values()) {
    const choice = getChoice(conflict, choices);
    if (choice === 'phone') continue;
    const relinkedProject = replacePatternIds(conflict.backup, newPatternIds);
    const project = choice === 'both' ? copyProject(relinkedProject) : relinkedProject;
    records.projects[project.id] = project;
  }
  return records;
}

/** Returns the backup's settings, the merged lesson progress and every record that the phone lacks. */
function selectUncontestedRecords(state: RootState, backup: RecordsByCollection): RecordsByCollection {
  const records = createEmptyRecords();
  for (const name of COLLECTION_NAMES) {
    const newerReleaseIds = selectNewerReleaseIds(state, name);
    for (const [id, record] of Object.entries(backup[name])) {
      if (newerReleaseIds.has(id)) continue;
      if (name === 'settings' || !Object.hasOwn(state[name], id)) records[name][id] = record;
    }
  }
  for (const restored of Object.values(backup.progress) as LessonProgress[]) {
    const current = state.progress[restored.lessonId];
    if (!current) continue;
    const watched = current.watched || restored.watched;
    records.progress[restored.lessonId] = {...(isNewer(restored, current) ? restored : current), watched};
  }
  return records;
}

/** A copy that equals a record in `existing` takes its id, so a repeated restore adds no second copy. */
function createCopier<Value extends Pattern | Project>(
  existing: RecordMap<Value>,
  nameSuffix: string,
  maxNameLength: number,
  createId: () => string,
): (record: Value) => Value {
  const getVersionKey = ({name, createdAt, updatedAt}: Value): string => `${createdAt} ${updatedAt} ${name}`;
  const recordsByVersion = new Map(Object.values(existing).map(record => [getVersionKey(record), record]));
  return record => {
    const name =
      Array.from(record.name)
        .slice(0, maxNameLength - nameSuffix.length)
        .join('') + nameSuffix;
    const copy = {...record, name};
    const previousCopy = recordsByVersion.get(getVersionKey(copy));
    return previousCopy && isEqual(previousCopy, {...copy, id: previousCopy.id})
      ? previousCopy
      : {...copy, id: createId()};
  };
}
