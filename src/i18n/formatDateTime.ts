import type {Language} from '@constants/languages';

const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** Formats the ISO 8601 `timestamp` in local time, for example as "Jan 9, 2027, 7:30 PM". */
export function formatDateTime(timestamp: string, language: Language): string {
  formats[language] ??= new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return formats[language].format(new Date(timestamp));
}
