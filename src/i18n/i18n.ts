// Hermes has no Intl.PluralRules, which i18next needs, nor the Intl.Locale that its polyfill needs.
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-pluralrules/locale-data/ja';
import '@formatjs/intl-pluralrules/locale-data/ko';
import '@formatjs/intl-pluralrules/locale-data/zh';
import {createInstance, type ResourceLanguage} from 'i18next';
import {LANGUAGES, type Language} from '@constants/languages';
import * as namespaces from './namespaces';

type EnglishTables = {[Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en']};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: EnglishTables;
  }
}

/** Outside React, translate with `i18n.getFixedT(language, namespace)`. Node tools can import this module. */
export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map(language => [language, getTables(language)])),
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
});

function getTables(language: Language): ResourceLanguage {
  return Object.fromEntries(Object.entries(namespaces).map(([name, tables]) => [name, tables[language]]));
}
