import type {TextRange} from '../reading';
import {getSourceText} from './sourceText';
import {getRange} from './tokens';

/** A list of one number per size, and the words for the chosen size. */
export interface Substitution extends TextRange {
  words: string;
}

/** The author's words with only the chosen size's numbers: "Cast on 88" for "Cast on 80 (88, 96)". */
export class SizedText {
  /** `substitutions` are disjoint and in text order. */
  constructor(
    private readonly text: string,
    private readonly substitutions: readonly Substitution[] = [],
  ) {}

  getWords(tokens: readonly TextRange[]): string {
    const {text, substitutions} = this;
    if (tokens.length === 0 || substitutions.length === 0) return getSourceText(text, tokens);
    const {start, end} = getRange(tokens);
    let words = '';
    let offset = start;
    for (let index = this.findFirstIndex(start); substitutions[index]?.end <= end; index++) {
      words += text.slice(offset, substitutions[index].start) + substitutions[index].words;
      offset = substitutions[index].end;
    }
    return (words + text.slice(offset, end)).replace(/\s+/g, ' ');
  }

  /** Returns the index of the first substitution at or after `offset`, by binary search. */
  private findFirstIndex(offset: number): number {
    let low = 0;
    let high = this.substitutions.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.substitutions[middle].start < offset) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
