import isEqual from 'fast-deep-equal';
import type {RecordsByCollection} from './collections';

export interface RestoreSummary {
  patternCount: number;
  projectCount: number;
  /** The number of current patterns and projects that the restore would replace with different data. */
  replacedCount: number;
}

export function summarizeRestore(
  restored: RecordsByCollection,
  current: RecordsByCollection,
): RestoreSummary {
  const replacedIds = (['patterns', 'projects'] as const).flatMap(name =>
    Object.keys(restored[name]).filter(
      id => id in current[name] && !isEqual(restored[name][id], current[name][id]),
    ),
  );
  return {
    patternCount: Object.keys(restored.patterns).length,
    projectCount: Object.keys(restored.projects).length,
    replacedCount: replacedIds.length,
  };
}
