import type {Language} from '@constants/languages';
import {i18n} from '@i18n/i18n';
import {NOTATIONS} from './notation';
import {getRowOperations, OPERATIONS_BY_CODE} from './operations';
import {STITCH_CODES, type ChartGrid, type Operation, type StitchCode} from './types';
import type {ChartError} from './validation';

export interface LegendEntry {
  code: StitchCode;
  name: string;
  description: string;
}

export interface Abbreviation {
  term: string;
  meaning: string;
}

export function formatChartError(error: ChartError, language: Language): string {
  const t = i18n.getFixedT(language, 'chart');
  const row = error.rowIndex + 1;
  return error.kind === 'emptyRow'
    ? t('emptyRow', {row})
    : t('countMismatch', {row, count: error.consumedCount, available: error.availableCount});
}

/** Describes the cells that `grid` uses, in palette order. */
export function listLegendEntries(grid: ChartGrid, language: Language): LegendEntry[] {
  const t = i18n.getFixedT(language, 'chart');
  return STITCH_CODES.filter(code => grid.cells.includes(code)).map(code => {
    const name = t(`stitches.${code}`);
    if (code === 'NONE') return {code, name, description: t('skipCell')};
    const [right, wrong] = OPERATIONS_BY_CODE[code].map(
      operation => NOTATIONS[language].abbreviations[operation],
    );
    return {code, name, description: t('sides', {right, wrong})};
  });
}

/** Explains the terms in the written rows of `grid`. */
export function listAbbreviations(grid: ChartGrid, language: Language): Abbreviation[] {
  const t = i18n.getFixedT(language, 'chart');
  const notation = NOTATIONS[language];
  const rows = Array.from({length: grid.height}, (_, rowIndex) => getRowOperations(grid, rowIndex));
  const operations = (Object.keys(notation.abbreviations) as Operation[]).filter(operation =>
    rows.some(row => row.includes(operation)),
  );
  return [
    ...operations.map(operation => ({
      term: notation.abbreviations[operation],
      meaning: t(`operations.${operation}`),
    })),
    {term: `(${notation.rightSide})`, meaning: t('rightSide')},
    {term: `(${notation.wrongSide})`, meaning: t('wrongSide')},
  ];
}
