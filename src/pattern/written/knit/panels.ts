// A stitch pattern within a row: "work Row 1 of Cable Panel", "work Lace to last 3 sts".
import type {Term} from '../../terms';
import type {Decisions} from '../row/Decisions';
import type {Fill} from '../row/fills';
import {createStitch, isFill, repeatTimes, repeatToEnd} from '../row/termBuilders';
import {getNameKey} from '../statements/names';
import {ROW} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {readRunExtent} from './extents';
import {countConsumed} from './termQueries';

const NAME_WORD = `(!(${ROW}|k|p|work|begin|start|continue|even|all|each|until|for|to|as|in|of|on|and|then|with|once|twice|over|across|around|repeat|next|last|x) WORD)`;
const ROW_REFERENCE = '{(row|round) N|(N th|first|second|next|appropriate) (row|round)}';
const PANEL = phrase`work? (the? ${ROW_REFERENCE} (of|from))? in? the? {!(st) ${NAME_WORD} ${NAME_WORD}? ${NAME_WORD}? ${NAME_WORD}?}
  (${ROW_REFERENCE}|[ ${ROW_REFERENCE} ])? (as (set|established))?`;
const PANEL_START = phrase`work|the? (row|round|N th|first|second|next)|WORD? WORD? WORD (pattern|panel)|pattern`;
const TERM_END = phrase`(,|;) (k|p|pm|sm|sl|place|work|yo|[|STAR|repeat from)|]|STAR|twice|N times|once`;
const NUMBERS_BY_ORDINAL: Record<string, number> = {first: 1, second: 2};

export interface PanelReading {
  name: string;
  /** null if the panel's row is unknown or does not fit its extent. */
  terms: Term[] | null;
}

/** Returns null if the words name no stitch pattern of the text. The first parse accepts any name. */
export function readPanel(scanner: Scanner, decisions: Decisions, isRowStart: boolean): PanelReading | null {
  if (!scanner.isAt(PANEL_START) && scanner.peek(-1) !== 'work') return null;
  return scanner.attempt(() => {
    const captures = scanner.accept(PANEL);
    if (!captures) return null;
    const [leadingRow, words, trailingRow] = captures;
    const extent = readRunExtent(scanner);
    // A pattern that fills the row is a statement of its own.
    if (isRowStart ? extent === null || !scanner.isAt(TERM_END) : extent === null && !scanner.isAt(TERM_END))
      return null;
    const name = getNameKey(words);
    const state = decisions.getState();
    const terms = state
      ? state.findPanelTerms(name, parseRowNumber(leadingRow || trailingRow))
      : [createStitch('k')];
    return terms === undefined ? null : {name, terms: terms && fitPanel(terms, extent)};
  });
}

function parseRowNumber(words: string): number | undefined {
  return Number(words.replace(/\D/g, '')) || NUMBERS_BY_ORDINAL[words.split(' ')[0]];
}

/** Makes the panel's own "to end" stop where `extent` does. A panel of a fixed width repeats as a whole. */
function fitPanel(terms: Term[], extent: number | Fill | null): Term[] | null {
  const [fill, ...otherFills] = terms.filter(isFill);
  if (!fill) return extent === null ? [repeatTimes(terms, 1)] : fitPanel([repeatToEnd(terms)], extent);
  if (extent === null || otherFills.length > 0 || fill.extent.kind !== 'toEnd') return null;
  const replaceFill = (fitted: Term): Term[] => terms.map(term => (term === fill ? fitted : term));
  if (typeof extent !== 'number') {
    const reservedCount = extent.reservedCount + fill.extent.reservedCount;
    return replaceFill(repeatToEnd(fill.terms, {...fill.extent, ...extent, reservedCount}));
  }
  const fixedWidth = countConsumed(terms.filter(term => term !== fill));
  const passWidth = countConsumed(fill.terms);
  if (fixedWidth === null || !passWidth) return null;
  const passCount = (extent - fixedWidth) / passWidth;
  return Number.isInteger(passCount) && passCount >= 0
    ? replaceFill(repeatTimes(fill.terms, passCount))
    : null;
}
