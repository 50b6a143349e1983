import {getRowInstructions} from '@chart/instructions';
import {parseWrittenPattern} from '@chart/written/parseWrittenPattern';

export function parseChart(text, options?) {
  const result = parseWrittenPattern(text, options);
  if (!('grid' in result)) throw new Error(`Expected a chart, got ${JSON.stringify(result.problems)}`);
  return result;
}

export function parseRowTexts(text, options?) {
  return getRowInstructions(parseChart(text, options).grid, 'en').map(row => row.stitchText);
}

export function parseProblems(text, options?) {
  const result = parseWrittenPattern(text, options);
  return 'problems' in result ? result.problems : [];
}
