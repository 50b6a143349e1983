import type {TFunction} from 'i18next';

const MAX_NAME_COUNT = 3;

/** Quotes the first MAX_NAME_COUNT `names` and counts the rest. Hermes has no Intl.ListFormat. */
export function formatNameList(names: readonly string[], t: TFunction<'settings'>): string {
  const quotedNames = names
    .slice(0, MAX_NAME_COUNT)
    .map(name => t('nameList.item', {name}))
    .join(t('nameList.separator'));
  const omittedCount = names.length - MAX_NAME_COUNT;
  return omittedCount > 0 ? t('nameList.truncated', {names: quotedNames, omittedCount}) : quotedNames;
}
