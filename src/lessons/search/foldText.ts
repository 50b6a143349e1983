import {normalizeSearchText} from '@i18n/searchText';

const KATAKANA_OFFSET = 0x60;
const FIRST_FINAL_CONSONANT = 0x11a8;
/** The keys that type U+11A8 to U+11C2. */
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';
/** Each entry is a character followed by its replacement. */
const EQUIVALENTS =
  'ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ ぁあ ぃい ぅう ぇえ ぉお っつ ゃや ゅゆ ょよ 一1 二2 两2 三3 ×x';

const REPLACEMENTS = new Map([
  ...normalizeSearchText(FINAL_CONSONANT_KEYS)
    .split(' ')
    .map((keys, index) => [String.fromCharCode(FIRST_FINAL_CONSONANT + index), keys] as const),
  ...normalizeSearchText(EQUIVALENTS)
    .split(' ')
    .map(entry => [entry[0], entry.slice(1)] as const),
]);
const REPLACED_CHARACTER = new RegExp(`[${Array.from(REPLACEMENTS.keys()).join('')}]`, 'g');

/**
 * Reduces `text` to words separated by one space, such that text which an input method is still composing
 * is a prefix of its final form. Hangul becomes its keystrokes, since "곰" precedes "고무". Kana becomes
 * full-size hiragana without voicing marks, since "こ" precedes "ゴ".
 */
export function foldText(text: string): string {
  return (
    normalizeSearchText(text)
      // Apostrophes, kana voicing marks, and the vowel dots of the Cheonjiin keyboard.
      .replace(/['’‘`\u3099\u309a\u119e\u11a2]/g, '')
      .replace(/[ァ-ヶ]/g, katakana => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET))
      .replace(REPLACED_CHARACTER, character => REPLACEMENTS.get(character)!)
      .replace(/(\d) ?[x*/] ?(\d)/g, '$1x$2')
      .replace(/[^a-z0-9\u1100-\u11ffぁ-ゖー\u4e00-\u9fff]+/g, ' ')
      .trim()
  );
}
