// A row's stitch count, and the other numbers that authors print for the same row. The patterns match edge codes.
import {CODES_BY_TYPE} from './edge';
import type {Loop, TurningChainTerm} from './terms';

const NOT_STITCHES = /[-cfn]+/g;
const SPACES = /c+/g;
/** Three or more stitches and chains in one target: a shell, a V-stitch or a granny corner. */
const GROUPS = /[a-z](?:[A-Z]{2,}|[A-Z]*c+[A-Z]+)(?:c+[A-Z]+)*/g;
/** The stitches between two chain spaces: a granny square's "clusters". */
const BLOCKS = /[^c]+/g;
const RUNS_BY_CODES = new Map(
  Object.values(CODES_BY_TYPE).map(codes => [codes, new RegExp(`[${codes}]+`, 'g')]),
);

interface CountedRow {
  countsByLoop: Partial<Record<Loop, number>>;
  branchCount: number;
  turningTerm: TurningChainTerm;
}

/** Counts the stitches, with a turning chain that counts as one. Chain spaces and joins are not stitches. */
export function countStitches(codes: string): number {
  return codes.replace(NOT_STITCHES, '').length;
}

/** A row of one kind of stitch, without chain spaces or shells, has no other count. */
export function listOtherCounts(
  codes: string,
  {countsByLoop, branchCount, turningTerm}: CountedRow,
): number[] {
  const stitchCodes = codes.replace(NOT_STITCHES, '').toLowerCase();
  const stitchCount = stitchCodes.length;
  const countCodes = (typeCodes: string): number =>
    typeCodes.split('').some(code => stitchCodes.includes(code))
      ? stitchCount - stitchCodes.replace(RUNS_BY_CODES.get(typeCodes)!, '').length
      : 0;
  const counts = [
    stitchCount - countCodes(CODES_BY_TYPE['sl st']),
    ...Object.values(CODES_BY_TYPE).map(countCodes),
  ];

  const spaces: string[] = codes.match(SPACES) ?? [];
  if (spaces.length > 0) {
    counts.push(stitchCount + spaces.join('').length, stitchCount + spaces.length, spaces.length);
    counts.push(codes.replace(/[-fn]/g, '').match(BLOCKS)?.length ?? 0);
    for (const space of new Set(spaces)) counts.push(spaces.filter(other => other === space).length);
  }
  const groupCount = codes.match(GROUPS)?.length ?? 0;
  if (groupCount > 1) counts.push(groupCount);
  if (turningTerm.isStated && turningTerm.countsAs) counts.push(stitchCount - 1);

  const {frontPost = 0, backPost = 0} = countsByLoop;
  counts.push(stitchCount + branchCount, frontPost, backPost, stitchCount - frontPost - backPost);
  return [...new Set(counts)].filter(count => count > 0 && count !== stitchCount);
}
