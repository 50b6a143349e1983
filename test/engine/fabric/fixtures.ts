import {getChartModel} from '@chart/chartModel';
import {parseChartText} from '@chart/chartText';
import type {ChartGrid} from '@chart/types';
import type {DrawableRow} from '@engine/graph/drawableRows';
import {getPlayablePart} from '@engine/knitting/playablePart';

export function getChartRows(grid: ChartGrid): readonly DrawableRow[] {
  return getPlayablePart(getChartModel(grid).parts[0]).rows;
}

/** Repeats a motif, given top row first. */
export function tileChart(text: string, repeatsAcross: number, repeatsUp: number): ChartGrid {
  const rows = text.split(' ').map(row => `${row.repeat(repeatsAcross)} `);
  return parseChartText(rows.join('').repeat(repeatsUp));
}

export const HORSESHOE_LACE =
  '.......... ....o<o... .......... ...o.<.o.. .......... ..o..<..o. .......... .o...<...o';

export const SPECIAL_CHARTS = Object.entries({
  'every operation on both sides': parseChartText(String.raw`
    -.o/o\o%o<oo^o.
    -.o/o\o%o<oo^o.`),
  'a double yarn over': parseChartText('...-.. ./oo/.'),
  'a triple yarn over knitted together': parseChartText('.o^o.x /ooo<x'),
  'yarn overs at both edges': parseChartText('...... o/..\\o o/..\\o'),
  'yarn overs in the last row': parseChartText('oo//oo<x ......-x'),
  'a single stitch': parseChartText('xx.x xx-x xx.x'),
  'a point': parseChartText('xx^xx x...x x/.\\x .....'),
  'horseshoe lace': tileChart(HORSESHOE_LACE, 2, 1),
  'a corner-to-corner dishcloth': parseChartText(`
    -%o%--xx
    .../o/.x
    --o-----
    ....o..x
    --o---xx
    x..o..xx`),
});
