import {parseCount, parseText} from '@components/common/parseField';

const RULE = {min: 1, max: 200};

test.each(['137', ' 137 ', '0137', '１３７'])('parseCount accepts %j', text => {
  expect(parseCount(text, RULE)).toBe(137);
});

test.each(['', '0', '201', '-3', '1.5', '1e2', '0x10', '12 rows'])('parseCount refuses %j', text => {
  expect(parseCount(text, RULE)).toBeUndefined();
});

test('parseCount returns null for blank optional text', () => {
  expect(parseCount(' ', {...RULE, isOptional: true})).toBeNull();
});

test('parseText counts code points after trimming', () => {
  expect(parseText(' 🧶🧶 ', 2)).toBe('🧶🧶');
});

test.each(['  ', 'abc'])('parseText refuses %j with maxLength=2', text => {
  expect(parseText(text, 2)).toBeUndefined();
});
