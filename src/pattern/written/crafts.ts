import {crochetReader} from './crochet/crochetReader';
import type {CraftReader} from './grammar';
import {knitReader} from './knit/knitReader';
import type {Token} from './text/tokens';

/** The first one wins a tie. */
const CRAFT_READERS: CraftReader[] = [knitReader, crochetReader];

const MAX_SAMPLE_LENGTH = 5000;

export function detectCraft(lines: readonly (readonly Token[])[]): CraftReader {
  const sample: Token[] = [];
  for (const line of lines) sample.push(...line.slice(0, MAX_SAMPLE_LENGTH - sample.length));
  const scores = CRAFT_READERS.map(({cueWords}) => sample.filter(({word}) => cueWords.has(word)).length);
  return CRAFT_READERS[scores.indexOf(Math.max(...scores))];
}
