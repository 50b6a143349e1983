// Stitches that continue the fabric below them: "knit the knits and purl the purls", "patt to end".
import type {AsItAppearsTerm, Term} from '../../terms';
import type {RowState} from '../grammar';
import type {Decisions} from '../row/Decisions';
import {readFill} from '../row/fills';
import {repeatTimes, repeatToEnd} from '../row/termBuilders';
import {ROW} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {JOINER} from './stitchWords';

export const MATCHING: AsItAppearsTerm = {kind: 'asItAppears'};
export const INVERTED: AsItAppearsTerm = {kind: 'asItAppears', isInverted: true};

const KNITS = "((over|into|all|the)+ (knits|k|k's|ks) st?|knits)";
const PURLS = "((over|into|all|the)+ (purls|p|p's|ps) st?|purls)";
const MATCHED = `(k ${KNITS} ${JOINER} p ${PURLS}|p ${PURLS} ${JOINER} k ${KNITS})`;

const AS_THEY_APPEAR = phrase`${MATCHED} (as (they (appear|face you|present themselves)|you (see|come to) them))?|(work|k)? (all|each|the)* st? as (they (appear|face you|present themselves|lie)|it appears) ([ ${MATCHED} ]|(-|,|:) ${MATCHED})?`;
const OPPOSITE = phrase`k ${PURLS} ${JOINER} p ${KNITS}|p ${KNITS} ${JOINER} k ${PURLS}`;
const YARN_OVERS = phrase`(,|;)? and? {k|p|knitting|purling} (all|each|the)* (yo|yos|yo's|yarn (over|overs))`;
const IN_PATTERN = phrase`(work (all|the)* st &(as|in)|work|continue)? ((in|the|established)* {pattern|rib|ribbing|(seed|moss) st} (as (set|established))?|as (set|established)|even)`;
const RUN_LENGTH = phrase`(for|over|across)? the? next? # !(more|times|x|${ROW}|inch|in|cm|-|:) st?`;

export function readPatternRun(scanner: Scanner, decisions: Decisions): Term[] | null {
  if (scanner.accept(AS_THEY_APPEAR)) {
    const fill = readFill(scanner) ?? {};
    const yarnOverStitchId = scanner.accept(YARN_OVERS)?.[0][0] as 'k' | 'p' | undefined;
    return [repeatToEnd([yarnOverStitchId ? {...MATCHING, yarnOverStitchId} : MATCHING], fill)];
  }
  if (scanner.accept(OPPOSITE)) return [repeatToEnd([INVERTED], readFill(scanner) ?? {})];
  return scanner.attempt(() => {
    if (!scanner.accept(IN_PATTERN)) return null;
    const length = scanner.accept(RUN_LENGTH);
    const fill = length ? null : readFill(scanner);
    if (!length && !fill) return null;
    const state = decisions.getState();
    const term = state ? findEstablishedTerm(state) : MATCHING;
    return term && [fill ? repeatToEnd([term], fill) : repeatTimes([term], Number(length))];
  });
}

/** Returns the term that continues stockinette, rib, garter or seed stitch, or null for any other fabric. */
export function findEstablishedTerm(state: RowState): Term | null {
  return [MATCHING, INVERTED].find(term => state.isEstablished([repeatToEnd([term])])) ?? null;
}
