import type {Row} from '../../model';
import type {Problem} from '../reading';
import {getRange, type Token} from '../text/tokens';

type Tokens = readonly Token[];
type ProblemFields = Problem extends infer Each
  ? Each extends Problem
    ? Omit<Each, 'range'>
    : never
  : never;

/** What building a part shows about its statements, each identified by its tokens. */
export class Findings {
  readonly notUnderstood = new Set<Tokens>();
  /** The first problem of each statement. */
  readonly problems = new Map<Tokens, Problem>();
  /** The stitch count after each statement was first worked. */
  readonly stitchCounts = new Map<Tokens, number | null>();
  readonly statementsByRow = new Map<Row, Tokens>();

  addProblem(tokens: Tokens, fields: ProblemFields): void {
    if (!this.problems.has(tokens)) this.problems.set(tokens, {...fields, range: getRange(tokens)});
  }
}
