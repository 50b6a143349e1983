import {getChartModel} from '@chart/chartModel';
import type {ChartGrid} from '@chart/types';
import type {Part} from '@pattern/model';
import {readPattern} from '@pattern/written/readPattern';

export function getChartPart(grid: ChartGrid): Part {
  return getChartModel(grid).parts[0];
}

export function readFirstPart(text: string): Part {
  return readPattern(text).model.parts[0];
}

/** `rowTexts` have no labels. */
export function readFlatPart(castOnCount: number, ...rowTexts: string[]): Part {
  const rowLines = rowTexts.map((text, rowIndex) => `Row ${rowIndex + 1}: ${text}`);
  return readFirstPart([`Cast on ${castOnCount}`, ...rowLines].join('\n'));
}
