import {phrase} from '../text/Phrase';
import {Scanner} from '../text/Scanner';
import type {Token} from '../text/tokens';

const SECTION_REPEAT = phrase`repeat from? {STAR} to {STAR} {once|twice|N (more? times)} (more|again)?`;
const COUNTS_BY_WORD: Record<string, string> = {once: '1', twice: '2'};

/** Rewrites "*A** B, rep from * to ** once" as "A B, (A) x 1". Returns `tokens` if they have no such repeat. */
export function expandSectionRepeat(tokens: Token[]): Token[] {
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
