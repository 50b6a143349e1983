import type {Middleware} from '@reduxjs/toolkit';
import {COLLECTION_NAMES, type CollectionName} from '@storage/collections';
import type {RecordRepository} from '@storage/RecordRepository';
import {AUTOSAVE_DELAY_MS, flushWrites, isDeferredWrite} from './persistenceActions';
import type {RootState} from './rootReducer';
import {selectHasWriteFailure, writeFailureChanged} from './storageStatusSlice';

/** Saves the slices that an action changed, before its dispatch returns unless the write is deferred. */
export function createPersistenceMiddleware(repository: RecordRepository): Middleware<object, RootState> {
  return ({getState, dispatch}) => {
    const failedCollections = new Set<CollectionName>();
    let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

    function saveCollections(names: readonly CollectionName[]): void {
      for (const name of names) {
        try {
          repository.saveCollection(name, getState()[name]);
          failedCollections.delete(name);
        } catch {
          failedCollections.add(name);
        }
      }
      const hasWriteFailure = failedCollections.size > 0;
      if (hasWriteFailure !== selectHasWriteFailure(getState()))
        dispatch(writeFailureChanged(hasWriteFailure));
    }

    function saveAllCollections(): void {
      clearTimeout(autosaveTimer);
      autosaveTimer = undefined;
      saveCollections(COLLECTION_NAMES);
    }

    return next => action => {
      const previousState = getState();
      const result = next(action);
      const changedNames = COLLECTION_NAMES.filter(name => getState()[name] !== previousState[name]);
      if (flushWrites.match(action)) {
        saveAllCollections();
      } else if (isDeferredWrite(action)) {
        autosaveTimer ??= setTimeout(saveAllCollections, AUTOSAVE_DELAY_MS);
      } else {
        saveCollections(changedNames);
      }
      return result;
    };
  };
}
