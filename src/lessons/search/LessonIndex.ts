import type {Handedness} from '@constants/appearance';
import type {Language} from '@constants/languages';
import {lessons as LESSON_TABLES} from '@i18n/namespaces/lessons';

import {getStepCaption, getStepIds} from '../captions';
import {isStitchPatternId, LESSON_IDS, type LessonId} from '../lessonIds';
import {foldText} from './foldText';
import {listGroupNames, listLessonNames, type LessonName} from './lessonNames';
import {NameIndex} from './NameIndex';
import {SEARCH_TERMS} from './terms';
import {TextAnalyzer} from './TextAnalyzer';
import {WordIndex} from './WordIndex';

/** The indices of one language. They are filled one lesson at a time, so that the work can span frames. */
export class LessonIndex {
  readonly analyzer: TextAnalyzer;
  readonly names: NameIndex;
  /** The names without their stop words and suffixes. */
  readonly coreNames: NameIndex;
  readonly words = new WordIndex();
  private readonly groups: LessonName[];
  private lessonCount = 0;

  constructor(
    readonly language: Language,
    readonly handedness: Handedness,
  ) {
    this.analyzer = new TextAnalyzer(Array.from(new Set([SEARCH_TERMS[language], SEARCH_TERMS.en])));
    this.names = new NameIndex(handedness);
    this.coreNames = new NameIndex(handedness);
    this.groups = listGroupNames(language).map(name => ({...name, text: this.addName(name)}));
  }

  get isComplete(): boolean {
    return this.lessonCount === LESSON_IDS.length;
  }

  addNextLesson(): void {
    const id = LESSON_IDS[this.lessonCount++];
    const [title, ...synonyms] = listLessonNames(id, this.language).map(name => this.addName(name));
    const groups = this.groups.filter(group => group.lessonIds.includes(id)).map(group => group.text);
    const body = this.analyzer.normalizeText(this.getBody(id));
    this.words.addDocument({id, title, synonyms: synonyms.join(' '), groups: groups.join(' '), body});
  }

  /** Returns the name's normalized text. */
  private addName(name: LessonName): string {
    const literalText = foldText(name.text);
    const text = this.analyzer.replaceSpellings(literalText);
    this.names.addName(text, name);
    if (literalText !== text) this.names.addName(literalText, name);
    this.coreNames.addName(this.analyzer.reduceToStems(text), name);
    return text;
  }

  private getBody(lessonId: LessonId): string {
    const {language, handedness} = this;
    if (isStitchPatternId(lessonId)) return LESSON_TABLES[language][lessonId].description;
    return getStepIds(lessonId)
      .map(stepId => getStepCaption({lessonId, stepId, language, handedness}))
      .join(' ');
  }
}
