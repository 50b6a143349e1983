// Decides whether words that no phrase matches can change the work. With a cue word, a remark needs evidence.
import type {Statement} from '../statements/statement';
import {MEASUREMENT, ROW, SIDE} from '../text/fragments';
import {phrase} from '../text/Phrase';
import {joinWords, type Token} from '../text/tokens';
import {hasCue, NOTATION} from './cues';

export const FINISHING_VERB = `(sew|sewing|seam|weave|weaving|darn|block|wash|soak|steam|press|pin|stuff|stuffing|fill|embroider|insert (the|your)? (safety|eyes)|glue|trim
  |fold|tie|knot|secure|hide|enjoy|wear|lay|let|thread|pull|draw|cinch|tighten|leave a|leaving|(begin|start|continue) (to stuff|stuffing)|set aside
  |(add|attach|make) (a|the|some|N)? WORD? (fringe|tassel|tassels|pompom|pompoms|pom|button|buttons|eyes|ribbon))`;

const LEAD =
  '([|,|;|-|STAR|and|then|now|next|finally|also|just|simply|so|but|please|lightly|gently|firmly|carefully|(note|nb) (:|-|that)?|N (.|]))*';

const WORK_VERB = `(k|p|work|repeat|continue|keep (going|knitting|working|repeating)|inc|dec|sl|cast|co|bind|bo|pick up|alternate|rib|do|proceed|shape|reverse|ch|chain|sc|dc|hdc|crochet|follow)`;
const IMPERATIVE = phrase`${LEAD} ${WORK_VERB} !(not|you)`;
const LATER_IMPERATIVE = phrase`(,|;|:|and|then) ${WORK_VERB} !(not|you|on (edge|tail|end)|off (edge|tail|end))`;
const FINISHING = phrase`${LEAD} ((with|using|use) ~ (needle|yarn|tail|st|tog|facing) (,|to|and)?)? (${FINISHING_VERB}|join ~ (seam|seams|edges)|turn ~ (out|inside)|graft|st ~ (tog|closed|place))`;
const TOOL_CHANGE = phrase`(change|switch|changing|switching|transfer|move|use|using) ~ (dpn|dpns|dpn's|(double|dp|circular|larger|smaller) ~ needle|magic loop)`;
const MARKING = phrase`${LEAD} (mark|(place|put|use|attach) a WORD? WORD? (marker|pin)) ~ (${SIDE}|(beginning|start|end) of|this ${ROW}|keep track)`;

const ADVICE = phrase`${LEAD} (if ~ (want|wanted|like|prefer|wish|desired|desire|need|needed|necessary|too|choose|rather|new|don't|find)|you (can|could|may|might)|feel free|tip|hint|optional|optionally
  |alternatively|(for|to make|to get) (a|an|it|the WORD) (WORD)? (larger|smaller|longer|shorter|wider|narrower|bigger|different)|i (recommend|suggest|like|love|prefer|find|found|think|hope|used|use|chose)|don't (worry|be)|see|check|watch|click)`;
const OBSERVATION = phrase`${LEAD} ((this|that|these|it|which|they) (WORD|N)? WORD? (will|should)? (creates|create|makes|make|forms|form|gives|give|helps|help|keeps|keep|prevents|prevent|produces|looks|look|curl|curls|roll|ensures)
  |(you|you'll) (will|should)? (now|soon)? (see|notice|start to see|be able)|(your|the) WORD (should|will) now? (measure|look|be approximately)|(mine|my WORD) (is|was|measured|measures|took))`;

const GENERAL_RULE = phrase`(every|each|all|alternate|odd|even) (other|N th?|${SIDE}|numbered|following)* ${ROW}|(first|last|edge|selvedge|selvage) N? st|throughout|at the same times|all ~ st (are|should)|(k|p|sl) all`;
const RULE_ACTION = phrase`k|p|sl|slipped|slipping|purled|knitted|inc|dec|increasing|decreasing|increased|decreased|garter|seed|twisted|back loop|change|changing|alternate|alternating|ch|chain|turn`;
const QUANTITY = phrase`N (more|WORD)? (st|${ROW}|times|ridges|repeats)|${ROW} N|until|twice|(for|to) approximately? ${MEASUREMENT}|(as|same as) (for|the|above|before)|chart|(cast on|co|ch|chain|k|p) N`;
const PICKS_UP = phrase`pick up|picking up|same (as|way)|as for`;

/** `isWithinWork` is true between a part's foundation and its last row, where less is taken for a remark. */
export function isRemark(tokens: readonly Token[], isWithinWork: boolean): boolean {
  const words = joinWords(tokens);
  const hasNotation = NOTATION.findIn(words) !== null;
  if (!hasCue(tokens) && !hasNotation)
    return !(isWithinWork && (IMPERATIVE.matchAt(words) || PICKS_UP.findIn(words)));
  if (ADVICE.matchAt(words)) return !(isWithinWork && hasNotation);
  const isImperative = IMPERATIVE.matchAt(words) !== null || LATER_IMPERATIVE.findIn(words) !== null;
  if (!hasNotation && !LATER_IMPERATIVE.findIn(words) && isHarmlessAction(words)) return true;
  if (isStandingRule(tokens)) return false;
  if (!isImperative && OBSERVATION.matchAt(words)) return true;
  return (
    !isWithinWork && !(isImperative && (hasNotation || QUANTITY.findIn(words) || PICKS_UP.findIn(words)))
  );
}

/** True for words that may apply to every row, such as "the first stitch is always slipped". */
export function isStandingRule(tokens: readonly Token[]): boolean {
  const words = joinWords(tokens);
  return GENERAL_RULE.findIn(words) !== null && RULE_ACTION.findIn(words) !== null;
}

/** True for words that probably make rows, so that the maker needs a step for them. */
export function isWorkInstruction(tokens: readonly Token[]): boolean {
  return IMPERATIVE.matchAt(joinWords(tokens)) !== null;
}

/** True if `tokens`, the rest of a sentence, cannot change the `clauses` that were read from its start. */
export function isHarmlessTail(tokens: readonly Token[], clauses: readonly Statement[]): boolean {
  const words = joinWords(tokens);
  const kind = clauses.findLast(clause => clause.kind !== 'note' && clause.kind !== 'remark')?.kind;
  if (kind === 'ending') return isRemark(tokens, false) && !/^(?:\d+ |the |at |for )/.test(words);
  if (NOTATION.findIn(words) || LATER_IMPERATIVE.findIn(words)) return false;
  if (isHarmlessAction(words) || OBSERVATION.matchAt(words)) return true;
  if (kind !== 'foundation' && kind !== 'construction') return false;
  return (
    ADVICE.matchAt(words) !== null ||
    (!hasCue(tokens) && !/^(?:\W |or |to |plus |and )*\d|\b(?:each|per|plus) /.test(words))
  );
}

function isHarmlessAction(words: string): boolean {
  return Boolean(
    FINISHING.matchAt(words) ??
    MARKING.matchAt(words) ??
    (IMPERATIVE.matchAt(words) ? null : TOOL_CHANGE.findIn(words)),
  );
}
