// A project's history is one string, newest entry first: `kind,changedAt,currentRow,stitchCount,0|1;`.
// Start-up validates it with one regular expression instead of parsing and freezing an object per entry.
import {MAX_HISTORY_LENGTH} from '@constants/projects';

const ROW_CHANGE_KINDS = ['up', 'down', 'set', 'reset', 'finish'] as const;

export type RowChangeKind = (typeof ROW_CHANGE_KINDS)[number];

export interface Count {
  currentRow: number;
  stitchCount: number;
  isRowFinished: boolean;
}

export interface HistoryEntry {
  kind: RowChangeKind;
  /** Milliseconds since the epoch. */
  changedAt: number;
  previous: Count;
}

export const HISTORY_TEXT_PATTERN = new RegExp(
  `^(?:(?:${ROW_CHANGE_KINDS.join('|')}),\\d{1,15},\\d{1,4},\\d{1,4},[01];){0,${MAX_HISTORY_LENGTH}}$`,
);

export function parseHistoryText(historyText: string): HistoryEntry[] {
  return splitEntries(historyText).map(entryText => {
    const [kind, ...fields] = entryText.split(',');
    const [changedAt, currentRow, stitchCount, finishedFlag] = fields.map(Number);
    const previous = {currentRow, stitchCount, isRowFinished: finishedFlag === 1};
    return {kind: kind as RowChangeKind, changedAt, previous};
  });
}

/** Drops the oldest entry when the history holds MAX_HISTORY_LENGTH. */
export function addHistoryEntry(historyText: string, {kind, changedAt, previous}: HistoryEntry): string {
  const fields = [kind, changedAt, previous.currentRow, previous.stitchCount, Number(previous.isRowFinished)];
  return `${[fields.join(','), ...splitEntries(historyText)].slice(0, MAX_HISTORY_LENGTH).join(';')};`;
}

export function removeNewestEntry(historyText: string): string {
  return historyText.slice(historyText.indexOf(';') + 1);
}

function splitEntries(historyText: string): string[] {
  return historyText.split(';').slice(0, -1);
}
