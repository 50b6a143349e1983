import {searchLessons} from '@lessons/searchLessons';

test.each([
  ['words in any order and case', 'SHALE old', 'en', 'old-shale'],
  ['a word without its accent', 'anillo magico', 'es', 'magic-ring'],
  ['an abbreviation', 'k2tog', 'ja', 'k2tog'],
  ['a crochet abbreviation', 'hdc', 'en', 'half-double-crochet'],
  ['an English title in another language', 'long-tail', 'ko', 'long-tail-cast-on'],
  ['a UK term', 'half treble', 'en', 'half-double-crochet'],
  ['a description', 'market bags', 'en', 'eyelet-mesh'],
  ['half-width kana', 'ﾜｯﾌﾙ', 'ja', 'waffle'],
])('matches %s', (_, query, language, expectedId) => {
  expect(searchLessons(query, language)).toEqual([expectedId]);
});

test('a blank query matches every lesson', () => {
  expect(searchLessons('  ', 'en')).toHaveLength(80);
});

test('regular expression syntax is plain text', () => {
  expect(searchLessons('.*', 'en')).toEqual([]);
});
