import {findFirstSymbols} from './firstSymbols';

/** The longest run of words that `~` skips. The bound keeps matching linear in the length of the text. */
const MAX_GAP_LENGTH = 14;

const REGEXP_BY_SYMBOL: Record<string, string> = {
  '(': '(?:',
  ')': ')',
  '{': '(',
  '}': ')',
  '|': '|',
  '?': '?',
  '*': '{0,8}',
  '+': '{1,8}',
  '!(': '(?!',
  '&(': '(?=',
  '#': '(?:(\\d+) )',
  N: '(?:\\d+ )',
  DECIMAL: '(?:[\\d.]*[\\d¼½¾] )',
  WORD: "(?:[a-z']+ )",
  STAR: '(?:\\*+ )',
  _: '(?:[^ ]+ )',
  '~': `(?:[^ .][^ ]* ){0,${MAX_GAP_LENGTH}}?`,
  $: '(?=\\. |$)',
  '.': '(?:\\. )',
  '[': '(?:\\[ )',
  ']': '(?:\\] )',
};

const NUMBER_SYMBOLS = ['#', 'N'];
const WILDCARD_SYMBOLS = ['DECIMAL', 'WORD', 'STAR', '_', '~', '$'];

/**
 * A pattern over canonical words, such as `repeat the? last # (rows|rounds)`.
 *
 * - `( | )`, `?`, `*` and `+` group and repeat as in a regular expression; `&( )` and `!( )` look ahead.
 * - `#` captures an integer, and `{ }` the words that it encloses.
 * - `N`, `DECIMAL`, `WORD`, `STAR` and `_` match an integer, any number, a word, asterisks and any token.
 * - `~` skips as few words of the sentence as it can, and `$` asserts the sentence's end.
 */
export class Phrase {
  private stickyRegExp: RegExp | undefined;
  private searchRegExp: RegExp | undefined;
  /** null if a match can start with any word. */
  private firstWords: Set<string> | null | undefined;

  constructor(private readonly source: string) {}

  /** Rules most words out, which spares compiling and running the regular expression. */
  canStartWith(word: string): boolean {
    if (this.firstWords === undefined) {
      const symbols = findFirstSymbols(this.listSymbols());
      if (NUMBER_SYMBOLS.some(symbol => symbols.has(symbol))) symbols.add('N');
      this.firstWords = WILDCARD_SYMBOLS.some(symbol => symbols.has(symbol)) ? null : symbols;
    }
    return !this.firstWords || this.firstWords.has(word) || (word < ':' && this.firstWords.has('N'));
  }

  /** `words` is the result of `joinWords`, and `offset` the start of one of them. */
  matchAt(words: string, offset = 0): RegExpExecArray | null {
    this.stickyRegExp ??= new RegExp(this.translate(), 'y');
    this.stickyRegExp.lastIndex = offset;
    return this.stickyRegExp.exec(words);
  }

  /** Returns the first match that starts at any word. */
  findIn(words: string): RegExpExecArray | null {
    this.searchRegExp ??= new RegExp(` (?:${this.translate()})`);
    return this.searchRegExp.exec(` ${words}`);
  }

  private listSymbols(): string[] {
    return this.source.match(/[!&]\(|[\w']+|\S/g) ?? [];
  }

  private translate(): string {
    return this.listSymbols()
      .map(symbol => REGEXP_BY_SYMBOL[symbol] ?? `(?:${symbol} )`)
      .join('');
  }
}

/** The template tag that declares a Phrase. It is compiled at its first use. */
export function phrase(strings: TemplateStringsArray, ...fragments: string[]): Phrase {
  return new Phrase(String.raw(strings, ...fragments));
}
