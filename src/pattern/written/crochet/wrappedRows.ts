import {phrase} from '../text/Phrase';
import {joinWords, type Token} from '../text/tokens';
import {BASIC, IN, POST_STITCH} from './fragments';

const PREVIEW_LENGTH = 14;

const ROW_ITEM = phrase`(STAR|[)* (work? N? (${BASIC}|${POST_STITCH}|slst) !(:|=|-)|(ch N|N ch) (.|,)+ _|skip|turn|join (with|to|WORD with)|working ${IN})`;
const ROW_END = phrase`(turn|fasten|finish|fo|join (with|to|WORD with|$)|to join) ~ .? (N WORD .?)? !(_)|([ N WORD? ]|(.|-|=) N WORD) .? !(_)`;

/** A line that starts with a stitch continues a row that has not been turned, joined or counted. */
export function continuesRow(block: readonly Token[], line: readonly Token[]): boolean {
  if (!ROW_ITEM.matchAt(joinWords(line.slice(0, PREVIEW_LENGTH)))) return false;
  const endWords = joinWords(block.slice(-PREVIEW_LENGTH));
  const endsWithFill =
    /\b(?:around|across) (?:\. )?$/.test(endWords) && !/^(?:turn|join|slst)$/.test(line[0].word);
  return !endsWithFill && !ROW_END.findIn(endWords);
}
