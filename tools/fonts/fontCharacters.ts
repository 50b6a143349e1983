import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Language} from '@constants/languages';

export const FONT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');
export const LOCALE_DIRECTORY = path.resolve(__dirname, '../../src/i18n/locales');

/** Returns each distinct printable character in the string tables of `language`. */
export function getTableCharacters(language: Language): string[] {
  const directory = path.join(LOCALE_DIRECTORY, language);
  const tables = readdirSync(directory).map(name =>
    JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
  );
  return [...new Set(JSON.stringify(tables))];
}
