import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RecordMap} from '@storage/collection';
import type {PatternDraft} from '@storage/patternDraftsCollection';
import {patternDeleted} from './patternsSlice';
import {prepareDeferredWrite} from './persistenceActions';

/** The draft id of a pattern that has never been saved. */
export const NEW_DRAFT_ID = 'new';

function deleteDraft(drafts: RecordMap<PatternDraft>, {payload: id}: PayloadAction<string>): void {
  delete drafts[id];
}

export const patternDraftsSlice = createSlice({
  name: 'patternDrafts',
  initialState: {} as RecordMap<PatternDraft>,
  reducers: {
    draftChanged: {
      prepare: (id: string, draft: PatternDraft) => prepareDeferredWrite({id, draft}),
      reducer(drafts, {payload}: PayloadAction<{id: string; draft: PatternDraft}>) {
        drafts[payload.id] = payload.draft;
      },
    },
    draftDeleted: deleteDraft,
  },
  extraReducers: builder => builder.addCase(patternDeleted, deleteDraft),
  selectors: {selectPatternDraft: (drafts, id: string): PatternDraft | undefined => drafts[id]},
});

export const {draftChanged, draftDeleted} = patternDraftsSlice.actions;
export const {selectPatternDraft} = patternDraftsSlice.selectors;
