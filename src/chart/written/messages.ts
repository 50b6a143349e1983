import type {Language} from '@constants/languages';
import {i18n} from '@i18n/i18n';
import type {Quote} from './parseWrittenPattern';
import type {Notice, Problem} from './problems';

export function formatProblem(
  {kind, words, actual, expected, rowNumber, lineNumber}: Problem & Quote,
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'paste');
  const message = t(`problems.${kind}`, {words, actual, expected});
  const isRowQuoted = Number(/^row (\d+)/i.exec(words ?? '')?.[1]) === rowNumber;
  if (isRowQuoted && kind !== 'missingRow') return message;
  if (rowNumber !== undefined) return t('atRow', {number: rowNumber, message});
  return lineNumber === undefined ? message : t('atLine', {number: lineNumber, message});
}

export function formatNotice({kind, words}: Notice & Quote, language: Language): string {
  return i18n.getFixedT(language, 'paste')(`notices.${kind}`, {words});
}
