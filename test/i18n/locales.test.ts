import {readdirSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGES} from '@constants/languages';
import {LOCALE_DIRECTORY} from '../../tools/fonts/fontCharacters';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTable(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenTable(child, `${key}.${name}`));
}

function readStrings(language) {
  const directory = path.join(LOCALE_DIRECTORY, language);
  return readdirSync(directory).flatMap(name => flattenTable(require(path.join(directory, name)), name));
}

/** Maps each key, without its plural suffix, to the union of `getValues` over its forms. */
function collectByBaseKey(strings, getValues) {
  const result = {};
  for (const [key, text] of strings) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    result[baseKey] = [...new Set([...(result[baseKey] ?? []), ...getValues(key, text)])].sort();
  }
  return result;
}

function getPlaceholders(language) {
  return collectByBaseKey(readStrings(language), (key, text) => text.match(/(?<={{\s*)\w+/g) ?? []);
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', language => {
  test('has the same keys as English', () => {
    expect(Object.keys(getPlaceholders(language)).sort()).toEqual(Object.keys(getPlaceholders('en')).sort());
  });

  test('has the same placeholders as English', () => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
  });
});

describe.each(LANGUAGES)('%s', language => {
  test('has exactly the plural forms of its grammar', () => {
    const expectedForms = new Intl.PluralRules(language).resolvedOptions().pluralCategories.sort().join();
    const pluralStrings = readStrings(language).filter(([key]) => PLURAL_SUFFIX.test(key));
    const formsByKey = collectByBaseKey(pluralStrings, key => [key.match(PLURAL_SUFFIX)[1]]);
    expect(Object.entries(formsByKey).filter(([, forms]) => forms.join() !== expectedForms)).toEqual([]);
  });

  test('has no empty string', () => {
    expect(readStrings(language).filter(([, text]) => text === '')).toEqual([]);
  });
});
