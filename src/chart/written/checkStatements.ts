import {CONSUMED_COUNTS} from '../operations';
import type {Problem} from './problems';
import {isIndefiniteRepeat, type ProseStatement, type Statement, type Term, type TextRange} from './syntax';

const ROW_KINDS: readonly Statement['kind'][] = ['rowDefinition', 'rowReference', 'rowRepeat', 'plainRows'];
const MAX_HEADING_WORD_COUNT = 3;
const MAX_STITCH_NAME_LENGTH = 30;

/** Returns the problems that do not depend on stitch counts, in text order. */
export function checkStatements(statements: Statement[], text: string): Problem[] {
  const rowFlags = statements.map(({kind}) => ROW_KINDS.includes(kind));
  const firstRowIndex = rowFlags.indexOf(true);
  const lastRowIndex = rowFlags.lastIndexOf(true);
  const castOn = statements.find(statement => statement.kind === 'castOn');
  const startIndex = castOn ? Math.min(statements.indexOf(castOn), firstRowIndex) : firstRowIndex;
  const bindOffIndex = statements.findIndex(({kind}, index) => kind === 'bindOff' && index > lastRowIndex);
  const endIndex = bindOffIndex < 0 ? statements.length : bindOffIndex;

  function isUnreadable(statement: Statement, index: number): boolean {
    const isWithinWork = firstRowIndex >= 0 && index > startIndex && index < endIndex;
    const isBetweenRows = index > firstRowIndex && index < lastRowIndex;
    if (statement.kind === 'castOn')
      return (isWithinWork && index > firstRowIndex) || statement.count !== castOn?.count;
    if (statement.kind === 'bindOff') return isBetweenRows;
    if (statement.kind !== 'prose') return false;
    if (isQualifier(statement, statements[index - 1], text)) return true;
    const {role, multiple, range} = statement;
    if (isBetweenRows) return role === 'instruction' || (role !== 'remark' && !isHeadingOrAside(range, text));
    if (!isWithinWork || role !== 'instruction' || multiple) return false;
    // After "Repeat to the desired length", only further stitches could belong in the chart.
    const isAfterOpenEnd = index > lastRowIndex && isIndefiniteRepeat(statements[lastRowIndex]);
    return !isAfterOpenEnd || /\b[kp]\d/i.test(text.slice(range.start, range.end));
  }

  const problems = statements.flatMap((statement, index): Problem[] => {
    const {range} = statement;
    if (statement.kind === 'round') return [{kind: 'unsupportedRound', range}];
    if (statement.kind === 'rowDefinition')
      return removeDuplicates(checkTerms(statement.terms, statement.numbers[0]?.first, text), text);
    return isUnreadable(statement, index) ? [{kind: 'unreadableText', range}] : [];
  });
  return problems.length === 0 && firstRowIndex < 0 ? [{kind: 'noRows'}] : problems;
}

function checkTerms(terms: Term[], rowNumber: number | undefined, text: string): Problem[] {
  const problems: Problem[] = [];
  terms.forEach((term, index) => {
    if (term.kind === 'stitch' || term.kind === 'asTheyAppear' || term.kind === 'aside') return;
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

/** "End last repeat k2" shortens a run, and "end last repeat ssk" replaces a double decrease. */
function canReplaceLastTerm(terms: Term[], replacement: Term): boolean {
  const lastTerm = terms[terms.length - 1];
  if (lastTerm?.kind !== 'stitch' || replacement.kind !== 'stitch') return false;
  return (
    lastTerm.operation === replacement.operation ||
    (CONSUMED_COUNTS[lastTerm.operation] === 3 && CONSUMED_COUNTS[replacement.operation] === 2)
  );
}

function removeDuplicates(problems: Problem[], text: string): Problem[] {
  const quotes = problems.map(({range}) => text.slice(range?.start, range?.end).trim());
  return problems.filter((_, index) => quotes.indexOf(quotes[index]) === index);
}

/** The grammar reads "k1 tbl" as a stitch and an unsupported word; a message quotes both. */
function extendToPhrase({start, end}: TextRange, text: string): TextRange {
  const precedingText = text.slice(Math.max(0, start - MAX_STITCH_NAME_LENGTH), start);
  const phrase = /(?:[([][^()[\]\n]*[)\]] ?|[^,;:.*([{\n]*)$/.exec(precedingText)?.[0] ?? '';
  // A phrase that fills precedingText may start inside a word.
  return {start: start - (phrase.length < MAX_STITCH_NAME_LENGTH ? phrase.length : 0), end};
}

/** The rest of a sentence such as "Knit 4 rows in seed stitch" changes the rows that it follows. */
function isQualifier({role, range}: ProseStatement, previous: Statement | undefined, text: string): boolean {
  if (!previous || !ROW_KINDS.includes(previous.kind) || role === 'remark') return false;
  if (/[\n.!]/.test(text.slice(previous.range.end - 1, range.start))) return false;
  const words = text.slice(range.start, range.end);
  // A repeat without a count is charted once, which only a count would contradict.
  if (isIndefiniteRepeat(previous)) return /\d|once|twice|times/i.test(words);
  return !/^(\(.*\)$|(for|to (form|make|create)) (a |the |border))/i.test(words);
}

function isHeadingOrAside({start, end}: TextRange, text: string): boolean {
  const words = text.slice(start, end);
  const isShortLine = text[start - 1] === '\n' && words.split(' ').length <= MAX_HEADING_WORD_COUNT;
  return isShortLine || /^(\(\D*\)|\D*:)$/.test(words);
}
