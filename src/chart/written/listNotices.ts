import type {Notice} from './problems';
import {isIndefiniteRepeat, type Statement, type Term} from './syntax';

/** Lists the parts of the text that the chart does not show, in text order. */
export function listNotices(statements: Statement[]): Notice[] {
  return mergeGlossaryEntries(statements).flatMap((statement): Notice[] => {
    const {range} = statement;
    if (statement.kind === 'rowDefinition') return listAsides(statement.terms);
    if (statement.kind === 'prose' && statement.role !== 'multiple') return [{kind: 'skippedText', range}];
    return isIndefiniteRepeat(statement) ? [{kind: 'chartedOnce', range}] : [];
  });
}

function listAsides(terms: Term[]): Notice[] {
  return terms.flatMap((term): Notice[] => {
    if (term.kind === 'repeat') return listAsides(term.terms);
    return term.kind === 'aside' ? [{kind: 'skippedText', range: term.range}] : [];
  });
}

/** Joins each run of glossary entries, so that a long glossary does not hide the other notices. */
function mergeGlossaryEntries(statements: Statement[]): Statement[] {
  const merged: Statement[] = [];
  for (const statement of statements) {
    const previous = merged[merged.length - 1];
    if (isGlossaryEntry(statement) && isGlossaryEntry(previous)) {
      merged[merged.length - 1] = {...previous, range: {...previous.range, end: statement.range.end}};
    } else {
      merged.push(statement);
    }
  }
  return merged;
}

function isGlossaryEntry(statement: Statement | undefined): boolean {
  return statement?.kind === 'prose' && statement.role === 'glossary';
}
