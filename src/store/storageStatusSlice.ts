import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CollectionName} from '@storage/collections';
import type {UnreadableRecord} from '@storage/RecordRepository';

interface StorageStatus {
  unreadableRecords: UnreadableRecord[];
  hasWriteFailure: boolean;
}

const initialState: StorageStatus = {unreadableRecords: [], hasWriteFailure: false};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    unreadableRecordsChanged(status, action: PayloadAction<UnreadableRecord[]>) {
      status.unreadableRecords = action.payload;
    },
    writeFailureChanged(status, action: PayloadAction<boolean>) {
      status.hasWriteFailure = action.payload;
    },
  },
  selectors: {
    selectUnreadableRecords: status => status.unreadableRecords,
    selectNewerReleaseIds: (status, name: CollectionName): Set<string> =>
      new Set(
        status.unreadableRecords
          .filter(({collectionName, failure}) => collectionName === name && failure === 'newer')
          .map(({id}) => id),
      ),
    selectHasWriteFailure: status => status.hasWriteFailure,
  },
});

export const {unreadableRecordsChanged, writeFailureChanged} = storageStatusSlice.actions;
export const {selectUnreadableRecords, selectNewerReleaseIds, selectHasWriteFailure} =
  storageStatusSlice.selectors;
