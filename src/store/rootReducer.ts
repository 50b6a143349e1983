import {combineReducers} from '@reduxjs/toolkit';
import {settingsSlice} from './settingsSlice';
import {storageStatusSlice} from './storageStatusSlice';

export const rootReducer = combineReducers({
  settings: settingsSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
