import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';

/** "3 times", "3 more times" or "3 times in all". */
export interface Multiplier {
  count: number;
  /** Whether `count` includes a pass that has been worked; 'unstated' if the words do not say. */
  basis: 'total' | 'additional' | 'unstated';
}

const TIMES = '{once|twice|thrice|N (times|x !(N)|repeats)|x N times?}';
const TOTAL = '(in? (total|all)|altogether)';
const COUNTS_BY_WORD: Record<string, number> = {once: 1, twice: 2, thrice: 3};

const createRule = (source: string, basis: Multiplier['basis']): Rule<Multiplier> => [
  phrase`for? ${source}`,
  ([words]) => ({count: COUNTS_BY_WORD[words] ?? Number(/\d+/.exec(words)![0]), basis}),
];

const RULES = [
  createRule(`a? total of ${TIMES}`, 'total'),
  createRule('# total (times|repeats)', 'total'),
  createRule(`${TIMES} (${TOTAL}|[ ${TOTAL} ])`, 'total'),
  createRule('# (more|additional|further) (times|x|repeats)', 'additional'),
  createRule(`(another|a further|an additional) ${TIMES} more?`, 'additional'),
  createRule(`more? ${TIMES} (more|again)`, 'additional'),
  createRule(TIMES, 'unstated'),
];

const ANY_MULTIPLIER = phrase`(for|more|a|an|total|of|another|further|additional)* (once|twice|thrice|N|x)`;

export function readMultiplier(scanner: Scanner): Multiplier | null {
  return scanner.isAt(ANY_MULTIPLIER) ? scanner.acceptRule(RULES) : null;
}
