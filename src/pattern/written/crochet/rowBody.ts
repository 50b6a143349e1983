// A row from its first stitch to its end.
import {flattenTerms, isStitchTerm} from '../../crochet/termQueries';
import type {Term} from '../../terms';
import {skipAside} from '../prose/asides';
import type {Decisions} from '../row/Decisions';
import {SequenceParser} from '../row/SequenceParser';
import {repeatToEnd} from '../row/termBuilders';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {createWordSet} from '../text/vocabulary';
import type {ChainNote} from './chainNotes';
import {CrochetStitchReader, type Vocabulary} from './CrochetStitchReader';
import {skipOtherStart} from './foundations';
import {readLoop} from './loops';
import {readInnerCount} from './printedCounts';
import {readSlips, type Opening} from './rowOpening';
import {listTargets, setLoop} from './termBuilders';
import {boundFills} from './fills';

export interface RowBody {
  terms: Term[];
  hasMagicRing: boolean;
  nextYarnIndex?: number;
  /** Slip stitches after the join, which move the start of the next round. */
  nextMoves?: Term[];
  /** A count that stands before the row's last words. */
  printedCount?: number;
  /** The notes on the chains that start the row, and on those that end it. */
  ownNote?: ChainNote;
  nextNote?: ChainNote;
}

const MAX_CLOSING_ITEM_COUNT = 10;
const SEPARATORS = createWordSet(', ; : . - and then');
const ENDING_WITH = phrase`(end|ending|finish|finishing) (the (row|round))? (with|by)`;

export function readRowBody(
  scanner: Scanner,
  decisions: Decisions,
  vocabulary: Vocabulary,
  opening: Opening,
): RowBody | null {
  const startIndex = scanner.index;
  const reader = new CrochetStitchReader(scanner, decisions, vocabulary);
  reader.loop = opening.loop ?? null;
  reader.yarnIndex = opening.yarnIndex;
  const terms = new SequenceParser(scanner, decisions, reader).readRow();
  if (!terms || !flattenTerms(terms).some(isStitchTerm)) {
    return terms && reader.motifs.isPending ? {terms: [], hasMagicRing: false} : null;
  }
  // A stitch's name alone, such as "sc" or "inc", fills the row.
  const isBareName = !scanner.sliceFrom(startIndex).some(({word}) => /^(?:\d|in$|into$)/.test(word));
  const isFilled = isBareName && terms.length === reader.motifs.lastTermCount && terms.every(isStitchTerm);
  const body: RowBody = {
    terms: isFilled ? [repeatToEnd(terms)] : terms,
    hasMagicRing: reader.motifs.hasMagicRing,
  };
  readClosing(scanner, reader, vocabulary, body);
  body.terms = reader.motifs.isPending ? [] : boundFills(startOnChain(body.terms, opening.startOrdinal));
  return {...body, nextYarnIndex: reader.yarnIndex, ownNote: reader.ownNote, nextNote: reader.nextNote};
}

/** Reads "join, ch 1, turn", which may follow a full stop or the printed count. */
function readClosing(
  scanner: Scanner,
  reader: CrochetStitchReader,
  vocabulary: Vocabulary,
  body: RowBody,
): void {
  let endIndex = scanner.index;
  let printedCount: number | null = null;
  for (let count = 0; count < MAX_CLOSING_ITEM_COUNT && !scanner.isAtEnd; count++) {
    scanner.skipWords(SEPARATORS);
    const innerCount = readInnerCount(scanner);
    printedCount = innerCount ?? printedCount;
    if (innerCount !== null) continue;
    scanner.accept(ENDING_WITH);
    const loop = readLoop(scanner);
    const terms =
      loop || (isInRing(body.terms) && skipOtherStart(scanner))
        ? []
        : (reader.readAction() ?? reader.readYarnChange());
    const moves =
      terms || !body.terms.some(({kind}) => kind === 'join')
        ? null
        : scanner.attempt(() => readSlips(scanner, vocabulary, true));
    if (moves) {
      body.nextMoves = moves;
      endIndex = scanner.index;
    }
    if (moves || (!terms && skipAside(scanner))) continue;
    if (!terms) break;
    body.terms = [...setLoop(body.terms, loop), ...terms];
    body.printedCount = printedCount ?? undefined;
    endIndex = scanner.index;
  }
  scanner.index = endIndex;
}

function isInRing(terms: readonly Term[]): boolean {
  return listTargets(terms).every(({kind}) => kind === 'ring' || kind === 'chainFromHook' || kind === 'same');
}

/** Gives the first stitch its chain after "starting in the 2nd ch" or "skip 3 ch". */
function startOnChain(terms: Term[], ordinal: number | undefined): Term[] {
  const [first, ...rest] = terms;
  if (ordinal === undefined) return terms;
  const target = {kind: 'chainFromHook' as const, ordinal};
  if (first.kind === 'group') {
    const {extent} = first;
    const remainder =
      extent.kind === 'times' ? {...first, extent: {...extent, count: Math.max(extent.count - 1, 0)}} : first;
    return [...startOnChain(first.terms, ordinal), remainder, ...rest];
  }
  if (!isStitchTerm(first)) return terms;
  return [{...first, count: 1, target}, {...first, count: first.count - 1}, ...rest];
}
