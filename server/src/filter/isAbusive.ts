import wordLists from 'naughty-words';
import {DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher} from 'obscenity';
import {ALLOWED_ENGLISH_PHRASES, ORDINARY_WORDS} from './ordinaryWords';

const englishTerms = new DataSet<{originalWord: string}>()
  .addAll(englishDataset)
  .removePhrasesIf(({metadata}) => ORDINARY_WORDS.has(metadata?.originalWord ?? ''))
  .build();

const englishMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms: englishTerms.blacklistedTerms,
  whitelistedTerms: [...(englishTerms.whitelistedTerms ?? []), ...ALLOWED_ENGLISH_PHRASES],
});

// obscenity has only English terms, and its word boundaries are ASCII. ICU also finds words in unspaced text.
const segmenter = new Intl.Segmenter('en', {granularity: 'word'});

const otherTerms = [
  ...getTerms([...wordLists.es, ...wordLists.ja, ...wordLists.zh]),
  // Korean attaches particles to a word, so a term need not end at a boundary.
  ...getTerms(wordLists.ko).map(term => term.trimEnd()),
];

/** Detects profanity and slurs in English, Spanish, Japanese, Korean and Chinese. */
export function isAbusive(text: string): boolean {
  const words = delimitWords(text);
  return hasEnglishTerm(text) || otherTerms.some(term => words.includes(term));
}

function hasEnglishTerm(text: string): boolean {
  // obscenity reads digits as letters, which would turn the stitch count 455 into a term.
  return englishMatcher.hasMatch(text.replace(/\d{2,}/g, ' '));
}

function getTerms(wordList: readonly string[]): string[] {
  return wordList.filter(word => !ORDINARY_WORDS.has(word.toLowerCase())).map(delimitWords);
}

/** Returns `text` in lower case with exactly one space before and after each word and punctuation mark. */
function delimitWords(text: string): string {
  // ICU would join letters across an underscore or a digit, which separate the words of a nickname.
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/_/g, ' ').replace(/\d+/g, ' $& ');
  const segments = Array.from(segmenter.segment(normalizedText), ({segment}) => segment);
  return ` ${segments.join(' ')} `.replace(/\s+/g, ' ');
}
