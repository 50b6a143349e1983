import {createProjectPattern, createSampleProject, getSampleId, indexById} from '../../dev/samples/projects';

export const PROJECT_ID = getSampleId(1);
export const PATTERN_ID = getSampleId(100);

export function createStockinetteText(height) {
  return Array(height).fill('....').join('\n');
}

/** Returns the records of one project. With `chartText`, it is linked to a pattern that has that chart. */
export function createProjectRecords({chartText, ...fields} = {}) {
  return {
    patterns: indexById(chartText ? [createProjectPattern(100, {chartText})] : []),
    projects: indexById([createSampleProject(1, {patternId: chartText ? PATTERN_ID : null, ...fields})]),
  };
}
