import type {CraftReader, Grammar, GrammarContext, RowReading} from '../grammar';
import {repeatToEnd} from '../row/termBuilders';
import {readLabel} from '../statements/labels';
import {phrase} from '../text/Phrase';
import {Scanner} from '../text/Scanner';
import {joinWords} from '../text/tokens';
import {createWordSet} from '../text/vocabulary';
import {NO_EFFECT} from './actions';
import {readChainNote} from './chainNotes';
import {CommentedRowReader} from './CommentedRowReader';
import type {Vocabulary} from './CrochetStitchReader';
import {defineStitch} from './definitions';
import {readFoundationChain, readRing, readRingJoin, skipOtherStart} from './foundations';
import {BASIC, CLUSTER, IN, POST_STITCH, TURNING_CHAIN, TURNING_CHAIN_TOP} from './fragments';
import {readStitchCount} from './printedCounts';
import {RowReader} from './RowReader';
import {normalizeLine} from './spelling';
import {readRowRules} from './standingRules';
import {StitchNames} from './StitchNames';
import {createStitch} from './termBuilders';
import {detectUkTerms} from './terminology';
import {TurningChains} from './TurningChains';
import {continuesRow} from './wrappedRows';

const MAX_LABEL_LENGTH = 14;
const BASIC_WORDS = new RegExp(`\\b${BASIC}\\b`, 'g');
const TEXTURE = phrase`blo|flo|(front|back) loop|sp|${CLUSTER}|${POST_STITCH}`;
const INCREASE_WORDS = phrase`inc|2 ${BASIC} ${IN}`;
const STITCH_IN_TURNING_CHAIN = phrase`${BASIC} ${IN} (${TURNING_CHAIN_TOP}|${TURNING_CHAIN})`;
const ENDING = phrase`(fasten|finish|tie|bind|cast|end|break|knot) -? off (the? yarn)?|(fasten|end) &($)|fo|f / o|(cut|break) (the|your)? (yarn|thread)`;
/** It smooths the step at a spiral's end, and makes no row. */
const FINAL_SLIP_STITCH = phrase`(work|make)? (a|1)? slst ((${IN}|to) the? next (st|${BASIC})?)? (to (finish|close|end))? &($|(,|;|and|then)+ (fasten|finish|fo|cut|tie|leave))`;
const GATHERING = phrase`~ .? ~ .? ~ (close (up? the|remaining)? (hole|opening|gap)|(hole|opening) (closed|shut)|through ~ (remaining|last) ~ (st|loop|round) ~ pull)`;

export const crochetReader: CraftReader = {
  cueWords: createWordSet('sc dc hdc tr htr dtr ch chs chain crochet hook treble slst mr fpdc bpdc blo'),
  normalizeLine,
  createGrammar,
};

function createGrammar(context: GrammarContext): Grammar {
  const {lines, yarns, questions} = context;
  const words = lines.map(joinWords).join('. ');
  const hasUkTerms = detectUkTerms(words, context);
  const yarnsByOffset = new Map<number, number | null>();
  const vocabulary: Vocabulary = {
    names: new StitchNames(hasUkTerms ?? false, questions),
    yarns,
    namesIncreases: INCREASE_WORDS.findIn(words) !== null,
    getUnnamedYarn(offset) {
      if (!yarnsByOffset.has(offset)) yarnsByOffset.set(offset, yarns.addUnnamedYarn());
      return yarnsByOffset.get(offset) ?? null;
    },
  };
  const turningChains = new TurningChains(questions, STITCH_IN_TURNING_CHAIN.findIn(words) !== null);
  const rows = new RowReader(vocabulary, turningChains, context.text);
  const commentedRows = new CommentedRowReader(rows, vocabulary.names, questions);
  return {
    craft: 'crochet',
    evenRow: createEvenRow(words, vocabulary.names),
    readRow(scanner) {
      const isLabeled = followsLabel(scanner);
      const reading = commentedRows.readRow(scanner, isLabeled);
      if (reading && hasUkTerms === null) return {...reading, listCandidates: () => null};
      return reading && !isLabeled ? requireFit(reading) : reading;
    },
    readFoundation(scanner) {
      const startIndex = scanner.index;
      const chain = rows.findUnworkedChain(scanner);
      const foundation =
        (chain && readRingJoin(scanner, chain)) ?? readRing(scanner) ?? readFoundationChain(scanner);
      if (foundation) rows.endRows(scanner.sliceFrom(startIndex), foundation);
      return foundation;
    },
    readEnding(scanner) {
      const startIndex = scanner.index;
      if (!scanner.accept(ENDING)) return null;
      rows.endRows(scanner.sliceFrom(startIndex));
      return {isGathered: scanner.isAt(GATHERING)};
    },
    readFabric: () => null,
    readStandingRule(scanner) {
      const note = readChainNote(scanner, vocabulary.names);
      if (note) turningChains.addNote(note);
      const rules = note ? null : readRowRules(scanner);
      if (rules) rows.rules = {...rows.rules, ...rules};
      return (
        note !== null ||
        rules !== null ||
        skipOtherStart(scanner) ||
        rows.readDetachedJoin(scanner) ||
        rows.readDetachedOpening(scanner) ||
        (scanner.accept(NO_EFFECT) ?? scanner.accept(FINAL_SLIP_STITCH)) !== null
      );
    },
    readStitchCount,
    continuesRow,
    define: (name, meaning) => defineStitch(name, meaning, vocabulary),
    getModelFields: () => (hasUkTerms ? {hasUkTerms} : {}),
  };
}

function followsLabel({tokens, index}: Scanner): boolean {
  return (
    index > 0 && index <= MAX_LABEL_LENGTH && readLabel(new Scanner(tokens.slice(0, index + 1))) !== null
  );
}

/** Stitches without a label or a printed count are a row only if they fit. Otherwise they may be a strap or a seam. */
function requireFit(reading: RowReading): RowReading {
  return {
    ...reading,
    listCandidates(state) {
      const candidates = reading.listCandidates(state);
      const isChecked = state.stitchCount !== null && state.printedCount === null;
      return isChecked && candidates?.every(({terms}) => !state.fits(terms)) ? [] : candidates;
    },
  };
}

/** "Work even" continues the text's only basic stitch, or else that of the last row without shaping. */
function createEvenRow(words: string, names: StitchNames): RowReading {
  const stitchIds = [...new Set(words.match(BASIC_WORDS))].flatMap(word => names.findBasicId(word) ?? []);
  const candidates = stitchIds.map(stitchId => ({terms: [repeatToEnd([createStitch(stitchId)])]}));
  const hasTexture = TEXTURE.findIn(words) !== null;
  return {
    listCandidates: ({isEstablished}) =>
      candidates.filter(({terms}) => !hasTexture && (stitchIds.length === 1 || isEstablished(terms))),
  };
}
