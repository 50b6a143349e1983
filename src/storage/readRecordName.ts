import {z} from 'zod';

const MAX_NAME_LENGTH = 60;
const namedRecordSchema = z.object({data: z.object({name: z.string().trim().min(1)})});

/** Returns the name in a record that failed validation, or null if it has none. `record` is untrusted JSON. */
export function readRecordName(record: unknown): string | null {
  const name = namedRecordSchema.safeParse(record).data?.data.name;
  return name === undefined
    ? null
    : Array.from(name.slice(0, 2 * MAX_NAME_LENGTH))
        .slice(0, MAX_NAME_LENGTH)
        .join('');
}
