// What precedes a row's first stitch: a ring, a turn, new yarn, slip stitches to a space, and the turning chain.
import type {Loop, Target} from '../../crochet/terms';
import type {Term} from '../../terms';
import type {FoundationReading} from '../grammar';
import {skipAside} from '../prose/asides';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {createWordSet} from '../text/vocabulary';
import {NO_EFFECT, readChainCount, TURN} from './actions';
import {readChainNote, type ChainNote} from './chainNotes';
import type {Vocabulary} from './CrochetStitchReader';
import {readRing} from './foundations';
import {BASIC, FIRST, FROM_HOOK, IN, ORDINAL, parseOrdinal} from './fragments';
import {readLoop} from './loops';
import {readNounPhrase, readTarget, type TargetPhrase} from './targets';

export interface Opening {
  /** Turns and moves of the row's start. */
  terms: Term[];
  chainCount: number;
  note?: ChainNote;
  foundation?: FoundationReading;
  loop?: Loop;
  yarnIndex?: number;
  /** 2 for "starting in the 2nd ch from the hook". */
  startOrdinal?: number;
  /** The row is worked along an edge or into earlier fabric, and not into the previous row. */
  isEdging?: boolean;
}

const MAX_ITEM_COUNT = 12;
const MAX_TURNING_CHAIN_COUNT = 6;
const MAX_SLIP_COUNT = 8;
const SEPARATORS = createWordSet(', ; : . - and then now');
const PUNCTUATION = createWordSet(', : .');
const IN_ANY = phrase`${IN} any`;
const SLIP_ACROSS = phrase`${IN} each (st|${BASIC}) across? &(to|until)`;
const ATTACH = phrase`(join|attach|rejoin|reattach) (in &(WORD (${IN}|to|with)))?`;
const UNNAMED_YARN = phrase`(the|a|your)? {new|next|second|third|another|different|} (color yarn?|yarn)`;
const WITH_SLIP_STITCH = phrase`(with|using) a? standing? slst`;
const WITH_STITCH = phrase`with a? standing? &(${BASIC} ${IN})`;
const SLIP = phrase`1? slst ((across|over|along) &(to))?`;
const THEN_SLIP = phrase`(,|and|then)+ (slst|${IN})`;
const THEN_CHAIN = phrase`(,|;|.|and|then|turn|[)* (ch N|N ch)`;
const STARTING_IN = phrase`(start|starting|beginning|begin|working) (row 1)? (${IN}|from|at|with) the? {${ORDINAL}} (ch|st) ${FROM_HOOK}?`;
const SKIPPED_CHAINS = phrase`skip the? ${FIRST}? #? ch !(-|N|sp) st? ${FROM_HOOK}?`;
const STARTING_IN_FIRST = phrase`(starting|beginning) ${IN} the? ${FIRST} st`;
const ROW_TITLE = phrase`(eyelet|fold|folding|turning|inc|dec|joining|ridge) (row|round) &(.|:|-)`;
const EDGING = phrase`(turn to)? (work|working) ((along|across|around|down|up|${IN}) (the|WORD)? (side|sides|edge|edges|row ends|ends of rows)+ (of the? WORD)? &(,|:)|through both (thicknesses|layers)
  |${IN} the? (remaining|unworked|unused|free) (front|back)? loop (only)? (of|from) (${ORDINAL} (row|round)|(row|round) N))`;
const EARLIER_LOOP = phrase`(to|${IN}) (the|any|${FIRST})* (remaining|unworked|unused|free) (front|back)? loop (of (the|any|${FIRST})* (st|${BASIC}))? (of|from) (${ORDINAL} (row|round)|(row|round) N)`;
const FABRIC_EDGE: TargetPhrase = {target: {kind: 'fabricEdge'}, count: 1};
const REVERSED = phrase`working from left to right (,? instead of from right to left ,? as usual)? &(~ (reverse|rev) ${BASIC})`;
const RING_CONTENT = phrase`(with|of) &(N)`;

/** Reads the items and the separators after them. `endIndex` is where the last item ends. */
export function readOpening(scanner: Scanner, vocabulary: Vocabulary): Opening & {endIndex: number} {
  const opening: Opening = {terms: [], chainCount: 0};
  let endIndex = scanner.index;
  scanner.skipWords(PUNCTUATION);
  for (
    let count = 0;
    count < MAX_ITEM_COUNT && (readItem(scanner, vocabulary, opening) || (count > 0 && skipAside(scanner)));
    count++
  ) {
    endIndex = scanner.index;
    scanner.skipWords(SEPARATORS);
  }
  return {...opening, endIndex};
}

function readItem(scanner: Scanner, vocabulary: Vocabulary, opening: Opening): boolean {
  const ring = opening.chainCount === 0 && !opening.foundation ? readRing(scanner) : null;
  if (ring) {
    opening.foundation = ring;
    scanner.accept(RING_CONTENT);
    return true;
  }
  const note = readChainNote(scanner, vocabulary.names);
  if (note) return Boolean((opening.note = note));
  if (opening.chainCount === 0) {
    opening.chainCount = readChainCount(scanner) ?? 0;
    if (opening.chainCount > 0) return true;
    const moves =
      scanner.attempt(() => readAttachment(scanner, vocabulary, opening)) ??
      scanner.attempt(() => readSlips(scanner, vocabulary));
    if (moves) return opening.terms.push(...moves) >= 0;
  }
  if (scanner.accept(STARTING_IN_FIRST) || scanner.accept(ROW_TITLE) || scanner.accept(REVERSED)) return true;
  if (scanner.accept(EDGING)) return (opening.isEdging = true);
  if (scanner.accept(TURN)) return opening.terms.push({kind: 'turn'}) > 0;
  const ordinal = scanner.accept(STARTING_IN)?.[0];
  if (ordinal) return (opening.startOrdinal = parseOrdinal(ordinal)) > 0;
  const skipped =
    opening.chainCount > MAX_TURNING_CHAIN_COUNT || opening.chainCount === 0
      ? scanner.accept(SKIPPED_CHAINS)
      : null;
  if (skipped) return (opening.startOrdinal = Number(skipped[0] || 1) + 1) > 0;
  const loop = readLoop(scanner);
  if (loop) opening.loop = loop;
  return loop !== null || scanner.accept(NO_EFFECT) !== null;
}

/** Reads "join B with a sl st in any corner sp". */
function readAttachment(scanner: Scanner, vocabulary: Vocabulary, opening: Opening): Term[] | null {
  // The document layer reads a row's leading "join B" as its yarn.
  const followsVerb = [-2, -3, -4].some(distance => /^(?:join|attach)$/.test(scanner.peek(distance)));
  if (!scanner.accept(ATTACH) && !followsVerb && !scanner.isAt(IN_ANY)) return null;
  const namedIndex = vocabulary.yarns.readYarn(scanner);
  const isNewYarn = namedIndex === null && Boolean(scanner.accept(UNNAMED_YARN)?.[0]);
  const setYarn = (): void => {
    opening.yarnIndex =
      (isNewYarn ? vocabulary.getUnnamedYarn(scanner.tokens[scanner.index - 1].start) : namedIndex) ??
      undefined;
  };
  // In "join B with sc in first st" the row's first stitch attaches the yarn.
  if (scanner.accept(WITH_STITCH)) {
    setYarn();
    return [];
  }
  scanner.accept(WITH_SLIP_STITCH);
  const where = scanner.accept(EARLIER_LOOP) ? FABRIC_EDGE : readDestination(scanner, vocabulary);
  if (where?.count !== 1 || where.target.kind === 'chainFromHook') return null;
  scanner.accept(WITH_SLIP_STITCH);
  setYarn();
  return [
    {kind: 'attachYarn', target: where.target.kind === 'turningChain' ? {kind: 'first'} : where.target},
  ];
}

/** Slip stitches move a row's start if they follow the last round's join, or its turning chain follows them. */
export function readSlips(scanner: Scanner, vocabulary: Vocabulary, followsJoin = false): Term[] | null {
  const targets: Target[] = [];
  while (targets.length < MAX_SLIP_COUNT && (scanner.accept(SLIP) || targets.length > 0)) {
    scanner.accept(SLIP_ACROSS);
    const where =
      readDestination(scanner, vocabulary) ??
      (scanner.peek(-1) === 'and' ? readNounPhrase(scanner, vocabulary.names) : null);
    if (!where || where.count === 'all' || where.count > MAX_SLIP_COUNT) return null;
    for (let index = 0; index < where.count; index++) {
      targets.push(
        index === 0 && where.position === 'first' && where.target.kind === 'stitch'
          ? {kind: 'first'}
          : where.target,
      );
    }
    if (followsJoin ? !scanner.isAt(THEN_SLIP) : scanner.isAt(THEN_CHAIN))
      return targets.map(target => ({kind: 'slipTo', target}));
    scanner.skipWords(SEPARATORS);
  }
  return null;
}

function readDestination(scanner: Scanner, {names}: Vocabulary): TargetPhrase | null {
  return scanner.acceptWord('to') || scanner.acceptWord('at')
    ? readNounPhrase(scanner, names)
    : readTarget(scanner, names);
}
