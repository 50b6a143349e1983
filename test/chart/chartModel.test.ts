import {getChartModel} from '@chart/chartModel';
import {parseChartText} from '@chart/chartText';
import {getStitchPatternChart} from '@lessons/catalog';
import {STITCH_PATTERN_IDS} from '@lessons/lessonIds';
import {patternModelSchema} from '@pattern/model';
import {listWorkedRows} from '@pattern/workedRows';
import {listStitchIds} from '../pattern/builders';

const getPart = (chartText: string) => getChartModel(parseChartText(chartText)).parts[0];

test('a right-side row is worked from the right, and a wrong-side row from the left with counterparts', () => {
  expect(listWorkedRows(getPart('.-\\o /o-.')).map(listStitchIds)).toEqual([
    ['k', 'p', 'yo', 'k2tog'],
    ['p', 'k', 'ssp', 'yo'],
  ]);
});

test('an edit keeps the Row objects of the rows that it does not change', () => {
  const [firstRow, secondRow] = getPart('.... ....').sections[0].rows;
  const editedRows = getPart('.-.. ....').sections[0].rows;
  expect(editedRows[0]).toBe(firstRow);
  expect(editedRows[1]).not.toBe(secondRow);
});

test.each(STITCH_PATTERN_IDS)('%s becomes a valid model whose rows have no problem', id => {
  const model = patternModelSchema.parse(getChartModel(getStitchPatternChart(id)));
  expect(listWorkedRows(model.parts[0]).filter(row => row.problem)).toEqual([]);
});
