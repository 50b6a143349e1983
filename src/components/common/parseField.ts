import {getTextLength} from '@constants/textLength';

export interface CountRule {
  min: number;
  max: number;
  isOptional?: boolean;
}

/** Returns null for blank optional text and undefined for invalid text. Accepts full-width digits. */
export function parseCount(text: string, {min, max, isOptional}: CountRule): number | null | undefined {
  const digits = text.normalize('NFKC').trim();
  if (digits === '' && isOptional) return null;
  const count = Number(digits);
  return /^\d+$/.test(digits) && count >= min && count <= max ? count : undefined;
}

/** Returns the trimmed text, or undefined when it is longer than `maxLength`, or blank and required. */
export function parseText(text: string, maxLength: number, isOptional = false): string | undefined {
  const length = getTextLength(text);
  return (length >= 1 || isOptional) && length <= maxLength ? text.trim() : undefined;
}
