import type {z} from 'zod';
import {matchLanguage} from '@i18n/matchLanguage';
import {galleryErrors} from '@i18n/namespaces/galleryErrors';

export type ErrorCode = keyof typeof galleryErrors.en;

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
  return galleryErrors[matchLanguage(languageTags.map(tag => tag.toLowerCase()))][code];
}
