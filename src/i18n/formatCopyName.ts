import type {Language} from '@constants/languages';
import {i18n} from './i18n';

/**
 * Names a duplicate, with a number if the name is in `existingNames`. `name` is shortened so that the result has at
 * most `maxLength` code points.
 */
export function formatCopyName(
  name: string,
  language: Language,
  maxLength: number,
  existingNames: readonly string[] = [],
): string {
  const t = i18n.getFixedT(language, 'common');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber > 1 ? ` ${copyNumber}` : '';
    const availableLength = maxLength - Array.from(t('copyName', {name: ''}) + suffix).length;
    const copyName = t('copyName', {name: Array.from(name).slice(0, availableLength).join('')}) + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
