// Rewrites the repeats that SequenceParser does not read as a bracketed group with its count.
import {peekBracketed} from '../prose/asides';
import {phrase} from '../text/Phrase';
import {Scanner} from '../text/Scanner';
import type {Token} from '../text/tokens';

const SECTION_REPEAT = phrase`repeat from? {STAR} to {STAR} {once|twice|N (more? times)} (more|again)?`;
const LEADING_COUNT = phrase`# (x|times|STAR) :? &([)`;
const COUNTS_BY_WORD: Record<string, string> = {once: '1', twice: '2'};

export function rewriteRepeats(tokens: Token[]): Token[] {
  return expandSectionRepeat(moveLeadingCounts(tokens));
}

/** Rewrites "6 x (A)" as "(A) x 6". */
function moveLeadingCounts(tokens: readonly Token[]): Token[] {
  const scanner = new Scanner(tokens);
  const result: Token[] = [];
  while (!scanner.isAtEnd) {
    const token = tokens[scanner.index];
    const group = /^[,;]?$/.test(scanner.peek(-1))
      ? scanner.attempt(() => scanner.accept(LEADING_COUNT) && peekBracketed(scanner))
      : null;
    const startIndex = scanner.index;
    scanner.index += group ? group.length + 2 : 1;
    result.push(...scanner.sliceFrom(startIndex));
    if (group) result.push(...['x', token.word].map(word => ({...tokens[scanner.index - 1], word})));
  }
  return result;
}

/** Rewrites "*A** B, rep from * to ** once" as "A B, (A) x 1". Returns `tokens` if they have no such repeat. */
function expandSectionRepeat(tokens: Token[]): Token[] {
  const repeatIndex = tokens.findIndex(({word}) => word === 'repeat');
  if (repeatIndex < 0) return tokens;
  const scanner = new Scanner(tokens);
  scanner.index = repeatIndex;
  const captures = scanner.accept(SECTION_REPEAT);
  const written = tokens.slice(0, repeatIndex);
  const stars = written.filter(({word}) => word[0] === '*');
  if (!captures || stars.map(({word}) => word).join() !== captures.slice(0, 2).join()) return tokens;
  const [startIndex, endIndex] = stars.map(star => tokens.indexOf(star));
  if (!written.slice(endIndex).some(({word}) => /^[a-z]/.test(word))) return tokens;
  const createTokens = (words: string): Token[] =>
    words.split(' ').map(word => ({...tokens[scanner.index - 1], word}));
  return [
    ...written.map(token => (stars.includes(token) ? {...token, word: ','} : token)),
    ...createTokens('['),
    ...tokens.slice(startIndex + 1, endIndex),
    ...createTokens(`] x ${COUNTS_BY_WORD[captures[2]] ?? parseInt(captures[2], 10)}`),
    ...tokens.slice(scanner.index),
  ];
}
