import {MAX_COUNT} from '@constants/projects';
import type {FoundationReading} from '../grammar';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {BASIC, FIRST, FROM_HOOK, IN, ORDINAL} from './fragments';

const SLIP_KNOT =
  '((make|start with|begin with|tie)? a? (sl knot|slipknot) (on (the|your) hook)? (,|.|and|then)*)';
const VERB =
  '(((start|begin|starting|beginning) off? (with|by)?)? (make|making|create|creating|form|work|crochet|do|with|using)?)';
const MAGIC = phrase`${VERB} ${IN}? (a|an|the|your)? (mr|mc &(N))(,? or (ch 2 &($)|${ORDINAL} ch ${FROM_HOOK}))?`;
const FOUNDATION = '(foundation|starting|base|beginning)';
const CHAINS = phrase`${SLIP_KNOT}? ${VERB} loosely? (a? ${FOUNDATION}? (ch|chaining) (of|-|:)? # (st|ch)?|# ${FOUNDATION}? ch st?) !(-? sp|th|inch|cm|at|does|counts|is|before|after|between)`;
const EXTRA_CHAINS = phrase`,? plus # (extra|extras|more|additional|turning|ch)* ((for|to) (the|your)? (turn|turning) ch?)?`;

const TO_FORM_RING = `((to (form|make|create|close)|forming|making|creating|${IN}) (a|the)? (large|small|foundation)? (ring|circle|loop|round))`;
const END_CHAIN = `((${IN}|to|with) (the|your)? ((${FIRST}|beginning|starting) (ch st?|st) made?|(${ORDINAL}|last) ch ${FROM_HOOK}))`;
const SLIP = `((with|using|w /|make)? (a|1)? slst)`;
const NOT_TWISTED =
  '([? (being|be|taking|making) (careful|care|sure) ~ (twist|twisted) ((the|your)? (ch|chain))? ]? ,?)';
const RING_JOIN = phrase`(,|;|.|and|then)* ${NOT_TWISTED}? (&(join|close|connect|${TO_FORM_RING}|${SLIP}|form a (ring|circle)) (join|close|connect|(the? ends)|tog|,? ${SLIP}|${END_CHAIN}|,? ${TO_FORM_RING}|(to|and) join|form a (ring|circle))+) !(${IN}|to|with|WORD? (color|yarn))`;

const EARLIER_WORK = phrase`(,|;|and|then)+ (skip ~ st|N? (slst|${BASIC}) (${IN} the? (same|next (st|sp|${BASIC})|each (st|${BASIC}))|around))`;
const OTHER_WAY = `(or|alternate|alternative|alternatively) ~ (ch (2|3|4|5)|mr)`;
const OTHER_START = phrase`[ ${OTHER_WAY} ~ ~ ]|${OTHER_WAY} ~ ~ $`;

/** Reads a magic ring, or a chain that is joined into a ring. */
export function readRing(scanner: Scanner): FoundationReading | null {
  if (scanner.accept(MAGIC)) return {kind: 'magicRing', stitchCount: 0, isCircular: true};
  return scanner.attempt(() => {
    const chain = readChain(scanner);
    return chain && readRingJoin(scanner, chain);
  });
}

/** Reads the words that join `chain` into a ring. */
export function readRingJoin(scanner: Scanner, chain: FoundationReading): FoundationReading | null {
  return scanner.accept(RING_JOIN) && {...chain, kind: 'chainRing', isCircular: true};
}

/** A chain is no foundation if its sentence goes on in the stitches of earlier work. */
export function readFoundationChain(scanner: Scanner): FoundationReading | null {
  return scanner.attempt(() => {
    const chain = readChain(scanner);
    return scanner.isAt(EARLIER_WORK) ? null : chain;
  });
}

/** Skips a second way to make the ring that the text has just given: "or ch 2 and 6 sc in 2nd ch from hook". */
export function skipOtherStart(scanner: Scanner): boolean {
  return scanner.accept(OTHER_START) !== null;
}

function readChain(scanner: Scanner): FoundationReading | null {
  return scanner.attempt(() => {
    const stitchCount = Number(scanner.accept(CHAINS)?.join(''));
    const extraCount = Number(scanner.accept(EXTRA_CHAINS)?.[0] ?? 0);
    return stitchCount > 1 && stitchCount + extraCount <= MAX_COUNT
      ? {kind: 'chain', stitchCount: stitchCount + extraCount}
      : null;
  });
}
