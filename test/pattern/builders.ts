import {listWorkedRows} from '@pattern/workedRows';

export const createStitch = (stitchId, count = 1, fields = {}) => ({
  kind: 'stitch',
  stitchId,
  count,
  ...fields,
});

export const createGroup = (terms, extent) => ({kind: 'group', terms, extent});

export const createFill = (terms, fields = {}) =>
  createGroup(terms, {kind: 'toEnd', reservedCount: 0, ...fields});

export const createRow = (terms, fields = {}) => ({
  text: null,
  number: null,
  count: 1,
  yarnIndex: 0,
  terms,
  ...fields,
});

export const createSection = (rows, fields = {}) => ({name: null, isCircular: false, rows, ...fields});

export function createPart(castOnCount, sections, fields = {}) {
  const foundation = {kind: 'castOn', stitchCount: castOnCount, yarnIndex: 0};
  return {
    name: null,
    copyCount: 1,
    craft: 'knit',
    foundation,
    openingTexts: [],
    sections,
    closingTexts: [],
    ...fields,
  };
}

/** Works one flat row per entry of `termLists`. */
export function workFlatRows(castOnCount, ...termLists) {
  return listWorkedRows(createPart(castOnCount, [createSection(termLists.map(terms => createRow(terms)))]));
}

export const listStitchIds = workedRow => workedRow.stitches.operations.map(({stitchId}) => stitchId);
