import {VISIBLE_CHARACTER} from '@services/gallery/schemas';

/**
 * A flag's two regional indicators, or a visible character with its marks, skin tone, tags and joined emoji.
 * Hermes has no Intl.Segmenter.
 */
const GRAPHEME = new RegExp(
  String.raw`[\u{1f1e6}-\u{1f1ff}]{2}|${VISIBLE_CHARACTER.source}(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d\S)*`,
  'u',
);

/** Returns the first visible grapheme in upper case. */
export function getInitial(nickname: string): string {
  return GRAPHEME.exec(nickname.toUpperCase().normalize())?.[0] ?? '';
}
