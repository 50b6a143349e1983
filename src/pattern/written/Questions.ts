import type {Answers, Choice, Question, QuestionKind} from './reading';
import {getRange, joinWords, type Token} from './text/tokens';

const MAX_SUBJECT_LENGTH = 24;

export interface QuestionRequest {
  kind: QuestionKind;
  /** The words that depend on the answer. */
  tokens: readonly Token[];
  choices: Choice[];
  /** Identifies the question among those of its kind. Defaults to the words of `tokens`. */
  subject?: string;
}

/** Collects the questions of one reading, and looks up their answers. */
export class Questions {
  readonly asked: Question[] = [];
  private readonly countsByKey = new Map<string, number>();

  constructor(readonly answers: Answers) {}

  /** Returns the user's answer, or null if there is no valid one. */
  ask({kind, tokens, choices, subject}: QuestionRequest): string | null {
    const key = `${kind}:${subject ?? joinWords(tokens.slice(0, MAX_SUBJECT_LENGTH)).trimEnd()}`;
    const occurrenceIndex = this.countsByKey.get(key) ?? 0;
    this.countsByKey.set(key, occurrenceIndex + 1);
    const id = `${key}:${occurrenceIndex}`;
    const value = this.answers[id];
    const isValid =
      kind === 'castOn' ? /^[1-9]\d{0,3}$/.test(value) : choices.some(choice => choice.value === value);
    const answer = isValid ? value : null;
    this.asked.push({id, kind, range: getRange(tokens), choices, answer});
    return answer;
  }
}

export function createNumberChoices(values: readonly number[]): Choice[] {
  return values.map(value => ({value: String(value), label: String(value)}));
}
