// The words that close a round, in any order: "sl st in top of ch-3 to join", "close the round with a sl st".
import type {Term} from '../../terms';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {createWordSet} from '../text/vocabulary';
import {ANY_STITCH, BASIC, CLUSTER, FASTEN_OFF, FIRST, IN, ORDINAL, SIZED_CHAIN} from './fragments';
import type {StitchNames} from './StitchNames';
import {readWordRun} from './wordRuns';

const JOIN_WORDS =
  createWordSet(`${ANY_STITCH.replace(/\W+/g, ' ')} N - / join joining close closing connect with w using by making
  a an to in into on onto at through the your this that it top base of first beginning start starting initial original standing turning very
  ch th second third fourth fifth st sp round row ring circle end finish complete form tog made you as before usual invisible inv seamless
  both front back loop next last corner`);

const JOIN_VERB = phrase`(inv|seamless)? (join|joining|close|closing|connect)`;
const SLIP = phrase`(make|work|do)? (a|1)? &(slst)|&((with|using) a? slst)`;
const PURPOSE = phrase`join|close|connect|to (finish|complete|end|form)`;
const AND_JOIN = phrase`and (join|close) (the? round)? &($|,|[)`;
const ROUND_START = phrase`(${FIRST}|beginning|starting|initial|standing|start) !(N (st|${BASIC} !(${CLUSTER})))|top of the? (N? -? ch|turning|${BASIC} N tog|${CLUSTER})|${ORDINAL} (ch|st of|of the? N? -? ch)|(to|into) the? ch -? (1|2|3) !(_)`;
const OTHER_TARGET = phrase`next|last (row|round) !(_)`;
const COMPOUND_REST = phrase`(-? ${BASIC})? -? ${CLUSTER} st? (to join)?|- st`;
const JOIN_END = phrase`!(WORD)|and|then|but|ch|turn|do|don't|for|you|pull|${FASTEN_OFF}`;
const BARE_SLIP_END = phrase`(,|and|.)* (ch N|N ch) (,? and? turn)? ($|[)`;
const STITCH_JOIN = phrase`join (with|by)? (a|1)? {${BASIC}} &(${IN}|to)|1? {${BASIC}} &((${IN}|to) (the|top|of|${FIRST}|beginning|${ORDINAL}|${SIZED_CHAIN}|${BASIC}|st)+ to (join|form|close) !(the? (hole|gap)))`;

/** Reads the join after a round's stitches. In a row that `isFlat`, a slip stitch joins only if its words say so. */
export function readJoin(scanner: Scanner, names: StitchNames, isFlat = false): Term | null {
  return scanner.attempt(() => {
    const stitch = scanner.accept(STITCH_JOIN);
    const hasVerb = stitch !== null || scanner.isAt(JOIN_VERB);
    if (!hasVerb && !scanner.accept(SLIP)) return null;
    const words = readWordRun(scanner, JOIN_WORDS);
    const namesStart = ROUND_START.findIn(words) !== null;
    if (stitch)
      return namesStart ? {kind: 'join', stitchId: names.findBasicId(stitch.join('')) ?? undefined} : null;
    if (namesStart) scanner.accept(COMPOUND_REST);
    const isStated =
      hasVerb ||
      PURPOSE.findIn(words.replace(/to (the )?end (of .*)?$/, namesStart ? '$&' : '')) ||
      scanner.accept(AND_JOIN);
    const isImplied =
      words === 'slst ' ? scanner.isAt(BARE_SLIP_END) : namesStart && !OTHER_TARGET.findIn(words);
    if (
      !(isStated || (isImplied && !isFlat)) ||
      !scanner.isAt(JOIN_END) ||
      /^join (the )?last row/.test(words)
    )
      return null;
    const isInTurningChain = words.includes(' ch ');
    return (namesStart || isInTurningChain) && !words.includes(' sp ')
      ? {kind: 'join', isInTurningChain}
      : {kind: 'join'};
  });
}
