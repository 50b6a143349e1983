import {z} from 'zod';

/** Converts an offset, which some JSON tools write when they reformat a backup, to UTC: lists sort these as text. */
export const dateTimeSchema = z.iso
  .datetime({offset: true})
  .overwrite(text => (text.endsWith('Z') ? text : new Date(text).toISOString()));
