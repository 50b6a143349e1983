import {flattenTerms, isStitchTerm} from '../../crochet/termQueries';
import type {FoundationReading, RowReading} from '../grammar';
import {readCandidates} from '../row/Decisions';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {joinWords, type Token} from '../text/tokens';
import {readJoin} from './actions';
import type {ChainNote} from './chainNotes';
import type {Vocabulary} from './CrochetStitchReader';
import {BASIC, FIRST, IN} from './fragments';
import {readRowBody, type RowBody} from './rowBody';
import {listRowCandidates, type RowParts} from './rowCandidates';
import {readOpening, type Opening} from './rowOpening';
import type {RowRules} from './standingRules';
import type {TurningChains} from './TurningChains';

/** What a row, or a sentence between two rows, leaves for the next row. */
interface Carryover {
  /** Where its words end in the text. */
  end: number;
  chainCount: number;
  note?: ChainNote;
  opening?: Opening;
  hasSpaces: boolean;
  foundation?: FoundationReading;
  /** It is a row that was neither turned nor joined. */
  isOpen?: boolean;
  parts?: Pick<RowParts, 'isJoinImplied'>;
}

interface ParsedRow {
  opening: Opening;
  body: RowBody;
  carryover: Carryover;
  tokens: Token[];
  isFirst: boolean;
}

const MAX_LABEL_LENGTH = 8;
const MAX_RING_CHAIN_COUNT = 5;
const LABEL_NUMBER = phrase`(row|rows|round|rounds|r)? #`;
const JOIN_END = phrase`$|[|(,|and)+ (fasten|finish|fo)`;
const ROW_GAP = /^[ .,;]{0,8}$/;
const AROUND = phrase`around !(the? (next|post|posts|each|first|last|same|front|back))`;
/** In "ch 2, 6 sc in first ch" the first chain is the one made first. */
const ROUND_IN_FIRST_CHAIN = phrase`(work|make|do)? (!(1|2|3) N ${BASIC}|${BASIC} !(1|2|3) N times?) ${IN} the? ${FIRST} (ch|st)`;

/** Reads rows in text order. The same words may be read more than once. */
export class RowReader {
  /** What standing rules have said so far. */
  rules: RowRules = {};
  private readonly carryovers: Carryover[] = [{end: 0, chainCount: 0, hasSpaces: false}];

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly turningChains: TurningChains,
    private readonly text: string,
  ) {}

  /** Reads a sentence that starts the next row: "Ch 1, turn." or "Join B in any corner sp." */
  readDetachedOpening(scanner: Scanner): boolean {
    const startIndex = scanner.index;
    const {endIndex, ...opening} = readOpening(scanner, this.vocabulary);
    scanner.index = endIndex;
    const isTurn = opening.terms.some(({kind}) => kind === 'turn');
    if (
      !scanner.isAtSentenceEnd ||
      opening.foundation ||
      (opening.terms.length === 0 && !opening.startOrdinal) ||
      (isTurn && opening.chainCount > 3)
    ) {
      scanner.index = startIndex;
      return false;
    }
    const previous = this.findCarryover(scanner.tokens[startIndex]);
    this.carryovers.push({
      ...previous,
      opening: mergeOpenings(previous.opening, opening),
      end: scanner.tokens[endIndex - 1].end,
    });
    return true;
  }

  /** Reads a join that stands apart from its round. */
  readDetachedJoin(scanner: Scanner): boolean {
    const parts = scanner.isAtEnd ? undefined : this.findCarryover(scanner.tokens[scanner.index]).parts;
    const join =
      parts &&
      scanner.attempt(
        () => readJoin(scanner, this.vocabulary.names, true) && (scanner.isAt(JOIN_END) || null),
      );
    if (join) parts.isJoinImplied = true;
    return Boolean(join);
  }

  /** Returns the chain that directly precedes the cursor, if no row has been worked on it. */
  findUnworkedChain(scanner: Scanner): FoundationReading | null {
    const foundation = scanner.isAtEnd
      ? undefined
      : this.findCarryover(scanner.tokens[scanner.index]).foundation;
    return foundation?.kind === 'chain' ? foundation : null;
  }

  /** Forgets the chains with which the last row ended, after a foundation or a fastening off in `tokens`. */
  endRows(tokens: readonly Token[], foundation?: FoundationReading): void {
    const {hasSpaces} = this.findCarryover(tokens[0]);
    this.carryovers.push({end: tokens[tokens.length - 1].end, chainCount: 0, hasSpaces, foundation});
  }

  readRow(scanner: Scanner): RowReading | null {
    const {vocabulary} = this;
    const startIndex = scanner.index;
    if (scanner.isAtEnd) return null;
    const carryover = this.findCarryover(scanner.tokens[startIndex]);
    // Stitches that directly follow an open row are the rest of that row, and not another one.
    if (carryover.isOpen && ROW_GAP.test(this.text.slice(carryover.end, scanner.tokens[startIndex].start)))
      return null;
    const opening = mergeOpenings(carryover.opening, readOpening(scanner, vocabulary));
    const looseCount =
      opening.chainCount || (carryover.foundation?.kind === 'chain' && carryover.foundation.stitchCount);
    if (
      looseCount &&
      looseCount <= MAX_RING_CHAIN_COUNT &&
      scanner.isAt(ROUND_IN_FIRST_CHAIN) &&
      isFirstRow(scanner, startIndex)
    ) {
      opening.startOrdinal = looseCount;
    }
    const defaultBaseId = vocabulary.names.findFirstBasicId(scanner) ?? vocabulary.names.defaultBaseId;
    const bodies: RowBody[] = [];
    const reading = readCandidates(scanner, decisions => {
      vocabulary.names.defaultBaseId = defaultBaseId;
      const body = readRowBody(scanner, decisions, vocabulary, opening);
      if (body && bodies.length === 0) bodies.push(body);
      return body && body.terms;
    });
    if (!reading) {
      scanner.index = startIndex;
      return null;
    }
    const [body] = bodies;
    const tokens = scanner.sliceFrom(startIndex);
    this.carryovers.push(createCarryover(body, tokens, carryover));
    if (body.terms.length === 0) return {listCandidates: () => null};
    return this.createReading(reading, {
      opening: {...opening, chainCount: opening.chainCount + body.leadingChainCount},
      body,
      carryover,
      tokens,
      isFirst: isFirstRow(scanner, startIndex),
    });
  }

  private createReading(
    bodyReading: RowReading,
    {opening, body, carryover, tokens, isFirst}: ParsedRow,
  ): RowReading {
    const {isJoined = false, chainCount: ruleCount = 0} = this.rules;
    const {target} = flattenTerms(body.terms).find(isStitchTerm)!;
    const ordinal = target.kind === 'chainFromHook' ? target.ordinal : null;
    const isChainStart = ordinal !== null && opening.chainCount >= ordinal && isFirst;
    const isInEndChain = ordinal === (isChainStart ? opening.chainCount : carryover.foundation?.stitchCount);
    const impliedCount = ordinal === null && carryover.chainCount === 0 ? ruleCount : 0;
    const ownCount = isChainStart ? 0 : opening.chainCount || impliedCount;
    const resolveChain = this.turningChains.createResolver({
      ownCount,
      chainCount: ordinal === null ? ownCount + carryover.chainCount : ordinal - 1,
      note: opening.note ?? body.ownNote ?? carryover.note,
      body: body.terms,
      tokens,
    });
    const parts = {opening, resolveChain, followsSpaces: carryover.hasSpaces, isJoinImplied: isJoined};
    this.carryovers[this.carryovers.length - 1].parts = parts;
    return {
      listCandidates: state =>
        listRowCandidates({...parts, bodies: bodyReading.listCandidates(state) ?? []}, state),
      foundation: findFoundation(opening, body, isChainStart),
      isCircular:
        detectCircular(opening, body) ??
        (isInEndChain || AROUND.findIn(joinWords(tokens)) ? true : undefined),
      nextYarnIndex: body.nextYarnIndex,
      printedCount: body.printedCount,
    };
  }

  /** Drops what an abandoned reading of `firstToken` and the words after it left. */
  private findCarryover(firstToken: Token): Carryover {
    const {carryovers} = this;
    while (carryovers[carryovers.length - 1].end > firstToken.start) carryovers.pop();
    return carryovers[carryovers.length - 1];
  }
}

function mergeOpenings(detached: Opening | undefined, own: Opening): Opening {
  if (!detached) return own;
  return {
    ...detached,
    ...own,
    terms: [...detached.terms, ...own.terms],
    chainCount: own.chainCount || detached.chainCount,
  };
}

function createCarryover(
  {terms, nextNote, nextMoves, printedCount}: RowBody,
  tokens: readonly Token[],
  previous: Carryover,
): Carryover {
  const lastStitchIndex = terms.findLastIndex(
    ({kind}) => kind === 'group' || kind === 'crochetStitch' || kind === 'join',
  );
  return {
    end: tokens[tokens.length - 1].end,
    chainCount: terms
      .slice(lastStitchIndex + 1)
      .reduce((sum, term) => sum + (term.kind === 'chain' ? term.count : 0), 0),
    note: nextNote,
    isOpen:
      printedCount === undefined &&
      !terms.slice(lastStitchIndex).some(({kind}) => kind === 'turn' || kind === 'join'),
    opening: nextMoves && {terms: nextMoves, chainCount: 0},
    hasSpaces:
      previous.hasSpaces ||
      flattenTerms(terms.slice(0, lastStitchIndex + 1)).some(({kind}) => kind === 'chain'),
  };
}

/** A chain at the start of a later row extends that row, and is no foundation. */
function isFirstRow({tokens}: Scanner, startIndex: number): boolean {
  const label = LABEL_NUMBER.matchAt(joinWords(tokens.slice(0, Math.min(startIndex, MAX_LABEL_LENGTH))));
  return !label || Number(label[1]) <= 1;
}

function findFoundation(
  opening: Opening,
  body: RowBody,
  isChainStart: boolean,
): FoundationReading | undefined {
  if (isChainStart) return {kind: 'chain', stitchCount: opening.chainCount};
  return opening.foundation ?? (body.hasMagicRing ? {kind: 'magicRing', stitchCount: 0} : undefined);
}

function detectCircular(opening: Opening, {terms}: RowBody): boolean | undefined {
  const flatTerms = flattenTerms([...opening.terms, ...terms]);
  if (flatTerms.some(({kind}) => kind === 'join' || kind === 'otherSide')) return true;
  if (flatTerms.some(({kind}) => kind === 'turn')) return false;
  return opening.foundation ? true : undefined;
}
