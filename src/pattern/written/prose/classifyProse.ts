import type {ReaderContext, Statement} from '../statements/statement';
import {judgeProse, mayAffectLaterRows, worksStitches, type Phase, type Verdict} from './remarks';

const MAX_INTRODUCTION_LENGTH = 12;
const CHOICES = [{value: 'instruction'}, {value: 'remark'}];

/** Replaces each 'prose' statement, and each heading that introduces no work. It yields after each one. */
export function* classifyProse(
  parsed: readonly Statement[],
  {grammar, questions}: ReaderContext,
): Generator<void, Statement[]> {
  const statements = demoteDescriptions(
    parsed.map(statement =>
      mayBeProse(statement) && grammar.isRemark?.(statement.tokens)
        ? {...statement, kind: 'remark'}
        : statement,
    ),
  );
  const lastWorkIndex = statements.findLastIndex(({kind}) => kind === 'work' || kind === 'ending');
  const firstEndingIndex = statements.findIndex(({kind}) => kind === 'ending');
  const result: Statement[] = [];
  let phase: Phase = 'outside';
  let rowIndex = -1;
  for (const [index, statement] of statements.entries()) {
    const {kind, tokens, isInline, isClause} = statement;
    if (!isInline) rowIndex = -1;
    const previous = result.at(-1);
    // Stitches that are added to unread ones are not the part's whole count.
    if (kind === 'foundation' && isInline && previous?.kind === 'unknown' && worksStitches(previous.tokens)) {
      result.push({kind: 'unknown', isWithinWork: phase !== 'outside', tokens, isInline, isClause});
      continue;
    }
    if (kind === 'foundation') phase = 'opening';
    if (kind === 'work') phase = 'rows';
    // Without a bind-off, the work is taken to end at the first heading after the last row.
    if (kind === 'ending' || (index > lastWorkIndex && kind === 'heading')) phase = 'outside';
    if (kind === 'work' || kind === 'ending')
      rowIndex = kind === 'work' && statement.label && statement.source?.kind === 'stitches' ? index : -1;
    if (kind !== 'prose' && (kind !== 'heading' || index === 0 || introducesWork(statements, index))) {
      result.push(statement);
      continue;
    }

    const isRowTail = isClause && statements[index - 1].kind === 'work';
    const label = kind === 'prose' ? (statement.label ?? null) : null;
    let verdict: Verdict = judgeProse(
      tokens,
      isRowTail ? 'rowTail' : phase === 'rows' && index > lastWorkIndex && rowIndex < 0 ? 'afterRows' : phase,
    );
    const isBetweenParts =
      phase === 'outside' && firstEndingIndex >= 0 && index > firstEndingIndex && index < lastWorkIndex;
    if (verdict === 'remark' && isBetweenParts && worksStitches(tokens)) verdict = 'doubtful';
    if (verdict === 'doubtful')
      verdict = (questions.ask({kind: 'remark', tokens, choices: CHOICES}) as Verdict | null) ?? verdict;
    // A later clause of a sentence, or a later sentence of a row's paragraph, may change that row.
    const affectedIndex = isRowTail ? index - 1 : rowIndex;
    // While a question is open, the rows keep their stitches unless the words could invalidate them.
    if (verdict === 'remark' || (verdict === 'doubtful' && !isRowTail && !mayAffectLaterRows(tokens))) {
      result.push({...statement, kind: 'remark'});
    } else if (
      affectedIndex < 0 &&
      phase !== 'outside' &&
      (verdict === 'work' || (label && verdict === 'instruction'))
    ) {
      result.push({...statement, kind: 'work', label, source: null});
    } else {
      if (affectedIndex >= 0)
        result[affectedIndex] = {...result[affectedIndex], isSuspended: true} as Statement;
      result.push({
        ...statement,
        kind: 'unknown',
        isWithinWork: phase !== 'outside',
        isAsked: verdict === 'doubtful',
      });
    }
    yield;
  }
  return result;
}

/** "Finish stuffing the head" also reads as a verb and the name of a stitch pattern. */
function mayBeProse(statement: Statement): boolean {
  if (statement.kind !== 'work') return statement.kind === 'prose';
  const {label, source} = statement;
  if (label?.numbers.length && !label.isListItem) return false;
  return !source || source.kind === 'named' || (source.kind === 'numbers' && Boolean(source.name));
}

function introducesWork(statements: readonly Statement[], headingIndex: number): boolean {
  const heading = statements[headingIndex];
  if (heading.kind === 'heading' && heading.copyCount) return true;
  const next = statements
    .slice(headingIndex + 1, headingIndex + MAX_INTRODUCTION_LENGTH)
    .find(({kind}) => kind === 'heading' || kind === 'work' || kind === 'foundation' || kind === 'ending');
  return (
    next?.kind === 'work' ||
    next?.kind === 'foundation' ||
    (next?.kind === 'ending' && heading.kind === 'heading' && /finish|off$|up$/.test(heading.key))
  );
}

/**
 * Before the first foundation or labeled row, and after the last bind-off, words such as "knit" and "cast on"
 * describe the pattern. So does a foundation that no row follows.
 */
function demoteDescriptions(statements: readonly Statement[]): Statement[] {
  const isStart = (statement: Statement): boolean =>
    (statement.kind === 'foundation' && statement.foundation.stitchCount !== null) ||
    (statement.kind === 'work' && statement.label !== null);
  const hasFoundation = statements.some(statement => statement.kind === 'foundation' && isStart(statement));
  const startIndex = hasFoundation ? statements.findIndex(isStart) : 0;
  const lastWorkIndex = statements.findLastIndex(({kind}) => kind === 'work');
  const lastStartIndex = statements.slice(0, lastWorkIndex + 1).findLastIndex(isStart);
  const endIndex = statements.findIndex(
    ({kind}, index) => kind === 'ending' && lastStartIndex >= 0 && index > lastStartIndex,
  );
  return statements.map((statement, index) => {
    const {kind, tokens, isClause, isInline} = statement;
    const isOutside =
      index < startIndex ||
      (kind === 'work' && endIndex >= 0 && index > endIndex) ||
      (kind === 'foundation' && index > lastWorkIndex && lastWorkIndex >= 0);
    if (!isOutside || !/^(?:work|ending|foundation|count)$/.test(kind)) return statement;
    // "Garter stitch: knit every row" is a definition.
    const isDefinition =
      isInline &&
      statements[index - 1].kind === 'heading' &&
      kind === 'work' &&
      statement.openness === 'implicit';
    return isDefinition ? {kind: 'detail', tokens, isInline} : {kind: 'prose', tokens, isClause, isInline};
  });
}
