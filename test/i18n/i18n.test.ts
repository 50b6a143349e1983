import {i18n} from '@i18n/i18n';
import {matchLanguage} from '@i18n/matchLanguage';

test('a missing key falls back to English', () => {
  i18n.addResource('en', 'common', 'untranslatedKey', 'English text');
  expect(i18n.getFixedT('ko')('untranslatedKey')).toBe('English text');
});

test('a Japanese count of 1 uses the only Japanese plural form', () => {
  expect(i18n.getFixedT('ja', 'settings')('unreadable.newer', {count: 1})).toMatch(/^1件/);
});

test('interpolated values are not HTML-escaped', () => {
  expect(i18n.getFixedT('en', 'settings')('about.version', {version: '<1 & 2>'})).toBe('Version <1 & 2>');
});

test.each([
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-SG'], 'zh-Hans'],
  [['es-419'], 'es'],
  [['fr-FR', 'ko-KR', 'en-US'], 'ko'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
