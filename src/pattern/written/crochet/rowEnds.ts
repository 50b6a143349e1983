// Rewrites the first and last terms of a row where its other words give them a different meaning.
import {CROCHET_STITCHES} from '../../crochet/registry';
import {isStitchTerm, isTargetedTerm} from '../../crochet/termQueries';
import type {GroupTerm, Term} from '../../terms';
import {isFill} from '../row/termBuilders';
import {SAME_TARGET} from './termBuilders';

/** Gives the first stitch its chain, after "starting in the 2nd ch" or "skip 3 ch". */
export function startOnChain(terms: Term[], ordinal: number): Term[] {
  const [first, ...rest] = terms;
  if (first.kind === 'group') return [...startOnChain(first.terms, ordinal), dropPass(first), ...rest];
  if (!isStitchTerm(first)) return terms;
  return [
    {...first, count: 1, target: {kind: 'chainFromHook', ordinal}},
    ...(first.count > 1 ? [{...first, count: first.count - 1}] : []),
    ...rest,
  ];
}

/** Applies "omitting the last 2 sc" to the repeat that ends `terms`. Returns null if that has fewer final stitches. */
export function omitLastStitches(terms: readonly Term[], stitchCount: number): Term[] | null {
  const group = terms.at(-1);
  const last = group?.kind === 'group' ? group.terms.at(-1) : undefined;
  if (group?.kind !== 'group' || !last || !isStitchTerm(last) || last.count < stitchCount) return null;
  const shortPass = [...group.terms.slice(0, -1), {...last, count: last.count - stitchCount}];
  if (group.extent.kind === 'times') return [...terms.slice(0, -1), dropPass(group), ...shortPass];
  return [
    ...terms.slice(0, -1),
    {...group, terms: [...shortPass, {kind: 'lastPassEnd'}, {...last, count: stitchCount}]},
  ];
}

/** Applies "increasing in every 3rd st" to the plain fill that ends `terms`. Returns null if there is none. */
export function increaseAtInterval(terms: readonly Term[], interval: number): Term[] | null {
  const fill = terms.at(-1);
  if (!fill || !isFill(fill) || fill.terms.length > 1 || !isStitchTerm(fill.terms[0])) return null;
  const [stitch] = fill.terms;
  return [
    ...terms.slice(0, -1),
    {
      ...fill,
      terms: [
        {...stitch, count: interval},
        {...stitch, target: SAME_TARGET},
      ],
    },
  ];
}

/** Stands for "then from * to ** once" until `expandShortPasses` replaces it. */
export const SHORT_PASS: Term = {kind: 'lastPassEnd'};

/** Writes out the part of a counted repeat that precedes its "**". Returns null if a short pass has no such repeat. */
export function expandShortPasses(terms: readonly Term[]): Term[] | null {
  const expanded: Term[] = [];
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    if (term.kind === 'lastPassEnd') return null;
    const endIndex = term.kind === 'group' ? term.terms.findIndex(({kind}) => kind === 'lastPassEnd') : -1;
    const isExtra = endIndex >= 0 && terms[index + 1] === SHORT_PASS;
    if (isExtra) index++;
    if (term.kind !== 'group' || endIndex < 0 || term.extent.kind !== 'times') expanded.push(term);
    else expanded.push(isExtra ? term : dropPass(term), ...term.terms.slice(0, endIndex));
  }
  return expanded;
}

/** "Sc around, sl st" and "ch 2, dc in first sc" join a round. `isJoinImplied` joins any other open round. */
export function closeRound(terms: Term[], isJoinImplied: boolean): Term[] {
  if (terms.some(({kind}) => kind === 'join')) return terms;
  const index = terms.findLastIndex(term => term.kind === 'group' || isTargetedTerm(term));
  const last = terms[index];
  const fill = terms[index - 1];
  const followsFill =
    fill?.kind === 'group' && fill.extent.kind === 'toEnd' && fill.extent.reservedCount === 0;
  if (
    isStitchTerm(last) &&
    last.stitchId === 'sl st' &&
    last.count === 1 &&
    (last.target.kind === 'turningChain' || (followsFill && last.target.kind === 'stitch'))
  ) {
    return terms.map(term => (term === last ? {kind: 'join'} : term));
  }
  const stitchId = isStitchTerm(last) && CROCHET_STITCHES[last.stitchId].baseId;
  if (stitchId && terms[index - 1]?.kind === 'chain' && /^(?:first|turningChain)$/.test(last.target.kind)) {
    return terms.map(term => (term === last ? {kind: 'join', stitchId} : term));
  }
  return isJoinImplied ? [...terms.slice(0, index + 1), {kind: 'join'}, ...terms.slice(index + 1)] : terms;
}

function dropPass(group: GroupTerm): GroupTerm {
  const {extent} = group;
  return extent.kind === 'times'
    ? {...group, extent: {...extent, count: Math.max(extent.count - 1, 0)}}
    : group;
}

/** "Sc to last 2 sts, turn" leaves those stitches unworked. */
export function leaveReserved(terms: Term[]): Term[] {
  const last = terms.findLast(term => term.kind === 'group' || isTargetedTerm(term));
  const isShort = last?.kind === 'group' && last.extent.kind === 'toEnd' && last.extent.reservedCount > 0;
  return isShort && terms.some(({kind}) => kind === 'turn' || kind === 'join')
    ? [...terms, {kind: 'leaveRest'}]
    : terms;
}
