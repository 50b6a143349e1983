// The words that say whether a turning chain counts as a stitch.
import type {TurningChainTerm} from '../../crochet/terms';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {BASIC, FIRST, SIZED_CHAIN} from './fragments';
import type {StitchNames} from './StitchNames';

export interface ChainNote extends Pick<TurningChainTerm, 'countsAs' | 'spaceChainCount'> {
  isCounted: boolean;
  /** The length of the chains that the note is about, if it names one. */
  chainCount?: number;
}

const ROWS = '((a|the|each|every|all|this)? (row|rows|round|rounds) ((/|or|and) (row|rows|round|rounds))?)';
const THROUGHOUT = `(,? (here|now)? (and|or)? (throughout|through out) ((the|this)? pattern)?|from (now|here) on|(in|on|for|of) ((the|this) pattern|the? (next|${FIRST}) (row|round)|${ROWS}))`;
const NOTE = phrase`{[?} (note :?)? (this|these|which|that|it)? (the|a|all|each|your|beginning|starting|turning|initial|${FIRST}|skipped)* {(${SIZED_CHAIN}|N skipped ch) s?|} ((at|in) the? (beginning|start|end) of ${ROWS})?
  always? {(does|do|will|is|are|should) (not|never)|doesn't|don't|won't|never|not|} ((will|does|is|are|to)? (count|counts|counted|counting|acts|act|serves|stands) (as|for)|&(a st ])) (the|a|an|your|${FIRST}|N)* ({${BASIC}} st?|st)
  {(,|.|and|plus)+ (a|the|${FIRST})* (ch -? N|N -? ch) -? sp?|} ${THROUGHOUT}* (. &(]))?`;

/** Reads "(counts as dc and ch 1)" or "the ch 2 does not count as a stitch". */
export function readChainNote(scanner: Scanner, names: StitchNames): ChainNote | null {
  return scanner.attempt(() => {
    const captures = scanner.accept(NOTE);
    if (!captures) return null;
    const [bracket, chain, negation, stitch, space] = captures;
    if (bracket ? !scanner.acceptWord(']') : space.startsWith('.')) return null;
    const countsAs = (stitch && names.findBasicId(stitch)) || undefined;
    return {
      isCounted: !negation,
      chainCount: findNumber(chain),
      countsAs,
      spaceChainCount: findNumber(space),
    };
  });
}

function findNumber(words: string): number | undefined {
  const match = /\b\d\d?\b/.exec(words);
  return match ? Number(match[0]) : undefined;
}
