import type {Language} from '@constants/languages';

export const FONT_WEIGHTS = ['regular', 'semibold', 'bold'] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

// Han glyph forms differ between Japanese and Chinese, so the app language selects the typeface.
export const TYPEFACES = {
  en: 'NotoSans',
  es: 'NotoSans',
  ja: 'NotoSansJP',
  ko: 'NotoSansKR',
  'zh-Hans': 'NotoSansSC',
} as const satisfies Record<Language, string>;

const STYLE_NAMES: Record<FontWeight, string> = {regular: 'Regular', semibold: 'SemiBold', bold: 'Bold'};

/** One family per weight. The result is both the file name (Android) and the PostScript name (iOS). */
export function getFontFamily(language: Language, weight: FontWeight): string {
  return `${TYPEFACES[language]}-${STYLE_NAMES[weight]}`;
}
