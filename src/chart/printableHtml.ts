import type {ChartSymbolSet} from '@constants/appearance';
import type {Language} from '@constants/languages';
import {i18n} from '@i18n/i18n';
import {CHART_COLORS} from '@styles/chartColors';
import {formatChartError, listAbbreviations, listLegendEntries} from './descriptions';
import {getChartBounds} from './editing';
import {getRowInstructions, type InstructionOptions} from './instructions';
import {getNumberedLayout} from './numbering';
import {buildChartLayers} from './paths';
import {CELL_UNITS} from './symbols';
import type {ChartGrid} from './types';
import {validateChart} from './validation';

interface PrintOptions extends InstructionOptions {
  language: Language;
  symbolSet: ChartSymbolSet;
}

// In CSS pixels. The largest chart fills an A4 page below the title with cells 2.9 mm wide.
const MAX_CELLS_WIDTH = 654;
const MAX_CELLS_HEIGHT = 872;
const MAX_CELL_SIZE = 24;

const STYLE_SHEET = `
  @page { margin: 36pt; }
  body { margin: 0; font: 13px/1.45 system-ui, sans-serif; color: #111; }
  h1 { margin: 0; font-size: 22px; line-height: 1.2; overflow-wrap: anywhere; }
  h2 { margin: 18px 0 8px; padding-bottom: 3px; border-bottom: 1.5px solid #111; font-size: 15px; break-after: avoid; }
  p { margin: 3px 0 10px; color: #555; }
  .chart { display: block; max-width: 100%; height: auto; margin: 0 auto; }
  .chart, .legend div, .abbreviations div, tr { break-inside: avoid; }
  .legend div { display: inline-flex; width: 33%; gap: 8px; margin-bottom: 8px; vertical-align: top; }
  .legend svg { flex: none; }
  .legend span { font-size: 12px; white-space: pre-line; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 4px 0; border-bottom: 1px solid #ddd; vertical-align: top; }
  td + td { padding-left: 12px; color: #555; text-align: right; white-space: nowrap; }
  .error { color: #b91c1c; }
`;

/** A self-contained document: title, numbered chart, legend, abbreviations and written rows. */
export function buildPrintableHtml(name: string, grid: ChartGrid, options: PrintOptions): string {
  const {language, symbolSet} = options;
  const t = i18n.getFixedT(language, ['chart', 'patterns']);
  const legend = listLegendEntries(grid, language).map(entry => {
    const cell = renderCells({width: 1, height: 1, cells: [entry.code]}, MAX_CELL_SIZE, symbolSet);
    const symbol = `<svg width="26" height="26" viewBox="-1 -1 ${CELL_UNITS + 2} ${CELL_UNITS + 2}">${cell}</svg>`;
    return `<div>${symbol}<span><b>${entry.name}</b>\n${entry.description}</span></div>`;
  });
  const abbreviations = listAbbreviations(grid, language).map(
    ({term, meaning}) => `<div><b>${term}</b>&ensp;${meaning}</div>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeHtml(name)}</title><style>${STYLE_SHEET}</style></head>
<body>
<h1>${escapeHtml(name)}</h1>
<p>${t('size', {width: grid.width, height: grid.height})}</p>
${renderChart(grid, symbolSet)}
<h2>${t('legend')}</h2><div class="legend">${legend.join('')}</div>
<h2>${t('abbreviations')}</h2><div class="abbreviations">${abbreviations.join('')}</div>
<h2>${t('patterns:instructions')}</h2>${renderRows(grid, options)}
</body>
</html>`;
}

/** Keeps only characters that are safe in a file URI, and few enough for a 255-byte name. */
export function getPdfFileName(name: string): string {
  const safeName = name.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return `${Array.from(safeName).slice(0, 60).join('') || 'Purlscope'}.pdf`;
}

function renderChart(grid: ChartGrid, symbolSet: ChartSymbolSet): string {
  const cellSize = Math.min(MAX_CELL_SIZE, MAX_CELLS_WIDTH / grid.width, MAX_CELLS_HEIGHT / grid.height);
  const {width, height, cellTransform, labels} = getNumberedLayout(grid, cellSize);
  const numbers = labels.map(({number, x, y}) => `<text x="${x}" y="${y}">${number}</text>`);
  return `<svg class="chart" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
<g transform="${cellTransform}">${renderCells(grid, cellSize, symbolSet)}</g>
<g font-size="10" text-anchor="middle">${numbers.join('')}</g></svg>`;
}

function renderCells(grid: ChartGrid, cellSize: number, symbolSet: ChartSymbolSet): string {
  const paths = buildChartLayers(grid, getChartBounds(grid), {
    symbolSet,
    cellSize,
    colors: CHART_COLORS.light,
  }).map(
    ({d, fill, stroke, strokeWidth}) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<g stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

function renderRows(grid: ChartGrid, {language, shouldGroupRepeats}: PrintOptions): string {
  const t = i18n.getFixedT(language, 'chart');
  const {castOnCount, errors} = validateChart(grid);
  const rows = getRowInstructions(grid, language, {shouldGroupRepeats}).map(
    ({rowIndex, label, text, stitchCount}) => {
      const error = errors.find(candidate => candidate.rowIndex === rowIndex);
      const errorLine = error ? `<div class="error">${formatChartError(error, language)}</div>` : '';
      return `<tr><td><b>${label}</b>${text.slice(label.length)}${errorLine}</td><td>${t('stitchCount', {count: stitchCount})}</td></tr>`;
    },
  );
  return `<table><tr><td colspan="2"><b>${t('castOn', {total: castOnCount})}</b></td></tr>${rows.join('')}</table>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
