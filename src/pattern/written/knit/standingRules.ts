// Sentences that apply to every row after them.
import type {KnitStitchId} from '../../knit/registry';
import {ROW} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {createSlip, readSlipStyle, type SlipStyle} from './slips';

const MAX_SELVEDGE_WIDTH = 30;

const REMINDER = '((remember|be sure|make sure) to)?';
const ALL_SLIPS = phrase`(always? sl (all|the)* (slipped|sl)? st|(all|the)* (slipped|sl)? st (are|should be) always? (slipped|worked))`;
const EXCEPTION = phrase`(,? (unless otherwise WORD|unless WORD otherwise|throughout))?`;
const EDGE = phrase`${REMINDER} {always?} {sl|k|p|keep|work} the? {(first|1 th) N? st? and the? last|first|1 th|last} #? st`;
const EDGE_PAIR = phrase`keep # st (at|on) (each|both|either) (end|ends|side|sides|edge|edges) in garter st?`;
const EVERY_ROW = phrase`((at the? (beginning|start|end))? (of|on|in|for) (every|each|all) ${ROW}|throughout)+`;
const IN_GARTER = phrase`in garter st?`;
const AND = phrase`,? and|,`;

/** `isBesidePurl` decides where the yarn is for a slipped stitch, if the rule does not. */
export interface Selvedge {
  listFirstStitchIds?(isBesidePurl: boolean): KnitStitchId[];
  listLastStitchIds?(isBesidePurl: boolean): KnitStitchId[];
}

/** Reads "Slip all stitches purlwise with the yarn in back". */
export function readSlipRule(scanner: Scanner): SlipStyle | null {
  return scanner.attempt(() => {
    const style = scanner.accept(ALL_SLIPS) && readSlipStyle(scanner);
    return style && Object.keys(style).length > 0 && scanner.accept(EXCEPTION) ? style : null;
  });
}

/** Reads "Slip the first stitch of every row" or "Keep the first and last 2 sts in garter stitch". */
export function readSelvedgeRule(scanner: Scanner): Selvedge | null {
  const width = Number(
    scanner.attempt(
      () => scanner.accept(EDGE_PAIR)?.find(count => Number(count) <= MAX_SELVEDGE_WIDTH) ?? null,
    ),
  );
  if (width > 0) {
    scanner.accept(EVERY_ROW);
    const listKnits = (): KnitStitchId[] => Array(width).fill('k');
    return {listFirstStitchIds: listKnits, listLastStitchIds: listKnits};
  }
  return scanner.attempt(() => {
    const first = readEdge(scanner);
    const second = first && scanner.attempt(() => scanner.accept(AND) && readEdge(scanner));
    return first?.isGeneral || second?.isGeneral ? {...first?.selvedge, ...second?.selvedge} : null;
  });
}

function readEdge(scanner: Scanner): {selvedge: Selvedge; isGeneral: boolean} | null {
  const captures = scanner.accept(EDGE);
  if (!captures) return null;
  const [always, verb, edges, count] = captures;
  const style = readSlipStyle(scanner);
  let isGeneral = scanner.accept(EVERY_ROW) !== null || always !== '' || verb === 'keep';
  if ((verb === 'keep' || verb === 'work') && !scanner.accept(IN_GARTER)) return null;
  Object.assign(style, readSlipStyle(scanner));
  isGeneral = scanner.accept(EVERY_ROW) !== null || isGeneral;
  if (Number(count) > MAX_SELVEDGE_WIDTH) return null;
  const listStitchIds = (isBesidePurl: boolean): KnitStitchId[] => {
    const slip = createSlip({yarnSide: isBesidePurl && !style.isKnitwise ? 'front' : 'back', ...style}, 1);
    return Array(Number(count || 1)).fill(verb === 'sl' ? slip.stitchId : verb === 'p' ? 'p' : 'k');
  };
  return {
    selvedge: {
      ...(edges !== 'last' && {listFirstStitchIds: listStitchIds}),
      ...(edges.endsWith('last') && {listLastStitchIds: listStitchIds}),
    },
    isGeneral,
  };
}
