import type {Section} from '../../model';
import {createNumberChoices, type Questions} from '../Questions';
import type {Statement, WorkStatement} from '../statements/statement';
import type {StepList} from './StepList';

interface RowCountOptions {
  steps: StepList;
  questions: Questions;
  section: Section;
  /** The number of the section's rows that were written out before the repeat. */
  writtenCount: number;
  /** The numbers of further rows that the statement may mean. */
  rowCounts: number[];
  passLength: number;
  /** The author's number for the section's first row. */
  firstNumber: number | null;
}

/** Returns the section's total of rows. The next row's number or a printed count decides before the user is asked. */
export function chooseRowCount(
  {tokens, printedCount}: WorkStatement,
  next: Statement | undefined,
  options: RowCountOptions,
): number {
  const {steps, questions, section, writtenCount, passLength, firstNumber} = options;
  const totals = options.rowCounts.map(count => count + writtenCount);
  if (totals.length === 1) return totals[0];
  const nextNumber = next?.kind === 'work' ? next.label?.numbers[0] : undefined;
  const byNumber = totals.filter(total => firstNumber !== null && firstNumber + total === nextNumber);
  const byCount = totals.filter(
    rowCount =>
      printedCount !== undefined &&
      rowCount > 0 &&
      steps.preview({...section, repeat: {kind: 'counted', rowCount}}).pop()?.stitchCount === printedCount,
  );
  const decided = [byNumber, byCount].find(list => list.length === 1);
  if (decided) return decided[0];
  const unit = passLength > 1 && totals.every(total => total % passLength === 0) ? passLength : 1;
  const choices = createNumberChoices(totals.map(total => total / unit));
  return (
    Number(
      questions.ask({kind: unit === 1 ? 'rowCount' : 'passCount', tokens, choices}) ?? choices[0].value,
    ) * unit
  );
}
