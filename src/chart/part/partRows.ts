import type {Part} from '@pattern/model';
import {getPassLength} from '@pattern/repeats';
import {listWorkedRows, type WorkedRow} from '@pattern/workedRows';

const rowsByPart = new WeakMap<Part, WorkedRow[]>();

/** Returns the rows that a part's chart and instructions show: an open repeat is worked once. */
export function getPartRows(part: Part): WorkedRow[] {
  const rows = rowsByPart.get(part) ?? listWorkedRows(part);
  rowsByPart.set(part, rows);
  return rows;
}

/** Returns the index in `getPartRows(part)` of a row of any pass, or -1 if its section is not among them. */
export function findPartRowIndex(
  part: Part,
  {sectionIndex, sectionOffset}: Pick<WorkedRow, 'sectionIndex' | 'sectionOffset'>,
): number {
  const rows = getPartRows(part);
  const startIndex = rows.findIndex(row => row.sectionIndex === sectionIndex);
  if (startIndex < 0) return -1;
  const isListed = rows[startIndex + sectionOffset]?.sectionIndex === sectionIndex;
  return startIndex + (isListed ? sectionOffset : sectionOffset % getPassLength(part.sections[sectionIndex]));
}

export function hasOpenRepeat({sections}: Part): boolean {
  return sections.some(section => section.repeat?.kind === 'open');
}
