import {foldText} from './foldText';
import {splitTerms} from './terms';
import type {Craft, SearchTerms} from './terms/SearchTerms';

/** Three letters or jamo, or two kana or Chinese characters. */
const MIN_STEM_PATTERN = '[a-z\\u1100-\\u11ff]{3}|[ぁ-\\u9fff]{2}';

/** Each text is normalized, with one space between its words. */
export interface ParsedQuery {
  text: string;
  /** `text` before its spellings are replaced. Part of a kanji word has no reading, and matches only so. */
  literalText: string;
  /** `text` without stop words and suffixes. */
  coreText: string;
  /** `coreText` without the words that name `craft`. */
  topicText: string;
  craft: Craft | null;
}

/** Applies the spellings, stop words and craft names of `vocabularies` to queries and indexed text alike. */
export class TextAnalyzer {
  private readonly spellings: Map<string, string>;
  private readonly spellingPattern: RegExp;
  private readonly stopWordPattern: RegExp;
  private readonly suffixPattern: RegExp;
  private readonly craftPatterns: {craft: Craft; pattern: RegExp}[];

  constructor(vocabularies: readonly SearchTerms[]) {
    const spellings = vocabularies.flatMap(terms => Object.entries(terms.spellings));
    this.spellings = new Map(spellings.map(([from, to]) => [removeSpaces(foldText(from)), foldText(to)]));
    this.spellingPattern = createWordPattern(spellings.map(([from]) => foldText(from)));
    const listWords = (getList: (terms: SearchTerms) => string): string[] =>
      vocabularies.flatMap(terms => splitTerms(getList(terms))).map(word => this.normalizeText(word));
    this.stopWordPattern = createWordPattern(listWords(terms => terms.stopWords));
    this.suffixPattern = new RegExp(
      `(${MIN_STEM_PATTERN})(?:${listWords(terms => terms.suffixes).join('|')})(?= |$)`,
      'g',
    );
    this.craftPatterns = (['crochet', 'knit'] as const).map(craft => ({
      craft,
      pattern: createWordPattern(listWords(terms => terms.crafts[craft])),
    }));
  }

  normalizeText(text: string): string {
    return this.replaceSpellings(foldText(text));
  }

  replaceSpellings(foldedText: string): string {
    return foldedText.replace(this.spellingPattern, word => this.spellings.get(removeSpaces(word))!);
  }

  reduceToStems(normalizedText: string): string {
    return removeMatches(normalizedText, this.stopWordPattern).replace(this.suffixPattern, '$1');
  }

  parseQuery(query: string): ParsedQuery {
    // A romaji keyboard shows the consonants of an unfinished kana as Latin letters.
    const text = this.normalizeText(query).replace(/([ぁ-ゖー])[a-z]{1,3}$/, '$1');
    const coreText = this.reduceToStems(text);
    const match = this.craftPatterns.find(({pattern}) => text.search(pattern) >= 0);
    const topicText = match ? this.reduceToStems(removeMatches(text, match.pattern)) : coreText;
    return {text, literalText: foldText(query), coreText, topicText, craft: match?.craft ?? null};
  }
}

export function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

function removeMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, ' ').replace(/  +/g, ' ').trim();
}

/** Matches the longest of the normalized `words`: a Latin one as a whole word, and a CJK one anywhere. */
function createWordPattern(words: readonly string[]): RegExp {
  const sources = [...words]
    .sort((first, second) => second.length - first.length)
    .map(word => word.replace(/ /g, ' ?'));
  const latinSources = sources.filter(source => /^[\w ?]+$/.test(source));
  const otherSources = sources.filter(source => !latinSources.includes(source));
  const alternatives =
    latinSources.length > 0 ? [`\\b(?:${latinSources.join('|')})\\b`, ...otherSources] : otherSources;
  return new RegExp(alternatives.join('|') || '^(?!)', 'g');
}
