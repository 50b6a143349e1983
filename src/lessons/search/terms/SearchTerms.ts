import type {LessonId} from '../../lessonIds';
import type {StitchPatternGroup} from '../../stitchPatterns';

export type Craft = 'knit' | 'crochet';

/**
 * One language's model-written search vocabulary. Each list is comma-separated. None of it is displayed, so it
 * is outside the string tables, from which the fonts are subset.
 */
export interface SearchTerms {
  synonyms: Partial<Record<LessonId, string>>;
  groups: Record<StitchPatternGroup, string>;
  /** Words that restrict a query to one craft. */
  crafts: Record<Craft, string>;
  /** Words without which a name or a query means the same. */
  stopWords: string;
  /** Inflections and other endings without which a word means the same. */
  suffixes: string;
  /** Replacements applied to queries and indexed text, such as the kana reading of a kanji word. */
  spellings: Record<string, string>;
}
