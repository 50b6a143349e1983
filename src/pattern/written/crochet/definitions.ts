// A pattern's own stitches: "Shell: 5 dc in same st", or a bobble spelled out loop by loop.
import {findCompoundId, type BasicStitchId} from '../../crochet/registry';
import type {Term} from '../../terms';
import {Decisions} from '../row/Decisions';
import {phrase} from '../text/Phrase';
import {Scanner} from '../text/Scanner';
import {joinWords, type Token} from '../text/tokens';
import type {Vocabulary} from './CrochetStitchReader';
import {BASIC, CLUSTER, FIRST, FROM_HOOK, IN, ORDINAL, POST_STITCH, SHELL} from './fragments';
import {MotifReader} from './MotifReader';
import {createChain, createPicot, createStitch} from './termBuilders';

/** Names whose meaning no pattern changes. */
const STANDARD_NAME = phrase`(${BASIC} (N tog|inc|dec)?|${POST_STITCH}|(front|back) post ${BASIC}?|slst|ch (-? N? sp)?|sp|skip|mr|blo|flo|bl|fl|(front|back) loop only?
  |(inv|invisible) dec|invdec|st|fo|yo|yoh|yrh|tch|tog|fp|bp) st? $`;
const SHAPING_NAME = phrase`(inc|dec) $`;
const SPECIAL_NAME = phrase`${CLUSTER}|${SHELL}|picot|WORD -? st $`;

const LEAD = phrase`((WORD (- WORD)? WORD? WORD?) (:|=|-|,))? (work|make|do)?`;
const PLACE = `(st|sp|ch|place|ring)`;
const ONE_TARGET = phrase`(all|worked)* (${IN} (the|a|1|same|next|indicated|specified|designated|given)+ ${PLACE} ((or|/) ${PLACE})? (indicated|specified)?)? ((-|,|[) ~ made ]?)? $`;
const PICOT = phrase`ch # (,|and|then)* slst (${IN}|to) the? (${FIRST} ch|${ORDINAL} ch ${FROM_HOOK})`;
const POPCORN = phrase`# {${BASIC}} ~ (drop|remove|take)`;

const INSERTION = /\binsert|\bhook (?:in|into|through) /;
const YARN_OVER = /\b(?:yo|yoh|yrh|yarn over|yarn round)\b/;
const DOUBLE_YARN_OVER = /\b(?:yo|yoh|yrh|yarn over)(?: hook)? (?:\] )?(?:twice|2 times)/;
const PARTIAL_DRAW = /through (?:the )?(?:first )?2 /;
const LOOP_COUNT =
  /through (?:all )?(?:the )?(?:remaining )?([3-9]|1\d) |([3-9]|1\d) loop (?:remaining )?on (?:the |your )?hook/g;
const SAME_TARGET = /\bsame (?:st|sp|space|place)/;
const SEVERAL_TARGETS = /\bnext .*\b(?:next|times|twice|repeat)\b|\bnext \d+ /;

/** Records a glossary entry. Returns false if `name` is not a stitch's. */
export function defineStitch(
  name: readonly Token[],
  meaning: readonly Token[],
  vocabulary: Vocabulary,
): boolean {
  const nameWords = joinWords(name);
  const words = joinWords(meaning);
  if (STANDARD_NAME.matchAt(nameWords)) return !/^\d/.test(words) || /tog|inc/.test(nameWords);
  const motif = readListedMotif(new Scanner(meaning), vocabulary) ?? readSpelledMotif(words, vocabulary);
  const isShaping = SHAPING_NAME.matchAt(nameWords) !== null;
  const isStitch =
    INSERTION.test(words) ||
    (SPECIAL_NAME.findIn(nameWords) !== null && !/^(?:special|basic|the) /.test(nameWords));
  // "Cl = cluster" only spells out the name.
  if (motif || (isStitch && !isShaping && meaning.length > 3))
    vocabulary.names.define(
      name.map(({word}) => word),
      motif,
    );
  return motif !== null || isShaping || isStitch;
}

function readListedMotif(scanner: Scanner, vocabulary: Vocabulary): Term[] | null {
  const readList = (): Term[] | null => {
    const isBracketed = scanner.acceptWord('[');
    const startIndex = scanner.index;
    const single = vocabulary.names.readMotif(scanner);
    if (single && scanner.isAtSentenceEnd)
      return /inc|dec/.test(scanner.tokens[startIndex].word) ? null : single;
    scanner.index = startIndex;
    const motif = new MotifReader(scanner, new Decisions(), vocabulary).readList();
    const hasTarget = isBracketed ? scanner.acceptWord(']') : !scanner.isAtSentenceEnd;
    return hasTarget && scanner.accept(ONE_TARGET) ? motif : null;
  };
  const motif = scanner.attempt(readList) ?? (scanner.accept(LEAD) && readList());
  return motif?.length && scanner.index >= scanner.tokens.length - 1 ? motif : null;
}

/** The yarn overs before the first insertion give the post, and the loops of the last draw the number of posts. */
function readSpelledMotif(words: string, {names}: Vocabulary): Term[] | null {
  const picot = PICOT.matchAt(words);
  if (picot) return createPicot(Number(picot[1]));
  const popcorn = POPCORN.findIn(words);
  const popcornBaseId = popcorn && names.findBasicId(popcorn[2].trimEnd());
  if (popcornBaseId) return createMotif(findCompoundId('popcorn', popcornBaseId, Number(popcorn[1])));

  const insertionIndex = words.search(INSERTION);
  const loopCount = Math.max(
    0,
    ...Array.from(words.matchAll(LOOP_COUNT), match => Number(match[1] ?? match[2])),
  );
  if (insertionIndex < 0 || /\b(?:post|skip|sk|below|eye)\b/.test(words)) return null;
  const baseId = findPost(words.slice(0, insertionIndex), PARTIAL_DRAW.test(words));
  const isSpread = SEVERAL_TARGETS.test(words) && !SAME_TARGET.test(words);
  const motif = createMotif(
    findCompoundId(isSpread ? 'decrease' : 'cluster', baseId, (loopCount - 1) / (baseId === 'hdc' ? 2 : 1)),
  );
  const chainCount = /^ch (\d) /.exec(words)?.[1];
  // The words do not say on which stitch the chain of a beginning decrease stands.
  if (chainCount && isSpread) return null;
  return motif && chainCount ? [createChain(chainCount), ...motif] : motif;
}

function findPost(wordsBeforeInsertion: string, hasPartialDraw: boolean): BasicStitchId {
  if (DOUBLE_YARN_OVER.test(wordsBeforeInsertion)) return 'tr';
  if (!YARN_OVER.test(wordsBeforeInsertion)) return 'sc';
  return hasPartialDraw ? 'dc' : 'hdc';
}

function createMotif(stitchId: ReturnType<typeof findCompoundId>): Term[] | null {
  return stitchId && [createStitch(stitchId)];
}
