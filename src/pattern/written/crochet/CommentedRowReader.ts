import type {RowReading} from '../grammar';
import type {Questions} from '../Questions';
import {phrase} from '../text/Phrase';
import {Scanner} from '../text/Scanner';
import {joinWords, type Token} from '../text/tokens';
import {isDoubtful, isRowWord, listCommentSets} from './comments';
import {correctRow} from './corrections';
import {ANY_STITCH, FASTEN_OFF, IN} from './fragments';
import type {RowReader} from './RowReader';
import {expandSectionRepeat} from './sectionRepeats';
import type {StitchNames} from './StitchNames';

const MAX_ROW_LENGTH = 300;
/** A row with more doubtful comments is prose, and is not understood. */
const MAX_QUESTION_COUNT = 3;
const CHOICES = [{value: 'instruction'}, {value: 'remark'}];

const ROW_END = phrase`(,|;|-|and|then)* ($|${FASTEN_OFF}|until|for N|repeat (row|rows|round|rounds|this|last))`;
const ROW_CONTENT = phrase`${ANY_STITCH}|ch N|turn|join|[ N|repeat|around|across|times`;
const FURTHER_STITCHES = phrase`${ANY_STITCH} st? ${IN} the? (next|each|last|same)|repeat from STAR`;

/** Reads a row as it stands, or else corrected and without its comments. */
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
    const findIndex = (token?: Token): number =>
      token ? tokens.findIndex(({end}) => end > token.start) : tokens.length;
    for (const {variant, comments} of this.listVariants(tokens, startIndex)) {
      const reading = this.rows.readRow(variant);
      if (!reading || !variant.isAt(ROW_END)) continue;
      const endIndex = findIndex(variant.tokens[variant.index - 1]) + 1;
      const extension = variant
        .sliceFrom(startIndex)
        .filter(({start}) => start >= tokens[directEndIndex].start);
      if (endIndex < directEndIndex || (isDirectWhole && !ROW_CONTENT.findIn(joinWords(extension)))) continue;
      scanner.index = Math.max(endIndex, findIndex(variant.tokens[variant.index]));
      // An edging has no computed stitches, so no answer would change it.
      const doubts = comments.filter(
        comment =>
          !reading.isEdging && comment[0].start < tokens[scanner.index - 1].end && isDoubtful(comment),
      );
      if (doubts.length <= MAX_QUESTION_COUNT) return this.addQuestions(reading, doubts);
    }
    scanner.index = startIndex;
    // A row that stops before its other stitches is not understood as a whole.
    if (isLabeled && direct?.isOpen && FURTHER_STITCHES.findIn(joinWords(tokens.slice(directEndIndex))))
      return null;
    // Reading again restores what the row leaves for the next one.
    return this.rows.readRow(scanner);
  }

  /** Lists the forms of the row at `startIndex`, from the least changed one. Each scanner stands at the row's start. */
  private listVariants(
    tokens: readonly Token[],
    startIndex: number,
  ): {variant: Scanner; comments: Token[][]}[] {
    const isKnownWord = (word: string): boolean => isRowWord(word) || this.names.isNameWord(word);
    const written = tokens.slice(startIndex);
    const corrected = expandSectionRepeat(correctRow(written, isKnownWord));
    const commentSets = listCommentSets(corrected, isKnownWord);
    if (joinWords(corrected) !== joinWords(written)) commentSets.unshift([]);
    return commentSets.map(comments => {
      const variant = new Scanner([...tokens.slice(0, startIndex), ...removeComments(corrected, comments)]);
      variant.index = startIndex;
      return {variant, comments};
    });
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
