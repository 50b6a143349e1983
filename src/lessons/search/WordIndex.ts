import MiniSearch from 'minisearch';

import type {LessonId} from '../lessonIds';

/** Each field holds normalized text. */
export interface LessonDocument {
  id: LessonId;
  title: string;
  synonyms: string;
  groups: string;
  /** A technique's captions, or a stitch pattern's description. */
  body: string;
}

const FIELD_BOOSTS = {title: 16, synonyms: 8, groups: 4, body: 1};
/** In letters or jamo. A shorter prefix expands to a large part of the vocabulary. */
const MIN_PREFIX_LENGTH = 3;
const MIN_FUZZY_LENGTH = 5;
const SHARD_PREFIXES = 'ABCDEFGHIJKLMNOP';
const UNSPACED_SCRIPT = /^[ぁ-\u9fff]/;

/** Finds the lessons that contain every word of a query, in any order and any field. */
export class WordIndex {
  private readonly index = new MiniSearch<LessonDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: tokenizeText,
    processTerm: addShardPrefix,
    searchOptions: {
      boost: FIELD_BOOSTS,
      combineWith: 'AND',
      prefix: term => term.length >= MIN_PREFIX_LENGTH || /[\u4e00-\u9fff]$/.test(term),
    },
  });

  addDocument(lessonDocument: LessonDocument): void {
    this.index.add(lessonDocument);
  }

  findWords(text: string): LessonId[] {
    return this.index.search(text).map(result => result.id);
  }

  findMisspelledWords(text: string): LessonId[] {
    return this.index
      .search(text, {fuzzy: term => term.length >= MIN_FUZZY_LENGTH && 1})
      .map(result => result.id);
  }
}

/** Returns distinct terms. Japanese and Chinese have no spaces, so their terms are overlapping character pairs. */
function tokenizeText(text: string): string[] {
  const terms = new Set<string>();
  for (const run of text.match(/[ぁ-\u9fff]+|[^ ぁ-\u9fff]+/g) ?? []) {
    if (run.length <= 2 || !UNSPACED_SCRIPT.test(run)) terms.add(run);
    else for (let index = 0; index < run.length - 1; index++) terms.add(run.slice(index, index + 2));
  }
  return Array.from(terms);
}

/** MiniSearch scans a tree node's edges linearly, and the root would have one for each of hundreds of characters. */
function addShardPrefix(term: string): string {
  return UNSPACED_SCRIPT.test(term)
    ? SHARD_PREFIXES[term.charCodeAt(0) % SHARD_PREFIXES.length] + term
    : term;
}
