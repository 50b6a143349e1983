import type {RecordsByCollection} from '@storage/collections';
import {recordsImported} from './persistenceActions';
import type {AppThunk} from './store';

/** Throws when storage refuses the records, in which case neither storage nor the state changes. */
export function restoreRecords(records: RecordsByCollection): AppThunk {
  return (dispatch, _getState, repository) => {
    repository.importRecords(records);
    dispatch(recordsImported(records));
  };
}
