// Targets outside the previous row: row ends, another piece, an earlier row or a marker. Their stitches are not computed.
import {ROW} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {ANY_STITCH, IN} from './fragments';
import {findRowLabel} from './rowLabels';

const ALONG = '(across|around|along|alongside|down|up)';
const EDGE =
  '(edge|edges|sides|perimeter|row -? (end|ends)|layers|thicknesses|leg|legs|piece|pieces|opening|ribbing)';
const ITEM =
  '(blanket|cloth|dishcloth|washcloth|scarf|afghan|throw|shawl|potholder|brim|band|holder|elastic|hair tie)';
const MODIFIER = `(!(${ANY_STITCH}|st|ch|sp|and|then|with|to|until|for|blo|flo|loop|ring|mr|turn|join|${ALONG}|(other|opposite|right|wrong|this) side) (WORD|N th?))`;
const MODIFIERS = `${MODIFIER}? ${MODIFIER}? ${MODIFIER}? ${MODIFIER}?`;
const REST = `(!(and|then|working|having|with|making|placing|putting|join|turn|ch|until|skip|repeat|fasten|N? ${ANY_STITCH}) (WORD|N)|(the|each|next|first|last) ${ANY_STITCH})*`;

const EXTERNAL_TARGET = phrase`(evenly spaced? (all? (the way)? ${ALONG} ${REST})?
  |per row|${IN} the? (top|bottom|upper|lower) (left|right) (st|corner)|(${IN}|over|around) _ _? _? N ${ROW} (below|down)|(all (the way)?)? (${IN}|${ALONG}|between) ((each|every|all|the|N)+ st (of|on|around))? ${MODIFIERS} (${EDGE}|${ITEM}|side|marker|marked|(next|each|every|same) (other|N)? (row|rows) !(below|$ !(_))) ${REST} ${REST})`;
const EXTERNAL_SUFFIX = phrase`((of|on|in|from|through|${ALONG}) ${MODIFIERS} (${EDGE}|${ITEM})|((over|of|in) _ _? _?)? from? N ${ROW} (below|down)|with the? marker|evenly) ${REST}`;
const WITH_STITCH = '(with (a|1)? (slst|sc))';
const PIECE_JOIN = phrase`(join|attach|connect) it? ${WITH_STITCH}? (to|with|${IN})? (the|your)? (first|second|other|N th|both|2)? (leg|legs|piece|pieces) tog? ${WITH_STITCH}?`;
const LEG = '((the|your)? (first|second|other|N th) leg|leg (1|2))';
const LEG_JOIN = phrase`(continue|continuing|working|still)? (from|with|on) ${LEG} (still? on (the|your) hook)? &((,|and) make? (ch N|N ch))
  |((join|attach|connect) it? ${WITH_STITCH}?|slst) (to|with|${IN}) (the? (first|last|next|any) st (of|on))? ${LEG} ${WITH_STITCH}?`;
const ROW_SUFFIX = phrase`(of|from|on|in) the? ((row|round|r) #|# th (row|round)|{first} (row|round))`;

/** Reads "from the second leg" before a chain, or "join to the first leg with a sc". */
export function readLegJoin(scanner: Scanner): boolean {
  return scanner.accept(LEG_JOIN) !== null;
}

/** Reads "join both pieces with a sc". */
export function readPieceJoin(scanner: Scanner): boolean {
  return scanner.accept(PIECE_JOIN) !== null;
}

/** Reads "evenly along the edge" or "through both layers". */
export function readExternalTarget(scanner: Scanner): boolean {
  return scanner.accept(EXTERNAL_TARGET) !== null;
}

/** Reads the "of the first leg" or "of round 3" after a target. Returns true if that is not the previous row. */
export function readExternalSuffix(scanner: Scanner): boolean {
  const number = scanner.accept(ROW_SUFFIX)?.join('').replace('first', '1');
  const isEarlierRow =
    number !== undefined && Number(number) + 1 !== findRowLabel(scanner.tokens)?.numbers[0];
  return scanner.accept(EXTERNAL_SUFFIX) !== null || isEarlierRow;
}
