import {z} from 'zod';

/**
 * Some JSON tools rewrite a backup's timestamps with a space for the "T" or with an offset.
 * The result is always in UTC, because lists sort it as text.
 */
export const dateTimeSchema = z
  .string()
  .overwrite(text => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  // Without `abort`, invalid text would reach toISOString, which throws.
  .check(z.iso.datetime({offset: true, abort: true}))
  .overwrite(text => (text.endsWith('Z') ? text : new Date(text).toISOString()));
