// Reads one block, sentence by sentence. A sentence is understood whole or not at all.
import {isHarmlessTail} from '../prose/remarks';
import {phrase} from '../text/Phrase';
import {Scanner} from '../text/Scanner';
import {readClause, readModifierClause} from './clauses';
import {readHeading} from './headings';
import type {LabelReading} from './labels';
import {readRowReference} from './sources';
import type {Content, ReaderContext, RowLabel, Statement} from './statement';
import {readWork} from './work';

const CONNECTIVES = phrase`((note|nb|important) (:|-|that)|to (begin|start|finish)|(start|begin) by|,|;|:|-|and|then|now|next &(,)|first &(,)|finally|just|simply|either|please
  |(you|we|i) (will|then|now)* &(k|p|work|cast|repeat|continue|bind|join|need to)|(you'll|we'll) !(have)|need to)*`;
const SENTENCE_END = phrase`(,|;|:|-)* $ .*`;
const SUMMARY = phrase`(form|forms|make|makes|complete|completes|set|sets|create|creates|constitute|establish|comprise) up? (the|a|1|your)? WORD? WORD? WORD?
  (,? and (are|is) repeated throughout?)? $`;
const DESCRIPTION = phrase`is|are|was|were|will|should|of|has|have|form|forms|make (the|up)|create|creates|set|sets|establish|complete`;
const MAX_PREFIX_LENGTH = 16;

/** The cursor of `scanner` is after the block's label, if it has one. */
export function* iterateBlockStatements(
  scanner: Scanner,
  context: ReaderContext,
  reading: LabelReading | null,
): Generator<Statement[]> {
  const isDescription = reading && !reading.isTerminated && scanner.isAt(DESCRIPTION);
  if (reading && !isDescription) yield readLabeledRow(scanner, context, reading.label);
  else scanner.index = 0;
  while (!scanner.isAtEnd) yield readSentence(scanner, context);
}

function readLabeledRow(scanner: Scanner, context: ReaderContext, label: RowLabel): Statement[] {
  const labelLength = scanner.index;
  const statements: Statement[] = [];
  // "Row 5: Change to B. Knit." has its stitches in a later sentence.
  while (!scanner.isAtEnd && !statements.some(({kind}) => kind === 'work')) {
    const clauses = readClauses(scanner, context, label);
    if (!clauses) break;
    statements.push(...clauses);
  }
  const isUnderstood = statements.some(
    ({kind}) => kind === 'work' || kind === 'ending' || (kind === 'foundation' && scanner.isAtEnd),
  );
  if (!isUnderstood && label.isListItem && statements.length === 0 && !scanner.isAtEnd) {
    statements.push(...readSentence(scanner, context));
    if (statements[0].kind === 'prose') statements[0] = {...statements[0], kind: 'prose', label, labelLength};
  } else if (!isUnderstood && !(label.isListItem && statements.length > 0)) {
    scanner.index = scanner.tokens.length;
    return [
      {
        kind: 'work',
        label,
        labelLength,
        source: null,
        tokens: scanner.tokens,
        ...findFinalCount(scanner, context),
      },
    ];
  }
  const [first, ...rest] = statements;
  return [
    {...first, labelLength, tokens: [...scanner.tokens.slice(0, labelLength), ...first.tokens]},
    ...rest,
  ];
}

/** The printed count of a row that was not understood settles the rows after it. */
function findFinalCount({tokens}: Scanner, context: ReaderContext): {printedCount?: number} {
  const scanner = new Scanner(tokens.slice(-MAX_PREFIX_LENGTH));
  for (let index = 1; index < scanner.tokens.length; index++) {
    scanner.index = index;
    const isDelimited = scanner.peek() === '[' || /^[.=-]$/.test(scanner.peek(-1));
    const content = isDelimited ? readModifierClause(scanner, context) : null;
    if (content?.kind === 'count' && scanner.accept(SENTENCE_END) && scanner.isAtEnd)
      return {printedCount: content.stitchCount};
  }
  return {};
}

function readSentence(scanner: Scanner, context: ReaderContext): Statement[] {
  const clauses = readClauses(scanner, context, null);
  if (clauses) return clauses;
  const startIndex = scanner.index;
  skipSentence(scanner);
  const tokens = scanner.sliceFrom(startIndex);
  const colonIndex = tokens.slice(0, MAX_PREFIX_LENGTH).findIndex(({word}) => word === ':');
  const headingTokens = colonIndex > 0 ? tokens.slice(0, colonIndex + 1) : tokens;
  const heading =
    colonIndex > 0 || (startIndex === 0 && scanner.isAtEnd) ? readHeading(headingTokens, context.text) : null;
  if (!heading) return [{kind: 'prose', tokens}];
  scanner.index = startIndex + headingTokens.length;
  return [{...heading, tokens: headingTokens}];
}

/** A full stop within brackets ends no sentence. */
function skipSentence(scanner: Scanner): void {
  const startsWithBracket = scanner.peek() === '[';
  for (let depth = 0; !scanner.isAtEnd;) {
    const {word} = scanner.tokens[scanner.index++];
    depth = Math.max(0, depth + Number(word === '[') - Number(word === ']'));
    if (depth === 0 && (word === '.' || (startsWithBracket && word === ']' && scanner.peek(-2) === '.')))
      break;
  }
  while (scanner.acceptWord('.'));
}

/** Stitches may run on into sentences that are not part of the row, so a failure is retried without those. */
function readClauses(scanner: Scanner, context: ReaderContext, label: RowLabel | null): Statement[] | null {
  const startIndex = scanner.index;
  const statements = readClauseList(scanner, context, label);
  if (statements) return statements;
  const failureIndex = scanner.index;
  scanner.index = startIndex;
  skipSentence(scanner);
  const firstEndIndex = scanner.index;
  const lastEndIndex =
    startIndex + 1 + scanner.tokens.slice(startIndex, failureIndex).findLastIndex(({word}) => word === '.');
  scanner.index = startIndex;
  for (const endIndex of lastEndIndex > firstEndIndex ? [lastEndIndex, firstEndIndex] : [firstEndIndex]) {
    if (endIndex === scanner.tokens.length) continue;
    const shorter = new Scanner(scanner.tokens.slice(startIndex, endIndex));
    const retried = readClauseList(shorter, context, label);
    if (!retried) continue;
    scanner.index = startIndex + shorter.index;
    return retried;
  }
  return null;
}

/** On failure the cursor stays where reading stopped. */
function readClauseList(
  scanner: Scanner,
  context: ReaderContext,
  rowLabel: RowLabel | null,
): Statement[] | null {
  const statements: Statement[] = [];
  let label = rowLabel;
  const isBracketed = scanner.peek() === '[' && scanner.peek(1) === 'repeat';
  for (;;) {
    const startIndex = scanner.index;
    const isClause = statements.length > 0;
    if (isBracketed && !isClause) scanner.index++;
    scanner.accept(CONNECTIVES);
    const previous = statements.at(-1);
    const content = readContent(scanner, context, label);
    if (!content || (previous?.kind === 'work' && isRowFragment(previous, content))) {
      if (!previous) return null;
      scanner.index = startIndex;
      skipSentence(scanner);
      const tokens = scanner.sliceFrom(startIndex);
      if (isHarmlessTail(tokens, statements)) return [...statements, {kind: 'remark', tokens, isClause}];
      if (
        statements.some(({kind}) => kind === 'foundation') &&
        /^[,;]|^and|^then/.test(tokens[0].word) &&
        previous.kind !== 'work'
      ) {
        return [...statements, {kind: 'unknown', isWithinWork: true, tokens, isClause}];
      }
      scanner.index = startIndex;
      return null;
    }
    if (content.kind === 'work') label = null;
    if (isBracketed) scanner.acceptWord(']');
    const isLast = scanner.accept(SENTENCE_END) !== null;
    statements.push({...content, tokens: scanner.sliceFrom(startIndex), isClause});
    if (content.kind === 'foundation' || (content.kind === 'work' && (isLast || content.rows)))
      context.yarns.reserveFirstYarn();
    if (isLast) return statements;
  }
}

/** Stitches that the row grammar left behind belong to the same row, which is then not understood. */
function isRowFragment(previous: Content, content: Content): boolean {
  const isOneRow = (work: Content): boolean =>
    work.kind === 'work' &&
    !work.rows &&
    !work.openness &&
    !work.passes &&
    work.source?.kind !== 'numbers' &&
    work.source?.kind !== 'previous';
  const isBareRepeat =
    content.kind === 'work' &&
    content.source?.kind === 'previous' &&
    !('rowCount' in content.source) &&
    !content.rows &&
    !content.openness &&
    !content.targetStitchCount;
  return isOneRow(previous) && (isOneRow(content) || isBareRepeat || content.kind === 'foundation');
}

function readContent(scanner: Scanner, context: ReaderContext, label: RowLabel | null): Content | null {
  if (label && !label.isListItem) {
    return (
      readWork(scanner, context, label) ??
      readClause(scanner, context) ??
      readModifierClause(scanner, context)
    );
  }
  const startIndex = scanner.index;
  const clause = readClause(scanner, context) ?? scanner.attempt(() => readSummary(scanner));
  if (clause && !label) return clause;
  const clauseEndIndex = scanner.index;
  scanner.index = startIndex;
  const work = readWork(scanner, context, label);
  if (work && scanner.index > clauseEndIndex) return work;
  scanner.index = clauseEndIndex;
  return clause ?? readModifierClause(scanner, context);
}

/** Reads "These 4 rows form the pattern". */
function readSummary(scanner: Scanner): Content | null {
  const source = readRowReference(scanner);
  return source && scanner.accept(SUMMARY) && {kind: 'work', label: null, source, openness: 'implicit'};
}
