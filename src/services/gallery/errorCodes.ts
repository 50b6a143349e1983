import type {z} from 'zod';

import en from '@i18n/locales/en/galleryErrors.json';
import es from '@i18n/locales/es/galleryErrors.json';
import ja from '@i18n/locales/ja/galleryErrors.json';
import ko from '@i18n/locales/ko/galleryErrors.json';
import zh from '@i18n/locales/zh-Hans/galleryErrors.json';

export type ErrorCode = keyof typeof en;

const MESSAGES_BY_LANGUAGE = new Map<string, Record<ErrorCode, string>>(Object.entries({en, es, ja, ko, zh}));

/** Thrown by a gallery backend to reject a request with `code`. */
export class RequestError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(`Request rejected with code ${code}`);
    this.code = code;
  }
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown, errorCode: ErrorCode): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new RequestError(errorCode);
  }
  return result.data;
}

/** Returns the message in the first of the BCP 47 `languageTags` whose language has a table, or in English. */
export function getErrorMessage(code: ErrorCode, languageTags: string[]): string {
  const tables = languageTags.map(tag => MESSAGES_BY_LANGUAGE.get(tag.split('-')[0].toLowerCase()));
  return (tables.find(table => table !== undefined) ?? en)[code];
}
