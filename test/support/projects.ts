import {
  createLinkedProject,
  createProjectPattern,
  createSampleProject,
  createTextPattern,
  getSampleId,
  indexById,
} from '../../dev/samples/projects';

export const PROJECT_ID = getSampleId(1);
export const PATTERN_ID = getSampleId(100);

/** Four border rows, an open repeat of four rows that ends with its second, and four border rows. */
export const SCARF_TEXT = `Scarf
Cast on 12
Rows 1-4: knit
Row 5 (RS): k2, p8, k2
Row 6: k4, p4, k4
Row 7: k3, p6, k3
Row 8: k5, p2, k5
Repeat rows 5-8 until the piece measures 20 cm, ending with row 6.
Knit 4 rows.
Bind off loosely.`;

export function createStockinetteText(height) {
  return Array(height).fill('....').join('\n');
}

/** Returns the records of one project. With `chartText` or `text`, it is linked to that drawn or written pattern. */
export function createProjectRecords({chartText, text, ...fields} = {}) {
  if (text) {
    const pattern = createTextPattern(100, text);
    return {patterns: indexById([pattern]), projects: indexById([createLinkedProject(1, pattern, fields)])};
  }
  return {
    patterns: indexById(chartText ? [createProjectPattern(100, {chartText})] : []),
    projects: indexById([createSampleProject(1, {patternId: chartText ? PATTERN_ID : null, ...fields})]),
  };
}
