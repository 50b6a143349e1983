import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {BASIC, CLUSTER, POST_STITCH, SHELL, SIZED_CHAIN, TURNING_CHAIN} from './fragments';

const STITCH_UNIT = `((${BASIC}|${POST_STITCH}|slst) st?|st)`;
const OTHER_UNIT = `((N -?)? ${BASIC}? -? (${CLUSTER} st?|${SHELL}|group|groups) (of N ${BASIC})?|corner? (${SIZED_CHAIN} -?)? corner? (sp|loop)|ch !(N)|petals|corners|picots|points|spokes)`;
const ITEM = `(N -? (${OTHER_UNIT}|${STITCH_UNIT}))`;
const ITEMS = `(${ITEM} ((,|;|and|plus|/)+ ${ITEM})*)`;
const NOTE = `((total|made|around|across|in (total|all)|,? (including|counting|incl) (${TURNING_CHAIN}|the? ${SIZED_CHAIN}))*)`;
const ROW_END = `($|(,|;)? (turn|join|ch N ,? and? turn|fasten|fo|finish|change|do not|stuff))`;

const COUNT_LIST = phrase`&(#) ${ITEMS} ${NOTE}`;
const INNER_COUNT = phrase`[ &(#) (${ITEMS}|N) ${NOTE} .? ]|(you (will|should|now)* have)? &(#) ${ITEMS} ${NOTE} &(,|;|.)`;
const FINAL_BRACKETED_COUNT = phrase`[? ${ITEMS} ${NOTE} .? ] !(,? (x|N (times|x)|STAR|twice|in|into|all|repeat|around|across|to)|, !(${ROW_END}))`;
const FINAL_COUNT = phrase`${ITEMS} (total|made|in (total|all))? (${ROW_END}|[ !(N ]))`;

/** Reads "24 sts" or "12 dc, 4 ch-2 sps", and returns the first number. The interpreter knows each convention. */
export function readStitchCount(scanner: Scanner): number | null {
  const captures = scanner.accept(COUNT_LIST);
  return captures && Number(captures[0]);
}

/** Reads a count that more of the row's words may follow. */
export function readInnerCount(scanner: Scanner): number | null {
  const captures = scanner.accept(INNER_COUNT);
  return captures && Number(captures.join(''));
}

/** After a row's stitches, "(12 dc)" and "- 12 dc" are its count and not more stitches. */
export function isAtPrintedCount(scanner: Scanner): boolean {
  if (scanner.peek() === '[' || scanner.peek(-1) === '[') return scanner.isAt(FINAL_BRACKETED_COUNT);
  return /^[.\-:=]$/.test(scanner.peek(-1)) && scanner.isAt(FINAL_COUNT);
}
