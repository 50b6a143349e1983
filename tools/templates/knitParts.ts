import type {KnitOperation} from '@engine/graph/drawableRows';
import {KNIT_STITCH_IDS, KNIT_STITCHES} from '@pattern/knit/registry';
import type {Part} from '@pattern/model';

export interface Construction {
  isCircular?: boolean;
  isGathered?: boolean;
}

/** Returns a part that casts on the stitches of the first of `rows`. */
export function createKnitPart(
  rows: readonly KnitOperation[][],
  {isCircular = false, isGathered}: Construction = {},
): Part {
  const stitchCount = rows[0].reduce((sum, {stitchId}) => sum + KNIT_STITCHES[stitchId].consumedCount, 0);
  const modelRows = rows.map((operations, rowIndex) => ({
    text: null,
    number: rowIndex + 1,
    count: 1,
    terms: operations.map(operation => ({kind: 'stitch' as const, count: 1, ...operation})),
    yarnIndex: 0,
  }));
  return {
    name: null,
    copyCount: 1,
    craft: 'knit',
    foundation: {kind: 'castOn', stitchCount, yarnIndex: 0},
    openingTexts: [],
    sections: [{name: null, isCircular, rows: modelRows}],
    closingTexts: [],
    isGathered,
  };
}

/** Expands a row of registry ids, such as "k2, [yo, k2tog] 3 times, p1 B". */
export function expandRow(text: string): KnitOperation[] {
  return text
    .replace(/\[([^\]]+)\] (\d+) times/g, (_, group: string, count: string) =>
      Array(Number(count)).fill(group).join(', '),
    )
    .split(', ')
    .flatMap(term => {
      const [, name, count = '1', letter = 'A'] = /^([kp](?=\d+(?: [A-H])?$)|.+?)(\d+)?(?: ([A-H]))?$/.exec(
        term,
      )!;
      const stitchId = KNIT_STITCH_IDS.find(id => id === name);
      if (!stitchId) throw new Error(`term="${term}" names no stitch of the registry`);
      return Array(Number(count)).fill({stitchId, yarnIndex: 'ABCDEFGH'.indexOf(letter)});
    });
}

/** Cycles through `rowTexts` for `rowCount` rows. */
export function repeatRows(rowTexts: readonly string[], rowCount = rowTexts.length): KnitOperation[][] {
  const rows = rowTexts.map(expandRow);
  return Array.from({length: rowCount}, (_, rowIndex) => rows[rowIndex % rows.length]);
}
