import {z} from 'zod';

/** The `Draft-Revision` header. Its range is that of the database column. */
export const revisionSchema = z.string().transform(Number).pipe(z.int32().min(1));
