import {getNameKey} from '../statements/names';
import type {Statement, WorkStatement} from '../statements/statement';
import {joinWords} from '../text/tokens';

export interface PartGroups {
  parts: Statement[][];
  /** The stitch patterns that the parts refer to. Their rows are not worked where they stand. */
  definitions: Statement[];
}

export function splitParts(statements: readonly Statement[]): PartGroups {
  const groups = splitAtFoundations(statements);
  const references = groups
    .filter(group => group.some(isPartBoundary))
    .flat()
    .flatMap(statement =>
      statement.kind === 'work' &&
      (!statement.label || statement.source?.kind === 'named' || hasPanels(statement))
        ? [statement]
        : [],
    );
  const referenceWords = ` ${getNameKey(references.map(({tokens}) => joinWords(tokens)).join(''))} `;
  const isDefinition = (group: Statement[], index: number): boolean => {
    if (groups.length === 1 || group.some(isPartBoundary)) return false;
    if (
      group.some(
        statement =>
          statement.kind === 'heading' && statement.key && referenceWords.includes(` ${statement.key} `),
      )
    )
      return true;
    return (
      index === 0 &&
      groups[1].some(
        statement =>
          statement.kind === 'work' && (statement.source?.kind !== 'stitches' || hasPanels(statement)),
      )
    );
  };
  const result: PartGroups = {parts: [], definitions: []};
  let otherStatements: Statement[] = [];
  for (const [index, group] of groups.entries()) {
    if (isDefinition(group, index) && (result.parts.length > 0 || index < groups.length - 1)) {
      result.definitions = result.definitions.concat(group);
      otherStatements = otherStatements.concat(
        group.filter(({kind}) => kind === 'remark' || kind === 'note' || kind === 'unknown'),
      );
    } else {
      result.parts.push(otherStatements.concat(group));
      otherStatements = [];
    }
  }
  result.parts.push(result.parts.pop()!.concat(otherStatements));
  return result;
}

function splitAtFoundations(statements: readonly Statement[]): Statement[][] {
  const groups: Statement[][] = [];
  let startIndex = 0;
  let lastWorkIndex = -1;
  let lastNumber: number | undefined;
  let isFounded = false;
  let isEnded = false;
  let headingIndex = -1;
  for (const [index, statement] of statements.entries()) {
    const number = getFirstNumber(statement.kind === 'foundation' ? statements[index + 1] : statement);
    const continuesNumbering = lastNumber !== undefined && number === lastNumber + 1;
    const isSeparate =
      isEnded || (hasFoundation(statement) && (headingIndex > lastWorkIndex || !isFounded || number === 1));
    const isStart =
      statement.kind === 'foundation' ||
      (statement.kind === 'work' && (statement.source !== null || statement.label !== null));
    if (isStart && lastWorkIndex >= startIndex && isSeparate && !continuesNumbering) {
      const splitIndex =
        headingIndex > lastWorkIndex ? headingIndex : findIntroductionStart(statements, index, lastWorkIndex);
      groups.push(statements.slice(startIndex, splitIndex));
      startIndex = splitIndex;
      isFounded = false;
      lastNumber = undefined;
    }
    if (statement.kind === 'heading') headingIndex = index;
    if (statement.kind === 'work' || (statement.kind === 'ending' && lastWorkIndex >= startIndex))
      lastWorkIndex = index;
    if (statement.kind === 'work') lastNumber = statement.label?.numbers.at(-1) ?? lastNumber;
    isEnded = statement.kind === 'ending' || (isEnded && !isStart);
    isFounded ||= hasFoundation(statement);
  }
  const rest = statements.slice(startIndex);
  // A foundation without rows is no part.
  groups.push(lastWorkIndex < startIndex ? (groups.pop() ?? []).concat(rest) : rest);
  return groups;
}

/** A yarn or a side that is named just before a foundation belongs to the new part. */
function findIntroductionStart(
  statements: readonly Statement[],
  startIndex: number,
  lastWorkIndex: number,
): number {
  let index = startIndex;
  while (
    index > lastWorkIndex + 1 &&
    (statements[index].isClause || /yarnChange|side|construction/.test(statements[index - 1].kind))
  )
    index--;
  return index;
}

function isPartBoundary(statement: Statement): boolean {
  return hasFoundation(statement) || statement.kind === 'ending';
}

function hasPanels({source}: WorkStatement): boolean {
  return source?.kind === 'stitches' && source.reading.panelNames !== undefined;
}

function getFirstNumber(statement: Statement | undefined): number | undefined {
  return statement?.kind === 'work' ? statement.label?.numbers[0] : undefined;
}

export function hasFoundation(statement: Statement): boolean {
  return (
    statement.kind === 'foundation' ||
    (statement.kind === 'work' &&
      statement.source?.kind === 'stitches' &&
      statement.source.reading.foundation !== undefined)
  );
}
