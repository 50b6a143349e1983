import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import {LANGUAGES, type Language} from '@constants/languages';
import {FONT_WEIGHTS, getFontFamily, TYPEFACES} from '@styles/fonts';
import {FONT_DIRECTORY, getTableCharacters} from './fontCharacters';

const PACKAGE_NAMES = {
  NotoSans: 'noto-sans',
  NotoSansJP: 'noto-sans-jp',
  NotoSansKR: 'noto-sans-kr',
  NotoSansSC: 'noto-sans-sc',
};
const SOURCE_STYLES = {regular: '400Regular', semibold: '600SemiBold', bold: '700Bold'};

const PRINTABLE_ASCII = String.fromCharCode(...Array.from({length: 95}, (_, index) => 32 + index));
// Punctuation that code inserts between strings, and the output of Intl's date and number formats.
const FORMATTING_CHARACTERS =
  '\u00a0\u202f×·–—−…‘’“”•°©áéíóú年月日時时分秒午前後上下년월일시분초오전후、，：（）';

/** Writes each Noto Sans family, subset to the characters that its languages display. */
async function buildFonts(): Promise<void> {
  for (const typeface of new Set(Object.values(TYPEFACES))) {
    const languages: Language[] = LANGUAGES.filter(language => TYPEFACES[language] === typeface);
    const characters =
      PRINTABLE_ASCII + FORMATTING_CHARACTERS + languages.flatMap(getTableCharacters).join('');
    for (const weight of FONT_WEIGHTS) {
      const style = SOURCE_STYLES[weight];
      const sourcePath = require.resolve(
        `@expo-google-fonts/${PACKAGE_NAMES[typeface]}/${style}/${typeface}_${style}.ttf`,
      );
      // Name ids 13 and 14 hold the licence notice, which the Open Font License requires in each copy.
      const font = await subsetFont(await readFile(sourcePath), characters, {preserveNameIds: [13, 14]});
      await writeFile(path.join(FONT_DIRECTORY, `${getFontFamily(languages[0], weight)}.ttf`), font);
    }
  }
}

void buildFonts();
