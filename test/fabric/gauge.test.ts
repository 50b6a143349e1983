import {parseGaugeCount} from '@components/fabric/gaugeText';
import {resolveGauge} from '@hooks/fabric/gaugeChoice';
import {formatSize, formatTotalYarnLength, formatYarnLength} from '@i18n/formatLength';

test.each([
  [{gauge: {stitchCount: 20}, details: {yarn: 'Aran'}}, undefined, 'pattern'],
  [{gauge: {stitchCount: 20}, details: {}}, 'sport', 'sport'],
  [{gauge: {stitchCount: 20}, details: {}}, 'user', 'user'],
  [{details: {yarn: 'Super chunky merino'}}, undefined, 'superBulky'],
  [{details: {yarn: 'light worsted cotton'}}, undefined, 'dk'],
  [{details: {}}, undefined, 'dk'],
])('the gauge of %j with the choice %j comes from %s', (model, gaugeSource, expected) => {
  expect(resolveGauge(model, 'knit', {gaugeSource, userGauge: {stitchCount: 19}}).source).toBe(expected);
});

test.each([
  ['22.5', 22.5],
  ['22,5', 22.5],
  ['２２', 22],
  ['', undefined],
  ['1.2.3', undefined],
  ['0x10', undefined],
  ['101', undefined],
])('parseGaugeCount(%j) is %s', (text, expected) => {
  expect(parseGaugeCount(text)).toBe(expected);
});

test.each([
  [12.4, 'metric', 'es', '12,5 cm'],
  [54.4, 'metric', 'en', '54 cm'],
  [25.4, 'imperial', 'en', '10 in'],
  [0.3, 'imperial', 'en', '0.5 in'],
])('%d cm in %s units and %s is %s', (lengthCm, unitSystem, language, expected) => {
  expect(formatSize(lengthCm, unitSystem, language)).toBe(expected);
});

test('yarn is rounded up', () => {
  expect(formatYarnLength(920, 'imperial', 'en')).toBe('11 yd');
});

test('the total yarn is the sum of the lengths shown', () => {
  expect(formatTotalYarnLength([110, 110], 'metric', 'en')).toBe('4 m');
});
