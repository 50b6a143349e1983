import type {Row} from '../../model';
import {formatRowStitches} from '../../rowNotation';
import type {WorkedRow} from '../../workedRows';
import type {Candidate} from '../grammar';
import type {Choice} from '../reading';

export interface CandidateJudge {
  hasUkTerms?: boolean;
  /** Works a row where the candidates would be worked. */
  preview(row: Row): WorkedRow[];
  /** Returns the value that the user chose, or null. */
  ask(choices: Choice[]): string | null;
}

const MAX_CHOICE_COUNT = 6;

/** Returns `base` with the terms that the live and printed counts select, or that the user does. */
export function chooseCandidate(base: Row, candidates: readonly Candidate[], judge: CandidateJudge): Row {
  if (candidates.length <= 1) return {...base, terms: candidates[0]?.terms ?? null};
  const evaluate = (isFallback: boolean): {row: Row; worked: WorkedRow[]; index: number}[] =>
    candidates.flatMap(({terms, isFallback: isCandidateFallback = false}, index) => {
      const row = {...base, terms};
      return isCandidateFallback === isFallback ? [{row, worked: judge.preview(row), index}] : [];
    });
  const fitsExactly = ({worked}: {worked: WorkedRow[]}): boolean => worked.every(({problem}) => !problem);
  const fitsStitches = ({worked}: {worked: WorkedRow[]}): boolean =>
    worked.every(({problem}) => !problem || problem.kind === 'printedCountMismatch');

  const likely = evaluate(false);
  let fitting = likely.filter(fitsExactly);
  if (fitting.length === 0) {
    const fallbacks = evaluate(true);
    fitting = [
      fallbacks.filter(fitsExactly),
      likely.filter(fitsStitches),
      fallbacks.filter(fitsStitches),
      [...likely, ...fallbacks].slice(0, 1),
    ].find(list => list.length > 0)!;
  }
  // Without live stitches the row shows none, so there is nothing to ask.
  if (fitting.length === 1 || !fitting.every(({worked}) => worked[0]?.stitches)) return fitting[0].row;

  const labels = fitting.map(({worked}) =>
    formatRowStitches(worked[0].stitches!, {
      language: 'en',
      shouldGroupRepeats: true,
      hasUkTerms: judge.hasUkTerms,
    }),
  );
  const choices = fitting
    .map(({index}, position) => ({value: String(index), label: labels[position]}))
    .filter(({label}, position) => labels.indexOf(label) === position);
  const answer = choices.length === 1 ? choices[0].value : judge.ask(choices.slice(0, MAX_CHOICE_COUNT));
  return fitting.find(({index}) => String(index) === answer)?.row ?? {...base, terms: null};
}
