import type {RecordsByCollection} from '@storage/collections';
import {recordsImported} from '../persistenceActions';
import {unreadableRecordsChanged} from '../storageStatusSlice';
import type {AppThunk} from '../store';
import type {RestoreChoices} from './conflicts';
import {mergeBackup} from './mergeBackup';

/**
 * Without `choices`, keeps the newer version of each record. `createId` returns a new UUID.
 * Throws when storage refuses the records, in which case neither storage nor the state changes.
 */
export function restoreBackup(
  backup: RecordsByCollection,
  createId: () => string,
  choices: RestoreChoices = {},
): AppThunk {
  return (dispatch, getState, repository) => {
    const records = mergeBackup(getState(), backup, choices, createId);
    repository.importRecords(records);
    dispatch(recordsImported(records));
    dispatch(unreadableRecordsChanged(repository.listUnreadableRecords()));
  };
}
