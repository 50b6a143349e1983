import type {ChartGrid} from '@chart/types';
import {formatNotice, formatProblem} from '@chart/written/messages';
import {parseWrittenPattern} from '@chart/written/parseWrittenPattern';

export function parseInstructions(text: string): {grid: ChartGrid; notices: string[]} | {errors: string[]} {
  const result = parseWrittenPattern(text);
  return 'grid' in result
    ? {grid: result.grid, notices: result.notices.map(notice => formatNotice(notice, 'en'))}
    : {errors: result.problems.map(problem => formatProblem(problem, 'en'))};
}
