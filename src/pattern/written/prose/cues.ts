// The words that show that text may change the work.
import {COLOR_NAME, ROW} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Token} from '../text/tokens';
import {createWordSet} from '../text/vocabulary';

/** Stitches, rows, repeats, sides and colors. */
const CUE_WORDS =
  createWordSet(`st row rows round rounds ridge ridges repeat repeats repeating repeated times twice again
  k p knits purls purling purled sl slipped slipping yo tog tbl ssk kfb psso wyif wyib knitwise purlwise loop wrap wraps
  inc dec increases decreases increasing decreasing increased decreased cast casting co bind binding bo pick
  rib ribbing garter stockinette seed moss cable cables twist twisted chart continue continuing work working turn
  rs ws side reverse reversed reversing shape shaping alternate alternating color mc cc stripe stripes until established
  ch chain chains slst mr fpdc bpdc sc dc hdc tr htr dtr blo flo skip miss bobble popcorn nupp picot cluster
  backwards opposite omit except instead ${COLOR_NAME.replace(/\W+/g, ' ')}`);

export function hasCue(tokens: readonly Token[]): boolean {
  return tokens.some(({word}) => CUE_WORDS.has(word));
}

/** Abbreviated stitches, which prose rarely has. */
export const NOTATION = phrase`(k|p|m|sl|ch|sc|dc|hdc|tr) N !(${ROW}|inch|cm|mm|of|strands|/|-)|N (sc|dc|hdc|tr)|yo|ssk|kfb|psso|tbl|(c|t) N (f|b)`;
