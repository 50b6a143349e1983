import type {StitchId} from '../../stitches';
import type {GroupTerm, StitchTerm, Term} from '../../terms';
import type {Fill} from './fills';

export type FillTerm = GroupTerm & {extent: Fill};

export function createStitch(stitchId: StitchId, count: number | string = 1): StitchTerm {
  return {kind: 'stitch', stitchId, count: Number(count)};
}

export function repeatTimes(terms: Term[], count: number): GroupTerm {
  return {kind: 'group', terms, extent: {kind: 'times', count}};
}

export function repeatToEnd(terms: Term[], fields: Partial<Fill> = {}): FillTerm {
  return {kind: 'group', terms, extent: {kind: 'toEnd', reservedCount: 0, ...fields}};
}

export function isFill(term: Term): term is FillTerm {
  return term.kind === 'group' && term.extent.kind !== 'times';
}

/** True for a repeat that leaves no stitch of the row. */
export function reachesEnd(term: Term): boolean {
  return isFill(term) && term.extent.kind === 'toEnd' && term.extent.reservedCount === 0;
}

/** Returns a copy of `terms` with each stitch, at any depth, replaced. */
export function mapStitches(terms: readonly Term[], replace: (stitch: StitchTerm) => Term): Term[] {
  return terms.map(term => {
    if (term.kind === 'group') return {...term, terms: mapStitches(term.terms, replace)};
    return term.kind === 'stitch' ? replace(term) : term;
  });
}
