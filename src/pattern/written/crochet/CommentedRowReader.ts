import type {RowReading} from '../grammar';
import type {Questions} from '../Questions';
import {phrase} from '../text/Phrase';
import {Scanner} from '../text/Scanner';
import {joinWords, type Token} from '../text/tokens';
import {isDoubtful, listCommentSets} from './comments';
import {BASIC, POST_STITCH} from './fragments';
import type {RowReader} from './RowReader';
import type {StitchNames} from './StitchNames';

const MAX_ROW_LENGTH = 300;
/** A row with more doubtful comments is prose, and is not understood. */
const MAX_QUESTION_COUNT = 3;
const CHOICES = [{value: 'instruction'}, {value: 'remark'}];

const ROW_END = phrase`(,|;|-|and|then)* ($|fasten|finish|fo|cut|until|for N|repeat (row|rows|round|rounds|this|last))`;
const ROW_CONTENT = phrase`${BASIC}|${POST_STITCH}|slst|inc|dec|ch N|turn|join|[ N|repeat from`;

/** Reads a row as it stands, or else without its comments. */
export class CommentedRowReader {
  /** The answer for each wording, so that it is asked about once. */
  private readonly verdicts = new Map<string, string | null>();

  constructor(
    private readonly rows: RowReader,
    private readonly names: StitchNames,
    private readonly questions: Questions,
  ) {}

  /** Without `isLabeled`, only words that start as a row are tried without their comments. */
  readRow(scanner: Scanner, isLabeled: boolean): RowReading | null {
    const {tokens, index: startIndex} = scanner;
    const direct = this.rows.readRow(scanner);
    if (scanner.index >= tokens.length - 1 && scanner.isAtSentenceEnd) return direct;
    if ((!direct && !isLabeled) || tokens.length > MAX_ROW_LENGTH) return direct;

    const directEndIndex = scanner.index;
    const isDirectWhole =
      direct !== null && (scanner.isAt(ROW_END) || !/^\w/.test(scanner.peek()) || scanner.peek() === 'and');
    for (const comments of listCommentSets(tokens.slice(startIndex), word => this.names.isNameWord(word))) {
      const variant = new Scanner(removeComments(tokens, comments));
      variant.index = startIndex;
      const reading = this.rows.readRow(variant);
      if (!reading || !variant.isAt(ROW_END)) continue;
      const lastIndex = tokens.indexOf(variant.tokens[variant.index - 1]);
      if (isDirectWhole && !ROW_CONTENT.findIn(joinWords(tokens.slice(directEndIndex, lastIndex + 1))))
        continue;
      scanner.index = variant.isAtEnd ? tokens.length : tokens.indexOf(variant.tokens[variant.index]);
      const doubts = comments.filter(
        comment => comment[0].start < tokens[scanner.index - 1].end && isDoubtful(comment),
      );
      if (doubts.length <= MAX_QUESTION_COUNT && lastIndex + 1 >= directEndIndex)
        return this.addQuestions(reading, doubts);
    }
    // Reading again restores what the row leaves for the next one.
    scanner.index = startIndex;
    return this.rows.readRow(scanner);
  }

  private addQuestions(reading: RowReading, comments: readonly Token[][]): RowReading {
    return {
      ...reading,
      listCandidates: state => {
        const verdicts = comments.map(comment => this.askAbout(comment));
        if (verdicts.includes('instruction')) return [];
        return verdicts.includes(null) ? null : reading.listCandidates(state);
      },
    };
  }

  private askAbout(tokens: Token[]): string | null {
    const words = joinWords(tokens);
    if (!this.verdicts.has(words))
      this.verdicts.set(words, this.questions.ask({kind: 'remark', tokens, choices: CHOICES}));
    return this.verdicts.get(words) ?? null;
  }
}

/** Also removes the brackets that a comment leaves empty. */
function removeComments(tokens: readonly Token[], comments: readonly Token[][]): Token[] {
  const omitted = new Set(comments.flat());
  const kept: Token[] = [];
  for (const token of tokens) {
    if (omitted.has(token)) continue;
    const openIndex = token.word === ']' ? kept.findLastIndex(({word}) => !/^[,;.:-]$/.test(word)) : -1;
    if (kept[openIndex]?.word === '[') kept.length = openIndex;
    else kept.push(token);
  }
  return kept;
}
