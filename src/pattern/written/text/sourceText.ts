import type {TextRange} from '../reading';
import {getRange} from './tokens';

/** Returns the author's words for `tokens` on one line. */
export function getSourceText(text: string, tokens: readonly TextRange[]): string {
  if (tokens.length === 0) return '';
  const {start, end} = getRange(tokens);
  const words = text.slice(start, end);
  return words.includes('\n') || words.includes('  ') || words.includes('\t')
    ? words.replace(/\s+/g, ' ')
    : words;
}
