import type {Language} from '@constants/languages';
import en from '@i18n/locales/en/crochetNotation.json';
import es from '@i18n/locales/es/crochetNotation.json';
import ja from '@i18n/locales/ja/crochetNotation.json';
import ko from '@i18n/locales/ko/crochetNotation.json';
import zhHans from '@i18n/locales/zh-Hans/crochetNotation.json';
import {fillTemplate} from '../notation';
import {BASIC_STITCHES, CROCHET_STITCHES, type CrochetStitchId, type SingleStitchId} from './registry';

/** How each language writes a row of crochet. */
export const CROCHET_NOTATIONS = {en, es, ja, ko, 'zh-Hans': zhHans};

export interface CrochetTextOptions {
  language: Language;
  /** Applies to English only. */
  hasUkTerms?: boolean;
}

const UK_MEANINGS: Partial<Record<CrochetStitchId, string>> = {
  sc: 'double crochet',
  hdc: 'half treble',
  dc: 'treble',
  tr: 'double treble',
  dtr: 'triple treble',
  'rev sc': 'reverse double crochet (crab stitch)',
  'split sc': 'split double crochet (waistcoat stitch)',
  'special sc': 'the pattern’s own form of double crochet',
  'special hdc': 'the pattern’s own form of half treble',
  'special dc': 'the pattern’s own form of treble',
  esc: 'extended double crochet',
  ehdc: 'extended half treble',
  edc: 'extended treble',
  hhdc: 'herringbone half treble',
};

export function getCrochetAbbreviation(stitchId: CrochetStitchId, options: CrochetTextOptions): string {
  const {abbreviations, compoundAbbreviations} = CROCHET_NOTATIONS[options.language];
  const {family, baseId} = CROCHET_STITCHES[stitchId];
  if (family !== 'single') return fillCompoundTemplate(compoundAbbreviations[family], stitchId, options);
  const abbreviation = abbreviations[stitchId as SingleStitchId];
  return baseId && isUkEnglish(options)
    ? abbreviation.replace(baseId, BASIC_STITCHES[baseId].ukName)
    : abbreviation;
}

export function getCrochetMeaning(stitchId: CrochetStitchId, options: CrochetTextOptions): string {
  const {meanings, compoundMeanings} = CROCHET_NOTATIONS[options.language];
  const {family} = CROCHET_STITCHES[stitchId];
  if (family !== 'single') return fillCompoundTemplate(compoundMeanings[family], stitchId, options);
  return (isUkEnglish(options) && UK_MEANINGS[stitchId]) || meanings[stitchId as SingleStitchId];
}

function fillCompoundTemplate(
  template: string,
  stitchId: CrochetStitchId,
  options: CrochetTextOptions,
): string {
  const {baseId, postCount} = CROCHET_STITCHES[stitchId];
  return fillTemplate(template, {stitch: getCrochetAbbreviation(baseId!, options), total: postCount});
}

function isUkEnglish({language, hasUkTerms = false}: CrochetTextOptions): boolean {
  return hasUkTerms && language === 'en';
}
