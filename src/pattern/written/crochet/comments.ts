// Prose between a row's stitches. It is skipped if it is plainly a remark, and otherwise only if the user says so.
import {peekBracketed} from '../prose/asides';
import {judgeProse} from '../prose/remarks';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {joinWords, type Token} from '../text/tokens';
import {BASIC, CLUSTER, IN, POST_STITCH, SHELL} from './fragments';

export interface Comment {
  tokens: Token[];
  isDoubtful: boolean;
}

const MIN_CLAUSE_LENGTH = 3;
const MAX_CLAUSE_LENGTH = 30;
const CLAUSE_START = /^[,;.:-]$/;
const CLAUSE_END = /^(?:[,;.:[\]]|\*+|)$/;

const STITCH = `(${BASIC}|${POST_STITCH}|${CLUSTER}|${SHELL}|slst|inc|dec|picot)`;
/** Words that make, skip or repeat stitches, or count them. */
const INSTRUCTION = phrase`${STITCH} st? (${IN}|around|across|N)|N ${STITCH}|ch N !(sp|loop)|skip|repeat|times|twice|until|x N|fasten|(front|back) loop|blo|flo|omit|omitting|below|increasing|decreasing`;
const INSTRUCTION_START = phrase`${STITCH}|N|ch|${IN}|join|turn|end|ending|to (end|last)|around|across|all|x|(work|make|crochet|do) (a|N)|WORD st? ${IN} the? (next|each|same|first|last|N)`;

/** Reads a bracketed comment, or a clause that starts at the cursor. */
export function readComment(scanner: Scanner): Comment | null {
  const bracketed = peekBracketed(scanner);
  const tokens = bracketed ?? peekClause(scanner);
  if (!tokens?.some(({word}) => word.length > 3)) return null;
  const words = joinWords(tokens);
  if (INSTRUCTION_START.matchAt(words) || INSTRUCTION.findIn(words)) return null;
  const verdict = judgeProse(tokens, 'rowTail');
  if (verdict !== 'remark' && verdict !== 'doubtful' && !bracketed) return null;
  scanner.index += tokens.length + (bracketed ? 2 : 0);
  return {tokens, isDoubtful: verdict !== 'remark'};
}

function peekClause(scanner: Scanner): Token[] | null {
  if (!CLAUSE_START.test(scanner.peek(-1))) return null;
  let length = 0;
  while (length < MAX_CLAUSE_LENGTH && !CLAUSE_END.test(scanner.peek(length))) length++;
  const isClause = length >= MIN_CLAUSE_LENGTH && length < MAX_CLAUSE_LENGTH;
  return isClause ? scanner.tokens.slice(scanner.index, scanner.index + length) : null;
}
