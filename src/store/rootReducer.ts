import {combineReducers} from '@reduxjs/toolkit';
import {progressSlice} from './progressSlice';
import {settingsSlice} from './settingsSlice';
import {storageStatusSlice} from './storageStatusSlice';

export const rootReducer = combineReducers({
  progress: progressSlice.reducer,
  settings: settingsSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
