import type {Operation} from '../types';

/** Offsets into the normalized text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** `total` says explicitly that the first pass is included in `count`; `times` does not say. */
type CountedExtent = {kind: 'times' | 'total'; count: number};

/** Repeats until `reservedCount` stitches remain, by default those that the rest of the row needs. */
export type FillExtent = {kind: 'fill'; reservedCount?: number; allowedCounts?: number[]};

export interface StitchTerm {
  kind: 'stitch';
  operation: Operation;
  count: number;
  range: TextRange;
}

export interface RepeatTerm {
  kind: 'repeat';
  terms: Term[];
  extent: CountedExtent | FillExtent;
  /** Replaces the final stitch of the last pass: "ending last repeat k1". */
  lastStitch?: StitchTerm | null;
  /** No bracket or asterisk marks where the repeat starts. */
  isStartImplicit?: boolean;
  range: TextRange;
}

export interface InvalidTerm {
  kind: 'unsupportedStitch' | 'unclosedRepeat';
  range: TextRange;
}

export type PlainOperation = 'k' | 'p';

/** A whole row: "knit the knits and purl the purls". */
export interface AsTheyAppearTerm {
  kind: 'asTheyAppear';
  yarnOverOperation: PlainOperation | null;
  range: TextRange;
}

/** An `aside` is a remark in parentheses, which is not charted. */
export type Term =
  StitchTerm | RepeatTerm | InvalidTerm | AsTheyAppearTerm | {kind: 'aside'; range: TextRange};

export interface NumberRange {
  first: number;
  last: number;
}

/** A null `lastRowCount` means every row so far. */
export type RowSource = {numbers: NumberRange[]} | {lastRowCount: number | null};

export type RowExtent =
  CountedExtent | {kind: 'untilStitchCount'; stitchCount: number} | {kind: 'indefinite'};

interface RowHeader {
  /** Empty for "Next row" and "All even rows". */
  numbers: NumberRange[];
  /** The count in "Next 2 rows". */
  rowCount?: number;
  side?: 'right' | 'wrong';
  /** The statement also covers later rows that have no statement of their own. */
  rule?: {step: 1 | 2; parity?: 0 | 1};
  /** The stitch count that the text gives after the row. */
  statedCount?: number;
  range: TextRange;
}

export type RowStatement = RowHeader &
  (
    | {kind: 'rowDefinition'; terms: Term[]}
    | {kind: 'rowReference'; source: RowSource; extent: RowExtent | null}
  );

export interface RowRepeatStatement {
  kind: 'rowRepeat';
  source: RowSource;
  extent: RowExtent;
  /** "Work rows 1-4 twice" counts the pass that defined them, which "Repeat" may or may not. */
  isVerbWork?: boolean;
  statedCount?: number;
  range: TextRange;
}

export interface PlainRowsStatement {
  kind: 'plainRows';
  count: number;
  /** One per row, cyclically. Absent for stockinette, where the side decides. */
  operations?: PlainOperation[];
  range: TextRange;
}

export interface ProseStatement {
  kind: 'prose';
  /** An `instruction` would change the chart, a `remark` would not, and a `multiple` states only that. */
  role: 'instruction' | 'remark' | 'glossary' | 'multiple' | 'unknown';
  /** The cast-on is `repeatCount × n + edgeCount`. */
  multiple?: {repeatCount: number; edgeCount: number};
  range: TextRange;
}

export type Statement =
  | RowStatement
  | RowRepeatStatement
  | PlainRowsStatement
  | ProseStatement
  | {kind: 'castOn'; count: number; range: TextRange}
  | {kind: 'sideNote'; rightSideParity: 0 | 1; range: TextRange}
  | {kind: 'bindOff' | 'round'; range: TextRange};

export function isIndefiniteRepeat(statement: Statement): boolean {
  return statement.kind === 'rowRepeat' && statement.extent.kind === 'indefinite';
}
