// Brackets after a stitch that explain it or offer another method.
import type {StitchTerm, Term} from '../../terms';
import {peekBracketed} from '../prose/asides';
import {readFill} from '../row/fills';
import {readMultiplier} from '../row/multipliers';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {getStitch} from './termQueries';

const EFFECT = phrase`[ (an|a|to)? (inc|dec) (1 st?|made)? ]`;
const GLOSS_START = phrase`[ {(or|ie|by|using)?}`;

/**
 * Reads the gloss of `term`, if it has one, and returns the stitch to work. "k2tog (knit two together)" is one
 * stitch, whereas "k2tog (k2tog) twice" is three. With `isUnnamed`, as in "dec (ssk)", the gloss names the stitch.
 */
export function readGloss(
  scanner: Scanner,
  term: StitchTerm,
  {isUnnamed, readStitch}: {isUnnamed: boolean; readStitch: () => Term[] | null},
): StitchTerm {
  const previous = scanner.tokens[scanner.index - 1];
  const last = peekBracketed(scanner)?.at(-1);
  if (!last) return term;
  const {group} = getStitch(term);
  const isShaping = group === 'increase' || group === 'decrease';
  const isRepeated = (): boolean => Boolean(readMultiplier(scanner) ?? readFill(scanner));
  const glossed = scanner.attempt(() => {
    if (isShaping && scanner.accept(EFFECT)) return isRepeated() ? null : term;
    const [conjunction] = scanner.accept(GLOSS_START)!;
    const [gloss] = readStitch() ?? [];
    if (gloss?.kind !== 'stitch' || gloss.count !== term.count || !scanner.acceptWord(']')) return null;
    if (gloss.stitchId === term.stitchId) {
      const isSpelledAlike =
        last.word === previous.word && last.end - last.start === previous.end - previous.start;
      return isSpelledAlike && group !== 'plain' && isRepeated() ? null : term;
    }
    if (!isShaping || getCountChange(gloss) !== getCountChange(term) || (!conjunction && isRepeated()))
      return null;
    return isUnnamed ? gloss : conjunction === 'or' || group === 'decrease' ? term : null;
  });
  return glossed ?? term;
}

function getCountChange(term: StitchTerm): number {
  const {producedCount, consumedCount} = getStitch(term);
  return producedCount - consumedCount;
}
