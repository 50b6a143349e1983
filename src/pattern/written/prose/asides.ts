import {MEASUREMENT, ROW, SIDE} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {isInteger, joinWords, type Token} from '../text/tokens';
import {hasCue, NOTATION} from './cues';
import {INSERTION} from './remarkPhrases';

const MAX_ASIDE_LENGTH = 60;

/** Names what the stitches are for: "(left border)", "(cable row)", "(10 cm)". */
const CAPTION = phrase`((for|the|a|left|right|first|second|center|top|bottom|garter|seed|moss|stockinette|st|N x N|${ROW})*
  (border|edge|edging|selvedge|selvage|band|panel|center|spine|garter|stockinette|seed|moss|rib|ribbing|eyelet|eyelets|buttonhole
  |(cable|inc|dec|lace|turning|set up) ${ROW}) (st|${ROW}|made|pattern)*|approximately? ${MEASUREMENT}|optional|place marker) $`;

const EXPLANATION = phrase`(this|these|that|it|which|thus|see|so|they) !(times|${ROW}? (is|are) (the|a|your) ${SIDE})|to (make|form|create|mark|keep)
  |(you|i) (can|may|might|could|like|prefer|used|use)|if (you|desired|needed|necessary)|(making|forming|creating|creates|makes|forms) (a|an|the)
  |(switch|change|changing|switching) to ~ (needle|dpn|dpns)`;

/** Skips a bracketed comment that cannot change the stitches. */
export function skipAside(scanner: Scanner): boolean {
  const tokens = peekBracketed(scanner);
  if (!tokens || !isAside(tokens)) return false;
  scanner.index += tokens.length + 2;
  return true;
}

/** Returns the tokens within the brackets that open at the cursor. */
export function peekBracketed(scanner: Scanner): Token[] | null {
  if (scanner.peek() !== '[') return null;
  for (let distance = 1, depth = 1; distance <= MAX_ASIDE_LENGTH; distance++) {
    const word = scanner.peek(distance);
    if (word === '[') depth++;
    if (word === ']' && --depth === 0)
      return scanner.tokens.slice(scanner.index + 1, scanner.index + distance);
  }
  return null;
}

function isAside(tokens: readonly Token[]): boolean {
  const words = joinWords(tokens);
  if (CAPTION.matchAt(words)) return true;
  if (NOTATION.findIn(words) ?? INSERTION.findIn(words)) return false;
  // One or two unknown words may be a stitch, and a number may be a count.
  return (
    EXPLANATION.matchAt(words) !== null ||
    (tokens.length > 2 && !hasCue(tokens) && !tokens.some(({word}) => isInteger(word) || word === ','))
  );
}
