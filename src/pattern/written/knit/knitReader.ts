import type {Term} from '../../terms';
import type {Candidate, CraftReader, Grammar, GrammarContext, RowReading} from '../grammar';
import {readCandidates} from '../row/Decisions';
import {SequenceParser} from '../row/SequenceParser';
import {createStitch, isFill, repeatToEnd} from '../row/termBuilders';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import type {Token} from '../text/tokens';
import {createWordSet} from '../text/vocabulary';
import {Abbreviations} from './Abbreviations';
import {readBindOff, readCastOn} from './castOn';
import {defineStitch} from './definitions';
import {EVEN_ROW, readFabric} from './fabrics';
import {KnitStitchReader, type KnitVocabulary} from './KnitStitchReader';
import {readShapingRow} from './shaping';
import {readSelvedgeRule, readSlipRule, type Selvedge} from './standingRules';

const STITCH_COUNT = phrase`# (total|live)? st`;
const ONLY_EDGE_WORK = phrase`(bo|(bind|cast) off) !(the? (next|first)? N|, (k|p) N)`;
const MAX_RIB_WIDTH = 4;

export const knitReader: CraftReader = {
  cueWords: createWordSet('k p cast co ssk kfb bind garter stockinette knitting'),
  createGrammar: context => new KnitGrammar(context),
};

class KnitGrammar implements Grammar {
  readonly craft = 'knit';
  readonly evenRow = EVEN_ROW;
  readonly readFoundation = readCastOn;
  readonly readEnding = readBindOff;
  readonly readFabric = readFabric;
  // Both are replaced and never changed, since a row is parsed again after later rules have been read.
  private vocabulary: KnitVocabulary;
  private selvedge: Selvedge | null = null;

  constructor({yarns}: GrammarContext) {
    this.vocabulary = {definitions: new Abbreviations(), slipStyle: {}, yarns};
  }

  readRow(scanner: Scanner): RowReading | null {
    const {vocabulary, selvedge} = this;
    if (scanner.isAt(ONLY_EDGE_WORK)) return null;
    let nextYarnIndex: number | undefined;
    const reading =
      readShapingRow(scanner) ??
      readCandidates(scanner, decisions => {
        const stitches = new KnitStitchReader(scanner, decisions, vocabulary);
        const terms = new SequenceParser(scanner, decisions, stitches).readRow();
        nextYarnIndex = stitches.yarnIndex;
        return terms?.some(term => term.kind === 'stitch' || term.kind === 'group') ? terms : null;
      });
    if (!reading) return null;
    return {
      nextYarnIndex,
      listCandidates: state =>
        reading
          .listCandidates(state)
          ?.flatMap(addImplicitRepeat)
          .flatMap(candidate =>
            selvedge && !state.isCircular ? applySelvedge(candidate, selvedge) : candidate,
          ) ?? null,
    };
  }

  readStandingRule(scanner: Scanner): boolean {
    const slipStyle = readSlipRule(scanner);
    const selvedge = slipStyle ? null : readSelvedgeRule(scanner);
    if (slipStyle) this.vocabulary = {...this.vocabulary, slipStyle};
    if (selvedge) this.selvedge = {...this.selvedge, ...selvedge};
    return Boolean(slipStyle ?? selvedge);
  }

  readStitchCount(scanner: Scanner): number | null {
    const captures = scanner.accept(STITCH_COUNT);
    return captures && Number(captures[0]);
  }

  define(name: readonly Token[], meaning: readonly Token[]): boolean {
    return defineStitch(name, meaning, this.vocabulary);
  }
}

/** "k1, p1" on 8 stitches repeats across the row. Only a rib may stop within a pass. */
function addImplicitRepeat(candidate: Candidate): Candidate[] {
  const {terms} = candidate;
  const isPlain = (term: Term, maxCount: number): boolean =>
    term.kind === 'stitch' && term.stitchId.length === 1 && term.count <= maxCount;
  if (terms.some(term => term.kind === 'group') || (terms.length === 1 && isPlain(terms[0], Infinity)))
    return [candidate];
  const allowsPartialPass = terms.length === 2 && terms.every(term => isPlain(term, MAX_RIB_WIDTH));
  return [
    candidate,
    {terms: [...terms, ...terms, repeatToEnd(terms, {allowsPartialPass})], isFallback: true},
  ];
}

/** The selvedge replaces the row's own edge stitches, unless the row leaves exactly those stitches out. */
function applySelvedge(
  {terms, isFallback}: Candidate,
  {firstStitchIds = [], lastStitchIds = []}: Selvedge,
): Candidate[] {
  const innerTerms = terms.map(term =>
    isFill(term) && term.extent.kind === 'toEnd'
      ? repeatToEnd(term.terms, {
          ...term.extent,
          reservedCount: term.extent.reservedCount + lastStitchIds.length,
        })
      : term,
  );
  return [
    {terms: [{kind: 'selvedge', firstStitchIds, lastStitchIds}, ...terms], isFallback},
    {
      terms: [
        ...firstStitchIds.map(id => createStitch(id)),
        ...innerTerms,
        ...lastStitchIds.map(id => createStitch(id)),
      ],
      isFallback: true,
    },
  ];
}
