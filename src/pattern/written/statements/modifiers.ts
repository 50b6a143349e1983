// The words before and after a row's stitches or a repeat's rows.
import {skipAside} from '../prose/asides';
import {ROW, SIDE} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';
import {readPrintedCount} from './counts';
import {readDuration} from './durations';
import {readOrdinal, readSide} from './rowNumbers';
import type {Modifiers, ReaderContext} from './statement';

const TOOL_WORD = `(DECIMAL|/|-|[|]|, &(N)|the|your|a|set|pair|of|size|sized|us|uk|no|mm|cm|inch|in|larger|smaller|large|small|bigger|main|same|longer
  |shorter|straight|circular|double|pointed|point|dp|knitting|crochet|or|either)`;
export const TOOL = `(${TOOL_WORD}* ${TOOL_WORD}* (needle|dpn|dpns|dpn's|circulars|circular|circ|hook|magic loop method?) ([ ${TOOL_WORD}+ ])?)`;

const WITH_TOOL = phrase`(with|using|on|and|(change|switch|changing|switching) to) ${TOOL} ((when|as|if) (necessary|needed|required))?`;
const WITH_YARN = phrase`{[?} (still|continuing|starting|continue|working)? {with|using|in|use|and|(change|switch|changing|switching) back? (color|yarn)? to|join in?|attach|} (N strands? of)?`;
const YARN_END = phrase`only? &(,|:|;|-|.|and|STAR|[|]|WORD|N|$)`;
const FACING = phrase`[? (with|on)? the? &(${SIDE} (of the? work)? (facing|]|row ]))`;
const FACING_END = phrase`(of the? work)? (facing you?|row)? ]?`;
const SIDE_NOTE = phrase`[ (this is (the|a|your))? &(${SIDE} row? ])`;
const ENDING = phrase`{[?} (and|but)? (making sure to|being sure to|always)? (end|ending|ended|finish|finishing|stopping) {(the? (last|final) repeat)?} (with|on|after|at|by) (having)? (working|completing|completed|worked)? (a|an|the)? pattern?`;
const ENDING_ROW = phrase`${ROW} # (of the? WORD? (pattern|repeat))?`;
const ROW_WORD = phrase`pattern? ${ROW} (of the? pattern)?`;
const NEXT_ROW_FACING = phrase`facing (for the? next row)?`;
const SEPARATOR = phrase`(,|;|:|-)*`;
const SENTENCE_BREAK = phrase`.+`;
const TURN = phrase`and? turn (the|your)? work? &($|[|,|-|;)`;

const SIMPLE_RULES: Rule<Modifiers>[] = [
  [phrase`in the round|in rounds|circularly`, () => ({isCircular: true})],
  [phrase`even|straight|without further? (shaping|increasing|decreasing)`, () => ({isEven: true})],
  [phrase`back and forth (in rows)?|flat`, () => ({isCircular: false})],
  [phrase`on? every (other|alternate|second) ${ROW}`, () => ({interval: 2})],
  [phrase`on? every following? # th? ${ROW}`, ([interval]) => ({interval: Number(interval)})],
  [
    phrase`evenly|plain|only|loosely|inclusive|above|as (set|established|before|above|written)
      |in (order|sequence)|(increasing|decreasing) ((each|every) ${ROW}|as (set|established))? &(,? until)`,
    () => ({}),
  ],
];

/** Reads "With B and larger needles," or "With RS facing,". */
export function readLeadingModifiers(scanner: Scanner, context: ReaderContext): Modifiers {
  const modifiers: Modifiers = {};
  for (;;) {
    const fields = (scanner.accept(WITH_TOOL) && {}) ?? readYarn(scanner, context) ?? readFacing(scanner);
    if (!fields && !skipAside(scanner)) return modifiers;
    Object.assign(modifiers, fields);
    scanner.accept(SEPARATOR);
  }
}

/** Reads durations, endings and the printed count, which may be sentences of their own. */
export function readTrailingModifiers(
  scanner: Scanner,
  context: ReaderContext,
  modifiers: Modifiers,
): Modifiers {
  while (!scanner.isAtEnd) {
    const fields = scanner.attempt(() => {
      scanner.accept(SEPARATOR);
      const isNewSentence = scanner.accept(SENTENCE_BREAK) !== null;
      if (scanner.isAtEnd) return null;
      const next =
        readPrintedCount(scanner, context.grammar) ??
        readEnding(scanner) ??
        (scanner.accept(TURN) && {}) ??
        (scanner.accept(SIDE_NOTE) && readSideToEnd(scanner)) ??
        (isNewSentence ? null : readClauseModifier(scanner, context));
      // A second count belongs to another clause: "knit 2 rows, 4 rows in rib".
      const isRepeated =
        next && (['rows', 'passes', 'yarnIndex'] as const).some(key => key in next && key in modifiers);
      return isRepeated ? null : next;
    });
    if (!fields) break;
    const {length, openness} = modifiers;
    Object.assign(modifiers, fields, length && {length}, openness === 'conditional' && {openness});
  }
  return modifiers;
}

function readClauseModifier(scanner: Scanner, context: ReaderContext): Modifiers | null {
  return (
    scanner.acceptRule(SIMPLE_RULES) ??
    readDuration(scanner) ??
    (scanner.accept(WITH_TOOL) && {}) ??
    (/^(?:with|using|in|\[)$/.test(scanner.peek()) ? readYarn(scanner, context) : null) ??
    (skipAside(scanner) ? {} : null)
  );
}

function readYarn(scanner: Scanner, {yarns}: ReaderContext): Modifiers | null {
  return scanner.attempt(() => {
    const [bracket, preposition] = scanner.accept(WITH_YARN)!;
    const isDelimited = [1, 2, 3].some(distance => scanner.peek(distance) === (bracket ? ']' : ':'));
    const yarnIndex = preposition || isDelimited ? yarns.readYarn(scanner) : null;
    if (yarnIndex === null || !scanner.accept(YARN_END)) return null;
    return !bracket || scanner.acceptWord(']') ? {yarnIndex} : null;
  });
}

function readFacing(scanner: Scanner): Modifiers | null {
  return scanner.accept(FACING) && readSideToEnd(scanner);
}

function readSideToEnd(scanner: Scanner): Modifiers {
  const side = readSide(scanner)!;
  scanner.accept(FACING_END);
  return {side};
}

/** Reads "ending with row 4", "ending with a WS row" or "ending with RS facing". */
function readEnding(scanner: Scanner): Modifiers | null {
  return scanner.attempt(() => {
    const captures = scanner.accept(ENDING);
    const ending = captures && readEndingRow(scanner);
    return ending && (!captures[0] || scanner.acceptWord(']'))
      ? {...ending, shortensLastPass: captures[1] !== ''}
      : null;
  });
}

function readEndingRow(scanner: Scanner): Modifiers | null {
  const number = scanner.accept(ENDING_ROW)?.[0];
  if (number) return {lastNumber: Number(number)};
  const lastNumber = readOrdinal(scanner);
  if (lastNumber !== null) return scanner.accept(ROW_WORD) && {lastNumber};
  // In stockinette, the purl rows are the wrong side.
  const side =
    readSide(scanner) ?? (scanner.acceptWord('p') ? 'wrong' : scanner.acceptWord('k') ? 'right' : null);
  if (side && scanner.accept(NEXT_ROW_FACING)) return {lastSide: side === 'right' ? 'wrong' : 'right'};
  return side && scanner.accept(ROW_WORD) && {lastSide: side};
}
