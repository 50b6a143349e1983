import {MAX_CHART_WIDTH} from '../limits';
import {checkStatements} from './checkStatements';
import {parse} from './generated/grammar';
import {lowerAsciiLetters} from './normalizeText';
import {WrittenPatternError, type Problem} from './problems';
import type {Statement, TextRange} from './syntax';

const MAX_STATEMENT_COUNT = 500;
const MAX_PROBLEM_COUNT = 10;

/** `text` is normalized. Parsing stops at the first limit that it exceeds, so bad text is refused quickly. */
export function parseStatements(text: string): {statements: Statement[]; problems: Problem[]} {
  try {
    const statements = parse(lowerAsciiLetters(text), {
      statementLimit: MAX_STATEMENT_COUNT + 1,
      problemLimit: MAX_PROBLEM_COUNT,
      rejectLongRow,
    });
    const problems: Problem[] =
      statements.length > MAX_STATEMENT_COUNT
        ? [{kind: 'tooManySentences', expected: MAX_STATEMENT_COUNT}]
        : checkStatements(statements, text).slice(0, MAX_PROBLEM_COUNT);
    return {statements, problems};
  } catch (error) {
    if (error instanceof WrittenPatternError) return {statements: [], problems: [error.problem]};
    throw error;
  }
}

function rejectLongRow(range: TextRange): never {
  throw new WrittenPatternError({kind: 'tooWide', expected: MAX_CHART_WIDTH, range});
}
