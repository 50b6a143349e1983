import type {TextRange} from '../reading';
import {getRange} from './tokens';

/** Returns the author's words for `tokens` on one line. */
export function getSourceText(text: string, tokens: readonly TextRange[]): string {
  if (tokens.length === 0) return '';
  const {start, end} = getRange(tokens);
  return text.slice(start, end).replace(/\s\s+|[^\S ]/g, ' ');
}
