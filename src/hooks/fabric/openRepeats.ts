import {hasOpenRepeat} from '@chart/part/partRows';
import type {AdjustableRepeat} from '@components/fabric/types';
import {countOpenRepeatRows, type Gauge} from '@engine/piece/estimates';
import type {Part} from '@pattern/model';
import {listWorkedRows} from '@pattern/workedRows';
import type {FabricPartOptions} from '@storage/fabricViewsCollection';
import type {PatternPosition} from '@store/projects/position';

interface RepeatPlan {
  /** By sectionIndex. */
  minRowCounts: number[];
  repeats: AdjustableRepeat[];
}

/** With `position`, a finished repeat has the rows that were worked, and the current one reaches the current row. */
export function planOpenRepeats(
  part: Part,
  gauge: Gauge,
  chosenRowCounts: FabricPartOptions['repeatRowCounts'],
  position: PatternPosition | null,
): RepeatPlan {
  const workedRowCounts = Object.fromEntries(
    position?.link.repeatEnds.map(end => [end.sectionIndex, end.rowCount]) ?? [],
  );
  const minRowCounts = countOpenRepeatRows(part, gauge, {...chosenRowCounts, ...workedRowCounts});
  if (position && !(position.row.sectionIndex in workedRowCounts)) {
    const {sectionIndex, sectionOffset} = position.row;
    minRowCounts[sectionIndex] = Math.max(minRowCounts[sectionIndex], sectionOffset + 1);
  }
  const rows = hasOpenRepeat(part) ? listWorkedRows(part, (_, index) => minRowCounts[index]) : [];
  const repeats = part.sections.flatMap(({repeat}, sectionIndex) => {
    if (repeat?.kind !== 'open' || sectionIndex in workedRowCounts) return [];
    const rowCount = rows.filter(row => row.sectionIndex === sectionIndex).length;
    return {sectionIndex, text: repeat.text, rowCount};
  });
  return {minRowCounts, repeats};
}
