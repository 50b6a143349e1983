import {formatChartError} from '@chart/problemText';
import {getRowInstructions, type RowInstruction} from '@chart/instructions';
import type {ChartGrid} from '@chart/types';
import {validateChart} from '@chart/validation';
import type {Language} from '@constants/languages';

export function getInstructions(
  grid: ChartGrid,
  language: Language,
): {castOnCount: number; errors: string[]; rows: RowInstruction[]} {
  const {castOnCount, errors} = validateChart(grid);
  return {
    castOnCount,
    errors: errors.map(error => formatChartError(error, language)),
    rows: getRowInstructions(grid, language),
  };
}
