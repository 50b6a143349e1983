import {openSync} from 'fontkit';
import path from 'node:path';
import {LANGUAGES} from '@constants/languages';
import {FONT_WEIGHTS, getFontFamily} from '@styles/fonts';
import {FONT_DIRECTORY, getTableCharacters} from '../../tools/fonts/fontCharacters';

describe.each(LANGUAGES.flatMap(language => FONT_WEIGHTS.map(weight => [language, weight])))(
  'the %s %s font',
  (language, weight) => {
    const family = getFontFamily(language, weight);
    const font = openSync(path.join(FONT_DIRECTORY, `${family}.ttf`));

    test('covers every character of the string tables (regenerate with `npm run fonts`)', () => {
      const missingCharacters = getTableCharacters(language).filter(
        character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
      );
      expect(missingCharacters.join('')).toBe('');
    });

    test('has its family name as PostScript name, by which iOS finds it', () => {
      expect(font.postscriptName).toBe(family);
    });
  },
);
