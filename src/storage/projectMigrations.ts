import {dateTimeSchema} from './dateTimeSchema';

/** The fields that the migration reads. The current schema validates them afterwards. */
interface ProjectVersion1 extends Record<string, unknown> {
  currentRow: number;
  targetRow: number | null;
}

/** Version 2 holds the count in the project's only part. A version 1 `historyText` is valid as it is. */
export function moveCountToPart(data: unknown): unknown {
  const {repeatCount, targetRow, currentRow, isRowFinished, stitchCount, historyText, reminders, ...project} =
    data as ProjectVersion1;
  const link =
    project.patternId === null
      ? null
      : {partIndex: 0, startRow: 1, repeatCount, copyNumber: 1, rowShift: 0, repeatEnds: [], lostRow: null};
  const count = {targetRow, currentRow, isRowFinished, stitchCount, historyText, reminders};
  const isComplete = link ? isRowFinished : targetRow !== null && currentRow > targetRow;
  return {
    ...project,
    parts: [{id: 0, name: null, unit: 'row', firstSide: 'right', link, ...count, extraCounters: []}],
    activePartId: 0,
    isFollowing: false,
    followFormat: 'chart',
    followCellSize: null,
    yarn: '',
    tool: '',
    gauge: '',
    startedAt: parseTime(project.createdAt),
    finishedAt: isComplete ? parseTime(project.updatedAt) : null,
  };
}

function parseTime(timestamp: unknown): number {
  return Date.parse(dateTimeSchema.parse(timestamp));
}
