import {flattenTerms, isStitchTerm} from '../../crochet/termQueries';
import type {TurningChainTerm} from '../../crochet/terms';
import type {Term} from '../../terms';
import type {Candidate, FoundationReading, RowReading} from '../grammar';
import {readCandidates} from '../row/Decisions';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {isInteger, joinWords, type Token} from '../text/tokens';
import type {ChainNote} from './chainNotes';
import type {Vocabulary} from './CrochetStitchReader';
import {BASIC} from './fragments';
import {readRowBody, type RowBody} from './rowBody';
import {readOpening, type Opening} from './rowOpening';
import type {RowRules} from './standingRules';
import type {TurningChains} from './TurningChains';
import {listVariants} from './variants';

/** What a row, or a sentence between two rows, leaves for the next row. */
interface Carryover {
  /** Where its words end in the text. */
  end: number;
  chainCount: number;
  note?: ChainNote;
  opening?: Opening;
  hasSpaces: boolean;
  foundation?: FoundationReading;
}

const MAX_LABEL_LENGTH = 8;
const MAX_PREVIEW_LENGTH = 40;
const AROUND = phrase`around !(the? (next|post|posts|each|first|last|same|front|back))`;
const FIRST_BASIC = phrase`{${BASIC}}`;

/** Reads rows in text order. The same words may be read more than once. */
export class RowReader {
  /** What standing rules have said so far. */
  rules: RowRules = {};
  private readonly carryovers: Carryover[] = [{end: 0, chainCount: 0, hasSpaces: false}];

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly turningChains: TurningChains,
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
      opening.terms.length === 0 ||
      (isTurn && opening.chainCount > 3)
    ) {
      scanner.index = startIndex;
      return false;
    }
    const previous = this.findCarryover(scanner.tokens[startIndex]);
    this.carryovers.push({...previous, opening, end: scanner.tokens[endIndex - 1].end});
    return true;
  }

  /** Forgets the chains with which the last row ended, after a foundation or a fastening off in `tokens`. */
  endRows(tokens: readonly Token[], foundation?: FoundationReading): void {
    const {hasSpaces} = this.findCarryover(tokens[0]);
    this.carryovers.push({end: tokens[tokens.length - 1].end, chainCount: 0, hasSpaces, foundation});
  }

  readRow(scanner: Scanner): RowReading | null {
    const {vocabulary, rules} = this;
    const startIndex = scanner.index;
    if (scanner.isAtEnd) return null;
    const carryover = this.findCarryover(scanner.tokens[startIndex]);
    const opening = mergeOpenings(carryover.opening, readOpening(scanner, vocabulary));
    const firstName = FIRST_BASIC.findIn(
      joinWords(scanner.tokens.slice(startIndex, startIndex + MAX_PREVIEW_LENGTH)),
    );
    const defaultBaseId =
      (firstName && vocabulary.names.findBasicId(firstName[1].trimEnd())) ?? vocabulary.names.defaultBaseId;
    const bodies: RowBody[] = [];
    const reading = readCandidates(scanner, decisions => {
      vocabulary.names.defaultBaseId = defaultBaseId;
      const parsed = readRowBody(scanner, decisions, vocabulary, opening);
      if (parsed && bodies.length === 0) bodies.push(parsed);
      return parsed && parsed.terms;
    });
    if (!reading) {
      scanner.index = startIndex;
      return null;
    }
    const [body] = bodies;
    const tokens = scanner.sliceFrom(startIndex);
    this.carryovers.push(createCarryover(body, tokens, carryover));
    if (body.terms.length === 0) return {listCandidates: () => null};

    const {target} = flattenTerms(body.terms).find(isStitchTerm)!;
    const ordinal = target.kind === 'chainFromHook' ? target.ordinal : null;
    const isChainStart = ordinal !== null && opening.chainCount >= ordinal && isFirstRow(scanner, startIndex);
    const isInEndChain = ordinal === (isChainStart ? opening.chainCount : carryover.foundation?.stitchCount);
    const impliedCount = ordinal === null && carryover.chainCount === 0 ? (rules.chainCount ?? 0) : 0;
    const ownCount = isChainStart ? 0 : opening.chainCount || impliedCount;
    const needsJoin = rules.isJoined && !body.terms.some(({kind}) => kind === 'join');
    const resolveChain = this.turningChains.createResolver({
      ownCount,
      chainCount: ordinal === null ? ownCount + carryover.chainCount : ordinal - 1,
      note: opening.note ?? body.ownNote ?? carryover.note,
      body: body.terms,
      tokens,
    });
    const yarnFields = opening.yarnIndex === undefined ? {} : {yarnIndex: opening.yarnIndex};
    const prependChain = (chain: TurningChainTerm, terms: Term[]): Term[] => [
      ...opening.terms,
      ...(chain.count > 0 || chain.countsAs || chain.spaceChainCount ? [{...chain, ...yarnFields}] : []),
      ...terms,
    ];
    return {
      listCandidates: state => {
        const context = {followsSpaces: carryover.hasSpaces, hasPrintedCount: state.printedCount !== null};
        const variants = (reading.listCandidates(state) ?? []).flatMap(candidate =>
          listVariants(candidate, context),
        );
        const fits = (chain: TurningChainTerm): boolean =>
          variants.some(({terms, isFallback}) => !isFallback && state.fits(prependChain(chain, terms)));
        const chains = resolveChain(state.stitchCount === null ? null : fits);
        if (chains.length === 0) return null;
        return chains.flatMap((chain, index) =>
          variants.map(({terms, isFallback}): Candidate => ({
            terms: prependChain(chain, needsJoin && state.isCircular ? [...terms, {kind: 'join'}] : terms),
            isFallback: isFallback || index > 0,
          })),
        );
      },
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
  {terms, nextNote, nextMoves}: RowBody,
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
    opening: nextMoves && {terms: nextMoves, chainCount: 0},
    hasSpaces:
      previous.hasSpaces ||
      flattenTerms(terms.slice(0, lastStitchIndex + 1)).some(({kind}) => kind === 'chain'),
  };
}

/** A chain at the start of a later row extends that row, and is no foundation. */
function isFirstRow({tokens}: Scanner, startIndex: number): boolean {
  const number = tokens.slice(0, Math.min(startIndex, MAX_LABEL_LENGTH)).find(({word}) => isInteger(word));
  return !number || Number(number.word) <= 1;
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
