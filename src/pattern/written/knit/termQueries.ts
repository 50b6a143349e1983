import {KNIT_STITCHES, type KnitStitch, type KnitStitchId} from '../../knit/registry';
import type {StitchTerm, Term} from '../../terms';

export function getStitch({stitchId}: StitchTerm): KnitStitch {
  return KNIT_STITCHES[stitchId as KnitStitchId];
}

/** Returns the number of live stitches that `terms` use, or null if that is not fixed. */
export function countConsumed(terms: readonly Term[]): number | null {
  let total = 0;
  for (const term of terms) {
    if (term.kind === 'stitch') total += term.count * getStitch(term).consumedCount;
    if (term.kind === 'asItAppears') total++;
    if (term.kind !== 'group') continue;
    const count = countConsumed(term.terms);
    if (count === null || term.extent.kind !== 'times') return null;
    total += count * term.extent.count;
  }
  return total;
}
