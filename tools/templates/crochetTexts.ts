// Small written crochet patterns, for samples, tests and benchmarks.
import type {Part} from '@pattern/model';
import {readPattern} from '@pattern/written/readPattern';

export function readFirstPart(text: string): Part {
  return readPattern(text).model.parts[0];
}

export function formatRounds(rounds: string[], opening = '', closing = 'Fasten off'): string {
  return [opening, ...rounds.map((round, index) => `Round ${index + 1}: ${round}`), closing].join('\n');
}

export function formatRows(chainCount: number, rows: string[]): string {
  return [`Ch ${chainCount}`, ...rows.map((row, index) => `Row ${index + 1}: ${row}, turn`)].join('\n');
}

export function repeatText(count: number, ...texts: string[]): string[] {
  return Array.from({length: count}, () => texts).flat();
}

/** A magic ring of `step` stitches, to which each further round adds `step`. */
export function listIncreaseRounds(roundCount: number, step = 6): string[] {
  return Array.from({length: roundCount}, (_, index) => {
    if (index === 0) return `${step} sc in a magic ring`;
    return index === 1 ? `(inc) x${step}` : `(${index - 1} sc, inc) x${step}`;
  });
}

/** Its widest round has 6 × `size` stitches, and the whole ball 12 × `size`². */
export function formatBall(size: number): string {
  const increases = listIncreaseRounds(size);
  const decreases = increases.slice(1).map(round => round.replace('inc', 'dec'));
  const rounds = [...increases, ...repeatText(size, 'sc around'), ...decreases.reverse()];
  return formatRounds(rounds, '', 'Stuff firmly\nFasten off and close the hole');
}

export function formatGrannySquare(roundCount: number): string {
  const rounds = Array.from({length: roundCount}, (_, index) => {
    if (index === 0) return 'ch 3 (counts as dc), 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times';
    const side = ['ch 1', ...repeatText(index - 1, '3 dc in next ch-1 sp, ch 1')].join(', ');
    const start =
      'sl st in next 2 dc, sl st in next ch-2 sp, ch 3 (counts as dc), (2 dc, ch 2, 3 dc) in same sp';
    return `${start}, ${side}, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ${side}] 3 times`;
  });
  return formatRounds(
    rounds.map(round => `${round}, sl st in top of ch-3`),
    'Ch 4, sl st in first ch to form a ring',
  );
}

/** Rows of `stitchCount` stitches on turning chains of `chainCount` that do not count. */
export function formatSwatch(
  stitch: string,
  chainCount: number,
  stitchCount: number,
  rowCount: number,
): string {
  const ordinal = ['2nd', '3rd', '4th', '5th'][chainCount - 1];
  return formatRows(stitchCount + chainCount, [
    `${stitch} in ${ordinal} ch from hook and in each ch across`,
    ...repeatText(rowCount - 1, `ch ${chainCount} (does not count as a st), ${stitch} in each st across`),
  ]);
}

export function formatShells(shellCount: number, rowPairCount: number): string {
  return formatRows(6 * shellCount + 2, [
    'sc in 2nd ch from hook and in each ch across',
    ...repeatText(
      rowPairCount,
      `ch 1, sc in first st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] ${shellCount} times`,
      `ch 3 (counts as dc), 2 dc in first st, [skip 2 sts, sc in next st, skip 2 sts, 5 dc in next st] ${shellCount - 1} times, skip 2 sts, sc in next st, skip 2 sts, 3 dc in last st`,
    ),
  ]);
}

export const OVAL_ROUNDS = [
  'sc in 2nd ch from hook, sc in next 4 ch, 3 sc in last ch; on the other side of the chain, sc in next 4 ch, 2 sc in last ch',
  'inc, 4 sc, inc x3, 4 sc, inc x2',
  'sc, inc, 4 sc, (sc, inc) x3, 4 sc, (sc, inc) x2',
  '2 sc, inc, 4 sc, (2 sc, inc) x3, 4 sc, (2 sc, inc) x2',
];

export const CROCHET_TEXTS = {
  ball: formatBall(4),
  'invisible-decreases': formatBall(3).replaceAll('dec', 'inv dec'),
  oval: formatRounds(OVAL_ROUNDS, 'Ch 7'),
  cup: formatRounds([
    ...listIncreaseRounds(3),
    'in back loops only, sc around',
    'with B, sc around',
    'with A, sc around',
  ]),
  'joined-rounds': formatRounds(
    [
      '6 sc in a magic ring',
      'ch 1, (inc) x6',
      'ch 1, (sc, inc) x6',
      'ch 1, sc around',
      'ch 1, sc around',
    ].map(round => `${round}, sl st in first sc`),
  ),
  'granny-square': formatGrannySquare(3),
  shells: formatShells(3, 2),
  'single-crochet': formatSwatch('sc', 1, 8, 6),
  'half-double-crochet': formatSwatch('hdc', 2, 7, 4),
  'double-crochet': formatSwatch('dc', 3, 7, 4),
  'treble-crochet': formatRows(6, [
    'sc in 2nd ch from hook and in each ch across',
    ...repeatText(2, 'ch 4 (counts as tr), tr in next 4 sts'),
  ]),
  ridges: formatRows(7, [
    'sc in 2nd ch from hook and in each ch across',
    ...repeatText(2, 'ch 1, sc in back loop only of each st across'),
    ...repeatText(2, 'ch 1, sc in front loop only of each st across'),
    'ch 1, sl st in each st across',
  ]),
  'tall-decreases': formatRows(11, [
    'sc in 2nd ch from hook and in each ch across',
    'ch 3 (does not count as a st), 2 dc, dc2tog, 2 dc, dc2tog, 2 dc',
    'ch 2 (does not count as a st), 3 hdc, hdc2tog, 3 hdc',
    'ch 1, 2 sc, sc3tog, 2 sc',
  ]),
};
