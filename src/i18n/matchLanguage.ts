import {LANGUAGES, type Language} from '@constants/languages';

/** Returns the first supported language among BCP 47 `languageTags`, compared by primary subtag. */
export function matchLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find(candidate => getPrimarySubtag(candidate) === getPrimarySubtag(tag));
    if (language) return language;
  }
  return 'en';
}

function getPrimarySubtag(languageTag: string): string {
  return languageTag.split('-')[0];
}
