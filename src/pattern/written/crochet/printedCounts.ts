import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {BASIC, CLUSTER, IN, ORDINAL, POST_STITCH, SHELL, SIZED_CHAIN, TURNING_CHAIN} from './fragments';

const STITCH_UNIT = `(total? ((${BASIC}|${POST_STITCH}|slst) st?|st))`;
const OTHER_UNIT = `((N -?)? ${BASIC}? -? (${CLUSTER} st?|${SHELL} st?|group|corners) (of N ${BASIC})?|corner? (${SIZED_CHAIN} -?)? corner? (sp|loop)|ch !(N)|petals|corners|picots|points|spokes)`;
const ITEM = `(N (-|x)? (${OTHER_UNIT}|${STITCH_UNIT}))`;
const NOTE = `((total|made|around|across|now|in (total|all)|(per|in each|each|for each) (row|round)|remaining|((at|by) the? end of|on) (the|this)? (last|${ORDINAL})? (row|round) (N|worked)?
  |,? (including|counting|incl|includes|plus|not counting) (${TURNING_CHAIN}|the? ${SIZED_CHAIN}))*)`;
const ITEMS = `(${ITEM} ((,|;|and|plus|/|with)+ ${ITEM})* ${NOTE})`;
const LEAD = `((you|you'll|we|there)? (will|should|now|still)* (have|be|are|end up with) now? (a total of)?|(for a)? total (of|:)?|st count :?|N (rows|rounds) of)`;
const ROW_END = `($|(,|;)? (turn|join|slst|ch N ,? and? turn|fasten|fo|finish|change|do not|stuff))`;

const COUNT_LIST = phrase`!(N ${BASIC} (around|across|evenly|${IN} !(total|all|each (row|round)))) &(#) ${ITEMS}`;
const ROW_COUNT = phrase`(&([|<) _) ${LEAD}? &(#) (${ITEMS}|N ${NOTE}) .? (]|$)|!(N ch !(-? N? sp)) ${LEAD}? &(#) (${ITEMS}|N total) &(,|;|$|[)`;
const BARE_COUNT = phrase`# $`;
const FINAL_BRACKETED_COUNT = phrase`[? ${ITEMS} .? ] !(,? (x|N (times|x)|STAR|twice|in|into|all|repeat|around|across|to)|, !(${ROW_END}))`;
const FINAL_COUNT = phrase`!(N _ (around|across)) ${ITEMS} (${ROW_END}|[ !(N ]))`;

/** Reads "24 sts" or "12 dc, 4 ch-2 sps", and returns the first number. The interpreter knows each convention. */
export function readStitchCount(scanner: Scanner): number | null {
  const captures = scanner.accept(COUNT_LIST);
  return captures && Number(captures[0]);
}

/** Reads the count after a row's stitches: "(24)", "- 24", "= 12 dc" or "you should have 24 sts". */
export function readRowCount(scanner: Scanner): number | null {
  const captures =
    scanner.accept(ROW_COUNT) ?? (/^[-=:.]$/.test(scanner.peek(-1)) ? scanner.accept(BARE_COUNT) : null);
  return captures && Number(captures.join(''));
}

/** After a row's stitches, "(12 dc)" and "- 12 dc" are its count and not more stitches. */
export function isAtPrintedCount(scanner: Scanner): boolean {
  if (scanner.peek() === '[' || scanner.peek(-1) === '[') return scanner.isAt(FINAL_BRACKETED_COUNT);
  return /^[.\-:=]$/.test(scanner.peek(-1)) && scanner.isAt(FINAL_COUNT);
}
