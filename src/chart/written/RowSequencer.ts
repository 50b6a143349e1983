import {MAX_CHART_HEIGHT, MIN_CHART_HEIGHT} from '../limits';
import type {ChartBuilder, WrittenRow} from './ChartBuilder';
import {expandRow} from './expandRow';
import {WrittenPatternError, type Location} from './problems';
import type {
  NumberRange,
  PlainOperation,
  PlainRowsStatement,
  RowRepeatStatement,
  RowSource,
  RowStatement,
  Statement,
  Term,
  TextRange,
} from './syntax';

/**
 * Puts statements into working order. Numbered rows may be written out of order ("Rows 1 and 3"),
 * so they are pending until a statement without a number, or the end of the text, flushes them.
 */
export class RowSequencer {
  private readonly builder: ChartBuilder;
  private readonly pendingStatements = new Map<number, RowStatement>();
  private readonly rowsByNumber = new Map<number, WrittenRow>();
  private readonly setUpRowCount: number;
  private ruleStatements: RowStatement[] = [];
  private lastRowNumber = 0;
  private sideNote?: Extract<Statement, {kind: 'sideNote'}>;

  constructor(builder: ChartBuilder) {
    this.builder = builder;
    this.setUpRowCount = builder.writtenRows.length;
  }

  appendStatements(statements: Statement[]): void {
    // A note that follows the rows also applies to them.
    this.sideNote = statements.find(statement => statement.kind === 'sideNote');
    statements.forEach((statement, index) => {
      if (statement.kind === 'rowDefinition' || statement.kind === 'rowReference') {
        if (this.isSectionStart(statement, statements[index - 1])) this.flushRows();
        this.registerRows(statement);
      } else if (statement.kind === 'rowRepeat') {
        this.repeatRows(statement, statements[index + 1]);
      } else if (statement.kind === 'plainRows') {
        this.appendPlainRows(statement);
      } else if (statement.kind === 'sideNote') {
        this.sideNote = statement;
      }
    });
    this.flushRows();
  }

  /** Numbering restarts after a heading, or after several rows that include a row 1. */
  private isSectionStart({numbers}: RowStatement, previous: Statement | undefined): boolean {
    const isRestart = this.pendingStatements.has(1) && this.pendingStatements.size > 1;
    return numbers[0]?.first === 1 && (previous?.kind === 'prose' || isRestart);
  }

  private appendPlainRows({count, operations, range}: PlainRowsStatement): void {
    this.flushRows();
    const cycle = operations ?? (this.builder.getNextSide() === 'right' ? ['k', 'p'] : ['p', 'k']);
    for (let index = 0; index < count; index++)
      this.builder.appendRow(createPlainRow(cycle[index % cycle.length], range));
  }

  private registerRows(statement: RowStatement): void {
    const {numbers, rule, range, rowCount = 1} = statement;
    if (rule) {
      if (this.ruleStatements.some(earlier => isRuleReplaced(earlier, statement))) this.flushRows();
      this.ruleStatements.unshift(statement);
    } else if (numbers.length === 0) {
      this.flushRows();
      for (let count = 1; count < rowCount; count++)
        this.appendRow({...statement, statedCount: undefined}, undefined);
      this.appendRow(statement, undefined);
    }
    for (const rowNumber of listRowNumbers(numbers, {range})) {
      if (this.pendingStatements.has(rowNumber))
        throw new WrittenPatternError({kind: 'duplicateRow', rowNumber, range});
      this.pendingStatements.set(rowNumber, statement);
    }
  }

  /** `repeatEndNumber` is the last row that a following "Repeat rows 1-8" names. */
  private flushRows(repeatEndNumber?: number): void {
    const pendingNumbers = [...this.pendingStatements.keys()];
    if (pendingNumbers.length === 0 && this.ruleStatements.length === 0) return;
    const firstNumber = pendingNumbers.length > 0 ? this.getFirstRowNumber(Math.min(...pendingNumbers)) : 1;
    const lastNumber = Math.max(...pendingNumbers, repeatEndNumber ?? 1);
    for (let rowNumber = firstNumber; rowNumber <= lastNumber; rowNumber++) {
      const statement = this.pendingStatements.get(rowNumber) ?? this.findRuleStatement(rowNumber);
      if (!statement) throw new WrittenPatternError({kind: 'missingRow', expected: rowNumber});
      this.appendRow(statement, rowNumber);
    }
    // "Row 2 and all even rows" includes the row after the last odd one.
    const isPairIncomplete = lastNumber % 2 === 1 && lastNumber !== repeatEndNumber;
    const finalStatement = isPairIncomplete && this.findRuleStatement(lastNumber + 1);
    if (finalStatement) this.appendRow(finalStatement, lastNumber + 1);
    this.pendingStatements.clear();
    this.ruleStatements = [];
  }

  /** After a repeat, numbering restarts at 1, continues from the last number or counts the worked rows. */
  private getFirstRowNumber(minNumber: number): number {
    const workedRowCount = this.builder.writtenRows.length - this.setUpRowCount;
    if (minNumber === 1 || minNumber === workedRowCount + 1) return minNumber;
    if (minNumber > this.lastRowNumber) return this.lastRowNumber + 1;
    throw new WrittenPatternError({
      kind: 'duplicateRow',
      rowNumber: minNumber,
      range: this.pendingStatements.get(minNumber)?.range,
    });
  }

  private findRuleStatement(rowNumber: number): RowStatement | undefined {
    return this.ruleStatements.find(({numbers, rule, side}) => {
      const firstNumber = numbers[0]?.first;
      if (firstNumber > rowNumber) return false;
      if (rule?.step === 1) return true;
      const parity = rule?.parity ?? firstNumber;
      return parity === undefined ? side === this.builder.getNextSide() : parity % 2 === rowNumber % 2;
    });
  }

  private appendRow(statement: RowStatement, rowNumber: number | undefined): void {
    const location = {rowNumber, range: statement.range};
    const rowNumbers = listRowNumbers(statement.numbers, location);
    const index = rowNumbers.indexOf(rowNumber ?? 0);
    // In "Rows 1-4 (RS)" the side is that of the first row.
    const isInsideRange = statement.numbers.some(
      ({first, last}) => first < (rowNumber ?? 0) && (rowNumber ?? 0) <= last,
    );
    if (statement.side && !isInsideRange) this.builder.checkNextSide(statement.side, location);
    if (rowNumber !== undefined) this.checkSideNote(rowNumber);
    const row = {
      ...location,
      terms: this.getTerms(statement, Math.max(index, 0), rowNumbers.length || 1, location),
    };
    this.builder.appendRow(row);
    if (index === rowNumbers.length - 1) this.builder.checkStitchCount(getStatedCount(statement), location);
    if (rowNumber === undefined) return;
    this.rowsByNumber.set(rowNumber, row);
    this.lastRowNumber = rowNumber;
  }

  /** A note is checked against one numbered row, because later rows alternate from that one. */
  private checkSideNote(rowNumber: number): void {
    if (!this.sideNote) return;
    const {rightSideParity, range} = this.sideNote;
    this.sideNote = undefined;
    this.builder.checkNextSide(rowNumber % 2 === rightSideParity ? 'right' : 'wrong', {range});
  }

  /** Returns the terms of the row at `index` among the `rowCount` rows that `statement` covers. */
  private getTerms(statement: RowStatement, index: number, rowCount: number, location: Location): Term[] {
    if (statement.kind === 'rowDefinition') return statement.terms;
    const {source, extent} = statement;
    const sourceRows = this.getSourceRows(source, location);
    const passCount = rowCount / sourceRows.length;
    const statedPassCount = extent && 'count' in extent ? extent.count : passCount;
    if (
      !Number.isInteger(passCount) ||
      (statedPassCount !== passCount && statedPassCount !== passCount + 1)
    ) {
      throw new WrittenPatternError({...location, kind: 'rowRepeatMismatch'});
    }
    // "The last 2 rows" advances with each appended row, so its first row is always the next one.
    return sourceRows['numbers' in source ? index % sourceRows.length : 0].terms;
  }

  private getSourceRows(source: RowSource, location: Location): WrittenRow[] {
    if ('numbers' in source) {
      return listRowNumbers(source.numbers, location).map(rowNumber => {
        const row = this.rowsByNumber.get(rowNumber);
        if (!row) throw new WrittenPatternError({...location, kind: 'missingRow', expected: rowNumber});
        return row;
      });
    }
    const rows = this.builder.writtenRows.slice(this.setUpRowCount);
    const rowCount = source.lastRowCount ?? Math.max(rows.length, 1);
    if (rowCount > rows.length)
      throw new WrittenPatternError({...location, kind: 'missingRow', expected: rows.length + 1});
    return rows.slice(-rowCount);
  }

  private repeatRows(statement: RowRepeatStatement, nextStatement: Statement | undefined): void {
    const {source, extent, statedCount, range} = statement;
    const earlierRowCount = this.builder.writtenRows.length;
    this.flushRows('numbers' in source ? listRowNumbers(source.numbers, {range}).pop() : undefined);
    const rows = this.getSourceRows(source, {range});
    if (extent.kind === 'untilStitchCount') {
      this.repeatUntilStitchCount(rows, extent.stitchCount, range);
    } else if (extent.kind === 'indefinite') {
      if (this.builder.writtenRows.length < MIN_CHART_HEIGHT) this.builder.appendRow(rows[0]);
    } else {
      const isJustDefined = this.builder.writtenRows.slice(earlierRowCount).pop() === rows[rows.length - 1];
      const isTotal = extent.kind === 'total' || (statement.isVerbWork && isJustDefined);
      const passCount = isTotal
        ? extent.count - 1
        : this.resolvePassCount(extent.count, rows.length, nextStatement, range);
      for (let passIndex = 0; passIndex < passCount; passIndex++)
        rows.forEach(row => this.builder.appendRow(row));
    }
    this.builder.checkStitchCount(statedCount, {range});
  }

  /** "Repeat rows 1-2 3 times" adds two passes or three; only the next row's number can decide. */
  private resolvePassCount(
    statedCount: number,
    rowCount: number,
    nextStatement: Statement | undefined,
    range: TextRange,
  ): number {
    if (statedCount === 1) return 1;
    const nextNumber = nextStatement && 'numbers' in nextStatement ? nextStatement.numbers[0]?.first : NaN;
    const passCount = (nextNumber - 1 - this.lastRowNumber) / rowCount;
    if (passCount === statedCount || passCount === statedCount - 1) return passCount;
    throw new WrittenPatternError({kind: 'ambiguousRowRepeat', range, expected: statedCount});
  }

  /** The pass that reaches `targetCount` is completed as far as its rows keep that count. */
  private repeatUntilStitchCount(rows: WrittenRow[], targetCount: number, range: TextRange): void {
    const {builder} = this;
    while (builder.stitchCount !== targetCount) {
      const initialDistance = targetCount - builder.stitchCount;
      for (const row of rows) {
        if (
          builder.stitchCount === targetCount &&
          expandRow(row.terms, targetCount, row).length !== targetCount
        )
          return;
        builder.appendRow(row);
      }
      const remainingFraction = (targetCount - builder.stitchCount) / initialDistance;
      if (remainingFraction < 0 || remainingFraction >= 1) {
        throw new WrittenPatternError({kind: 'unreachableCount', range, expected: targetCount});
      }
    }
  }
}

export function createPlainRow(operation: PlainOperation, range: TextRange): WrittenRow {
  return {
    range,
    terms: [
      {kind: 'repeat', terms: [{kind: 'stitch', operation, count: 1, range}], extent: {kind: 'fill'}, range},
    ],
  };
}

/** A second "All WS rows" would cover every row of the first, so it starts a new section. */
function isRuleReplaced(earlier: RowStatement, later: RowStatement): boolean {
  return (
    later.numbers.length === 0 &&
    earlier.side === later.side &&
    earlier.rule?.step === later.rule?.step &&
    earlier.rule?.parity === later.rule?.parity
  );
}

function getStatedCount(statement: RowStatement): number | undefined {
  const extent = statement.kind === 'rowReference' ? statement.extent : null;
  return extent?.kind === 'untilStitchCount' ? extent.stitchCount : statement.statedCount;
}

function listRowNumbers(ranges: NumberRange[], location: Location): number[] {
  const rowNumbers: number[] = [];
  for (const {first, last} of ranges) {
    if (last < first) throw new WrittenPatternError({...location, kind: 'unreadableText'});
    if (last > MAX_CHART_HEIGHT || rowNumbers.length > MAX_CHART_HEIGHT) {
      throw new WrittenPatternError({
        ...location,
        rowNumber: last,
        kind: 'tooTall',
        expected: MAX_CHART_HEIGHT,
      });
    }
    for (let rowNumber = first; rowNumber <= last; rowNumber++) rowNumbers.push(rowNumber);
  }
  return rowNumbers;
}
