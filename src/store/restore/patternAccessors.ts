// Apart from `id`, `name` and the timestamps, a restore reads a pattern only through this function.
import {getChartTextSize} from '@chart/chartText';
import type {Pattern} from '@storage/patternsCollection';

/** Versions of a pattern with equal results put a project's count on the same pattern row. */
export function getPartRowCounts(pattern: Pattern): number[] {
  return [getChartTextSize(pattern.chartText).height];
}
