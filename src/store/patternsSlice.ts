import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getChartModel} from '@chart/chartModel';
import {formatChartText, parseChartText} from '@chart/chartText';
import type {ChartGrid} from '@chart/types';
import type {PatternModel} from '@pattern/model';
import type {RecordMap} from '@storage/collection';
import type {Pattern} from '@storage/patternsCollection';
import {prepareDeferredWrite} from './persistenceActions';

export type PatternFields = Pick<Pattern, 'name'> &
  Partial<Pick<Pattern, 'sourceLessonId'>> & {grid: ChartGrid};

type PatternChange = Partial<Pattern> & Pick<Pattern, 'id' | 'updatedAt'>;

const gridsByPattern = new WeakMap<Pattern, ChartGrid>();

/** Decodes each version of a pattern once. */
export function getPatternGrid(pattern: Pattern): ChartGrid {
  const grid = gridsByPattern.get(pattern) ?? parseChartText(pattern.chartText);
  gridsByPattern.set(pattern, grid);
  return grid;
}

/** Returns the same object for each version of a pattern. */
export function getPatternModel(pattern: Pattern): PatternModel {
  return getChartModel(getPatternGrid(pattern));
}

function applyChange(patterns: RecordMap<Pattern>, {payload}: PayloadAction<PatternChange>): void {
  if (patterns[payload.id]) Object.assign(patterns[payload.id], payload);
}

export const patternsSlice = createSlice({
  name: 'patterns',
  initialState: {} as RecordMap<Pattern>,
  reducers: {
    patternCreated: {
      prepare({id, name, grid, sourceLessonId = null}: PatternFields & {id: string}) {
        const createdAt = new Date().toISOString();
        return {
          payload: {
            id,
            name,
            chartText: formatChartText(grid),
            sourceLessonId,
            createdAt,
            updatedAt: createdAt,
          },
        };
      },
      reducer(patterns, {payload}: PayloadAction<Pattern>) {
        patterns[payload.id] = payload;
      },
    },
    patternRenamed: {
      prepare: (id: string, name: string) => ({payload: {id, name, updatedAt: new Date().toISOString()}}),
      reducer: applyChange,
    },
    patternChartChanged: {
      prepare: (id: string, grid: ChartGrid) =>
        prepareDeferredWrite({id, chartText: formatChartText(grid), updatedAt: new Date().toISOString()}),
      reducer: applyChange,
    },
    patternDeleted(patterns, {payload: id}: PayloadAction<string>) {
      delete patterns[id];
    },
  },
  selectors: {
    /** Most recently edited first. */
    selectPatterns: createSelector([(patterns: RecordMap<Pattern>) => patterns], patterns =>
      Object.values(patterns).sort(
        (first, second) =>
          Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt),
      ),
    ),
    selectPatternById: (patterns, id: string): Pattern | undefined => patterns[id],
    selectPatternGrid: (patterns, id: string): ChartGrid | undefined =>
      patterns[id] && getPatternGrid(patterns[id]),
    selectPatternModel: (patterns, id: string): PatternModel | undefined =>
      patterns[id] && getPatternModel(patterns[id]),
  },
});

export const {patternCreated, patternRenamed, patternChartChanged, patternDeleted} = patternsSlice.actions;
export const {selectPatterns, selectPatternById, selectPatternGrid, selectPatternModel} =
  patternsSlice.selectors;
