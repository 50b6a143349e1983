import type {Candidate, RowReading} from '../grammar';
import {createStitch, isFill, mapStitches, repeatToEnd} from '../row/termBuilders';
import type {Selvedge} from './standingRules';

/** Applies a standing rule for the edge stitches to a row. A round has no edges. */
export function addSelvedge(reading: RowReading, selvedge: Selvedge | null): RowReading {
  if (!selvedge) return reading;
  return {
    ...reading,
    listCandidates: state =>
      reading
        .listCandidates(state)
        ?.flatMap(candidate => (state.isCircular ? candidate : applySelvedge(candidate, selvedge))) ?? null,
  };
}

/** The selvedge replaces the row's own edge stitches, unless the row leaves exactly those stitches out. */
function applySelvedge({terms, isFallback}: Candidate, selvedge: Selvedge): Candidate[] {
  const stitchIds: string[] = [];
  mapStitches(terms, stitch => {
    stitchIds.push(stitch.stitchId);
    return stitch;
  });
  const firstStitchIds = selvedge.listFirstStitchIds?.(stitchIds[0] === 'p') ?? [];
  const lastStitchIds = selvedge.listLastStitchIds?.(stitchIds.at(-1) === 'p') ?? [];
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
