import type {ChartSymbolSet} from '@constants/appearance';
import type {Language} from '@constants/languages';
import {i18n} from '@i18n/i18n';
import type {PatternModel} from '@pattern/model';
import {listAbbreviations, listLegendEntries} from './descriptions';
import {
  formatInstructionProblem,
  listInstructions,
  type Instruction,
  type InstructionOptions,
} from './instructions';
import {preventBreaksInTerms} from './lineBreaks';
import {formatChartSize, formatPartName, formatPatternSummary, listDetails} from './patternSummary';
import {renderChart, renderLegendSample} from './printableChart';
import type {DisplayGrid} from './types';

export interface PrintablePattern {
  name: string;
  model: PatternModel;
  /** By part. null for a part without a chart. */
  grids: (DisplayGrid | null)[];
}

interface PrintOptions extends InstructionOptions {
  language: Language;
  symbolSet: ChartSymbolSet;
}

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
  td { padding: 4px 10px 4px 0; border-bottom: 1px solid #ddd; vertical-align: top; }
  td + td { width: 1%; padding: 4px 0 4px 10px; border-left: 1px solid #ddd; color: #555; text-align: right; white-space: nowrap; }
  td { overflow-wrap: anywhere; }
  .part { margin-top: 24px; font-size: 18px; break-after: avoid; }
  .foundation, .heading, .repeat { font-weight: bold; }
  .heading { padding-top: 12px; }
  .remark { font-style: italic; }
  .error { color: #b91c1c; }
`;

/** A self-contained document: title and details, each part's chart, legend and rows, and the abbreviations. */
export function buildPrintableHtml({name, model, grids}: PrintablePattern, options: PrintOptions): string {
  const {language} = options;
  const t = i18n.getFixedT(language, ['chart', 'patterns']);
  const [firstGrid] = grids;
  const summary =
    firstGrid && grids.length === 1
      ? formatChartSize(firstGrid, language)
      : formatPatternSummary(model, language);
  const details = listDetails(model, language).map(
    ({label, value}) => `<br><b>${label}</b>&ensp;${escapeHtml(value)}`,
  );
  const parts = model.parts.map((part, partIndex) => {
    const grid = grids[partIndex];
    const hasHeading = model.parts.length > 1 || part.copyCount > 1;
    const rows = listInstructions(part, options).map(instruction => renderInstruction(instruction, language));
    return `${hasHeading ? `<h1 class="part">${escapeHtml(formatPartName(part, partIndex, language))}</h1>` : ''}
${grid ? renderChart(grid, options.symbolSet) + renderLegend(grid, options) : ''}
<h2>${t('patterns:instructions')}</h2><table>${rows.join('')}</table>`;
  });
  const abbreviations = listAbbreviations(model, language).map(
    ({term, meaning}) => `<div><b>${escapeHtml(term)}</b>&ensp;${escapeHtml(meaning)}</div>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeHtml(name)}</title><style>${STYLE_SHEET}</style></head>
<body>
<h1>${escapeHtml(name)}</h1>
<p>${summary}${details.join('')}</p>
${parts.join('')}
${abbreviations.length > 0 ? `<h2>${t('abbreviations')}</h2><div class="abbreviations">${abbreviations.join('')}</div>` : ''}
</body>
</html>`;
}

/** Keeps only characters that are safe in a file URI, and few enough for a 255-byte name. */
export function getPdfFileName(name: string): string {
  const safeName = name.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return `${Array.from(safeName).slice(0, 60).join('') || 'Purlscope'}.pdf`;
}

function renderLegend(grid: DisplayGrid, {language, symbolSet}: PrintOptions): string {
  const entries = listLegendEntries(grid, language).map(
    ({sample, name, description}) =>
      `<div>${renderLegendSample(sample, symbolSet)}<span><b>${escapeHtml(name)}</b>\n${description}</span></div>`,
  );
  return `<h2>${i18n.getFixedT(language, 'chart')('legend')}</h2><div class="legend">${entries.join('')}</div>`;
}

function renderInstruction(instruction: Instruction, language: Language): string {
  if (instruction.kind !== 'row') {
    return `<tr><td colspan="2" class="${instruction.kind}">${escapeHtml(instruction.text)}</td></tr>`;
  }
  const {label, text, isUserText, stitchCount} = instruction;
  const words = text.slice(label.length);
  const problemText = formatInstructionProblem(instruction, language);
  const problem = problemText ? `<div class="error">${problemText}</div>` : '';
  const count =
    stitchCount === null ? '' : i18n.getFixedT(language, 'chart')('stitchCount', {count: stitchCount});
  return `<tr><td><b>${label}</b>${escapeHtml(isUserText ? words : preventBreaksInTerms(words))}${problem}</td><td>${count}</td></tr>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
