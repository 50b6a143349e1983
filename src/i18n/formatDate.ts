import type {Language} from '@constants/languages';

// Constructing a DateTimeFormat is a native call on Hermes, too slow to repeat for each list item.
const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** Formats the local date of the ISO 8601 `timestamp`, for example as "Jan 9, 2027". */
export function formatDate(timestamp: string, language: Language): string {
  formats[language] ??= new Intl.DateTimeFormat(language, {year: 'numeric', month: 'short', day: 'numeric'});
  return formats[language].format(new Date(timestamp));
}
