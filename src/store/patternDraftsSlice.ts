import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RecordMap} from '@storage/collection';
import type {NamedDraft} from '@storage/patternDraftsCollection';
import {patternDeleted} from './patternsSlice';
import {prepareDeferredWrite} from './persistenceActions';

/** The draft id of a pattern that has never been saved. */
export const NEW_DRAFT_ID = 'new';

function deleteDraft(drafts: RecordMap<NamedDraft>, {payload: id}: PayloadAction<string>): void {
  delete drafts[id];
}

export const patternDraftsSlice = createSlice({
  name: 'patternDrafts',
  initialState: {} as RecordMap<NamedDraft>,
  reducers: {
    draftChanged: {
      prepare: (id: string, draft: NamedDraft) => prepareDeferredWrite({id, draft}),
      reducer(drafts, {payload}: PayloadAction<{id: string; draft: NamedDraft}>) {
        drafts[payload.id] = payload.draft;
      },
    },
    draftDeleted: deleteDraft,
  },
  extraReducers: builder => builder.addCase(patternDeleted, deleteDraft),
  selectors: {selectPatternDraft: (drafts, id: string): NamedDraft | undefined => drafts[id]},
});

export const {draftChanged, draftDeleted} = patternDraftsSlice.actions;
export const {selectPatternDraft} = patternDraftsSlice.selectors;
