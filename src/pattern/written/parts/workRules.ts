import type {Repeat, Section, Side} from '../../model';
import {OPPOSITE_SIDES} from '../../workedRows';
import type {Source, Statement, WorkStatement} from '../statements/statement';
import {joinWords} from '../text/tokens';

/** Returns the side that "starting with a purl row" implies. */
export function getFirstFaceSide({firstFace, source}: WorkStatement): Side | undefined {
  const purlSide = source?.kind === 'named' ? source.fabric?.purlSide : undefined;
  return firstFace && purlSide ? (firstFace === 'p' ? purlSide : OPPOSITE_SIDES[purlSide]) : undefined;
}

/** A repeat without a count is worked once more, unless nothing follows it or the next sentence says how long. */
export function isEndless(statement: WorkStatement, source: Source, next: Statement | undefined): boolean {
  if (statement.openness || statement.label || source.kind === 'stitches') return false;
  if (
    source.kind === 'established' ||
    (source.kind === 'named' &&
      !/^(?:row|round)$/.test(statement.tokens.findLast(({word}) => word !== '.')!.word))
  )
    return true;
  const isContinued = next?.kind === 'work' && !next.label && next.source?.kind === 'established';
  // "Bind off after row 4" ends a repeat that has gone on for as long as the maker likes.
  const endsOnRow = next?.kind === 'ending' && /(?:row|round) \d/.test(joinWords(next.tokens));
  return (
    isContinued ||
    endsOnRow ||
    (!next && statement.isRepeatVerb === true) ||
    statement.lastNumber !== undefined ||
    statement.lastSide !== undefined
  );
}

/** Needs no repeat for a single pass, or for one unnumbered row. */
export function applyRepeat(section: Section, repeat: Repeat, passLength: number): Section {
  if (repeat.kind !== 'counted') return {...section, repeat};
  const [row] = section.rows;
  if (repeat.rowCount === passLength) return section;
  const isPlainRange = section.rows.length === 1 && row.text === repeat.text;
  return isPlainRange
    ? {...section, rows: [Object.assign(row, {count: repeat.rowCount})]}
    : {...section, repeat};
}

/** "These 2 rows form the rib" makes no rows if "Continue in rib for 10 rows" follows. */
export function isSuperseded(
  statement: WorkStatement,
  next: Statement | undefined,
  isAdjacent: boolean,
): boolean {
  const {source} = statement;
  if (hasDuration(statement) || next?.kind !== 'work' || next.label || next.source?.kind !== 'named')
    return false;
  return source?.kind === 'named'
    ? source.name === next.source.name
    : isAdjacent && next.isRepeatVerb === true;
}

/** "Begin seed stitch" makes no rows if row 1 follows. */
export function announcesRows(
  statement: WorkStatement,
  {kind}: Source,
  next: Statement | undefined,
): boolean {
  return (
    (kind === 'named' || kind === 'established') &&
    !hasDuration(statement) &&
    next?.kind === 'work' &&
    next.label?.numbers[0] === 1 &&
    statement.tokens.some(({word}) => /^(?:begin|start|in|change|switch)$/.test(word))
  );
}

function hasDuration({label, rows, passes, targetStitchCount, openness}: WorkStatement): boolean {
  return Boolean(label ?? rows ?? passes ?? targetStitchCount) || openness === 'conditional';
}
