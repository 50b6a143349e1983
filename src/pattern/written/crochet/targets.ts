// The words after a stitch's name that say where it goes: "in each of the next 3 dc".
import type {Loop, Target} from '../../crochet/terms';
import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';
import {
  BASIC,
  CLUSTER,
  FIRST,
  FROM_HOOK,
  IN,
  OF_PREVIOUS_ROW,
  ORDINAL,
  parseOrdinal,
  POST_STITCH,
  SHELL,
  SIZED_CHAIN,
  TURNING_CHAIN,
  TURNING_CHAIN_TOP,
} from './fragments';
import {skipCaption} from './captions';
import {readLoop} from './loops';
import type {StitchNames} from './StitchNames';
import {NEXT_STITCH} from './termBuilders';

export interface TargetPhrase {
  target: Target;
  /** The number of consecutive targets; 'all' for "each st". */
  count: number | 'all';
  position?: 'first' | 'last';
  loop?: Loop;
  isMagicRing?: boolean;
  /** "Between the next 2 sts" is the gap after one more stitch. */
  skipsFirst?: boolean;
  /** "Each of the next 2" leaves no doubt that a stitch count applies to each target. */
  isDistributed?: boolean;
  /** "2nd st from hook" may or may not count the turning chain. */
  countsStitches?: boolean;
}

const STITCH = `(st|${BASIC}|${POST_STITCH})`;
const CHAIN_SPACE = `((${SIZED_CHAIN} -?)? corner? sp|${SIZED_CHAIN} -? (loop|gap|arch))`;
const ANY_NOUN = `(${CHAIN_SPACE}|${STITCH}|ch|place|spot|hole|gap|loop|corner)`;
const AS_JOIN = `((as|where|that|of|with) (the|your|you|just|last|${FIRST}|beginning|starting|turning)* (join|joined|joining (slst|st)?|slst|${SIZED_CHAIN}|${STITCH}) (made|worked)?)`;
const GROUP = `((N -? ${BASIC} -?)? (${SHELL}|group))`;
const SIDE = `((the|each|this|entire|whole|all|N|first|next|other|left|right|top|bottom|long|short|side|outer)* (side|sides|edge|edges) (of (the|your)? WORD)?)`;

const PLACE_WORD = `(!(and|then|working|having|with|making|placing|join|slst|turn|ch|until|N? ${STITCH}) (WORD|N))`;

const createRule = (source: string, target: Target, fields?: Partial<TargetPhrase>): Rule<TargetPhrase> => [
  phrase`${source}`,
  () => ({target, count: 1, ...fields}),
];

/** Targets that bring their own preposition. */
const PREPOSITION_RULES: Rule<TargetPhrase>[] = [
  createRule(
    `over the? (next|first) (${CHAIN_SPACE} and (next|last) ${STITCH}|${STITCH} and next? ${CHAIN_SPACE})`,
    {kind: 'stitchOrSpace'},
  ),
  createRule('mr|ring', {kind: 'ring'}, {isMagicRing: true}),
  createRule(
    `(${IN}|around|across) (the|each|all|st|of|N)* ((${FIRST}|second|other|N th) (leg|piece)|leg N)
      |(${IN}|around) (WORD|- N)+ N (row|rows|round|rounds) (below|down)|evenly spaced? (all? (across|around|along|down|up) ${PLACE_WORD}*)?|all? (across|around|along|down|up) ${SIDE} evenly?|all? around (the|your|entire|whole|outside|of)+ (blanket|cloth|dishcloth|washcloth|scarf|square|afghan)
      |${IN} (the? (end|ends|side) of (each|every|the) (row|rows)|(each|every) row -? end?) ((across|around|along|down|up) ${SIDE}?)?`,
    {kind: 'fabricEdge'},
  ),
  [
    phrase`(${IN} the? {next|each|} (sp|gap)?)? between {the? (next|first|any) 2|each|the|} (st|posts|${BASIC}) !(-? (${SHELL}|${CLUSTER}|group)|and)`,
    words => ({
      target: {kind: 'gap'},
      count: words.includes('each') ? 'all' : 1,
      skipsFirst: words[1].endsWith('2'),
    }),
  ],
  [
    phrase`(${IN} the? {next|each|} (sp|gap)?)? between (the|next|each|first|last|2)* ((N -?)? ${BASIC} -?)? (${SHELL}|${CLUSTER}|group) st?`,
    ([word]) => ({target: {kind: 'groupGap'}, count: word === 'each' ? 'all' : 1}),
  ],
];

/** Targets that are not "the next ..." of a noun. */
const UNIQUE_RULES: Rule<TargetPhrase>[] = [
  createRule(`the? (same ch as|ch where) the? ${FIRST} N? ${BASIC} (was? (made|worked))?`, {kind: 'last'}),
  createRule(`(the|a|an|your)? (mr|mc)`, {kind: 'ring'}, {isMagicRing: true}),
  createRule(
    `(the? (center|middle) of)? (the|a|your|this)? (center|same|${SIZED_CHAIN})? (ring|circle)|the (center !(of|WORD)|loop)`,
    {kind: 'ring'},
  ),
  [
    phrase`the? {${ORDINAL}} ({ch} st? ${FROM_HOOK}?|${STITCH}? ${FROM_HOOK}|${STITCH}) !(of|sp|-? N sp)`,
    ([ordinal, chain]) => ({
      target: {kind: 'chainFromHook', ordinal: parseOrdinal(ordinal)},
      count: 1,
      countsStitches: !chain,
    }),
  ],
  createRule(
    `(the|that|this)? same (${ANY_NOUN}? ${AS_JOIN}|${FIRST}? (${STITCH}|place|spot|ch !(-? N? sp)))|the? (st at the?)? base of the? (${TURNING_CHAIN}|${SIZED_CHAIN})|the? (joining (st|slst)|join|slst !(WORD))`,
    {kind: 'same'},
  ),
  createRule(`((the|that|this)? same|this|that) (corner? ${CHAIN_SPACE}|corner|loop|gap|hole)`, {
    kind: 'sameSpace',
  }),
  createRule('the? same !(WORD)', {kind: 'same'}),
  createRule(`!(the? ${FIRST}) ${TURNING_CHAIN} -? (sp|loop)`, {kind: 'turningSpace'}),
  [
    phrase`&({${ORDINAL}}|the {${ORDINAL}}|) (${TURNING_CHAIN_TOP}|!(the? ${FIRST}) ${TURNING_CHAIN}) !(-? N? sp)`,
    ([first, second]) => ({
      target:
        first || second
          ? {kind: 'turningChain', ordinal: parseOrdinal(first || second)}
          : {kind: 'turningChain'},
      count: 1,
    }),
  ],
  createRule(
    `the? ((center|middle) (${CHAIN_SPACE}|${STITCH})?|${CHAIN_SPACE}) (of|in) (the|next|each|last|first)* (${GROUP}|N ${BASIC})|the? (3 th|third) ${STITCH} of (the|next|last)* 5 -? ${BASIC} ${GROUP}?
      |the? (next|last|${FIRST}) ${SHELL} ${CHAIN_SPACE}?`,
    {kind: 'groupCenter'},
  ),
];

const PREPOSITION = phrase`{around} (the? (front|back)? (post|posts) of)? &(the? (next|each|${FIRST}|last|same|joining|${POST_STITCH}))|${IN}|to &(each|every)|over|across &(the? (next|${FIRST}|last))|&(the? (next|each|${FIRST}|last|same) !(row|round))`;
const DETERMINER = phrase`(the? top of)? {each|every|all|} (1? of)? (the|your)? {next|following|${FIRST}|last|final|remaining|rest of the|any|} (# !(-? ch -? (sp|loop)) (- &(st))?)? {remaining?}`;
const OF_ROW = phrase`(of each st)? ${OF_PREVIOUS_ROW}?`;

const OTHER_NOUN = phrase`row|rows|round|rounds|color|yarn|side|end`;

const NOUN_RULES: Rule<Target>[] = [
  [phrase`(free|unused)? loop of the? (foundation|starting)? ch`, () => ({kind: 'chain'})],
  [
    phrase`${STITCH} (and|or|/) (${IN}? each)? ${CHAIN_SPACE}|${CHAIN_SPACE} (and|or|/) (${IN}? each)? ${STITCH} !(${IN}|N)`,
    () => ({kind: 'stitchOrSpace'}),
  ],
  [
    phrase`${STITCH} (and|or|/) (${IN}? each)? ch !(-? N)|ch (and|or|/) (${IN}? each)? ${STITCH} !(${IN}|N)`,
    () => ({kind: 'next'}),
  ],
  [
    phrase`corner (${CHAIN_SPACE}|${STITCH})?|${SIZED_CHAIN} corner sp?`,
    () => ({kind: 'space', isCorner: true}),
  ],
  [
    phrase`{${CHAIN_SPACE}|ch - N !(st|${BASIC})|loop|gap sp?|arch}`,
    ([words]) =>
      /\d/.test(words) ? {kind: 'space', chainCount: Number(/\d+/.exec(words)![0])} : {kind: 'space'},
  ],
  [phrase`(foundation|starting|base)? ch st?`, () => ({kind: 'chain'})],
  [phrase`(N -? ${BASIC})? ${CLUSTER} st?`, () => ({kind: 'stitch', type: 'cluster'})],
  [phrase`${SHELL}`, () => ({kind: 'groupCenter'})],
  [phrase`slst`, () => ({kind: 'stitch', type: 'sl st'})],
  [phrase`st|${POST_STITCH}`, () => NEXT_STITCH],
];

export function readTarget(scanner: Scanner, names: StitchNames): TargetPhrase | null {
  return (
    scanner.acceptRule(PREPOSITION_RULES) ??
    scanner.attempt(() => {
      const leadingLoop = readLoop(scanner);
      const preposition = leadingLoop && scanner.acceptWord('of') ? [''] : scanner.accept(PREPOSITION);
      const result = preposition && (readUniqueTarget(scanner) ?? readNounPhrase(scanner, names));
      if (!result) return null;
      skipCaption(scanner);
      scanner.accept(OF_ROW);
      return {...result, loop: leadingLoop ?? readLoop(scanner) ?? undefined};
    })
  );
}

function readUniqueTarget(scanner: Scanner): TargetPhrase | null {
  return scanner.attempt(() => {
    const result = scanner.acceptRule(UNIQUE_RULES);
    return result?.target.kind === 'chainFromHook' && result.target.ordinal < 2 ? null : result;
  });
}

/** Reads "the next 3 dc", "each ch-2 sp" or "last st". */
export function readNounPhrase(scanner: Scanner, names: StitchNames): TargetPhrase | null {
  return scanner.attempt(() => {
    const [each, determiner, number] = scanner.accept(DETERMINER)!;
    const noun = scanner.acceptRule(NOUN_RULES) ?? readStitchType(scanner, names);
    if (!noun && ((!number && !determiner && !each) || scanner.isAt(OTHER_NOUN))) return null;
    const isAll =
      !number && (/^re/.test(determiner) || (each !== '' && !/^(?:first|last|1 th)$/.test(determiner)));
    const position = /^(?:first|1 )/.test(determiner)
      ? 'first'
      : /^(?:last|final)$/.test(determiner)
        ? 'last'
        : undefined;
    return {
      target: noun ?? NEXT_STITCH,
      count: isAll ? 'all' : Number(number || 1),
      position,
      isDistributed: each !== '',
    };
  });
}

function readStitchType(scanner: Scanner, names: StitchNames): Target | null {
  const type = names.readBasic(scanner);
  return type && {kind: 'stitch', type};
}
