import type {Language} from '@constants/languages';

// Constructing a DateTimeFormat is a native call on Hermes, too slow to repeat for each list item.
const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** Formats the local date of the ISO 8601 `timestamp`, for example as "Jan 9, 2027". */
export function formatDate(timestamp: string, language: Language): string {
  formats[language] ??= new Intl.DateTimeFormat(language, {year: 'numeric', month: 'short', day: 'numeric'});
  return formats[language].format(new Date(timestamp));
}

const timeFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** Formats a `timestamp` of today as its time of day, and any other as its date. */
export function formatTimeOrDate(timestamp: string, language: Language): string {
  const date = new Date(timestamp);
  if (date.toDateString() !== new Date().toDateString()) return formatDate(timestamp, language);
  timeFormats[language] ??= new Intl.DateTimeFormat(language, {hour: 'numeric', minute: '2-digit'});
  return timeFormats[language].format(date);
}
