import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Block} from '@storage/blocksCollection';
import {prepareTimestamp, type Timestamped} from './timestamp';

interface Author {
  authorId: string;
  nickname: string;
}

/** Keyed by `blockedAuthorId`. */
const initialState: Record<string, Block> = {};

export const blocksSlice = createSlice({
  name: 'blocks',
  initialState,
  reducers: {
    authorBlocked: {
      prepare: prepareTimestamp<Author>,
      reducer(blocks, {payload: {authorId, nickname, now}}: PayloadAction<Timestamped<Author>>) {
        blocks[authorId] = {blockedAuthorId: authorId, nickname, createdAt: new Date(now).toISOString()};
      },
    },
    authorUnblocked(blocks, {payload: authorId}: PayloadAction<string>) {
      delete blocks[authorId];
    },
  },
  selectors: {selectBlocks: blocks => blocks},
});

export const {authorBlocked, authorUnblocked} = blocksSlice.actions;
export const {selectBlocks} = blocksSlice.selectors;
