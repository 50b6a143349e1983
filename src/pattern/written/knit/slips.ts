import type {KnitStitchId} from '../../knit/registry';
import type {StitchTerm} from '../../terms';
import {createStitch} from '../row/termBuilders';
import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';
import {KNITWISE, PURLWISE, YARN_IN_BACK, YARN_IN_FRONT} from './stitchWords';

export interface SlipStyle {
  isKnitwise?: boolean;
  yarnSide?: 'front' | 'back' | 'wrongSide';
}

const STYLE_RULES: Rule<SlipStyle>[] = [
  [phrase`${KNITWISE}`, () => ({isKnitwise: true})],
  [phrase`${PURLWISE}`, () => ({isKnitwise: false})],
  [phrase`${YARN_IN_FRONT} !(,? sl)`, () => ({yarnSide: 'front'})],
  [phrase`${YARN_IN_BACK} !(,? sl)`, () => ({yarnSide: 'back'})],
  [
    phrase`with the? yarn held? (on|to|at) the? (ws|wrong side) (of the? work)?`,
    () => ({yarnSide: 'wrongSide'}),
  ],
];

const FORWARD = '(yf|yfwd|bring? the? yarn (forward|to the? front))';
const BACK = '(yb|ybk|(bring|take)? the? yarn (to the?)? back)';
const SLIP = phrase`{(${YARN_IN_FRONT} ,?|${FORWARD} ,? &(sl N? WORD? WORD? ,? ${BACK}))?} {((${YARN_IN_BACK}|${BACK}) ,?)?}
  {sl|s &(N)|slyf|slyb|slwyif|slwyib} (the|a)? (next|first|last|1 th)? #? st? {((k|p) &(,|;|]|STAR|$|wyif|wyib))?} {(wyif|wyib)?}`;
const YARN_RETURN = phrase`,? ${BACK}`;

/** Reads "sl1", "slip 2 purlwise with yarn in front" or "yf, sl1, yb". */
export function readSlip(scanner: Scanner): (SlipStyle & {count: number}) | null {
  const captures = scanner.accept(SLIP);
  if (!captures) return null;
  const [front, back, name, count, direction, suffix] = captures;
  const style: SlipStyle = direction ? {isKnitwise: direction === 'k'} : {};
  if (front || name.endsWith('f') || suffix === 'wyif') style.yarnSide = 'front';
  if (back || name.endsWith('b') || suffix === 'wyib') style.yarnSide = 'back';
  Object.assign(style, readSlipStyle(scanner));
  if (front) scanner.accept(YARN_RETURN);
  return {...style, count: Number(count || 1)};
}

export function readSlipStyle(scanner: Scanner): SlipStyle {
  const style: SlipStyle = {};
  for (;;) {
    const fields = scanner.attempt(() => {
      const isBracketed = scanner.acceptWord('[');
      scanner.acceptWord(',');
      scanner.acceptWord('and');
      const first = scanner.acceptRule(STYLE_RULES);
      const both = first && {...first, ...scanner.acceptRule(STYLE_RULES)};
      return !isBracketed || scanner.acceptWord(']') ? both : null;
    });
    if (!fields) return style;
    Object.assign(style, fields);
  }
}

export function createSlip({isKnitwise, yarnSide}: SlipStyle, count: number): StitchTerm {
  const getId = (isInFront: boolean): KnitStitchId =>
    `${isKnitwise ? 'sl1k' : 'sl1'} ${isInFront ? 'wyif' : 'wyib'}`;
  return {
    ...createStitch(getId(yarnSide === 'front'), count),
    ...(yarnSide === 'wrongSide' && {wrongSideStitchId: getId(true)}),
  };
}
