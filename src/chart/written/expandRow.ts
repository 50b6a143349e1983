import {MAX_CHART_WIDTH} from '../limits';
import {CONSUMED_COUNTS} from '../operations';
import {getConsumedCount} from '../validation';
import {WrittenPatternError, type Location} from './problems';
import type {FillExtent, RepeatTerm, StitchTerm, Term} from './syntax';

/** Returns one term per stitch, in working order, for a row that starts with `availableCount` stitches. */
export function expandRow(terms: Term[], availableCount: number, location: Location): StitchTerm[] {
  const stitches: StitchTerm[] = [];
  terms.forEach((term, index) => {
    if (term.kind === 'repeat' && term.extent.kind === 'fill') {
      const remainingCount = availableCount - sumConsumedCounts(stitches);
      const laterCount = getFixedConsumedCount(terms.slice(index + 1));
      const count = getFillCount(term, term.extent, remainingCount, laterCount, location);
      appendRepeat(stitches, term, count, location);
    } else {
      appendTerm(stitches, term, location);
    }
  });
  const consumedCount = sumConsumedCounts(stitches);
  if (consumedCount !== availableCount) {
    throw new WrittenPatternError({
      ...location,
      kind: 'countMismatch',
      actual: consumedCount,
      expected: availableCount,
    });
  }
  return stitches;
}

/** Returns NaN when the count depends on the number of stitches on the needle. */
export function getFixedConsumedCount(terms: Term[]): number {
  let consumedCount = 0;
  for (const term of terms) {
    if (term.kind === 'stitch') consumedCount += CONSUMED_COUNTS[term.operation] * term.count;
    if (term.kind !== 'repeat') continue;
    if (term.extent.kind === 'fill') return NaN;
    consumedCount += getFixedConsumedCount(term.terms) * term.extent.count + getLastPassDifference(term);
  }
  return consumedCount;
}

function getFillCount(
  term: RepeatTerm,
  {reservedCount, allowedCounts}: FillExtent,
  remainingCount: number,
  laterCount: number,
  {rowNumber}: Location,
): number {
  const location = {rowNumber, range: term.range};
  const unitCount = getFixedConsumedCount(term.terms);
  const spanCount = remainingCount - (reservedCount ?? laterCount) - getLastPassDifference(term);
  if (!(unitCount > 0) || Number.isNaN(spanCount)) {
    throw new WrittenPatternError({...location, kind: 'ambiguousRepeat'});
  }
  const count = spanCount / unitCount;
  // "Knit to end" may find no stitch left, as in the last row of a decreasing piece.
  const minCount = unitCount === 1 ? 0 : 1;
  if (!Number.isInteger(count) || count < minCount || allowedCounts?.includes(count) === false) {
    throw new WrittenPatternError({
      ...location,
      kind: 'repeatMismatch',
      actual: unitCount,
      expected: Math.max(spanCount, 0),
    });
  }
  return count;
}

function getLastPassDifference({terms, lastStitch}: RepeatTerm): number {
  return lastStitch ? getFixedConsumedCount([lastStitch]) - getFixedConsumedCount(terms.slice(-1)) : 0;
}

function appendTerm(stitches: StitchTerm[], term: Term, location: Location): void {
  if (term.kind === 'stitch') {
    if (stitches.length + term.count > MAX_CHART_WIDTH) {
      throw new WrittenPatternError({...location, kind: 'tooWide', expected: MAX_CHART_WIDTH});
    }
    for (let index = 0; index < term.count; index++) stitches.push(term);
  } else if (term.kind === 'repeat') {
    if (term.extent.kind === 'fill') {
      throw new WrittenPatternError({...location, range: term.range, kind: 'ambiguousRepeat'});
    }
    appendRepeat(stitches, term, term.extent.count, location);
  }
}

function appendRepeat(
  stitches: StitchTerm[],
  {terms, lastStitch}: RepeatTerm,
  count: number,
  location: Location,
): void {
  const initialLength = stitches.length;
  for (let passIndex = 0; passIndex < count; passIndex++) {
    const passTerms = lastStitch && passIndex === count - 1 ? [...terms.slice(0, -1), lastStitch] : terms;
    for (const term of passTerms) appendTerm(stitches, term, location);
    // A repeat of markers alone never reaches the width limit that bounds this loop.
    if (stitches.length === initialLength) return;
  }
}

function sumConsumedCounts(stitches: StitchTerm[]): number {
  return getConsumedCount(stitches.map(({operation}) => operation));
}
