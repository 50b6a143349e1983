import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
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
    writeFailureChanged(status, action: PayloadAction<boolean>) {
      status.hasWriteFailure = action.payload;
    },
  },
  selectors: {
    selectUnreadableRecords: status => status.unreadableRecords,
    selectHasWriteFailure: status => status.hasWriteFailure,
  },
});

export const {writeFailureChanged} = storageStatusSlice.actions;
export const {selectUnreadableRecords, selectHasWriteFailure} = storageStatusSlice.selectors;
