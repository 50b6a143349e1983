// The items of a row that are not stitches in the previous row: chains, joins, turns and handling.
import type {Term} from '../../terms';
import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';
import {
  BASIC,
  CLUSTER,
  FIRST,
  IN,
  OF_PREVIOUS_ROW,
  ORDINAL,
  POST_STITCH,
  SIZED_CHAIN,
  TURNING_CHAIN,
  TURNING_CHAIN_TOP,
} from './fragments';
import {joinWords} from '../text/tokens';
import type {StitchNames} from './StitchNames';

const CHAIN_RUN = phrase`(make|work|do|crochet)? (ch (-|x)? # !(-? (sp|loop)|th) (more|st|times)*|# (more|x)? turning? ch !(-? sp|N) st?|a? ch (once|&(,|]|and|$))) loosely? !(sp)`;

/** Reads "ch 3" or "3 ch", and returns the count. */
export function readChainCount(scanner: Scanner): number | null {
  const captures = scanner.accept(CHAIN_RUN);
  return captures && Number(captures.join('') || 1);
}

export const TURN = phrase`to? turn ((the|your)? (work|piece))? (around|over)? !(WORD? (right|inside|out))`;

const MARKER = '((a|the|your|this)? st? marker)';
const RING = `((the|your)? (mr|ring|circle|loop|center|hole))`;
export const NO_EFFECT = phrase`(do not|don't|without) (join|turn|joining|turning|fasten off|finish off|cut yarn|break yarn) ((or|and) (do not)? (join|turn))? ((the|your)? (round|rounds|work))?
  |(work|working|continue) in (a? continuous (rounds|round|spiral)|a? spiral)
  |(pm|(place|move|add|insert|replace|sl) ${MARKER} up? ((each|every) (round|row))?|mark &(the? (${FIRST}|last|beginning))) here? ((${IN}|at|to mark?|for)? (the|this)? ((${FIRST}|last) (st|${BASIC}) made?|beginning|end|st) ${OF_PREVIOUS_ROW}?)?
  |(pull|draw) on? (${RING}|the? yarn? (tail|end))? (tight|taut|tightly|closed|shut|to (close|tighten) ${RING}?)+|(tighten|close) ${RING} !(with|by)|(end|drop) color WORD|at the? end (of (the|this|each)? (row|round) !(N))? &(,? (change|switch|join|ch|turn|slst))`;

const UNWORKED = '(unworked|un - worked|free|open)';
export const ACTION_RULES: Rule<Term[]>[] = [
  [TURN, () => [{kind: 'turn'}]],
  [NO_EFFECT, () => []],
  [
    phrase`(leave|leaving) (the|all|last|remaining|rest|of|other|N)* (st|row|round|${BASIC}|${SIZED_CHAIN})? ${UNWORKED}|skip (the|all)? (remaining|rest of the) (st|${BASIC}|row|round)`,
    () => [{kind: 'leaveRest'}],
  ],
];

const FOUNDATION_CHAIN = '((the|your)? (foundation|starting|beginning|base)? ch)';
export const OTHER_SIDE = phrase`((rotate|rotating|turn|pivot) ((the|your)? (work|piece))? (180 (degrees|°))? (,|and|to|then)*)? (continue|continuing)? (work|working|crochet)? back? (on|along|down|up|across|around|${IN}|to)?
  (the? (free|unused|remaining) loop (on|of|along))? the? (((other|opposite|second|back|bottom) side|underside) (of ${FOUNDATION_CHAIN})?|(free|unused|remaining) loop of ${FOUNDATION_CHAIN}) !(of) :?`;

const FIRST_STITCH = `((the? (top|(front|back|both) loop) of)? (the|your)? very? (${FIRST}|beginning|starting|initial|standing)+ (${BASIC} (N tog)? st?|${POST_STITCH}|${CLUSTER} st?|st|slst))`;
const START = `(${IN}|to|at|with) ({${TURNING_CHAIN_TOP}|${TURNING_CHAIN}|the? ${ORDINAL} ch !(from)|the? ch (-? N|&(at))}|${FIRST_STITCH}|the? (beginning|start) &(of the? round)) (-? sp)? (you? made)? ${OF_PREVIOUS_ROW}?`;
const JOIN =
  '((join|joining|close|connect) ((at? the? end of)? (the|this)? (round|ring|circle|row)|at the? end)? tog? (as (before|usual))?)';
const WITH_SLIP_STITCH = `((with|using|by (making|working)?|w /) (a|1)? slst)`;
const TO_JOIN = `((to|and) (${JOIN}|(finish|complete|end) ((the|this)? round|&($))|form a? (ring|circle)))`;
const SLIP = `((make|work)? (a|1)? slst)`;

const JOINS = [
  phrase`${JOIN} (${WITH_SLIP_STITCH}|slst)? ${START} ${WITH_SLIP_STITCH}? ${TO_JOIN}?`,
  phrase`${SLIP} ${TO_JOIN} (${START})?`,
  phrase`${SLIP} ${START} ${TO_JOIN}`,
  phrase`${JOIN} (${WITH_SLIP_STITCH} ${TO_JOIN}? !(${IN}|to)|&($|,|;|[|]|-|=|and|then|N|ch|turn))`,
];
const IMPLIED_JOIN = phrase`${SLIP} (${START}|&((,|and|.)* (ch N|N ch) (,? and? turn)? ($|[)))`;
const YARN_JOIN = phrase`${WITH_SLIP_STITCH} ${START}`;
const STITCH_JOIN = phrase`(join (with|by)? (a|1)? {${BASIC}} ${START}|1? {${BASIC}} ${START} &(to (join|form|close))) (to (join|close|form (the|last|final|a)* ${SIZED_CHAIN}? corner? (sp|loop)?))?`;

/** Reads the join at a round's end. Without `isAfterStitches`, "sl st in first st" is an ordinary stitch. */
export function readJoin(scanner: Scanner, names: StitchNames, isAfterStitches: boolean): Term | null {
  if (!isAfterStitches) return null;
  const startIndex = scanner.index;
  const stitchCaptures = scanner.accept(STITCH_JOIN);
  if (stitchCaptures)
    return {kind: 'join', stitchId: names.findBasicId(stitchCaptures[0] || stitchCaptures[2]) ?? undefined};
  for (const join of [...JOINS, IMPLIED_JOIN, YARN_JOIN]) {
    const captures = scanner.accept(join);
    if (!captures) continue;
    const namesStart = /\b(?:first|th|beginning|starting|initial) /.test(
      joinWords(scanner.sliceFrom(startIndex)),
    );
    return captures[0] || namesStart
      ? {kind: 'join', isInTurningChain: Boolean(captures[0])}
      : {kind: 'join'};
  }
  return null;
}
