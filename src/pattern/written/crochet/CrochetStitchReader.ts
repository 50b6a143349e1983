import {flattenTerms, isStitchTerm, isTargetedTerm} from '../../crochet/termQueries';
import type {Loop} from '../../crochet/terms';
import type {Extent, Term} from '../../terms';
import type {Decisions} from '../row/Decisions';
import type {Fill} from '../row/fills';
import type {StitchReader} from '../row/SequenceParser';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {joinWords} from '../text/tokens';
import type {Yarns} from '../Yarns';
import {ACTION_RULES, OTHER_SIDE, readChainCount, readJoin} from './actions';
import {skipCaption} from './captions';
import {readChainNote, type ChainNote} from './chainNotes';
import {BASIC, FROM_HOOK, IN} from './fragments';
import {readLoop} from './loops';
import {MotifReader} from './MotifReader';
import {isAtPrintedCount} from './printedCounts';
import {SHORT_PASS} from './rowEnds';
import type {StitchNames} from './StitchNames';
import {readCrochetFill} from './stitchPhrases';
import {readNounPhrase} from './targets';
import {createChain, mapTerms, setLoop} from './termBuilders';

/** What a text's rows have in common. */
export interface Vocabulary {
  names: StitchNames;
  yarns: Yarns;
  /** The text has its own words for an increase, so a bare "2 sc" is probably two stitches. */
  namesIncreases: boolean;
  /** Returns the index for the unnamed yarn that the text introduces at `offset`, however often that is read. */
  getUnnamedYarn(offset: number): number | null;
}

/** Most items start so, and no action does. */
const PLAIN_STITCH = phrase`N? (${BASIC} (,|]|in (next|each|same))|inc|dec)`;
const LIST_START = phrase`the? next? :? [`;
const SKIP_VERB = phrase`skip over?`;
const FROM_THE_HOOK = phrase`${FROM_HOOK}`;
const YARN_CHANGE = phrase`{[?} {(change|changing|switch|switching) back? (color|yarn)? to|with|using|in|}`;
const IN_LAST_STITCH = phrase`(${IN}|at|with) the? (last (st|${BASIC})|end (of the? (row|round))?)`;
const LAST_PASS_END = phrase`(end|ending) (the? (last|final) repeat)? at {STAR}`;
const EXTRA_SHORT_PASS = phrase`repeat? from STAR to STAR once (more|again)?`;
const LAST_PASS_REFERENCE = phrase`(end|ending) (the? (last|final) repeat)? at {STAR}|then repeat? from STAR to {STAR}`;
/** A longer row is not understood. The bound keeps the time linear in the length of the text. */
const MAX_ITEM_COUNT = 400;
const MAX_PASS_LENGTH = 150;
const BRANCH_AHEAD = phrase`~ ${FROM_HOOK}`;
const PUNCTUATION = /^(?:[,;:\-[*]|and$|then$)/;

/** Reads the items of one row for SequenceParser. */
export class CrochetStitchReader implements StitchReader {
  readonly motifs: MotifReader;
  /** The loop and the yarn of the stitches from here on. */
  loop: Loop | null = null;
  yarnIndex: number | undefined;
  ownNote: ChainNote | undefined;
  nextNote: ChainNote | undefined;
  private hasStitches = false;
  private isFinished = false;
  private itemCount = 0;
  private followsChain = false;

  constructor(
    private readonly scanner: Scanner,
    private readonly decisions: Decisions,
    readonly vocabulary: Vocabulary,
  ) {
    this.motifs = new MotifReader(scanner, decisions, vocabulary);
  }

  readStitch(): Term[] | null {
    const {scanner} = this;
    if (scanner.isAtSentenceEnd || scanner.peek() === ']' || (this.hasStitches && isAtPrintedCount(scanner)))
      return null;
    if (this.isFinished || ++this.itemCount > MAX_ITEM_COUNT) return null;
    if (scanner.peek(-1) === 'then' && scanner.accept(EXTRA_SHORT_PASS)) return [SHORT_PASS];
    if (scanner.peek()[0] === '*') return this.readLastPassEnd();
    const terms =
      (scanner.isAt(PLAIN_STITCH) ? null : this.readAction()) ??
      scanner.attempt(() => this.readSkip()) ??
      this.motifs.readStitches() ??
      this.readScope();
    if (!terms) return null;
    this.hasStitches ||= terms.some(term => term.kind === 'group' || isStitchTerm(term));
    return this.setYarn(setLoop(terms, this.loop));
  }

  /** Reads an item that uses no stitch of the previous row. */
  readAction(): Term[] | null {
    const {scanner} = this;
    const note = readChainNote(scanner, this.vocabulary.names);
    if (note) {
      this[this.followsChain ? 'nextNote' : 'ownNote'] = note;
      return [];
    }
    const chainCount = readChainCount(scanner);
    this.followsChain ||= chainCount !== null;
    if (chainCount !== null) return [createChain(chainCount)];
    if (this.hasStitches && skipCaption(scanner)) return [];
    const join = this.readYarnJoin() ?? readJoin(scanner, this.vocabulary.names, this.hasStitches);
    this.isFinished ||= join !== null;
    if (join) return [join];
    if (this.hasStitches && scanner.accept(OTHER_SIDE)) {
      return [{kind: 'otherSide', includesEndChain: this.decisions.choose('end chain', [false, true], 1)}];
    }
    const terms = scanner.acceptRule(ACTION_RULES);
    // A branch turns on its own chain, within the row.
    this.isFinished ||= this.hasStitches && terms?.[0]?.kind === 'turn' && !scanner.isAt(BRANCH_AHEAD);
    return terms ?? (scanner.accept(LAST_PASS_END) && []);
  }

  readFill(): Fill | null {
    return readCrochetFill(this.scanner);
  }

  /** The interpreter shortens a fill for the terms after it, so none has to be reserved. */
  countConsumed(): number {
    return 0;
  }

  chooseRepeatStart(terms: readonly Term[], extent: Extent): number {
    const isUnrepeatable = (term: Term): boolean =>
      term.kind === 'group'
        ? term.extent.kind !== 'times'
        : term.kind !== 'chain' && !(isTargetedTerm(term) && !/first|Hook|ring/.test(term.target.kind));
    let startIndex = terms.findLastIndex(isUnrepeatable) + 1;
    const isInSameTarget = (term?: Term): boolean =>
      term?.kind === 'crochetStitch' && term.target.kind.startsWith('same');
    while (isInSameTarget(terms[startIndex])) startIndex++;
    if (startIndex >= terms.length - this.motifs.lastTermCount) return terms.length;
    return this.decisions.choose(`repeat start ${extent.kind}`, [startIndex, terms.length]);
  }

  /** Reads "join B with sl st to first sc". */
  private readYarnJoin(): Term | null {
    const {scanner, vocabulary} = this;
    return scanner.attempt(() => {
      const yarnIndex =
        this.hasStitches && scanner.acceptWord('join') ? vocabulary.yarns.readYarn(scanner) : null;
      const join = yarnIndex === null ? null : readJoin(scanner, vocabulary.names, true);
      if (join) this.yarnIndex = yarnIndex!;
      return join;
    });
  }

  private readSkip(): Term[] | null {
    const {scanner} = this;
    if (!scanner.accept(SKIP_VERB)) return null;
    if (scanner.accept(LIST_START)) return this.readSkippedList();
    scanner.acceptWord('a');
    const where = readNounPhrase(scanner, this.vocabulary.names);
    if (!where || where.count === 'all' || where.target.kind === 'groupCenter') return null;
    scanner.accept(FROM_THE_HOOK);
    const isFirst = where.position === 'first' && !this.hasStitches && where.target.kind !== 'space';
    this.motifs.lastTermCount = 1;
    return [{kind: 'skip', count: where.count, target: isFirst ? {kind: 'first'} : where.target}];
  }

  /** Reads the rest of "skip next (dc, ch 1, dc)". */
  private readSkippedList(): Term[] | null {
    const list = this.motifs.readList();
    if (!list || !this.scanner.acceptWord(']') || list.some(({kind}) => kind === 'group')) return null;
    const count = list.reduce((sum, term) => sum + ('count' in term ? term.count : 0), 0);
    return [{kind: 'skip', count, target: {kind: 'next'}}];
  }

  /** Reads the "**" of "..., ending last rep at **". */
  private readLastPassEnd(): Term[] | null {
    const {scanner} = this;
    const stars = scanner.peek();
    const laterWords =
      stars.length > 1 ? joinWords(scanner.tokens.slice(scanner.index, scanner.index + MAX_PASS_LENGTH)) : '';
    const isEnd = LAST_PASS_REFERENCE.findIn(laterWords)?.includes(`${stars} `) ?? false;
    if (isEnd) scanner.index++;
    return isEnd ? [{kind: 'lastPassEnd'}] : null;
  }

  /** Reads a loop or a yarn that applies to the stitches after it. */
  private readScope(): Term[] | null {
    const {scanner} = this;
    return (
      scanner.attempt(() => {
        const followsSeparator = /^[,;.[*]/.test(scanner.peek(-1));
        const loop = followsSeparator ? readLoop(scanner) : null;
        if (!loop || !PUNCTUATION.test(scanner.peek()) || !this.hasLaterStitch()) return null;
        scanner.acceptWord(':');
        this.loop = loop;
        return [];
      }) ?? this.readYarnChange()
    );
  }

  readYarnChange(): Term[] | null {
    const {scanner} = this;
    return scanner.attempt(() => {
      const followsSeparator = /^(?:[,;.[*]|and|then)/.test(scanner.peek(-1));
      const [bracket, verb] = scanner.accept(YARN_CHANGE)!;
      const isChange = verb.endsWith('to') || (followsSeparator && (bracket || verb) !== '');
      const yarnIndex = isChange ? this.vocabulary.yarns.readYarn(scanner) : null;
      scanner.accept(IN_LAST_STITCH);
      if (yarnIndex === null || (bracket && !scanner.acceptWord(']'))) return null;
      if (!verb.endsWith('to') && !this.hasLaterStitch()) return null;
      scanner.acceptWord(':');
      this.yarnIndex = yarnIndex;
      return [];
    });
  }

  hasLaterStitch(): boolean {
    const {scanner} = this;
    const startIndex = scanner.index;
    while (PUNCTUATION.test(scanner.peek()) && !isAtPrintedCount(scanner)) scanner.index++;
    const terms = readChainCount(scanner) === null ? this.motifs.readStitches() : [];
    scanner.index = startIndex;
    return terms !== null && (terms.length === 0 || flattenTerms(terms).some(isStitchTerm));
  }

  private setYarn(terms: Term[]): Term[] {
    const {yarnIndex} = this;
    if (yarnIndex === undefined) return terms;
    return mapTerms(terms, term =>
      isStitchTerm(term) || term.kind === 'chain' ? {yarnIndex, ...term} : term,
    );
  }
}
