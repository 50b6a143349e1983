// A part's history is one string, newest entry first: `kind,changedAt,currentRow,stitchCount,0|1;`. An entry that
// changed the link continues with `,copyNumber,rowShift`, and `,sectionIndex,rowCount` for each of `repeatEnds`.
// Start-up validates it with one regular expression instead of parsing and freezing an object per entry.
import {MAX_HISTORY_LENGTH} from '@constants/projects';

const CHANGE_KINDS = ['up', 'down', 'set', 'reset', 'finish', 'stitch', 'repeat', 'copy'] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

export interface Count {
  currentRow: number;
  stitchCount: number;
  isRowFinished: boolean;
}

export interface RepeatEnd {
  sectionIndex: number;
  rowCount: number;
}

/** The fields of a link that counting changes. */
export interface LinkProgress {
  copyNumber: number;
  rowShift: number;
  repeatEnds: RepeatEnd[];
}

export interface HistoryEntry {
  kind: ChangeKind;
  /** Milliseconds since the epoch. */
  changedAt: number;
  previous: Count;
  previousLink?: LinkProgress;
}

const ENTRY_SOURCE = `(?:${CHANGE_KINDS.join('|')}),\\d{1,15},\\d{1,4},\\d{1,4},[01]`;
const LINK_SOURCE = ',[1-9]\\d{0,3},-?\\d{1,15}(?:,\\d{1,4},[1-9]\\d{0,3})*';

export const HISTORY_TEXT_PATTERN = new RegExp(
  `^(?:${ENTRY_SOURCE}(?:;|${LINK_SOURCE};)){0,${2 * MAX_HISTORY_LENGTH}}$`,
);

export function parseHistoryText(historyText: string): HistoryEntry[] {
  return splitEntries(historyText).map(entryText => {
    const [kind, ...fields] = entryText.split(',');
    const [changedAt, currentRow, stitchCount, finishedFlag, ...linkFields] = fields.map(Number);
    return {
      kind: kind as ChangeKind,
      changedAt,
      previous: {currentRow, stitchCount, isRowFinished: finishedFlag === 1},
      previousLink: linkFields.length > 0 ? parseLinkFields(linkFields) : undefined,
    };
  });
}

/** Keeps MAX_HISTORY_LENGTH row changes, and as many stitch counts since the newest of them. */
export function addHistoryEntry(historyText: string, entry: HistoryEntry): string {
  const entryTexts = [formatEntry(entry), ...splitEntries(historyText)];
  const stitchTexts = entry.kind === 'stitch' ? entryTexts.filter(isStitchEntry) : [];
  const rowTexts = entryTexts.filter(entryText => !isStitchEntry(entryText));
  return `${[...stitchTexts.slice(0, MAX_HISTORY_LENGTH), ...rowTexts.slice(0, MAX_HISTORY_LENGTH)].join(';')};`;
}

export function removeNewestEntry(historyText: string): string {
  return historyText.slice(historyText.indexOf(';') + 1);
}

function formatEntry({kind, changedAt, previous, previousLink}: HistoryEntry): string {
  const fields = [kind, changedAt, previous.currentRow, previous.stitchCount, Number(previous.isRowFinished)];
  if (previousLink) {
    const {copyNumber, rowShift, repeatEnds} = previousLink;
    fields.push(copyNumber, rowShift, ...repeatEnds.flatMap(end => [end.sectionIndex, end.rowCount]));
  }
  return fields.join(',');
}

function parseLinkFields([copyNumber, rowShift, ...endFields]: number[]): LinkProgress {
  const repeatEnds = Array.from({length: endFields.length / 2}, (_, index) => ({
    sectionIndex: endFields[2 * index],
    rowCount: endFields[2 * index + 1],
  }));
  return {copyNumber, rowShift, repeatEnds};
}

function isStitchEntry(entryText: string): boolean {
  return entryText.startsWith('stitch');
}

function splitEntries(historyText: string): string[] {
  return historyText.split(';').slice(0, -1);
}
