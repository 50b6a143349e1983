import {MAX_PATTERN_NAME_LENGTH} from '../limits';
import type {Statement} from './syntax';

const NON_TITLE_WORDS =
  /^(con?|work\w*|this|(written )?pattern)\b|cast|materials|gauge|abbreviations|instructions|directions|[=:]/i;

/** A title is a first line that is neither a sentence, a count nor a heading such as "Materials". */
export function getTitle(statement: Statement, text: string): string | undefined {
  if (statement.kind !== 'prose' || statement.role === 'remark' || text[statement.range.end] !== '\n')
    return undefined;
  const line = text.slice(statement.range.start, statement.range.end);
  const title = statement.multiple
    ? /^(.+?) ?[(:,-] ?(over a )?mult/i.exec(line)?.[1]
    : line.replace(/ ?:$/, '');
  return title && [...title].length <= MAX_PATTERN_NAME_LENGTH && !NON_TITLE_WORDS.test(title)
    ? title
    : undefined;
}
