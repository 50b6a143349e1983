// Sentences that say how every later row or round is worked.
import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';
import {BASIC, FIRST, IN, TURNING_CHAIN, TURNING_CHAIN_TOP} from './fragments';

export interface RowRules {
  /** Each round is joined, also where its words do not say so. */
  isJoined?: boolean;
  /** The chains that start each row whose words have none. */
  chainCount?: number;
}

const EACH_ROW =
  '(((at|after|before|on|for) (the? (end|beginning|start) of)?)? (each|every|all) new? (row|rows|round|rounds))';
const JOIN_DETAILS = `((with|using) a? slst|(${IN}|to) (${TURNING_CHAIN_TOP}|${TURNING_CHAIN}|(the? top of)? the? ${FIRST} (st|${BASIC})) (of the round)?|to join|${EACH_ROW})`;
const SUBJECT =
  "((this|the|all|each|these)? WORD? WORD? (is|are|will be)|(you|we) (will|are) be?|(you'll|we'll) be?)";
const SPIRAL =
  '((a|the|1)? (continuous|spiral|unjoined)+ (round|rounds|spiral|spirals)|(a|the)? (spiral|spirals)|the round|rounds)';
const UNLESS = '(,? unless ~ (stated|noted|specified|indicated|instructed|directed) otherwise?)';
const NO_JOIN = `((do not|don't|without|no|no need to) (join|joining|turn|turning) ((or|and) (do not)? (join|turn|turning|ch))? ((the|your)? (rounds|work))? (${EACH_ROW}|at the end of the? (round|rounds))?)`;

const RULES: Rule<RowRules>[] = [
  [
    phrase`&(~ (each|every|all) (round|rounds)) (${EACH_ROW} ,?)? (join|close|slst) ${JOIN_DETAILS}+ ((,|and|then)+ ch #)? ${UNLESS}? $`,
    ([count]) => ({isJoined: true, ...(count && {chainCount: Number(count)})}),
  ],
  [
    phrase`${SUBJECT}? (work|worked|working|crochet|crocheted|crocheting|made) in joined rounds $`,
    () => ({isJoined: true}),
  ],
  [
    phrase`${SUBJECT}? (work|worked|working|crochet|crocheted|crocheting|made|continue) continuously? in ${SPIRAL} (,? in ${SPIRAL})? ((,|;|-|so|and|[)* ${NO_JOIN} ]?)? ${UNLESS}? $`,
    () => ({}),
  ],
  [phrase`${NO_JOIN} ${UNLESS}? $`, () => ({})],
  [
    phrase`(always|remember to)? (ch # (,|and)+ turn|turn (,|and)+ ch #) ${EACH_ROW}|${EACH_ROW} ,? ch # (,|and)+ turn`,
    counts => ({chainCount: Number(counts.join(''))}),
  ],
];

export function readRowRules(scanner: Scanner): RowRules | null {
  return scanner.acceptRule(RULES);
}
