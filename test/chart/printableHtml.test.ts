import {getChartModel} from '@chart/chartModel';
import {parseChartText} from '@chart/chartText';
import {buildPrintableHtml, getPdfFileName} from '@chart/printableHtml';

function buildHtml(name, text = '.... ./o.', language = 'en') {
  const grid = parseChartText(text);
  return buildPrintableHtml({name, model: getChartModel(grid), grids: [grid]}, {language, symbolSet: 'cyc'});
}

const stripTags = html => html.replace(/<[^>]+>/g, '');

test.each([
  'Eyelets',
  'Cast on 4',
  'RS: k2tog\nWS: p2tog',
  'Row 1 (RS): k1, yo, k2tog, k1',
  'knit 2 together',
])('the document contains %j', text => {
  expect(stripTags(buildHtml('Eyelets'))).toContain(text);
});

test('the document is written in the app language', () => {
  expect(stripTags(buildHtml('Eyelets', undefined, 'ja'))).toContain('作り目4目');
});

test('an invalid row is printed with its error', () => {
  expect(buildHtml('Eyelets', './.. ....')).toContain('Row 2 uses 5 stitches, 4 available');
});

test('markup in the name stays text', () => {
  expect(buildHtml('</title><img src=x>')).not.toContain('<img');
});

test.each([
  ['../a/b: 50% #1?', 'a b 50 1.pdf'],
  ['レースのマフラー', 'レースのマフラー.pdf'],
  ['...', 'Purlscope.pdf'],
])('the file name of %j is %j', (name, expected) => {
  expect(getPdfFileName(name)).toBe(expected);
});

test('a Japanese term has word joiners, so that no line breaks inside it', () => {
  expect(buildHtml('Eyelets', undefined, 'ja')).toContain('表\u20601\u2060目');
});
