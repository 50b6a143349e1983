import {phrase} from '../text/Phrase';
import {Scanner, type Rule} from '../text/Scanner';
import type {Token} from '../text/tokens';
import {createWordSet} from '../text/vocabulary';
import type {Multiple} from './statement';

const EDGE = '(extra|additional|more|edge|border|selvedge|selvage)';
const LEAD = '[? (worked|work|over|in|on|any|an|a|:)*';

const RULES: Rule<Multiple>[] = [
  [
    phrase`${LEAD} ((multiple|multiples|mult .?) (of|:)? #|divisible by #|# n) st?`,
    counts => (Number(counts.join('')) > 0 ? {repeatCount: Number(counts.join('')), edgeCount: 0} : null),
  ],
  [phrase`${LEAD} (even|odd) or an? (even|odd) (number of st)?`, () => ({repeatCount: 1, edgeCount: 0})],
  [
    phrase`${LEAD} {even|odd|uneven} (number|amount) of st`,
    ([word]) => ({repeatCount: 2, edgeCount: word === 'even' ? 0 : 1}),
  ],
];

const ADDEND = phrase`,? [? (plus|and) an? ${EDGE}? # ${EDGE}? st? (for the? (edges|edge|border|borders|symmetry))? ]?`;
const UNCOUNTED_ADDEND = phrase`,? [? (plus|minus|less|(on|at)? each)`;
const KEYWORDS = createWordSet('multiple multiples mult divisible even odd uneven');

/** Reads "a multiple of 4 sts plus 2", "4n+2" or "an odd number of sts". */
export function readMultiple(scanner: Scanner): Multiple | null {
  return scanner.attempt(() => {
    const multiple = scanner.acceptRule(RULES);
    if (!multiple) return null;
    for (let addend = scanner.accept(ADDEND); addend; addend = scanner.accept(ADDEND))
      multiple.edgeCount += Number(addend[0]);
    scanner.acceptWord(']');
    return scanner.isAt(UNCOUNTED_ADDEND) ? null : multiple;
  });
}

/** Returns the first multiple that `tokens` state anywhere. */
export function findMultiple(tokens: readonly Token[]): Multiple | null {
  const index = tokens.findIndex(
    ({word}, tokenIndex) => KEYWORDS.has(word) || tokens[tokenIndex + 1]?.word === 'n',
  );
  return index < 0 ? null : readMultiple(new Scanner(tokens.slice(index)));
}
