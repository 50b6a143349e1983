import type {ChartSymbol} from './definition';

// Each mark ends at the cell's top-left corner, so that a symbol's own path can follow it.
const PURL_DOT = 'm9.4 17.4a0.6 0.6 0 0 1 1.2 0a0.6 0.6 0 0 1 -1.2 0m-9.4-17.4';
const PURL_BAR = 'm7 17.5h6m-13-17.5';
const TWIST_TILDE = 'm7 3q1.5-2 3 0t3 0m-13-3';

export function addPurlMark({cyc, jis = cyc}: ChartSymbol): ChartSymbol {
  return {cyc: PURL_DOT + cyc, jis: PURL_BAR + jis};
}

export function addTwistMark({cyc, jis = cyc}: ChartSymbol): ChartSymbol {
  return {cyc: TWIST_TILDE + cyc, jis: TWIST_TILDE + jis};
}
