import {KNIT_STITCHES, type KnitStitchId} from '@pattern/knit/registry';
import type {PatternModel, Row} from '@pattern/model';
import {createSinglePartModel} from '@pattern/singlePartModel';
import {STITCH_IDS_BY_CODE} from './cellStitches';
import {getRowCells} from './editing';
import {isRightSideRow} from './operations';
import type {ChartGrid, StitchCode} from './types';

interface StitchRun {
  kind: 'stitch';
  stitchId: KnitStitchId;
  count: number;
}

const modelsByGrid = new WeakMap<ChartGrid, PatternModel>();

/** The rows of the last model built. An edit keeps the unchanged ones, whose results the interpreter memoizes. */
let previousRowsByKey = new Map<string, Row>();

/** Returns one flat knitted part with one section, and the same object for the same `grid`. */
export function getChartModel(grid: ChartGrid): PatternModel {
  const model = modelsByGrid.get(grid) ?? buildChartModel(grid);
  modelsByGrid.set(grid, model);
  return model;
}

function buildChartModel(grid: ChartGrid): PatternModel {
  const stitchCount = listStitchRuns(getRowCells(grid, 0), 0).reduce(
    (sum, {stitchId, count}) => sum + count * KNIT_STITCHES[stitchId].consumedCount,
    0,
  );
  return createSinglePartModel({kind: 'castOn', stitchCount, yarnIndex: 0}, buildRows(grid));
}

function buildRows(grid: ChartGrid): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (let rowIndex = 0; rowIndex < grid.height; rowIndex++) {
    const cells = getRowCells(grid, rowIndex);
    const key = rowIndex + cells.join();
    rowsByKey.set(
      key,
      previousRowsByKey.get(key) ?? {
        text: null,
        number: rowIndex + 1,
        count: 1,
        terms: listStitchRuns(cells, rowIndex),
        yarnIndex: 0,
      },
    );
  }
  previousRowsByKey = rowsByKey;
  return Array.from(rowsByKey.values());
}

/** In working order: right to left on the right side, else left to right. */
function listStitchRuns(cells: StitchCode[], rowIndex: number): StitchRun[] {
  const isRightSide = isRightSideRow(rowIndex);
  const runs: StitchRun[] = [];
  let run: StitchRun | undefined;
  for (let columnIndex = 0; columnIndex < cells.length; columnIndex++) {
    const cellStitchId = STITCH_IDS_BY_CODE[cells[columnIndex]];
    if (!cellStitchId) continue;
    const stitchId = isRightSide ? cellStitchId : KNIT_STITCHES[cellStitchId].counterpart!;
    if (run?.stitchId !== stitchId) runs.push((run = {kind: 'stitch', stitchId, count: 0}));
    run.count++;
  }
  return isRightSide ? runs.reverse() : runs;
}
