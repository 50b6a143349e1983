import SearchableMap from 'minisearch/SearchableMap';
import type {Handedness} from '@constants/appearance';

import type {LessonId} from '../lessonIds';
import {NAME_RANKS, type LessonName} from './lessonNames';
import {removeSpaces} from './TextAnalyzer';

/** Shorter Latin text occurs inside too many unrelated names. */
const MIN_LATIN_INFIX_LENGTH = 4;
/** One edit turns shorter text into an unrelated name. */
const MISSPELLABLE_TEXT = /.{4}|[\u4e00-\u9fff]{3}/;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Looks up whole names, regardless of their spacing. Every `text` parameter is normalized. */
export class NameIndex {
  private readonly namesByKey = new SearchableMap<LessonName[]>();
  /** In order of insertion, which breaks ties between equal ranks. */
  private readonly keys: string[] = [];

  constructor(private readonly handedness: Handedness) {}

  addName(text: string, name: LessonName): void {
    const key = removeSpaces(text);
    if (key === '') return;
    const names = this.namesByKey.fetch(key, () => []);
    if (names.length === 0) this.keys.push(key);
    names.push(name);
  }

  findExact(text: string): LessonId[] {
    return this.listLessonIds([removeSpaces(text)]);
  }

  findByPrefix(text: string): LessonId[] {
    const prefix = removeSpaces(text);
    return this.listLessonIds(this.keys.filter(key => key.startsWith(prefix)));
  }

  findByInfix(text: string): LessonId[] {
    const infix = removeSpaces(text);
    if (infix.length < MIN_LATIN_INFIX_LENGTH && /^\w*$/.test(infix)) return [];
    return this.listLessonIds(this.keys.filter(key => key.includes(infix)));
  }

  /** Nearest first. A transposition counts as one edit. */
  findMisspelled(text: string): LessonId[] {
    const query = removeSpaces(text);
    if (!MISSPELLABLE_TEXT.test(query)) return [];
    const transpositions = Array.from(
      query.slice(1),
      (character, index) => query.slice(0, index) + character + query[index] + query.slice(index + 2),
    );
    const matches = Array.from(
      this.namesByKey.fuzzyGet(query, query.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2),
    );
    const listKeys = (editCount: number): string[] =>
      matches.filter(([, [, distance]]) => distance === editCount).map(([key]) => key);
    return [transpositions, listKeys(1), listKeys(2)].flatMap(keys => this.listLessonIds(keys));
  }

  /** Finds the lessons and groups that a sentence names in whole words, longest name first. */
  findMentioned(text: string): LessonId[] {
    const sentence = removeSpaces(text);
    return this.keys
      .filter(key => key.length > 1 && sentence.includes(key))
      .filter(key => /\W/.test(key) || new RegExp(`\\b${Array.from(key).join(' ?')}\\b`).test(text))
      .filter(key => this.namesByKey.get(key)!.some(({rank}) => rank !== NAME_RANKS.section))
      .sort((first, second) => second.length - first.length)
      .flatMap(key => this.listLessonIds([key]));
  }

  private listLessonIds(keys: readonly string[]): LessonId[] {
    // A left-handed user sees the mirrored title on the lesson's card.
    const getRank = ({rank}: LessonName): number =>
      rank === NAME_RANKS.mirroredTitle && this.handedness === 'left' ? -1 : rank;
    return keys
      .flatMap(key => this.namesByKey.get(key) ?? [])
      .sort((first, second) => getRank(first) - getRank(second))
      .flatMap(name => name.lessonIds);
  }
}
