import type {Problem} from './problems';
import type {Statement, Term, TextRange} from './syntax';

const ROW_KINDS: readonly Statement['kind'][] = ['rowDefinition', 'rowReference', 'rowRepeat', 'plainRows'];
const MAX_HEADING_WORD_COUNT = 3;
const MAX_STITCH_NAME_LENGTH = 30;

/** Returns the problems that do not depend on stitch counts, in text order. */
export function checkStatements(statements: Statement[], text: string): Problem[] {
  const rowFlags = statements.map(({kind}) => ROW_KINDS.includes(kind));
  const firstRowIndex = rowFlags.indexOf(true);
  const lastRowIndex = rowFlags.lastIndexOf(true);
  const castOn = statements.find(statement => statement.kind === 'castOn');
  const bindOffIndex = statements.findIndex(({kind}, index) => kind === 'bindOff' && index > lastRowIndex);
  const startIndex = castOn ? Math.min(statements.indexOf(castOn), firstRowIndex) : firstRowIndex;
  const endIndex = bindOffIndex < 0 ? statements.length : bindOffIndex;

  const problems = statements.flatMap((statement, index): Problem[] => {
    const {range} = statement;
    if (statement.kind === 'round') return [{kind: 'unsupportedRound', range}];
    if (statement.kind === 'rowDefinition')
      return checkTerms(statement.terms, statement.numbers[0]?.first, text);
    const isWithinWork = firstRowIndex >= 0 && index > startIndex && index < endIndex;
    const isBetweenRows = index > firstRowIndex && index < lastRowIndex;
    const isUnreadable =
      (statement.kind === 'castOn' &&
        ((isWithinWork && index > firstRowIndex) || statement.count !== castOn?.count)) ||
      (statement.kind === 'bindOff' && isBetweenRows) ||
      (statement.kind === 'prose' && isWithinWork && statement.isInstruction) ||
      (statement.kind === 'prose' && isBetweenRows && !isHeadingOrAside(range, text));
    return isUnreadable ? [{kind: 'unreadableText', range}] : [];
  });
  return problems.length === 0 && firstRowIndex < 0 ? [{kind: 'noRows'}] : problems;
}

function checkTerms(terms: Term[], rowNumber: number | undefined, text: string): Problem[] {
  const problems: Problem[] = [];
  terms.forEach((term, index) => {
    if (term.kind === 'stitch' || term.kind === 'asTheyAppear') return;
    if (term.kind !== 'repeat') {
      problems.push({kind: term.kind, rowNumber, range: extendToPhrase(term.range, text)});
    } else if (term.isStartImplicit && index > 0) {
      problems.push({
        kind: 'ambiguousRepeat',
        rowNumber,
        range: {...term.range, start: terms[index - 1].range.start},
      });
    } else if (term.lastStitch && !canReplaceLastTerm(term.terms, term.lastStitch)) {
      problems.push({kind: 'ambiguousRepeat', rowNumber, range: term.range});
    } else {
      checkTerms(term.terms, rowNumber, text).forEach(problem => problems.push(problem));
    }
  });
  return problems;
}

function canReplaceLastTerm(terms: Term[], replacement: Term): boolean {
  const lastTerm = terms[terms.length - 1];
  return (
    lastTerm?.kind === 'stitch' &&
    replacement.kind === 'stitch' &&
    lastTerm.operation === replacement.operation
  );
}

/** The grammar reads "k1 tbl" as a stitch and an unsupported word; a message quotes both. */
function extendToPhrase({start, end}: TextRange, text: string): TextRange {
  const precedingText = text.slice(Math.max(0, start - MAX_STITCH_NAME_LENGTH), start);
  return {start: start - (/[^,;:.*([{\n]*$/.exec(precedingText)?.[0].length ?? 0), end};
}

function isHeadingOrAside({start, end}: TextRange, text: string): boolean {
  const words = text.slice(start, end);
  const isShortLine = text[start - 1] === '\n' && words.split(' ').length <= MAX_HEADING_WORD_COUNT;
  return isShortLine || /^(\(\D*\)|\D*:)$/.test(words);
}
