import type {Interpreter, RowContext, RowResult} from '../interpreter';
import type {GroupTerm, Term} from '../terms';
import {encodeEdge, isFlatEdge, LOOSE_CHAIN, UNKNOWN_STITCH} from './edge';
import {CROCHET_STITCHES} from './registry';
import {RowEvaluator, type FillPlan, type FillRun} from './RowEvaluator';
import {flattenTerms, isStitchTerm} from './termQueries';

/** Bounds the evaluations of one row. A row needs about one for each of its fills. */
const MAX_ATTEMPT_COUNT = 40;
/** The most passes that the last fill gives up for the terms after it. */
const MAX_RELEASED_PASS_COUNT = 12;

const MAX_RESULT_COUNT = 1000;

/** The reader works a row several times to choose its meaning, and again after each edit of the text. */
const resultsByKey = new Map<string, RowResult>();

export const crochetInterpreter: Interpreter = {
  createFoundationEdge({kind, stitchCount}) {
    if (kind === 'magicRing') return encodeEdge({kind, codes: ''});
    if (kind === 'chain')
      return encodeEdge({kind: 'open', isTurned: true, codes: LOOSE_CHAIN.repeat(stitchCount)});
    return encodeEdge({
      kind: kind === 'chainRing' ? kind : 'counted',
      codes: UNKNOWN_STITCH.repeat(stitchCount),
    });
  },
  createCountedEdge: stitchCount => encodeEdge({kind: 'counted', codes: UNKNOWN_STITCH.repeat(stitchCount)}),
  workRow(terms, context) {
    const key = JSON.stringify([terms, context]);
    const result = resultsByKey.get(key) ?? workRow(terms, context);
    if (resultsByKey.size >= MAX_RESULT_COUNT) resultsByKey.clear();
    resultsByKey.set(key, result);
    return result;
  },
};

interface Attempt {
  result: RowResult;
  fill: FillRun | null;
}

/** Each fill takes as many whole passes as find their targets. If the row then misfits, the last fill is varied. */
function workRow(terms: readonly Term[], context: RowContext): RowResult {
  const evaluatePlan = (plan: FillPlan): Attempt => {
    const evaluator = new RowEvaluator(terms, context, plan);
    return {result: evaluator.evaluateRow(), fill: evaluator.lastFill};
  };
  if (isEdging(terms, context)) return {stitches: null, problem: null};
  const passLimits: (number | undefined)[] = [];
  let {result, fill} = evaluatePlan({passLimits});
  for (let count = 0; fill && count < MAX_ATTEMPT_COUNT; count++) {
    const needsShortPass =
      passLimits[fill.index] === undefined && fill.group.terms.some(({kind}) => kind === 'lastPassEnd');
    if (!fill.isInterrupted && !needsShortPass) break;
    passLimits[fill.index] = fill.passCount + Number(needsShortPass && fill.isInterrupted);
    ({result, fill} = evaluatePlan({passLimits}));
  }
  if (!result.problem || !fill) return result;
  for (const plan of listOtherPlans(passLimits, fill, context.isCircular)) {
    const other = evaluatePlan(plan).result;
    if (other.stitches) return other;
  }
  return result;
}

/** An edging runs along row ends, as a round after flat rows does, so the maker decides its stitch count. */
function isEdging(terms: readonly Term[], {edge, isCircular}: RowContext): boolean {
  return (
    (isCircular && isFlatEdge(edge)) ||
    flattenTerms(terms).some(term => 'target' in term && term.target.kind === 'fabricEdge')
  );
}

function listOtherPlans(
  passLimits: FillPlan['passLimits'],
  {index, group, passCount}: FillRun,
  isCircular: boolean,
): FillPlan[] {
  const limitPasses = (limit: number): FillPlan => ({
    passLimits: Object.assign([...passLimits], {[index]: limit}),
  });
  const releasedCount = Math.min(passCount - 1, MAX_RELEASED_PASS_COUNT);
  const plans = Array.from({length: releasedCount}, (_, offset) => limitPasses(passCount - 1 - offset));
  if (passCount > 0 && allowsPartialPass(group, isCircular))
    plans.push({...limitPasses(passCount + 1), partialIndex: index});
  return plans;
}

/**
 * A texture such as "sc, dc" may stop anywhere, and in a round of lace the join replaces the last stitch. Shaping
 * that does not come out even is the author's error.
 */
function allowsPartialPass({terms, extent}: GroupTerm, isCircular: boolean): boolean {
  if (extent.kind !== 'times' && extent.allowsPartialPass) return true;
  const flatTerms = flattenTerms(terms);
  const hasShaping = flatTerms
    .filter(isStitchTerm)
    .some(({stitchId, target}) => target.kind === 'same' || CROCHET_STITCHES[stitchId].targetCount > 1);
  return !hasShaping || (isCircular && flatTerms.some(({kind}) => kind === 'skip'));
}
