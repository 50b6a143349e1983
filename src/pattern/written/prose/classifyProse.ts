import type {Statement} from '../statements/statement';
import {isRemark, isWorkInstruction} from './remarks';

/** Replaces each 'prose' statement, and each heading that introduces no work. It yields after each one. */
export function* classifyProse(parsed: readonly Statement[]): Generator<void, Statement[]> {
  const statements = demotePreamble(parsed);
  const lastWorkIndex = statements.findLastIndex(({kind}) => kind === 'work' || kind === 'ending');
  const hasEnding = statements[lastWorkIndex]?.kind === 'ending';
  const result: Statement[] = [];
  let isWithinWork = false;
  let inlineRowIndex = -1;
  for (const [index, statement] of statements.entries()) {
    const {kind, tokens, isInline} = statement;
    if (!isInline) inlineRowIndex = -1;
    if (kind === 'foundation' || kind === 'work') isWithinWork = true;
    // Without a bind-off, the work is taken to end at the first heading after the last row.
    if (kind === 'ending' || (!hasEnding && index > lastWorkIndex && kind === 'heading'))
      isWithinWork = false;
    if (kind === 'work')
      inlineRowIndex = statement.label && statement.source?.kind === 'stitches' ? index : -1;

    if (kind !== 'prose' && (kind !== 'heading' || index === 0 || introducesWork(statements, index))) {
      result.push(statement);
    } else if (
      isRemark(tokens, isWithinWork && !(kind === 'heading' && statements[index + 1]?.kind === 'heading'))
    ) {
      result.push({...statement, kind: 'remark'});
    } else if (inlineRowIndex >= 0) {
      // A later sentence of a row's paragraph may change that row.
      result[inlineRowIndex] = {...result[inlineRowIndex], source: null} as Statement;
      result.push({...statement, kind: 'unknown', isWithinWork});
    } else {
      const label = kind === 'prose' ? (statement.label ?? null) : null;
      const isRow = label !== null || (isWithinWork && isWorkInstruction(tokens));
      result.push(
        isRow
          ? {...statement, kind: 'work', label, source: null}
          : {...statement, kind: 'unknown', isWithinWork},
      );
    }
    if (kind === 'prose') yield;
  }
  return result;
}

const MAX_INTRODUCTION_LENGTH = 12;

function introducesWork(statements: readonly Statement[], headingIndex: number): boolean {
  const heading = statements[headingIndex];
  if (heading.kind === 'heading' && heading.copyCount) return true;
  const next = statements
    .slice(headingIndex + 1, headingIndex + MAX_INTRODUCTION_LENGTH)
    .find(({kind}) => kind === 'heading' || kind === 'work' || kind === 'foundation' || kind === 'ending');
  return next?.kind === 'work' || next?.kind === 'foundation';
}

/** Before the first foundation or labeled row, words such as "knit" and "bind off" describe the pattern. */
function demotePreamble(statements: readonly Statement[]): Statement[] {
  const foundationIndex = statements.findIndex(
    statement => statement.kind === 'foundation' && statement.foundation.stitchCount !== null,
  );
  const labelIndex = statements.findIndex(statement => statement.kind === 'work' && statement.label !== null);
  const endIndex = labelIndex < 0 ? foundationIndex : Math.min(foundationIndex, labelIndex);
  return statements.map((statement, index) => {
    const {kind, tokens, isClause, isInline} = statement;
    if (index >= endIndex || !/^(?:work|ending|foundation|count)$/.test(kind)) return statement;
    // "Garter stitch: knit every row" is a definition.
    const isDefinition = isInline && statements[index - 1].kind === 'heading';
    return isDefinition && kind === 'work' ? statement : {kind: 'prose', tokens, isClause, isInline};
  });
}
