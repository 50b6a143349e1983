import {combineReducers} from '@reduxjs/toolkit';
import {blocksSlice} from './blocksSlice';
import {fabricViewsSlice} from './fabricViewsSlice';
import {patternDraftsSlice} from './patternDraftsSlice';
import {patternsSlice} from './patternsSlice';
import {playerSlice} from './playerSlice';
import {progressSlice} from './progressSlice';
import {projectsSlice} from './projectsSlice';
import {settingsSlice} from './settingsSlice';
import {storageStatusSlice} from './storageStatusSlice';

export const rootReducer = combineReducers({
  blocks: blocksSlice.reducer,
  fabricViews: fabricViewsSlice.reducer,
  patternDrafts: patternDraftsSlice.reducer,
  patterns: patternsSlice.reducer,
  player: playerSlice.reducer,
  progress: progressSlice.reducer,
  projects: projectsSlice.reducer,
  settings: settingsSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
