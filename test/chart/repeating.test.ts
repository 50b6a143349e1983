import {parseChartText} from '@chart/chartText';
import {getRepeatBlocker} from '@chart/repeating';

test.each([
  ['.... ....', null],
  ['./x.. ..o..', null],
  ['.... .... ....', 'oddHeight'],
  ['..... ..o..', 'stitchCount'],
  ['./.. ....', 'chartErrors'],
])('the chart %j has the repeat blocker %j', (chartText, expected) => {
  expect(getRepeatBlocker(parseChartText(chartText))).toBe(expected);
});
