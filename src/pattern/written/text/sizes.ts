// "Cast on 80 (88, 96)" gives one number per size. The chosen size's number replaces each such list.
import type {Questions} from '../Questions';
import type {Line} from './lines';
import {phrase} from './Phrase';
import {Scanner} from './Scanner';
import {SizedText, type Substitution} from './SizedText';
import {getSourceText} from './sourceText';
import {getRange, isInteger, joinWords, type Token} from './tokens';
import {createWordSet} from './vocabulary';

const VALUE = '((k|p)? DECIMAL (N / N|DECIMAL)? (inch|in|cm)?|-)';
const BRACKETED = `([ [? ${VALUE} ((,|;|:|/|-) ${VALUE})* ((,|;|:|/|-) ${VALUE})* ] (] &(and|st|$))?)`;
const AUDIENCE = '(for (!(or|and) WORD)+|[ WORD+ ])';
const SIZE_LIST = phrase`DECIMAL (N / N|¼|½|¾)? (inch|in|cm|st)? ${BRACKETED} (,? (DECIMAL ,?)* ${BRACKETED})* (N &(st))?|N (/ N)+ !(rc|lc|rpc|lpc)|N (, N)* ,? or N &(st !(apart)|$)|N st ${AUDIENCE} ((,|;)? (or|and)? N st? ${AUDIENCE})+`;
const SIZE_NAMES = phrase`(finished|available)? (size|sizes|to fit) (:|-)?`;
const LIST_UNITS = createWordSet('st inch in cm');
const COUNT_LEADS = createWordSet('on co ch chain');
const COUNT_UNITS = createWordSet('st times rows rounds more');

interface SizeList {
  line: Line;
  startIndex: number;
  tokens: Token[];
  values: string[];
  /** The list counts stitches, rows or repeats, so it is not a conversion or a printed count. */
  isCount: boolean;
}

export interface SizeSelection {
  lines: Line[];
  /** Keeps every size's numbers until there is an answer. */
  sizedText: SizedText;
}

/** Selects the chosen size, or the first one until there is an answer. It yields after each line. */
export function* selectSize(
  text: string,
  lines: Line[],
  questions: Questions,
): Generator<void, SizeSelection> {
  const allLists: SizeList[] = [];
  for (const line of lines) {
    for (const list of findSizeLists(line)) allLists.push(list);
    yield;
  }
  const first = allLists.find(({isCount, values}) => isCount && values.some(value => value !== values[0]));
  if (!first) return {lines, sizedText: new SizedText(text)};
  const sizeCount = first.values.length;
  const names = findSizeNames(text, lines, sizeCount) ?? first.values;
  const choices = names.map((label, index) => ({value: String(index), label}));
  const answer = questions.ask({kind: 'size', tokens: first.tokens, choices, subject: String(sizeCount)});

  const substitutions: Substitution[] = [];
  const tokensByLine = new Map<Line, (Token | null)[]>();
  for (const {line, startIndex, tokens, values} of allLists.filter(
    list => list.values.length === sizeCount,
  )) {
    const lineTokens = tokensByLine.get(line) ?? [...line.tokens];
    const replacement = {...getRange(tokens), word: values[Number(answer ?? 0)]};
    lineTokens.fill(null, startIndex, startIndex + tokens.length)[startIndex] = replacement;
    // In "80 sts (88, 96)" the unit stays, with an empty range.
    const unitIndex = tokens.findIndex(({word}) => LIST_UNITS.has(word));
    if (unitIndex > 0)
      lineTokens[startIndex + 1] = {
        word: tokens[unitIndex].word,
        start: replacement.end,
        end: replacement.end,
      };
    tokensByLine.set(line, lineTokens);
    const unitText = unitIndex > 0 ? text.slice(tokens[unitIndex - 1].end, tokens[unitIndex].end) : '';
    substitutions.push({...getRange(tokens), words: replacement.word + unitText});
  }
  return {
    lines: lines.map(line => ({
      ...line,
      tokens: tokensByLine.get(line)?.filter(token => token !== null) ?? line.tokens,
    })),
    sizedText: new SizedText(text, answer === null ? [] : substitutions),
  };
}

function findSizeLists(line: Line): SizeList[] {
  const lists: SizeList[] = [];
  let scanner: Scanner | undefined;
  for (let startIndex = 0; startIndex < line.tokens.length - 2; startIndex++) {
    const {word} = line.tokens[startIndex];
    if (
      word < '0' ||
      word >= ':' ||
      !canContinueList(line.tokens[startIndex + 1].word, line.tokens[startIndex + 2].word)
    )
      continue;
    scanner ??= new Scanner(line.tokens);
    scanner.index = startIndex;
    const lead = scanner.peek(scanner.peek(-1) === ':' ? -2 : -1);
    if (!scanner.accept(SIZE_LIST)) continue;
    const tokens = scanner.sliceFrom(startIndex);
    const values = listValues(tokens);
    const stitchWords = tokens.filter(token => token.word === 'k' || token.word === 'p');
    const hasUnit = COUNT_UNITS.has(scanner.peek());
    // In "top of ch 3 (48)" the chain is a target, and 48 the printed count.
    const hasLead = COUNT_LEADS.has(lead) && line.tokens[startIndex - 2]?.word !== 'of';
    const isCount = hasLead || hasUnit || (values.length > 2 && (lead === 'k' || lead === 'p'));
    // "k2 (p1, k1) twice" is a repeat, "1/2" a fraction, and "k2 (24)" at the end of a row its printed count.
    const isRepeat =
      stitchWords.some(token => token.word !== lead) ||
      (stitchWords.length > 0 && /^(?:\d|x|twice)/.test(scanner.peek()));
    const isFraction = tokens[1].word === '/' && values.length === 2 && (!isCount || isInteger(lead));
    const isConversion =
      new Set(tokens.map(token => token.word).filter(unit => LIST_UNITS.has(unit))).size > 1;
    if (isRepeat || isFraction || isConversion || isDistribution(values)) continue;
    lists.push({line, startIndex, tokens, values, isCount});
    startIndex = scanner.index - 1;
  }
  return lists;
}

/** Spares most numbers of a row the phrase. */
function canContinueList(word: string, nextWord: string): boolean {
  return (
    word === '[' ||
    nextWord === '[' ||
    nextWord === 'for' ||
    nextWord === '/' ||
    '¼½¾'.includes(word) ||
    (isInteger(nextWord) && (word === '/' || word === ',' || word === 'or'))
  );
}

/** A dash in place of a number means none for that size. */
function listValues(tokens: readonly Token[]): string[] {
  const words = joinWords(tokens)
    .replace(/(\d) ½/g, '$1.5')
    .replace(/(\d) ¼/g, '$1.25')
    .replace(/(\d) ¾/g, '$1.75')
    .replace(/(\d+) ([1357]) \/ ([248])\b/g, (_, whole, numerator, denominator) =>
      String(Number(whole) + numerator / denominator),
    )
    .replace(/([[,;:]) -/g, '$1 0');
  return words.match(/[\d.]+/g) ?? [];
}

/** "60 sts (20, 20, 20)" divides the stitches among needles. */
function isDistribution([total, ...rest]: string[]): boolean {
  return (
    rest.length > 2 &&
    Number(total) > 0 &&
    rest.reduce((sum, value) => sum + Number(value), 0) === Number(total)
  );
}

/** Finds "Sizes: S (M, L)", whose names may be on the next line. */
function findSizeNames(text: string, lines: readonly Line[], sizeCount: number): string[] | null {
  for (const [index, {tokens}] of lines.entries()) {
    const scanner = new Scanner(tokens.slice(0, 4));
    if (!scanner.accept(SIZE_NAMES)) continue;
    const nameTokens =
      tokens.length > scanner.index ? tokens.slice(scanner.index) : (lines[index + 1]?.tokens ?? []);
    const names = getSourceText(text, nameTokens)
      .split(/[()[\]{},;/]/)
      .map(name => name.trim())
      .filter(name => /\w/.test(name));
    if (names.length === sizeCount) return names;
  }
  return null;
}
