import {CROCHET_STITCHES} from '../../crochet/registry';
import {isStitchTerm} from '../../crochet/termQueries';
import type {Target} from '../../crochet/terms';
import type {Term} from '../../terms';
import type {Decisions} from '../row/Decisions';
import {repeatToEnd} from '../row/termBuilders';
import {Scanner, type Captures} from '../text/Scanner';
import {createWordSet} from '../text/vocabulary';
import {readChainCount} from './actions';
import {skipLimb} from './captions';
import {readChainNote, type ChainNote} from './chainNotes';
import type {Vocabulary} from './CrochetStitchReader';
import {parseInterval} from './fragments';
import {readLoop} from './loops';
import {
  ACROSS,
  ALL_IN,
  ALL_STITCHES,
  AT_INTERVAL,
  BEGINNING_POST,
  BUNDLE_END,
  COUNT_IN_TARGET,
  ELIDED_START,
  EVENLY,
  INLINE_NAME,
  LEADING_COUNT,
  MORE,
  STITCH_IN_NEXT,
  STITCH_THEN_SHAPING,
  TIMES_IN,
  TRAILING_BUNDLE,
  TRAILING_COUNT,
  UNBRACKETED_BUNDLE,
  VERB,
} from './motifPhrases';
import type {TargetPhrase} from './nounPhrases';
import {readPicot} from './picots';
import {readSpelledStitch} from './spelledStitches';
import {PENDING_MOTIF} from './StitchNames';
import {buildStitchTerms, type StitchPhrase} from './stitchPhrases';
import {FABRIC_EDGE, ON_OTHER_SIDE, readTarget} from './targets';
import {
  createChain,
  createStitch,
  gatherPosts,
  NEXT_STITCH,
  repeatInTarget,
  repeatMotif,
  SAME_TARGET,
  setLoop,
  setTarget,
} from './termBuilders';

type CountedMotif = Pick<StitchPhrase, 'motif' | 'count'>;

const BUNDLE_SEPARATORS = createWordSet(', ; . / and plus then - work');
const LEAD_PUNCTUATION = createWordSet(', :');
const EACH_STITCH: TargetPhrase = {target: NEXT_STITCH, count: 'all'};

/** Reads one stitch or bracketed motif with its count and its target: "2 dc in next st", "(dc, ch 1, dc) in sp". */
export class MotifReader {
  hasMagicRing = false;
  /** A name's question is unanswered, so the terms are incomplete. */
  isPending = false;
  lastTermCount = 0;
  /** The note on a turning chain within a motif: "(ch 3 (counts as dc), 2 dc) in same sp". */
  chainNote: ChainNote | undefined;
  private lastMotif: CountedMotif | null = null;

  constructor(
    private readonly scanner: Scanner,
    private readonly decisions: Decisions,
    private readonly vocabulary: Vocabulary,
  ) {}

  readStitches(): Term[] | null {
    const {scanner} = this;
    const spelledId = readSpelledStitch(scanner);
    const terms =
      (spelledId && [createStitch(spelledId)]) ??
      scanner.attempt(() => this.readStitchInNext()) ??
      scanner.attempt(() => this.readUnbracketedBundle()) ??
      scanner.attempt(() => this.readMotifFirst()) ??
      scanner.attempt(() => this.readTargetFirst());
    if (terms) this.lastTermCount = terms.length;
    return terms;
  }

  /** Reads "2 sc in next 3 sts" with one phrase, where `readMotifFirst` would try about forty. */
  private readStitchInNext(): Term[] | null {
    const captures = this.scanner.accept(STITCH_IN_NEXT);
    if (!captures) return null;
    const [count, name, each, targetCount, noun] = captures;
    const stitchId = this.vocabulary.names.findBasicId(name);
    const type = this.vocabulary.names.findBasicId(noun);
    const target: Target = type ? {kind: 'stitch', type} : NEXT_STITCH;
    const where = {target, count: Number(targetCount || 1), isDistributed: each !== ''};
    return stitchId && Number(count || 1) > 0
      ? this.buildTerms({motif: [createStitch(stitchId)], count: Number(count || 1)}, where)
      : null;
  }

  /** Reads "3 dc, ch 2, 3 dc in next sp" as one motif, unless the first stitches are decided to have their own targets. */
  private readUnbracketedBundle(): Term[] | null {
    const {scanner} = this;
    scanner.accept(VERB);
    if (!scanner.isAt(UNBRACKETED_BUNDLE)) return null;
    const startIndex = scanner.index;
    const motif = this.readList();
    const words = scanner.sliceFrom(startIndex).map(({word}) => word);
    const isAll = scanner.accept(ALL_IN) !== null;
    const where = motif && readTarget(scanner, this.vocabulary.names);
    if (!where) return null;
    const hasChain = words.includes('ch');
    const isMixed = new Set(motif.filter(isStitchTerm).map(({stitchId, loop}) => stitchId + loop)).size > 1;
    // "Sc, 2 sc in next st" is a stitch and an increase.
    if (!isAll && ((!hasChain && !isMixed) || (where.count !== 1 && where.count !== 'all'))) return null;
    const isLikely = /space|ring|group|hook/i.test(where.target.kind)
      ? hasChain || where.target.kind !== 'space'
      : !words.includes(',');
    const isBundle =
      isAll || this.decisions.choose(`bundle ${isLikely}`, [isLikely, !isLikely], isLikely ? 1 : 2);
    return isBundle ? this.buildTerms({motif, count: 1}, where) : null;
  }

  private readMotifFirst(): Term[] | null {
    const {scanner} = this;
    scanner.accept(VERB);
    const isEven = scanner.accept(EVENLY) !== null;
    const isBundle = scanner.peek() === '[';
    const counted = isBundle ? this.readBundle() : this.readCountedMotif();
    if (!counted) return null;
    scanner.accept(ALL_IN);
    const run = isBundle ? null : this.readRun(counted);
    if (run) return run;
    const where = /^[a-z[]/.test(scanner.peek()) ? readTarget(scanner, this.vocabulary.names) : null;
    if (isEven) return this.buildTerms(counted, FABRIC_EDGE);
    if (where || scanner.accept(ALL_STITCHES)) return this.buildTerms(counted, where ?? EACH_STITCH);
    if (isBundle) return this.isBareBundle(counted) ? counted.motif : null;
    return setLoop(this.buildUntargetedTerms(counted), readLoop(scanner));
  }

  /** Brackets without a target or a repeat may hold the stitches of one stitch, as in "sc, (hdc, dc, hdc), sc". */
  private isBareBundle({motif}: CountedMotif): boolean {
    return (
      motif.length > 1 && this.scanner.isAt(BUNDLE_END) && this.decisions.choose('bare bundle', [false, true])
    );
  }

  /** Reads "in next sp work 3 dc", or the second half of "sc in 2nd ch from hook and in each ch across". */
  private readTargetFirst(): Term[] | null {
    const {scanner, lastMotif} = this;
    const followsAnd = /^(?:and|then)$/.test(scanner.peek(-1));
    if (followsAnd && lastMotif && scanner.isAt(ACROSS)) return this.buildTerms(lastMotif, EACH_STITCH);
    const moreCount = followsAnd && lastMotif && scanner.accept(MORE)?.[0];
    if (moreCount) return this.buildTerms(lastMotif, {target: NEXT_STITCH, count: Number(moreCount)});
    const where = scanner.isAt(ELIDED_START) ? readTarget(scanner, this.vocabulary.names) : null;
    if (!where) return null;
    const counted = scanner.attempt(() => {
      if (!followsAnd || !lastMotif) scanner.skipWords(LEAD_PUNCTUATION);
      scanner.accept(VERB);
      const list = scanner.isAt(TRAILING_BUNDLE) ? this.readTrailingBundle() : null;
      if (list) return {motif: list, count: 1};
      if (scanner.peek() === '[') return followsAnd && lastMotif ? null : this.readBundle();
      return this.readCountedMotif();
    });
    const motif = counted ?? (followsAnd ? lastMotif : null);
    return motif && this.buildTerms(motif, where);
  }

  private readTrailingBundle(): Term[] | null {
    const {scanner} = this;
    const startIndex = scanner.index;
    scanner.accept(TRAILING_BUNDLE);
    return new MotifReader(
      new Scanner(scanner.sliceFrom(startIndex)),
      this.decisions,
      this.vocabulary,
    ).readList();
  }

  /** Reads the words that place a run of stitches: "on the other side", "in every 3rd st", "with the first arm". */
  private readRun({motif, count}: CountedMotif): Term[] | null {
    const {scanner} = this;
    if (skipLimb(scanner)) return repeatMotif(motif, count);
    if (scanner.accept(ON_OTHER_SIDE))
      return [this.createOtherSide(), ...(count > 1 ? repeatMotif(motif, count) : [repeatToEnd(motif)])];
    const interval = motif.length * count > 1 && scanner.accept(AT_INTERVAL)?.[0];
    if (!interval) return null;
    return [
      repeatToEnd([
        ...repeatMotif(motif.slice(0, 1), parseInterval(interval) - 1),
        ...repeatInTarget(motif, count),
      ]),
    ];
  }

  private buildTerms(counted: CountedMotif, where: TargetPhrase): Term[] | null {
    const {scanner} = this;
    this.lastMotif = counted;
    this.hasMagicRing ||= where.isMagicRing === true;
    const terms = buildStitchTerms(
      {...counted, where, isFirst: this.lastTermCount === 0},
      scanner,
      this.decisions,
    );
    if (!terms) return null;
    const endIndex = scanner.index;
    const name = scanner.accept(INLINE_NAME)?.[0];
    scanner.index = endIndex;
    if (name && !/^(?:same|first|chainFromHook)/.test(where.target.kind))
      this.vocabulary.names.define(name.split(' '), repeatInTarget(counted.motif, counted.count));
    const continuesAcross = where.target.kind === 'chainFromHook' && scanner.isAt(ACROSS);
    const rest = continuesAcross ? this.buildTerms(counted, EACH_STITCH)! : [];
    const side = where.isOnOtherSide ? [this.createOtherSide()] : [];
    return setLoop([...side, ...terms, ...rest], where.loop ?? readLoop(scanner));
  }

  createOtherSide(): Term {
    return {kind: 'otherSide', includesEndChain: this.decisions.choose('end chain', [false, true], 1)};
  }

  /** "2 sc" is two stitches in some patterns and an increase in others. */
  private buildUntargetedTerms({motif, count}: CountedMotif): Term[] {
    const isPlain =
      motif.length === 1 &&
      isStitchTerm(motif[0]) &&
      CROCHET_STITCHES[motif[0].stitchId].baseId === motif[0].stitchId;
    const isAlone = this.lastTermCount === 0 && this.scanner.isAt(ACROSS);
    if (!isPlain || count !== 2) return repeatMotif(motif, count);
    const isIncrease =
      isAlone || this.decisions.choose('bare 2', [false, true], this.vocabulary.namesIncreases ? 1 : 2);
    return isIncrease ? repeatInTarget(motif, count) : repeatMotif(motif, count);
  }

  /** Reads a bracketed list of stitches and chains as one motif. */
  private readBundle(): CountedMotif | null {
    this.scanner.index++;
    const motif = this.readList();
    return motif && this.scanner.acceptWord(']')
      ? {motif, count: parseCount(this.scanner.accept(TIMES_IN)) ?? 1}
      : null;
  }

  /** Reads "2 dc, ch 2, 2 dc" as stitches that share a target. */
  readList(): Term[] | null {
    const {scanner} = this;
    const motif: Term[] = [];
    for (let hasStitch = false; ; scanner.skipWords(BUNDLE_SEPARATORS)) {
      const picot = readPicot(scanner);
      if (picot) {
        motif.push(...picot);
        continue;
      }
      const chainCount = readChainCount(scanner);
      const part = chainCount === null ? scanner.attempt(() => this.readCountedMotif()) : null;
      if (chainCount !== null) {
        if (motif.length === 0)
          this.chainNote = readChainNote(scanner, this.vocabulary.names) ?? this.chainNote;
        motif.push(createChain(chainCount));
      } else if (!part) return hasStitch ? motif : null;
      else {
        const terms = gatherPosts(part.motif, SAME_TARGET);
        motif.push(...repeatInTarget(hasStitch ? setTarget(terms, SAME_TARGET) : terms, part.count));
        hasStitch = true;
      }
    }
  }

  private readCountedMotif(): CountedMotif | null {
    const {scanner} = this;
    let loop = readLoop(scanner);
    // A name may start with a number, as "3-dc cluster" does.
    let motif = this.readName();
    let count = motif ? null : parseCount(scanner.accept(LEADING_COUNT));
    if (count !== null) {
      loop ??= readLoop(scanner);
      motif =
        this.readName() ??
        (scanner.accept(COUNT_IN_TARGET) || /^m[rc]$/.test(scanner.peek(-2))
          ? [createStitch(this.vocabulary.names.defaultBaseId)]
          : null);
    }
    if (!motif) return null;
    count ??= parseCount(scanner.accept(TRAILING_COUNT));
    this.isPending ||= motif === PENDING_MOTIF;
    return count === 0 ? null : {motif: setLoop(motif, loop), count: count ?? 1};
  }

  /** "sc inc" is an increase, or a stitch and an increase without their comma. */
  private readName(): Term[] | null {
    const {scanner} = this;
    const {names} = this.vocabulary;
    const isListed = scanner.peek(-1) === ',' || /^(?:,|in|over)$/.test(scanner.peek(2));
    if (scanner.isAt(BEGINNING_POST)) this.chainNote = {isCounted: false};
    if (
      !scanner.isAt(STITCH_THEN_SHAPING) ||
      !this.decisions.choose('missing comma', [false, true], isListed ? 1 : 2)
    )
      return names.readMotif(scanner);
    const baseId = names.readBasic(scanner);
    return baseId && [createStitch(baseId)];
  }
}

function parseCount(captures: Captures | null): number | null {
  return captures && Number(captures.join('').replace('once', '1').replace('twice', '2'));
}
