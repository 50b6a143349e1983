import type {GrammarContext} from '../grammar';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {joinWords} from '../text/tokens';

const PREPOSITION = phrase`{[?} {(in|with|using)?}`;
const YARN_CHANGE = phrase`with|using|in|(change|switch) to|join`;
const LETTERED_YARN = phrase`(with|using|color|yarn|join|in|to) b|(k|p) N a (,|;|]|STAR|$|k|p)`;

/** Reads the yarns that a row names. */
export class StitchYarns {
  private hasLetteredYarns: boolean | undefined;

  constructor(private readonly context: GrammarContext) {}

  /** Reads the yarn of "k2 B", "k2 (MC)" or "k2 in red". */
  readSuffix(scanner: Scanner): number | null {
    return scanner.attempt(() => {
      const [bracket, preposition] = scanner.accept(PREPOSITION)!;
      if (!bracket && !preposition && this.isAbbreviationLetter(scanner)) return null;
      const yarnIndex = this.context.yarns.readYarn(scanner);
      return !bracket || scanner.acceptWord(']') ? yarnIndex : null;
    });
  }

  /** Reads "with B", which applies to the rest of the row. */
  readChange(scanner: Scanner): number | null {
    return scanner.attempt(() => scanner.accept(YARN_CHANGE) && this.context.yarns.readYarn(scanner));
  }

  /** The letter of "k1b" names a yarn only if it is a separate capital, or if the text names yarns by letter. */
  isAbbreviationLetter(scanner: Scanner): boolean {
    if (!/^[a-j]$/.test(scanner.peek())) return false;
    const {text, lines} = this.context;
    const {start} = scanner.tokens[scanner.index];
    if (/^\s[A-J]/.test(text.slice(start - 1, start + 1))) return false;
    this.hasLetteredYarns ??= lines.some(tokens => LETTERED_YARN.findIn(joinWords(tokens)));
    return !this.hasLetteredYarns;
  }
}
