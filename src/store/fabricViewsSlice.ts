import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RecordMap} from '@storage/collection';
import type {FabricViewOptions} from '@storage/fabricViewsCollection';
import {patternDeleted, patternDuplicated} from './patternsSlice';

interface FabricViewChange {
  /** A pattern id or a lesson id. */
  sourceId: string;
  changes: FabricViewOptions;
}

const DEFAULT_OPTIONS: FabricViewOptions = {};
const initialState: RecordMap<FabricViewOptions> = {};

export const fabricViewsSlice = createSlice({
  name: 'fabricViews',
  initialState,
  reducers: {
    fabricViewChanged(views, {payload: {sourceId, changes}}: PayloadAction<FabricViewChange>) {
      views[sourceId] = {...views[sourceId], ...changes};
    },
  },
  extraReducers: builder => {
    builder.addCase(patternDeleted, (views, {payload: patternId}) => {
      delete views[patternId];
    });
    builder.addCase(patternDuplicated, (views, {payload: {id}, meta: {sourceId}}) => {
      if (views[sourceId]) views[id] = views[sourceId];
    });
  },
  selectors: {selectFabricViewOptions: (views, sourceId: string) => views[sourceId] ?? DEFAULT_OPTIONS},
});

export const {fabricViewChanged} = fabricViewsSlice.actions;
export const {selectFabricViewOptions} = fabricViewsSlice.selectors;
