import type {Language} from '@constants/languages';
import {i18n} from './i18n';

/** Names a duplicate. `name` is shortened so that the result has at most `maxLength` code points. */
export function formatCopyName(name: string, language: Language, maxLength: number): string {
  const t = i18n.getFixedT(language, 'common');
  const availableLength = maxLength - Array.from(t('copyName', {name: ''})).length;
  return t('copyName', {name: Array.from(name).slice(0, availableLength).join('')});
}
