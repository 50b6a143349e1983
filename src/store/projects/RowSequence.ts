import {getPartRows, hasOpenRepeat} from '@chart/part/partRows';
import type {Part} from '@pattern/model';
import {iterateWorkedRows, type WorkedRow} from '@pattern/workedRows';
import type {RepeatEnd} from '@storage/historyText';

/** The rows of a pattern's part in the order that one project works them. */
export interface RowSequence {
  /** null while an open repeat has no end. */
  rowCount: number | null;
  getRow(index: number): WorkedRow | undefined;
}

const sequencesByPart = new WeakMap<Part, Map<string, RowSequence>>();

export function getRowSequence(part: Part, repeatEnds: RepeatEnd[]): RowSequence {
  const sequences = sequencesByPart.get(part) ?? new Map<string, RowSequence>();
  const key = JSON.stringify(repeatEnds);
  const sequence = sequences.get(key) ?? createRowSequence(part, repeatEnds);
  sequencesByPart.set(part, sequences.set(key, sequence));
  return sequence;
}

export function findRepeatEnd(repeatEnds: RepeatEnd[], sectionIndex: number): RepeatEnd | undefined {
  return repeatEnds.find(end => end.sectionIndex === sectionIndex);
}

/** An endless sequence works its rows on demand, so a count works at most one. */
function createRowSequence(part: Part, repeatEnds: RepeatEnd[]): RowSequence {
  const iterator = iterateWorkedRows(
    part,
    (_, index) => findRepeatEnd(repeatEnds, index)?.rowCount ?? Infinity,
  );
  const isEndless = part.sections.some(
    ({repeat}, index) => repeat?.kind === 'open' && !findRepeatEnd(repeatEnds, index),
  );
  if (!isEndless) {
    const allRows = hasOpenRepeat(part) ? Array.from(iterator) : getPartRows(part);
    return {rowCount: allRows.length, getRow: index => allRows[index]};
  }
  const rows: (WorkedRow | undefined)[] = [];
  return {
    rowCount: null,
    getRow(index) {
      while (rows.length <= index) rows.push(iterator.next().value);
      return rows[index];
    },
  };
}
