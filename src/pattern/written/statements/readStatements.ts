import {skipSentence} from './clauseLists';
import type {Line} from '../text/lines';
import type {Scanner} from '../text/Scanner';
import {getSourceText} from '../text/sourceText';
import {iterateBlocks} from './blocks';
import {readDetailLabel} from './details';
import {readGlossary} from './glossary';
import {readLabel, type LabelReading} from './labels';
import {iterateBlockStatements} from './sentences';
import type {ReaderContext, Statement} from './statement';

interface Block {
  scanner: Scanner;
  isGlossary: boolean;
  /** The first number of the next numbered label. */
  nextNumber?: number;
}

/** Reads the lines into statements in text order. It yields after each block and sentence. */
export function* readStatements(
  lines: readonly Line[],
  context: ReaderContext,
): Generator<void, Statement[]> {
  const statements: Statement[] = [];
  for (const {scanner, isGlossary, nextNumber} of yield* readBlocks(lines, context)) {
    const startLength = statements.length;
    const detail = isGlossary
      ? {kind: 'detail' as const, tokens: scanner.tokens}
      : readDetail(scanner, context);
    if (detail) statements.push(detail);
    for (const sentence of iterateBlockStatements(
      scanner,
      context,
      detail ? null : readRowLabel(scanner, nextNumber),
    )) {
      for (const statement of sentence) {
        statement.isInline = statements.length > startLength;
        statements.push(statement);
      }
      yield;
    }
  }
  return statements;
}

/** A glossary may follow the rows that use it, so its entries are read first. */
function* readBlocks(lines: readonly Line[], context: ReaderContext): Generator<void, Block[]> {
  const blocks: Block[] = [];
  let numberedIndex = 0;
  for (const scanner of iterateBlocks(context.text, lines, context.grammar)) {
    const number = readLabel(scanner)?.label.numbers[0];
    scanner.index = 0;
    if (number !== undefined) {
      if (blocks.length > 0) blocks[numberedIndex].nextNumber = number;
      numberedIndex = blocks.length;
    }
    const followsGlossary = blocks[blocks.length - 1]?.isGlossary ?? false;
    blocks.push({
      scanner,
      isGlossary: number === undefined && readGlossary(scanner, context, followsGlossary),
    });
    yield;
  }
  return blocks;
}

/** In "2. Row 1: knit" the list's number is not the row's. */
function readRowLabel(scanner: Scanner, nextNumber: number | undefined): LabelReading | null {
  const reading = readLabel(scanner, nextNumber);
  return (reading?.label.isListItem && readLabel(scanner)) || reading;
}

/** A paragraph may run on from a detail into instructions, so a detail is one sentence. */
function readDetail(scanner: Scanner, {text, grammar}: ReaderContext): Statement | null {
  const label = readDetailLabel(scanner);
  if (!label) return null;
  const valueIndex = scanner.index;
  skipSentence(scanner);
  let endIndex = scanner.index;
  for (let index = valueIndex + 1; index < endIndex; index++) {
    scanner.index = index;
    if (grammar.readFoundation(scanner)?.stitchCount) endIndex = index;
  }
  scanner.index = endIndex;
  return {
    kind: 'detail',
    ...label,
    value: getSourceText(text, scanner.sliceFrom(valueIndex)),
    tokens: scanner.sliceFrom(0),
  };
}
