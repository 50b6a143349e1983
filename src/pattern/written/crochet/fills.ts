// Where a row's repeats end when their words leave it to the stitches around them.
import {flattenTerms, isStitchTerm} from '../../crochet/termQueries';
import type {Target} from '../../crochet/terms';
import type {GroupTerm, Term} from '../../terms';
import {isFill} from '../row/termBuilders';
import {listTargets, mapTargets, NEXT_STITCH} from './termBuilders';

/** In "dc in each dc across, shell in corner sp" the fill ends at that space. A repeat's last fill leads to its first term. */
export function boundFills(writtenTerms: readonly Term[], isRepeated = false): Term[] {
  const terms = interleaveFills(writtenTerms);
  return terms.map((term, index) => {
    if (term.kind !== 'group') return term;
    // Within a repeat, "the first st" is the first of each pass.
    const passTerms = mapTargets(term.terms, target => (target.kind === 'first' ? NEXT_STITCH : target));
    const group = {...term, terms: boundFills(passTerms, true)};
    if (term.extent.kind !== 'toEnd') return group;
    const {reservedCount} = term.extent;
    group.extent = {kind: 'toEnd', reservedCount};
    const later = flattenTerms([...terms.slice(index + 1), ...(isRepeated ? terms.slice(0, index) : [])]);
    const next = later.find(isStitchTerm)?.target;
    if (next?.kind !== 'space') return group;
    const ownSpaces = listTargets(term.terms).filter(({kind}) => kind !== 'stitch' && kind !== 'same');
    if (next.isCorner && !ownSpaces.some(target => target.kind === 'space' && target.isCorner))
      return {...group, extent: {reservedCount, kind: 'toCorner'}};
    return ownSpaces.length === 0 && term.terms.length === 1
      ? {...group, extent: {reservedCount, kind: 'toSpace'}}
      : group;
  });
}

/** "Sc in each dc and 2 sc in each sp around" alternates between its two fills as their targets come. */
function interleaveFills(terms: readonly Term[]): readonly Term[] {
  const getFillTarget = (term?: Term): Target | undefined =>
    term && isFill(term) && term.extent.kind === 'toEnd' ? listTargets(term.terms)[0] : undefined;
  const index = terms.findIndex(
    (term, offset) =>
      /^(?:stitch|next)/.test(getFillTarget(term)?.kind ?? '') &&
      getFillTarget(terms[offset + 1])?.kind === 'space',
  );
  if (index < 0) return terms;
  const [stitches, spaces] = terms.slice(index) as GroupTerm[];
  const space = getFillTarget(spaces);
  const run: Term = {
    ...stitches,
    extent: {kind: space?.kind === 'space' && space.isCorner ? 'toCorner' : 'toSpace', reservedCount: 0},
  };
  return [
    ...terms.slice(0, index),
    {...spaces, terms: [run, ...spaces.terms]},
    stitches,
    ...terms.slice(index + 2),
  ];
}
