import {z} from 'zod';
import {getTextLength} from '@constants/textLength';

export function createTextSchema(maxLength: number): z.ZodString {
  // UTF-16 length is an upper bound of getTextLength, and takes constant time.
  return z.string().refine(text => text.length <= maxLength || getTextLength(text) <= maxLength);
}
