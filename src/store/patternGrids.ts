import {buildEditableChart} from '@chart/part/editableGrid';
import {getPartGrid} from '@chart/part/partGrid';
import type {ChartGrid, DisplayGrid} from '@chart/types';
import {isChartValid} from '@chart/validation';
import {canDrawPart} from '@engine/piece/canDrawPart';
import {isDrawnPattern, type Pattern} from '@storage/patternsCollection';
import {getPatternGrid, getPatternModel} from './patternsSlice';

const knittableGridsByPattern = new WeakMap<Pattern, ChartGrid | null>();

/** Returns a part's chart, whose rows are those of `getPartRows`, or null if it has none. */
export function getDisplayGrid(pattern: Pattern, partIndex: number): DisplayGrid | null {
  return isDrawnPattern(pattern) ? getPatternGrid(pattern) : getPartGrid(getPatternModel(pattern), partIndex);
}

/** True if the fabric view can draw at least the first row of the part. */
export function canViewFabric(pattern: Pattern, partIndex: number): boolean {
  return canDrawPart(getPatternModel(pattern).parts[partIndex]);
}

/** True if the Player can play the pattern. */
export function canShowIn3d(pattern: Pattern): boolean {
  return getKnittableGrid(pattern) !== null;
}

/** Returns the whole pattern as the engine's input, row for row, or null if no valid grid holds it. */
export function getKnittableGrid(pattern: Pattern): ChartGrid | null {
  if (!knittableGridsByPattern.has(pattern)) {
    const grid = buildWholeGrid(pattern);
    knittableGridsByPattern.set(pattern, grid && isChartValid(grid) ? grid : null);
  }
  return knittableGridsByPattern.get(pattern)!;
}

function buildWholeGrid(pattern: Pattern): ChartGrid | null {
  if (isDrawnPattern(pattern)) return getPatternGrid(pattern);
  const model = getPatternModel(pattern);
  const chart = model.parts.length === 1 ? buildEditableChart(model, 0) : null;
  return chart && !chart.hasSetUpRow ? chart.grid : null;
}
