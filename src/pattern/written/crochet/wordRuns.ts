// Reads a phrase of free word order as the longest run of words from its vocabulary.
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {isInteger, joinWords} from '../text/tokens';
import {createWordSet} from '../text/vocabulary';
import {ANY_STITCH, FASTEN_OFF} from './fragments';

const MAX_RUN_LENGTH = 36;

/** No phrase ends in one of these, and a stitch's name after one is a noun. */
const LINK_WORDS = createWordSet(
  'a an the your this that of to in into on onto at with using by through / -',
);
const CONNECTIVES = createWordSet(', ; and then now');
const ADJECTIVES = createWordSet(
  'first beginning starting initial original standing turning next last th second third fourth fifth top join',
);
const NEXT_ITEM = phrase`(work|make)? (ch N|N -? ch|N? ${ANY_STITCH})|N !(th|st _ !(N))|${FASTEN_OFF}`;
const COMPOUND_HYPHEN = phrase`- ((1|2|3|4|5|6|7|8|9) !(${ANY_STITCH}|st|ch -|corner|corners|group)|sp|ch !(N))`;

/** `vocabulary` lists any integer as "N". The run ends before the row's next item unless `includesItems` is set. */
export function readWordRun(
  scanner: Scanner,
  vocabulary: ReadonlySet<string>,
  includesItems = false,
): string {
  const startIndex = scanner.index;
  let endIndex = startIndex;
  for (; scanner.index < startIndex + MAX_RUN_LENGTH; scanner.index++) {
    const word = scanner.peek();
    if (!vocabulary.has(isInteger(word) ? 'N' : word)) break;
    if (!includesItems && scanner.index > startIndex && isAtNextItem(scanner)) break;
    if (!LINK_WORDS.has(word) && !CONNECTIVES.has(word)) endIndex = scanner.index + 1;
  }
  scanner.index = endIndex;
  return joinWords(scanner.sliceFrom(startIndex));
}

function isAtNextItem(scanner: Scanner): boolean {
  const [word, previousWord] = [scanner.peek(), scanner.peek(-1)];
  if (word === '-')
    return !scanner.isAt(COMPOUND_HYPHEN) || (previousWord !== 'ch' && !isInteger(previousWord));
  const continuesNoun =
    isInteger(previousWord) || (isInteger(word) && (previousWord === 'ch' || scanner.peek(1) === 'tog'));
  if (continuesNoun) return word === 'ch' && isInteger(scanner.peek(1));
  return !LINK_WORDS.has(previousWord) && !ADJECTIVES.has(previousWord) && scanner.isAt(NEXT_ITEM);
}
