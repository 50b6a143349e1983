import type {TextRange} from './syntax';

export type ProblemKind =
  | 'textTooLong'
  | 'tooManySentences'
  | 'noRows'
  | 'unreadableText'
  | 'unsupportedRound'
  | 'unsupportedStitch'
  | 'unsupportedOnRightSide'
  | 'unsupportedOnWrongSide'
  | 'unclosedRepeat'
  | 'ambiguousRepeat'
  | 'ambiguousRowRepeat'
  | 'repeatMismatch'
  | 'rowRepeatMismatch'
  | 'countMismatch'
  | 'statedCountMismatch'
  | 'unreachableCount'
  | 'missingCastOn'
  | 'multipleMismatch'
  | 'missingRow'
  | 'duplicateRow'
  | 'wrongSideStart'
  | 'sideConflict'
  | 'tooWide'
  | 'tooTall'
  | 'tooShort';

/** A decision that the preview reports, because the chart does not show it. */
export interface Notice extends Location {
  kind: 'skippedText' | 'chartedOnce' | 'assumedRightSide' | 'addedSetUpRow';
}

export interface Location {
  range?: TextRange;
  /** The row's number as the text gives it, which may differ from its position in the chart. */
  rowNumber?: number;
}

export interface Problem extends Location {
  kind: ProblemKind;
  actual?: number;
  expected?: number;
  canAddSetUpRow?: boolean;
}

export class WrittenPatternError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`Written pattern rejected: kind=${problem.kind}, rowNumber=${problem.rowNumber}`);
    this.problem = problem;
  }
}
