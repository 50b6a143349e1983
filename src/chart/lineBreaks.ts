/** Kana, Han and Hangul, between any two of which a line may break. */
const CJK = '[\\u3040-\\u30ff\\u4e00-\\u9fff\\uac00-\\ud7af]';
const BREAKABLE_CHARACTER = new RegExp(`${CJK}(?=${CJK}|\\d)|\\d(?=${CJK})`, 'g');

/** For display only: prevents a line break inside a term such as "2 der", "右上3目一度" or "겉뜨기 2코". */
export function preventBreaksInTerms(rowText: string): string {
  return rowText
    .replace(/((?:^|[,:[(]) ?\d+) /g, '$1\u00a0')
    .replace(/([\uac00-\ud7af]) (?=\d)/g, '$1\u00a0')
    .replace(BREAKABLE_CHARACTER, '$&\u2060');
}
