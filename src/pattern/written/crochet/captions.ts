// Words within a row that only name what its stitches make: "(corner made)", "for the handle".
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';
import {BASIC, CLUSTER, FIRST, IN, ORDINAL, SHELL, SIZED_CHAIN} from './fragments';

const SHAPE = `((a|an|the|your|each|N|${FIRST}|${ORDINAL}|last|next|beginning|new|other)* (corner|corners|handle|handles|strap|petal|petals|point|peak|valley|armhole|buttonhole
  |(hanging|${SIZED_CHAIN}) (loop|sp)|tentacle|tentacles|leg|arm|ear|thumb|nose|tail|eyelet|leaf) (sp|opening|hole)?)`;
const STITCH_SHAPE = `((a|1|${FIRST}|beginning)* (${SHELL}|${CLUSTER} st?|picot|inc|dec))`;
const MADE = '(made|formed|completed|complete|created)';
const PURPOSE = `((this (is|will be|makes|forms|creates)|for|to (form|make|create)|forming|making|creating|forms|makes) ${SHAPE})`;
const CAPTION = phrase`[ (${SHAPE} ${MADE}?|${STITCH_SHAPE} ${MADE}|${PURPOSE}|N (rows|rounds) (in? total|in all)?|end of (row|round)|this = ${STITCH_SHAPE}|(also? known as|this is called) ~) .? ]|(${SHAPE}|${STITCH_SHAPE}) ${MADE}|${PURPOSE}`;
const INCREASE_GLOSS = phrase`[ (2 ${BASIC} ${IN} (the|each|1|same|next)+ (st|${BASIC})|${BASIC} 2 tog) ] !(x|N times)`;
const INCREASE_NAME = phrase`[ (a|an)? (inc|dec) ] !(x|N times)`;

export function skipCaption(scanner: Scanner): boolean {
  const previousWord = scanner.peek(-1);
  if (/^(?:inc|dec)$/.test(previousWord) && scanner.accept(INCREASE_GLOSS)) return true;
  if (/^(?:st|tog|around)$/.test(previousWord) && scanner.accept(INCREASE_NAME)) return true;
  return scanner.accept(CAPTION) !== null;
}
