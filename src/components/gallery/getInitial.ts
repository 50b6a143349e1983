import {VISIBLE_CHARACTER} from '@services/gallery/schemas';

/**
 * A flag's two regional indicators, or a character with its marks, skin tone, tags and joined emoji.
 * Hermes has no Intl.Segmenter.
 */
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d\S)*/gu;

/** Returns the first visible grapheme in upper case. */
export function getInitial(nickname: string): string {
  const graphemes = nickname.toUpperCase().normalize().match(GRAPHEME);
  return graphemes?.find(grapheme => VISIBLE_CHARACTER.test(grapheme)) ?? '';
}
