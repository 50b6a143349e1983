/** Folds typographic variants into the characters that the grammar reads. Line numbers are preserved. */
export function normalizeText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
      .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u2018\u2019]/g, "'")
      .replace(/[\u2217\u204e]/g, '*')
      .replace(/\u00d7/g, 'x')
      // A copied table separates its cells with tabs or vertical bars.
      .replace(/(?:[^\S\n]|\|)+/g, ' ')
      .replace(
        /^ ?(?:[\u2022\u00b7\u25e6\u25aa>#]+ ?|(?:[-*]|\d+[.)]) (?=\**(?:rows?|r\d|cast|bind|repeat rows?)\b))?| $/gim,
        '',
      )
      .replace(/^\*\*([^*\n]{1,80})\*\*/gm, '$1')
      // The grammar rescans separators for each alternative, so a long rule of dashes or dots is shortened.
      .replace(/[ ,;.:=-]{25,}/g, run => run.slice(0, 12) + run.slice(-12))
  );
}

/** Unlike `toLowerCase` on the whole text, this never changes an offset. */
export function lowerAsciiLetters(text: string): string {
  return text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
}
