import {MAX_COUNT} from '@constants/projects';
import type {Foundation, PatternModel, Row} from './model';

/** Returns a model of one flat knitted part with one section. */
export function createSinglePartModel(foundation: Foundation | null, rows: Row[]): PatternModel {
  return {
    parts: [
      {
        name: null,
        copyCount: 1,
        craft: 'knit',
        foundation,
        openingTexts: [],
        sections: [{name: null, isCircular: false, rows}],
        closingTexts: [],
      },
    ],
    yarnNames: [],
    details: {},
  };
}

/** Returns one row without stitches per line of `text` that is not blank. The last row takes those past MAX_COUNT. */
export function createTextOnlyModel(text: string): PatternModel {
  const lines = text.match(/\S.*/g) ?? [''];
  if (lines.length > MAX_COUNT) lines.push(lines.splice(MAX_COUNT - 1).join('\n'));
  return createSinglePartModel(
    null,
    lines.map(line => ({text: line.trimEnd(), number: null, count: 1, terms: null, yarnIndex: 0})),
  );
}
