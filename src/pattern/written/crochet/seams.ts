// A row that closes a flat piece into a tube. Like an edging, it has no computed stitches.
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {joinWords} from '../text/tokens';
import {FIRST} from './fragments';
import type {CrochetRowReading} from './RowReader';
import {createStitch} from './termBuilders';

const MAX_SEAM_LENGTH = 60;
const FIRST_EDGE = `(the? (${FIRST} row?|(foundation|starting|beginning) (ch|row)))`;
const SEAM_START = phrase`(ch 1 , (turn ,)?)? (fold|join (the? last|${FIRST_EDGE})|(with|hold|holding) the? (rs|ws|(right|wrong) sides))`;
const BOTH_EDGES = phrase`${FIRST_EDGE} (and|to) the? last (row|rows)|last row? (and|to) ${FIRST_EDGE}`;
const SEAM_STITCH = phrase`{slst|sc} (in each st|across|through both|${FIRST_EDGE})`;

/** Reads the sentence "Fold in half and sl st the foundation chain and the last row together". */
export function readSeamRow(scanner: Scanner): CrochetRowReading | null {
  if (!scanner.isAt(SEAM_START)) return null;
  return scanner.attempt(() => {
    const startIndex = scanner.index;
    while (!scanner.isAtSentenceEnd && scanner.index < startIndex + MAX_SEAM_LENGTH) scanner.index++;
    const words = joinWords(scanner.sliceFrom(startIndex));
    const name = scanner.isAtSentenceEnd && BOTH_EDGES.findIn(words) && SEAM_STITCH.findIn(words)?.[1];
    if (!name) return null;
    const terms = [createStitch(name === 'sc' ? 'sc' : 'sl st', {kind: 'fabricEdge'})];
    return {listCandidates: () => [{terms}], isEdging: true};
  });
}
